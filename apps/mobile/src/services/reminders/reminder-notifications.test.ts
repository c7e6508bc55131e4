import { DAY_MS, HOUR_MS, MINUTE_MS } from '@patiyol/shared'
import fc from 'fast-check'
import { afterEach, describe, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { createReminderScenario } from '../../../test/reminder-scenario'
import { TRUNCATION_NOTICE_ID } from '../notifications/notification-requests'
import { syncNotifications } from '../notifications/sync-notifications'
import { applyProtocol } from '../vaccines/vaccine-items'
import { saveReminder } from './save-reminder'

afterEach(disposeFakePlatforms)

test('a notification names the pet, the amount and the instructions, and opens the reminder', async () => {
  const scenario = await createReminderScenario({ amount: '2.5 mg', instructions: 'With food' })
  await scenario.setTime('03-10T08:00')
  expect(scenario.platform.controls.listDeliveredNotifications()).toMatchObject([
    {
      title: 'Pamuk: Pill, 2.5 mg',
      body: 'Planned for 08:00 · With food',
      data: { url: `patiyol://reminders/${scenario.reminderId}` },
    },
  ])
})

describe('a year on iOS with three pets and two twice-daily medicines', () => {
  const START_MS = Date.parse('2027-01-01T00:00+03:00')
  const DAY_COUNT = 365
  const MEDICINE_HOURS = [
    [8, 20],
    [9, 21],
  ]

  /** Opens the app after each gap, cycling through `gapsMs`. */
  async function simulateYear(gapsMs: number[]) {
    const { platform, context, pets } = await createSeededPlatform({
      timestampMs: START_MS,
      pets: [
        { species: 'cat', birthDate: '2015-05-07' },
        { species: 'dog', birthDate: '2026-11-01' },
        { species: 'rabbit', birthDate: '2024-02-29' },
      ],
    })
    const { controls } = platform
    for (const pet of pets) await applyProtocol(context, { pet })

    const expectedDoses = []
    for (const [index, hours] of MEDICINE_HOURS.entries()) {
      const times = hours.map(hour => `${String(hour).padStart(2, '0')}:00`)
      const reminderId = await saveReminder(context, {
        petId: pets[index]!.id,
        type: 'med',
        title: 'Pill',
        rule: { startAt: `2027-01-01T${times[0]}`, repeat: 'daily', times },
      })
      for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
        const dayMs = START_MS + dayIndex * DAY_MS
        expectedDoses.push(...hours.map(hour => ({ reminderId, dueMs: dayMs + hour * HOUR_MS })))
      }
    }

    const openTimestamps: number[] = []
    while (controls.getTimestampMs() < START_MS + DAY_COUNT * DAY_MS) {
      controls.setForeground(true)
      await syncNotifications(context)
      openTimestamps.push(controls.getTimestampMs())
      controls.setForeground(false)
      controls.advanceClock(gapsMs[openTimestamps.length % gapsMs.length]!)
    }

    const delivered = controls.listDeliveredNotifications()
    const firedKeys = delivered.flatMap(({ data, timestampMs }) =>
      data.reminderId ? [`${data.reminderId}/${timestampMs}`] : []
    )
    const firedKeySet = new Set(firedKeys)
    expect(firedKeySet.size).toBe(firedKeys.length)
    expect(controls.getPeakPendingCount()).toBeLessThanOrEqual(64)
    return {
      openTimestamps,
      notices: delivered.filter(request => request.id === TRUNCATION_NOTICE_ID),
      unfiredDoses: expectedDoses.filter(
        ({ reminderId, dueMs }) => !firedKeySet.has(`${reminderId}/${dueMs}`)
      ),
    }
  }

  test('opened at random, each dose fires once or follows a truncation notice', async () => {
    const gapMs = fc.integer({ min: 1, max: 40 * 24 * 60 }).map(count => count * MINUTE_MS)
    const gaps = fc.array(fc.noBias(gapMs), { minLength: 30, maxLength: 30 })
    const property = fc.asyncProperty(gaps, async gapsMs => {
      const { openTimestamps, notices, unfiredDoses } = await simulateYear(gapsMs)
      const silentDoses = unfiredDoses.filter(({ dueMs }) => {
        const lastOpenMs = openTimestamps.findLast(openMs => openMs < dueMs)!
        return !notices.some(({ timestampMs }) => timestampMs > lastOpenMs && timestampMs <= dueMs)
      })
      expect(unfiredDoses).not.toEqual([])
      expect(silentDoses).toEqual([])
    })
    await fc.assert(property, { numRuns: 5, endOnFailure: true })
  })

  test('opened weekly, every dose fires', async () => {
    const { notices, unfiredDoses } = await simulateYear([7 * DAY_MS])
    expect(unfiredDoses).toEqual([])
    expect(notices).toEqual([])
  })
})
