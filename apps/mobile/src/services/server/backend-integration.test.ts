import { encodeGeohash, MINUTE_MS, type ItemEvent } from '@patiyol/shared'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer, type RequestListener } from 'node:http'
import {
  connect,
  createServer as createTcpServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net'
import path from 'node:path'
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { startTestBackend, type TestBackend } from '../../../../../dev/backend/start-test-backend'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import {
  createSeededPlatform,
  type SeedOptions,
} from '../../../../../dev/fakes/node/seeded-platform'
import { getPosition } from '../../../test/point-fixtures'
import { requestSignInCode } from '../../api/account'
import { fetchBlocks } from '../../api/moderation'
import { fetchPoints } from '../../api/points'
import { selectHazardDrafts } from '../../database/repositories/hazard-drafts'
import { selectPet } from '../../database/repositories/pets'
import { signIn, signOut } from '../account/account'
import { syncAccount } from '../account/account-sync'
import { getApiClient, getSession, handleRejectedToken, isSignedIn } from '../account/session'
import { saveHazardDraft } from '../hazards/hazard-drafts'
import { findDuplicateHazard, sendHazardReport, voteOnHazard } from '../hazards/hazard-reports'
import { loadHazardSnapshot, refreshHazardSnapshot } from '../hazards/hazard-snapshot'
import { handleWalkPosition } from '../hazards/walk-hazards'
import { getNewPointValues, hazardFormSchema, type HazardFormInput } from '../map/point-form'
import { savePoint } from '../map/save-point'
import { getPhotoLocation } from '../pets/pet-photos'
import { updateSettings } from '../settings/settings'
import { subscribeToItemEvents } from './item-events'

const POLL_OPTIONS = { timeout: 20_000 }
const CENTER = getPosition(0, 0)
let backend: TestBackend

beforeAll(async () => {
  backend = await startTestBackend()
})
afterEach(async () => {
  disposeFakePlatforms()
  await backend.clearData()
})
afterAll(() => backend.stop())

async function runSql(sql: string) {
  return (await backend.context.database.$client.query(sql)).rows
}

function createGuest(options: SeedOptions = {}) {
  return createSeededPlatform({ apiUrl: backend.url, timestampMs: Date.now(), ...options })
}

async function createUser(options: SeedOptions = {}) {
  const device = await createGuest(options)
  const email = `${randomUUID()}@example.com`
  await requestSignInCode(getApiClient(device.context), { email })
  await signIn(device.context, { email, code: backend.getSignInCode(email) })
  await updateSettings(device.context, { nearbyAlerts: 'allowed' })
  await syncAccount(device.context)
  return device
}

function createReport(position = CENTER, fields: Partial<HazardFormInput> = {}) {
  return hazardFormSchema.parse({
    ...getNewPointValues(randomUUID(), position),
    kind: 'hazard',
    hazardType: 'glass',
    ...fields,
  })
}

async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}

async function createGuestBehindProxy(listener: RequestListener) {
  const server = createServer(listener)
  onTestFinished(() => server.closeAllConnections())
  return createGuest({ apiUrl: await listenOnLoopback(server) })
}

