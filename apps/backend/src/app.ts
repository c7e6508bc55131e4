import compression from 'compression'
import express, { type Express, type RequestHandler } from 'express'
import { createAuthentication } from './middleware/authentication'
import { createErrorHandler, rejectUnknownRoute } from './middleware/error-handler'
import { createRequestLogger } from './middleware/request-logger'
import { createSecurityHeaders } from './middleware/security-headers'
import { createAccountRouter, createSignInRouter } from './routes/accounts'
import { createClinicRouter } from './routes/clinics'
import { createDealFeedbackRouter, createDealRouter } from './routes/deals'
import { createHealthRouter } from './routes/health'
import { createLostAlertRouter } from './routes/lost-alerts'
import { createMediaDownloadRouter, createMediaUploadRouter } from './routes/media'
import { createModerationRouter } from './routes/moderation'
import { createPageRouter } from './routes/pages'
import { createPointRouter } from './routes/points'
import { createStrayRouter } from './routes/strays'
import { createTagRouter } from './routes/tags'
import type { ServiceContext } from './services/context'
import type { Operator } from './views/pages'

export interface AppOptions {
  trustedProxies: string[]
  operator: Operator
  /** Runs before every route. */
  middleware?: RequestHandler[]
}

export function createApp(context: ServiceContext, options: AppOptions): Express {
  return express()
    .set('trust proxy', options.trustedProxies)
    .set('etag', false)
    .use(
      ...(options.middleware ?? []),
      createRequestLogger(context.logger),
      ...createSecurityHeaders(),
      compression({ threshold: '4kb', level: 1 }),
      express.json({ limit: '64kb' })
    )
    .use(
      // These answer the same to every viewer, so a stale token must not make them fail.
      createHealthRouter(context),
      createSignInRouter(context),
      createPageRouter(context, options.operator),
      createMediaDownloadRouter(context),
      createDealRouter(context),
      createClinicRouter(context)
    )
    .use(
      createAuthentication(context),
      createPointRouter(context),
      createStrayRouter(context),
      createLostAlertRouter(context),
      createTagRouter(context),
      createAccountRouter(context),
      createMediaUploadRouter(context),
      createDealFeedbackRouter(context),
      createModerationRouter(context),
      rejectUnknownRoute
    )
    .use(createErrorHandler(context.logger))
}
