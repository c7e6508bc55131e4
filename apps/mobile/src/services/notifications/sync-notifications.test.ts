import {
  addDays,
  DAY_MS,
  MINUTE_MS,
  NOTIFICATION_BUDGETS,
  toTimestampMs,
  toWallClockTime,
} from '@patiyol/shared'
import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import {
  createFakePlatform,
  disposeFakePlatforms,
} from '../../../../../dev/fakes/node/fake-platform'
import {
  createSeededPlatform,
  type SeedOptions,
} from '../../../../../dev/fakes/node/seeded-platform'
import { startClockUpdates } from '../../store/clock-store'
import { createAppRuntime } from '../app-runtime'
import { deletePet } from '../pets/delete-pet'
import { setPetArchived } from '../pets/save-pet'
import { saveReminder } from '../reminders/save-reminder'
import { recordDoses } from '../vaccines/dose-records'
import { addCustomVaccine, editVaccineItem } from '../vaccines/vaccine-items'
import { TRUNCATION_NOTICE_ID } from './notification-requests'
import { loadNotificationStatus } from './notification-status'
import { syncNotifications } from './sync-notifications'

const TODAY = '2027-03-10'
const TIME_ZONE = 'Europe/Istanbul'
const getTimestampMs = (time: string) => toTimestampMs(time, TIME_ZONE)

afterEach(disposeFakePlatforms)

async function createDevice(options: SeedOptions = {}) {
  const { platform, context, pets } = await createSeededPlatform({ pets: [{}], ...options })
  const petId = pets[0]!.id
  const listPending = (idPrefix = '') =>
    platform.controls.listPendingNotifications().filter(({ id }) => id.startsWith(idPrefix))
  return {
    ...platform,
    context,
    petId,
    listPending,
    addDose: (startDate: string) =>
      addCustomVaccine(context, { petId, customName: 'Corona', startDate }),
    addDailyReminder: (time: string) =>
      saveReminder(context, {
        petId,
        type: 'med',
        title: `Pill ${time}`,
        rule: { startAt: `2027-03-11T${time}`, repeat: 'daily' },
      }),
    async syncAndListTimes(idPrefix = '') {
      await syncNotifications(context)
      return listPending(idPrefix).map(({ timestampMs }) => toWallClockTime(timestampMs, TIME_ZONE))
    },
  }
}

describe('dose notifications', () => {
  test('follow each write: past times are skipped, and an edit or a dose cancels them', async () => {
    const { context, addDose, listPending } = await createDevice()
    const listTitles = () => listPending('dose:').map(({ title }) => title)
    const itemId = await addDose('2027-03-12')
    await expect.poll(listTitles).toEqual(['Zeytin: Corona tomorrow', 'Zeytin: Corona today'])
    await editVaccineItem(context, { id: itemId, dueDateOverride: '2027-03-11' })
    await expect.poll(listTitles).toEqual(['Zeytin: Corona today'])
    await recordDoses(context, [{ itemId, givenDate: TODAY }])
    await expect.poll(() => listPending()).toEqual([])
  })

  test.each(['foreground', 'clock'])('move with the time zone, on a %s event', async trigger => {
    const { context, clock, controls, addDose, listPending } = await createDevice()
    const getDueDayTime = () => new Date(listPending().at(-1)?.timestampMs ?? 0).toISOString()
    await addDose('2027-06-20')
    await expect.poll(getDueDayTime).toBe('2027-06-20T06:00:00.000Z')

    if (trigger === 'clock') startClockUpdates(context.clockStore, clock)
    else controls.setForeground(false)
    controls.setTimeZone('America/New_York')
    controls.setForeground(true)
    await expect.poll(getDueDayTime).toBe('2027-06-20T13:00:00.000Z')
    expect(listPending()).toHaveLength(3)
  })

  test('stop for an archived or deleted pet', async () => {
    const { context, petId, addDose, syncAndListTimes } = await createDevice({
      pets: [{ birthDate: '2020-05-07' }],
    })
    await addDose('2027-06-20')
    await setPetArchived(context, { petId, isArchived: true })
    expect(await syncAndListTimes()).toEqual([])
    await setPetArchived(context, { petId, isArchived: false })
    expect(await syncAndListTimes()).toHaveLength(5)
    await deletePet(context, petId)
    expect(await syncAndListTimes()).toEqual([])
  })

  test('one weekly summary is pending while a dose is overdue, and syncs do not postpone it', async () => {
    const { controls, addDose, syncAndListTimes, listPending } = await createDevice()
    await addDose(TODAY)
    await addDose('2027-03-12')
    for (const [now, expectedTime] of [
      ['2027-03-11T00:01', '2027-03-17T09:00'],
      ['2027-03-17T08:00', '2027-03-17T09:00'],
      ['2027-03-17T09:00', '2027-03-24T09:00'],
    ] as const) {
      controls.setTimestampMs(getTimestampMs(now))
      expect(await syncAndListTimes('overdue')).toEqual([expectedTime])
    }
    expect(listPending()).toMatchObject([{ title: '2 doses are overdue' }])
  })

  test('the overdue summary arrives although no sync runs after the due day', async () => {
    const { controls, addDose, syncAndListTimes } = await createDevice()
    for (const dueDate of ['2027-03-18', '2027-03-24']) await addDose(dueDate)
    expect(await syncAndListTimes('overdue')).toEqual([])
    await addDose('2027-03-17')
    expect(await syncAndListTimes('overdue')).toEqual(['2027-03-24T09:00'])

    controls.setForeground(false)
    controls.advanceClock(30 * DAY_MS)
    expect(controls.listDeliveredNotifications().map(({ title }) => title)).toContain(
      '2 doses are overdue'
    )
  })
})

