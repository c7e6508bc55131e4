import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  BUILT_IN_ROUTES,
  createRoute,
  DEFAULT_POSITION,
  offsetPosition,
} from '../../../../dev/fakes/routes'
import { MINUTE_MS } from '../dates'
import { getDistanceM } from '../geo'
import {
  applyWalkEvent,
  countRoutePoints,
  createWalkSession,
  decodeWalkSession,
  EMPTY_DRAWN_ROUTE,
  encodeWalkSession,
  endSegment,
  findStationaryTail,
  getCurrentPaceSPerKm,
  getPaceSPerKm,
  listPathNodes,
  MAX_DRAWN_POINT_COUNT,
  measureWalk,
  summarizeWalk,
  updateDrawnRoute,
} from '.'

const createFix = step => ({
  lat: 41 + 0.0001 * step,
  lng: 29,
  t: step * 10_000,
  accuracyM: 5,
  speedMps: null,
})
const createFixes = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => createFix(first + index))
const foldEvents = events =>
  events.map(event => ({ kind: 'fix', ...event })).reduce(applyWalkEvent, createWalkSession(0))
const summarizeEvents = events => summarizeWalk(foldEvents(events), 70)
const WRONG_FIRST_FIX = { ...createFix(0), lat: 41.018, accuracyM: 20 }

/** Jumps, inaccurate fixes and timestamps that repeat or go back. */
const irregularFixes = fc
  .array(
    fc.record({
      eastM: fc.oneof(
        { weight: 6, arbitrary: fc.integer({ min: -8, max: 8 }) },
        fc.integer({ min: -900, max: 900 })
      ),
      intervalMs: fc.integer({ min: -1, max: 6 }).map(seconds => seconds * 1000),
      accuracyM: fc.integer({ min: -1, max: 35 }),
      speedMps: fc.constantFrom(null, -1, 0, 1.4),
    }),
    { maxLength: 120, size: 'max' }
  )
  .map(steps => {
    let previous = { ...DEFAULT_POSITION, t: 200_000 }
    return steps.map(({ eastM, intervalMs, ...fields }) => {
      previous = { ...offsetPosition(previous, eastM, 3), t: previous.t + intervalMs }
      return { ...previous, ...fields }
    })
  })

