export * from './dose-status'
export * from './forecast'
export * from './interval'
export * from './protocols'
export {
  canCompleteSeries,
  MAX_SECOND_DOSE_GAP_DAYS,
  MIN_DOSE_GAP_DAYS,
  type DoseEvaluation,
  type GivenDose,
} from './series'
export type { DueReason } from './next-dose'
