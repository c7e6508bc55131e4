import {
  lostAlertListSchema,
  lostAlertSchema,
  type Coordinates,
  type CreateLostAlertInput,
  type LostAlert,
} from '@patiyol/shared'
import type { ApiClient } from './client'

function getAlertPath(alertId: string): string {
  return `/lost/${encodeURIComponent(alertId)}`
}

export async function fetchNearbyLostAlerts(
  api: ApiClient,
  { lat, lng }: Coordinates,
  signal: AbortSignal
): Promise<LostAlert[]> {
  const request = { path: '/lost', query: { lat, lng }, signal }
  return (await api.requestData(lostAlertListSchema, request)).items
}

export async function fetchOwnLostAlerts(
  api: ApiClient,
  signal: AbortSignal
): Promise<LostAlert[]> {
  return (await api.requestData(lostAlertListSchema, { path: '/lost/mine', signal })).items
}

export function fetchLostAlert(api: ApiClient, alertId: string): Promise<LostAlert> {
  return api.requestData(lostAlertSchema, { path: getAlertPath(alertId) })
}

export function createLostAlert(api: ApiClient, body: CreateLostAlertInput): Promise<LostAlert> {
  return api.requestData(lostAlertSchema, { method: 'POST', path: '/lost', body })
}

export function resolveLostAlert(api: ApiClient, alertId: string): Promise<LostAlert> {
  return api.requestData(lostAlertSchema, {
    method: 'POST',
    path: `${getAlertPath(alertId)}/resolve`,
  })
}