describe('distance', () => {
  test.each([null, 4 / 3])('a noise-free rectangle with speedMps %s is 1.20 km', speedMps => {
    const session = foldEvents(BUILT_IN_ROUTES.rectangle.fixes.map(fix => ({ ...fix, speedMps })))
    const { distanceM, durationS, kcal } = summarizeWalk(session, 70)
    expect(distanceM).toBeCloseTo(1200, -1)
    expect({ durationS, kcal }).toEqual({ durationS: 900, kcal: 61 })
    expect(getPaceSPerKm(distanceM, durationS)).toBeCloseTo(750, 0)
    expect(getCurrentPaceSPerKm(session, 900_000)).toBeCloseTo(750, 0)
  })

  test('jitter around one position stays under 50 m', () => {
    const fixes = Array.from({ length: 600 }, (_, index) => ({
      ...createFix(index % 2 ? 0.2 : -0.2),
      t: index * 1000,
      accuracyM: 10,
    }))
    expect(measureWalk(fixes).distanceM).toBeLessThan(50)
  })

  test('a wrong first fix adds no distance, is not on the route and keeps no pin', () => {
    const summary = summarizeEvents([
      WRONG_FIRST_FIX,
      { kind: 'pee', t: 5000 },
      ...createFixes(1, 61),
    ])
    expect(summary.distanceM).toBeCloseTo(667, 0)
    expect(summary.route.flat().every(point => point.lat < 41.007)).toBe(true)
    expect(summary.pottyPins).toMatchObject([{ lat: createFix(1).lat }])
  })

  test('a jump in mid-walk keeps both parts and adds no distance', () => {
    const shiftedFixes = createFixes(11, 21).map(fix => ({ ...fix, lng: 29.02 }))
    const summary = summarizeEvents([...createFixes(0, 10), ...shiftedFixes])
    expect(summary.distanceM).toBeCloseTo(222, 0)
    expect(summary.route).toHaveLength(2)
  })

  test('a single spike is dropped', () => {
    const fixes = createFixes(0, 20).with(7, { ...createFix(7), lng: 29.01 })
    expect(measureWalk(fixes).distanceM).toBeCloseTo(222, 0)
  })

  test('fixes of unknown accuracy are dropped, and an early pin is at the first accepted fix', () => {
    const invalidFixes = [
      { ...createFix(0), lat: 0, lng: 0, accuracyM: 0 },
      { ...createFix(0), lng: 29.0002, accuracyM: -1 },
      { ...createFix(0), lat: NaN },
    ]
    const summary = summarizeEvents([{ kind: 'pee', t: 0 }, ...invalidFixes, ...createFixes(0, 20)])
    expect(summary.distanceM).toBeCloseTo(222, 0)
    expect(summary.pottyPins).toEqual([{ kind: 'pee', lat: 41, lng: 29, t: 0 }])
  })

  test.each([
    [4, 'reported', fix => fix],
    [4, 'unknown', fix => ({ ...fix, speedMps: null })],
    [6, 'always 0', fix => ({ ...fix, speedMps: 0 })],
  ])(
    'a stop and a corner every 40 m cost under %i percent when the speed is %s',
    (maxErrorPercent, _, mapFix) => {
      const waypoints = Array.from({ length: 20 }, (_, index) => [
        Math.floor(index / 2 + 1) * 40,
        Math.ceil(index / 2) * 40,
        45,
      ])
      const { distanceM } = measureWalk(createRoute(waypoints).map(mapFix))
      expect(Math.abs(distanceM / 800 - 1)).toBeLessThan(maxErrorPercent / 100)
    }
  )

  test.each([
    ['unknown', () => null],
    ['noisy', second => (second % 4 ? 0.1 : 0.3)],
  ])(
    '3 m of drift during a 5-minute stop is not counted when the speed is %s',
    (_, getSpeedMps) => {
      const fixes = Array.from({ length: 501 }, (_, second) => {
        const stoppedS = Math.min(Math.max(second - 100, 0), 300)
        const driftM = 3 * Math.sin((2 * Math.PI * stoppedS) / 100)
        return {
          ...offsetPosition(DEFAULT_POSITION, driftM, 1.25 * (second - stoppedS)),
          t: second * 1000,
          accuracyM: 6,
          speedMps: stoppedS % 300 > 0 ? getSpeedMps(second) : 1.25,
        }
      })
      expect(measureWalk(fixes).distanceM).toBeCloseTo(250, -1)
    }
  )

  test('alternating between a walk and a run loses no distance', () => {
    let northM = 0
    const fixes = Array.from({ length: 600 }, (_, second) => {
      const speedMps = second % 120 < 60 ? 1 : 4
      northM += second > 0 ? speedMps : 0
      return {
        ...offsetPosition(DEFAULT_POSITION, 0, northM),
        t: second * 1000,
        accuracyM: 5,
        speedMps,
      }
    })
    expect(measureWalk(fixes).distanceM).toBeCloseTo(northM, 0)
  })

  test('a session, measureWalk and the haversine sum of the path agree', () => {
    fc.assert(
      fc.property(irregularFixes, fixes => {
        const session = foldEvents(fixes)
        const pathLengthM = listPathNodes(endSegment(session.track).path)
          .filter(node => !node.isSegmentStart)
          .reduce((totalM, node) => totalM + getDistanceM(node.previous, node), 0)
        expect(measureWalk(fixes).distanceM).toBe(pathLengthM)
        expect(summarizeWalk(session, 70).distanceM).toBe(pathLengthM)
      })
    )
  })

  test('redelivered fixes and fixes from before Start change nothing', () => {
    fc.assert(
      fc.property(irregularFixes, fc.nat(120), (fixes, repeatedCount) => {
        const events = [createFix(-1), ...fixes.slice(0, repeatedCount), ...fixes]
        expect(summarizeEvents(events)).toEqual(summarizeEvents(fixes))
      })
    )
  })
})

describe('pause', () => {
  const pausedEvents = [
    ...createFixes(0, 10),
    { kind: 'pause', t: 100_000 },
    ...createFixes(11, 39),
    { kind: 'resume', t: 400_000 },
    ...createFixes(38, 50),
  ]

  test('adds neither distance nor time, and splits the line', () => {
    const summary = summarizeEvents(pausedEvents)
    expect(summary.distanceM).toBeCloseTo(222, 0)
    expect(summary.durationS).toBe(200)
    expect(summary.route).toHaveLength(2)
    expect(getCurrentPaceSPerKm(foldEvents(pausedEvents), 500_000)).toBeCloseTo(899, 0)
  })

  test('a signal gap without it counts in full', () => {
    const summary = summarizeEvents([...createFixes(0, 10), ...createFixes(40, 50)])
    expect(summary.distanceM).toBeCloseTo(556, 0)
    expect(summary.durationS).toBe(500)
    expect(summary.route).toHaveLength(1)
  })
})

