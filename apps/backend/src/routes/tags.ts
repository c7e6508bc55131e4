import { createTagScanSchema, saveTagSchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { parseItemId, parseTagId } from '../middleware/request-values'
import type { ServiceContext } from '../services/context'
import { deletePetAlerts } from '../services/lost-alerts'
import {
  deletePetTag,
  deleteTag,
  getPublicTag,
  listScans,
  listTags,
  recordScan,
  saveTag,
} from '../services/tags'

export function createTagRouter(context: ServiceContext): Router {
  return Router()
    .get('/tags', async (request, response) => {
      response.json({ items: await listTags(context, requireViewer(request)) })
    })
    .post('/tags', async (request, response) => {
      const viewer = requireViewer(request)
      response.status(201).json(await saveTag(context, viewer, saveTagSchema.parse(request.body)))
    })
    .get('/tags/:id', async (request, response) => {
      response.json(await getPublicTag(context, request.viewer, parseTagId(request)))
    })
    .delete('/tags/:id', async (request, response) => {
      await deleteTag(context, requireViewer(request), parseTagId(request))
      response.status(204).end()
    })
    .post('/tags/:id/scan', async (request, response) => {
      const input = createTagScanSchema.parse(request.body)
      response.status(201).json(await recordScan(context, parseTagId(request), input))
    })
    .get('/tags/:id/scans', async (request, response) => {
      response.json({
        items: await listScans(context, requireViewer(request), parseTagId(request)),
      })
    })
    .delete('/pets/:id', async (request, response) => {
      const viewer = requireViewer(request)
      const petId = parseItemId(request)
      await deletePetTag(context, viewer, petId)
      await deletePetAlerts(context, viewer, petId)
      response.status(204).end()
    })
}
