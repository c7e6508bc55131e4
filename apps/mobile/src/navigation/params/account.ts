export type AccountParams = object
