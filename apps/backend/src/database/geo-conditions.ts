import {
  EARTH_RADIUS_M,
  getCircleBoundingBox,
  getGeohashCover,
  type Coordinates,
} from '@patiyol/shared'
import { between, sql, type Column, type SQL } from 'drizzle-orm'

const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz'
const MAX_RADIUS_CELL_COUNT = 32

type PositionColumns = Record<'lat' | 'lng' | 'geohash', Column>

function getNextSibling(cell: string): string {
  return cell.slice(0, -1) + (GEOHASH_ALPHABET[GEOHASH_ALPHABET.indexOf(cell.slice(-1)) + 1] ?? '~')
}

/** Consecutive cells are merged, since each range costs one index descent. */
function mergeCells(cells: string[]): { min: string; max: string }[] {
  const ranges: { first: string; last: string }[] = []
  for (const cell of cells.toSorted()) {
    const range = ranges.at(-1)
    if (range && cell.startsWith(range.last)) continue
    if (range && cell === getNextSibling(range.last)) range.last = cell
    else ranges.push({ first: cell, last: cell })
  }
  return ranges.map(({ first, last }) => ({ min: first, max: `${last}~` }))
}

function getCircleCells(center: Coordinates, radiusM: number): string[] {
  return getGeohashCover(getCircleBoundingBox(center, radiusM), MAX_RADIUS_CELL_COUNT)
}

export function isInCells(geohashColumn: Column, cells: string[]): SQL {
  const conditions = mergeCells(cells).map(({ min, max }) => between(geohashColumn, min, max))
  return sql`(${sql.join(conditions, sql` or `)})`
}

/** The exact test, by the haversine formula. On its own it scans the whole table. */
export function isWithinDistance(
  table: PositionColumns,
  center: Coordinates,
  radiusM: number
): SQL {
  const maxVersine = 1 - Math.cos(radiusM / EARTH_RADIUS_M)
  // Written with 1 - cos(x), because PostgreSQL raises an error when sin(x)² underflows.
  return sql`1 - cosd(${table.lat} - ${center.lat})
    + cosd(${center.lat}) * cosd(${table.lat}) * (1 - cosd(${table.lng} - ${center.lng}))
    <= ${maxVersine}`
}

export function isWithinRadius(table: PositionColumns, center: Coordinates, radiusM: number): SQL {
  const cells = getCircleCells(center, radiusM)
  return sql`(${isInCells(table.geohash, cells)} and ${isWithinDistance(table, center, radiusM)})`
}

/**
 * Runs the subquery once per geohash range of the circle, with the condition of `isWithinRadius`
 * for that range. PostgreSQL can answer a single range from a covering index, whereas an OR of
 * ranges always reads the table. The subquery must aggregate, or the planner flattens it to a join.
 */
export function buildRadiusQuery(
  table: PositionColumns,
  center: Coordinates,
  radiusM: number,
  buildSubquery: (condition: SQL) => SQL
): SQL {
  const ranges = mergeCells(getCircleCells(center, radiusM))
  const rangeRows = ranges.map(({ min, max }) => sql`(${min}, ${max})`)
  const condition = sql`${table.geohash} between cell_range.min and cell_range.max
    and ${isWithinDistance(table, center, radiusM)}`
  return sql`select result.* from (values ${sql.join(rangeRows, sql`, `)}) as cell_range (min, max),
    lateral (${buildSubquery(condition)}) as result`
}
