import {
  addDays,
  compareDates,
  getDaysBetween,
  type CalendarDate,
  type PlannedDose,
} from '@patiyol/shared'
import type { i18n as I18n } from 'i18next'
import { createFormatter } from '../../i18n/formatter'
import type { NotificationContent } from '../../platform/notifications'
import type { ClockSnapshot } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import {
  getDeliveryTimestampMs,
  type NotificationSourceInput,
  type SourceNotification,
} from '../notifications/notification-source'
import { loadSchedules, needsAttention, type VaccineSchedule } from './vaccine-schedule'
import { getSeriesLabel, getVaccineName } from './vaccine-text'

const DOSE_NOTICES = [
  { kind: 'weekBefore', leadDays: 7 },
  { kind: 'dayBefore', leadDays: 1 },
  { kind: 'dueDay', leadDays: 0 },
] as const
const SUMMARY_INTERVAL_DAYS = 7
const MAX_SUMMARY_NAME_COUNT = 3

function getVaccineUrl({ item }: VaccineSchedule): string {
  return `patiyol://vaccines/${item.id}`
}

function createDoseNotifications(
  i18n: I18n,
  schedule: VaccineSchedule,
  dose: PlannedDose,
  timeZone: string
): SourceNotification[] {
  return DOSE_NOTICES.map(({ kind, leadDays }) => {
    const date = addDays(dose.dueDate, -leadDays)
    return {
      id: `dose:${schedule.item.id}:${dose.doseNumber}:${date}`,
      timestampMs: getDeliveryTimestampMs(date, timeZone),
      isPriority: kind === 'dueDay',
      createContent() {
        const body = i18n.t(`notifications.dose.${kind}.body`, {
          date: createFormatter(i18n).formatDate(dose.dueDate, 'weekday'),
        })
        const seriesLabel = getSeriesLabel(i18n.t, schedule, dose)
        return {
          title: i18n.t(`notifications.dose.${kind}.title`, {
            pet: schedule.pet.name,
            vaccine: getVaccineName(i18n.t, schedule.item),
          }),
          body: seriesLabel ? `${seriesLabel} · ${body}` : body,
          data: {
            url: getVaccineUrl(schedule),
            itemId: schedule.item.id,
            doseNumber: String(dose.doseNumber),
          },
        }
      },
    }
  })
}

function createOverdueSummary(
  i18n: I18n,
  schedules: VaccineSchedule[],
  { nowMs, today, timeZone }: ClockSnapshot
): SourceNotification[] {
  const nextDoses = schedules.flatMap(schedule => {
    const dueDate = schedule.plannedDoses[0]?.dueDate
    return dueDate ? [{ schedule, dueDate }] : []
  })
  nextDoses.sort((first, second) => compareDates(first.dueDate, second.dueDate))
  const [oldest] = nextDoses
  // Planned from a week before the due day, in case no sync runs after that day.
  if (!oldest || !needsAttention(oldest.schedule, today)) return []
  const url = getVaccineUrl(oldest.schedule)

  // Weeks count from the due date: counted from today, each sync would postpone the summary.
  const weekCount = Math.ceil(getDaysBetween(oldest.dueDate, today) / SUMMARY_INTERVAL_DAYS)
  const firstDate = addDays(oldest.dueDate, Math.max(1, weekCount) * SUMMARY_INTERVAL_DAYS)
  const dates = [firstDate]
  if (getDeliveryTimestampMs(firstDate, timeZone) <= nowMs)
    dates.push(addDays(firstDate, SUMMARY_INTERVAL_DAYS))

  function createContent(deliveryDate: CalendarDate): NotificationContent {
    const overdueDoses = nextDoses.filter(({ dueDate }) => dueDate < deliveryDate)
    const names = overdueDoses
      .slice(0, MAX_SUMMARY_NAME_COUNT)
      .map(({ schedule }) => `${schedule.pet.name}: ${getVaccineName(i18n.t, schedule.item)}`)
      .join(', ')
    const omittedCount = overdueDoses.length - MAX_SUMMARY_NAME_COUNT
    return {
      title: i18n.t('notifications.overdue.title', { count: overdueDoses.length }),
      body:
        omittedCount > 0 ? i18n.t('notifications.overdue.more', { names, omittedCount }) : names,
      data: { url },
    }
  }

  return dates.map(date => ({
    id: `overdue:${date}`,
    timestampMs: getDeliveryTimestampMs(date, timeZone),
    createContent: () => createContent(date),
  }))
}

/** Three notifications per planned dose, and one weekly summary while any dose is overdue. */
export async function getDoseNotifications(
  context: ServiceContext,
  input: NotificationSourceInput
): Promise<SourceNotification[]> {
  const schedules = [...(await loadSchedules(context, input)).values()].flat()
  const doseNotifications = schedules.flatMap(schedule =>
    schedule.plannedDoses
      .filter(dose => dose.dueDate >= input.today)
      .flatMap(dose => createDoseNotifications(context.i18n, schedule, dose, input.timeZone))
  )
  return [...doseNotifications, ...createOverdueSummary(context.i18n, schedules, input)]
}
