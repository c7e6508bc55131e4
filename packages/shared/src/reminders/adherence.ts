import type { TrackedOccurrence } from './occurrence-status'

export interface Adherence {
  counts: Record<'given' | 'skipped' | 'missed', number>
  totalCount: number
  /** Rounded down, so that 100 means every occurrence. */
  givenPercent: number
}

/** Due and upcoming occurrences do not count. Null when there are no others. */
export function measureAdherence(occurrences: TrackedOccurrence[]): Adherence | null {
  const counts = { given: 0, skipped: 0, missed: 0 }
  for (const { status } of occurrences) {
    if (status !== 'due' && status !== 'upcoming') counts[status]++
  }
  const totalCount = counts.given + counts.skipped + counts.missed
  if (totalCount === 0) return null
  return { counts, totalCount, givenPercent: Math.floor((100 * counts.given) / totalCount) }
}
