import BatteryFull from 'lucide-react-native/icons/battery-full'
import Navigation from 'lucide-react-native/icons/navigation'
import Plane from 'lucide-react-native/icons/plane'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Wifi from 'lucide-react-native/icons/wifi'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { FakeDevice } from '../../fakes/fake-device'
import { SCREEN_ELEMENT_ID } from './screen'
import { useWallClockTime } from './use-wall-clock-time'

interface PhoneFrameProps {
  device: FakeDevice
  onOpenPanel?: () => void
  children: ReactNode
}

export function PhoneFrame({ device, onOpenPanel, children }: PhoneFrameProps): ReactNode {
  const isOnline = useStore(device.store, state => state.isOnline)
  const isForeground = useStore(device.store, state => state.isForeground)
  const isTracking = useStore(device.store, state => state.tracking !== null)
  const time = useWallClockTime(device).slice(11)
  return (
    <div className="phone">
      <main id={SCREEN_ELEMENT_ID}>{children}</main>
      {!isForeground && (
        <button
          type="button"
          className="background-cover"
          onClick={() => device.controls.setForeground(true)}
        >
          The app is in the background. Tap to return.
        </button>
      )}
      {/* The time is generated content, so that a test's text query cannot match it. */}
      <div className="status-bar" data-time={time} aria-hidden>
        {isTracking && <Navigation size={14} />}
        {isOnline ? <Wifi size={17} /> : <Plane size={17} />}
        <BatteryFull size={22} />
      </div>
      <div className="home-indicator" />
      {onOpenPanel && (
        <button
          type="button"
          className="panel-opener"
          aria-label="Control panel"
          onClick={onOpenPanel}
        >
          <SlidersHorizontal size={14} />
        </button>
      )}
    </div>
  )
}
