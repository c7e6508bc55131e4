import { editPointSchema, type SharedPoint } from '@patiyol/shared'
import { createPoint, editPoint } from '../../api/points'
import { getApiClient } from '../account/session'
import type { ServiceContext } from '../context'
import { saveWithPhotos } from '../server/photo-upload'
import type { PointFormOutput } from './point-form'

export function savePoint(
  context: ServiceContext,
  { isNew, position, photos, ...fields }: PointFormOutput
): Promise<SharedPoint> {
  const api = getApiClient(context)
  return saveWithPhotos(context, photos, async ([photoKey = null]) => {
    const body = { ...fields, ...position, photoKey }
    const content = editPointSchema.parse(body)
    if (isNew) {
      const point = await createPoint(api, body)
      // After a lost response the server returns the first attempt, without what was typed since.
      if (JSON.stringify(editPointSchema.parse(point)) === JSON.stringify(content)) return point
    }
    return editPoint(api, fields.id, content)
  })
}
