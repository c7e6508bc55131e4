import type { strays as source } from '../en/strays'
import type { Translation } from '../translation'

export const strays: Translation<typeof source> = {}
