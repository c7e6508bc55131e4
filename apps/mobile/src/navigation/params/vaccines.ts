export type VaccinesParams = object
