import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest'
import { startTestBackend } from '../../../../../dev/backend/start-test-backend'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { createBulkDealCsv } from '../../../../../dev/samples/deals'
import { setDealsPaused } from '../../../../backend/src/services/deals/deal-administration'
import { importDeals } from '../../../../backend/src/services/deals/deal-import'
import { selectSavedDeals } from '../../database/repositories/deals'
import { getApiClient } from '../account/session'
import { syncNotifications } from '../notifications/sync-notifications'
import { updateSettings } from '../settings/settings'
import { copyDealCode } from './copy-deal-code'
import { getDealCatalogStore, loadDealCatalog, refreshDealCatalog } from './deal-catalog'
import { DEAL_CATALOG_FILE } from './deal-catalog-file'
import { startDealSync } from './deal-sync'
import { removeSavedDeal, saveDeal } from './saved-deals'

const NOW_MS = Date.parse('2027-03-10T07:00:00Z')

let backend

const importCsv = csv =>
  importDeals(backend.context.database, Buffer.from(csv), { isDryRun: false })
const importDeal = expiresAt =>
  importCsv(`partner,category,code,description,expires_at\nShop,food,MAMA3,3 al 2 öde,${expiresAt}`)
const setPaused = isPaused => setDealsPaused(backend.context, { partner: 'Shop' }, isPaused)
const getCatalog = context => getDealCatalogStore(context).getState().catalog

async function launchWithCatalog(options = {}) {
  const app = await createSeededPlatform({ apiUrl: backend.url, timestampMs: NOW_MS, ...options })
  await refreshDealCatalog(app.context)
  return { ...app, deal: getCatalog(app.context).deals[0] }
}

async function loadCachedDeals({ directory }) {
  const { context } = await createSeededPlatform({ directory, isOnline: false })
  await loadDealCatalog(context)
  return getCatalog(context).deals
}

async function listReminderTimes(context) {
  await syncNotifications(context)
  const pending = await context.platform.notifications.listPending()
  return pending.map(({ timestampMs }) => new Date(timestampMs).toISOString())
}

beforeAll(async () => {
  backend = await startTestBackend({ clock: { getTimestampMs: () => NOW_MS } })
})
beforeEach(async () => {
  await backend.clearData()
  await importDeal('2027-03-20')
})
afterEach(disposeFakePlatforms)
afterAll(() => backend.stop())

