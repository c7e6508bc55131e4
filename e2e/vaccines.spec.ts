import { recordDoses } from '@patiyol/mobile/src/services/vaccines/dose-records'
import {
  addCustomVaccine,
  applyProtocol,
} from '@patiyol/mobile/src/services/vaccines/vaccine-items'
import { DAY_MS } from '@patiyol/shared'
import { expect, expectAccessible, getVisibleText, test } from './support/fixtures'
import { getButton, listPendingTimes, openTab } from './support/vaccines'

// Today is 10 March 2027.

test('acceptance 2: applying the protocol gives a dog five vaccines with due dates', async ({
  launchApp,
}) => {
  const { page } = await launchApp({ pets: [{ birthDate: '2027-02-01' }] })
  await openTab(page, 'Health')
  await getButton(page, 'Apply protocol').click()
  await expect(page.getByRole('checkbox', { name: 'Rabies Required by law' })).toBeChecked()
  await expect(page.getByRole('checkbox', { name: 'Worming' })).not.toBeChecked()
  await expectAccessible(page)
  await getButton(page, 'Apply protocol').click()

  await expect(getButton(page, /^(DHPPi|Rabies|Bordetella|Lyme|Leishmania)/)).toHaveText([
    /DHPPi.*Dose 1\sof 4.*29\sMar/,
    /Bordetella.*Dose 1\sof 2.*29\sMar/,
    /Lyme.*Dose 1\sof 2.*26\sApr/,
    /Rabies.*3\sMay/,
    /Leishmania.*9\sAug/,
  ])
  await expectAccessible(page)
})

test('acceptance 3: marking rabies done plans the next in 12 months with three notifications', async ({
  launchApp,
}) => {
  const { page, device, pickDateTime } = await launchApp({
    theme: 'oled',
    pets: [{ birthDate: '2023-05-07' }],
    seed: (context, { pets }) =>
      applyProtocol(context, { pet: pets[0]!, protocolKeys: ['rabies'] }),
  })
  await expect(getButton(page, /^Rabies.*Today/)).toBeVisible()
  await expectAccessible(page)
  await getButton(page, 'Mark done').click()
  await page.getByLabel('Vet or clinic').fill('Moda Clinic')
  await page.getByLabel('Batch number').fill('R-204')

  for (const [date, message] of [
    ['2027-03-11', 'can’t be in the future'],
    ['2023-05-06', 'This is before the birth date'],
  ] as const) {
    await getButton(page, /^Date given/).click()
    await pickDateTime(date)
    await getButton(page, 'Save').click()
    await expect(getVisibleText(page, message)).toBeVisible()
  }
  await expectAccessible(page)
  await getButton(page, /^Date given/).click()
  await pickDateTime('2027-03-10')
  await device.failNextSqliteWrite('vaccine_doses')
  await getButton(page, 'Save').click()
  await expect(getVisibleText(page, 'Couldn’t save')).toBeVisible()
  await getButton(page, 'Save').click()

  await expect(getButton(page, /^Rabies.*10 Mar 2028/)).toBeVisible()
  await expect
    .poll(() => listPendingTimes(device, 'Rabies'))
    .toEqual(['2028-03-03T09:00', '2028-03-09T09:00', '2028-03-10T09:00'])
  await openTab(page, 'Health')
  await expect(getButton(page, /^Rabies Last given 10 Mar 2027 Done/)).toBeVisible()
  await page.getByRole('radio', { name: 'History' }).click()
  await expect(getButton(page, 'Rabies Moda Clinic · Batch R-204')).toBeVisible()
  await expectAccessible(page)
})

