import { sqliteTable, text } from 'drizzle-orm/sqlite-core'

/**
 * Tombstones of deleted pets. A row stays after it is sent, because the tag can belong to another
 * account than the one that was signed in then.
 */
export const petRevocations = sqliteTable('pet_revocations', {
  petId: text('pet_id').primaryKey(),
  /** The last account for which the server removed the pet's tag and alerts. */
  revokedUserId: text('revoked_user_id'),
})
