import ngeohash from 'ngeohash'
import type { BoundingBox } from './bounding-box'
import type { Coordinates } from './distance'

export const STORED_GEOHASH_PRECISION = 9
export const MIN_CELL_PRECISION = 4
export const MAX_CELL_PRECISION = 6
export const MAX_QUERY_CELL_COUNT = 64

export function encodeGeohash(
  { lat, lng }: Coordinates,
  precision: number = STORED_GEOHASH_PRECISION
): string {
  return ngeohash.encode(lat, lng, precision)
}

export function getGeohashCenter(geohash: string): Coordinates {
  const { latitude, longitude } = ngeohash.decode(geohash)
  return { lat: latitude, lng: longitude }
}

interface AxisRange {
  cellSize: number
  firstIndex: number
  cellCount: number
}

// The encoder assigns a coordinate on a cell edge to the lower cell.
function getCellIndex(offset: number, cellSize: number): number {
  return Math.ceil(offset / cellSize) - 1
}

// Absorbs the rounding error of adding 90 or 180 to a coordinate next to a cell edge.
const EDGE_MARGIN_DEGREES = 1e-9

function getAxisRange(minOffset: number, maxOffset: number, cellSize: number): AxisRange {
  const firstIndex = getCellIndex(minOffset, cellSize)
  return { cellSize, firstIndex, cellCount: getCellIndex(maxOffset, cellSize) - firstIndex + 1 }
}

function getCellGrid(box: BoundingBox, precision: number): { rows: AxisRange; columns: AxisRange } {
  const bitCount = precision * 5
  const worldColumnCount = 2 ** Math.ceil(bitCount / 2)
  const east = box.east < box.west ? box.east + 360 : box.east
  const columns = getAxisRange(
    box.west + 180 - EDGE_MARGIN_DEGREES,
    east + 180 + EDGE_MARGIN_DEGREES,
    360 / worldColumnCount
  )
  return {
    rows: getAxisRange(
      Math.max(box.south + 90 - EDGE_MARGIN_DEGREES, EDGE_MARGIN_DEGREES),
      Math.min(box.north + 90 + EDGE_MARGIN_DEGREES, 180),
      180 / 2 ** Math.floor(bitCount / 2)
    ),
    columns: { ...columns, cellCount: Math.min(columns.cellCount, worldColumnCount) },
  }
}

function getCenterOffsets({ cellSize, firstIndex, cellCount }: AxisRange): number[] {
  return Array.from({ length: cellCount }, (_, index) => (firstIndex + index + 0.5) * cellSize)
}

export function countGeohashCells(box: BoundingBox, precision: number): number {
  const { rows, columns } = getCellGrid(box, precision)
  return rows.cellCount * columns.cellCount
}

/** Every cell that touches `box`, sorted. Check `countGeohashCells` first for a box of any size. */
export function getGeohashCells(box: BoundingBox, precision: number): string[] {
  const { rows, columns } = getCellGrid(box, precision)
  const longitudes = getCenterOffsets(columns).map(offset => (((offset % 360) + 360) % 360) - 180)
  return getCenterOffsets(rows)
    .flatMap(offset => longitudes.map(lng => encodeGeohash({ lat: offset - 90, lng }, precision)))
    .sort()
}

/** Covers `box` at the highest precision, from 1 to 6, that needs at most `maxCellCount` cells. */
export function getGeohashCover(box: BoundingBox, maxCellCount: number): string[] {
  let precision = MAX_CELL_PRECISION
  while (precision > 1 && countGeohashCells(box, precision) > maxCellCount) precision--
  return getGeohashCells(box, precision)
}

/** Cells for `?geohash=` and for rooms, or null when `box` is too large for one query. */
export function getQueryCells(
  box: BoundingBox,
  maxCellCount: number = MAX_QUERY_CELL_COUNT
): string[] | null {
  return countGeohashCells(box, MIN_CELL_PRECISION) > maxCellCount
    ? null
    : getGeohashCover(box, maxCellCount)
}
