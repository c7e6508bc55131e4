import {
  strayListSchema,
  straySchema,
  type CreateStrayInput,
  type EditStrayInput,
  type Stray,
  type StrayList,
} from '@patiyol/shared'
import type { ApiClient } from './client'

function getStrayPath(strayId: string): string {
  return `/strays/${encodeURIComponent(strayId)}`
}

export function fetchStrays(
  api: ApiClient,
  cells: string[],
  signal: AbortSignal
): Promise<StrayList> {
  return api.requestData(strayListSchema, {
    path: '/strays',
    query: { geohash: cells.join(',') },
    signal,
  })
}

export function fetchStray(api: ApiClient, strayId: string): Promise<Stray> {
  return api.requestData(straySchema, { path: getStrayPath(strayId) })
}

export function createStray(api: ApiClient, body: CreateStrayInput): Promise<Stray> {
  return api.requestData(straySchema, { method: 'POST', path: '/strays', body })
}

export function editStray(api: ApiClient, strayId: string, body: EditStrayInput): Promise<Stray> {
  return api.requestData(straySchema, { method: 'PUT', path: getStrayPath(strayId), body })
}

export function deleteStray(api: ApiClient, strayId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', path: getStrayPath(strayId) })
}

export function setCaregiverRole(
  api: ApiClient,
  { strayId, isCaregiver }: { strayId: string; isCaregiver: boolean }
): Promise<Stray> {
  return api.requestData(straySchema, {
    method: isCaregiver ? 'PUT' : 'DELETE',
    path: `${getStrayPath(strayId)}/caregiver`,
  })
}
