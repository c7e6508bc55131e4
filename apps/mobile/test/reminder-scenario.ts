import { toTimestampMs, toWallClockTime, type ReminderRule } from '@patiyol/shared'
import { createSeededPlatform, type SeedOptions } from '../../../dev/fakes/node/seeded-platform'
import { syncNotifications } from '../src/services/notifications/sync-notifications'
import { logOccurrence } from '../src/services/reminders/occurrence-log'
import {
  listMonthOccurrences,
  loadReminderSummary,
  loadTodayList,
} from '../src/services/reminders/reminder-queries'
import {
  saveReminder,
  setReminderPaused,
  type ReminderInput,
} from '../src/services/reminders/save-reminder'

export const TWICE_DAILY: ReminderRule = {
  startAt: '2027-03-10T08:00',
  repeat: 'daily',
  times: ['08:00', '20:00'],
}

/** One medicine, created on 10 March 2027 at 07:00. Times are `MM-DDTHH:mm` in that year. */
export async function createReminderScenario(
  overrides: Partial<ReminderInput> = {},
  options: SeedOptions = {}
) {
  const { platform, context, pets } = await createSeededPlatform({
    timestampMs: toTimestampMs('2027-03-10T07:00', 'Europe/Istanbul'),
    pets: [{ name: 'Pamuk', species: 'cat' }],
    ...options,
  })
  const petId = pets[0]!.id
  let input: ReminderInput = { petId, type: 'med', title: 'Pill', rule: TWICE_DAILY, ...overrides }
  const reminderId = await saveReminder(context, input)
  const parseTime = (time: string) => toTimestampMs(`2027-${time}`, platform.clock.getTimeZone())
  const formatOccurrence = ({ scheduledAt, status }: { scheduledAt: string; status: string }) =>
    `${scheduledAt.slice(5)} ${status}`

  return {
    platform,
    context,
    petId,
    reminderId,
    async setTime(time: string) {
      await syncNotifications(context)
      platform.controls.setTimestampMs(parseTime(time))
    },
    logDose: (time: string, actualTime?: string) =>
      logOccurrence(context, {
        reminderId,
        scheduledAt: `2027-${time}`,
        status: 'given',
        actualTimestampMs: actualTime ? parseTime(actualTime) : undefined,
      }),
    skipDose: (time: string) =>
      logOccurrence(context, { reminderId, scheduledAt: `2027-${time}`, status: 'skipped' }),
    editFields: (changes: Partial<ReminderInput>) =>
      saveReminder(context, { ...input, ...changes, id: reminderId }),
    editRule(changes: Partial<ReminderRule>) {
      const rule = { ...input.rule, ...changes }
      if (rule.times) rule.startAt = `${rule.startAt.slice(0, 10)}T${rule.times[0]}`
      input = { ...input, id: reminderId, rule }
      return saveReminder(context, input)
    },
    setPaused: (isPaused: boolean) => setReminderPaused(context, { reminderId, isPaused }),
    loadSummary: async () => (await loadReminderSummary(context, reminderId))!,
    async listPendingTimes(limit = Infinity, idPrefix = 'reminder:') {
      await syncNotifications(context)
      return platform.controls
        .listPendingNotifications()
        .filter(request => request.id.startsWith(idPrefix))
        .slice(0, limit)
        .map(request => toWallClockTime(request.timestampMs, platform.clock.getTimeZone()).slice(5))
    },
    listToday: async () =>
      (await loadTodayList(context)).items.map(item => formatOccurrence(item.occurrence)),
    listHistory: async (monthStart = '2027-03-01') =>
      (await listMonthOccurrences(context, { reminderId, monthStart }))
        .filter(occurrence => occurrence.status !== 'upcoming')
        .map(formatOccurrence),
  }
}
