import { LOST_ALERT_RADIUS_M, POISON_ALERT_RADIUS_M, type Coordinates } from '@patiyol/shared'
import { and, eq, ne, not, notInArray, sql, type SQL } from 'drizzle-orm'
import { UnregisteredTokenError } from '../adapters/push-sender'
import type { QueryExecutor, Transaction } from '../database/connection'
import { getRadiusConditions } from '../database/geo-conditions'
import type { JobPayloads } from '../database/job-queue'
import { blocks, devices, lostAlerts, points } from '../database/schema'
import type { ServiceContext } from './context'
import {
  createLostMessage,
  createPoisonMessage,
  createTagScanMessage,
  type PushMessage,
} from './push-messages'

type Recipient = Pick<typeof devices.$inferSelect, 'pushToken' | 'platform' | 'language'>

interface AlertArea extends Coordinates {
  ownerId: string
  radiusM: number
}

async function selectRecipients(executor: QueryExecutor, conditions: SQL[]): Promise<Recipient[]> {
  const queries = conditions.map(
    condition => sql`select ${devices.pushToken} as "pushToken", ${devices.platform},
      ${devices.language} from ${devices} where ${condition}`
  )
  return (await executor.execute<Recipient>(sql.join(queries, sql` union all `))).rows
}

/** Devices in the area, except those of the author and of accounts that blocked the author. */
export function findAlertRecipients(
  executor: QueryExecutor,
  area: AlertArea
): Promise<Recipient[]> {
  const blockingUserIds = executor
    .select({ id: blocks.userId })
    .from(blocks)
    .where(eq(blocks.blockedUserId, area.ownerId))
  const isEligible = and(
    ne(devices.userId, area.ownerId),
    notInArray(devices.userId, blockingUserIds)
  )
  return selectRecipients(
    executor,
    getRadiusConditions(devices, area, area.radiusM).map(isNear => sql`${isNear} and ${isEligible}`)
  )
}

function toPushJobs(recipients: Recipient[], { url, texts }: PushMessage): JobPayloads['push'][] {
  return recipients.map(({ pushToken, platform, language }) => ({
    token: pushToken,
    payload: { platform, ...texts[language], data: { url } },
  }))
}

async function findActiveAlert(
  transaction: Transaction,
  { kind, id }: JobPayloads['fan-out']
): Promise<(AlertArea & { message: PushMessage }) | undefined> {
  if (kind === 'lost') {
    const [alert] = await transaction
      .select()
      .from(lostAlerts)
      .where(and(eq(lostAlerts.id, id), eq(lostAlerts.status, 'active'), not(lostAlerts.isHidden)))
    return alert && { ...alert, radiusM: LOST_ALERT_RADIUS_M, message: createLostMessage(alert) }
  }
  const isActivePoison = and(eq(points.hazardType, 'poison'), not(points.isResolved))
  const [hazard] = await transaction
    .select()
    .from(points)
    .where(and(eq(points.id, id), isActivePoison, not(points.isHidden)))
  return hazard && { ...hazard, radiusM: POISON_ALERT_RADIUS_M, message: createPoisonMessage(id) }
}

/** Turns one alert into a push job per recipient, unless it was withdrawn in the meantime. */
export async function fanOutAlert(
  { jobQueue }: ServiceContext,
  transaction: Transaction,
  job: JobPayloads['fan-out']
): Promise<void> {
  const alert = await findActiveAlert(transaction, job)
  if (!alert) return
  const recipients = await findAlertRecipients(transaction, alert)
  await jobQueue.enqueueJobs(transaction, 'push', toPushJobs(recipients, alert.message))
}

export async function enqueueTagScanPushes(
  { jobQueue }: ServiceContext,
  transaction: Transaction,
  tag: { id: string; ownerId: string; petName: string }
): Promise<void> {
  const recipients = await selectRecipients(transaction, [eq(devices.userId, tag.ownerId)])
  await jobQueue.enqueueJobs(transaction, 'push', toPushJobs(recipients, createTagScanMessage(tag)))
}

export async function deliverPush(
  { pushSender }: ServiceContext,
  transaction: Transaction,
  { token, payload }: JobPayloads['push']
): Promise<void> {
  try {
    await pushSender.send(token, payload)
  } catch (error) {
    if (!(error instanceof UnregisteredTokenError)) throw error
    await transaction.delete(devices).where(eq(devices.pushToken, token))
  }
}
