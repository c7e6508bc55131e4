import { dehydrate, hydrate, QueryObserver, type QueryClient } from '@tanstack/react-query'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { createQueryClient, purgeServerQueries, SERVER_CACHE_MAX_AGE_MS } from './query-client'
import {
  createServerCachePersister,
  MAX_PERSISTED_BYTE_COUNT,
  serializeServerCache,
} from './server-cache-persister'

const NOW_MS = Date.now()

function createList(itemCount: number) {
  return {
    items: Array.from({ length: itemCount }, (_, id) => ({ id, note: 'ğ🐶'.repeat(150) })),
    isTruncated: false,
  }
}

function createClient(entries: [key: string, value: unknown, ageMs?: number][]) {
  const queryClient = createQueryClient()
  for (const [key, value, ageMs = 0] of entries)
    queryClient.setQueryData(
      ['server', ...key.split('/')],
      { value, fetchedAtMs: NOW_MS },
      { updatedAt: NOW_MS - ageMs }
    )
  return queryClient
}

function toPersistedClient(queryClient: QueryClient) {
  return { timestamp: NOW_MS, buster: '', clientState: dehydrate(queryClient) }
}

function restoreClient(queryClient: QueryClient) {
  const restoredClient = createQueryClient()
  hydrate(
    restoredClient,
    JSON.parse(serializeServerCache(toPersistedClient(queryClient))).clientState
  )
  return restoredClient
}

test('the stored cache never exceeds its limit in UTF-8 bytes', () => {
  fc.assert(
    fc.property(fc.array(fc.noBias(fc.nat(2500)), { minLength: 1, maxLength: 4 }), itemCounts => {
      const queryClient = createClient(
        itemCounts.map((itemCount, index) => [`points/${index}`, createList(itemCount)])
      )
      expect(
        Buffer.byteLength(serializeServerCache(toPersistedClient(queryClient)))
      ).toBeLessThanOrEqual(MAX_PERSISTED_BYTE_COUNT)
    }),
    { numRuns: 10 }
  )
})

test('an oversized list keeps its start and evicts no other resource; an expired one is dropped', () => {
  const queryClient = restoreClient(
    createClient([
      ['points/sxk9', createList(5000)],
      ['clinics', ['open'], 1000],
      ['tags', ['old'], SERVER_CACHE_MAX_AGE_MS],
    ])
  )
  const { value } = queryClient.getQueryData<{ value: ReturnType<typeof createList> }>([
    'server',
    'points',
    'sxk9',
  ])!
  expect(value.items.length).toBeGreaterThan(1900)
  expect(value).toEqual({ ...createList(value.items.length), isTruncated: true })
  expect(queryClient.getQueryData(['server', 'clinics'])).toMatchObject({ value: ['open'] })
  expect(queryClient.getQueryData(['server', 'tags'])).toBeUndefined()
})

test('an unchanged cache is not written again', async () => {
  const storage = { getItem: vi.fn(), setItem: vi.fn(), removeItem: vi.fn() }
  const persister = createServerCachePersister(storage)
  const queryClient = createClient([['clinics', []]])
  await persister.persistClient(toPersistedClient(queryClient))
  await persister.persistClient(toPersistedClient(queryClient))
  expect(storage.setItem).toHaveBeenCalledOnce()
})

test('a purge empties a restored query that a screen still observes', () => {
  const queryClient = restoreClient(
    createClient([
      ['strays', ['exact position']],
      ['tags', ['phone']],
    ])
  )
  const observer = new QueryObserver(queryClient, {
    queryKey: ['server', 'strays'],
    enabled: false,
  })
  const unsubscribe = observer.subscribe(() => undefined)
  purgeServerQueries(queryClient)
  expect(observer.getCurrentResult().data).toBeUndefined()
  expect(dehydrate(queryClient).queries).toEqual([])
  unsubscribe()
})
