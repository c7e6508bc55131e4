import type { Species } from '../schemas/enums'
import type { DoseInterval } from './interval'

/** Identifies an item across species. The order is the display order. */
export const PROTOCOL_KEYS = [
  'dhppi',
  'hcpch',
  'rabies',
  'bordetella',
  'lyme',
  'leishmania',
  'leptospira',
  'felv',
  'myxo-rhd',
  'exam',
  'polyomavirus',
  'internal-parasites',
  'external-parasites',
] as const
export type ProtocolKey = (typeof PROTOCOL_KEYS)[number]

export interface DosingRule {
  seriesType: 'singleDose' | 'twoDose' | 'ageBased'
  firstAgeWeeks: number
  minAgeWeeks: number
  /** The gap within a primary series, and before the repeat of an invalid dose. */
  boosterWeeks: number
  /** The gap once the primary series is complete. Null means no repeat. */
  intervalMonths: number | null
  /** A dose this long after the previous valid one starts a new series. */
  maxIntervalMonths?: number
  /** Replaces `intervalMonths` when the last dose was given under `maxAgeWeeks`. Ascending. */
  juvenileIntervals?: readonly { maxAgeWeeks: number; interval: DoseInterval }[]
}

export interface ProtocolItem extends DosingRule {
  /** `${species}-${key}`. */
  id: string
  key: ProtocolKey
  species: Species
  category: 'vaccine' | 'exam' | 'parasite'
  /** `TVHB` marks the Turkish schedule; it implies no endorsement. */
  standard: 'TVHB' | 'WSAVA' | null
  label:
    | 'core'
    | 'coreWhenYoung'
    | 'legal'
    | 'optional'
    | 'optionalAfterTest'
    | 'oftenCombined'
    | 'preventive'
  isPreselected: boolean
}

type ItemDefinition = Pick<ProtocolItem, 'key' | 'firstAgeWeeks' | 'minAgeWeeks'> &
  Partial<Omit<ProtocolItem, 'id' | 'species'>>

const ITEM_DEFAULTS = {
  category: 'vaccine',
  standard: null,
  label: 'optional',
  isPreselected: true,
  seriesType: 'singleDose',
  boosterWeeks: 3,
  intervalMonths: 12,
} as const

const COMBINATION = {
  standard: 'TVHB',
  label: 'core',
  seriesType: 'ageBased',
  minAgeWeeks: 6,
  boosterWeeks: 4,
} as const
const TWO_DOSE = { standard: 'WSAVA', seriesType: 'twoDose', boosterWeeks: 4 } as const
const BACTERIN = { ...TWO_DOSE, maxIntervalMonths: 18 } as const
const PARASITE_CARE = {
  category: 'parasite',
  label: 'preventive',
  isPreselected: false,
  minAgeWeeks: 0,
} as const

const RABIES: ItemDefinition = {
  key: 'rabies',
  standard: 'TVHB',
  label: 'legal',
  firstAgeWeeks: 13,
  minAgeWeeks: 12,
}
const EXAM: ItemDefinition = {
  key: 'exam',
  category: 'exam',
  label: 'preventive',
  firstAgeWeeks: 0,
  minAgeWeeks: 0,
}
const INTERNAL_PARASITES = {
  ...PARASITE_CARE,
  key: 'internal-parasites',
  intervalMonths: 3,
  juvenileIntervals: [
    { maxAgeWeeks: 12, interval: { count: 2, unit: 'weeks' } },
    { maxAgeWeeks: 26, interval: { count: 1, unit: 'months' } },
  ],
} as const
const EXTERNAL_PARASITES: ItemDefinition = {
  ...PARASITE_CARE,
  key: 'external-parasites',
  firstAgeWeeks: 8,
  intervalMonths: 1,
}

function defineProtocol(species: Species, definitions: ItemDefinition[]): ProtocolItem[] {
  return definitions.map(definition => ({
    ...ITEM_DEFAULTS,
    ...definition,
    species,
    id: `${species}-${definition.key}`,
  }))
}

/** docs/vaccines.md gives the source of each figure. */
export const PROTOCOLS: Record<Species, readonly ProtocolItem[]> = {
  dog: defineProtocol('dog', [
    { ...COMBINATION, key: 'dhppi', firstAgeWeeks: 8 },
    RABIES,
    { ...BACTERIN, key: 'bordetella', firstAgeWeeks: 8, minAgeWeeks: 6 },
    { ...BACTERIN, key: 'lyme', firstAgeWeeks: 12, minAgeWeeks: 8, boosterWeeks: 3 },
    {
      key: 'leishmania',
      standard: 'WSAVA',
      label: 'optionalAfterTest',
      firstAgeWeeks: 27,
      minAgeWeeks: 26,
    },
    {
      ...BACTERIN,
      key: 'leptospira',
      label: 'oftenCombined',
      isPreselected: false,
      firstAgeWeeks: 8,
      minAgeWeeks: 6,
    },
    { ...INTERNAL_PARASITES, firstAgeWeeks: 2 },
    EXTERNAL_PARASITES,
  ]),
  cat: defineProtocol('cat', [
    { ...COMBINATION, key: 'hcpch', firstAgeWeeks: 9 },
    RABIES,
    { ...TWO_DOSE, key: 'felv', label: 'coreWhenYoung', firstAgeWeeks: 9, minAgeWeeks: 8 },
    { ...INTERNAL_PARASITES, firstAgeWeeks: 3 },
    EXTERNAL_PARASITES,
  ]),
  // No parasite care: common flea products kill rabbits.
  rabbit: defineProtocol('rabbit', [{ key: 'myxo-rhd', firstAgeWeeks: 7, minAgeWeeks: 5 }, EXAM]),
  bird: defineProtocol('bird', [
    EXAM,
    {
      key: 'polyomavirus',
      seriesType: 'twoDose',
      isPreselected: false,
      firstAgeWeeks: 5,
      minAgeWeeks: 4,
    },
  ]),
  other: [],
}

export const PROTOCOL_ITEMS: readonly ProtocolItem[] = Object.values(PROTOCOLS).flat()

/** A custom vaccine has no age limits, and repeats only with an interval override. */
export const CUSTOM_DOSING_RULE: DosingRule = {
  seriesType: 'singleDose',
  firstAgeWeeks: 0,
  minAgeWeeks: 0,
  boosterWeeks: ITEM_DEFAULTS.boosterWeeks,
  intervalMonths: null,
}

export function findProtocolItem(species: Species, key: ProtocolKey | null): ProtocolItem | null {
  return PROTOCOLS[species].find(item => item.key === key) ?? null
}
