import fc from 'fast-check'
import { expect, test } from 'vitest'
import { getPosition } from '../../../test/point-fixtures'
import type { MapLayer, MapPin } from './map-pin'
import { getDefaultPinPosition, getRegionAround } from './map-region'
import {
  createPinIndex,
  expandCluster,
  getCirclePins,
  getPinLayout,
  MAX_LAYOUT_MARKER_COUNT,
} from './pin-clusters'

const CENTER = getPosition(0, 0)

function createPin(id: string | number, position = CENTER, layer: MapLayer = 'bowl') {
  return { id: String(id), ...position, layer } as MapPin
}

const offsetArbitrary = fc.noBias(fc.integer({ min: -2000, max: 2000 }))
const DENSE_PINS = fc
  .sample(fc.tuple(offsetArbitrary, offsetArbitrary), 5000)
  .map((offset, index) =>
    createPin(index, getPosition(...offset), index % 25 === 0 ? 'lost' : 'bowl')
  )

test('5,000 pins stay within the marker limit at any zoom, on a phone or a tablet', () => {
  const index = createPinIndex(DENSE_PINS)
  fc.assert(
    fc.property(
      offsetArbitrary,
      fc.integer({ min: 40, max: 200 }),
      fc.integer({ min: 320, max: 1366 }),
      (eastM, exponent, widthPx) => {
        const square = getRegionAround(getPosition(eastM, 0), 2 ** (exponent / 10))
        const { pins, clusters } = getPinLayout(
          index,
          { ...square, latDelta: square.latDelta * 2 },
          widthPx
        )
        expect(pins.length + clusters.length).toBeLessThanOrEqual(MAX_LAYOUT_MARKER_COUNT)
      }
    )
  )
})

test('every pin in view is shown or counted', () => {
  const bowls = DENSE_PINS.filter(pin => pin.layer === 'bowl')
  const { pins, clusters } = getPinLayout(
    createPinIndex(bowls),
    getRegionAround(CENTER, 2100),
    1024
  )
  expect(clusters.reduce((count, cluster) => count + cluster.pinCount, pins.length)).toBe(
    bowls.length
  )
})

test('pins at one spot are listed with hazards first, and a lost alert stays apart', () => {
  const index = createPinIndex([
    createPin('bowl'),
    createPin('hazard', CENTER, 'hazard'),
    createPin('lost', CENTER, 'lost'),
  ])
  const region = getRegionAround(CENTER, 500)
  const { pins, clusters } = getPinLayout(index, region, 390)
  expect(pins).toMatchObject([{ id: 'lost' }])
  expect(clusters).toMatchObject([{ pinCount: 2, hasHazard: true }])
  expect(expandCluster(index, clusters[0]!, region, 390)).toMatchObject({
    pins: [{ id: 'hazard' }, { id: 'bowl' }],
  })
})

test('one tap on a cluster of two shows both pins', () => {
  fc.assert(
    fc.property(fc.integer({ min: 15, max: 800 }), distanceM => {
      const index = createPinIndex([createPin(1), createPin(2, getPosition(distanceM, 0))])
      const region = getRegionAround(CENTER, 8000)
      const expansion = expandCluster(
        index,
        getPinLayout(index, region, 390).clusters[0]!,
        region,
        390
      )
      expect('region' in expansion && getPinLayout(index, expansion.region, 390).pins).toHaveLength(
        2
      )
    })
  )
})

test('pins on both sides of the antimeridian are shown', () => {
  const index = createPinIndex([
    createPin(1, { lat: 0, lng: 179.998 }),
    createPin(2, { lat: 0, lng: -179.998 }),
    createPin(3, { lat: 0, lng: -179.999 }, 'lost'),
  ])
  expect(
    getPinLayout(index, getRegionAround({ lat: 0, lng: 179.999 }, 500), 390).pins
  ).toHaveLength(3)
})

test('an area that reaches into the view is drawn although its pin is outside', () => {
  const index = createPinIndex(
    [400, 900].map(eastM => ({
      ...createPin(eastM, getPosition(eastM, 0), 'hazard'),
      circle: { radiusM: 500 },
    }))
  )
  expect(getCirclePins(index, getRegionAround(CENTER, 100), 390)).toMatchObject([{ id: '400' }])
})

test('a new pin does not start at an approximate position or at the centre of a city', () => {
  const fix = { ...getPosition(10, 10), t: 0, accuracyM: 5, speedMps: null }
  const region = getRegionAround(CENTER, 500)
  expect(getDefaultPinPosition(region, fix)).toEqual(getPosition(10, 10))
  expect(getDefaultPinPosition(region, null)).toEqual(CENTER)
  expect(getDefaultPinPosition(region, { ...fix, accuracyM: 3000 })).toBeNull()
  expect(getDefaultPinPosition(getRegionAround(CENTER, 5000), null)).toBeNull()
})
