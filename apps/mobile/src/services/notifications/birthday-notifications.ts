import { addMonths, getNextBirthday } from '@patiyol/shared'
import type { ServiceContext } from '../context'
import {
  getDeliveryTimestampMs,
  type NotificationSourceInput,
  type SourceNotification,
} from './notification-source'

/** Later birthdays do not count as omitted from the plan. */
const PLANNED_BIRTHDAY_COUNT = 2

export function getBirthdayNotifications(
  { i18n }: ServiceContext,
  { pets, nowMs, today, timeZone }: NotificationSourceInput
): SourceNotification[] {
  const isPastDeliveryTime = getDeliveryTimestampMs(today, timeZone) <= nowMs
  return pets.flatMap(({ id, name, birthDate, isBirthDateEstimated }) => {
    if (!birthDate) return []
    const firstBirthday = getNextBirthday(birthDate, today)
    const elapsedCount = firstBirthday.date === today && isPastDeliveryTime ? 1 : 0
    const birthdays = Array.from({ length: elapsedCount + PLANNED_BIRTHDAY_COUNT }, (_, index) => {
      const ageYears = firstBirthday.ageYears + index
      return { date: addMonths(birthDate, ageYears * 12), ageYears }
    })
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
