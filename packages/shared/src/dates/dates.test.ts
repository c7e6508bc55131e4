import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  addDays,
  addMonths,
  getDaysBetween,
  getMonthsBetween,
  getNextBirthday,
  getWeekStart,
  toCalendarDate,
  toTimestampMs,
} from '.'

const dateArbitrary = fc
  .integer({ min: 0, max: 12_000 })
  .map(offset => addDays('2005-01-01', offset))

test('addMonths clamps to the end of the month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28')
  expect(addMonths('2028-02-29', 12)).toBe('2029-02-28')
})

test('getDaysBetween and getMonthsBetween invert addDays and addMonths', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (startDate, endDate) => {
      const monthCount = getMonthsBetween(startDate, endDate)
      expect(addDays(startDate, getDaysBetween(startDate, endDate))).toBe(endDate)
      expect(addMonths(startDate, monthCount) <= endDate).toBe(true)
      expect(addMonths(startDate, monthCount + 1) > endDate).toBe(true)
    })
  )
})

test('getWeekStart returns the preceding Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04')
  expect(getWeekStart('2027-01-04')).toBe('2027-01-04')
})

test('toTimestampMs resolves skipped and repeated wall-clock times', () => {
  expect(toTimestampMs('2027-03-28T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T01:30Z'))
  expect(toTimestampMs('2027-10-31T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T00:30Z'))
})

test('toCalendarDate uses the given time zone', () => {
  expect(toCalendarDate(Date.parse('2027-06-20T21:30Z'), 'Europe/Istanbul')).toBe('2027-06-21')
})

test('getNextBirthday maps 29 February to 28 February in a common year', () => {
  expect(getNextBirthday('2024-02-29', '2027-02-27')).toEqual({ date: '2027-02-28', ageYears: 3 })
  expect(getNextBirthday('2024-02-29', '2027-03-01')).toEqual({ date: '2028-02-29', ageYears: 4 })
  expect(getNextBirthday('2027-01-07', '2027-01-07')).toEqual({ date: '2028-01-07', ageYears: 1 })
})
