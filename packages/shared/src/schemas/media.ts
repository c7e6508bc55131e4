import { z } from 'zod'

export const MEDIA_FIELD_NAME = 'file'
export const MAX_MEDIA_BYTE_COUNT = 5 * 1024 * 1024
export const MAX_MEDIA_PIXEL_COUNT = 25_000_000
export const MEDIA_WIDTH_PX = 1600

export const mediaKeySchema = z.string().regex(/^[0-9a-f]{32}$/)

export const uploadedMediaSchema = z.object({ key: mediaKeySchema })
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>
