import { useState, type ReactNode } from 'react'
import type { Preview } from '../launch-preview'
import { AppSection } from './AppSection'
import { BackendSections } from './BackendSections'
import { ClockSection } from './ClockSection'
import { DeviceSection } from './DeviceSection'
import { NotificationSections } from './NotificationSections'
import { OutputSections } from './OutputSections'
import { PositionSection } from './PositionSection'
import { ReplaySection } from './ReplaySection'

const TAB_NAMES = ['Controls', 'Notifications', 'Inbox', 'Output'] as const

interface ControlPanelProps {
  preview: Preview
  onClose?: () => void
}

export function ControlPanel({ preview, onClose }: ControlPanelProps): ReactNode {
  const [activeTab, setActiveTab] = useState<(typeof TAB_NAMES)[number]>('Controls')
  const { device } = preview
  return (
    <>
      <header>
        <div>
          <h1>Patiyol preview</h1>
          <p className="panel-hint">The real app on a simulated phone.</p>
        </div>
        {onClose && (
          <button type="button" autoFocus onClick={onClose}>
            Close panel
          </button>
        )}
      </header>
      <nav aria-label="Panel sections">
        {TAB_NAMES.map(name => (
          <button
            key={name}
            type="button"
            aria-pressed={name === activeTab}
            onClick={() => setActiveTab(name)}
          >
            {name}
          </button>
        ))}
      </nav>
      <div className="panel-scroller" tabIndex={0}>
        <div className="panel-sections">
          {activeTab === 'Controls' && (
            <>
              <AppSection preview={preview} />
              <ReplaySection device={device} />
              <PositionSection device={device} />
              <DeviceSection device={device} />
              <ClockSection device={device} />
            </>
          )}
          {activeTab === 'Notifications' && (
            <NotificationSections device={device} onOpen={onClose} />
          )}
          {activeTab === 'Inbox' && <BackendSections device={device} onOpen={onClose} />}
          {activeTab === 'Output' && <OutputSections device={device} />}
        </div>
      </div>
    </>
  )
}
