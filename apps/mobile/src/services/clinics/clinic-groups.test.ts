import type { Clinic } from '@patiyol/shared'
import { expect, test } from 'vitest'
import { groupClinics } from './clinic-groups'

const POSITION = { lat: 41, lng: 29 }
const CLINIC: Clinic = {
  ...POSITION,
  id: 'day',
  name: null,
  phone: null,
  address: null,
  distanceM: 0,
  status: 'open',
  isAlwaysOpen: false,
  closingTime: '19:00',
}

function createAge(fetchTime: string, currentTime: string) {
  return {
    fetchedAtMs: Date.parse(`2027-03-10T${fetchTime}+03:00`),
    nowMs: Date.parse(`2027-03-10T${currentTime}+03:00`),
    timeZone: 'Europe/Istanbul',
  }
}

test.each([
  ['12:00:30', '12:00:00', 'open'],
  ['12:00:00', '12:02:00', 'open'],
  ['12:00:00', '12:03:00', 'stale'],
  ['12:00:00', '09:00:00', 'stale'],
  ['18:58:30', '18:59:59', 'open'],
  ['18:59:30', '19:00:00', 'stale'],
  ['18:59:30', '19:01:00', 'stale'],
] as const)(
  'a clinic that closes at 19:00, fetched at %s, is at %s %s',
  (fetchTime, currentTime, expected) => {
    expect(
      groupClinics([CLINIC], POSITION, createAge(fetchTime, currentTime))[expected]
    ).toHaveLength(1)
  }
)

test('a cached list is sorted and limited by the distance from the current position', () => {
  const clinics = [40.9, 41, 41.1].map(lat => ({ ...CLINIC, lat, isAlwaysOpen: true }))
  const { open } = groupClinics(clinics, { lat: 41.09, lng: 29 }, createAge('08:00:00', '23:00:00'))
  expect(open.map(({ distanceM }) => Math.round(distanceM))).toEqual([1112, 10_008])
})
