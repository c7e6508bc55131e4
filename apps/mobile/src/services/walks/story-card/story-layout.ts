import { projectPosition, type Coordinates, type PlanePoint } from '@patiyol/shared'

export const STORY_WIDTH_PX = 1080
export const STORY_HEIGHT_PX = 1920

export interface StoryContent {
  brandName: string
  petName: string
  caption: string
  stats: { label: string; value: string; unit?: string }[]
  routeLines: Coordinates[][]
  /** An encoded image. */
  photo: Uint8Array | null
  fonts: { bold: Uint8Array; semiBold: Uint8Array; fallback: Uint8Array | null }
}

export interface Box extends PlanePoint {
  width: number
  height: number
}

/** Centres the lines in `box`, north up, with one scale for both axes. */
export function fitRouteToBox(lines: readonly Coordinates[][], box: Box): PlanePoint[][] {
  const origin = lines[0]?.[0]
  if (!origin) return []
  const projectedLines = lines.map(line => line.map(point => projectPosition(point, origin)))
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0]
  for (const { x, y } of projectedLines.flat()) {
    minX = Math.min(minX, x)
    maxX = Math.max(maxX, x)
    minY = Math.min(minY, y)
    maxY = Math.max(maxY, y)
  }
  const scale = Math.min(box.width / (maxX - minX), box.height / (maxY - minY))
  return projectedLines.map(line =>
    line.map(({ x, y }) => ({
      x: box.x + box.width / 2 + (x - (minX + maxX) / 2) * scale,
      y: box.y + box.height / 2 - (y - (minY + maxY) / 2) * scale,
    }))
  )
}
