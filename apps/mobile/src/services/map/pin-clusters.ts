import { EARTH_RADIUS_M, getDistanceM, RADIANS_PER_DEGREE, type Coordinates } from '@patiyol/shared'
import Supercluster from 'supercluster'
import type { MapRegion } from '../../platform/map-view'
import { sortByDistance } from '../hazards/hazard-proximity'
import type { MapPin } from './map-pin'
import { getRegionBox, isInRegion } from './map-region'

/** With the user's position and the selected pin, a map mounts at most 150 markers. */
export const MAX_LAYOUT_MARKER_COUNT = 148
const MAX_UNCLUSTERED_PIN_COUNT = 100
const MAX_CIRCLE_COUNT = 60
const CLUSTER_RADIUS_PX = 44
const MARKER_RADIUS_PX = 18
/** A level's clusters apply as soon as their markers no longer overlap. */
const EARLY_SPLIT_ZOOM = Math.log2(CLUSTER_RADIUS_PX / (2 * MARKER_RADIUS_PX))
const TILE_SIZE_PX = 256
/** Every base map reaches this zoom. Pins that still overlap here are offered as a list. */
const MAX_ZOOM = 19
const MAX_LISTED_PIN_COUNT = 50
/** Markers just outside the view are mounted too, so that they do not appear late in a short pan. */
const OVERSCAN_SCALE = 1.2

type ClusterLevel = Supercluster<{ pin: MapPin }, { hasHazard: boolean }>

interface PinIndex {
  getLevel(zoom: number): ClusterLevel
  unclusteredPins: MapPin[]
  circlePins: MapPin[]
}

export interface PinCluster extends Coordinates {
  id: number
  zoom: number
  pinCount: number
  hasHazard: boolean
}

interface PinLayout {
  pins: MapPin[]
  clusters: PinCluster[]
}

function clusterPins(pins: readonly MapPin[], zoom: number): ClusterLevel {
  const level: ClusterLevel = new Supercluster({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    minZoom: zoom,
    maxZoom: zoom,
    map: ({ pin }) => ({ hasHazard: pin.layer === 'hazard' }),
    reduce(cluster, member) {
      cluster.hasHazard ||= member.hasHazard
    },
  })
  return level.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    }))
  )
}

/** Each live update replaces the index, so a zoom level is clustered only when it is shown. */
export function createPinIndex(pins: readonly MapPin[]): PinIndex {
  const clusteredPins = pins.filter(pin => pin.layer !== 'lost')
  const levels: ClusterLevel[] = []
  return {
    getLevel: zoom => (levels[zoom] ??= clusterPins(clusteredPins, zoom)),
    unclusteredPins: pins.filter(pin => pin.layer === 'lost'),
    circlePins: pins.filter(pin => pin.circle),
  }
}

function getZoom(region: MapRegion, widthPx: number): number {
  return Math.log2((360 * widthPx) / (TILE_SIZE_PX * region.lngDelta))
}

export function getPinLayout(index: PinIndex, region: MapRegion, widthPx: number): PinLayout {
  const { west, south, east, north } = getRegionBox(region, OVERSCAN_SCALE)
  const visiblePins = index.unclusteredPins.filter(pin => isInRegion(pin, region, OVERSCAN_SCALE))
  const layout: PinLayout = {
    pins: sortByDistance(visiblePins, region).slice(0, MAX_UNCLUSTERED_PIN_COUNT),
    clusters: [],
  }

  let zoom = Math.max(
    0,
    Math.min(Math.floor(getZoom(region, widthPx) + EARLY_SPLIT_ZOOM), MAX_ZOOM)
  )
  let features = index.getLevel(zoom).getClusters([west, south, east, north], zoom)
  while (zoom > 0 && layout.pins.length + features.length > MAX_LAYOUT_MARKER_COUNT)
    features = index.getLevel(--zoom).getClusters([west, south, east, north], zoom)

  for (const { properties, geometry } of features) {
    const [lng = 0, lat = 0] = geometry.coordinates
    if ('pin' in properties) layout.pins.push(properties.pin)
    else
      layout.clusters.push({
        id: properties.cluster_id,
        zoom,
        lat,
        lng,
        pinCount: properties.point_count,
        hasHazard: properties.hasHazard,
      })
  }
  return layout
}

/** An area stays visible while its pin is in a cluster or off the screen. */
export function getCirclePins(index: PinIndex, region: MapRegion, widthPx: number): MapPin[] {
  const widthM =
    region.lngDelta *
    RADIANS_PER_DEGREE *
    EARTH_RADIUS_M *
    Math.cos(region.lat * RADIANS_PER_DEGREE)
  const markerRadiusM = (widthM / widthPx) * MARKER_RADIUS_PX
  const { north, east } = getRegionBox(region)
  const viewRadiusM = getDistanceM(region, { lat: north, lng: east })
  const pins = sortByDistance(
    index.circlePins.filter(
      pin =>
        pin.circle &&
        (pin.circle.isPulsing || pin.circle.radiusM > markerRadiusM) &&
        getDistanceM(region, pin) <= viewRadiusM + pin.circle.radiusM
    ),
    region
  )
  return pins.filter((pin, rank) => rank < (pin.circle?.isPulsing ? 2 : 1) * MAX_CIRCLE_COUNT)
}

/** The view in which `cluster` splits or, when no zoom splits it, its pins with hazards first. */
export function expandCluster(
  index: PinIndex,
  { id, zoom: clusterZoom, lat, lng }: PinCluster,
  region: MapRegion,
  widthPx: number
): { region: MapRegion } | { pins: MapPin[] } {
  const pins = index
    .getLevel(clusterZoom)
    .getLeaves(id, Infinity)
    .map(leaf => leaf.properties.pin)
  let zoom = clusterZoom + 1
  while (
    zoom <= MAX_ZOOM &&
    clusterPins(pins, zoom).getClusters([-180, -90, 180, 90], zoom).length === 1
  )
    zoom++
  if (zoom > MAX_ZOOM) {
    pins.sort(
      (first, second) => Number(second.layer === 'hazard') - Number(first.layer === 'hazard')
    )
    return { pins: pins.slice(0, MAX_LISTED_PIN_COUNT) }
  }
  // Half a level more, since a map fits a region only approximately.
  const scale = Math.min(0.5, 2 ** (getZoom(region, widthPx) - zoom - 0.5))
  return {
    region: { lat, lng, latDelta: region.latDelta * scale, lngDelta: region.lngDelta * scale },
  }
}
