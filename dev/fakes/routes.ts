import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type Coordinates,
  type LocationFix,
} from '@patiyol/shared'

/** Moda, Kadıköy. */
export const DEFAULT_POSITION: Coordinates = { lat: 40.9833, lng: 29.0256 }

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE
export const WALKING_SPEED_MPS = 4 / 3

type Waypoint = readonly [eastM: number, northM: number, stopDurationS?: number]

export function offsetPosition(origin: Coordinates, eastM: number, northM: number): Coordinates {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: origin.lng + eastM / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  }
}

/** One noise-free fix a second at 80 m/min, from `origin` through `waypoints`. `t` starts at 0. */
export function createRoute(
  waypoints: readonly Waypoint[],
  origin = DEFAULT_POSITION
): LocationFix[] {
  const fixes: LocationFix[] = []
  function appendFix(eastM: number, northM: number, speedMps: number): void {
    const t = fixes.length * 1000
    fixes.push({ ...offsetPosition(origin, eastM, northM), t, accuracyM: 5, speedMps })
  }

  appendFix(0, 0, WALKING_SPEED_MPS)
  waypoints.forEach(([eastM, northM, stopDurationS = 0], index) => {
    const [startEastM, startNorthM] = waypoints[index - 1] ?? [0, 0]
    const [deltaEastM, deltaNorthM] = [eastM - startEastM, northM - startNorthM]
    const stepCount = Math.round(Math.hypot(deltaEastM, deltaNorthM) / WALKING_SPEED_MPS)
    for (let step = 1; step <= stepCount; step++) {
      appendFix(
        startEastM + (deltaEastM * step) / stepCount,
        startNorthM + (deltaNorthM * step) / stepCount,
        WALKING_SPEED_MPS
      )
    }
    for (let second = 0; second < stopDurationS; second++) appendFix(eastM, northM, 0)
  })
  return fixes
}

/** A repeatable error of a few metres: a slow drift plus jitter. */
function addGpsNoise(fix: LocationFix, index: number): LocationFix {
  const eastM = 2.5 * Math.sin(index / 17) + 0.8 * Math.sin(index * 2.3)
  const northM = 2.5 * Math.sin(index / 23) + 0.8 * Math.sin(index * 1.7)
  return { ...fix, ...offsetPosition(fix, eastM, northM), accuracyM: 8 + 3 * Math.sin(index / 31) }
}

// prettier-ignore
export const BUILT_IN_ROUTES = {
  rectangle: {
    label: 'Rectangle: 1.2 km, 15 min, no noise',
    fixes: createRoute([[400, 0], [400, 200], [0, 200], [0, 0]]),
  },
  block: {
    label: 'Around the block: 0.4 km, with stops',
    fixes: createRoute([[116, 31, 20], [95, 108, 35], [-21, 77, 15], [0, 0]]).map(addGpsNoise),
  },
  seaside: {
    label: 'Moda seaside loop: 2.1 km, with stops',
    fixes: createRoute([
      [-150, 20], [-290, -20, 30], [-330, -160], [-290, -300, 45], [-190, -380], [-60, -390, 60],
      [60, -330], [190, -290], [340, -270, 25], [470, -190], [520, -50], [440, 70, 40], [290, 90],
      [150, 40], [0, 0],
    ]).map(addGpsNoise),
  },
}

export type BuiltInRouteName = keyof typeof BUILT_IN_ROUTES
