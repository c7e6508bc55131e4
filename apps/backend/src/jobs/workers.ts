import { setTimeout } from 'node:timers/promises'
import { HOUR_MS } from '@patiyol/shared'
import type { JobHandler, QueueName } from '../database/job-queue'
import type { ServiceContext } from '../services/context'
import { deliverPush, fanOutAlert } from '../services/pushes'
import { deleteExpiredData } from '../services/retention'

const POLL_INTERVAL_MS = 400

/** Returns a function that stops the workers after their current batch. */
export function startWorkers(context: ServiceContext): () => Promise<void> {
  const { jobQueue, eventPublisher, logger } = context
  const abortController = new AbortController()
  const { signal } = abortController

  /** Repeats `runTask` at once while it returns a positive count, and otherwise after a delay. */
  async function runLoop(
    name: string,
    intervalMs: number,
    runTask: () => Promise<number | void>
  ): Promise<void> {
    let isFailing = false
    while (!signal.aborted) {
      try {
        const processedCount = await runTask()
        isFailing = false
        if (processedCount) continue
      } catch (error) {
        if (!isFailing) logger.error({ error, worker: name }, 'worker failed')
        isFailing = true
      }
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined)
    }
  }

  function consumeQueue<Name extends QueueName>(
    name: Name,
    handleJob: JobHandler<Name>
  ): Promise<void> {
    return runLoop(name, POLL_INTERVAL_MS, () => jobQueue.processBatch(name, handleJob))
  }

  const loops = [
    consumeQueue('fan-out', (job, transaction) => fanOutAlert(context, transaction, job)),
    consumeQueue('push', (job, transaction) => deliverPush(context, transaction, job)),
    consumeQueue('realtime', async job => {
      if ('event' in job) eventPublisher.publishEvent(job.eventName, job.event)
      else eventPublisher.disconnectUser(job.disconnectedUserId)
    }),
    runLoop('retention', HOUR_MS, () => deleteExpiredData(context)),
  ]

  return async () => {
    abortController.abort()
    await Promise.all(loops)
  }
}