test.each([
  ['2027-02-27T12:00', ['2027-02-28T09:00', '2028-02-29T09:00']],
  ['2027-02-28T09:30', ['2028-02-29T09:00', '2029-02-28T09:00']],
  ['2027-03-01T12:00', ['2028-02-29T09:00', '2029-02-28T09:00']],
])(
  'at %s a pet born on 29 February has its next two birthdays and no notice',
  async (now, expectedTimes) => {
    const { syncAndListTimes } = await createDevice({
      timestampMs: getTimestampMs(now),
      pets: [{ birthDate: '2024-02-29' }],
    })
    expect(await syncAndListTimes()).toEqual(expectedTimes)
  }
)

describe('budget', () => {
  test('iOS never holds over 64, with every dose and each reminder’s next occurrence', async () => {
    const device = await createDevice({
      pets: [{ birthDate: '2020-05-07' }, { birthDate: '2021-08-01' }],
    })
    const times = ['08:00', '14:00', '20:00']
    for (const time of times) await device.addDailyReminder(time)
    await syncNotifications(device.context)
    for (let index = 0; index < 5; index++) await device.addDose('2027-03-20')

    expect(await device.syncAndListTimes()).toHaveLength(64)
    expect(device.controls.getPeakPendingCount()).toBe(64)
    expect(device.listPending('dose:')).toHaveLength(15)
    expect((await device.syncAndListTimes('reminder:')).slice(0, 3)).toEqual(
      times.map(time => `2027-03-11T${time}`)
    )
  })

  test('a closed app announces day 31 of a daily medicine, and the background task continues it', async () => {
    const { context, controls, addDailyReminder, listPending } = await createDevice()
    await addDailyReminder('08:00')
    const noticeMs = getTimestampMs('2027-04-10T08:00')
    expect(await loadNotificationStatus(context)).toMatchObject({
      isTruncated: true,
      scheduledUntilMs: noticeMs,
    })

    controls.setForeground(false)
    controls.advanceClock(45 * DAY_MS)
    expect(controls.listDeliveredNotifications()[30]).toMatchObject({
      id: TRUNCATION_NOTICE_ID,
      timestampMs: noticeMs,
    })
    await controls.runPeriodicRefresh()
    expect(listPending('reminder:')).toHaveLength(30)
  })

  test('the notice is scheduled even when the first omission is a second away', async () => {
    const { addDose, syncAndListTimes } = await createDevice({
      timestampMs: getTimestampMs(`${TODAY}T09:00`) - 1000,
    })
    for (let index = 0; index < 40; index++) await addDose('2027-03-17')
    expect(await syncAndListTimes(TRUNCATION_NOTICE_ID)).toEqual([`${TODAY}T09:00`])
  })
})

