import { randomUUID } from 'node:crypto'
import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

declare global {
  namespace Express {
    interface Request {
      requestId: string
    }
  }
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now()
    const requestId = randomUUID()
    request.requestId = requestId
    response.setHeader('X-Request-Id', requestId)
    response.on('finish', () => {
      // The route pattern stands in for the URL, which holds positions and tag ids.
      const route = (request.route as { path: string } | undefined)?.path
      const durationMs = Math.round(performance.now() - startMs)
      const { method } = request
      logger.info({ requestId, method, route, status: response.statusCode, durationMs }, 'request')
    })
    next()
  }
}
