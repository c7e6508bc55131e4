import { expect, test } from 'vitest'
import { offsetPosition } from '../../../../../../dev/fakes/routes'
import { fitRouteToBox } from './story-layout'

const BOX = { x: 100, y: 100, width: 800, height: 800 }

function fitOffsets(origin, offsets) {
  const [line] = fitRouteToBox([offsets.map(offset => offsetPosition(origin, ...offset))], BOX)
  return line.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
}

test.each([0, 41, 65])('a route at latitude %i is centred, north up and in proportion', lat => {
  expect(
    fitOffsets({ lat, lng: 29 }, [
      [0, 0],
      [400, 200],
    ])
  ).toEqual(['100,700', '900,300'])
})

test('a route without width fills the height', () => {
  expect(
    fitOffsets({ lat: 41, lng: 29 }, [
      [0, 0],
      [0, 90],
    ])
  ).toEqual(['500,900', '500,100'])
})
