import type { Tag } from '@patiyol/shared'
import { toString as renderQrText } from 'qrcode'
import type { FileLocation } from '../../platform/files'
import type { ServiceContext } from '../context'
import { QR_ERROR_CORRECTION_LEVEL, QR_QUIET_ZONE_MODULE_COUNT } from './qr-format'

const PRINT_SIZES_MM = [20, 25, 35, 50]
const PRINT_CSS = `
  @page { margin: 18mm }
  body { font: 11pt sans-serif }
  h1 { font-size: 18pt; overflow-wrap: anywhere }
  figure { display: inline-block; margin: 6mm 6mm 0 0; border: 0.2mm dashed gray;
    border-radius: 2mm; overflow: hidden; text-align: center; vertical-align: top }
  svg { display: block }
  figcaption { padding-bottom: 1.5mm; font-size: 8pt; font-weight: bold }`

/** The share sheet saves the image without a photo library permission. */
export async function shareTagImage({ platform, i18n }: ServiceContext, tag: Tag): Promise<void> {
  await platform.graphics.loadSkia()
  const { renderQrImage } = await import('./qr-renderer')
  const file: FileLocation = { root: 'cache', path: `tags/patiyol-${tag.tagId}.png` }
  await platform.files.writeFile(file, renderQrImage(tag.url))
  await platform.sharing.shareFile(file, {
    mimeType: 'image/png',
    title: i18n.t('tags.printout.title', { name: tag.petName }),
  })
}

export async function printTag({ platform, i18n }: ServiceContext, tag: Tag): Promise<void> {
  const svg = await renderQrText(tag.url, {
    type: 'svg',
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
    margin: QR_QUIET_ZONE_MODULE_COUNT,
  })
  const escapedTitle = i18n.t('tags.printout.title', {
    name: tag.petName,
    interpolation: { escapeValue: true },
  })
  const caption = `<figcaption>${i18n.t('tags.printout.caption')}</figcaption>`
  const figures = PRINT_SIZES_MM.map(
    sizeMm => `<figure style="width: ${sizeMm}mm">${svg}${caption}</figure>`
  )
  await platform.printer.printHtml(`<!doctype html>
<html lang="${i18n.language}">
<head><meta charset="utf-8"><title>${escapedTitle}</title><style>${PRINT_CSS}</style></head>
<body><h1>${escapedTitle}</h1><p>${i18n.t('tags.printout.instructions')}</p>${figures.join('')}</body>
</html>`)
}
