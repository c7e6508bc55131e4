import {
  countGeohashCells,
  getGeohashCells,
  type BoundingBox,
  type PointList,
  type SharedPoint,
} from '@patiyol/shared'

/** About 5 km and 30 km wide. Few, fixed cells are reused while panning and offline. */
const CELL_PRECISIONS = [5, 4]
const MAX_CELL_COUNT = 9

export interface CellPoints extends PointList {
  cell: string
}

/** Empty when `box` is too large to load. */
export function getPointCells(box: BoundingBox): string[] {
  const precision = CELL_PRECISIONS.find(
    candidate => countGeohashCells(box, candidate) <= MAX_CELL_COUNT
  )
  return precision ? getGeohashCells(box, precision) : []
}

/** `lists` is ordered newest first. Where cells nest, a complete newer list overrides an older one. */
export function mergeCellPoints(lists: readonly CellPoints[]): SharedPoint[] {
  const points = new Map<string, SharedPoint>()
  const coveredCells: string[] = []
  for (const { cell, items, isTruncated } of lists) {
    for (const point of items) {
      if (!points.has(point.id) && !coveredCells.some(covered => point.geohash.startsWith(covered)))
        points.set(point.id, point)
    }
    if (!isTruncated) coveredCells.push(cell)
  }
  return [...points.values()]
}

/** Returns `list` itself when it neither holds nor should hold `point`. */
export function applyPointChange(list: CellPoints, point: SharedPoint): CellPoints {
  const otherItems = list.items.filter(item => item.id !== point.id)
  if (point.active && point.geohash.startsWith(list.cell))
    return { ...list, items: [point, ...otherItems] }
  return otherItems.length === list.items.length ? list : { ...list, items: otherItems }
}
