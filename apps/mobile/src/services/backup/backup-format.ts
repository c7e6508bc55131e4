import { z } from 'zod'
import type { TableRow } from '../../database/repositories/table-rows'
import { settingsSchema } from '../../store/settings-store'
import { BACKUP_TABLE_NAMES, BACKUP_TABLES, photoPathSchema } from './backup-tables'

export const BACKUP_FORMAT = 'patiyol-backup'
/** Increase it with any change to the columns of `BACKUP_TABLES`, and convert the older rows. */
export const BACKUP_VERSION = 1
export const MAX_BACKUP_MEGABYTES = 200
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1e6

export type ProgressListener = (fraction: number) => void

export type BackupErrorCode = 'foreign' | 'damaged' | 'oversized' | 'newer' | 'walkActive'

export class BackupError extends Error {
  readonly code: BackupErrorCode

  constructor(code: BackupErrorCode, message: string) {
    super(message)
    this.code = code
  }
}

/** The session and each consent belong to the phone that they were given on. */
export const portableSettingsSchema = settingsSchema.omit({
  isOnboarded: true,
  userId: true,
  nearbyAlerts: true,
  isCrashReportingEnabled: true,
})

export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
})

const entrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('manifest'),
    createdAt: z.iso.datetime(),
    settings: portableSettingsSchema,
  }),
  z.object({
    type: z.literal('rows'),
    table: z.enum(BACKUP_TABLE_NAMES),
    rows: z.custom<TableRow[]>(),
  }),
  z.object({ type: z.literal('photo'), path: photoPathSchema, base64: z.string() }),
  z.object({ type: z.literal('end'), checksum: z.int() }),
])

export type BackupEntry = z.infer<typeof entrySchema>

export function parseBackupEntry(line: string): BackupEntry {
  const entry = entrySchema.parse(JSON.parse(line))
  if (entry.type === 'rows') BACKUP_TABLES[entry.table].batchSchema.parse(entry.rows)
  return entry
}

export function assertBackupSize(byteCount: number, maxByteCount = MAX_BACKUP_BYTE_COUNT): void {
  if (byteCount > maxByteCount) {
    throw new BackupError(
      'oversized',
      `byteCount must be at most ${maxByteCount}, received ${byteCount}`
    )
  }
}
