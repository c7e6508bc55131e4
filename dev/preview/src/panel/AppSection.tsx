import { useState, type ReactNode } from 'react'
import { loadSampleData } from '../../../samples/load-sample-data'
import type { Preview } from '../launch-preview'
import { eraseDevice } from '../platform/persistence'
import { InputForm, Section } from './PanelElements'

export function AppSection({ preview: { device, runtime } }: { preview: Preview }): ReactNode {
  const [isBusy, setIsBusy] = useState(false)
  const [errorMessage, setErrorMessage] = useState('')

  function runAction(action: () => Promise<void>): void {
    setIsBusy(true)
    setErrorMessage('')
    action()
      .catch((error: unknown) => setErrorMessage(String(error)))
      .finally(() => setIsBusy(false))
  }

  async function loadSamples(): Promise<void> {
    // The samples skip onboarding, which is where the app asks.
    if (device.store.getState().notificationPermission === 'undetermined') {
      device.controls.setNotificationPermission('granted')
    }
    await loadSampleData(await runtime.getContext())
  }

  function confirmErase(): void {
    if (confirm('Erase all pets, records, photos and settings in this preview?')) eraseDevice()
  }

  return (
    <Section title="App" errorMessage={errorMessage}>
      <fieldset className="panel-row" disabled={isBusy}>
        <button type="button" className="panel-primary" onClick={() => runAction(loadSamples)}>
          Load sample pets
        </button>
        <button type="button" onClick={() => location.reload()}>
          Relaunch
        </button>
        <button type="button" onClick={confirmErase}>
          Erase
        </button>
      </fieldset>
      <InputForm
        label="Deep link"
        submitLabel="Open link"
        placeholder="patiyol://settings"
        onSubmit={device.controls.openDeepLink}
      />
    </Section>
  )
}
