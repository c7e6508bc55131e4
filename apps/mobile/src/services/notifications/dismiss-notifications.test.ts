import { afterEach, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createReminderScenario } from '../../../test/reminder-scenario'
import { snoozeOccurrence } from '../reminders/occurrence-log'
import { deleteReminder } from '../reminders/save-reminder'
import { recordDoses } from '../vaccines/dose-records'
import { addCustomVaccine } from '../vaccines/vaccine-items'
import { syncNotifications } from './sync-notifications'

afterEach(disposeFakePlatforms)

async function listPresentedSubjects({ context, platform }) {
  await syncNotifications(context)
  return (await platform.notifications.listPresented()).map(
    ({ data, title }) => data.scheduledAt?.slice(5) ?? title
  )
}

test.each([
  ['given', scenario => scenario.logDose('03-10T08:00')],
  ['skipped', scenario => scenario.skipDose('03-10T08:00')],
  ['paused', scenario => scenario.setPaused(true)],
  ['deleted', ({ context, reminderId }) => deleteReminder(context, reminderId)],
])('a dose that is %s in the app leaves the tray, with its snooze', async (_name, applyChange) => {
  const scenario = await createReminderScenario()
  await scenario.setTime('03-10T08:01')
  await snoozeOccurrence(scenario.context, {
    reminderId: scenario.reminderId,
    scheduledAt: '2027-03-10T08:00',
  })
  await scenario.setTime('03-10T08:20')
  expect(await listPresentedSubjects(scenario)).toEqual(['03-10T08:00', '03-10T08:00'])
  await applyChange(scenario)
  expect(await listPresentedSubjects(scenario)).toEqual([])
})

test('a missed dose stays in the tray until a later one is given', async () => {
  const scenario = await createReminderScenario()
  await scenario.setTime('03-10T20:01')
  await scenario.skipDose('03-11T08:00')
  expect(await listPresentedSubjects(scenario)).toEqual(['03-10T08:00', '03-10T20:00'])
  await scenario.logDose('03-10T20:00')
  expect(await listPresentedSubjects(scenario)).toEqual([])
})

test('backdating a missed dose keeps the notification of the due one', async () => {
  const scenario = await createReminderScenario()
  await scenario.setTime('03-10T20:01')
  await scenario.logDose('03-10T08:00', '03-10T08:00')
  expect(await listPresentedSubjects(scenario)).toEqual(['03-10T20:00'])
})

test('a vaccine notification stays while overdue and leaves once the dose is recorded', async () => {
  const scenario = await createReminderScenario()
  const { context, petId } = scenario
  await scenario.setPaused(true)
  const itemId = await addCustomVaccine(context, {
    petId,
    customName: 'Worming',
    startDate: '2027-03-10',
  })
  await scenario.setTime('03-12T10:00')
  expect(await listPresentedSubjects(scenario)).toEqual(['Pamuk: Worming today'])
  await recordDoses(context, [{ itemId, givenDate: '2027-03-12' }])
  expect(await listPresentedSubjects(scenario)).toEqual([])
})
