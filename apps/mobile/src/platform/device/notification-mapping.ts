import { MINUTE_MS, toTimestampMs, toWallClockTime } from '@patiyol/shared'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type {
  NotificationContent,
  NotificationData,
  NotificationRequest,
  SoundPack,
} from '../notifications'

export const REMINDER_CHANNEL_PREFIX = 'reminders_'

/** Stored with the content: neither system returns a request's sound name and instant as given. */
type Schedule = Pick<NotificationRequest, 'timestampMs' | 'soundPack'>

/** The sound of an Android channel is immutable, so each sound pack has a channel. */
export function getChannelId(soundPack: SoundPack): string {
  return `${REMINDER_CHANNEL_PREFIX}${soundPack}`
}

export function getSoundFileName(soundPack: SoundPack): string | undefined {
  return soundPack === 'system' ? undefined : `${soundPack}.wav`
}

export function toNativeContent(
  { title, body, data, categoryId }: NotificationContent,
  soundPack: SoundPack
): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data,
    sound: getSoundFileName(soundPack) ?? true,
    ...(categoryId && { categoryIdentifier: categoryId }),
  }
}

function toNativeTrigger(
  { timestampMs, soundPack }: Schedule,
  timeZone: string
): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes
  if (Platform.OS === 'android') {
    return { type: DATE, date: timestampMs, channelId: getChannelId(soundPack) }
  }
  const time = toWallClockTime(timestampMs, timeZone)
  const remainderMs = timestampMs - toTimestampMs(time, timeZone)
  // Calendar fields cannot name the second pass of a repeated hour.
  if (remainderMs >= MINUTE_MS) return { type: DATE, date: timestampMs }
  // Without a zone, the trigger keeps its wall-clock time when the user travels.
  const [year, month, day, hour, minute] = time.split(/\D/).map(Number)
  return { type: CALENDAR, year, month, day, hour, minute, second: Math.floor(remainderMs / 1000) }
}

export function toNativeRequest(
  { id, timestampMs, soundPack, ...content }: NotificationRequest,
  timeZone: string
): Notifications.NotificationRequestInput {
  const schedule: Schedule = { timestampMs, soundPack }
  // iOS stores the data as a property list, which has no null.
  const entries = Object.entries(content.data).filter(([, value]) => value !== undefined)
  const data = { ...Object.fromEntries(entries), schedule: JSON.stringify(schedule) }
  return {
    identifier: id,
    content: toNativeContent({ ...content, data }, soundPack),
    trigger: toNativeTrigger(schedule, timeZone),
  }
}

export function fromNativeRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationRequest {
  const { schedule = '{}', ...data } = (content.data ?? {}) as NotificationData
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    data,
    categoryId: content.categoryIdentifier || undefined,
    timestampMs: 0,
    soundPack: 'system',
    ...(JSON.parse(schedule) as Partial<Schedule>),
  }
}
