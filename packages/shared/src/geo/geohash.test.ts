import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { getCircleBoundingBox } from './bounding-box'
import { getDistanceM } from './distance'
import { encodeGeohash, getGeohashCells, getGeohashCover, getQueryCells } from './geohash'

const generateDouble = (min: number, max: number) => fc.double({ min, max, noNaN: true })
const generateDegrees = (limit: number) =>
  fc.oneof(
    generateDouble(-limit, limit),
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(value => value / 1e5),
    generateDouble(limit - 0.1, limit),
    generateDouble(-limit, 0.1 - limit)
  )

describe('geohash cover', () => {
  it('contains every position in a circle, at the poles and the antimeridian too', () => {
    const offset = fc.integer({ min: -1e5, max: 1e5 }).map(value => value / 1e6)
    fc.assert(
      fc.property(
        fc.record({ lat: generateDegrees(90), lng: generateDegrees(180) }),
        offset,
        fc.oneof(offset, generateDegrees(180)),
        (center, latOffset, lngOffset) => {
          const position = {
            lat: Math.max(-90, Math.min(90, center.lat + latOffset)),
            lng: ((center.lng + lngOffset + 540) % 360) - 180,
          }
          const box = getCircleBoundingBox(center, getDistanceM(center, position))
          const cells = getGeohashCover(box, 64)
          expect(cells.length).toBeLessThanOrEqual(64)
          expect(new Set(cells).size).toBe(cells.length)
          expect(cells).toContain(encodeGeohash(position, cells[0]!.length))
        }
      ),
      { numRuns: 3000 }
    )
  })

  it('accepts both notations of a box across the antimeridian', () => {
    const cells = getGeohashCells({ south: -17, west: 179.9, north: -16.9, east: -179.9 }, 4)
    expect(cells).toEqual(
      getGeohashCells({ south: -17, west: 179.9, north: -16.9, east: 180.1 }, 4)
    )
    expect(cells).toEqual([-179.95, 179.95].map(lng => encodeGeohash({ lat: -16.95, lng }, 4)))
  })

  it('returns no query cells for a box the size of a country', () => {
    expect(getQueryCells({ south: 36, west: 26, north: 42, east: 45 })).toBeNull()
    expect(getQueryCells(getCircleBoundingBox({ lat: 40.9833, lng: 29.0256 }, 1))).toHaveLength(1)
  })
})
