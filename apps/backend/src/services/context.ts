import type { Logger } from 'pino'
import type { Clock } from '../adapters/clock'
import type { MailSender } from '../adapters/mail-sender'
import type { MediaStorage } from '../adapters/media-storage'
import type { PushSender } from '../adapters/push-sender'
import type { Database } from '../database/connection'
import type { JobQueue } from '../database/job-queue'
import type { EventPublisher } from '../realtime/realtime-server'

/** What an entry point passes in. */
export interface Adapters {
  clock: Clock
  logger: Logger
  mailSender: MailSender
  pushSender: PushSender
  mediaStorage: MediaStorage
}

export interface ServiceContext extends Adapters {
  database: Database
  jobQueue: JobQueue
  eventPublisher: EventPublisher
  publicUrl: string
}

export type DatabaseContext = Pick<ServiceContext, 'database' | 'clock'>
export type AdminContext = Pick<ServiceContext, 'database' | 'clock' | 'jobQueue'>

/** A signed-in caller. Services take null for a guest. */
export interface Viewer {
  userId: string
  sessionId: string
}
