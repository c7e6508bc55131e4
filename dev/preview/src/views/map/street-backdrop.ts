import { PALETTES, type ThemeName } from '@patiyol/mobile/src/theme/colors'
import { RADIANS_PER_DEGREE } from '@patiyol/shared'
import type { Map as LeafletMap } from 'leaflet'
import { DEFAULT_POSITION } from '../../../../fakes/routes'

const GRID_ANGLE_RADIANS = -15 * RADIANS_PER_DEGREE
const REFERENCE_ZOOM = 16
/** Street spacing at `REFERENCE_ZOOM`, where a pixel is about 1.8 m. */
const STREET_SPACING_PX = 64
const MIN_VISIBLE_SPACING_PX = 36
const ROAD_CLASS_RATIO = 3

/** A repeatable value from 0 to 1. */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7) * 43758.5453) % 1
}

/** Draws an invented street grid that is fixed to the ground, so that panning and zoom show. */
export function drawStreetBackdrop(
  canvas: HTMLCanvasElement,
  map: LeafletMap,
  themeName: ThemeName
): void {
  const size = map.getSize()
  canvas.width = size.x * devicePixelRatio
  canvas.height = size.y * devicePixelRatio
  const context = canvas.getContext('2d')
  if (!context) return

  const palette = PALETTES[themeName]
  context.fillStyle = themeName === 'light' ? palette['surface-variant'] : palette.background
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.strokeStyle = palette.surface
  context.lineCap = 'round'
  context.scale(devicePixelRatio, devicePixelRatio)
  context.translate(size.x / 2, size.y / 2)
  context.rotate(GRID_ANGLE_RADIANS)

  const offset = map.project(map.getCenter()).subtract(map.project(DEFAULT_POSITION))
  const [cosine, sine] = [Math.cos(GRID_ANGLE_RADIANS), Math.sin(GRID_ANGLE_RADIANS)]
  const center = { x: offset.x * cosine + offset.y * sine, y: offset.y * cosine - offset.x * sine }
  const radiusPx = Math.hypot(size.x, size.y) / 2
  let spacingPx = STREET_SPACING_PX * map.getZoomScale(map.getZoom(), REFERENCE_ZOOM)
  let stride = 1
  while (spacingPx < MIN_VISIBLE_SPACING_PX) {
    spacingPx *= ROAD_CLASS_RATIO
    stride *= ROAD_CLASS_RATIO
  }

  function listStreets(axis: 'x' | 'y'): { index: number; positionPx: number }[] {
    const firstIndex = Math.floor((center[axis] - radiusPx) / spacingPx) - 1
    return Array.from({ length: Math.ceil((2 * radiusPx) / spacingPx) + 3 }, (_, count) => {
      const index = firstIndex + count
      const jitter = (0.45 * hashCell(index * stride, axis === 'x' ? 0 : index * stride)) / stride
      return { index, positionPx: (index + jitter) * spacingPx - center[axis] }
    })
  }

  for (const axis of ['x', 'y'] as const) {
    const crossings = listStreets(axis === 'x' ? 'y' : 'x')
    for (const { index, positionPx } of listStreets(axis)) {
      const isMainRoad = index % ROAD_CLASS_RATIO === 0
      context.lineWidth = Math.sqrt(spacingPx) * (isMainRoad ? 1.15 : 0.65)
      context.beginPath()
      for (const crossing of crossings) {
        const point: [number, number] =
          axis === 'x' ? [positionPx, crossing.positionPx] : [crossing.positionPx, positionPx]
        if (isMainRoad || hashCell(index, crossing.index) > 0.14) context.lineTo(...point)
        else context.moveTo(...point)
      }
      context.stroke()
    }
  }
}
