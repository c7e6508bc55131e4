export const lost = {} as const