describe('refreshDealCatalog', () => {
  it('keeps the cached list on a 304, after a relaunch too, and replaces it after a change', async () => {
    const { directory } = (await launchWithCatalog()).platform
    const { context } = await createSeededPlatform({ directory })
    const request = vi.spyOn(getApiClient(context), 'requestIfChanged')
    const write = vi.spyOn(context.platform.files, 'writeFile')

    await refreshDealCatalog(context)
    expect(request).toHaveLastResolvedWith(null)
    expect(write).not.toHaveBeenCalled()
    expect(getCatalog(context).deals).toMatchObject([{ code: 'MAMA3' }])

    await importDeal('2027-04-01')
    await refreshDealCatalog(context)
    expect(getCatalog(context).deals).toMatchObject([{ expiresAt: '2027-04-01' }])
  })

  it('downloads the list again after an app update', async () => {
    const { context, platform } = await launchWithCatalog()
    const request = vi.spyOn(getApiClient(context), 'requestIfChanged')
    platform.appInfo = { ...platform.appInfo, version: '99.0.0' }
    await refreshDealCatalog(context)
    expect(request).toHaveLastResolvedWith(expect.objectContaining({ etag: expect.any(String) }))
  })

  it('shows a list that it failed to cache, and caches it on the next refresh', async () => {
    const { context, platform } = await launchWithCatalog()
    await importDeal('2027-04-01')
    vi.spyOn(platform.files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'))

    await expect(refreshDealCatalog(context)).rejects.toThrow()
    expect(getCatalog(context).deals).toMatchObject([{ expiresAt: '2027-04-01' }])

    await refreshDealCatalog(context)
    expect(await loadCachedDeals(platform)).toMatchObject([{ expiresAt: '2027-04-01' }])
  })

  it('replaces a truncated file, without a SQLite write', async () => {
    const { platform } = await launchWithCatalog()
    const json = await platform.files.readText(DEAL_CATALOG_FILE)
    await platform.files.writeFile(DEAL_CATALOG_FILE, json.slice(0, -10))
    const { context } = await createSeededPlatform({ directory: platform.directory })
    const write = vi.spyOn(context.database, 'write')

    await refreshDealCatalog(context)
    expect(await loadCachedDeals(platform)).toMatchObject([{ code: 'MAMA3' }])
    expect(write).not.toHaveBeenCalled()
  })

  it('reads back 2,000 deals of more than 2 MiB offline', async () => {
    await backend.clearData()
    await importCsv(
      createBulkDealCsv(2000, '2027-03-10').replaceAll('Stoklarla', 'Koşul. '.repeat(100))
    )
    const { platform } = await launchWithCatalog({ os: 'android' })

    const deals = await loadCachedDeals(platform)
    expect(deals).toHaveLength(2000)
    expect(JSON.stringify(deals).length).toBeGreaterThan(2 * 2 ** 20)
  })

  it('does not mark a saved deal as withdrawn when the request fails', async () => {
    const { context, platform, deal } = await launchWithCatalog()
    await saveDeal(context, { deal })
    platform.controls.setOnline(false)

    await expect(refreshDealCatalog(context)).rejects.toMatchObject({ code: 'offline' })
    expect(await context.database.read(selectSavedDeals)).toMatchObject([{ isWithdrawn: false }])
    expect(getCatalog(context).deals).toEqual([deal])
  })
})

describe('deal reminders', () => {
  it('are pending only while requested for a saved, unused deal', async () => {
    const { context, deal } = await launchWithCatalog()
    await saveDeal(context, { deal })
    expect(await listReminderTimes(context)).toEqual([])
    await saveDeal(context, { deal, isReminderEnabled: true })
    expect(await listReminderTimes(context)).toEqual(['2027-03-18T09:00:00.000Z'])
    await saveDeal(context, { deal, usedAt: NOW_MS })
    expect(await listReminderTimes(context)).toEqual([])
    await saveDeal(context, { deal, usedAt: null })
    expect(await listReminderTimes(context)).toHaveLength(1)
    await removeSavedDeal(context, deal.id)
    expect(await listReminderTimes(context)).toEqual([])
  })

  it('use the time zone and language of the phone', async () => {
    const { context, platform, deal } = await launchWithCatalog({
      timeZone: 'America/New_York',
      language: 'tr',
    })
    await saveDeal(context, { deal, isReminderEnabled: true })
    expect(await listReminderTimes(context)).toEqual(['2027-03-18T16:00:00.000Z'])
    expect(await platform.notifications.listPending()).toMatchObject([
      {
        body: 'Shop · 3 al 2 öde\nSon gün: 20 Mar Cts',
        data: { url: `patiyol://deals/${deal.id}` },
      },
    ])
  })

  it('follow a deal that is extended, paused and resumed', async () => {
    const { context, deal } = await launchWithCatalog()
    await saveDeal(context, { deal, isReminderEnabled: true })
    for (const [changeDeal, expected] of [
      [() => importDeal('2027-04-01'), ['2027-03-30T09:00:00.000Z']],
      [() => setPaused(true), []],
      [() => setPaused(false), ['2027-03-30T09:00:00.000Z']],
    ]) {
      await changeDeal()
      await refreshDealCatalog(context)
      expect(await listReminderTimes(context)).toEqual(expected)
    }
  })

  it('are the only reason to refresh a cached catalog outside the deal screens', async () => {
    const { context, platform, deal } = await launchWithCatalog()
    const request = vi.spyOn(getApiClient(context), 'requestIfChanged')
    startDealSync(context)
    await saveDeal(context, { deal, isReminderEnabled: true })
    await setPaused(true)
    expect(request).not.toHaveBeenCalled()

    platform.controls.setForeground(false)
    platform.controls.setForeground(true)
    await expect.poll(() => listReminderTimes(context), { timeout: 15_000 }).toEqual([])
  })
})

it('downloads the first catalog after onboarding', async () => {
  const { context } = await createSeededPlatform({
    apiUrl: backend.url,
    timestampMs: NOW_MS,
    isOnboarded: false,
  })
  startDealSync(context)
  await updateSettings(context, { isOnboarded: true })
  await expect.poll(() => getCatalog(context)?.etag, { timeout: 15_000 }).toBeTruthy()
  expect(await loadCachedDeals(context.platform)).toMatchObject([{ code: 'MAMA3' }])
})

it('copies a code offline without an error', async () => {
  const { context, platform, deal } = await launchWithCatalog()
  platform.controls.setOnline(false)
  await copyDealCode(context, deal)
  expect(platform.controls.getState().clipboardText).toBe('MAMA3')
  expect(platform.controls.getRecordings()).toMatchObject({ haptics: ['success'], crashes: [] })
})
