import { pino, type DestinationStream, type Logger } from 'pino'
import { getErrorCode, getRootCause } from './errors'

// A Drizzle error quotes the query's parameters, and a pg error's `detail` quotes the row. Both can
// hold positions and addresses, so only the root cause's code and stack are logged.
function serializeError(error: unknown): object {
  const cause = getRootCause(error)
  return { code: getErrorCode(cause), stack: cause instanceof Error ? cause.stack : String(cause) }
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination)
}
