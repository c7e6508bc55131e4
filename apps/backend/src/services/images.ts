import { MAX_MEDIA_PIXEL_COUNT, MEDIA_WIDTH_PX } from '@patiyol/shared'
import sharp from 'sharp'
import { ApiError } from '../errors'

// Uploads never repeat, so the cache would only hold memory.
sharp.cache(false)
// Untrusted bytes reach these three decoders only.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`),
})

const MAX_HEIGHT_PX = 3 * MEDIA_WIDTH_PX

function rejectImage(): never {
  throw new ApiError('image_invalid', 'file must be a complete JPEG, PNG or WebP image')
}

/** Returns an upright JPEG without metadata, which would include the GPS position. */
export async function reencodeImage(bytes: Buffer): Promise<Buffer> {
  if (bytes.length === 0) rejectImage()
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' })
  const { width, height } = await image.metadata().catch(rejectImage)
  if (width * height > MAX_MEDIA_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `image must have at most ${MAX_MEDIA_PIXEL_COUNT} pixels, received ${width} × ${height}`
    )
  }
  return image
    .resize(MEDIA_WIDTH_PX, MAX_HEIGHT_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(rejectImage)
}
