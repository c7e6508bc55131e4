import type { QrScannerProps } from '@patiyol/mobile/src/platform/views'
import { useState, type ReactNode } from 'react'
import { chooseFiles, rasterizeImage } from '../platform/pickers'
import { getThemeStyle } from '../screen'

const MAX_IMAGE_WIDTH_PX = 1600

async function decodeQrCode(image: Blob): Promise<string> {
  const { default: jsQR } = await import('jsqr')
  const context = await rasterizeImage(image, MAX_IMAGE_WIDTH_PX)
  const { width, height } = context.canvas
  const code = jsQR(context.getImageData(0, 0, width, height).data, width, height)
  if (!code) throw new Error('There is no QR code in this image.')
  return code.data
}

export function BrowserQrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactNode {
  const [text, setText] = useState('')
  const [errorMessage, setErrorMessage] = useState('')

  async function scanImage(): Promise<void> {
    const [image] = await chooseFiles({ accept: 'image/*' })
    setErrorMessage('')
    if (image)
      await decodeQrCode(image).then(onScan, (error: Error) => setErrorMessage(error.message))
  }

  return (
    <form
      className="scanner"
      lang="en"
      style={getThemeStyle('oled')}
      onSubmit={event => {
        event.preventDefault()
        onScan(text)
      }}
    >
      <label>
        QR code text
        <input required value={text} onChange={event => setText(event.target.value)} />
      </label>
      <div className="view-actions">
        <button type="button" onClick={scanImage}>
          Choose image
        </button>
        <button type="submit">Submit text</button>
      </div>
      <div className="view-actions">
        <button type="button" onClick={onPermissionDenied}>
          Deny camera access
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </form>
  )
}