describe('sync', () => {
  test('a cold start schedules each of Android’s dropped alarms again, once', async () => {
    const { context, controls, directory, addDose, listPending } = await createDevice({
      os: 'android',
    })
    await addDose('2027-03-20')
    await syncNotifications(context)
    const expectedRequests = listPending()
    controls.dropAlarms()
    expect(listPending()).toEqual([])

    const platform = createFakePlatform({ directory })
    const scheduleSpy = vi.spyOn(platform.notifications, 'scheduleNotification')
    const relaunchedContext = await createAppRuntime(platform).getContext()
    await syncNotifications(relaunchedContext)
    await syncNotifications(relaunchedContext)
    expect(platform.controls.listPendingNotifications()).toEqual(expectedRequests)
    expect(scheduleSpy).toHaveBeenCalledTimes(3)
  })

  test('a late Android alarm is kept until its dose is recorded', async () => {
    const { context, controls, notifications, addDose } = await createDevice({ os: 'android' })
    const itemId = await addDose('2027-03-11')
    await syncNotifications(context)
    controls.dropAlarms()
    controls.setTimestampMs(getTimestampMs('2027-03-11T09:00') + 5 * MINUTE_MS)
    await syncNotifications(context)
    expect((await notifications.listPending()).map(({ title }) => title)).toContain(
      'Zeytin: Corona today'
    )

    await recordDoses(context, [{ itemId, givenDate: '2027-03-11' }])
    await syncNotifications(context)
    expect(await notifications.listPending()).toEqual([])
  })

  test('one refused request drops no other, is reported, and is retried', async () => {
    const { context, notifications, addDose, listPending } = await createDevice()
    const { scheduleNotification } = notifications
    const scheduleSpy = vi
      .spyOn(notifications, 'scheduleNotification')
      .mockImplementation(request =>
        request.id.endsWith('03-13')
          ? Promise.reject(new Error('refused'))
          : scheduleNotification(request)
      )
    await addDose('2027-03-20')
    expect(await loadNotificationStatus(context)).toMatchObject({ hasSyncFailed: true })
    expect(listPending()).toHaveLength(2)

    scheduleSpy.mockRestore()
    expect(await loadNotificationStatus(context)).toMatchObject({ hasSyncFailed: false })
    expect(listPending()).toHaveLength(3)
  })

  test('a stale request is cancelled while permission is withdrawn', async () => {
    const { context, controls, addDose, syncAndListTimes } = await createDevice()
    const itemId = await addDose('2027-03-20')
    expect(await syncAndListTimes()).toHaveLength(3)
    controls.setNotificationPermission('denied')
    await recordDoses(context, [{ itemId, givenDate: TODAY }])
    expect(await syncAndListTimes()).toEqual([])
  })

  test('every notification before the notice is pending, and syncing twice equals syncing once', async () => {
    const scenario = fc.record({
      os: fc.constantFrom('ios', 'android'),
      dueOffsets: fc.array(fc.integer({ min: 5, max: 120 }), { maxLength: 45, size: 'max' }),
      reminderTimes: fc.subarray(['08:00', '09:00', '21:30']),
      elapsedDays: fc.integer({ min: 0, max: 4 }),
    })
    await fc.assert(
      fc.asyncProperty(scenario, async ({ os, dueOffsets, reminderTimes, elapsedDays }) => {
        const device = await createDevice({ os })
        for (const offset of dueOffsets) await device.addDose(addDays(TODAY, offset))
        for (const time of reminderTimes) await device.addDailyReminder(time)
        await syncNotifications(device.context)
        device.controls.advanceClock(elapsedDays * DAY_MS)

        const pendingTimes = await device.syncAndListTimes()
        const scheduleSpy = vi.spyOn(device.notifications, 'scheduleNotification')
        const cancelSpy = vi.spyOn(device.notifications, 'cancelNotification')
        const [noticeTime = '9999'] = await device.syncAndListTimes(TRUNCATION_NOTICE_ID)
        expect(scheduleSpy).not.toHaveBeenCalled()
        expect(cancelSpy).not.toHaveBeenCalled()

        const firstOffset = Math.min(...dueOffsets)
        const hasOverdueSummary = firstOffset - elapsedDays <= 7
        const expectedTimes = [
          ...(hasOverdueSummary ? [`${addDays(TODAY, firstOffset + 7)}T09:00`] : []),
          ...dueOffsets.flatMap(offset =>
            [7, 1, 0].map(leadDays => `${addDays(TODAY, offset - leadDays)}T09:00`)
          ),
          ...reminderTimes.flatMap(time =>
            Array.from({ length: 200 }, (_, index) => `${addDays(TODAY, index + 1)}T${time}`)
          ),
        ].filter(time => time > `${addDays(TODAY, elapsedDays)}T10:00` && time < noticeTime)
        expect(pendingTimes.filter(time => time < noticeTime)).toEqual(expectedTimes.sort())
        expect(device.controls.getPeakPendingCount()).toBeLessThanOrEqual(NOTIFICATION_BUDGETS[os])
      }),
      { numRuns: 20 }
    )
  })
})
