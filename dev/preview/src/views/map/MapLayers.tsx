import type { MapCircle, MapMarker, MapPolyline } from '@patiyol/mobile/src/platform/map-view'
import L from 'leaflet'
import { useEffect, useState, type ReactNode } from 'react'
import { createPortal } from 'react-dom'

const MARKER_SIZE_PX = 44

function useLayer<Layer extends L.Layer>(map: L.Map, createLayer: () => Layer): Layer {
  const [layer] = useState(createLayer)
  useEffect(() => {
    layer.addTo(map)
    return () => void layer.remove()
  }, [layer, map])
  return layer
}

export function MarkerLayer({ map, marker }: { map: L.Map; marker: MapMarker }): ReactNode {
  const { lat, lng, zIndex = 0, accessibilityLabel, content, onPress } = marker
  const [element] = useState(() => document.createElement('div'))
  const layer = useLayer(map, () => {
    const icon = L.divIcon({
      html: element,
      className: '',
      iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX],
    })
    // Leaflet passes a click on to the map unless the marker has a listener.
    return L.marker([lat, lng], { icon, keyboard: false }).on('click', () => undefined)
  })
  useEffect(() => {
    // Leaflet adds the marker's y coordinate to the offset.
    layer.setLatLng([lat, lng]).setZIndexOffset(zIndex * 10_000)
  }, [layer, lat, lng, zIndex])

  return createPortal(
    onPress ? (
      <button
        type="button"
        className="map-marker"
        aria-label={accessibilityLabel}
        onClick={() => onPress()}
      >
        {content}
      </button>
    ) : (
      <div role="img" className="map-marker" aria-label={accessibilityLabel}>
        {content}
      </div>
    ),
    element
  )
}

export function PolylineLayer({ map, polyline }: { map: L.Map; polyline: MapPolyline }): null {
  const { points, color } = polyline
  const layer = useLayer(map, () =>
    L.polyline([], { weight: 5, interactive: false, className: 'map-polyline' })
  )
  useEffect(() => {
    layer.setLatLngs(points.map(({ lat, lng }) => L.latLng(lat, lng))).setStyle({ color })
  }, [layer, points, color])
  return null
}

export function CircleLayer({ map, circle }: { map: L.Map; circle: MapCircle }): null {
  const { lat, lng, radiusM, color, isPulsing = false } = circle
  const layer = useLayer(map, () =>
    L.circle([lat, lng], {
      radius: radiusM,
      stroke: false,
      fillOpacity: 0.16,
      interactive: false,
      className: 'map-circle',
    })
  )
  useEffect(() => {
    layer.setLatLng([lat, lng]).setRadius(radiusM).setStyle({ color })
    layer.getElement()?.classList.toggle('map-circle-pulsing', isPulsing)
  }, [layer, lat, lng, radiusM, color, isPulsing])
  return null
}
