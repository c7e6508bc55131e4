import fc from 'fast-check'
import ICAL from 'ical.js'
import { describe, expect, test } from 'vitest'
import { addDays, getWeekday, HOUR_MS, toTimestampMs } from '../dates'
import { expandOccurrences } from './expand-occurrences'
import type { RecurrenceRule } from './rule'

function expandToInstants(rule: RecurrenceRule, after: string, limit: number, timeZone = 'UTC') {
  return expandOccurrences(rule, { afterTimestampMs: Date.parse(after), limit, timeZone }).map(
    ({ timestampMs }) => new Date(timestampMs).toISOString().slice(0, 16)
  )
}

describe('clock changes in Europe/Berlin', () => {
  test('every 2 days keeps its wall-clock time', () => {
    const rule = { startAt: '2027-03-26T08:00', repeat: 'everyNDays', everyN: 2 } as const
    expect(expandToInstants(rule, '2027-03-01', 3, 'Europe/Berlin')).toEqual([
      '2027-03-26T07:00',
      '2027-03-28T06:00',
      '2027-03-30T06:00',
    ])
  })

  test.each([
    ['skipped', '2027-03-27T12:00Z', ['2027-03-28T01:30', '2027-03-29T00:30']],
    ['repeated', '2027-10-30T12:00Z', ['2027-10-31T00:30', '2027-11-01T01:30']],
  ])('a %s 02:30 occurs once', (_kind, after, expected) => {
    const rule = { startAt: '2027-01-01T02:30', repeat: 'daily' } as const
    expect(expandToInstants(rule, after, 2, 'Europe/Berlin')).toEqual(expected)
  })

  test('times around the gap stay in order, and two that coincide occur once', () => {
    const times = ['02:30', '03:00', '03:30']
    const rule = { startAt: '2027-03-28T02:30', repeat: 'none', times } as const
    expect(expandToInstants(rule, '2027-03-01', 9, 'Europe/Berlin')).toEqual([
      '2027-03-28T01:00',
      '2027-03-28T01:30',
    ])
  })
})

test('a month end clamps from the original day', () => {
  const rule = { startAt: '2027-01-31T09:00', repeat: 'monthly' } as const
  expect(expandToInstants(rule, '2027-02-01', 3)).toEqual([
    '2027-02-28T09:00',
    '2027-03-31T09:00',
    '2027-04-30T09:00',
  ])
})

test('endAt is inclusive and afterTimestampMs is exclusive', () => {
  const rule = { startAt: '2027-01-01T23:30', repeat: 'daily', endAt: '2027-01-02' } as const
  expect(expandToInstants(rule, '2027-01-01T23:30Z', 9)).toEqual(['2027-01-02T23:30'])
})

test('a rule that does not repeat has no occurrence after its day', () => {
  const rule = { startAt: '2027-01-05T09:00', repeat: 'none' } as const
  expect(expandToInstants(rule, '2027-01-01', 9)).toEqual(['2027-01-05T09:00'])
  expect(expandToInstants(rule, '2027-01-06', 9)).toEqual([])
})

test.each([0, 1.5, 366, NaN])('everyN %d is rejected', everyN => {
  const rule = { startAt: '2027-01-01T09:00', repeat: 'everyNDays', everyN } as const
  expect(() => expandToInstants(rule, '2027-01-01', 1)).toThrow(
    `everyN must be an integer from 1 to 365, received ${everyN}`
  )
})

const ICAL_FREQUENCIES = {
  daily: 'DAILY',
  everyNDays: 'DAILY',
  weekly: 'WEEKLY',
  monthly: 'MONTHLY',
}
const ICAL_WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU']
const padNumber = (value: number) => String(value).padStart(2, '0')

const caseArbitrary = fc.record({
  startDate: fc.nat(2200).map(dayCount => addDays('2023-01-01', dayCount)),
  repeat: fc.constantFrom('daily', 'everyNDays', 'weekly', 'monthly'),
  everyN: fc.integer({ min: 1, max: 14 }),
  hours: fc.uniqueArray(fc.nat(23), { minLength: 1, maxLength: 4 }),
  minute: fc.nat(59),
  extraWeekdays: fc.uniqueArray(fc.integer({ min: 1, max: 7 })),
  endKind: fc.constantFrom('never', 'date', 'count'),
  endValue: fc.integer({ min: 1, max: 200 }),
  elapsedHourCount: fc.integer({ min: -72, max: 4800 }),
})

test('agrees with ical.js wherever RFC 5545 defines the same rule', () => {
  const limit = 25
  const timeZone = 'Europe/Istanbul'
  const property = fc.property(caseArbitrary, input => {
    const { startDate, repeat, minute, endKind, endValue } = input
    // RFC 5545 skips a month that lacks the day, and requires DTSTART to match the rule.
    fc.pre(repeat !== 'monthly' || Number(startDate.slice(8)) <= 28)
    const weekdays = [...new Set([getWeekday(startDate), ...input.extraWeekdays])].sort()
    const hours = input.hours.toSorted((first, second) => first - second)
    const times = hours.map(hour => `${padNumber(hour)}:${padNumber(minute)}`)
    const rule = {
      startAt: `${startDate}T${times[0]}`,
      repeat,
      everyN: repeat === 'monthly' || repeat === 'everyNDays' ? input.everyN : 1,
      times,
      weekdays,
      endAt: endKind === 'date' ? addDays(startDate, endValue) : undefined,
      count: endKind === 'count' ? endValue : undefined,
    }
    const afterTimestampMs =
      toTimestampMs(rule.startAt, timeZone) + input.elapsedHourCount * HOUR_MS

    const parts = [
      `FREQ=${ICAL_FREQUENCIES[repeat]};INTERVAL=${rule.everyN};BYHOUR=${hours}`,
      repeat === 'weekly' && `BYDAY=${weekdays.map(weekday => ICAL_WEEKDAYS[weekday - 1])}`,
      rule.endAt && `UNTIL=${rule.endAt.replaceAll('-', '')}T235959`,
      rule.count && `COUNT=${rule.count}`,
    ]
    const iterator = ICAL.Recur.fromString(parts.filter(Boolean).join(';')).iterator(
      ICAL.Time.fromDateTimeString(`${rule.startAt}:00`)
    )
    const expected = []
    for (let time = iterator.next(); time && expected.length < limit; time = iterator.next()) {
      const timestampMs = Date.parse(`${time}+03:00`)
      if (timestampMs > afterTimestampMs) expected.push(timestampMs)
    }

    const occurrences = expandOccurrences(rule, { afterTimestampMs, limit, timeZone })
    expect(occurrences.map(occurrence => occurrence.timestampMs)).toEqual(expected)
  })
  fc.assert(property, { numRuns: 400 })
})
