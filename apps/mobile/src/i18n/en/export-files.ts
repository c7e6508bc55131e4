export const exportFiles = {} as const
