export * from './bounding-box'
export * from './distance'
export * from './geohash'