describe('sessions', () => {
  test('a 401 ends the session and the server cache, and keeps local records', async () => {
    const { context, platform, pets } = await createUser({
      pets: [{}],
      cacheItems: { 'server-cache': 'strays' },
    })
    await runSql('delete from sessions')
    await expect(fetchBlocks(getApiClient(context))).rejects.toMatchObject({
      code: 'unauthenticated',
    })
    expect(isSignedIn(context)).toBe(false)
    expect(platform.controls.getState().cacheItems).toEqual({})
    expect(await context.database.read(db => selectPet(db, pets[0]!.id))).toEqual(pets[0])
  })

  test('a late 401 for an earlier token and an unreadable keychain keep the session', async () => {
    const { platform } = await createUser()
    const { context } = await createGuest({ directory: platform.directory })
    const { secureStorage } = context.platform
    context.platform.secureStorage = {
      ...secureStorage,
      getItem: () => Promise.reject(new Error('locked')),
    }
    await expect(getSession(context)).rejects.toThrow('locked')
    context.platform.secureStorage = secureStorage
    await handleRejectedToken(context, 'earlier token')
    expect(await fetchBlocks(getApiClient(context))).toEqual([])
  })

  test('a token left by an earlier install is revoked, not used', async () => {
    const { secureItems } = (await createUser()).platform.controls.getState()
    const { context, platform } = await createGuest({ secureItems })
    expect(await getSession(context)).toBeNull()
    await syncAccount(context)
    expect(await runSql('select from sessions')).toEqual([])
    expect(platform.controls.getState().secureItems).toEqual({})
  })

  test('a database restored without its token is signed out', async () => {
    const { context } = await createGuest({
      seed: context => updateSettings(context, { userId: randomUUID() }),
    })
    await syncAccount(context)
    expect(isSignedIn(context)).toBe(false)
  })

  test('an offline sign-out removes the device at the next connection', async () => {
    const { context, platform } = await createUser()
    platform.controls.setOnline(false)
    await signOut(context)
    await syncAccount(context)
    expect(await runSql('select from devices')).toHaveLength(1)
    await syncAccount(
      (await createGuest({ directory: platform.directory, isOnline: true })).context
    )
    expect(await runSql('select from devices')).toHaveLength(0)
  })

  test('a missing GPS fix keeps the stored position, and a revoked permission removes it', async () => {
    const { context, platform } = await createUser({ language: 'tr' })
    await platform.controls.setPosition(null)
    await syncAccount(context)
    expect(await runSql('select lat, lng, language from devices')).toEqual([
      { lat: 40.983, lng: 29.026, language: 'tr' },
    ])
    platform.controls.setLocationAccess('denied')
    await syncAccount(context)
    expect(await runSql('select lat, lng from devices')).toEqual([{ lat: null, lng: null }])
  })
})

describe('responses that are not from the backend', () => {
  test.each([
    [200, 'response_invalid'],
    [401, 'unreachable'],
    [413, 'payload_too_large'],
    [429, 'rate_limited'],
    [502, 'unreachable'],
  ])('an HTML page with status %i gives %s', async (status, code) => {
    const { context } = await createGuestBehindProxy((_request, response) =>
      response.writeHead(status).end('<html>')
    )
    await expect(fetchPoints(getApiClient(context), ['sxk9'])).rejects.toMatchObject({ code })
  })

  test('a silent server times out and does not delay the location task', async () => {
    let pendingCount = 0
    const { context } = await createGuestBehindProxy(request => {
      pendingCount++
      request.socket.on('close', () => pendingCount--)
    })
    await handleWalkPosition(context, {
      walkId: 'walk',
      fix: { ...CENTER, t: Date.now(), accuracyM: 5, speedMps: 1 },
    })
    await expect.poll(() => pendingCount, POLL_OPTIONS).toBe(1)
    await expect(
      getApiClient(context).sendRequest({ path: '/healthz', timeoutMs: 20 })
    ).rejects.toMatchObject({ code: 'unreachable' })
  })
})

