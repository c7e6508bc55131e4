import {
  dealFeedbackListSchema,
  dealListSchema,
  dealSchema,
  SECOND_MS,
  type Deal,
  type DealFeedback,
} from '@patiyol/shared'
import type { ApiClient, TaggedData } from './client'

/** The list is the largest response of the API, and is often requested indoors on a weak signal. */
const LIST_TIMEOUT_MS = 30 * SECOND_MS

/** Anonymous and without parameters. Resolves to null when the list still has `etag`. */
export function fetchDealsIfChanged(
  api: ApiClient,
  etag: string | null
): Promise<TaggedData<{ items: Deal[] }> | null> {
  return api.requestIfChanged(
    dealListSchema,
    { path: '/deals', token: null, timeoutMs: LIST_TIMEOUT_MS },
    etag
  )
}

/** Anonymous. */
export function sendDealCopy(api: ApiClient, dealId: string): Promise<void> {
  return api.sendRequest({ method: 'POST', path: `/deals/${dealId}/copy`, token: null })
}

export async function fetchOwnDealFeedback(
  api: ApiClient,
  signal: AbortSignal
): Promise<DealFeedback[]> {
  return (await api.requestData(dealFeedbackListSchema, { path: '/deals/feedback', signal })).items
}

export function sendDealFeedback(api: ApiClient, { dealId, worked }: DealFeedback): Promise<Deal> {
  return api.requestData(dealSchema, {
    method: 'POST',
    path: `/deals/${dealId}/feedback`,
    body: { worked },
  })
}
