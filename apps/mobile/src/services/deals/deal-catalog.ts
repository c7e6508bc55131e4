import type { DealFeedback } from '@patiyol/shared'
import { createStore } from 'zustand/vanilla'
import { fetchDealsIfChanged, sendDealFeedback } from '../../api/deals'
import { createSerialQueue } from '../../database/serial-queue'
import { getApiClient } from '../account/session'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordError } from '../crash-reports'
import { readDealCatalog, writeDealCatalog, type DealCatalog } from './deal-catalog-file'
import { reconcileSavedDeals } from './saved-deals'

/** Serializing a long list blocks the JavaScript thread, so the list is drawn first. */
const WRITE_DELAY_MS = 100

interface DealCatalogState {
  /** Undefined until the file has been read; null when no list was ever downloaded. */
  catalog: DealCatalog | null | undefined
}

export const getDealCatalogStore = memoizeByContext(() =>
  createStore<DealCatalogState>(() => ({ catalog: undefined }))
)

const getRefreshQueue = memoizeByContext(createSerialQueue)

/** Reads the cached catalog once. An unreadable one counts as absent, so a refresh replaces it. */
export const loadDealCatalog = memoizeByContext(async context => {
  const catalog = await readDealCatalog(context.platform.files).catch((error: unknown) => {
    recordError(context.platform, error)
    return null
  })
  getDealCatalogStore(context).setState({ catalog })
})

async function revalidateCatalog(context: ServiceContext): Promise<void> {
  const { platform } = context
  await loadDealCatalog(context)
  const store = getDealCatalogStore(context)
  const cachedCatalog = store.getState().catalog
  const appVersion = platform.appInfo.version
  // The schema of another version may have stripped fields that this one reads.
  const etag = cachedCatalog?.appVersion === appVersion ? cachedCatalog.etag : null
  const response = await fetchDealsIfChanged(getApiClient(context), etag)
  // Saved deals from a restored backup can be older than an unchanged list.
  if (!response) return reconcileSavedDeals(context, cachedCatalog?.deals ?? [])

  const catalog = {
    appVersion,
    fetchedAtMs: platform.clock.getTimestampMs(),
    etag: response.etag,
    deals: response.data.items,
  }
  // The list shows at once. Its ETag waits for the file, or a 304 would hide a failed write.
  store.setState({ catalog: { ...catalog, etag: null } })
  await reconcileSavedDeals(context, catalog.deals)
  await new Promise<void>(resolve => setTimeout(resolve, WRITE_DELAY_MS))
  await writeDealCatalog(platform.files, catalog)
  store.setState({ catalog })
}

/** Downloads the list if it has changed, and updates the saved deals from it. Calls are serialized. */
export function refreshDealCatalog(context: ServiceContext): Promise<void> {
  return getRefreshQueue(context)(() => revalidateCatalog(context))
}

/** Shows the deal's new figures ahead of the next refresh. */
export async function submitDealFeedback(
  context: ServiceContext,
  feedback: DealFeedback
): Promise<void> {
  const updatedDeal = await sendDealFeedback(getApiClient(context), feedback)
  getDealCatalogStore(context).setState(({ catalog }) => ({
    catalog: catalog && {
      ...catalog,
      deals: catalog.deals.map(deal => (deal.id === updatedDeal.id ? updatedDeal : deal)),
    },
  }))
}