test('acceptance 4: a dose due in 10 days notifies on days 3, 9 and 10 at 09:00', async ({
  launchApp,
}) => {
  const { page, device, pickDateTime } = await launchApp({
    os: 'android',
    notificationPermission: 'undetermined',
    pets: [{ species: 'other', birthDate: null }],
  })
  await openTab(page, 'Health')
  await getButton(page, 'Add a custom vaccine').click()
  await page.getByLabel('Vaccine name').fill('Distemper')
  await getButton(page, /^Due date/).click()
  await pickDateTime('2027-03-20')
  await page.getByRole('radio', { name: 'Repeating' }).click()
  await page.getByLabel('Interval').fill('0')
  await getButton(page, 'Save').click()
  await expect(getVisibleText(page, 'Please fix the marked fields.')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('radio', { name: 'Once' }).click()
  await expect(getVisibleText(page, 'Please fix the marked fields.')).toBeHidden()
  await getButton(page, 'Save').click()

  await getButton(page, /^Notifications are off/).click()
  await getButton(page, 'Turn on notifications').click()
  for (const time of ['Sat 13 Mar, 09:00', 'Fri 19 Mar, 09:00', 'Sat 20 Mar, 09:00']) {
    await expect(getVisibleText(page, time)).toBeVisible()
  }
  expect(await listPendingTimes(device, '')).toEqual([
    '2027-03-13T09:00',
    '2027-03-19T09:00',
    '2027-03-20T09:00',
  ])
  await expect(getVisibleText(page, 'All scheduled up to 20 Mar 2027')).toBeVisible()
  await expectAccessible(page)

  const [notification] = await device.listPendingNotifications()
  await device.tapNotification(notification!.id)
  await expect(page.getByRole('heading', { name: 'Distemper' })).toBeVisible()
  await expect(getVisibleText(page, '20 March 2027')).toBeVisible()
})

test('acceptance 6: the second chip shows only the second pet’s records', async ({ launchApp }) => {
  const { page, device } = await launchApp({
    pets: [{}, { name: 'Pamuk', species: 'cat', birthDate: '2021-01-05' }],
    async seed(context, { pets: [dog, cat] }) {
      await applyProtocol(context, { pet: dog!, protocolKeys: ['dhppi'] })
      await applyProtocol(context, { pet: cat!, protocolKeys: ['felv'] })
      const givenDose = { startDate: '2027-03-01', isGiven: true }
      await addCustomVaccine(context, { ...givenDose, petId: dog!.id, customName: 'Corona' })
      await addCustomVaccine(context, { ...givenDose, petId: cat!.id, customName: 'Ringworm' })
    },
  })
  const records = getButton(page, /^(DHPPi|FeLV|Corona|Ringworm)/)
  await openTab(page, 'Health')
  await expect(records).toHaveText([/DHPPi/, /Corona/])
  await page.getByRole('radio', { name: 'Pamuk, needs attention' }).click()
  await expect(records).toHaveText([/FeLV.*Today/, /Ringworm/])

  await test.step('a dose due today is overdue the next morning, without a restart', async () => {
    await device.advanceClock(DAY_MS)
    await expect(records.first()).toHaveText(/1\sday late/)
  })

  await page.getByRole('radio', { name: 'History' }).click()
  await expect(records).toHaveText([/Ringworm/])
})

test('a six-year-old cat with three booklet dates gets no kitten doses', async ({ launchApp }) => {
  const { page, pickDateTime } = await launchApp()
  await getButton(page, 'Add your first pet').click()
  await page.getByLabel('Name', { exact: true }).fill('Pamuk')
  await page.getByRole('radio', { name: 'Cat' }).click()
  await page.getByRole('radio', { name: 'I’ll estimate' }).click()
  await page.getByLabel('Estimated age').fill('6')
  await getButton(page, 'Save pet').click()
  await getButton(page, 'Start from the booklet').click()

  const lastDates = { HCPCh: '2026-09-14', Rabies: '2026-03-01', FeLV: '2026-10-05' }
  for (const [name, date] of Object.entries(lastDates)) {
    await getButton(page.getByRole('group', { name }), /^Last given/).click()
    await pickDateTime(date)
  }
  await getButton(page, 'Save dates').click()
  await expect(getVisibleText(page, 'Please choose an answer.')).toHaveCount(2)
  await expectAccessible(page)
  for (const name of ['HCPCh', 'FeLV']) {
    await page.getByRole('group', { name }).getByRole('radio', { name: 'Yes' }).click()
  }
  await getButton(page, 'Save dates').click()
  await expect(getButton(page, /^Birthday 366 days/)).toBeVisible()

  await openTab(page, 'Health')
  await expect(getButton(page, /^(HCPCh|Rabies|FeLV)/)).toHaveText([
    /Rabies.*1\sMar.*9 days late/,
    /HCPCh.*14\sSep/,
    /FeLV.*5\sOct/,
  ])
  await expect(page.getByText(/Dose \d of/)).toHaveCount(0)
})

test('a puppy’s late second shot moves the third', async ({ launchApp }) => {
  const { page, device, pickDateTime } = await launchApp({
    timestamp: '2027-02-26T10:00',
    pets: [{ birthDate: '2026-12-06' }],
    async seed(context, { pets }) {
      const items = await applyProtocol(context, {
        pet: pets[0]!,
        protocolKeys: ['dhppi', 'bordetella'],
      })
      await recordDoses(
        context,
        items.map(({ id }) => ({ itemId: id, givenDate: '2027-01-31' }))
      )
    },
  })
  await getButton(page, /^DHPPi Dose 2 of 4 · 28 Feb/).click()
  await expect(getVisibleText(page, '28 Mar 2027')).toBeVisible()
  await getButton(page, 'Back').click()
  await device.advanceClock(12 * DAY_MS)

  await openTab(page, 'Health')
  await getButton(page, 'Add a health record').click()
  await expect(getButton(page, /^New reminder/)).toBeVisible()
  await getButton(page, /^Vet visit/).click()
  await page.getByRole('checkbox', { name: 'DHPPi' }).click()
  await page.getByRole('checkbox', { name: 'Bordetella' }).click()
  await getButton(page, 'Save').click()
  await expect(getButton(page, /^Bordetella.*10 Mar 2028/)).toBeVisible()
  await getButton(page, /^DHPPi Dose 3 of 4 7 Apr/).click()
  await expect(getVisibleText(page, '4 weeks after dose 2.')).toBeVisible()
  await expect(getVisibleText(page, 'Source: WSAVA')).toBeVisible()
  await expectAccessible(page)

  await test.step('the vet’s date replaces it until it is undone', async () => {
    await getButton(page, 'Change the due date').click()
    await pickDateTime('2027-03-31')
    await expect(getVisibleText(page, '31 March 2027')).toBeVisible()
    await expect(getVisibleText(page, 'Schedule updated')).toBeVisible()
    await getButton(page, 'Undo').click()
    await expect(getVisibleText(page, '7 April 2027')).toBeVisible()
  })

  await test.step('deleting the dose from an edited form makes it due again', async () => {
    await getButton(page, /^10 Mar 2027 Dose 2/).click()
    await page.getByLabel('Batch number').fill('A1')
    await expectAccessible(page)
    await getButton(page, 'Delete this dose').click()
    await expect(getVisibleText(page, '10 days late')).toBeVisible()
  })
})

for (const timeZone of ['America/Bogota', 'Pacific/Auckland']) {
  test(`a birth date entered in ${timeZone} stays on its day`, async ({ launchApp }) => {
    const { page, pickDateTime } = await launchApp({ timeZone, pets: [{}] })
    await getButton(page, /^Birthday/).click()
    await getButton(page, /^Birth date/).click()
    await pickDateTime('2020-05-07')
    await getButton(page, 'Save pet').click()
    await expect(getButton(page, /^Birthday.*Turns 7 on 7 May/)).toBeVisible()
  })
}
