import type { backup as source } from '../en/backup'
import type { Translation } from '../translation'

export const backup: Translation<typeof source> = {}
