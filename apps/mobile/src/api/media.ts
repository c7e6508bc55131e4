import { MEDIA_FIELD_NAME, MINUTE_MS, uploadedMediaSchema } from '@patiyol/shared'
import type { ApiClient } from './client'

export async function uploadMedia(api: ApiClient, formPart: Blob): Promise<string> {
  const body = new FormData()
  body.append(MEDIA_FIELD_NAME, formPart)
  const { key } = await api.requestData(uploadedMediaSchema, {
    method: 'POST',
    path: '/media',
    body,
    timeoutMs: MINUTE_MS,
  })
  return key
}

export function getMediaUrl(apiUrl: string, key: string): string {
  return `${apiUrl}/media/${encodeURIComponent(key)}`
}
