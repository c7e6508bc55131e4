export interface Clock {
  getTimestampMs(): number
}

export const systemClock: Clock = { getTimestampMs: () => Date.now() }

export function getInstant(clock: Clock, offsetMs = 0): Date {
  return new Date(clock.getTimestampMs() + offsetMs)
}
