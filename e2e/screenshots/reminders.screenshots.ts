import { addReminderWithHistory } from '../../dev/samples/reminders'
import { test } from '../support/fixtures'
import { createScreenDriver, LONG_NAME, UNKNOWN_ID } from './support/screen-driver'

test('the form', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({ url: 'patiyol://health?section=reminders', pets: [{ name: LONG_NAME }] })
  )
  await app.captureState('empty', 'reminders.list.emptyTitle')
  await app.pressControls('reminders.add')
  await app.captureState('form', 'reminders.form.save')
  await app.pressControls('reminders.form.repeats.weekly', 'reminders.form.endKinds.never')
  await app.captureState('form-end', 'reminders.form.endKinds.count')
  await app.pressControls('reminders.form.endKinds.count', 'reminders.form.trackSupply')
  await app.fillField('reminders.form.quantityPerDose', '0')
  await app.pressControls('reminders.form.save')
  await app.captureState('form-errors', 'common.validation.summary')
  await app.pressControls('reminders.types.nail', 'reminders.form.repeats.monthly')
  await app.fillField('reminders.form.endCount', '6')
  await app.captureState('form-monthly', 'reminders.form.everyNMonths')
  await app.pressControls('reminders.form.save')
  await app.captureState('saved', 'reminders.form.saved')
  await app.openPath(`reminders/${UNKNOWN_ID}`)
  await app.captureState('detail-missing', 'reminders.detail.missingTitle')
})

test('a daily medicine', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({
      timestamp: '2027-03-10T08:30',
      pets: [{ id: 'cat', name: 'Pamuk', species: 'cat' }],
      seed: context =>
        addReminderWithHistory(
          context,
          {
            petId: 'cat',
            type: 'med',
            title: 'Metimazol',
            amount: '5 mg',
            instructions: 'Mamayla birlikte, ezmeden ver.',
            rule: { startAt: '2027-03-01T08:00', repeat: 'daily', times: ['08:00', '20:00'] },
            supply: { quantity: 7, quantityPerDose: 1, alertDayCount: 7 },
          },
          { 3: 'missed', 8: 'skipped', 17: 'missed', 18: 'missed' }
        ),
    })
  )
  await app.captureState('today', 'reminders.supply.refill')
  await app.findControl(/Pamuk · 08:00/).click()
  await app.captureState('occurrence-due', 'reminders.occurrence.snooze')
  await app.pressControls('reminders.statuses.given')
  await app.captureState('today-logged', 'common.undo')
  await app.pressControls('reminders.statuses.given')
  await app.captureState('early-dose', 'reminders.earlyDose.confirm')
  await app.pressControls('common.cancel', 'reminders.supply.refill')
  await app.pressControls('reminders.supply.addToSupply')
  await app.captureState('refill-error', 'reminders.form.errors.positiveQuantity')
  await app.pressControls('common.close', 'common.tabs.Health', 'vaccines.sections.reminders')
  await app.captureState('list', 'reminders.list.active')
  await app.pressControls(/^Metimazol/)
  await app.captureState('detail', 'reminders.calendar.givenShare')
  await app.pressControls(/^5\smg · /)
  await app.captureState('occurrence-given', 'reminders.occurrence.removeEntry')
  await app.pressControls('common.close', 'reminders.detail.pause')
  await app.captureState('detail-paused', 'reminders.detail.pausedBanner')
  await app.pressControls('reminders.form.editTitle')
  await app.captureState('form-edit', 'reminders.form.previewPaused')
  await app.pressControls('common.close', 'reminders.detail.delete')
  await app.captureState('detail-delete', 'reminders.detail.deleteMessage')
  await app.pressControls('common.cancel', 'common.back')
  await app.captureState('list-paused', 'reminders.list.inactive')
})

test('an ended schedule, without notification permission', async ({ launchApp }) => {
  const app = await createScreenDriver(
    launchApp({
      url: 'patiyol://health?section=reminders',
      pets: [{ id: 'dog' }],
      notificationPermission: 'denied',
      seed: context =>
        addReminderWithHistory(context, {
          petId: 'dog',
          type: 'other',
          title: LONG_NAME,
          rule: { startAt: '2027-02-01T09:00', repeat: 'none' },
        }),
    })
  )
  await app.pressControls('reminders.statuses.ended')
  await app.captureState('detail-ended', 'reminders.detail.endedBanner')
  await app.pressControls('reminders.form.editTitle', 'reminders.form.repeats.everyNDays')
  await app.captureState('form-interval', 'reminders.notification.disabled')
})
