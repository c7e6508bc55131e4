export * from './birthday'
export * from './calendar-date'
export * from './duration'
export * from './time-zone'
