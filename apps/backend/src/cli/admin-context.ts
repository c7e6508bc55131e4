import { systemClock } from '../adapters/clock'
import { parseDatabaseUrl } from '../config'
import { openDatabase } from '../database/connection'
import { startJobQueue } from '../database/job-queue'
import { createLogger } from '../logger'
import type { AdminContext } from '../services/context'

export async function runWithAdminContext<Result>(
  operation: (context: AdminContext) => Promise<Result>
): Promise<Result> {
  const logger = createLogger('error', process.stderr)
  const database = await openDatabase(parseDatabaseUrl(process.env), 1, logger)
  try {
    const jobQueue = await startJobQueue(database, logger, 0)
    try {
      return await operation({ database, jobQueue, clock: systemClock })
    } finally {
      await jobQueue.stop()
    }
  } finally {
    await database.$client.end()
  }
}
