import { addDays, getNextBirthday } from '@patiyol/shared'
import type { ServiceContext } from '../context'
import {
  getDeliveryTimestampMs,
  type NotificationSourceInput,
  type SourceNotification,
} from './notification-source'

/** The next two birthdays of each pet. Later ones do not count as omitted from the plan. */
export function getBirthdayNotifications(
  { i18n }: ServiceContext,
  { pets, nowMs, today, timeZone }: NotificationSourceInput
): SourceNotification[] {
  const fromDate = getDeliveryTimestampMs(today, timeZone) > nowMs ? today : addDays(today, 1)
  return pets.flatMap(({ id, name, birthDate, isBirthDateEstimated }) => {
    if (!birthDate) return []
    const nextBirthday = getNextBirthday(birthDate, fromDate)
    const birthdays = [nextBirthday, getNextBirthday(birthDate, addDays(nextBirthday.date, 1))]
    return birthdays.map(({ date, ageYears }) => ({
      id: `birthday:${id}:${date}`,
      timestampMs: getDeliveryTimestampMs(date, timeZone),
      createContent: () => ({
        title: i18n.t('notifications.birthday.title', { name }),
        body: i18n.t(`notifications.birthday.${isBirthDateEstimated ? 'estimatedBody' : 'body'}`, {
          name,
          age: ageYears,
        }),
        data: { url: `patiyol://pets/${id}` },
      }),
    }))
  })
}
