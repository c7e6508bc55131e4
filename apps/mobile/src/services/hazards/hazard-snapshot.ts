import {
  getCircleBoundingBox,
  getDistanceM,
  getQueryCells,
  MAX_MAP_ITEM_COUNT,
  MINUTE_MS,
  type Coordinates,
  type Hazard,
} from '@patiyol/shared'
import { createStore } from 'zustand/vanilla'
import { fetchPoints } from '../../api/points'
import {
  replaceHazardSnapshot,
  selectHazardSnapshot,
} from '../../database/repositories/hazard-snapshots'
import type { HazardSnapshot, StoredHazard } from '../../database/schema/hazards'
import { getApiClient } from '../account/session'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordUnexpectedError } from '../server/request-errors'
import { NEARBY_HAZARD_RADIUS_M } from './hazard-proximity'

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS
const REFRESH_DISTANCE_M = NEARBY_HAZARD_RADIUS_M / 2
const RETRY_INTERVAL_MS = MINUTE_MS
/** Gives cells of about 5 km, so the request does not reveal a precise position. */
const MAX_SNAPSHOT_CELL_COUNT = 16

/** `snapshot` is undefined until it has been read from SQLite. */
export const getHazardSnapshotStore = memoizeByContext(() =>
  createStore((): { snapshot?: HazardSnapshot | null } => ({}))
)

const getRefreshState = memoizeByContext(() => ({
  attemptedAtMs: -Infinity,
  attemptCount: 0,
  appliedAttempt: 0,
}))

export async function loadHazardSnapshot(context: ServiceContext): Promise<HazardSnapshot | null> {
  const store = getHazardSnapshotStore(context)
  if (store.getState().snapshot === undefined) {
    const snapshot = await context.database.read(selectHazardSnapshot)
    store.setState(state => ({ snapshot: state.snapshot ?? snapshot }))
  }
  return store.getState().snapshot ?? null
}

export function getSnapshotCells(center: Coordinates): string[] {
  return (
    getQueryCells(getCircleBoundingBox(center, NEARBY_HAZARD_RADIUS_M), MAX_SNAPSHOT_CELL_COUNT) ??
    []
  )
}

function toStoredHazard({ id, hazardType, lat, lng, radiusM, expiresAt }: Hazard): StoredHazard {
  return { id, hazardType, lat, lng, radiusM, expiresAtMs: Date.parse(expiresAt) }
}

function isSnapshotCurrent(
  snapshot: HazardSnapshot | null,
  center: Coordinates,
  nowMs: number
): boolean {
  return (
    snapshot !== null &&
    Math.abs(nowMs - snapshot.fetchedAt) < REFRESH_INTERVAL_MS &&
    getDistanceM(snapshot, center) < REFRESH_DISTANCE_M
  )
}

async function fetchSnapshot(
  context: ServiceContext,
  center: Coordinates,
  nowMs: number
): Promise<void> {
  const cells = getSnapshotCells(center)
  if (cells.length === 0) return
  const state = getRefreshState(context)
  const attempt = ++state.attemptCount
  state.attemptedAtMs = nowMs
  const { items } = await fetchPoints(getApiClient(context), cells)
  if (attempt < state.appliedAttempt) return
  state.appliedAttempt = attempt
  state.attemptedAtMs = -Infinity

  const store = getHazardSnapshotStore(context)
  const isNearby = (position: Coordinates): boolean =>
    getDistanceM(center, position) <= NEARBY_HAZARD_RADIUS_M
  const fetchedHazards = items
    .filter(point => point.kind === 'hazard')
    .filter(isNearby)
    .map(toStoredHazard)
  const fetchedIds = new Set(fetchedHazards.map(hazard => hazard.id))
  // Other neighbourhoods are kept, for a later walk there without a connection.
  const distantHazards = (store.getState().snapshot?.hazards ?? []).filter(
    hazard => !isNearby(hazard) && !fetchedIds.has(hazard.id) && nowMs < hazard.expiresAtMs
  )
  const hazards = [...fetchedHazards, ...distantHazards].slice(0, MAX_MAP_ITEM_COUNT)
  const snapshot = { lat: center.lat, lng: center.lng, fetchedAt: nowMs, hazards }
  store.setState({ snapshot })
  await context.database.write(db => replaceHazardSnapshot(db, snapshot), { isSilent: true })
}

/** Stores the hazards around `center` when a refresh is due. Never rejects. */
export async function refreshHazardSnapshot(
  context: ServiceContext,
  center: Coordinates,
  { isForced = false } = {}
): Promise<void> {
  const { clock, connectivity } = context.platform
  try {
    const snapshot = await loadHazardSnapshot(context)
    const nowMs = clock.getTimestampMs()
    const isDue =
      !isSnapshotCurrent(snapshot, center, nowMs) &&
      Math.abs(nowMs - getRefreshState(context).attemptedAtMs) >= RETRY_INTERVAL_MS
    if ((isForced || isDue) && connectivity.isOnline()) await fetchSnapshot(context, center, nowMs)
  } catch (error) {
    recordUnexpectedError(context, error)
  }
}
