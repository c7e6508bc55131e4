export * from './location-fix'
