import { saveReminder } from '@patiyol/mobile/src/services/reminders/save-reminder'
import { savePet } from '@patiyol/mobile/src/services/pets/save-pet'
import { recordDoses } from '@patiyol/mobile/src/services/vaccines/dose-records'
import { applyProtocol } from '@patiyol/mobile/src/services/vaccines/vaccine-items'
import { addMonths } from '@patiyol/shared'
import { writeFile } from 'node:fs/promises'
import sharp from 'sharp'
import { extractText } from 'unpdf'
import { expect, expectAccessible, test } from './support/fixtures'

const DOSE_PLANS = { dhppi: [12, 12], rabies: [12, 12], 'internal-parasites': [36, 3] }

async function waitForSharedFile(device) {
  await expect.poll(async () => (await device.getRecordings()).sharedFiles).toHaveLength(1)
  return (await device.getRecordings()).sharedFiles[0]
}

test('acceptance 12: the exported PDF lists the microchip and every dose', async ({
  launchApp,
}) => {
  const doses = []
  const { page, device } = await launchApp({
    url: 'patiyol://health',
    async seed(context) {
      const photo = { root: 'cache', path: 'photo.jpg' }
      await context.platform.files.writeFile(
        photo,
        await sharp('apps/mobile/assets/images/icon.png').resize(200).jpeg().toBuffer()
      )
      const pet = await savePet(context, {
        name: 'Şeker Çağrı <b>Paşa & Işık',
        species: 'dog',
        sex: 'male',
        breed: 'Kangal',
        birthDate: '2014-05-07',
        weightKg: 48.5,
        microchip: '999000000000123',
        contactPhone: '+905321234567',
        photo,
      })
      for (const item of await applyProtocol(context, {
        pet,
        protocolKeys: Object.keys(DOSE_PLANS),
      })) {
        const [doseCount, intervalMonths] = DOSE_PLANS[item.protocolKey]
        for (let index = 0; index < doseCount; index++) {
          doses.push({
            itemId: item.id,
            givenDate: addMonths('2026-11-15', -index * intervalMonths),
            vet: 'Örnek Kliniği',
            batch: `B${1000 + doses.length}`,
          })
        }
      }
      await recordDoses(context, doses)
      await saveReminder(context, {
        petId: pet.id,
        type: 'med',
        title: 'Thyroid pill',
        amount: '2.5 mg',
        instructions: 'With food',
        rule: { startAt: '2027-03-11T08:00', repeat: 'daily' },
      })
    },
  })
  await page.getByRole('button', { name: 'Export records' }).click()
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeInViewport()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Export PDF' }).click()

  const file = await waitForSharedFile(device)
  expect(file.fileName).toMatch(/^[\w-]+\.pdf$/)
  expect(file.mimeType).toBe('application/pdf')
  await writeFile(test.info().outputPath(file.fileName), file.bytes)
  const { text: pageTexts } = await extractText(new Uint8Array(file.bytes))
  const text = pageTexts.join('\n')
  expect(text).toContain('Şeker Çağrı <b>Paşa & Işık')
  expect(text).toContain('Microchip number: 999000000000123')
  expect(text).toContain('Thyroid pill 2.5 mg Every day at 08:00 With food')
  expect(text).toMatch(/Planned doses[^]*Rabies 15 Nov 2027[^]*Given doses/)
  expect(doses).toHaveLength(60)
  for (const { givenDate, batch } of doses) {
    expect(text).toContain(
      `${new Date(givenDate).toUTCString().slice(5, 16)} Örnek Kliniği ${batch}`
    )
  }
  expect(pageTexts.length).toBeGreaterThan(1)
  for (const pageText of pageTexts.slice(1))
    expect(pageText).toMatch(/^Vaccine or treatment Given on Vet Batch/)
})

test('a backup moves the records to another phone, after showing its contents', async ({
  launchApp,
}) => {
  const source = await launchApp({ hasSampleData: true, url: 'patiyol://settings/backup' })
  await source.page.getByRole('button', { name: 'Make a backup' }).click()
  const { fileName: name, mimeType, bytes } = await waitForSharedFile(source.device)

  const { page, device, pickFiles } = await launchApp({
    pets: [{ name: 'Duman' }],
    url: 'patiyol://settings',
  })
  const pickBackup = content =>
    pickFiles(() => page.getByRole('button', { name: 'Restore from a file' }).click(), {
      name,
      mimeType,
      buffer: Buffer.from(content),
    })
  await page.getByRole('button', { name: 'Backup and restore' }).click()
  await pickBackup(bytes.subarray(0, 3000))
  await expect(page.getByRole('alert')).toContainText('This backup is damaged or incomplete.')

  await pickBackup(bytes)
  await expect(page.getByText('Zeytin, Pamuk')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Restore this backup' }).click()
  await expect(page.getByRole('alertdialog')).toContainText('Duman')
  await page.getByRole('button', { name: 'Replace' }).click()

  await expect(page.getByRole('radio', { name: 'Zeytin' })).toBeChecked()
  await expect(page.getByText('Duman')).toHaveCount(0)
  expect((await device.listPendingNotifications()).length).toBeGreaterThan(30)
})

test('a sound pack has a preview and reschedules what is pending', async ({ launchApp }) => {
  const { page, device } = await launchApp({
    os: 'android',
    pets: [{ birthDate: '2020-05-07' }],
    url: 'patiyol://settings',
  })
  await page.getByRole('switch', { name: 'Send crash reports' }).click()
  await expect.poll(device.getState).toMatchObject({ isCrashReportingEnabled: false })

  await page.getByRole('button', { name: 'Notification sound' }).click()
  await page.getByRole('button', { name: 'Play: Dog' }).click()
  await page.getByRole('button', { name: 'Play: System default' }).click()
  await expect.poll(device.listDeliveredNotifications).toMatchObject([{ soundPack: 'system' }])
  expect((await device.getRecordings()).sounds).toEqual(['dog'])

  await page.getByRole('radio', { name: 'Cat' }).click()
  await expect
    .poll(device.listPendingNotifications)
    .toMatchObject([{ soundPack: 'cat' }, { soundPack: 'cat' }])
  await expectAccessible(page)
})
