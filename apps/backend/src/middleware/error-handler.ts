import type { ErrorResponse } from '@patiyol/shared'
import type { ErrorRequestHandler, Request, Response } from 'express'
import type { Logger } from 'pino'
import { ZodError } from 'zod'
import { isDatabaseUnavailable } from '../database/connection'
import { ApiError, getErrorCode } from '../errors'

type ErrorSender = (error: ApiError, request: Request, response: Response) => void

const FOREIGN_KEY_VIOLATION = '23503'
const MAX_REPORTED_ISSUE_COUNT = 10

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof ZodError) {
    const causes = error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => `${path.join('.') || 'input'}: ${message}`)
    return new ApiError('validation_failed', causes.join('; '))
  }
  // Express and its body parsers mark a malformed request with a 4xx status.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new ApiError(
      error.status === 413 ? 'payload_too_large' : 'validation_failed',
      error.message
    )
  }
  if (getErrorCode(error) === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'a referenced item was deleted during the request')
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'the database is unavailable', 5)
    : new ApiError('internal_error', 'unexpected server error')
}

const sendJsonError: ErrorSender = ({ code, message }, { requestId }, response) => {
  response.json({ error: { code, message, requestId } } satisfies ErrorResponse)
}

export function createErrorHandler(
  logger: Logger,
  sendError: ErrorSender = sendJsonError
): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = toApiError(error)
    if (apiError.status >= 500)
      logger.error({ error, requestId: request.requestId }, 'request failed')
    if (apiError.retryAfterS) response.setHeader('Retry-After', apiError.retryAfterS)
    sendError(apiError, request, response.status(apiError.status))
  }
}

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'no route matches the method and path')
}
