import type { MapExtension, MapViewport } from '../map/map-extension'

const EMPTY_EXTENSION: MapExtension = { pins: [], addEntries: [] }

export function useCommunityLayers(_viewport: MapViewport): MapExtension {
  return EMPTY_EXTENSION
}
