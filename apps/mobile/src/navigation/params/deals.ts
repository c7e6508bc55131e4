export type DealsParams = object
