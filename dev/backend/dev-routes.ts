import cors from 'cors'
import { Router, type Request } from 'express'
import type { FakeMailSender } from '../FakeMailSender'
import type { FakePushSender } from '../FakePushSender'

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]']

// Any port is allowed, but no other site: /dev/mail holds sign-in codes.
function isPreviewOrigin(request: Request): boolean {
  const origin = request.get('origin') ?? ''
  return (
    URL.canParse(origin) &&
    [...LOOPBACK_HOSTNAMES, request.hostname].includes(new URL(origin).hostname)
  )
}

export function createDevRouter(mailSender: FakeMailSender, pushSender: FakePushSender): Router {
  return Router()
    .use(
      cors<Request>((request, callback) =>
        callback(null, {
          origin: isPreviewOrigin(request),
          exposedHeaders: ['ETag', 'Retry-After'],
          maxAge: 600,
        })
      )
    )
    .get('/dev/mail', (_request, response) => {
      response.json({ items: mailSender.messages })
    })
    .get('/dev/push', (_request, response) => {
      response.json({ items: pushSender.messages })
    })
}
