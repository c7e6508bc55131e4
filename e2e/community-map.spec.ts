import { DAY_MS, HOUR_MS } from '@patiyol/shared'
import path from 'node:path'
import { completeSignIn, expect, expectAccessible, getVisibleText, test } from './support/account'
import { getButton, MAP_URL, publishPoint } from './support/map'

const PHOTO_PATH = path.join(__dirname, '../apps/mobile/assets/images/icon.png')

test('acceptance 10: a bowl that another user marks empty shows so on both maps', async ({
  backend,
  launchUser,
}) => {
  const [{ page: feeder }, { page: neighbour }] = await Promise.all([
    launchUser({ url: MAP_URL }),
    launchUser({ url: MAP_URL }),
  ])
  await getButton(feeder, 'Add').click()
  await getButton(feeder, 'Food or water bowl').click()
  await feeder.getByRole('radio', { name: 'Water' }).click()
  await expectAccessible(feeder)
  await getButton(feeder, 'Add to the map').click()
  for (const page of [feeder, neighbour]) await getButton(page, 'Water bowl, Fresh').click()

  // The next event in the cell makes both phones read the older time.
  await backend.context.database.$client.query(
    "update points set bowl_status_at = now() - interval '200 minutes'"
  )
  await publishPoint(backend, [150, 0], { kind: 'shelter' })
  for (const page of [feeder, neighbour])
    await expect(getVisibleText(page, 'Fresh, 3 h ago')).toBeVisible()

  await getButton(neighbour, 'Mark empty').click()
  for (const page of [feeder, neighbour]) {
    await expect(getButton(page, 'Water bowl, Empty')).toBeVisible()
    await expect(getVisibleText(page, 'Empty, just now')).toBeVisible()
    await expect(getButton(page, 'Shelter')).toBeVisible()
  }
})

test('acceptance 11: offline, the map shows cached pins and a banner, and Add is disabled', async ({
  backend,
  launchGuest,
}) => {
  const hazard = await publishPoint(backend, [100, 100], { kind: 'hazard', hazardType: 'glass' })
  await publishPoint(backend, [-200, -100], { kind: 'bowl', bowlStatus: 'fresh' })
  const { page, device, reloadApp, longPressMap } = await launchGuest({ url: MAP_URL })
  await expect
    .poll(async () => JSON.stringify((await device.getState()).cacheItems))
    .toContain(hazard.id)

  await device.setOnline(false)
  await device.advanceClock(2.5 * HOUR_MS)
  await reloadApp()
  await page.getByRole('tab', { name: 'Map' }).click()
  await expect(getButton(page, 'Broken glass')).toBeVisible()
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible()
  await expect(getVisibleText(page, 'Last updated 2 h ago')).toBeVisible()
  await expect(getButton(page, 'Add')).toBeDisabled()
  await longPressMap({ x: 60, y: 560 })
  await expect(getVisibleText(page, 'Connect and try again')).toBeVisible()
  await expect(page.getByRole('dialog', { name: 'Add to the map' })).toBeHidden()

  await getButton(page, 'Nearby hazards').click()
  await expect(getButton(page, /^Broken glass.*140 m$/)).toBeVisible()
  await expectAccessible(page)
  await getButton(page, /^Broken glass.*140 m$/).click()
  await expect(getButton(page, 'Still there')).toBeDisabled()
  await expectAccessible(page)
  await getButton(page, 'Show on the map').click()

  await expect(getButton(page, 'Broken glass')).toBeVisible()
  await device.advanceClock(7 * DAY_MS)
  await expect(getButton(page, 'Broken glass')).toBeHidden()
  await expect(getButton(page, 'Food bowl, Fresh')).toBeVisible()
})

test('a poison report survives sign-in and a failed upload, and reaches a neighbour live', async ({
  backend,
  launchGuest,
  launchUser,
}) => {
  const [{ page, longPressMap, pickFiles }, neighbour] = await Promise.all([
    launchGuest({ url: MAP_URL }),
    launchUser({ url: MAP_URL }),
  ])
  await expect(getVisibleText(page, 'No reports of hazards here')).toBeVisible()
  await longPressMap({ x: 120, y: 300 })
  await expect(getButton(page, 'Poison')).toBeInViewport()
  await expectAccessible(page)
  await getButton(page, 'Poison').click()
  await page.getByLabel('Note (optional)').fill('Meat with <b>blue</b> pellets')
  await pickFiles(() => getButton(page, 'Add a photo').click(), PHOTO_PATH)
  await expect(getButton(page, 'Remove photo 1')).toBeVisible()
  await expectAccessible(page)

  await page.route('**/media', route => route.abort(), { times: 1 })
  await getButton(page, 'Send report').click()
  await completeSignIn(page, backend)
  await expect(getVisibleText(page, /Couldn’t reach Patiyol.*saved as a draft/)).toBeVisible()
  await getButton(page, 'Send report').click()
  await expect(getButton(page, 'Suspected poison')).toBeVisible()
  await expect(getVisibleText(page, '1 report to send')).toBeHidden()
  await getButton(page, 'Suspected poison').click()

  await getButton(neighbour.page, 'Suspected poison').click()
  await expect(getVisibleText(neighbour.page, 'Meat with <b>blue</b> pellets')).toBeVisible()
  await expect(getVisibleText(neighbour.page, 'call a vet at once')).toBeVisible()
  await expect(neighbour.page.getByAltText('Photo: Suspected poison')).not.toHaveJSProperty(
    'naturalWidth',
    0
  )
  await expectAccessible(neighbour.page)
  await getButton(neighbour.page, 'Still there').click()
  await expect(getVisibleText(page, '1 confirmed, just now')).toBeVisible()
  for (const name of ['It’s gone', 'Undo']) await getButton(page, name).click()
  await expect(getVisibleText(page, /You said it’s gone|You confirmed it/)).toBeHidden()
  await getButton(page, 'It’s gone').click()
  await expect(getVisibleText(neighbour.page, 'Reported gone')).toBeVisible()

  await getButton(neighbour.page, 'More').click()
  await getButton(neighbour.page, 'Share this warning').click()
  await expect
    .poll(async () => (await neighbour.device.getRecordings()).sharedTexts)
    .toEqual([
      expect.stringMatching(/^Suspected poison.*pellets\nhttps:.*query=40\.98\d+%2C29\.02/s),
    ])

  const { pushToken } = await neighbour.device.getState()
  await expect.poll(() => backend.pushSender.messages.map(push => push.token)).toEqual([pushToken])
  await neighbour.device.openDeepLink(backend.pushSender.messages[0]!.payload.data.url)
  await expect(neighbour.page.getByRole('heading', { name: 'Hazard report' })).toBeVisible()
  await getButton(neighbour.page, 'It’s gone').click()
  await expect(getButton(page, 'Suspected poison')).toBeHidden()
})

