import type { FileLocation, Pickers } from '@patiyol/mobile/src/platform/files'
import { writeBlob } from './file-store'

const JPEG_QUALITY = 0.85

/** Opens the browser's file chooser. Resolves to [] on cancel. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(
      document.createElement('input'),
      { type: 'file', hidden: true },
      options
    )
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []))
      input.remove()
    }
    document.body.append(input)
    input.click()
  })
}

/** Draws `image` on white, reduced to at most `maxWidthPx`. */
export async function rasterizeImage(
  image: Blob,
  maxWidthPx: number
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(image)
  const width = Math.min(bitmap.width, maxWidthPx)
  const height = Math.ceil((bitmap.height * width) / bitmap.width)
  const context = new OffscreenCanvas(width, height).getContext('2d')
  if (!context) throw new Error(`no 2d context for a canvas of ${width} × ${height}`)
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, width, height)
  return context
}

async function writeCacheFile(blob: Blob, extension: string): Promise<FileLocation> {
  const file: FileLocation = { root: 'cache', path: `picked/${crypto.randomUUID()}${extension}` }
  await writeBlob(file, blob)
  return file
}

export const browserPickers: Pickers = {
  async pickPhotos({ maxCount, maxWidthPx }) {
    const images = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 })
    return Promise.all(
      images.slice(0, maxCount).map(async image => {
        const { canvas } = await rasterizeImage(image, maxWidthPx)
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
        return writeCacheFile(jpeg, '.jpg')
      })
    )
  },
  async pickDocument() {
    const [file] = await chooseFiles({})
    return file ? writeCacheFile(new Blob([await file.arrayBuffer()]), '') : null
  },
}
