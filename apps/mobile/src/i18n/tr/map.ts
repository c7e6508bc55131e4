import type { map as source } from '../en/map'
import type { Translation } from '../translation'

export const map: Translation<typeof source> = {}
