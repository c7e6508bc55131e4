export * from './plan-notifications'
