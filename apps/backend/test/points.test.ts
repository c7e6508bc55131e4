import {
  DAY_MS,
  encodeGeohash,
  getCircleBoundingBox,
  getQueryCells,
  HOUR_MS,
  MAX_MEDIA_BYTE_COUNT,
} from '@patiyol/shared'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { offsetPosition } from '../../../dev/backend/offset-position'
import {
  buildBowl,
  buildHazard,
  buildShelter,
  buildStray,
  createImage,
  MODA,
  MODA_CELL,
  setUpBackend,
  toUploadForm,
  waitUntil,
} from './support'

const { backend, guest, createUser, createUserWithDevice, advanceClock, getSentPushes, queryRows } =
  await setUpBackend()
const LIST_ROUTE = `GET /points?geohash=${MODA_CELL}`

describe('listing', () => {
  it('finds pins on both sides of a geohash boundary, each once', async () => {
    const user = await createUser()
    const corner = { lat: 45, lng: 0 }
    const hazards = [-10, 10].flatMap(northM =>
      [-10, 10].map(eastM => buildHazard(offsetPosition(corner, northM, eastM)))
    )
    for (const hazard of [...hazards, buildHazard()]) await user.getBody('POST /points', hazard)
    const cells = getQueryCells(getCircleBoundingBox(corner, 30))
    expect(new Set(cells.map(cell => cell[0])).size).toBe(4)
    const ids = await guest.listIds(`GET /points?geohash=${[...cells, cells[0].slice(0, 4)]}`)
    expect(ids.sort()).toEqual(hazards.map(({ id }) => id).sort())
  })

  it('hides shelters from guests', async () => {
    const user = await createUser()
    const shelter = await user.getBody('POST /points', buildShelter())
    expect(await guest.listIds(LIST_ROUTE)).toEqual([])
    expect(await user.listIds(LIST_ROUTE)).toEqual([shelter.id])
  })

  it('keeps hazards when a list is truncated', async () => {
    const hazard = await (await createUser()).getBody('POST /points', buildHazard())
    await queryRows(`insert into points (id, kind, lat, lng, geohash, owner_id, created_at, updated_at)
      select gen_random_uuid(), 'shelter', lat, lng, geohash, owner_id, now(), now()
      from points, generate_series(1, 5000)`)
    const { items, isTruncated } = await (await createUser()).getBody(LIST_ROUTE)
    expect([items.length, items[0].id, isTruncated]).toEqual([5000, hazard.id, true])
  })
})

describe('creation', () => {
  it('creates, counts and pushes once for a retried request', async () => {
    await createUserWithDevice('nearby', MODA)
    const user = await createUser()
    const hazard = buildHazard({ hazardType: 'poison' })
    await Promise.all(Array.from({ length: 12 }, () => user.getBody('POST /points', hazard)))
    expect(await guest.listIds(LIST_ROUTE)).toEqual([hazard.id])
    expect(await getSentPushes()).toHaveLength(1)
  })

  it('enforces the daily quota under concurrent requests', async () => {
    const user = await createUser()
    const outcomes = await Promise.all(
      Array.from({ length: 32 }, () => user.getOutcome('POST /points', buildBowl()))
    )
    expect(outcomes.filter(outcome => outcome !== '201')).toEqual(
      Array(2).fill('429 quota_exceeded')
    )
    expect(await guest.listIds(LIST_ROUTE)).toHaveLength(30)
  })

  it("pushes poison, and no other type, within 1 km in each device's language", async () => {
    const reporter = await createUserWithDevice('reporter', MODA)
    await createUserWithDevice('english', { ...offsetPosition(MODA, 900), language: 'en' })
    await createUserWithDevice('turkish', offsetPosition(MODA, 0, -900))
    await createUserWithDevice('distant', offsetPosition(MODA, 1100))
    await createUserWithDevice('without-position')
    const hazard = await reporter.getBody('POST /points', buildHazard())
    expect(await getSentPushes()).toEqual([])

    for (const note of ['Corrected type', 'Second edit']) {
      await reporter.getBody(`PUT /points/${hazard.id}`, { ...hazard, hazardType: 'poison', note })
    }
    const data = { url: `patiyol://points/${hazard.id}` }
    expect(await getSentPushes()).toMatchObject([
      { token: 'english', payload: { title: 'Suspected poison nearby', data } },
      { token: 'turkish', payload: { title: 'Yakınında zehir şüphesi', data } },
    ])
  })
})

