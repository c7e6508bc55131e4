import { createStraySchema, editStraySchema, geohashQuerySchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { parseItemId } from '../middleware/request-values'
import type { ServiceContext } from '../services/context'
import { getStray, listStrays } from '../services/stray-queries'
import {
  addCaregiver,
  createStray,
  deleteStray,
  removeCaregiver,
  saveStray,
} from '../services/strays'

export function createStrayRouter(context: ServiceContext): Router {
  return Router()
    .get('/strays', async (request, response) => {
      const viewer = requireViewer(request)
      const { geohash } = geohashQuerySchema.parse(request.query)
      response.json(await listStrays(context.database, viewer, geohash))
    })
    .get('/strays/:id', async (request, response) => {
      response.json(await getStray(context.database, requireViewer(request), parseItemId(request)))
    })
    .post('/strays', async (request, response) => {
      const viewer = requireViewer(request)
      const input = createStraySchema.parse(request.body)
      response.status(201).json(await createStray(context, viewer, input))
    })
    .put('/strays/:id', async (request, response) => {
      const viewer = requireViewer(request)
      const input = editStraySchema.parse(request.body)
      response.json(await saveStray(context, viewer, parseItemId(request), input))
    })
    .delete('/strays/:id', async (request, response) => {
      await deleteStray(context, requireViewer(request), parseItemId(request))
      response.status(204).end()
    })
    .put('/strays/:id/caregiver', async (request, response) => {
      response.json(await addCaregiver(context, requireViewer(request), parseItemId(request)))
    })
    .delete('/strays/:id/caregiver', async (request, response) => {
      response.json(await removeCaregiver(context, requireViewer(request), parseItemId(request)))
    })
}
