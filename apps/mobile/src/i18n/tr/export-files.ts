import type { exportFiles as source } from '../en/export-files'
import type { Translation } from '../translation'

export const exportFiles: Translation<typeof source> = {}
