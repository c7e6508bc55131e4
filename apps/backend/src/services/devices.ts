import { encodeGeohash, roundDevicePosition, type DeviceRegistration } from '@patiyol/shared'
import { and, eq, ne } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import { runInTransaction } from '../database/connection'
import { devices, sessions } from '../database/schema'
import type { DatabaseContext, Viewer } from './context'

interface Device extends DeviceRegistration {
  userId: string
  geohash: string | null
  updatedAt: string
}

export async function registerDevice(
  { database, clock }: DatabaseContext,
  { userId, sessionId }: Viewer,
  input: DeviceRegistration
): Promise<Device> {
  const { lat, lng, pushToken } = input
  const position = lat === null || lng === null ? null : roundDevicePosition({ lat, lng })
  const device = { ...input, ...position, userId, geohash: position && encodeGeohash(position) }
  const values = { ...device, sessionId, updatedAt: getInstant(clock) }
  await runInTransaction(database, async transaction => {
    await transaction.select().from(sessions).where(eq(sessions.id, sessionId)).for('update')
    // A rotated token would otherwise keep an old position and receive duplicates.
    await transaction
      .delete(devices)
      .where(and(eq(devices.sessionId, sessionId), ne(devices.pushToken, pushToken)))
    await transaction
      .insert(devices)
      .values(values)
      .onConflictDoUpdate({ target: devices.pushToken, set: values })
  })
  return { ...device, updatedAt: values.updatedAt.toISOString() }
}
