/** iOS keeps 64 pending requests; Android throws beyond 500 alarms. */
export const NOTIFICATION_BUDGETS = { ios: 64, android: 400 } as const

/** A trigger closer than this can be in the past by the time the OS receives it. */
export const MIN_NOTIFICATION_LEAD_MS = 3000

export interface NotificationCandidate {
  /** Derived from the record and the time, so that it is stable across plans. */
  id: string
  timestampMs: number
  /** A due-day vaccine notification. These have first claim on half of the budget. */
  isPriority?: boolean
  /** The first occurrence beyond its source's own limit. It always counts as omitted. */
  exceedsSourceLimit?: boolean
}

export interface NotificationPlan<Candidate> {
  /** Soonest first. */
  notifications: Candidate[]
  /** Time of the first omitted candidate. When set, one slot is left for the truncation notice. */
  truncationTimestampMs: number | null
}

export function planNotifications<Candidate extends NotificationCandidate>(
  candidates: readonly Candidate[],
  { nowMs, budget }: { nowMs: number; budget: number }
): NotificationPlan<Candidate> {
  const upcoming = candidates
    .filter(candidate => candidate.timestampMs > nowMs)
    .sort(
      (first, second) => first.timestampMs - second.timestampMs || (first.id < second.id ? -1 : 1)
    )
  const eligible = upcoming.filter(candidate => !candidate.exceedsSourceLimit)
  const isTruncated = eligible.length > budget || eligible.length < upcoming.length
  const slotCount = isTruncated ? budget - 1 : budget

  const selected = new Set(
    eligible.filter(candidate => candidate.isPriority).slice(0, Math.floor(budget / 2))
  )
  for (const candidate of eligible) {
    if (selected.size >= slotCount) break
    selected.add(candidate)
  }
  return {
    notifications: eligible.filter(candidate => selected.has(candidate)),
    truncationTimestampMs:
      upcoming.find(candidate => !selected.has(candidate))?.timestampMs ?? null,
  }
}
