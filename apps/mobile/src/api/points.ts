import {
  pointListSchema,
  sharedPointSchema,
  type CreatePointInput,
  type EditPointInput,
  type PatchPointInput,
  type PointList,
  type SharedPoint,
} from '@patiyol/shared'
import type { ApiClient } from './client'

// An id can come from a deep link.
function getPointPath(pointId: string): string {
  return `/points/${encodeURIComponent(pointId)}`
}

export function fetchPoints(
  api: ApiClient,
  cells: string[],
  signal?: AbortSignal
): Promise<PointList> {
  return api.requestData(pointListSchema, {
    path: '/points',
    query: { geohash: cells.join(',') },
    signal,
  })
}

export function fetchPoint(api: ApiClient, pointId: string): Promise<SharedPoint> {
  return api.requestData(sharedPointSchema, { path: getPointPath(pointId) })
}

export function createPoint(api: ApiClient, body: CreatePointInput): Promise<SharedPoint> {
  return api.requestData(sharedPointSchema, { method: 'POST', path: '/points', body })
}

export function editPoint(
  api: ApiClient,
  pointId: string,
  body: EditPointInput
): Promise<SharedPoint> {
  return api.requestData(sharedPointSchema, { method: 'PUT', path: getPointPath(pointId), body })
}

export function patchPoint(
  api: ApiClient,
  pointId: string,
  body: PatchPointInput
): Promise<SharedPoint> {
  return api.requestData(sharedPointSchema, { method: 'PATCH', path: getPointPath(pointId), body })
}

export function deleteHazardVote(api: ApiClient, hazardId: string): Promise<SharedPoint> {
  return api.requestData(sharedPointSchema, {
    method: 'DELETE',
    path: `${getPointPath(hazardId)}/vote`,
  })
}

export function deletePoint(api: ApiClient, pointId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', path: getPointPath(pointId) })
}
