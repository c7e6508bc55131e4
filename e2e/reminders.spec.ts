import { toTimestampMs } from '@patiyol/shared'
import type { Page } from '@playwright/test'
import type { DeviceDriver } from './support/app-driver'
import { expect, expectAccessible, getVisibleText, test } from './support/fixtures'
import { getButton, openTab } from './support/vaccines'

const parseTime = (time: string) => toTimestampMs(time, 'Europe/Istanbul')

async function openReminderList(page: Page) {
  await openTab(page, 'Health')
  await page.getByRole('radio', { name: 'Reminders' }).click()
}

async function listPendingTimestamps(device: DeviceDriver, title: string) {
  return (await device.listPendingNotifications())
    .filter(request => request.data.reminderId && request.title.includes(title))
    .map(request => request.timestampMs)
}

test('acceptance 5: a weekly nail trim that ends in 3 weeks schedules 3 occurrences', async ({
  launchApp,
}) => {
  const { page, device, pickDateTime } = await launchApp({ pets: [{}] })
  async function chooseEndDate(date: string) {
    await getButton(page, /^Ends/).click()
    await page.getByRole('radio', { name: 'On a date' }).click()
    await pickDateTime(date)
  }

  await openReminderList(page)
  await getButton(page, 'Add a reminder').last().click()
  await page.getByRole('radio', { name: 'Nails' }).click()
  await page.getByRole('radio', { name: 'Weekly' }).click()

  await chooseEndDate('2027-03-01')
  await getButton(page, 'Save reminder').click()
  await expect(getVisibleText(page, 'The end date is before the start')).toBeVisible()
  await expect(page.getByLabel('Title')).toHaveValue('Nail trim')
  await expectAccessible(page)

  await chooseEndDate('2027-03-31')
  await expect(getVisibleText(page, 'Every Thursday at 09:00, until 31 Mar 2027')).toBeVisible()
  await expect(getVisibleText(page, 'Thu 25 Mar, 09:00')).toBeVisible()
  await getButton(page, 'Save reminder').click()

  await expect(getButton(page, /Nail trim.*Tomorrow, 09:00/)).toBeVisible()
  await expect
    .poll(() => listPendingTimestamps(device, 'Nail trim'))
    .toEqual(['2027-03-11T09:00', '2027-03-18T09:00', '2027-03-25T09:00'].map(parseTime))
  await expectAccessible(page)
})

test('Today logs a dose with a warning, Undo, Snooze and a corrected time', async ({
  launchApp,
}) => {
  const { page, device, pickDateTime } = await launchApp({ hasSampleData: true, isClockHeld: true })
  const isEveningDosePending = async () =>
    (await listPendingTimestamps(device, 'Thyroid')).includes(parseTime('2027-03-10T20:00'))

  await getButton(page, 'Given: Thyroid pill, Pamuk, 20:00').click()
  await expect(page.getByRole('alertdialog')).toContainText('Last given 2 h ago')
  await getButton(page, 'Record it anyway').click()
  await expect(getVisibleText(page, 'Pamuk · given at 10:00')).toBeVisible()
  await expect.poll(isEveningDosePending).toBe(false)
  await getButton(page, 'Undo').click()
  await expect.poll(isEveningDosePending).toBe(true)

  await device.setTimestampMs(parseTime('2027-03-10T20:30'))
  const delivered = await device.listDeliveredNotifications()
  await device.tapNotification(delivered.at(-1)!.id, 'snooze')
  await getButton(page, /snoozed until 20:45/).click()
  await getButton(page, 'Time: 20:30').click()
  await pickDateTime('20:10')
  await expectAccessible(page)
  await getButton(page, 'Given').click()
  await expect(getVisibleText(page, 'Pamuk · given at 20:10')).toBeVisible()
})

test('the detail screen backdates, refills, edits, pauses and deletes', async ({ launchApp }) => {
  const { page, device, pickDateTime } = await launchApp({ hasSampleData: true })
  const getNextTimestampMs = async () => (await listPendingTimestamps(device, 'Thyroid'))[0]
  await getButton(page, /Pamuk · 20:00/).click()
  await getButton(page, 'Open the reminder').click()
  await expect(getVisibleText(page, '89% given')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expectAccessible(page)

  await page.getByRole('radio', { name: '3 March 2027, Given, Missed' }).click()
  await getButton(page, /Wed 3 Mar, 20:00/).click()
  await getButton(page, 'Given').click()
  await expect(getVisibleText(page, '94% given')).toBeVisible()

  await expect(getVisibleText(page, '22 in stock')).toBeVisible()
  await getButton(page, 'Refill: Thyroid pill').click()
  await page.getByLabel('How many did you add?').fill('30')
  await expectAccessible(page)
  await getButton(page, 'Add to supply').click()
  await expect(getVisibleText(page, '52 in stock')).toBeVisible()

  await getButton(page, 'Edit reminder').click()
  await getButton(page, 'Change 08:00').click()
  await pickDateTime('11:00')
  await getButton(page, 'Save reminder').click()
  await expect(getVisibleText(page, '94% given')).toBeVisible()
  await expect
    .poll(async () => (await listPendingTimestamps(device, 'Thyroid')).slice(0, 2))
    .toEqual(['2027-03-10T20:00', '2027-03-11T11:00'].map(parseTime))

  await getButton(page, /^Pause reminder/).click()
  await expect.poll(getNextTimestampMs).toBeUndefined()
  await getButton(page, 'Resume reminder').click()
  await expect.poll(getNextTimestampMs).toBe(parseTime('2027-03-10T20:00'))

  await getButton(page, 'Delete reminder').click()
  await getButton(page, 'Delete').click()
  await expect(getVisibleText(page, 'Reminder deleted')).toBeVisible()
  await expect(getVisibleText(page, 'Thyroid pill')).toHaveCount(0)
})
