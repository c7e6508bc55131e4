import { DAY_MS, encodeGeohash, getDistanceM, getGeohashCenter } from '@patiyol/shared'
import fc from 'fast-check'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { insertDevices } from '../../../dev/backend/insert-devices'
import { offsetPosition } from '../../../dev/backend/offset-position'
import { findAlertRecipients } from '../src/services/pushes'
import { buildAlert, buildStray, buildTag, MODA, PHONE, setUpBackend, waitUntil } from './support'

const { backend, guest, createUser, createUserWithDevice, advanceClock, getSentPushes } =
  await setUpBackend()
const listAlertIds = ({ lat, lng }) => guest.listIds(`GET /lost?lat=${lat}&lng=${lng}`)

describe('strays', () => {
  it('gives the exact position and the right to edit to caregivers only', async () => {
    const [creator, user] = [await createUser(), await createUser()]
    const photoKeys = [await creator.uploadPhoto()]
    const { id } = await creator.getBody('POST /strays', buildStray({ photoKeys }))
    const geohash = encodeGeohash(MODA, 7)
    const publicView = { geohash, ...getGeohashCenter(geohash), canEdit: false, caregiverCount: 1 }
    const stray = await user.getBody(`GET /strays/${id}`)
    expect(stray).toMatchObject(publicView)

    expect(await user.getBody(`PUT /strays/${id}/caregiver`)).toMatchObject({
      ...MODA,
      caregiverCount: 2,
    })
    expect(await creator.getOutcome(`DELETE /strays/${id}`)).toBe('403 forbidden')
    const changes = { neutered: 'yes', photoKeys: [...photoKeys, await user.uploadPhoto()] }
    expect(await user.getBody(`PUT /strays/${id}`, { ...stray, ...changes })).toMatchObject({
      ...MODA,
      ...changes,
    })
    expect(await user.getBody(`DELETE /strays/${id}/caregiver`)).toMatchObject(publicView)
  })

  it('answers the second of two concurrent edits with 409', async () => {
    const user = await createUser()
    const stray = await user.getBody('POST /strays', buildStray())
    const names = ['Duman', 'Pamuk']
    const outcomes = await Promise.all(
      names.map(name => user.getOutcome(`PUT /strays/${stray.id}`, { ...stray, name }))
    )
    expect(outcomes.toSorted()).toEqual(['200', '409 version_conflict'])
    expect(await user.getBody(`GET /strays/${stray.id}`)).toMatchObject({
      name: names[outcomes.indexOf('200')],
      version: 2,
    })
  })

  it('creates or replaces a record on a PUT without a version, but revives none with one', async () => {
    const [creator, user] = [await createUser(), await createUser()]
    const { id, ...content } = buildStray()
    const route = `PUT /strays/${id}`
    expect(await creator.getOutcome(route, { ...content, version: 1 })).toBe('404 not_found')
    expect(await creator.getBody(route, content)).toMatchObject({ id, isCaregiver: true })
    expect(await user.getOutcome(route, content)).toBe('403 forbidden')
    expect(await creator.getBody(route, { ...content, neutered: 'yes' })).toMatchObject({
      neutered: 'yes',
      version: 2,
    })
  })

  it('allows six photos and ten claims a day', async () => {
    const [creator, user] = [await createUser(), await createUser()]
    const photoKeys = await Promise.all(Array.from({ length: 7 }, creator.uploadPhoto))
    expect(await creator.getOutcome('POST /strays', buildStray({ photoKeys }))).toBe(
      '400 validation_failed'
    )
    const { id } = await creator.getBody(
      'POST /strays',
      buildStray({ photoKeys: photoKeys.slice(1) })
    )
    for (let index = 0; index < 10; index++) {
      for (const method of ['PUT', 'PUT', 'DELETE'])
        await user.getBody(`${method} /strays/${id}/caregiver`)
    }
    expect(await user.getOutcome(`PUT /strays/${id}/caregiver`)).toBe('429 quota_exceeded')
  })
})

