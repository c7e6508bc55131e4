import type { Request, RequestHandler } from 'express'
import { ApiError } from '../errors'
import type { ServiceContext, Viewer } from '../services/context'
import { consumeRateLimit } from '../services/rate-limits'
import { findViewer } from '../services/sessions'

declare global {
  namespace Express {
    interface Request {
      /** Null for a guest. */
      viewer: Viewer | null
    }
  }
}

export function createAuthentication(context: ServiceContext): RequestHandler {
  return async (request, _response, next) => {
    request.viewer = null
    const header = request.get('authorization')
    if (header) {
      const token = /^Bearer (\S+)$/i.exec(header)?.[1]
      request.viewer = token ? await findViewer(context, token) : null
      const { userId } = requireViewer(request)
      if (request.method !== 'GET') await consumeRateLimit(context.database, 'writes', userId)
    }
    next()
  }
}

export function requireViewer({ viewer }: Pick<Request, 'viewer'>): Viewer {
  if (!viewer) throw new ApiError('unauthenticated', 'a valid bearer token is required')
  return viewer
}
