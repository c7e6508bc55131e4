import { z } from 'zod'
import { MINUTE_MS } from '../dates'
import { LANGUAGES } from './enums'
import { uuidSchema } from './fields'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())

export const signInCodeSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`))

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('tr'),
})
export type RequestCodeInput = z.input<typeof requestCodeSchema>

export const verifyCodeSchema = z.object({ email: emailSchema, code: signInCodeSchema })
export type VerifyCodeInput = z.input<typeof verifyCodeSchema>

export const authSessionSchema = z.object({ token: z.string(), userId: uuidSchema })
export type AuthSession = z.infer<typeof authSessionSchema>

export const accountSchema = z.object({ userId: uuidSchema, email: z.string() })
export type Account = z.infer<typeof accountSchema>
