import type { Deal } from '@patiyol/shared'
import type { FileLocation, FileStore } from '../../platform/files'

/**
 * The catalog can exceed the 2 MiB that AsyncStorage reads back on Android, and writing it to SQLite
 * would delay every query behind it.
 */
export const DEAL_CATALOG_FILE: FileLocation = { root: 'documents', path: 'deals/catalog.json' }

/** The last `GET /deals` response. */
export interface DealCatalog {
  etag: string | null
  appVersion: string
  fetchedAtMs: number
  deals: Deal[]
}

export async function hasDealCatalog(files: FileStore): Promise<boolean> {
  return (await files.getUri(DEAL_CATALOG_FILE)) !== null
}

/** Rejects when an interrupted write has left incomplete JSON. */
export async function readDealCatalog(files: FileStore): Promise<DealCatalog | null> {
  if (!(await hasDealCatalog(files))) return null
  return JSON.parse(await files.readText(DEAL_CATALOG_FILE)) as DealCatalog
}

export function writeDealCatalog(files: FileStore, catalog: DealCatalog): Promise<void> {
  return files.writeFile(DEAL_CATALOG_FILE, JSON.stringify(catalog))
}
