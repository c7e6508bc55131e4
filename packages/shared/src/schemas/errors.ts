import { z } from 'zod'

export const API_ERROR_STATUSES = {
  validation_failed: 400,
  code_invalid: 400,
  code_expired: 400,
  image_invalid: 400,
  photo_not_found: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_banned: 403,
  hazard_confirmed: 403,
  not_found: 404,
  item_inactive: 409,
  version_conflict: 409,
  alert_already_active: 409,
  already_answered: 409,
  payload_too_large: 413,
  rate_limited: 429,
  quota_exceeded: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
} as const
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES
export const API_ERROR_CODES = Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]

export const errorResponseSchema = z.object({
  error: z.object({
    // An installed app must survive a code that a newer server adds.
    code: z.enum(API_ERROR_CODES).catch('internal_error'),
    message: z.string(),
    requestId: z.string(),
  }),
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>
