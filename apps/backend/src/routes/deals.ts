import { createDealFeedbackSchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { getClientKey, parseItemId } from '../middleware/request-values'
import type { ServiceContext } from '../services/context'
import { createDealListLoader } from '../services/deals/deal-list-cache'
import { listDealFeedback, recordDealCopy, recordDealFeedback } from '../services/deals/deals'

export function createDealRouter(context: ServiceContext): Router {
  const loadDealList = createDealListLoader(context)
  return Router()
    .get('/deals', async (request, response) => {
      const { body, bodyHash } = await loadDealList()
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
