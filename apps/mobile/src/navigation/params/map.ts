export type MapParams = object

export type MapTabParams = undefined
