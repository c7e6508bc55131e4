export type RemindersParams = object
