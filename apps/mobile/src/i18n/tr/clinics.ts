import type { clinics as source } from '../en/clinics'
import type { Translation } from '../translation'

export const clinics: Translation<typeof source> = {}
