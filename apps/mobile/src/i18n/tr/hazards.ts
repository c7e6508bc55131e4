import type { hazards as source } from '../en/hazards'
import type { Translation } from '../translation'

export const hazards: Translation<typeof source> = {}
