import type { MapRegion, MapViewProps } from '@patiyol/mobile/src/platform/map-view'
import L from 'leaflet'
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react'
import { CircleLayer, MarkerLayer, PolylineLayer } from './MapLayers'
import { addPressGestures } from './press-gestures'
import { drawStreetBackdrop } from './street-backdrop'

const MAP_OPTIONS: L.MapOptions = {
  attributionControl: false,
  zoomControl: false,
  // The backdrop is redrawn on each move, which a CSS zoom transition does not report.
  zoomAnimation: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: 3,
  maxZoom: 20,
}

function fitRegion(map: L.Map, { lat, lng, latDelta, lngDelta }: MapRegion): void {
  const southWest = L.latLng(lat - latDelta / 2, lng - lngDelta / 2)
  const northEast = L.latLng(lat + latDelta / 2, lng + lngDelta / 2)
  map.fitBounds(L.latLngBounds(southWest, northEast), { animate: false })
}

function getVisibleRegion(map: L.Map): MapRegion {
  const bounds = map.getBounds()
  const { lat, lng } = map.getCenter().wrap()
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  }
}

export function LeafletMapView({
  ref,
  themeName,
  accessibilityLabel,
  initialRegion,
  markers,
  polylines,
  circles,
  isInteractive = true,
  ...handlers
}: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null)
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const regionRef = useRef(initialRegion)
  const mapRef = useRef<L.Map>(null)
  const [map, setMap] = useState<L.Map | null>(null)
  const getHandlers = useEffectEvent(() => handlers)

  useImperativeHandle(
    ref,
    () => ({
      showRegion(region) {
        regionRef.current = region
        if (mapRef.current) fitRegion(mapRef.current, region)
      },
      setCenter({ lat, lng }) {
        regionRef.current = { ...regionRef.current, lat, lng }
        mapRef.current?.panTo([lat, lng], { animate: false })
      },
    }),
    []
  )

  useEffect(() => {
    const container = containerRef.current
    if (!container) return undefined

    // A map on a hidden screen has no size, and so no zoom that fits the region.
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0 || container.clientHeight === 0) return
      if (mapRef.current) return void mapRef.current.invalidateSize()
      const newMap = (mapRef.current = L.map(container, MAP_OPTIONS))
      newMap.on('dragstart', () => getHandlers().onPan?.())
      newMap.on('moveend', () => getHandlers().onRegionChange?.(getVisibleRegion(newMap)))
      addPressGestures(newMap, {
        onPress: position => getHandlers().onPress?.(position),
        onLongPress: position => getHandlers().onLongPress?.(position),
      })
      fitRegion(newMap, regionRef.current)
      setMap(newMap)
    })
    observer.observe(container)
    return () => {
      observer.disconnect()
      mapRef.current?.off('moveend').remove()
      mapRef.current = null
      setMap(null)
    }
  }, [])

  useEffect(() => {
    const canvas = canvasRef.current
    if (!map || !canvas) return undefined
    const drawBackdrop = (): void => drawStreetBackdrop(canvas, map, themeName)
    drawBackdrop()
    map.on('move resize', drawBackdrop)
    return () => void map.off('move resize', drawBackdrop)
  }, [map, themeName])

  return (
    <div
      className="map-view"
      role={isInteractive ? 'group' : 'img'}
      aria-label={accessibilityLabel}
      data-testid="map-view"
    >
      <canvas ref={canvasRef} />
      <div ref={containerRef} inert={!isInteractive} />
      {map && circles?.map(circle => <CircleLayer key={circle.id} map={map} circle={circle} />)}
      {map && polylines?.map(line => <PolylineLayer key={line.id} map={map} polyline={line} />)}
      {map && markers?.map(marker => <MarkerLayer key={marker.id} map={map} marker={marker} />)}
    </div>
  )
}