describe('votes', () => {
  it.each([
    ['glass', 'a:resolve', { active: false }],
    ['glass', 'a:confirm b:resolve', { active: false }],
    ['glass', 'a:resolve a:confirm', { active: true, confirmations: 1, viewerVote: 'confirm' }],
    ['glass', 'reporter:confirm a:confirm a:confirm', { active: true, confirmations: 1 }],
    [
      'poison',
      'a:resolve a:resolve',
      { active: true, isReportedGone: true, viewerVote: 'resolve' },
    ],
    ['poison', 'a:resolve b:resolve', { active: false }],
    ['poison', 'a:resolve b:confirm', { active: true, isReportedGone: false }],
    ['poison', 'a:confirm a:resolve', { active: true, confirmations: 0 }],
    ['poison', 'reporter:resolve', { active: false }],
    ['poison', 'a:confirm reporter:resolve', { active: true, isReportedGone: true }],
    ['poison', 'a:confirm reporter:resolve b:resolve', { active: false }],
  ])('%s after %s', async (hazardType, votes, expected) => {
    const users = { reporter: await createUser(), a: await createUser(), b: await createUser() }
    let hazard = await users.reporter.getBody('POST /points', buildHazard({ hazardType }))
    for (const [name, action] of votes.split(' ').map(vote => vote.split(':'))) {
      hazard = await users[name].getBody(`PATCH /points/${hazard.id}`, { action })
    }
    expect(hazard).toMatchObject(expected)
    expect(await guest.listIds(LIST_ROUTE)).toHaveLength(expected.active ? 1 : 0)
  })

  it('counts concurrent votes exactly', async () => {
    const [reporter, ...voters] = await Promise.all(Array.from({ length: 11 }, () => createUser()))
    const { id } = await reporter.getBody('POST /points', buildHazard({ hazardType: 'poison' }))
    const castVotes = (users, action) =>
      Promise.all(users.map(user => user.getBody(`PATCH /points/${id}`, { action })))
    await castVotes([...voters, ...voters], 'confirm')
    expect(await reporter.getBody(`GET /points/${id}`)).toMatchObject({
      confirmations: 10,
      viewerVote: null,
    })
    await castVotes(voters.slice(0, 2), 'resolve')
    expect(await guest.getBody(`GET /points/${id}`)).toMatchObject({
      confirmations: 8,
      active: false,
    })
    expect(await reporter.getOutcome(`PATCH /points/${id}`, { action: 'confirm' })).toBe(
      '409 item_inactive'
    )
  })

  it('hides a hazard 7 days after its last confirmation, a repeated one too', async () => {
    const [reporter, voter] = [await createUser(), await createUser()]
    const { id } = await reporter.getBody('POST /points', buildHazard())
    for (let index = 0; index < 2; index++) {
      await voter.getBody(`PATCH /points/${id}`, { action: 'confirm' })
      advanceClock(7 * DAY_MS - HOUR_MS)
      expect(await guest.listIds(LIST_ROUTE)).toEqual([id])
    }
    advanceClock(HOUR_MS)
    expect(await guest.listIds(LIST_ROUTE)).toEqual([])
    expect(await guest.getBody(`GET /points/${id}`)).toMatchObject({ active: false })
  })

  it('stops the reporter from editing or retracting once someone else confirms', async () => {
    const [reporter, voter] = [await createUser(), await createUser()]
    const hazard = await reporter.getBody('POST /points', buildHazard())
    await voter.getBody(`PATCH /points/${hazard.id}`, { action: 'confirm' })
    expect(await reporter.getBody(`GET /points/${hazard.id}`)).toMatchObject({
      isOwner: true,
      canEdit: false,
    })
    expect(await reporter.getOutcome(`PUT /points/${hazard.id}`, hazard)).toBe(
      '403 hazard_confirmed'
    )
    expect(await reporter.getOutcome(`DELETE /points/${hazard.id}`)).toBe('403 hazard_confirmed')
  })

  it('lets anyone set the status of a bowl, but not resolve it', async () => {
    const [owner, neighbour] = [await createUser(), await createUser()]
    const bowl = await owner.getBody('POST /points', buildBowl())
    advanceClock(3 * HOUR_MS)
    await neighbour.getBody(`PATCH /points/${bowl.id}`, { bowlStatus: 'empty' })
    const { bowlStatus, bowlStatusAt } = await owner.getBody(`GET /points/${bowl.id}`)
    expect(bowlStatus).toBe('empty')
    expect(Date.parse(bowlStatusAt) - Date.parse(bowl.bowlStatusAt)).toBeGreaterThanOrEqual(
      3 * HOUR_MS
    )
    expect(await neighbour.getOutcome(`PATCH /points/${bowl.id}`, { action: 'resolve' })).toBe(
      '400 validation_failed'
    )
  })
})

