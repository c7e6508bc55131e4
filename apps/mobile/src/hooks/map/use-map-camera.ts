import { coordinatesSchema, type Coordinates } from '@patiyol/shared'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react'
import { z } from 'zod'
import type { MapRegion, MapViewHandle } from '../../platform/map-view'
import { recordError } from '../../services/crash-reports'
import { DEFAULT_REGION, getRegionAround } from '../../services/map/map-region'
import { usePlatform } from '../use-service-context'

const REGION_STORAGE_KEY = 'map-region'
const NEIGHBOURHOOD_RADIUS_M = 350
/** As a fraction of the map's height, from its centre. */
const REVEAL_OFFSET = 0.22

const regionSchema = coordinatesSchema.extend({
  latDelta: z.number().positive(),
  lngDelta: z.number().positive(),
})

/** The view in which the map was left. Undefined until it has been read. */
export function useLastRegion(): MapRegion | undefined {
  const { cacheStorage } = usePlatform()
  const query = useQuery({
    queryKey: [REGION_STORAGE_KEY],
    queryFn: async () =>
      regionSchema
        .catch(DEFAULT_REGION)
        .parse(JSON.parse((await cacheStorage.getItem(REGION_STORAGE_KEY)) ?? 'null')),
    staleTime: Infinity,
  })
  return query.isError ? DEFAULT_REGION : query.data
}

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>
  region: MapRegion
  handleRegionChange: (region: MapRegion) => void
  handlePan: () => void
  showRegion: (region: MapRegion) => void
  showNeighbourhood: (center: Coordinates) => void
  /** Moves a position that the sheet would cover into the upper part of the map. */
  revealPosition: (position: Coordinates) => void
}

/** Centres on `focus` whenever it changes, and on the first `position` unless the user has moved the map. */
export function useMapCamera(
  initialRegion: MapRegion,
  position: Coordinates | null,
  focus: Coordinates | undefined
): MapCamera {
  const platform = usePlatform()
  const mapRef = useRef<MapViewHandle>(null)
  const regionRef = useRef(initialRegion)
  const hasMovedRef = useRef(false)
  const [reportedRegion, setReportedRegion] = useState<MapRegion | null>(null)
  const isReady = reportedRegion !== null

  const showRegion = useCallback((region: MapRegion) => {
    hasMovedRef.current = true
    mapRef.current?.showRegion(region)
  }, [])
  const showNeighbourhood = useCallback(
    (center: Coordinates) => showRegion(getRegionAround(center, NEIGHBOURHOOD_RADIUS_M)),
    [showRegion]
  )
  const revealPosition = useCallback(({ lat, lng }: Coordinates) => {
    const latOffset = regionRef.current.latDelta * REVEAL_OFFSET
    if (lat < regionRef.current.lat + latOffset)
      mapRef.current?.setCenter({ lat: lat - latOffset, lng })
  }, [])

  useEffect(() => {
    if (isReady && focus) showNeighbourhood(focus)
  }, [focus, isReady, showNeighbourhood])
  useEffect(() => {
    if (isReady && position && !hasMovedRef.current) showNeighbourhood(position)
  }, [isReady, position, showNeighbourhood])

  return {
    mapRef,
    region: reportedRegion ?? initialRegion,
    showRegion,
    showNeighbourhood,
    revealPosition,
    handlePan() {
      hasMovedRef.current = true
    },
    handleRegionChange(region) {
      regionRef.current = region
      setReportedRegion(region)
      platform.cacheStorage
        .setItem(REGION_STORAGE_KEY, JSON.stringify(region))
        .catch((error: unknown) => recordError(platform, error))
    },
  }
}
