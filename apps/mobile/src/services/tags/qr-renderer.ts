import { Skia } from '@shopify/react-native-skia'
import { create as createQrCode } from 'qrcode'
import { QR_ERROR_CORRECTION_LEVEL, QR_QUIET_ZONE_MODULE_COUNT } from './qr-format'

const MODULE_SIZE_PX = 24

/**
 * Returns a PNG. A snapshot of the on-screen code would depend on the display's density and blur
 * the modules. Import this module only after `graphics.loadSkia()`.
 */
export function renderQrImage(text: string): Uint8Array {
  const { modules } = createQrCode(text, { errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL })
  const sizePx = (modules.size + 2 * QR_QUIET_ZONE_MODULE_COUNT) * MODULE_SIZE_PX
  const surface = Skia.Surface.Make(sizePx, sizePx)
  if (!surface) throw new Error(`Skia could not allocate a surface of ${sizePx} × ${sizePx} px`)
  try {
    const canvas = surface.getCanvas()
    const paint = Skia.Paint()
    paint.setColor(Skia.Color('black'))
    canvas.clear(Skia.Color('white'))
    canvas.scale(MODULE_SIZE_PX, MODULE_SIZE_PX)
    canvas.translate(QR_QUIET_ZONE_MODULE_COUNT, QR_QUIET_ZONE_MODULE_COUNT)
    for (let row = 0; row < modules.size; row++)
      for (let column = 0; column < modules.size; column++)
        if (modules.get(row, column)) canvas.drawRect(Skia.XYWHRect(column, row, 1, 1), paint)
    return surface.makeImageSnapshot().encodeToBytes()
  } finally {
    surface.dispose()
  }
}
