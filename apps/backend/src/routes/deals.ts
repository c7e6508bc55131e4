import { createDealFeedbackSchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { getClientKey, parseItemId } from '../middleware/request-values'
import type { ServiceContext } from '../services/context'
import {
  listDealFeedback,
  listDeals,
  recordDealCopy,
  recordDealFeedback,
} from '../services/deals/deals'
import { hashText } from '../services/hashing'

export function createDealRouter(context: ServiceContext): Router {
  return Router()
    .get('/deals', async (request, response) => {
      const body = JSON.stringify({ items: await listDeals(context) })
      const bodyHash = hashText(body)
      response.set({ ETag: `W/"${bodyHash}"`, 'Cache-Control': 'public, no-cache' })
      // Express ignores If-None-Match next to `Cache-Control: no-cache`, which fetch() adds to it.
      if (request.get('if-none-match')?.includes(bodyHash)) response.status(304).end()
      else response.type('json').send(body)
    })
    .post('/deals/:id/copy', async (request, response) => {
      await recordDealCopy(context, parseItemId(request), getClientKey(request))
      response.status(204).end()
    })
}

export function createDealFeedbackRouter(context: ServiceContext): Router {
  return Router()
    .get('/deals/feedback', async (request, response) => {
      response.json({ items: await listDealFeedback(context, requireViewer(request)) })
    })
    .post('/deals/:id/feedback', async (request, response) => {
      const viewer = requireViewer(request)
      const { worked } = createDealFeedbackSchema.parse(request.body)
      const dealId = parseItemId(request)
      response.json(await recordDealFeedback(context, viewer, { dealId, worked }))
    })
}
