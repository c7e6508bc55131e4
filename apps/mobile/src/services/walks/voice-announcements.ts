import {
  findMilestone,
  MINUTE_MS,
  SECOND_MS,
  type Milestone,
  type WalkSession,
} from '@patiyol/shared'
import type { i18n as I18n } from 'i18next'
import { getLanguage } from '../../i18n/create-i18n'
import { createFormatter } from '../../i18n/formatter'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordError } from '../crash-reports'

/** Each announcement gives both distance and time, so it covers a milestone this soon after it. */
const COINCIDENCE_WINDOW_MS = 20 * SECOND_MS

const getAnnouncerState = memoizeByContext(() => ({ lastAnnouncementMs: -Infinity }))

// Units are spelled out, because speech engines read abbreviations inconsistently.
function formatSpokenDistance(i18n: I18n, distanceM: number): string {
  const roundedM = Math.floor(distanceM / 10) * 10
  if (roundedM < 1000) return i18n.t('walks.voice.metres', { count: roundedM })
  const count = roundedM / 1000
  return i18n.t('walks.voice.kilometres', {
    count,
    value: createFormatter(i18n).formatNumber(count),
  })
}

function formatSpokenDuration(i18n: I18n, durationMs: number): string {
  const totalMinuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS))
  const parts = [
    { unit: 'hours', count: Math.floor(totalMinuteCount / 60) },
    { unit: 'minutes', count: totalMinuteCount % 60 },
  ] as const
  return parts
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => i18n.t(`walks.voice.${unit}`, { count }))
    .join(' ')
}

function formatAnnouncement(i18n: I18n, { kind, distanceM, durationMs }: Milestone): string {
  return i18n.t(`walks.voice.milestones.${kind}`, {
    distance: formatSpokenDistance(i18n, distanceM),
    duration: formatSpokenDuration(i18n, durationMs),
  })
}

export function speakMilestone(
  { platform, i18n }: ServiceContext,
  milestone: Milestone
): Promise<void> {
  return platform.speech.speakText(formatAnnouncement(i18n, milestone), {
    language: getLanguage(i18n),
  })
}

/** Never rejects: a speech failure must not stop the recording. */
export async function announceMilestone(
  context: ServiceContext,
  previous: WalkSession,
  current: WalkSession
): Promise<void> {
  const settings = context.settingsStore.getState()
  const milestone = settings.isVoiceEnabled && findMilestone(previous, current, settings)
  const state = getAnnouncerState(context)
  if (
    !milestone ||
    Math.abs(current.lastFixMs - state.lastAnnouncementMs) < COINCIDENCE_WINDOW_MS
  ) {
    return
  }
  state.lastAnnouncementMs = current.lastFixMs
  await speakMilestone(context, milestone).catch((error: unknown) =>
    recordError(context.platform, error)
  )
}
