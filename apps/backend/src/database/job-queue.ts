import type { ItemEvent, ItemEventName } from '@patiyol/shared'
import PgBoss from 'pg-boss'
import type { Logger } from 'pino'
import type { PushPayload } from '../adapters/push-sender'
import {
  runInTransaction,
  runWithSchemaLock,
  type Database,
  type QueryExecutor,
  type Transaction,
} from './connection'

export interface JobPayloads {
  'fan-out': { kind: 'hazard' | 'lost'; id: string }
  push: { token: string; payload: PushPayload }
  /** Lets the CLI, which has no sockets, reach the sockets of the running servers. */
  realtime: { eventName: ItemEventName; event: ItemEvent } | { disconnectedUserId: string }
}
export type QueueName = keyof JobPayloads

export type JobHandler<Name extends QueueName> = (
  payload: JobPayloads[Name],
  transaction: Transaction
) => Promise<void>

export interface JobQueue {
  enqueueJobs<Name extends QueueName>(
    transaction: Transaction,
    name: Name,
    payloads: JobPayloads[Name][],
    options?: Pick<PgBoss.JobInsert, 'priority'>
  ): Promise<void>
  /** Handles one batch concurrently and returns its size. A job whose handler rejects is retried. */
  processBatch<Name extends QueueName>(name: Name, handleJob: JobHandler<Name>): Promise<number>
  stop(): Promise<void>
}

const BATCH_SIZES: Record<QueueName, number> = { 'fan-out': 1, push: 50, realtime: 50 }
const MAX_RETRY_COUNT = 3

function toJobStore({ $client }: QueryExecutor): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) }
}

export async function startJobQueue(
  database: Database,
  logger: Logger,
  retryDelayS: number
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: toJobStore(database),
    schedule: false,
    // Failed jobs hold push tokens and pet names.
    archiveFailedAfterSeconds: 600,
    deleteAfterMinutes: 10,
  })
  boss.on('error', error => logger.warn({ error }, 'job queue maintenance failed'))
  await runWithSchemaLock(database, async () => {
    await boss.start()
    for (const name of Object.keys(BATCH_SIZES)) await boss.createQueue(name)
  })
  const retryOptions = {
    retryLimit: MAX_RETRY_COUNT,
    retryDelay: retryDelayS,
    retryBackoff: retryDelayS > 0,
  }

  return {
    async enqueueJobs(transaction, name, payloads, options) {
      if (payloads.length === 0) return
      const jobs = payloads.map(data => ({ name, data, ...retryOptions, ...options }))
      await boss.insert(jobs, { db: toJobStore(transaction) })
    },

    // A batch is claimed, handled and removed in one transaction. If the process dies, the rollback
    // returns its jobs to the queue at once, without waiting for a lease or using up a retry.
    processBatch: (name, handleJob) =>
      runInTransaction(database, async transaction => {
        const db = toJobStore(transaction)
        const batchSize = BATCH_SIZES[name]
        const jobs = await boss.fetch<JobPayloads[typeof name]>(name, { db, batchSize })
        if (jobs.length === 0) return 0

        await transaction.$client.query('savepoint handlers')
        const completedIds: string[] = []
        const failedIds: string[] = []
        await Promise.all(
          jobs.map(async ({ id, data }) => {
            try {
              await handleJob(data, transaction)
              completedIds.push(id)
            } catch (error) {
              logger.warn({ error, queue: name, jobId: id }, 'job failed')
              failedIds.push(id)
            }
          })
        )
        if (completedIds.length > 0) await boss.deleteJob(name, completedIds, { db })
        else await transaction.$client.query('rollback to savepoint handlers')
        for (const id of failedIds) await boss.fail(name, id, {}, { db })
        return jobs.length
      }),

    stop: () => boss.stop({ graceful: false }),
  }
}
