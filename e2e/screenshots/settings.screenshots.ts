import { readFile } from 'node:fs/promises'
import { test } from '../support/account'
import { publishPoint } from '../support/map'
import { createScreenDriver } from './support/screen-driver'

const url = 'patiyol://settings'

test('preferences', async ({ launchApp }) => {
  const app = await createScreenDriver(launchApp({ url, os: 'android', hasSampleData: true }))
  await app.captureState('settings', 'settings.appearance')
  await app.pressControls('settings.sound')
  await app.captureState('sounds', 'notifications.soundPacks.chime')
  await app.pressControls('common.close', 'settings.walkerWeight')
  await app.fillField('settings.walkerWeightField', '2')
  await app.pressControls('common.save')
  await app.captureState('weight-error', 'settings.invalidWalkerWeight')
  await app.pressControls('common.close', 'notifications.status.title')
  await app.captureState('notifications', 'notifications.status.upcoming')
  await app.device.setForeground(false)
  await app.device.setNotificationPermission('denied')
  await app.device.setForeground(true)
  await app.captureState('notifications-off', 'notifications.status.offDetail')
  await app.pressControls('common.back', 'settings.about.title')
  await app.captureState('about', 'settings.about.sources')
  await app.pressControls('settings.about.licenses', /^@babel\/runtime$/)
  await app.captureState('licence', /Permission is hereby granted/)
  await app.pressControls('common.close')
  await app.captureState('licences', 'settings.about.licenses')
})

test('backup', async ({ launchApp }) => {
  const app = await createScreenDriver(launchApp({ url: `${url}/backup`, hasSampleData: true }))
  const pickBackup = (buffer: Buffer) =>
    app.pickFiles(() => app.pressControls('backup.pick'), {
      name: 'records.patiyol',
      mimeType: 'application/octet-stream',
      buffer,
    })
  await app.captureState('backup', 'backup.introduction.title')
  const download = app.page.waitForEvent('download')
  await app.pressControls('backup.create')
  const bytes = await readFile(await (await download).path())
  await pickBackup(bytes.subarray(0, 3000))
  await app.captureState('backup-damaged', 'backup.errors.damaged')
  await pickBackup(bytes)
  await app.captureState('backup-contents', 'backup.contents.title')
  await app.pressControls('backup.restore')
  await app.captureState('backup-confirm', 'backup.confirm.title')
})

test('sign-in', async ({ backend, launchGuest }) => {
  const email = 'neighbourhood.cat.caregiver@mail.example.com'
  const app = await createScreenDriver(launchGuest({ url }))
  await app.pressControls('account.signIn.title')
  await app.captureState('sign-in', 'account.signIn.intro')
  await app.fillField('account.signIn.email', email)
  await app.device.setOnline(false)
  await app.pressControls('account.signIn.sendCode')
  await app.captureState('sign-in-offline', 'account.errors.offline')
  await app.device.setOnline(true)
  await app.pressControls('account.signIn.sendCode')
  await app.captureState('sign-in-code', 'account.signIn.codeSent')
  await app.pressControls('account.signIn.title')
  await app.captureState('sign-in-code-error', 'account.signIn.codeIncomplete')
  await app.fillField('account.signIn.code', backend.getSignInCode(email))
  await app.captureState('sign-in-alerts', 'account.alerts.question')
  await app.pressControls('common.notNow', 'account.blocks.title')
  await app.captureState('blocks-empty', 'account.blocks.emptyTitle')
})

test('account', async ({ backend, launchUser }) => {
  const app = await createScreenDriver(
    launchUser({ url, email: 'owner@example.com', notificationPermission: 'denied' })
  )
  await app.captureState('account', 'account.alerts.blocked')
  for (const action of ['signOut', 'deletion']) {
    await app.pressControls(`account.${action}.title`)
    await app.captureState(`account-${action.toLowerCase()}`, `account.${action}.message`)
    await app.pressControls('common.cancel')
  }
  const { id } = await publishPoint(backend, [0, 0], { kind: 'hazard', hazardType: 'glass' })
  const body = { itemKind: 'hazard', itemId: id }
  await backend.sendRequest('POST /blocks', { token: app.user.token, body })
  await app.pressControls('account.blocks.title')
  await app.captureState('blocks', 'account.blocks.unblock')
  await app.openPath('notifications')
  await app.device.setForeground(false)
  await app.device.setNotificationPermission('granted')
  await app.device.setForeground(true)
  await app.captureState('notifications-empty', 'notifications.status.nothingPlanned')
})
