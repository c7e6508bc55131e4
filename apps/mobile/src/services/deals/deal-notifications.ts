import { addDays, getDealText, toTimestampMs, type Deal, type WallClockTime } from '@patiyol/shared'
import { selectSavedDeals } from '../../database/repositories/deals'
import { getLanguage } from '../../i18n/create-i18n'
import { createFormatter } from '../../i18n/formatter'
import type { ClockSnapshot } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import type { SourceNotification } from '../notifications/notification-source'

const REMINDER_LEAD_DAY_COUNT = 2
/** Not 09:00, when it would compete with a vaccine reminder. */
const REMINDER_TIME = '12:00'

export function getDealReminderTime({ expiresAt }: Deal): WallClockTime {
  return `${addDays(expiresAt, -REMINDER_LEAD_DAY_COUNT)}T${REMINDER_TIME}`
}

export function canScheduleDealReminder(deal: Deal, { nowMs, timeZone }: ClockSnapshot): boolean {
  return toTimestampMs(getDealReminderTime(deal), timeZone) > nowMs
}

export async function getDealNotifications(
  { database, i18n }: ServiceContext,
  { timeZone }: ClockSnapshot
): Promise<SourceNotification[]> {
  const savedDeals = await database.read(selectSavedDeals)
  return savedDeals
    .filter(saved => saved.isReminderEnabled && saved.usedAt === null && !saved.isWithdrawn)
    .map(({ deal }) => ({
      id: `deal-${deal.id}-${deal.expiresAt}`,
      timestampMs: toTimestampMs(getDealReminderTime(deal), timeZone),
      createContent() {
        const { title, description } = getDealText(deal, getLanguage(i18n))
        return {
          title: i18n.t('deals.notification.title'),
          body: i18n.t('deals.notification.body', {
            partner: deal.partner,
            title: title ?? description,
            date: createFormatter(i18n).formatDate(deal.expiresAt, 'weekday'),
          }),
          data: { url: `patiyol://deals/${deal.id}` },
        }
      },
    }))
}
