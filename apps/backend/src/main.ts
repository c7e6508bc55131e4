import { createGatewayPushSender } from './adapters/push-sender'
import { createSmtpMailSender } from './adapters/mail-sender'
import { createDirectoryMediaStorage } from './adapters/media-storage'
import { systemClock } from './adapters/clock'
import { parseEnvironment } from './config'
import { InputError } from './errors'
import { createLogger } from './logger'
import { startServer } from './server'

const SHUTDOWN_TIMEOUT_MS = 25_000

// Opening hours are evaluated on a local Date, which cannot hold a time that a clock change skips.
process.env.TZ = 'UTC'

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env)
  const logger = createLogger(environment.LOG_LEVEL)
  const server = await startServer({
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    host: environment.HOST,
    port: environment.PORT,
    publicUrl: environment.PUBLIC_URL,
    trustedProxies: environment.TRUST_PROXY,
    operator: { name: environment.OPERATOR_NAME, email: environment.CONTACT_EMAIL },
    retryDelayS: environment.PUSH_RETRY_DELAY_S,
    clock: systemClock,
    logger,
    mailSender: createSmtpMailSender(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: createGatewayPushSender(environment.PUSH_GATEWAY_URL),
    mediaStorage: await createDirectoryMediaStorage(environment.MEDIA_DIRECTORY),
  })
  const signal = await new Promise(resolve => {
    // npm forwards a signal that the process group also received. The repeat must not end the drain.
    process.on('SIGINT', resolve).on('SIGTERM', resolve)
    logger.info({ url: server.url }, 'server listening')
  })
  logger.info({ signal }, 'server stopping')
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref()
  await server.stop()
}

try {
  await runServer()
  process.exit(0)
} catch (error) {
  if (error instanceof InputError) process.stderr.write(`${error.message}\n`)
  else createLogger('error').fatal({ error }, 'server failed')
  process.exit(1)
}
