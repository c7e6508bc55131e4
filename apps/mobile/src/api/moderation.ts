import {
  authorBlockListSchema,
  authorBlockSchema,
  type AuthorBlock,
  type CreateReportInput,
  type ItemReference,
} from '@patiyol/shared'
import type { ApiClient } from './client'

export function createReport(api: ApiClient, body: CreateReportInput): Promise<void> {
  return api.sendRequest({ method: 'POST', path: '/reports', body })
}

export function createBlock(api: ApiClient, body: ItemReference): Promise<AuthorBlock> {
  return api.requestData(authorBlockSchema, { method: 'POST', path: '/blocks', body })
}

export async function fetchBlocks(api: ApiClient): Promise<AuthorBlock[]> {
  return (await api.requestData(authorBlockListSchema, { path: '/blocks' })).items
}

export function deleteBlock(api: ApiClient, blockId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', path: `/blocks/${blockId}` })
}
