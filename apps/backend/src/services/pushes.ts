import { LOST_ALERT_RADIUS_M, POISON_ALERT_RADIUS_M, type Coordinates } from '@patiyol/shared'
import { and, eq, not, sql, type SQL } from 'drizzle-orm'
import { UnregisteredTokenError } from '../adapters/push-sender'
import type { QueryExecutor, Transaction } from '../database/connection'
import { buildRadiusQuery } from '../database/geo-conditions'
import type { JobPayloads } from '../database/job-queue'
import { blocks, devices, lostAlerts, points } from '../database/schema'
import type { ServiceContext } from './context'
import {
  createLostMessage,
  createPoisonMessage,
  createTagScanMessage,
  type PushMessage,
} from './push-messages'

type PayloadVariant = Pick<typeof devices.$inferSelect, 'platform' | 'language'>

interface RecipientGroup extends PayloadVariant {
  pushTokens: string[]
}

interface AlertArea extends Coordinates {
  ownerId: string
  radiusM: number
}

/** Aggregates in SQL, because a result row per device costs as much as the index scan itself. */
function buildRecipientQuery(condition: SQL): SQL {
  // registerDeviceSchema accepts no space in a token.
  return sql`select platform, language, string_agg(push_token, ' ') as tokens
    from ${devices} where ${condition} group by platform, language`
}

async function selectRecipients(executor: QueryExecutor, query: SQL): Promise<RecipientGroup[]> {
  const { rows } = await executor.execute<PayloadVariant & { tokens: string }>(query)
  return rows.map(({ tokens, ...variant }) => ({ ...variant, pushTokens: tokens.split(' ') }))
}

/** Devices in the area, except those of the author and of accounts that blocked the author. */
export function findAlertRecipients(
  executor: QueryExecutor,
  area: AlertArea
): Promise<RecipientGroup[]> {
  const isEligible = sql`${devices.userId} <> ${area.ownerId} and ${devices.userId} <> all(array(
    select ${blocks.userId} from ${blocks} where ${blocks.blockedUserId} = ${area.ownerId}))`
  const query = buildRadiusQuery(devices, area, area.radiusM, isNear =>
    buildRecipientQuery(sql`${isNear} and ${isEligible}`)
  )
  return selectRecipients(executor, query)
}

function toPushJobs(groups: RecipientGroup[], { url, texts }: PushMessage): JobPayloads['push'][] {
  return groups.flatMap(({ pushTokens, platform, language }) => {
    const payload = { platform, ...texts[language], data: { url } }
    return pushTokens.map(token => ({ token, payload }))
  })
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
  const recipients = await selectRecipients(
    transaction,
    buildRecipientQuery(eq(devices.userId, tag.ownerId))
  )
  const jobs = toPushJobs(recipients, createTagScanMessage(tag))
  // The finder is with the pet now, so these go ahead of the backlog of an alert.
  await jobQueue.enqueueJobs(transaction, 'push', jobs, { priority: 1 })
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
