import { encodeGeohash, getCircleBoundingBox } from '@patiyol/shared'
import { expect, test } from 'vitest'
import { createBowl, createHazard, getPosition } from '../../../test/point-fixtures'
import { applyPointChange, getPointCells, mergeCellPoints } from './point-cells'

const hazard = createHazard(getPosition(0, 0))
const distantBowl = createBowl(getPosition(6000, 6000))
const child = { cell: hazard.geohash.slice(0, 5), items: [], isTruncated: false }
const parent = {
  cell: hazard.geohash.slice(0, 4),
  items: [hazard, distantBowl],
  isTruncated: false,
}

test('cells grow with the view, up to a limit', () => {
  const getPrecision = (radiusM: number) =>
    getPointCells(getCircleBoundingBox(hazard, radiusM))[0]?.length
  expect([500, 3000, 15_000, 200_000].map(getPrecision)).toEqual([5, 5, 4, undefined])
})

test('a removed hazard does not return from an older, larger cell', () => {
  expect(mergeCellPoints([child, parent])).toEqual([distantBowl])
  expect(mergeCellPoints([parent, { ...child, items: [hazard] }])).toEqual(parent.items)
})

test('a truncated list does not hide what an older one holds', () => {
  expect(mergeCellPoints([{ ...child, isTruncated: true }, parent])).toEqual(parent.items)
})

test('a change adds, moves or removes a point in a cached cell', () => {
  const list = applyPointChange(child, hazard)
  expect(list.items).toEqual([hazard])
  expect(applyPointChange(list, distantBowl)).toBe(list)
  expect(applyPointChange(list, { ...hazard, active: false }).items).toEqual([])
  expect(applyPointChange(list, { ...hazard, geohash: encodeGeohash(distantBowl) }).items).toEqual(
    []
  )
})
