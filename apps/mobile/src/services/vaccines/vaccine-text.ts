import {
  MAX_SECOND_DOSE_GAP_DAYS,
  MIN_DOSE_GAP_DAYS,
  PROTOCOL_ITEMS,
  type DoseEvaluation,
  type DoseInterval,
  type DueReason,
  type PlannedDose,
  type ProtocolItem,
} from '@patiyol/shared'
import type { TFunction } from 'i18next'
import type { VaccineDose, VaccineItem } from '../../database/schema/vaccines'
import { getIntervalOverride, type VaccineSchedule } from './vaccine-schedule'

export function getVaccineName(t: TFunction, { protocolKey, customName }: VaccineItem): string {
  return protocolKey ? t(`vaccines.items.${protocolKey}.name`) : (customName ?? '')
}

export function getFullVaccineName(t: TFunction, item: VaccineItem): string {
  const name = getVaccineName(t, item)
  const protocolItem = PROTOCOL_ITEMS.find(({ key }) => key === item.protocolKey)
  if (protocolItem?.category !== 'vaccine') return name
  const internationalName = t(`vaccines.items.${protocolItem.key}.name`, { lng: 'en' })
  return name.includes(internationalName) ? name : `${name} (${internationalName})`
}

export function formatInterval(t: TFunction, { count, unit }: DoseInterval): string {
  return t(`common.durations.${unit}`, { count })
}

export function formatFrequency(t: TFunction, interval: DoseInterval | null): string {
  return interval
    ? t(`vaccines.frequency.${interval.unit}`, { count: interval.count })
    : t('vaccines.frequency.once')
}

export function describeProtocolFrequency(
  t: TFunction,
  { key, juvenileIntervals, intervalMonths }: ProtocolItem
): string {
  if (juvenileIntervals) return t(`vaccines.items.${key}.note`)
  return formatFrequency(
    t,
    intervalMonths === null ? null : { count: intervalMonths, unit: 'months' }
  )
}

/** The vet and the batch number, or an empty string. */
export function describeAdministration(t: TFunction, { vet, batch }: VaccineDose): string {
  return [vet, batch && t('vaccines.dose.batch', { batch })].filter(Boolean).join(' · ')
}

/** "Required by law" or, for a custom vaccine, "Every 6 months". */
export function getItemLabel(t: TFunction, { item, protocolItem }: VaccineSchedule): string {
  if (protocolItem) return t(`vaccines.labels.${protocolItem.label}`)
  if (item.protocolKey) return t('vaccines.labels.otherSpecies')
  return formatFrequency(t, getIntervalOverride(item))
}

export function getSeriesLabel(
  t: TFunction,
  { plannedDoses }: VaccineSchedule,
  { seriesDoseNumber }: PlannedDose
): string | null {
  const total = plannedDoses.at(-1)?.seriesDoseNumber
  return seriesDoseNumber && total
    ? t('vaccines.dose.ofSeries', { number: seriesDoseNumber, total })
    : null
}

export function describeInvalidDose(
  t: TFunction,
  { protocolItem }: VaccineSchedule,
  { invalidReason }: DoseEvaluation
): string | null {
  return (
    invalidReason &&
    t(`vaccines.invalidReasons.${invalidReason}`, {
      weeks: protocolItem?.minAgeWeeks ?? 0,
      days: MIN_DOSE_GAP_DAYS,
    })
  )
}

export function describeRestart(t: TFunction, { restartReason }: DoseEvaluation): string | null {
  return (
    restartReason &&
    t(`vaccines.restartReasons.${restartReason}`, { weeks: MAX_SECOND_DOSE_GAP_DAYS / 7 })
  )
}

export function describeDueReason(
  t: TFunction,
  schedule: VaccineSchedule,
  reason: DueReason
): string {
  switch (reason.kind) {
    case 'override':
      return t('vaccines.dueReasons.override')
    case 'startDate':
      return t(`vaccines.dueReasons.${schedule.protocolItem ? 'startDate' : 'override'}`)
    case 'repeat':
      return t(
        schedule.history.at(-1)?.evaluation.invalidReason
          ? 'vaccines.dueReasons.repeatAfterValidDose'
          : 'vaccines.dueReasons.repeat',
        { interval: formatInterval(t, reason.interval) }
      )
    case 'afterSeriesDose':
      return t('vaccines.dueReasons.afterSeriesDose', {
        weeks: reason.weekCount,
        number: reason.seriesDoseNumber,
      })
    default:
      return t(`vaccines.dueReasons.${reason.kind}`, { weeks: reason.weekCount })
  }
}

function getProtocolSource(t: TFunction, { standard, label, category }: ProtocolItem): string {
  if (label === 'legal') return t('vaccines.sources.regulation')
  if (standard) return t(`vaccines.sources.${standard}`)
  return t(category === 'parasite' ? 'vaccines.sources.practice' : 'vaccines.sources.general')
}

/** Whose rule produced a due date. */
export function describeDueSource(
  t: TFunction,
  { item, protocolItem }: VaccineSchedule,
  { kind }: DueReason
): string {
  const isOwnerDefined =
    kind === 'override' ||
    (kind === 'repeat' && item.intervalCount !== null) ||
    ((kind === 'afterSeriesDose' || kind === 'afterInvalidDose') &&
      item.boosterWeeksOverride !== null)
  if (isOwnerDefined || !protocolItem) return t('vaccines.sources.owner')
  // Only the yearly repeat of a combination vaccine is Turkish practice; its primary series is WSAVA's.
  if (protocolItem.seriesType === 'ageBased' && kind !== 'repeat')
    return t('vaccines.sources.WSAVA')
  return getProtocolSource(t, protocolItem)
}
