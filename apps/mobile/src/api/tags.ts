import {
  publicTagSchema,
  tagListSchema,
  tagScanListSchema,
  tagSchema,
  type CreateTagScanInput,
  type PublicTag,
  type SaveTagInput,
  type Tag,
  type TagScan,
} from '@patiyol/shared'
import type { ApiClient } from './client'

function getTagPath(tagId: string): string {
  return `/tags/${encodeURIComponent(tagId)}`
}

export async function fetchOwnTags(api: ApiClient, signal: AbortSignal): Promise<Tag[]> {
  return (await api.requestData(tagListSchema, { path: '/tags', signal })).items
}

export function fetchPublicTag(api: ApiClient, tagId: string): Promise<PublicTag> {
  return api.requestData(publicTagSchema, { path: getTagPath(tagId) })
}

export function upsertTag(api: ApiClient, body: SaveTagInput): Promise<Tag> {
  return api.requestData(tagSchema, { method: 'POST', path: '/tags', body })
}

export function deleteTag(api: ApiClient, tagId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', path: getTagPath(tagId) })
}

export async function fetchTagScans(api: ApiClient, tagId: string): Promise<TagScan[]> {
  return (await api.requestData(tagScanListSchema, { path: `${getTagPath(tagId)}/scans` })).items
}

/** Anonymous, as on the finder's page. */
export function createTagScan(
  api: ApiClient,
  tagId: string,
  body: CreateTagScanInput
): Promise<void> {
  return api.sendRequest({ method: 'POST', path: `${getTagPath(tagId)}/scan`, body, token: null })
}

/** Removes the account's tag and lost alerts for `petId`. */
export function revokePet(api: ApiClient, petId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', path: `/pets/${encodeURIComponent(petId)}` })
}
