import type { tags as source } from '../en/tags'
import type { Translation } from '../translation'

export const tags: Translation<typeof source> = {}