describe('hazard reports', () => {
  test('a duplicate has the same type within 30 m, also across a cell boundary', async () => {
    const { context } = await createUser()
    const boundary = { lat: 40.95703125, lng: 29 }
    const getPositionNorth = (distanceM: number) => ({
      ...boundary,
      lat: boundary.lat + distanceM / 111_195,
    })
    const original = createReport(getPositionNorth(-10))
    await savePoint(context, original)
    expect(encodeGeohash(getPositionNorth(19), 4)).not.toBe(encodeGeohash(original.position, 4))

    expect(await findDuplicateHazard(context, createReport(getPositionNorth(19)))).toMatchObject({
      id: original.id,
    })
    expect(await findDuplicateHazard(context, createReport(getPositionNorth(21)))).toBeNull()
    expect(
      await findDuplicateHazard(context, createReport(boundary, { hazardType: 'poison' }))
    ).toBeNull()
    expect(await findDuplicateHazard(context, original)).toBeNull()
  })

  test('a retry after a lost response creates one hazard, with the latest text', async () => {
    const { context } = await createUser()
    const report = createReport()
    await savePoint(context, report)
    await savePoint(context, { ...report, note: 'By the steps' })
    expect(await runSql('select note from points')).toEqual([{ note: 'By the steps' }])
  })

  test('a draft keeps its photo when the cache is emptied, and a refused send does not upload it twice', async () => {
    const { context, platform } = await createUser()
    const photo = { root: 'cache', path: 'picked.jpg' } as const
    await platform.files.writeFile(
      photo,
      await readFile(path.join(import.meta.dirname, '../../../assets/images/icon.png'))
    )
    const report = createReport(CENTER, { photos: [photo] })
    await saveHazardDraft(context, report)
    await platform.files.removePath(photo)

    const [draft] = await context.database.read(selectHazardDrafts)
    const values = { ...report, photos: [getPhotoLocation(draft!.photoPath!)] }
    await expect(
      sendHazardReport(context, { values: { ...values, isNew: false }, duplicateId: null })
    ).rejects.toMatchObject({ code: 'not_found' })
    const { photoKey } = await sendHazardReport(context, { values, duplicateId: null })
    expect(await runSql('select key from media')).toEqual([{ key: photoKey }])
    expect(await context.database.read(selectHazardDrafts)).toEqual([])
    expect(await platform.files.getUri(values.photos[0]!)).toBeNull()
  })

  test('withdrawing a resolve vote restores the hazard without confirming it', async () => {
    const hazard = await savePoint((await createUser()).context, createReport())
    const { context } = await createUser()
    const sendVote = (vote: 'resolve' | null) =>
      voteOnHazard(context, { hazardId: hazard.id, vote })
    expect(await sendVote('resolve')).toMatchObject({ active: false })
    const { updatedAt, isOwner, canEdit, ...expected } = hazard
    expect(await sendVote(null)).toMatchObject(expected)
  })

  test('stored hazards are refreshed after 10 minutes or a long move, and other areas are kept', async () => {
    const reporter = (await createUser()).context
    const { context, platform } = await createGuest()
    async function refreshIds(center = CENTER) {
      await refreshHazardSnapshot(context, center)
      return (await loadHazardSnapshot(context))!.hazards.map(hazard => hazard.id)
    }
    const first = await savePoint(reporter, createReport(getPosition(2900, 0)))
    const distant = await savePoint(reporter, createReport(getPosition(9000, 0)))
    expect(await refreshIds()).toEqual([first.id])

    await voteOnHazard(reporter, { hazardId: first.id, vote: 'resolve' })
    const second = await savePoint(reporter, createReport())
    platform.controls.advanceClock(9 * MINUTE_MS)
    expect(await refreshIds()).toEqual([first.id])
    platform.controls.advanceClock(MINUTE_MS)
    expect(await refreshIds()).toEqual([second.id])
    expect(await refreshIds(getPosition(8000, 0))).toEqual([distant.id, second.id])
  })
})

test('after a dropped socket the client refetches and receives events again', async () => {
  const sockets: Socket[] = []
  const apiUrl = await listenOnLoopback(
    createTcpServer(client => {
      const upstream = connect(Number(new URL(backend.url).port), '127.0.0.1')
      client.pipe(upstream).pipe(client)
      for (const socket of [client, upstream]) sockets.push(socket.on('error', () => undefined))
    })
  )
  const { context } = await createGuest({ apiUrl })
  const changes: (ItemEvent[] | null)[] = []
  const unsubscribe = subscribeToItemEvents(context, {
    cells: [encodeGeohash(CENTER, 5)],
    onChange: events => changes.push(events),
  })
  await expect.poll(() => changes, POLL_OPTIONS).toEqual([null])
  for (const socket of sockets) socket.destroy()
  await expect.poll(() => changes, POLL_OPTIONS).toEqual([null, null])

  const { id } = await savePoint((await createUser()).context, createReport())
  await expect.poll(() => changes[2], POLL_OPTIONS).toMatchObject([{ id, kind: 'hazard' }])
  unsubscribe()
  await expect.poll(() => sockets.every(socket => socket.destroyed), POLL_OPTIONS).toBe(true)
})