test('an offline guest is warned once on a walk, and sends a draft afterwards', async ({
  backend,
  launchGuest,
}) => {
  // The rectangle starts and ends beside this hazard, so the walker approaches it twice.
  await publishPoint(backend, [40, 40], { kind: 'hazard', hazardType: 'glass' })
  const { page, device } = await launchGuest({ pets: [{}], url: 'patiyol://walk' })
  await getButton(page, 'Start walk').click()
  await expect(getButton(page, 'Broken glass')).toBeVisible()
  await expect.poll(async () => (await device.getState()).tracking).not.toBeNull()

  await device.setOnline(false)
  await device.setPosition((await device.getState()).position)
  await expect(getVisibleText(page, 'Broken glass reported 60 m away')).toBeVisible()
  await device.replayRoute('rectangle')
  const { utterances, haptics } = await device.getRecordings()
  expect(
    utterances.filter(utterance => utterance.isUrgent).map(utterance => utterance.text)
  ).toEqual(['Careful! Broken glass reported 60 metres away. Watch their paws.'])
  expect(haptics.filter(kind => kind === 'warning')).toHaveLength(1)

  await getButton(page, 'Report a hazard').click()
  await getButton(page, 'Pesticide').click()
  await getButton(page, 'Save as draft').click()
  await getButton(page, 'End').click()
  await getButton(page, 'End walk').click()

  await device.setOnline(true)
  await getButton(page, 'Still there').click()
  await completeSignIn(page, backend)
  await expect(getVisibleText(page, 'You confirmed it')).toBeVisible()
  await expectAccessible(page)
  await publishPoint(backend, [20, 0], { kind: 'hazard', hazardType: 'pesticide' })
  await getButton(page, /^Pesticide spraying.*tap to send/).click()
  await getButton(page, 'Send report').click()
  await expect(getVisibleText(page, 'already reported within 30 m of your pin')).toBeVisible()
  await getButton(page, 'Yes, confirm it').click()
  await expect(getVisibleText(page, 'Hazards you passed')).toBeVisible()
  await expect(getVisibleText(page, 'Unsent reports')).toBeHidden()
  const { rows } = await backend.context.database.$client.query(
    'select confirmation_count from points'
  )
  expect(rows).toEqual([{ confirmation_count: 1 }, { confirmation_count: 1 }])
})

test('the reporter edits through an expired session, retracts and exceeds the quota; an author is reported and blocked', async ({
  backend,
  launchUser,
}) => {
  await publishPoint(backend, [200, 200], { kind: 'shelter', note: 'Buy followers' })
  const { page, user } = await launchUser({ url: MAP_URL })
  await expect(getButton(page, 'Shelter')).toBeVisible()
  for (const name of ['Add', 'Glass', 'Send report', 'Broken glass', 'More', 'Edit'])
    await getButton(page, name).click()

  await page.getByLabel('Note (optional)').fill('By the steps')
  await backend.context.database.$client.query('delete from sessions')
  await getButton(page, 'Save').click()
  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible()
  await getButton(page, 'Save').click()
  await completeSignIn(page, backend, user.email, null)
  await expect(page.getByRole('dialog', { name: 'Broken glass' })).toContainText('By the steps')

  for (const name of ['More', 'Retract report']) await getButton(page, name).click()
  await getButton(page.getByRole('alertdialog'), 'Retract report').click()
  await expect(getButton(page, 'Broken glass')).toBeHidden()

  await backend.context.database.$client.query(
    "update rate_limits set points = 1000 where key like 'points:%'"
  )
  for (const name of ['Add', 'Glass', 'Send report']) await getButton(page, name).click()
  await expect(getVisibleText(page, /today’s limit.*saved as a draft/)).toBeVisible()
  await getButton(page, 'Close').click()

  for (const name of ['Shelter', 'More', 'Report to moderators'])
    await getButton(page, name).click()
  await page.getByRole('radio', { name: 'Spam or advert' }).click()
  await expectAccessible(page)
  for (const name of ['Send to moderators', 'More', 'Block the author', 'Block'])
    await getButton(page, name).click()
  await expect(getButton(page, 'Shelter')).toBeHidden()
  expect((await backend.context.database.$client.query('select reason from reports')).rows).toEqual(
    [{ reason: 'spam' }]
  )
})