describe('lost alerts', () => {
  it('reaches a user 3 km away and not one 8 km away, until it is resolved', async () => {
    const [nearPosition, farPosition] = [3000, 8000].map(distanceM =>
      offsetPosition(MODA, distanceM)
    )
    const owner = await createUserWithDevice('owner', MODA)
    await createUserWithDevice('near', { ...nearPosition, language: 'en' })
    await createUserWithDevice('far', farPosition)
    const { events } = await guest.recordEvents()
    const { id } = await owner.getBody('POST /lost', buildAlert({ contactPhone: PHONE }))

    expect(await getSentPushes()).toMatchObject([
      {
        token: 'near',
        payload: { title: 'Lost dog nearby: Zeytin', data: { url: `patiyol://lost/${id}` } },
      },
    ])
    expect([await listAlertIds(nearPosition), await listAlertIds(farPosition)]).toEqual([[id], []])
    expect(await guest.getBody(`GET /lost/${id}`)).toMatchObject({
      contactPhone: PHONE,
      petId: null,
    })

    await owner.getBody(`POST /lost/${id}/resolve`)
    expect(await listAlertIds(MODA)).toEqual([])
    expect(await guest.getBody(`GET /lost/${id}`)).toMatchObject({
      status: 'found',
      contactPhone: null,
    })
    await waitUntil(() =>
      expect(events.map(event => event.name)).toEqual(['lost:new', 'lost:resolved'])
    )
  })

  it('applies the corrections in a retry, without a second push', async () => {
    const owner = await createUser()
    await createUserWithDevice('neighbour', MODA)
    const input = buildAlert({ contactPhone: PHONE })
    const { expiresAt } = await owner.getBody('POST /lost', input)
    const changes = { contactPhone: null, note: 'Red collar', ...offsetPosition(MODA, 300) }
    await owner.getBody('POST /lost', { ...input, ...changes })
    expect(await guest.getBody(`GET /lost/${input.id}`)).toMatchObject({ ...changes, expiresAt })
    expect(await getSentPushes()).toHaveLength(1)
  })

  it('allows one active alert per pet, for 14 days', async () => {
    const owner = await createUser()
    const { petId } = buildAlert()
    const outcomes = await Promise.all(
      [1, 2].map(() => owner.getOutcome('POST /lost', buildAlert({ petId })))
    )
    expect(outcomes.sort()).toEqual(['201', '409 alert_already_active'])
    advanceClock(13.99 * DAY_MS)
    const [id] = await owner.listIds('GET /lost/mine')
    advanceClock(0.01 * DAY_MS)
    expect(await listAlertIds(MODA)).toEqual([])
    expect(await guest.getBody(`GET /lost/${id}`)).toMatchObject({ status: 'expired' })
    expect(await owner.getOutcome('POST /lost', buildAlert({ petId }))).toBe('201')
  })

  it('refuses a fourth alert in a day, but not a retry', async () => {
    const owner = await createUser()
    const alerts = [buildAlert(), buildAlert(), buildAlert()]
    for (const alert of [...alerts, ...alerts]) await owner.getBody('POST /lost', alert)
    expect(await owner.getOutcome('POST /lost', buildAlert())).toBe('429 quota_exceeded')
  })

  it('measures a distance too small for PostgreSQL to square', async () => {
    const { id } = await (
      await createUser()
    ).getBody('POST /lost', buildAlert({ lat: 1e-200, lng: 5e-324 }))
    expect(await listAlertIds({ lat: 0, lng: 0 })).toEqual([id])
  })

  it('selects the same recipients as a brute-force distance check', async () => {
    const generateDegrees = (min, max) =>
      fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map(value => value / 1000)
    const centers = fc.record({
      lat: fc.oneof(
        generateDegrees(-90, 90),
        fc.constantFrom(0, 45, 78.2, 89.9, 89.97, 90, -89.99)
      ),
      lng: fc.oneof(generateDegrees(-180, 180), fc.constantFrom(0, 45, 179.99, 180, -180, -179.98)),
    })
    const offsets = fc.array(fc.tuple(generateDegrees(-7000, 7000), generateDegrees(-7000, 7000)), {
      minLength: 60,
      maxLength: 60,
    })
    const { userId: ownerId } = await createUser()
    const devices = []
    await fc.assert(
      fc.asyncProperty(centers, offsets, async (center, offsetsM) => {
        const positions = offsetsM
          .map(([northM, eastM]) =>
            offsetPosition({ ...center, lat: Math.min(center.lat, 89.999) }, northM, eastM)
          )
          .map(({ lat, lng }) => ({
            lat: Math.max(-90, Math.min(90, lat)),
            lng: (((lng % 360) + 540) % 360) - 180,
          }))
        const tokens = await insertDevices(backend.context.database, positions)
        devices.push(...positions.map((position, index) => ({ ...position, token: tokens[index] })))

        const recipients = await findAlertRecipients(backend.context.database, {
          ...center,
          ownerId,
          radiusM: 5000,
        })
        const expectedTokens = devices
          .filter(device => getDistanceM(center, device) <= 5000)
          .map(({ token }) => token)
        expect(expectedTokens.length).toBeGreaterThan(0)
        expect(recipients.flatMap(group => group.pushTokens).sort()).toEqual(expectedTokens.sort())
      }),
      { endOnFailure: true }
    )
  })
})

