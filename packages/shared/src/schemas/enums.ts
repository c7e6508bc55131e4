export const SPECIES = ['dog', 'cat', 'bird', 'rabbit', 'other'] as const
export type Species = (typeof SPECIES)[number]

export const LANGUAGES = ['tr', 'en'] as const
export type Language = (typeof LANGUAGES)[number]
