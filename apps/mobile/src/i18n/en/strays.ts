export const strays = {} as const
