import type { lost as source } from '../en/lost'
import type { Translation } from '../translation'

export const lost: Translation<typeof source> = {}
