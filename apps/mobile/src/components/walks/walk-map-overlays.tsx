import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
  type PottyPin,
  type Route,
} from '@patiyol/shared'
import { clsx } from 'clsx'
import type { TFunction } from 'i18next'
import { View } from 'react-native'
import type { MapMarker, MapPolyline, MapRegion } from '../../platform/map-view'
import { Icon } from '../ui/Icon'
import { POTTY_ICONS } from './potty-labels'

const MIN_REGION_SPAN_M = 300
/** Keeps the markers at the route's extremes inside the map. */
const REGION_PADDING_FACTOR = 1.35

export function getEnclosingRegion(points: readonly Coordinates[]): MapRegion {
  const lats = points.map(point => point.lat)
  const lngs = points.map(point => point.lng)
  const [south, north] = [Math.min(...lats), Math.max(...lats)]
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)]
  const minLatDelta = MIN_REGION_SPAN_M / METRES_PER_DEGREE
  const minLngDelta = minLatDelta / Math.cos(south * RADIANS_PER_DEGREE)
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max(minLatDelta, (north - south) * REGION_PADDING_FACTOR),
    lngDelta: Math.max(minLngDelta, (east - west) * REGION_PADDING_FACTOR),
  }
}

export function createRoutePolylines(route: Route, color: string): MapPolyline[] {
  return route
    .map((points, index) => ({ id: `segment-${index}`, points, color }))
    .filter(({ points }) => points.length > 1)
}

export function createPottyMarkers(pins: readonly PottyPin[], t: TFunction): MapMarker[] {
  return pins.map(({ kind, lat, lng }, index) => ({
    id: `pin-${index}`,
    lat,
    lng,
    accessibilityLabel: t(`walks.pottyMarked.${kind}`),
    contentKey: kind,
    zIndex: 2,
    content: (
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-full border-2 border-background',
          kind === 'pee' ? 'bg-warning' : 'bg-on-surface-variant'
        )}
      >
        <Icon icon={POTTY_ICONS[kind]} color="background" size={16} />
      </View>
    ),
  }))
}
