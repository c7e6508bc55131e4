import { randomUUID } from 'node:crypto'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { startTestBackend, type TestBackend } from '../../../../../dev/backend/start-test-backend'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { requestSignInCode } from '../../api/account'
import { upsertPet } from '../../database/repositories/pets'
import { signIn, signOut } from '../account/account'
import { getApiClient } from '../account/session'
import type { ServiceContext } from '../context'
import { publishLostAlert } from '../lost/lost-alert-form'
import { deletePet } from '../pets/delete-pet'
import { startRevocationSync, syncRevocations } from './revocation-sync'
import { saveTag } from './save-tag'

let backend: TestBackend

beforeAll(async () => {
  backend = await startTestBackend()
})
afterEach(disposeFakePlatforms)
afterAll(() => backend.stop())

async function signInAs(context: ServiceContext, email: string) {
  await requestSignInCode(getApiClient(context), { email })
  await signIn(context, { email, code: backend.getSignInCode(email) })
}

async function createPublishedPet() {
  const { context, platform, pets } = await createSeededPlatform({
    apiUrl: backend.url,
    pets: [{}],
  })
  const pet = pets[0]!
  const email = `${randomUUID()}@example.com`
  const contactPhone = '0532 123 45 67'
  await signInAs(context, email)
  const tag = await saveTag(context, {
    petId: pet.id,
    petName: pet.name,
    contactPhone,
    showWhatsApp: false,
  })
  const alert = await publishLostAlert(context, {
    id: randomUUID(),
    pet,
    values: { position: { lat: 41, lng: 29 }, photos: [], isPhoneShown: false, contactPhone },
  })
  const getStatuses = () =>
    Promise.all(
      [`GET /tags/${tag.tagId}`, `GET /lost/${alert.id}`].map(
        async route => (await backend.sendRequest(route)).status
      )
    )
  return { context, platform, pet, alert, email, getStatuses }
}

test('an alert omits the phone number while the contact toggle is off', async () => {
  expect((await createPublishedPet()).alert.contactPhone).toBeNull()
})

test('an offline deletion survives a relaunch and is sent at the next connection', async () => {
  const { context, platform, pet, getStatuses } = await createPublishedPet()
  platform.controls.setOnline(false)
  await deletePet(context, pet.id)

  const relaunch = await createSeededPlatform({ directory: platform.directory })
  const stopSync = startRevocationSync(relaunch.context)
  expect(await getStatuses()).toEqual([200, 200])
  relaunch.platform.controls.setOnline(true)
  await expect.poll(getStatuses, { timeout: 15_000 }).toEqual([404, 404])
  stopSync()
})

test("a deletion under another account is sent when the tag's owner signs in again", async () => {
  const { context, pet, email, getStatuses } = await createPublishedPet()
  await signOut(context)
  await signInAs(context, 'other@example.com')
  await deletePet(context, pet.id)
  await syncRevocations(context)
  expect(await getStatuses()).toEqual([200, 200])

  await signOut(context)
  const stopSync = startRevocationSync(context)
  await signInAs(context, email)
  await expect.poll(getStatuses, { timeout: 15_000 }).toEqual([404, 404])
  stopSync()
})

test('a pet that is restored before the next connection keeps its tag and alert', async () => {
  const { context, platform, pet, getStatuses } = await createPublishedPet()
  platform.controls.setOnline(false)
  await deletePet(context, pet.id)
  await context.database.write(db => upsertPet(db, pet))

  platform.controls.setOnline(true)
  await syncRevocations(context)
  expect(await getStatuses()).toEqual([200, 200])
})
