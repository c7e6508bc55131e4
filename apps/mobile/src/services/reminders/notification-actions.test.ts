import { afterEach, expect, test, vi } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { createReminderScenario } from '../../../test/reminder-scenario'
import { overlayStore, resolveConfirmation } from '../../store/overlay-store'
import { handleReminderAction } from './notification-actions'
import { deleteReminder } from './save-reminder'

afterEach(() => {
  disposeFakePlatforms()
  overlayStore.setState(overlayStore.getInitialState())
})

/** The 08:00 notification was delivered a minute ago. */
async function createDeliveredScenario() {
  const scenario = await createReminderScenario({
    supply: { quantity: 100, quantityPerDose: 1, alertDayCount: 7 },
  })
  const { platform } = scenario
  await scenario.setTime('03-10T08:01')

  function sendResponse(actionId: string, context = scenario.context) {
    const { id, data } = platform.controls.listDeliveredNotifications().at(-1)!
    return handleReminderAction(context, { notificationId: id, actionId, data })
  }
  async function sendResponseAfterRelaunch(actionId: string) {
    const { context } = await createSeededPlatform({ directory: platform.directory })
    return sendResponse(actionId, context)
  }
  return { ...scenario, sendResponse, sendResponseAfterRelaunch }
}

test('Given logs once, whether it is redelivered at once or after a relaunch', async () => {
  const scenario = await createDeliveredScenario()
  await Promise.all([scenario.sendResponse('given'), scenario.sendResponse('given')])
  await scenario.setTime('03-10T09:00')
  await scenario.sendResponseAfterRelaunch('given')

  const { reminder } = await scenario.loadSummary()
  expect(reminder.entries).toMatchObject([{ status: 'given', actualAt: '2027-03-10T08:01' }])
  expect(reminder.supply?.quantity).toBe(99)
})

test('a redelivery does not revert Undo', async () => {
  const scenario = await createDeliveredScenario()
  await scenario.sendResponse('given')
  await overlayStore.getState().toast?.action?.onPress()
  await scenario.sendResponse('given')
  expect(await scenario.listHistory()).toEqual(['03-10T08:00 due'])
})

test('a response can be retried after a failed write', async () => {
  const scenario = await createDeliveredScenario()
  scenario.platform.controls.failNextSqliteWrite()
  await expect(scenario.sendResponse('given')).rejects.toThrow()
  await scenario.sendResponse('given')
  expect(await scenario.listHistory()).toEqual(['03-10T08:00 given'])
})

test('Snooze rings once after 15 minutes, can be repeated, and logs the original dose', async () => {
  const scenario = await createDeliveredScenario()
  await scenario.sendResponse('snooze')
  await scenario.setTime('03-10T08:05')
  await scenario.sendResponseAfterRelaunch('snooze')
  expect(await scenario.listPendingTimes(2)).toEqual(['03-10T08:16', '03-10T20:00'])

  await scenario.setTime('03-10T08:20')
  await scenario.sendResponse('snooze')
  expect(await scenario.listPendingTimes(1)).toEqual(['03-10T08:35'])
  await scenario.setTime('03-10T08:36')
  await scenario.sendResponse('given')
  expect(await scenario.listHistory()).toEqual(['03-10T08:00 given'])
})

test('logging a snoozed dose cancels the snooze', async () => {
  const scenario = await createDeliveredScenario()
  await scenario.sendResponse('snooze')
  await scenario.logDose('03-10T08:00')
  expect(await scenario.listPendingTimes(1)).toEqual(['03-10T20:00'])
})

test.each(['13:50', '19:50'])('at %s it is too late to snooze the 08:00 dose', async time => {
  const scenario = await createDeliveredScenario()
  await scenario.setTime(`03-10T${time}`)
  await scenario.sendResponse('snooze')
  expect(await scenario.listPendingTimes(2)).toEqual(['03-10T20:00', '03-11T08:00'])
  expect(overlayStore.getState().toast?.message).toContain('too late to snooze')
})

test('after a late dose, the next notification says so and Given asks first', async () => {
  const scenario = await createDeliveredScenario()
  await scenario.setTime('03-10T19:00')
  await scenario.sendResponse('given')
  await scenario.setTime('03-10T20:00')
  expect(scenario.platform.controls.listDeliveredNotifications().at(-1)?.body).toBe(
    'Last given: Today, 19:00 · Planned for 20:00'
  )

  const response = scenario.sendResponse('given')
  await vi.waitFor(() =>
    expect(overlayStore.getState().confirmation?.title).toBe('Last given 1 h ago')
  )
  resolveConfirmation(false)
  await response
  expect(await scenario.listHistory()).toEqual(['03-10T08:00 given', '03-10T20:00 due'])
})

test('a response to a deleted reminder says that nothing was recorded', async () => {
  const scenario = await createDeliveredScenario()
  await deleteReminder(scenario.context, scenario.reminderId)
  await scenario.sendResponse('given')
  expect(overlayStore.getState().toast?.message).toContain('nothing was recorded')
})
