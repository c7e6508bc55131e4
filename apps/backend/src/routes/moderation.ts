import { createReportSchema, itemReferenceSchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { parseItemId } from '../middleware/request-values'
import type { ServiceContext } from '../services/context'
import { blockAuthor, createReport, deleteBlocks, listBlocks } from '../services/moderation'

export function createModerationRouter(context: ServiceContext): Router {
  return Router()
    .post('/reports', async (request, response) => {
      await createReport(context, requireViewer(request), createReportSchema.parse(request.body))
      response.status(204).end()
    })
    .get('/blocks', async (request, response) => {
      response.json({ items: await listBlocks(context, requireViewer(request)) })
    })
    .post('/blocks', async (request, response) => {
      const viewer = requireViewer(request)
      const reference = itemReferenceSchema.parse(request.body)
      response.status(201).json(await blockAuthor(context, viewer, reference))
    })
    .delete('/blocks', async (request, response) => {
      await deleteBlocks(context, requireViewer(request))
      response.status(204).end()
    })
    .delete('/blocks/:id', async (request, response) => {
      await deleteBlocks(context, requireViewer(request), parseItemId(request))
      response.status(204).end()
    })
}
