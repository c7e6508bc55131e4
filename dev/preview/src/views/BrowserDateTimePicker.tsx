import type { DateTimePickerProps } from '@patiyol/mobile/src/platform/views'
import { useState, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { getThemeStyle, SCREEN_ELEMENT_ID } from '../screen'

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  labels,
  language,
  themeName,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [draftValue, setDraftValue] = useState(value)
  return createPortal(
    <div
      className="picker-scrim"
      style={getThemeStyle(themeName)}
      // React bubbles events out of a portal, to the field that opened the picker.
      onClick={event => event.stopPropagation()}
      onKeyDown={event => {
        event.stopPropagation()
        if (event.key === 'Escape') onCancel()
      }}
    >
      <div role="dialog" aria-modal aria-label={labels.title} lang={language}>
        <form
          className="picker"
          onSubmit={event => {
            event.preventDefault()
            onConfirm(draftValue)
          }}
        >
          <label>
            {labels.title}
            <input
              data-testid="date-time-picker"
              autoFocus
              required
              type={mode}
              min={minimumDate}
              max={maximumDate ?? (mode === 'date' ? '9999-12-31' : undefined)}
              value={draftValue}
              onChange={event => setDraftValue(event.target.value)}
            />
          </label>
          <div className="view-actions">
            <button type="button" onClick={onCancel}>
              {labels.cancel}
            </button>
            <button type="submit">{labels.confirm}</button>
          </div>
        </form>
      </div>
    </div>,
    document.getElementById(SCREEN_ELEMENT_ID) ?? document.body
  )
}