describe('tags', () => {
  const scan = { ...MODA, accuracyM: 12 }

  it('keeps the tag id on an update, and issues a new one after a revocation', async () => {
    const owner = await createUser()
    const input = buildTag()
    const { tagId, url } = await owner.getBody('POST /tags', input)
    expect(url).toBe(`${backend.url}/t/${tagId}`)
    await owner.getBody('POST /tags', { ...input, petName: 'Paşa' })
    expect((await owner.getBody('GET /tags')).items).toMatchObject([{ tagId, petName: 'Paşa' }])
    await owner.getBody(`DELETE /tags/${tagId}`)
    expect((await owner.getBody('POST /tags', input)).tagId).not.toBe(tagId)
    expect(await guest.getOutcome(`POST /tags/${tagId}/scan`, scan)).toBe('404 not_found')
    expect(await guest.send(`GET /t/${tagId}`)).toMatchObject({
      status: 404,
      body: expect.stringContaining('kullanımda değil'),
    })
  })

  it("pushes a scan to the owner's current devices, once for a retry", async () => {
    const owner = await createUserWithDevice('rotated')
    await createUserWithDevice('neighbour', MODA)
    const { tagId } = await owner.getBody('POST /tags', buildTag())
    await owner.getBody('PUT /devices', { pushToken: 'phone', platform: 'ios' })
    await (
      await createUser(owner.email)
    ).getBody('PUT /devices', { pushToken: 'tablet', platform: 'android' })
    const storedScan = await guest.getBody(`POST /tags/${tagId}/scan`, scan)
    await guest.getBody(`POST /tags/${tagId}/scan`, storedScan)

    const payload = { data: { url: `patiyol://tags/${tagId}/scans` } }
    expect(await getSentPushes()).toMatchObject([
      { token: 'phone', payload },
      { token: 'tablet', payload },
    ])
    expect((await owner.getBody(`GET /tags/${tagId}/scans`)).items).toMatchObject([scan])
  })

  it("sends a scan's push ahead of an alert's backlog", async () => {
    await insertDevices(backend.context.database, Array(150).fill(MODA))
    const owner = await createUserWithDevice('owner')
    const { tagId } = await owner.getBody('POST /tags', buildTag())
    const sendSpy = vi
      .spyOn(backend.pushSender, 'send')
      .mockImplementationOnce(() => guest.getBody(`POST /tags/${tagId}/scan`, scan))
    onTestFinished(() => sendSpy.mockRestore())
    await owner.getBody('POST /lost', buildAlert())
    await getSentPushes()
    expect(sendSpy.mock.calls.slice(0, 100).map(([token]) => token)).toContain('owner')
  })

  it('refuses the 11th scan in an hour, and never records a page view', async () => {
    const owner = await createUser()
    const { tagId } = await owner.getBody('POST /tags', buildTag())
    await guest.getBody(`GET /t/${tagId}`)
    const outcomes = await Promise.all(
      Array.from({ length: 11 }, () => guest.getOutcome(`POST /tags/${tagId}/scan`, scan))
    )
    expect(outcomes.filter(outcome => outcome !== '201')).toEqual(['429 rate_limited'])
    expect(await guest.getBody(`GET /t/${tagId}`)).toContain(`href="tel:${PHONE}"`)
    expect(await owner.listIds(`GET /tags/${tagId}/scans`)).toHaveLength(10)
  })

  it.each([
    ['tr-TR,tr;q=0.9,en;q=0.8', '', 'Sahibini ara'],
    ['de-DE', '', 'Call the owner'],
    ['tr', '?lang=en', 'Call the owner'],
  ])("renders the finder's page for %s%s", async (acceptedLanguages, query, expected) => {
    const { tagId } = await (await createUser()).getBody('POST /tags', buildTag())
    const { body, headers } = await guest.send(`GET /t/${tagId}${query}`, undefined, {
      'accept-language': acceptedLanguages,
    })
    expect(body).toContain(expected)
    expect(Buffer.byteLength(body)).toBeLessThan(20_000)
    expect(body.split('</head>')[0]).not.toContain('1234567')
    expect([headers.get('cache-control'), headers.get('x-robots-tag')]).toEqual([
      'no-store',
      'noindex',
    ])
  })

  it("revokes the tag and alert of the caller's deleted pet only", async () => {
    const [owner, otherUser] = [await createUser(), await createUser()]
    const { tagId, petId } = await owner.getBody('POST /tags', buildTag())
    const { id } = await owner.getBody('POST /lost', buildAlert({ petId }))
    await otherUser.getBody(`DELETE /pets/${petId}`)
    expect([await listAlertIds(MODA), await guest.getOutcome(`GET /tags/${tagId}`)]).toEqual([
      [id],
      '200',
    ])
    await owner.getBody(`DELETE /pets/${petId}`)
    expect([await listAlertIds(MODA), await guest.getOutcome(`GET /tags/${tagId}`)]).toEqual([
      [],
      '404 not_found',
    ])
  })
})
