export interface EventQueue<Event> {
  emit(event: Event): void
  subscribe(listener: (event: Event) => void): () => void
}

/** Events without a listener wait for the next one, as the event that launches an app does. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>()
  const queuedEvents: Event[] = []
  return {
    emit(event) {
      if (listeners.size === 0) queuedEvents.push(event)
      for (const listener of [...listeners]) listener(event)
    },
    subscribe(listener) {
      listeners.add(listener)
      for (const event of queuedEvents.splice(0)) listener(event)
      return () => void listeners.delete(listener)
    },
  }
}
