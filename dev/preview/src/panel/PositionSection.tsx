import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { DEFAULT_POSITION, offsetPosition } from '../../../fakes/routes'
import { InputForm, Section, type SectionProps } from './PanelElements'

const POSITION_PATTERN = /^\s*(-?\d+(?:\.\d+)?)[,;\s]+(-?\d+(?:\.\d+)?)\s*$/
const PRESET_POSITIONS = {
  Moda: DEFAULT_POSITION,
  '3 km east': offsetPosition(DEFAULT_POSITION, 3000, 0),
  '8 km east': offsetPosition(DEFAULT_POSITION, 8000, 0),
  'No GPS': null,
}

export function PositionSection({ device: { store, controls } }: SectionProps): ReactNode {
  const position = useStore(store, state => state.position)
  const [errorMessage, setErrorMessage] = useState('')

  function submitPosition(text: string): void {
    const [, lat = NaN, lng = NaN] = POSITION_PATTERN.exec(text)?.map(Number) ?? []
    const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    setErrorMessage(isValid ? '' : `"${text}" is not a position like 40.9833, 29.0256.`)
    if (isValid) void controls.setPosition({ lat, lng })
  }

  return (
    <Section title="Position" errorMessage={errorMessage}>
      <InputForm
        label="Latitude, longitude"
        submitLabel="Set position"
        placeholder="No GPS signal"
        defaultValue={position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : ''}
        onSubmit={submitPosition}
      />
      <div className="panel-row">
        {Object.entries(PRESET_POSITIONS).map(([label, preset]) => (
          <button key={label} type="button" onClick={() => controls.setPosition(preset)}>
            {label}
          </button>
        ))}
      </div>
    </Section>
  )
}
