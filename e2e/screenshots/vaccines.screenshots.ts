import { recordDoses } from '@patiyol/mobile/src/services/vaccines/dose-records'
import { applyProtocol } from '@patiyol/mobile/src/services/vaccines/vaccine-items'
import { test } from '../support/fixtures'
import { createScreenDriver, LONG_NAME, UNKNOWN_ID } from './support/screen-driver'

const url = 'patiyol://health'

test('a new schedule', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({
      url,
      pets: [{ name: LONG_NAME, species: 'cat' }],
      notificationPermission: 'denied',
    })
  )
  await app.captureState('empty', 'vaccines.empty.title')
  await app.pressControls('vaccines.sections.history')
  await app.captureState('history-empty', 'vaccines.history.emptyTitle')
  await app.pressControls('vaccines.history.emptyAction', 'vaccines.applyProtocol')
  await app.captureState('protocol', 'vaccines.protocol.isYoungHint')
  await app.pressControls('vaccines.protocol.ageGroups.young', 'vaccines.applyProtocol')
  await app.captureState('protocol-errors', 'common.validation.summary')
  await app.pressControls('vaccines.protocol.ageGroups.adult', 'vaccines.applyProtocol')
  await app.captureState('list-new', 'vaccines.booklet.prompt')
  await app.pressControls('vaccines.items.hcpch.name')
  await app.captureState('detail-unknown-age', 'vaccines.detail.unknownAge')
  await app.pressControls('vaccines.markDone')
  await app.captureState('dose-booster', 'vaccines.record.isBooster')
  await app.pressControls('common.close', 'common.back', 'vaccines.booklet.prompt')
  await app.findControl('common.chooseDate').first().click()
  await app.pickDateTime('2026-06-01')
  await app.captureState('booklet', 'vaccines.booklet.earlierDoses')
})

test('a schedule with history', async ({ launchApp }) => {
  const app = await createScreenDriver(launchApp({ url, hasSampleData: true }))
  await app.captureState('list', 'vaccines.groups.attention')
  await app.pressControls('exportFiles.title')
  await app.captureState('export', 'exportFiles.pdf.action')
  await app.pressControls('common.close', 'vaccines.add.title')
  await app.captureState('add', 'vaccines.add.visit')
  await app.pressControls('vaccines.add.visit', 'common.save')
  await app.captureState('visit-errors', 'vaccines.validation.chooseItem')
  await app.pressControls('common.close', 'vaccines.add.title', 'vaccines.add.custom')
  await app.pressControls('vaccines.form.customModes.interval')
  await app.captureState('custom', 'vaccines.form.intervalCount')
  await app.fillField('vaccines.form.name', 'Coronavirus')
  await app.fillField('vaccines.form.intervalCount', '12')
  await app.pressControls('common.save', 'vaccines.items.dhppi.name')
  await app.captureState('detail', 'vaccines.detail.timeline')
  await app.pressControls('vaccines.actions.changeInterval', 'vaccines.form.protocolModes.interval')
  await app.captureState('interval', 'vaccines.form.boosterWeeks')
  await app.pressControls('common.close', 'common.discard.confirm', 'vaccines.markDone')
  await app.captureState('dose', 'vaccines.record.givenDate')
  await app.pressControls('common.save')
  await app.captureState('dose-saved', 'vaccines.record.saved_one')
  await app.pressControls('vaccines.actions.stop')
  await app.captureState('detail-stopped', 'vaccines.actions.resume')
  await app.pressControls('vaccines.actions.delete')
  await app.captureState('detail-delete', 'vaccines.actions.deleteTitle')
  await app.pressControls('common.cancel', 'common.back', /^Pamuk$/, 'vaccines.sections.history')
  await app.captureState('history', /A3960/)
  await app.pressControls(/A3960/)
  await app.captureState('dose-edit', 'vaccines.record.delete')
  await app.openPath(`vaccines/${UNKNOWN_ID}`)
  await app.captureState('detail-missing', 'vaccines.missing.message')
})

test('doses that do not count', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({
      url,
      pets: [{ birthDate: '2026-10-01' }],
      async seed(context, { pets: [pet] }) {
        const items = await applyProtocol(context, { pet, protocolKeys: ['dhppi', 'lyme'] })
        await recordDoses(context, [
          { itemId: items[0].id, givenDate: '2027-03-01' },
          { itemId: items[0].id, givenDate: '2027-03-06' },
          { itemId: items[1].id, givenDate: '2027-01-05' },
        ])
      },
    })
  )
  await app.captureState('list-invalid-dose', 'vaccines.status.invalid')
  await app.pressControls('vaccines.items.lyme.name')
  await app.captureState('detail-restart', 'vaccines.detail.restartDetail')
  await app.pressControls('common.back', 'vaccines.items.dhppi.name')
  await app.captureState('detail-invalid-dose', 'vaccines.dose.notBeforeDetail')
  await app.pressControls('vaccines.markDone')
  await app.captureState('dose-too-early', 'vaccines.dose.tooEarly')
})

test('a puppy of estimated age, and an adult rabbit', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({
      url,
      pets: [
        { birthDate: '2026-12-01', isBirthDateEstimated: true },
        { name: 'Boncuk', species: 'rabbit', birthDate: '2024-03-10' },
      ],
      seed: (context, { pets }) =>
        applyProtocol(context, { pet: pets[0], protocolKeys: ['dhppi'] }),
    })
  )
  await app.pressControls('vaccines.add.title', 'vaccines.add.protocolDetail')
  await app.captureState('protocol-dog', 'vaccines.protocol.added')
  await app.pressControls('common.close', 'vaccines.booklet.prompt', 'common.chooseDate')
  await app.pickDateTime('2027-03-01')
  await app.pressControls('vaccines.booklet.addEarlierDate')
  await app.captureState('booklet-puppy', 'vaccines.booklet.earlierDatesHint')
  await app.pressControls('vaccines.booklet.save', /^Boncuk$/, 'vaccines.applyProtocol')
  await app.captureState('protocol-rabbit', 'vaccines.items.myxo-rhd.name')
  await app.pressControls('vaccines.applyProtocol', 'common.tabs.Pets')
  await app.captureState('home-birthday', 'vaccines.markDone')
})
