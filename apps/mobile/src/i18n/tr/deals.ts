import type { deals as source } from '../en/deals'
import type { Translation } from '../translation'

export const deals: Translation<typeof source> = {}
