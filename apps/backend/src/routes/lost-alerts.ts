import { coordinatesQuerySchema, createLostAlertSchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { parseItemId } from '../middleware/request-values'
import type { ServiceContext } from '../services/context'
import {
  createAlert,
  getAlert,
  listNearbyAlerts,
  listOwnAlerts,
  resolveAlert,
} from '../services/lost-alerts'

export function createLostAlertRouter(context: ServiceContext): Router {
  return Router()
    .get('/lost', async (request, response) => {
      const center = coordinatesQuerySchema.parse(request.query)
      response.json({ items: await listNearbyAlerts(context, request.viewer, center) })
    })
    .get('/lost/mine', async (request, response) => {
      response.json({ items: await listOwnAlerts(context, requireViewer(request)) })
    })
    .get('/lost/:id', async (request, response) => {
      response.json(await getAlert(context, request.viewer, parseItemId(request)))
    })
    .post('/lost', async (request, response) => {
      const viewer = requireViewer(request)
      const input = createLostAlertSchema.parse(request.body)
      response.status(201).json(await createAlert(context, viewer, input))
    })
    .post('/lost/:id/resolve', async (request, response) => {
      response.json(await resolveAlert(context, requireViewer(request), parseItemId(request)))
    })
}
