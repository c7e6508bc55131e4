import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  BUILT_IN_ROUTES,
  createRoute,
  DEFAULT_POSITION,
  offsetPosition,
} from '../../../../dev/fakes/routes'
import { getDistanceM } from '../geo'
import {
  countRoutePoints,
  decodeRoute,
  encodeRoute,
  hideRouteEnds,
  limitRoutePoints,
  simplifyRoute,
} from '.'

const offsetM = fc.integer({ min: -300, max: 300 })
const routePoint = fc
  .tuple(offsetM, offsetM, fc.integer({ min: 1.8e9, max: 1.9e9 }))
  .map(([eastM, northM, timestampS]) => ({
    ...offsetPosition(DEFAULT_POSITION, eastM, northM),
    t: timestampS * 1000,
  }))
const routes = fc.array(fc.array(routePoint, { minLength: 2 }), { minLength: 1, maxLength: 3 })

test('an encoded route survives JSON to within 10 cm', () => {
  fc.assert(
    fc.property(routes, route => {
      const decodedRoute = decodeRoute(JSON.parse(JSON.stringify(encodeRoute(route))))
      expect(decodedRoute.map(segment => segment.length)).toEqual(
        route.map(segment => segment.length)
      )
      route.flat().forEach((point, index) => {
        expect(getDistanceM(point, decodedRoute.flat()[index])).toBeLessThan(0.1)
        expect(decodedRoute.flat()[index].t).toBe(point.t)
      })
    })
  )
})

test('limitRoutePoints meets any limit', () => {
  fc.assert(
    fc.property(routes, fc.nat(12), (route, maxPointCount) => {
      expect(countRoutePoints(limitRoutePoints(route, maxPointCount))).toBeLessThanOrEqual(
        maxPointCount
      )
    })
  )
})

test.each([
  ['a loop', BUILT_IN_ROUTES.rectangle.fixes, 1],
  [
    'a walk that passes home halfway',
    createRoute([
      [500, 0],
      [-500, 0],
      [0, 0],
    ]),
    2,
  ],
])('hideRouteEnds cuts %s at 200 m from home', (_, fixes, expectedLineCount) => {
  const lines = hideRouteEnds(simplifyRoute([fixes], 1))
  const clearanceM = Math.min(...lines.flat().map(point => getDistanceM(point, DEFAULT_POSITION)))
  expect(lines).toHaveLength(expectedLineCount)
  expect(clearanceM).toBeGreaterThanOrEqual(200)
  expect(clearanceM).toBeLessThan(203)
})

test('hideRouteEnds always leaves a line, without the ends', () => {
  const savedRoutes = routes
    .map(route => simplifyRoute(route, 10))
    .filter(route => route.length > 0)
  fc.assert(
    fc.property(savedRoutes, route => {
      const points = hideRouteEnds(route).flat()
      expect(points.length).toBeGreaterThan(1)
      for (const end of [route[0][0], route.at(-1).at(-1)]) {
        expect(points.every(point => getDistanceM(point, end) > 3)).toBe(true)
      }
    }),
    {
      examples: [
        [[createRoute([[50, 0]])]],
        [
          [
            createRoute([
              [25, 0],
              [0, 0],
            ]),
          ],
        ],
      ],
    }
  )
})
