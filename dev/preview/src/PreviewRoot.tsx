import { App } from '@patiyol/mobile/src/App'
import { lazy, Suspense, useMemo, useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { create } from 'zustand'
import { launchPreview, type Preview } from './launch-preview'
import { PhoneFrame } from './PhoneFrame'
import { getThemeStyle } from './screen'

const MIN_DESKTOP_WIDTH_PX = 860

const ControlPanel = lazy(async () => ({
  default: (await import('./panel/ControlPanel')).ControlPanel,
}))

const useLaunchState = create<{ preview?: Preview; message?: string }>(setState => {
  launchPreview(() => setState({ message: undefined })).then(
    preview => setState({ preview }),
    (error: unknown) => {
      console.error(error)
      setState({ message: `The preview could not start. ${String(error)}` })
    }
  )
  return { message: 'Patiyol is open in another tab. Close that tab to continue here.' }
})

function PreviewLayout({ preview }: { preview: Preview }): ReactNode {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH_PX
  const [isDrawerOpen, setIsDrawerOpen] = useState(false)
  const app = useMemo(() => <App runtime={preview.runtime} />, [preview])
  return (
    <div className="preview" data-layout={isDesktop ? 'desktop' : 'phone'}>
      <PhoneFrame
        device={preview.device}
        onOpenPanel={isDesktop ? undefined : () => setIsDrawerOpen(true)}
      >
        {app}
      </PhoneFrame>
      {(isDesktop || isDrawerOpen) && (
        <aside
          className="panel"
          lang="en"
          aria-label="Control panel"
          style={getThemeStyle('light')}
        >
          <Suspense>
            <ControlPanel
              preview={preview}
              onClose={isDesktop ? undefined : () => setIsDrawerOpen(false)}
            />
          </Suspense>
        </aside>
      )}
    </div>
  )
}

export function PreviewRoot(): ReactNode {
  const { preview, message } = useLaunchState()
  if (preview) return <PreviewLayout preview={preview} />
  return message ? (
    <p className="launch-message" role="status">
      {message}
    </p>
  ) : null
}