test('the current pace covers the last 200 m only', () => {
  const fastFixes = createFixes(41, 80).map(fix => ({ ...fix, t: 400_000 + (fix.t - 400_000) / 2 }))
  const session = foldEvents([...createFixes(0, 40), ...fastFixes])
  expect(getCurrentPaceSPerKm(session, 600_000)).toBeCloseTo(450, 0)
})

describe('drawn route', () => {
  function drawIncrementally(fixes, inspectRoute) {
    let [session, drawnRoute] = [createWalkSession(0), EMPTY_DRAWN_ROUTE]
    for (const fix of fixes) {
      session = applyWalkEvent(session, { kind: 'fix', ...fix })
      drawnRoute = updateDrawnRoute(drawnRoute, session.track.path)
      inspectRoute?.(drawnRoute.segments)
    }
    return drawnRoute
  }

  test('matches a route drawn at once', () => {
    fc.assert(
      fc.property(irregularFixes, fixes => {
        const { segments, path } = drawIncrementally(fixes)
        expect(segments).toEqual(updateDrawnRoute(EMPTY_DRAWN_ROUTE, path).segments)
      })
    )
  })

  test('stays one line with a bounded point count over an hour', () => {
    const fixes = createRoute(
      Array.from({ length: 400 }, (_, index) => [index * 9 + 9, (index % 2) * 9])
    )
    let maxPointCount = 0
    const { segments, path } = drawIncrementally(fixes, route => {
      maxPointCount = Math.max(maxPointCount, countRoutePoints(route))
    })
    expect(maxPointCount).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT)
    expect(segments.map(segment => [segment[0].t, segment.at(-1).t])).toEqual([[0, path.t]])
  })
})

describe('stationary tail', () => {
  const { fixes } = BUILT_IN_ROUTES.rectangle
  const indoorFixes = Array.from({ length: 3600 }, (_, second) => ({
    ...offsetPosition(DEFAULT_POSITION, 18 * Math.sin(second / 150), 12 * Math.sin(second / 230)),
    t: 901_000 + second * 1000,
    accuracyM: 15,
    speedMps: null,
  }))

  test.each([
    ['drifting fixes', indoorFixes],
    ['no signal', []],
  ])('an hour at home with %s can be cut', (_, tailFixes) => {
    const session = foldEvents([...fixes, ...tailFixes, { kind: 'end', t: 75 * MINUTE_MS }])
    const summary = summarizeWalk(session, 70, findStationaryTail(session).startMs)
    expect(Math.abs(summary.durationS - 900)).toBeLessThan(30)
    expect(Math.abs(summary.distanceM - 1200)).toBeLessThan(15)
  })

  test.each([
    ['a short stop', [{ kind: 'end', t: 20 * MINUTE_MS }]],
    [
      'a pause',
      [
        { kind: 'pause', t: 900_000 },
        { kind: 'end', t: 75 * MINUTE_MS },
      ],
    ],
    [
      'a stay with a late pin',
      [
        { kind: 'pee', t: 70 * MINUTE_MS },
        { kind: 'end', t: 75 * MINUTE_MS },
      ],
    ],
  ])('%s is no tail', (_, events) => {
    expect(findStationaryTail(foldEvents([...fixes, ...events]))).toBeNull()
  })
})

test('a session that is encoded and decoded at any event folds to the same result', () => {
  const actions = fc.array(
    fc.tuple(fc.nat(120), fc.constantFrom('pee', 'undoPin', 'pause', 'resume'))
  )
  fc.assert(
    fc.property(irregularFixes, actions, fc.nat(120), (fixes, indexedActions, splitIndex) => {
      const events = fixes.flatMap((fix, index) => [
        { kind: 'fix', ...fix },
        ...indexedActions
          .filter(([actionIndex]) => actionIndex === index)
          .map(([, kind]) => ({ kind, t: fix.t })),
      ])
      const decoded = decodeWalkSession(encodeWalkSession(foldEvents(events.slice(0, splitIndex))))
      expect(events.slice(splitIndex).reduce(applyWalkEvent, decoded)).toEqual(foldEvents(events))
    })
  )
})
