import {
  emailSchema,
  LANGUAGES,
  signInCodeSchema,
  type ApiErrorCode,
  type Language,
} from '@patiyol/shared'
import { Router, urlencoded, type Request, type Response } from 'express'
import { z } from 'zod'
import { ApiError } from '../errors'
import { createErrorHandler } from '../middleware/error-handler'
import { getClientKey, parseTagId } from '../middleware/request-values'
import { deleteAccount } from '../services/accounts'
import type { ServiceContext } from '../services/context'
import { redeemCode, sendCode } from '../services/sign-in-codes'
import { getPublicTag } from '../services/tags'
import {
  renderDeletionPage,
  renderLegalPage,
  renderMessagePage,
  renderTagPage,
  type DeletionForm,
  type Operator,
} from '../views/pages'

const deletionFormSchema = z.object({
  step: z.enum(['email', 'code']),
  email: z.string(),
  code: z.string().optional(),
})

const FORM_ERROR_NAMES: Partial<Record<ApiErrorCode, DeletionForm['errorName']>> = {
  validation_failed: 'emailInvalid',
  code_invalid: 'codeInvalid',
  code_expired: 'codeExpired',
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
}

/** A browser that names neither language gets English; one that names none gets Turkish. */
function getLanguage(request: Request): Language {
  const findLanguage = (value: unknown): Language | undefined =>
    LANGUAGES.find(language => language === value)
  return (
    findLanguage(request.query.lang) ?? findLanguage(request.acceptsLanguages(...LANGUAGES)) ?? 'en'
  )
}

async function submitDeletionForm(
  context: ServiceContext,
  request: Request,
  response: Response
): Promise<void> {
  const language = getLanguage(request)
  const clientKey = getClientKey(request)
  const form = deletionFormSchema.parse(request.body)
  const email = emailSchema.safeParse(form.email).data
  const code = signInCodeSchema.safeParse(form.code).data
  try {
    if (!email) throw new ApiError('validation_failed', 'email is malformed')
    if (form.step === 'email') {
      await sendCode(context, { email, language, purpose: 'deleteAccount', clientKey })
      response.send(renderDeletionPage(language, { step: 'code', email }))
      return
    }
    if (!code) throw new ApiError('code_invalid', 'code is malformed')
    await redeemCode(context, { email, code, clientKey })
    const isDeleted = await deleteAccount(context, email)
    response.send(renderMessagePage(language, isDeleted ? 'accountDeleted' : 'accountNotFound'))
  } catch (error) {
    const errorName = error instanceof ApiError && FORM_ERROR_NAMES[error.code]
    if (!errorName) throw error
    response.status(error.status).send(renderDeletionPage(language, { ...form, errorName }))
  }
}

export function createPageRouter(context: ServiceContext, operator: Operator): Router {
  return Router()
    .get('/t/:id', async (request, response) => {
      response.set('X-Robots-Tag', 'noindex')
      const tag = await getPublicTag(context, null, parseTagId(request))
      response.send(renderTagPage(getLanguage(request), tag))
    })
    .get('/terms', (request, response) => {
      response.send(renderLegalPage(getLanguage(request), 'terms', operator))
    })
    .get('/privacy', (request, response) => {
      response.send(renderLegalPage(getLanguage(request), 'privacy', operator))
    })
    .get('/account/delete', (request, response) => {
      response.send(renderDeletionPage(getLanguage(request), { step: 'email', email: '' }))
    })
    .post('/account/delete', urlencoded({ limit: '4kb' }), (request, response) =>
      submitDeletionForm(context, request, response)
    )
    .use(
      createErrorHandler(context.logger, ({ code }, request, response) => {
        const messageName = code === 'not_found' ? 'tagNotFound' : 'serverError'
        response.send(renderMessagePage(getLanguage(request), messageName))
      })
    )
}