describe('events', () => {
  it('sends shelter and stray events to signed-in sockets only, with three fields', async () => {
    const user = await createUser()
    const guestLog = await guest.recordEvents([MODA_CELL, MODA_CELL.slice(0, 4)])
    const userLog = await user.recordEvents([encodeGeohash(MODA, 6)])
    await user.getBody('POST /points', buildHazard({ lat: 39.9, lng: 32.8 }))
    const shelter = await user.getBody('POST /points', buildShelter())
    const stray = await user.getBody('POST /strays', buildStray())
    const hazard = await user.getBody('POST /points', buildHazard())

    const name = 'point:updated'
    const expectedEvents = [
      { name, id: shelter.id, kind: 'shelter', geohash: encodeGeohash(MODA) },
      { name, id: stray.id, kind: 'stray', geohash: encodeGeohash(MODA, 7) },
      { name, id: hazard.id, kind: 'hazard', geohash: encodeGeohash(MODA) },
    ]
    await waitUntil(() => expect(userLog.events).toEqual(expectedEvents))
    await waitUntil(() => expect(guestLog.events).toEqual(expectedEvents.slice(2)))
  })

  it('tells the previous cell when a pin moves away, and replaces rooms on request', async () => {
    const user = await createUser()
    const ankara = { lat: 39.9, lng: 32.8 }
    const hazard = await user.getBody('POST /points', buildHazard(ankara))
    const { events, socket } = await guest.recordEvents(['u000'])
    expect(await socket.emitWithAck('rooms:set', ['member:sxk9'])).toEqual({ ok: false })
    await socket.emitWithAck('rooms:set', [MODA_CELL])
    await user.getBody('POST /points', buildHazard({ lat: 45.01, lng: 0.01 }))
    await user.getBody(`PUT /points/${hazard.id}`, { ...hazard, ...MODA })
    await user.getBody(`PUT /points/${hazard.id}`, hazard)
    await waitUntil(() => expect(events.map(event => event.id)).toEqual([hazard.id, hazard.id]))
  })
})

describe('photos', () => {
  it('re-encodes an upload upright, at 1600 px and without metadata', async () => {
    const original = await createImage(1000, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
      .jpeg()
      .toBuffer()
    expect((await sharp(original).metadata()).exif).toBeDefined()
    const { key } = await (await createUser()).getBody('POST /media', toUploadForm(original))
    const response = await fetch(`${backend.url}/media/${key}`)
    const { format, width, height, exif } = await sharp(await response.arrayBuffer()).metadata()
    expect([format, width, height, exif]).toEqual(['jpeg', 1600, 800, undefined])
  })

  it('refuses other content and images over the limits', async () => {
    const user = await createUser()
    const uploadBytes = bytes => user.getOutcome('POST /media', toUploadForm(bytes))
    const jpeg = await createImage(400, 400).jpeg().toBuffer()
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'
    for (const bytes of ['', 'text', svg, jpeg.subarray(0, jpeg.length / 2)]) {
      expect(await uploadBytes(bytes)).toBe('400 image_invalid')
    }
    expect(await uploadBytes(Buffer.alloc(MAX_MEDIA_BYTE_COUNT + 1))).toBe('413 payload_too_large')
    expect(await uploadBytes(await createImage(5001, 5000).jpeg().toBuffer())).toBe(
      '413 payload_too_large'
    )
  })

  it("refuses another account's photo", async () => {
    const photoKey = await (await createUser()).uploadPhoto()
    expect(await (await createUser()).getOutcome('POST /points', buildHazard({ photoKey }))).toBe(
      '400 photo_not_found'
    )
  })
})

it('withdraws a vote without confirming the hazard or restarting its 7 days', async () => {
  const [reporter, voter] = [await createUser(), await createUser()]
  const { id, expiresAt } = await reporter.getBody('POST /points', buildHazard())
  const route = `DELETE /points/${id}/vote`
  await voter.getBody(`PATCH /points/${id}`, { action: 'resolve' })
  expect(await reporter.getBody(route)).toMatchObject({ active: false })
  const expected = { active: true, isReportedGone: false, confirmations: 0, viewerVote: null }
  expect(await voter.getBody(route)).toMatchObject({ ...expected, expiresAt })
  await voter.getBody(`PATCH /points/${id}`, { action: 'confirm' })
  expect(await voter.getBody(route)).toMatchObject(expected)
})
