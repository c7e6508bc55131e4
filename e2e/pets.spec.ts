import { expect, expectAccessible, test } from './support/fixtures'

test('acceptance 1: a guest adds a dog on a fresh install, offline', async ({ launchApp }) => {
  const { page, pickDateTime, reloadApp } = await launchApp({ isOnboarded: false, isOnline: false })
  await page.getByRole('button', { name: 'Allow notifications' }).click()
  await expect(page.getByText('Notifications are on')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Continue as guest' }).click()

  await page.getByRole('button', { name: 'Add your first pet' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Zeytin')
  await page.getByRole('radio', { name: 'Dog' }).click()
  await page.getByRole('button', { name: /^Birth date:/ }).click()
  await pickDateTime('2026-12-16')
  await page.getByRole('button', { name: 'Save pet' }).click()
  await expect(page.getByRole('button', { name: 'Apply protocol' })).toBeVisible()
  await page.getByRole('button', { name: 'Close' }).click()
  await expect(page.getByText('Dog · 12 weeks')).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)

  await reloadApp()
  await expect(page.getByRole('radio', { name: 'Zeytin' })).toBeChecked()
  await expect(page.getByText('Dog · 12 weeks')).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test('the pet form keeps its input after invalid values, a failed write and Close', async ({
  launchApp,
}) => {
  const { page, device, pickDateTime } = await launchApp()
  const saveButton = page.getByRole('button', { name: 'Save pet' })
  await page.getByRole('button', { name: 'Add your first pet' }).click()
  await page.getByRole('button', { name: /^Birth date:/ }).click()
  await pickDateTime('2030-01-01')
  await page.getByLabel('Weight (kg)').fill('0')
  await page.getByLabel('Microchip number').fill('123 456')
  await saveButton.click()
  await expect(page.getByRole('alert')).toHaveText([
    'Please fill this in.',
    'Please choose a species.',
    'A birth date can’t be in the future.',
    'Enter a weight above 0, up to 999 kg.',
    'Please fix the marked fields.',
  ])
  await expect(page.getByText('Most microchips have 15 digits')).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Tom & Co')
  await page.getByRole('radio', { name: 'Dog' }).click()
  await page.getByLabel('Weight (kg)').fill('4,5')
  await page.getByRole('radio', { name: 'I’ll estimate' }).click()
  await expect(page.getByRole('alert')).toHaveCount(0)
  await page.getByRole('radio', { name: 'I know the date' }).click()
  await page.getByRole('button', { name: 'Clear: Birth date' }).click()
  await device.failNextSqliteWrite('pets')
  await saveButton.click()
  await expect(page.getByText('Couldn’t save.')).toBeVisible()
  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('<b>Tom & Co')

  await saveButton.click()
  await expect(saveButton).toBeHidden()
  await device.openDeepLink('patiyol://pets')
  await expect(page.getByRole('radio')).toHaveText(['<b>Tom & Co'])
  await expect(page.getByText('Dog · 4.5 kg')).toBeVisible()
})

test('deleting a pet asks first and selects the remaining pet', async ({ launchApp }) => {
  const { page } = await launchApp({ pets: [{ name: 'Zeytin' }, { name: 'Pamuk' }] })
  await page.getByRole('button', { name: 'Open the profile of Zeytin' }).click()
  await page.getByRole('button', { name: 'Delete pet' }).click()
  await page
    .getByRole('alertdialog', { name: 'Delete Zeytin?' })
    .getByRole('button', { name: 'Delete' })
    .click()
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Pamuk'])
  await expect(page.getByText('Zeytin')).toHaveCount(0)
})

test('theme, language and walker weight apply at once and survive a relaunch', async ({
  launchApp,
}) => {
  const { page, device, reloadApp } = await launchApp()
  await page.getByRole('button', { name: 'Settings' }).click()
  await page.getByRole('button', { name: 'Your weight' }).click()
  await page.getByLabel('Your weight (kg)').fill('82,5')
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await page.getByRole('radio', { name: 'Dark (OLED)' }).click()
  await page.getByRole('radio', { name: 'Türkçe' }).click()
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toHaveCSS(
    'color',
    'rgb(240, 246, 252)'
  )
  expect(await device.getState()).toMatchObject({ colorScheme: 'dark' })
  await expectAccessible(page)

  await reloadApp()
  await page.getByRole('button', { name: 'Ayarlar' }).click()
  await expect(page.getByText('82,5 kg')).toBeVisible()
  await expect(page.getByRole('radio', { name: 'Koyu (OLED)' })).toBeChecked()
})

test('an archived pet keeps its records and gets no notifications', async ({ launchApp }) => {
  const { page, device } = await launchApp({ hasSampleData: true })
  const getPendingText = async () => JSON.stringify(await device.listPendingNotifications())
  await expect.poll(getPendingText).toContain('Pamuk')
  await page.getByRole('radio', { name: 'Pamuk' }).click()
  await page.getByRole('button', { name: 'Open the profile of Pamuk' }).click()
  await page.getByRole('button', { name: 'Archive' }).click()
  await expect.poll(getPendingText).not.toContain('Pamuk')

  await page.getByRole('button', { name: 'Settings' }).click()
  await page.getByRole('button', { name: 'Pamuk' }).click()
  await page.getByRole('button', { name: 'Health records' }).click()
  await expect(page.getByText('Rabies').filter({ visible: true }).first()).toBeVisible()
})
