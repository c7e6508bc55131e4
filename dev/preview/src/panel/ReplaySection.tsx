import type { LocationFix } from '@patiyol/shared'
import type { ReactNode } from 'react'
import { create, useStore } from 'zustand'
import type { DeviceState } from '../../../fakes/device-state'
import { parseRouteFile } from '../../../fakes/route-file'
import { BUILT_IN_ROUTES } from '../../../fakes/routes'
import { chooseFiles } from '../platform/pickers'
import { Section, SelectField, type SectionProps } from './PanelElements'

const MAX_SPEED = 60
const MAX_FILE_SIZE_MB = 20

interface ReplayForm {
  routes: Record<string, { label: string; fixes: LocationFix[] }>
  routeName: string
  speed: number
  errorMessage: string
}

// Outside the component, so that closing the drawer keeps the selection.
const useReplayForm = create<ReplayForm>(() => ({
  routes: BUILT_IN_ROUTES,
  routeName: 'rectangle',
  speed: 30,
  errorMessage: '',
}))

async function loadRouteFile(): Promise<void> {
  const [file] = await chooseFiles({ accept: '.gpx,.csv,.tsv,.txt' })
  if (!file) return
  try {
    if (file.size > MAX_FILE_SIZE_MB * 1e6) throw new Error(`larger than ${MAX_FILE_SIZE_MB} MB`)
    const fixes = parseRouteFile(await file.text())
    const routes = {
      ...BUILT_IN_ROUTES,
      file: { label: `${file.name}: ${fixes.length} fixes`, fixes },
    }
    useReplayForm.setState({ routes, routeName: 'file', errorMessage: '' })
  } catch (error) {
    useReplayForm.setState({ errorMessage: `${file.name}: ${(error as Error).message}` })
  }
}

function describeReplay({ replay, tracking }: DeviceState): string {
  if (!replay) {
    return tracking
      ? 'A walk is recording. Replay a route to move.'
      : 'Start a walk in the app, then replay a route.'
  }
  return replay.nextIndex < replay.fixes.length
    ? `Fix ${replay.nextIndex} of ${replay.fixes.length}`
    : 'Replay finished. The clock holds until the walk ends.'
}

export function ReplaySection({ device: { store, controls } }: SectionProps): ReactNode {
  const state = useStore(store)
  const { routes, routeName, errorMessage, ...form } = useReplayForm()
  const { replay } = state
  const speed = typeof replay?.speed === 'number' ? replay.speed : form.speed

  return (
    <Section title="Route replay" errorMessage={errorMessage}>
      <p className="panel-hint">{describeReplay(state)}</p>
      {replay && (
        <progress aria-label="Replay progress" value={replay.nextIndex} max={replay.fixes.length} />
      )}
      <SelectField
        label="Route"
        value={routeName}
        options={Object.fromEntries(
          Object.entries(routes).map(([name, { label }]) => [name, label])
        )}
        onChange={name => useReplayForm.setState({ routeName: name })}
      />
      <label className="panel-field">
        Speed: {speed}×
        <input
          type="range"
          min={1}
          max={MAX_SPEED}
          value={speed}
          onChange={({ target }) => {
            useReplayForm.setState({ speed: target.valueAsNumber })
            controls.setReplaySpeed(target.valueAsNumber)
          }}
        />
      </label>
      <div className="panel-row">
        <button
          type="button"
          className="panel-primary"
          onClick={() => controls.startReplay(routes[routeName]?.fixes ?? [], speed)}
        >
          Replay
        </button>
        <button type="button" disabled={!replay} onClick={controls.stopReplay}>
          Stop
        </button>
        <button type="button" onClick={loadRouteFile}>
          Choose GPX or CSV
        </button>
      </div>
    </Section>
  )
}
