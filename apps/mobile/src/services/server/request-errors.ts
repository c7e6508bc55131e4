import type { TFunction } from 'i18next'
import { ApiError } from '../../api/api-error'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'

export function getErrorMessage(t: TFunction, error: unknown): string {
  return t(error instanceof ApiError ? `account.errors.${error.code}` : 'common.errors.action')
}

/** A refusal or a lost connection is not a defect of the app. */
export function recordUnexpectedError({ platform }: ServiceContext, error: unknown): void {
  if (!(error instanceof ApiError) || error.code === 'response_invalid')
    recordError(platform, error)
}
