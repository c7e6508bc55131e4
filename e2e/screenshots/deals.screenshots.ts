import { saveDeal } from '@patiyol/mobile/src/services/deals/saved-deals'
import type { Route } from '@playwright/test'
import { createSampleDeal } from '../../dev/samples/deals'
import { test } from '../support/account'
import { createScreenDriver, UNKNOWN_ID } from './support/screen-driver'

const url = 'patiyol://deals'

test('no deals', async ({ backend, launchGuest }) => {
  const app = await createScreenDriver(launchGuest({ url, isOnline: false }))
  await app.captureState('offline', 'account.offline.loadsLater')
  const pendingRoutes: Route[] = []
  await app.page.route(`${backend.url}/deals`, route => void pendingRoutes.push(route))
  await app.device.setOnline(true)
  await app.captureState('loading', 'common.loading')
  await app.page.route(`${backend.url}/deals`, route => route.abort())
  await Promise.all(pendingRoutes.map(route => route.abort()))
  await app.captureState('error', 'account.errors.unreachable')
  await app.page.unrouteAll()
  await app.pressControls('common.retry')
  await app.captureState('empty', 'deals.empty.title')
  await app.pressControls('deals.saved.title')
  await app.captureState('saved-empty', 'deals.saved.emptyTitle')
  await app.openPath(`deals/${UNKNOWN_ID}`)
  await app.captureState('detail-missing', 'deals.notFound.title')
})

test('published deals', async ({ backend, launchUser }) => {
  await backend.seedSamples()
  const app = await createScreenDriver(
    launchUser({
      url,
      pets: [{}, { name: 'Pamuk', species: 'cat' }],
      async seed(context) {
        for (const expiresAt of ['2026-01-31', '2099-01-31']) {
          await saveDeal(context, { deal: createSampleDeal({ code: expiresAt, expiresAt }) })
        }
      },
    })
  )
  await app.captureState('list', /^YAVRU20$/)
  await app.pressControls('deals.city.selected')
  await app.captureState('city', 'deals.city.hint')
  await app.pressControls('common.close', 'deals.search.open')
  await app.fillField('deals.search.open', 'akvaryum')
  await app.captureState('no-matches', 'deals.noMatches.title')
  await app.pressControls('deals.noMatches.action', /^Sample Pet Shop/)
  await app.captureState('detail-online', 'deals.code.copyAndOpen')
  await app.pressControls('common.back', /^Sample Groomer/, 'deals.saved.addLabel')
  await app.captureState('detail-saved', 'deals.saved.added')
  await app.pressControls('deals.saved.remind', 'deals.feedback.yes')
  await app.captureState('detail-answered', 'deals.feedback.answeredYes')
  await app.pressControls('deals.code.showAtTill')
  await app.captureState('code', 'deals.code.qrLabel')
  await app.pressControls('common.done', 'common.back', 'deals.saved.title')
  await app.captureState('saved', 'deals.saved.groups.available')
  await app.pressControls(/^Sample Pet Shop/)
  await app.captureState('detail-unavailable', 'deals.terms.title')
  await app.openPath('deals')
  await app.device.setOnline(false)
  await app.captureState('list-offline', 'account.offline.age')
})

test('saved deals, offline', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({
      url: 'patiyol://saved-deals',
      async seed(context) {
        await saveDeal(context, { deal: createSampleDeal({ code: 'MAMA3' }) })
        await saveDeal(context, { deal: createSampleDeal({ startsAt: '2027-03-20' }) })
      },
    })
  )
  await app.openPath('deals/YAVRU20')
  await app.captureState('detail-upcoming', 'deals.unavailable.upcoming.title')
  await app.openPath('deals/MAMA3')
  await app.pressControls('deals.options.used')
  await app.captureState('detail-used-offline', 'deals.feedback.offlineHint')
  await app.pressControls('common.back')
  await app.captureState('saved-used', 'deals.saved.groups.used')
})
