import { copyFileSync, mkdtempSync, readFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterEach, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { selectPets } from '../../database/repositories/pets'
import { selectWalk, selectWalksSince } from '../../database/repositories/walks'
import { readPhotoBase64 } from '../pets/pet-photos'
import { listPetReminders } from '../reminders/reminder-queries'
import { loadVaccineRecord } from '../vaccines/vaccine-record'
import { restoreBackup } from './restore-backup'

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../../test/fixtures')

afterEach(disposeFakePlatforms)

function openReleaseDatabase(fileName = 'release-1.0.db') {
  const directory = mkdtempSync(path.join(tmpdir(), 'patiyol-release-'))
  copyFileSync(path.join(FIXTURE_DIRECTORY, fileName), path.join(directory, 'patiyol.db'))
  return createSeededPlatform({ directory })
}

async function restoreReleaseBackup() {
  const device = await createSeededPlatform()
  const file = { root: 'cache', path: 'release-1.0.patiyol' }
  await device.platform.files.writeFile(file, readFileSync(path.join(FIXTURE_DIRECTORY, file.path)))
  await restoreBackup(device.context, file)
  return device
}

async function listColumns({ platform }) {
  return (await platform.openSqlite()).executeQuery(
    `SELECT tables.name, columns.name, columns.type
    FROM sqlite_schema tables, pragma_table_info(tables.name) columns ORDER BY 1, 2`,
    []
  )
}

test.each([
  ['database', openReleaseDatabase],
  ['schema 2 database', () => openReleaseDatabase('release-1.0-schema-2.db')],
  ['backup', restoreReleaseBackup],
])('the %s of release 1.0 gives its records, due dates and settings', async (_name, loadDevice) => {
  const { context } = await loadDevice()
  const { database, settingsStore } = context
  const pets = await database.read(selectPets)
  expect(pets).toMatchObject([
    { name: 'Zeytin', birthDate: '2026-12-13' },
    { name: 'Pamuk', microchip: '999000000000002' },
    { name: 'Maviş', archivedAt: expect.any(Number) },
  ])
  const [dog, cat] = pets
  expect(settingsStore.getState()).toMatchObject({ soundPack: 'cat', theme: 'oled' })

  const { givenDoses, plannedDoses } = await loadVaccineRecord(context, cat)
  expect(givenDoses).toHaveLength(11)
  expect(plannedDoses.map(dose => dose.dueDate)).toEqual(['2027-03-05', '2027-04-29', '2027-10-31'])
  expect(await listPetReminders(context, cat.id)).toMatchObject([
    { reminder: { supply: { quantity: 23 } }, nextOccurrence: { scheduledAt: '2027-03-10T20:00' } },
  ])

  const walks = await database.read(db => selectWalksSince(db, dog.id, 0))
  expect(walks).toHaveLength(2)
  const { route } = await database.read(db => selectWalk(db, walks[0].id))
  expect(route[0][0]).toMatchObject({ lat: expect.closeTo(41, 1), lng: expect.closeTo(29, 1) })
})

test('the migrations give the database of release 1.0 the columns of a new one', async () => {
  expect(await listColumns(await openReleaseDatabase())).toEqual(
    await listColumns(await createSeededPlatform())
  )
})

test('the backup of release 1.0 restores its photo', async () => {
  const { context } = await restoreReleaseBackup()
  const { photoPath } = (await context.database.read(selectPets)).at(-1)
  expect(await readPhotoBase64(context, photoPath)).toMatch(/^\/9j\//)
})
