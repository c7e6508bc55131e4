import { DAY_MS, SPECIES } from '@patiyol/shared'
import fc from 'fast-check'
import { createHash } from 'node:crypto'
import { cpSync, mkdtempSync, rmSync, truncateSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { gunzipSync, gzipSync } from 'node:zlib'
import { afterEach, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { readStoredData } from '../../../test/stored-data'
import { upsertSavedDeal } from '../../database/repositories/deals'
import { selectUnrevokedPetIds } from '../../database/repositories/pet-revocations'
import { insertVaccineItems } from '../../database/repositories/vaccine-items'
import { insertWalk } from '../../database/repositories/walks'
import { activeWalks } from '../../database/schema/walks'
import { SOUND_PACKS } from '../../platform/notifications'
import { syncNotifications } from '../notifications/sync-notifications'
import { savePet, setPetArchived } from '../pets/save-pet'
import { saveReminder } from '../reminders/save-reminder'
import { updateSettings } from '../settings/settings'
import { recordDoses } from '../vaccines/dose-records'
import { MAX_BACKUP_BYTE_COUNT } from './backup-format'
import { writeBackupFile } from './backup-writer'
import { createBackup } from './create-backup'
import { inspectBackup } from './inspect-backup'
import { restoreBackup } from './restore-backup'

const PICKED_FILE = { root: 'cache', path: 'picked/file' }

afterEach(disposeFakePlatforms)

async function addPet(context, { photoByteCount = 2000, ...input }) {
  const photoBytes = createHash('shake128', { outputLength: photoByteCount })
    .update(input.name)
    .digest()
  await context.platform.files.writeFile(PICKED_FILE, photoBytes)
  return savePet(context, { species: 'cat', ...input, photo: photoByteCount ? PICKED_FILE : null })
}

async function createBackupBytes({ context, platform }) {
  return platform.files.readBytes(await createBackup(context))
}

async function restoreBytes({ context, platform }, bytes) {
  await platform.files.writeFile(PICKED_FILE, bytes)
  await restoreBackup(context, PICKED_FILE)
}

function createSamplePhone() {
  return createSeededPlatform({
    hasSampleData: true,
    seed: context => addPet(context, { name: 'Boncuk' }),
  })
}

function createOtherPhone() {
  return createSeededPlatform({
    seed: context => addPet(context, { id: 'replaced', name: 'Duman' }),
  })
}

const textArbitrary = fc.string({ unit: fc.constantFrom(...'aİığ🐶"\'\\\n<,\u2028'), minLength: 1 })
const pointArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
  t: fc.nat(),
})
const petArbitrary = fc.record({
  input: fc.record({
    name: textArbitrary,
    species: fc.constantFrom(...SPECIES),
    weightKg: fc.option(fc.double({ min: 0.01, max: 99, noNaN: true })),
    photoByteCount: fc.oneof(fc.constant(0), fc.nat(200_000)),
  }),
  text: textArbitrary,
  isArchived: fc.boolean(),
  doseCount: fc.constantFrom(1, 200, 201),
  routes: fc.array(fc.array(fc.array(pointArbitrary)), { maxLength: 12 }),
})

async function addRecords(context, { input, text, isArchived, doseCount, routes }) {
  const { id: petId } = await addPet(context, input)
  await context.database.write(async db => {
    await insertVaccineItems(db, [{ id: petId, petId, customName: text, startDate: '2027-01-01' }])
    await upsertSavedDeal(db, {
      id: petId,
      deal: { id: petId, partner: text, url: null },
      savedAt: 1,
    })
    for (const [index, route] of routes.entries()) {
      const pottyPins = route
        .flat()
        .slice(0, 2)
        .map(point => ({ ...point, kind: 'pee' }))
      await insertWalk(db, {
        id: `${petId}-${index}`,
        petId,
        startedAt: index * DAY_MS,
        endedAt: index * DAY_MS + 1,
        distanceM: index / 3,
        durationS: index,
        kcal: index / 7,
        route,
        pottyPins,
      })
    }
  })
  await recordDoses(
    context,
    Array.from({ length: doseCount }, () => ({ itemId: petId, givenDate: '2027-02-01', vet: text }))
  )
  await saveReminder(context, {
    petId,
    type: 'med',
    title: text,
    rule: { startAt: '2027-03-11T08:00', repeat: 'daily', times: ['08:00', '20:00'] },
    supply: { quantity: 7.5, quantityPerDose: 0.5, alertDayCount: 3 },
  })
  await setPetArchived(context, { petId, isArchived })
}

test('restore(backup(data)) equals the data', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(petArbitrary, { maxLength: 3 }),
      fc.constantFrom(...SOUND_PACKS),
      async (pets, soundPack) => {
        const source = await createSeededPlatform({ notificationPermission: 'denied' })
        for (const pet of pets) await addRecords(source.context, pet)
        await updateSettings(source.context, { soundPack })
        const target = await createOtherPhone()
        await restoreBytes(target, await createBackupBytes(source))
        expect(await readStoredData(target)).toEqual(await readStoredData(source))
      }
    ),
    { numRuns: 20 }
  )
})

