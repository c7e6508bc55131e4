import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { DeviceState } from '../../../fakes/device-state'
import { Section, SelectField, SwitchField, type SectionProps } from './PanelElements'

const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' }

export function DeviceSection({ device: { store, controls } }: SectionProps): ReactNode {
  const state = useStore(store)

  function relaunchWith(changes: Partial<DeviceState>): void {
    store.setState(changes)
    location.reload()
  }

  return (
    <Section title="Phone">
      <SwitchField
        label="Offline"
        isChecked={!state.isOnline}
        onChange={isOffline => controls.setOnline(!isOffline)}
      />
      <SwitchField
        label="App in the background"
        isChecked={!state.isForeground}
        onChange={isBackground => controls.setForeground(!isBackground)}
      />
      <div className="panel-row">
        <SelectField
          label="Location access"
          value={state.locationAccess}
          options={{ ...PERMISSION_LABELS, approximate: 'Approximate', disabled: 'Services off' }}
          onChange={controls.setLocationAccess}
        />
        <SelectField
          label="Notification access"
          value={state.notificationPermission}
          options={PERMISSION_LABELS}
          onChange={controls.setNotificationPermission}
        />
      </div>
      <div className="panel-row">
        <SelectField
          label="System"
          value={state.os}
          options={{ ios: 'iOS', android: 'Android' }}
          onChange={os => relaunchWith({ os, pendingNotifications: [], peakPendingCount: 0 })}
        />
        <SelectField
          label="System language"
          value={state.language}
          options={{ en: 'English', tr: 'Turkish' }}
          onChange={language => relaunchWith({ language })}
        />
      </div>
    </Section>
  )
}
