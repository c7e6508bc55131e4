import {
  createPointSchema,
  editPointSchema,
  geohashQuerySchema,
  patchPointSchema,
} from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { parseItemId } from '../middleware/request-values'
import type { ServiceContext } from '../services/context'
import { getPoint, listPoints } from '../services/point-queries'
import { createPoint, deletePoint, deleteVote, editPoint, patchPoint } from '../services/points'

export function createPointRouter(context: ServiceContext): Router {
  return Router()
    .get('/points', async (request, response) => {
      const { geohash } = geohashQuerySchema.parse(request.query)
      response.json(await listPoints(context, request.viewer, geohash))
    })
    .get('/points/:id', async (request, response) => {
      response.json(await getPoint(context, request.viewer, parseItemId(request)))
    })
    .post('/points', async (request, response) => {
      const viewer = requireViewer(request)
      const input = createPointSchema.parse(request.body)
      response.status(201).json(await createPoint(context, viewer, input))
    })
    .patch('/points/:id', async (request, response) => {
      const viewer = requireViewer(request)
      const input = patchPointSchema.parse(request.body)
      response.json(await patchPoint(context, viewer, parseItemId(request), input))
    })
    .delete('/points/:id/vote', async (request, response) => {
      response.json(await deleteVote(context, requireViewer(request), parseItemId(request)))
    })
    .put('/points/:id', async (request, response) => {
      const viewer = requireViewer(request)
      const input = editPointSchema.parse(request.body)
      response.json(await editPoint(context, viewer, parseItemId(request), input))
    })
    .delete('/points/:id', async (request, response) => {
      await deletePoint(context, requireViewer(request), parseItemId(request))
      response.status(204).end()
    })
}
