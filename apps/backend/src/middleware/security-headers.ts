import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { INLINE_SCRIPT_HASH, INLINE_STYLE_HASH } from '../views/inline-assets'

export function createSecurityHeaders(): RequestHandler[] {
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: "'none'",
          scriptSrc: INLINE_SCRIPT_HASH,
          styleSrc: INLINE_STYLE_HASH,
          imgSrc: 'data:',
          connectSrc: "'self'",
          formAction: "'self'",
          baseUri: "'none'",
          frameAncestors: "'none'",
        },
      },
    }),
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store')
      next()
    },
  ]
}
