import type { walks as source } from '../en/walks'
import type { Translation } from '../translation'

export const walks: Translation<typeof source> = {}
