import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, MINUTE_MS, toCalendarDate, toTimestampMs, toWallClockTime } from '../dates'
import { findOpenOccurrence, listOccurrences } from './occurrence-status'
import { REPEAT_KINDS } from './rule'
import { applyScheduleChange } from './schedule-change'
import type { ReminderHistory } from './timeline'

const timeZone = 'Europe/Berlin'
const FIRST_DATE = '2027-03-20'

const ruleArbitrary = fc
  .record({
    startOffset: fc.nat(6),
    repeat: fc.constantFrom(...REPEAT_KINDS),
    everyN: fc.integer({ min: 1, max: 3 }),
    times: fc.subarray(['00:30', '06:00', '08:00', '14:00', '20:00', '23:30'], { minLength: 1 }),
    count: fc.option(fc.integer({ min: 1, max: 20 }), { nil: undefined, freq: 2 }),
  })
  .map(({ startOffset, ...rule }) => ({
    ...rule,
    startAt: `${addDays(FIRST_DATE, startOffset)}T${rule.times[0]}`,
  }))

const stepArbitrary = fc.record({
  elapsedMinutes: fc.oneof(fc.nat(300), fc.nat(5000)),
  rule: ruleArbitrary,
  isSuspended: fc.boolean(),
  isDoseLogged: fc.boolean(),
})

test('no sequence of edits and pauses changes what was given or missed', () => {
  const property = fc.property(fc.array(stepArbitrary, { minLength: 4 }), steps => {
    let history: ReminderHistory = { versions: [], entries: [] }
    let nowMs = toTimestampMs(`${FIRST_DATE}T00:00`, timeZone)
    const getClock = () => ({ nowMs, timeZone, today: toCalendarDate(nowMs, timeZone) })
    const listSettled = () =>
      listOccurrences(history, { fromDate: FIRST_DATE, toDate: getClock().today }, getClock())
        .filter(({ status }) => status === 'given' || status === 'missed')
        .map(({ scheduledAt, status }) => `${scheduledAt} ${status}`)

    for (const step of steps) {
      const settledBeforeWait = listSettled()
      nowMs += step.elapsedMinutes * MINUTE_MS
      if (history.versions.at(-1)?.isSuspended) expect(listSettled()).toEqual(settledBeforeWait)

      const occurrence = findOpenOccurrence(history, getClock())
      if (step.isDoseLogged && occurrence?.status === 'due') {
        const { scheduledAt } = occurrence
        const actualAt = toWallClockTime(nowMs, timeZone)
        history.entries.push({ scheduledAt, status: 'given', actualAt, actualTimestampMs: nowMs })
      }
      const settledBeforeChange = listSettled()
      history = applyScheduleChange(history, step, getClock())
      // A due dose is not settled: moving the next dose closer can turn it into a missed one.
      const dueAt = occurrence?.status === 'due' && !step.isSuspended && occurrence.scheduledAt
      expect(listSettled().filter(text => text !== `${dueAt} missed`)).toEqual(settledBeforeChange)
    }
  })
  fc.assert(property, { numRuns: 100 })
})