test('a backup made right after a write restores records, photos and notifications on an empty install', async () => {
  const source = await createSamplePhone()
  await updateSettings(source.context, { language: 'tr', soundPack: 'cat' })
  const bytes = await createBackupBytes(source)
  const target = await createSeededPlatform()
  await restoreBytes(target, bytes)

  expect(await readStoredData(target)).toEqual(await readStoredData(source))
  await syncNotifications(source.context)
  const [expectedRequests, requests] = await Promise.all(
    [source, target].map(
      async ({ platform }) => new Set(await platform.notifications.listPending())
    )
  )
  expect(requests.size).toBeGreaterThan(30)
  expect(requests).toEqual(expectedRequests)

  const fractions = []
  expect(
    await inspectBackup(target.context, PICKED_FILE, fraction => fractions.push(fraction))
  ).toMatchObject({
    petNames: ['Zeytin', 'Pamuk', 'Boncuk'],
    photoCount: 1,
    rowCounts: { vaccineDoses: 13 },
  })
  expect(fractions.at(-1)).toBe(1)
})

test('a backup holds no session or consent', async () => {
  const source = await createSeededPlatform({
    seed: context => updateSettings(context, { userId: 'account-id', nearbyAlerts: 'allowed' }),
  })
  expect(String(gunzipSync(await createBackupBytes(source)))).not.toMatch(/account-id|nearbyAlerts/)
})

test('a damaged, foreign, oversized or newer file is refused and changes nothing', async () => {
  const bytes = await createBackupBytes(await createSamplePhone())
  const text = String(gunzipSync(bytes))
  const target = await createOtherPhone()
  const expectedData = await readStoredData(target)
  const cases = [
    ['foreign', new Uint8Array()],
    ['foreign', Buffer.from('%PDF-1.7 a document of another kind')],
    ['foreign', gzipSync('{"format":"other"}\n')],
    ['damaged', bytes.subarray(0, bytes.length - 40)],
    ['damaged', gzipSync(text.replace('Zeytin', 'Zeytun'))],
    ['damaged', gzipSync(text.split('\n').toSpliced(-3, 1).join('\n'))],
    ['damaged', gzipSync(text + text)],
    ['newer', gzipSync(text.replace('"version":1', '"version":2'))],
    ['oversized', gzipSync(Buffer.alloc(40e6, 'a'))],
  ]
  for (const [code, content] of cases) {
    await expect(restoreBytes(target, content)).rejects.toMatchObject({ code })
    await expect(inspectBackup(target.context, PICKED_FILE)).rejects.toMatchObject({ code })
  }
  truncateSync(
    path.join(target.platform.directory, 'cache', PICKED_FILE.path),
    MAX_BACKUP_BYTE_COUNT + 1
  )
  await expect(restoreBackup(target.context, PICKED_FILE)).rejects.toThrow('at most 200000000')
  expect(await readStoredData(target)).toEqual(expectedData)
})

test('a file with any flipped bit is refused or restores the same data', async () => {
  const source = await createSamplePhone()
  const bytes = await createBackupBytes(source)
  const expectedData = await readStoredData(source)
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(7), async (offset, bitIndex) => {
      await restoreBytes(source, bytes.with(offset, bytes[offset] ^ (1 << bitIndex))).catch(
        () => undefined
      )
      expect(await readStoredData(source)).toEqual(expectedData)
    }),
    { numRuns: 40 }
  )
})

test('the result does not depend on where a chunk ends', async () => {
  const { context, platform } = await createOtherPhone()
  const file = await createBackup(context)
  const expectedSummary = await inspectBackup(context, file)
  const { openReader } = platform.files
  for (let tailByteCount = 1; tailByteCount <= 24; tailByteCount++) {
    platform.files.openReader = async location => {
      const reader = await openReader(location)
      return { ...reader, readChunk: () => reader.readChunk(reader.byteCount - tailByteCount) }
    }
    expect(await inspectBackup(context, file)).toEqual(expectedSummary)
  }
})

test('a photo path outside the photo directory is refused', async () => {
  const { context, platform } = await createOtherPhone()
  await writeBackupFile(platform.files, PICKED_FILE, writeEntry =>
    writeEntry({ type: 'photo', path: 'photos/../patiyol.jpg', base64: 'AAAA' })
  )
  await expect(restoreBackup(context, PICKED_FILE)).rejects.toMatchObject({ code: 'damaged' })
})

test('a failed write or an unsaved walk leaves the records in place', async () => {
  const bytes = await createBackupBytes(await createSamplePhone())
  const target = await createOtherPhone()
  const expectedData = await readStoredData(target)
  target.platform.controls.failNextSqliteWrite('pet_revocations')
  await expect(restoreBytes(target, bytes)).rejects.toThrow()
  await target.context.database.write(db =>
    db.insert(activeWalks).values({ id: 'walk', petId: 'replaced', startedAt: 0 })
  )
  await expect(restoreBytes(target, bytes)).rejects.toMatchObject({ code: 'walkActive' })
  expect(await readStoredData(target)).toEqual(expectedData)
})

test('the tag of a pet that the backup lacks is queued for revocation', async () => {
  const target = await createOtherPhone()
  await restoreBytes(target, await createBackupBytes(await createSeededPlatform({ pets: [{}] })))
  expect(await target.context.database.read(db => selectUnrevokedPetIds(db, 'user'))).toEqual([
    'replaced',
  ])
})

test('photos load after the document directory is renamed and the cache emptied', async () => {
  const source = await createOtherPhone()
  const expectedData = await readStoredData(source)
  const directory = mkdtempSync(path.join(tmpdir(), 'patiyol-renamed-'))
  cpSync(source.platform.directory, directory, { recursive: true })
  rmSync(path.join(directory, 'cache'), { recursive: true })
  source.platform.dispose()

  const { platform } = await createSeededPlatform({ directory })
  const photoPath = expectedData.tables.pets[0].photo_path
  expect(await platform.files.readBytes({ root: 'documents', path: photoPath })).toHaveLength(2000)
})
