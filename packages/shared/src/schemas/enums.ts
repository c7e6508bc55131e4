export const SPECIES = ['dog', 'cat', 'bird', 'rabbit', 'other'] as const
export type Species = (typeof SPECIES)[number]

export const LANGUAGES = ['tr', 'en'] as const
export type Language = (typeof LANGUAGES)[number]

export const POINT_KINDS = ['hazard', 'bowl', 'shelter'] as const
export type PointKind = (typeof POINT_KINDS)[number]

export const SHARED_ITEM_KINDS = [...POINT_KINDS, 'stray', 'lost'] as const
export type SharedItemKind = (typeof SHARED_ITEM_KINDS)[number]

/** Public maps of strays and their shelters have been used to harm them. */
export function isVisibleToGuests(kind: SharedItemKind): boolean {
  return kind !== 'shelter' && kind !== 'stray'
}
