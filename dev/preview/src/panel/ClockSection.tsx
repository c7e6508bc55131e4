import { toTimestampMs } from '@patiyol/shared'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useWallClockTime } from '../use-wall-clock-time'
import { InputForm, Section, SelectField, SwitchField, type SectionProps } from './PanelElements'

const HOUR_MS = 3_600_000
const STEP_DURATIONS_MS = { '+1 hour': HOUR_MS, '+1 day': 24 * HOUR_MS, '+1 week': 168 * HOUR_MS }
const TIME_ZONES = [
  'Europe/Istanbul',
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'America/Bogota',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
]

export function ClockSection({ device }: SectionProps): ReactNode {
  const { controls } = device
  const { timeZone, heldTimestampMs, replay } = useStore(device.store)
  const time = useWallClockTime(device)
  return (
    <Section title="Clock">
      {replay && <p className="panel-hint">The route replay is driving the clock.</p>}
      <fieldset disabled={replay !== null}>
        <InputForm
          label="Date and time"
          submitLabel="Set clock"
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          defaultValue={time}
          onSubmit={text => controls.setTimestampMs(toTimestampMs(text, timeZone))}
        />
        <div className="panel-row">
          {Object.entries(STEP_DURATIONS_MS).map(([label, durationMs]) => (
            <button key={label} type="button" onClick={() => controls.advanceClock(durationMs)}>
              {label}
            </button>
          ))}
          <button type="button" onClick={() => controls.setTimestampMs(Date.now())}>
            Now
          </button>
        </div>
        <SwitchField
          label="Hold the clock"
          isChecked={heldTimestampMs !== null}
          onChange={isHeld => (isHeld ? controls.holdClock() : controls.runClock())}
        />
      </fieldset>
      <SelectField
        label="Time zone"
        value={timeZone}
        options={Object.fromEntries([...TIME_ZONES, timeZone].map(name => [name, name]))}
        onChange={controls.setTimeZone}
      />
    </Section>
  )
}
