import { clinicListSchema, type ClinicList, type Coordinates } from '@patiyol/shared'
import type { ApiClient } from './client'

export function fetchClinics(
  api: ApiClient,
  { lat, lng }: Coordinates,
  signal: AbortSignal
): Promise<ClinicList> {
  return api.requestData(clinicListSchema, {
    path: '/clinics',
    query: { lat, lng },
    token: null,
    signal,
  })
}
