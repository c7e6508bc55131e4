import type { reminders as source } from '../en/reminders'
import type { Translation } from '../translation'

export const reminders: Translation<typeof source> = {}
