import {
  DUPLICATE_HAZARD_DISTANCE_M,
  getCircleBoundingBox,
  getQueryCells,
  type Hazard,
  type HazardVote,
  type SharedPoint,
} from '@patiyol/shared'
import { deleteHazardVote, fetchPoints, patchPoint } from '../../api/points'
import { updateWarningVote } from '../../database/repositories/hazard-warnings'
import { getApiClient } from '../account/session'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import type { HazardFormOutput } from '../map/point-form'
import { savePoint } from '../map/save-point'
import { removeHazardDraft } from './hazard-drafts'
import { sortByDistance } from './hazard-proximity'
import { muteHazardForCurrentWalk } from './walk-hazards'

/** The nearest other hazard of the same type within 30 m. */
export async function findDuplicateHazard(
  context: ServiceContext,
  { id, hazardType, position }: HazardFormOutput
): Promise<Hazard | null> {
  const cells = getQueryCells(getCircleBoundingBox(position, DUPLICATE_HAZARD_DISTANCE_M))
  const items = cells ? (await fetchPoints(getApiClient(context), cells)).items : []
  // The report is already listed when only the response to an earlier attempt was lost.
  if (items.some(point => point.id === id)) return null
  const candidates = items
    .filter(point => point.kind === 'hazard')
    .filter(hazard => hazard.hazardType === hazardType)
  return sortByDistance(candidates, position, DUPLICATE_HAZARD_DISTANCE_M)[0] ?? null
}

/** A null `vote` withdraws the account's vote. */
export async function voteOnHazard(
  context: ServiceContext,
  { hazardId, vote }: { hazardId: string; vote: HazardVote | null }
): Promise<SharedPoint> {
  const api = getApiClient(context)
  const hazard = await (vote
    ? patchPoint(api, hazardId, { action: vote })
    : deleteHazardVote(api, hazardId))
  await context.database
    .write(db => updateWarningVote(db, hazardId, vote))
    .catch((error: unknown) => recordError(context.platform, error))
  return hazard
}

/** Publishes the report or, given `duplicateId`, confirms that hazard in its place. */
export async function sendHazardReport(
  context: ServiceContext,
  { values, duplicateId }: { values: HazardFormOutput; duplicateId: string | null }
): Promise<SharedPoint> {
  muteHazardForCurrentWalk(context, duplicateId ?? values.id)
  const hazard = await (duplicateId
    ? voteOnHazard(context, { hazardId: duplicateId, vote: 'confirm' })
    : savePoint(context, values))
  await removeHazardDraft(context, values.id).catch((error: unknown) =>
    recordError(context.platform, error)
  )
  return hazard
}
