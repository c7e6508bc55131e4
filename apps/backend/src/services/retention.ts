import { and, eq, isNotNull, lt, ne, or } from 'drizzle-orm'
import { getInstant } from '../adapters/clock'
import {
  devices,
  lostAlerts,
  points,
  rateLimits,
  reports,
  sessions,
  signInCodes,
  tagScans,
} from '../database/schema'
import type { ServiceContext } from './context'
import { expireAlerts } from './lost-alerts'
import { deleteUnusedMedia } from './media'
import { getRetentionCutoff } from './retention-periods'

/** Idempotent, so every instance runs it without coordination. */
export async function deleteExpiredData(context: ServiceContext): Promise<void> {
  const { database, clock } = context
  const now = getInstant(clock)
  const getCutoff = getRetentionCutoff.bind(null, clock)

  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now))
  // rate-limiter-flexible reads the system clock.
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()))
  await database.delete(sessions).where(lt(sessions.lastUsedAt, getCutoff('idleSession')))
  await database
    .update(devices)
    .set({ lat: null, lng: null, geohash: null })
    .where(and(isNotNull(devices.geohash), lt(devices.updatedAt, getCutoff('devicePosition'))))

  const hazardCutoff = getCutoff('endedHazard')
  const isLongResolved = and(eq(points.isResolved, true), lt(points.updatedAt, hazardCutoff))
  await database.delete(points).where(or(lt(points.expiresAt, hazardCutoff), isLongResolved))

  await expireAlerts(database, now)
  await database
    .delete(lostAlerts)
    .where(
      and(ne(lostAlerts.status, 'active'), lt(lostAlerts.updatedAt, getCutoff('endedLostAlert')))
    )

  await database.delete(tagScans).where(lt(tagScans.createdAt, getCutoff('tagScan')))
  await database.delete(reports).where(lt(reports.createdAt, getCutoff('report')))
  await deleteUnusedMedia(context, 'all')
}
