import { API_ERROR_STATUSES, type ApiErrorCode } from '@patiyol/shared'

export class ApiError extends Error {
  readonly code: ApiErrorCode
  readonly status: number
  readonly retryAfterS: number | undefined

  constructor(code: ApiErrorCode, message: string, retryAfterS?: number) {
    super(message)
    this.code = code
    this.status = API_ERROR_STATUSES[code]
    this.retryAfterS = retryAfterS
  }
}

/** Invalid configuration, arguments or file content. Printed to the operator without a stack. */
export class InputError extends Error {
  constructor(causes: string | string[]) {
    super([causes].flat().join('\n'))
  }
}

export function requireFound<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) throw new ApiError('not_found', `${description} does not exist`)
  return row
}

export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error
}

export function getErrorCode(error: unknown): string {
  const cause = getRootCause(error)
  return cause instanceof Error && 'code' in cause ? String(cause.code) : ''
}
