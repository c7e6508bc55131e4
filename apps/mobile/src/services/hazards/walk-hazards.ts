import { HAZARD_TTL_MS, MINUTE_MS, type LocationFix } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import {
  deleteWarningsBefore,
  insertHazardWarnings,
  selectHazardWarnings,
} from '../../database/repositories/hazard-warnings'
import type { StoredHazard } from '../../database/schema/hazards'
import { createSerialQueue } from '../../database/serial-queue'
import { getLanguage } from '../../i18n/create-i18n'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { findHazardsInRange, type WithDistance } from './hazard-proximity'
import { loadHazardSnapshot, refreshHazardSnapshot } from './hazard-snapshot'

/** The OS can deliver a fix long after the walker has left its position. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS

interface WalkPosition {
  walkId: string
  fix: LocationFix
}

const getWarningState = memoizeByContext(() => ({
  walkId: '',
  warnedIds: new Set<string>(),
  enqueueTask: createSerialQueue(),
}))

export function getWarningText(
  t: TFunction,
  { hazardType, distanceM, radiusM }: WithDistance<StoredHazard>,
  medium: 'written' | 'spoken'
): string {
  return t(distanceM <= radiusM ? 'hazards.warning.here' : `hazards.warning.${medium}`, {
    title: t(`hazards.titles.${hazardType}`),
    distance: Math.round(distanceM / 10) * 10,
  })
}

async function announceHazard(
  context: ServiceContext,
  hazard: WithDistance<StoredHazard>,
  otherCount: number
): Promise<void> {
  const { haptics, lifecycle, notifications, speech } = context.platform
  const { t } = context.i18n
  const { isVoiceEnabled, soundPack } = context.settingsStore.getState()
  const advice = [
    t(`hazards.warning.advice.${hazard.hazardType}`),
    ...(otherCount > 0 ? [t('hazards.warning.others', { count: otherCount })] : []),
  ].join(' ')

  haptics.playHaptic('warning')
  await Promise.all([
    isVoiceEnabled &&
      speech.speakText(
        `${t('hazards.warning.attention')} ${getWarningText(t, hazard, 'spoken')}. ${advice}`,
        {
          language: getLanguage(context.i18n),
          isUrgent: true,
        }
      ),
    (!isVoiceEnabled || !lifecycle.isForeground()) &&
      notifications.presentNotification(
        {
          title: getWarningText(t, hazard, 'written'),
          body: advice,
          data: { url: `patiyol://points/${hazard.id}` },
        },
        soundPack
      ),
  ])
}

async function warnOfNewHazards(
  context: ServiceContext,
  { walkId, fix }: WalkPosition
): Promise<void> {
  const { database, platform } = context
  const state = getWarningState(context)
  if (state.walkId !== walkId) {
    const warnings = await database.read(db => selectHazardWarnings(db, walkId))
    state.warnedIds = new Set(warnings.map(warning => warning.hazardId))
    state.walkId = walkId
  }
  const snapshot = await loadHazardSnapshot(context)
  const hazards = findHazardsInRange(snapshot?.hazards ?? [], fix, fix.t).filter(
    ({ id }) => !state.warnedIds.has(id)
  )
  if (!hazards[0]) return

  for (const { id } of hazards) state.warnedIds.add(id)
  const warnings = hazards.map(({ id, hazardType }) => ({
    walkId,
    hazardId: id,
    hazardType,
    warnedAt: Math.round(fix.t),
    vote: null,
  }))
  // Concurrent, so that a full disk cannot suppress the warning.
  await Promise.all([
    announceHazard(context, hazards[0], hazards.length - 1).catch((error: unknown) =>
      recordError(platform, error)
    ),
    database.write(async db => {
      await deleteWarningsBefore(db, fix.t - HAZARD_TTL_MS)
      await insertHazardWarnings(db, warnings)
    }),
  ])
}

/** Called from the location task for each new valid fix. Never waits for the network or rejects. */
export async function handleWalkPosition(
  context: ServiceContext,
  input: WalkPosition
): Promise<void> {
  if (context.platform.clock.getTimestampMs() - input.fix.t > MAX_FIX_AGE_MS) return
  void refreshHazardSnapshot(context, input.fix)
  await getWarningState(context)
    .enqueueTask(() => warnOfNewHazards(context, input))
    .catch((error: unknown) => recordError(context.platform, error))
}

/** A walker is not warned of the hazard that they are reporting. Later walks are unaffected. */
export function muteHazardForCurrentWalk(context: ServiceContext, hazardId: string): void {
  getWarningState(context).warnedIds.add(hazardId)
}
