export * from './decimal'
export * from './phone-number'
