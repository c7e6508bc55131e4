import type { ApiErrorCode } from '@patiyol/shared'

/** The server's codes, and those of failures that have no error response. */
export type RequestErrorCode =
  ApiErrorCode | 'offline' | 'unreachable' | 'response_invalid' | 'sign_in_required'

export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly code: RequestErrorCode

  constructor(code: RequestErrorCode, message: string) {
    super(message)
    this.code = code
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code)
}

/** The server gave no answer of its own, so the same request may succeed later. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'unreachable', 'service_unavailable')
}
