import type { Coordinates } from '@patiyol/shared'
import type { Map as LeafletMap } from 'leaflet'

const LONG_PRESS_DURATION_MS = 500

interface PressHandlers {
  onPress(position: Coordinates): void
  onLongPress(position: Coordinates): void
}

/** A long press is a held finger or mouse button, or a right click. Leaflet omits the held mouse. */
export function addPressGestures(map: LeafletMap, { onPress, onLongPress }: PressHandlers): void {
  let holdTimer: ReturnType<typeof setTimeout> | undefined
  let hasLongPressed = false

  function getPosition(event: MouseEvent): Coordinates {
    const { lat, lng } = map.mouseEventToLatLng(event).wrap()
    return { lat, lng }
  }

  function cancelHold(): void {
    clearTimeout(holdTimer)
  }

  function emitLongPress(event: MouseEvent): void {
    if (!hasLongPressed) onLongPress(getPosition(event))
    hasLongPressed = true
  }

  const container = map.getContainer()
  container.addEventListener('pointerdown', event => {
    cancelHold()
    hasLongPressed = false
    const isOnMarker = (event.target as Element).closest('.leaflet-marker-icon') !== null
    if (event.isPrimary && !isOnMarker) {
      holdTimer = setTimeout(() => emitLongPress(event), LONG_PRESS_DURATION_MS)
    }
  })
  for (const name of ['pointerup', 'pointercancel', 'pointerleave']) {
    container.addEventListener(name, cancelHold)
  }
  map.on('dragstart unload', cancelHold)
  map.on('contextmenu', event => emitLongPress(event.originalEvent))
  map.on('click', event => {
    if (!hasLongPressed) onPress(getPosition(event.originalEvent))
  })
}
