import { mediaKeySchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireFound } from '../errors'
import { requireViewer } from '../middleware/authentication'
import { readUpload } from '../middleware/upload'
import type { ServiceContext } from '../services/context'
import { readMedia, storeMedia } from '../services/media'
import { consumeRateLimit } from '../services/rate-limits'

export function createMediaDownloadRouter(context: ServiceContext): Router {
  return Router().get('/media/:key', async (request, response) => {
    const key = requireFound(mediaKeySchema.safeParse(request.params.key).data, 'photo')
    const image = await readMedia(context, key)
    response
      .type('jpeg')
      // Shared caches would keep serving a deleted or hidden photo.
      .set('Cache-Control', 'private, max-age=604800, immutable')
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .send(image)
  })
}

export function createMediaUploadRouter(context: ServiceContext): Router {
  return Router().post('/media', async (request, response) => {
    const viewer = requireViewer(request)
    // Refuses before the body is buffered.
    await consumeRateLimit(context.database, 'uploads', viewer.userId)
    const bytes = await readUpload(request, response)
    response.status(201).json({ key: await storeMedia(context, viewer, bytes) })
  })
}
