import {
  encodeGeohash,
  HAZARD_TTL_MS,
  HOUR_MS,
  type Bowl,
  type Coordinates,
  type Hazard,
} from '@patiyol/shared'
import { randomUUID } from 'node:crypto'
import { DEFAULT_POSITION, offsetPosition } from '../../../dev/fakes/routes'

export const NOW_MS = Date.parse('2027-03-10T07:00Z')
const CREATED_AT_MS = NOW_MS - 5 * HOUR_MS

export function getPosition(eastM: number, northM: number) {
  return offsetPosition(DEFAULT_POSITION, eastM, northM)
}

function createPointFields(position: Coordinates) {
  const createdAt = new Date(CREATED_AT_MS).toISOString()
  return {
    ...position,
    id: randomUUID(),
    geohash: encodeGeohash(position),
    title: null,
    note: null,
    photoKey: null,
    active: true,
    createdAt,
    updatedAt: createdAt,
    isOwner: false,
    canEdit: false,
  }
}

export function createHazard(position: Coordinates, fields: Partial<Hazard> = {}): Hazard {
  return {
    ...createPointFields(position),
    kind: 'hazard',
    hazardType: 'glass',
    radiusM: 25,
    confirmations: 0,
    lastConfirmedAt: null,
    expiresAt: new Date(CREATED_AT_MS + HAZARD_TTL_MS).toISOString(),
    isReportedGone: false,
    viewerVote: null,
    ...fields,
  }
}

export function createBowl(position: Coordinates, fields: Partial<Bowl> = {}): Bowl {
  const pointFields = createPointFields(position)
  return {
    ...pointFields,
    kind: 'bowl',
    bowlType: 'food',
    bowlStatus: 'empty',
    bowlStatusAt: pointFields.createdAt,
    ...fields,
  }
}
