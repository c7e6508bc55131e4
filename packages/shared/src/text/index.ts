export * from './decimal'
export * from './fold-text'
export * from './phone-number'
