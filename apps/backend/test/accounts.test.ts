import { readdir } from 'node:fs/promises'
import { DAY_MS, MINUTE_MS } from '@patiyol/shared'
import { describe, expect, it } from 'vitest'
import { deleteExpiredData } from '../src/services/retention'
import {
  buildAlert,
  buildBowl,
  buildHazard,
  buildStray,
  buildTag,
  MODA,
  MODA_CELL,
  PHONE,
  setUpBackend,
  waitUntil,
} from './support'

const { backend, guest, createUser, createUserWithDevice, advanceClock, queryRows } =
  await setUpBackend()
const email = 'ada@example.com'

async function requestCode() {
  await guest.getBody('POST /auth/request', { email })
  return backend.getSignInCode(email)
}
const verifyCode = code => guest.getOutcome('POST /auth/verify', { email, code })
const getWrongCode = code => (code === '000000' ? '111111' : '000000')
const countRows = async table => (await queryRows(`select from ${table}`)).length
const hasMediaFile = async key =>
  (await readdir(backend.mediaDirectory, { recursive: true })).some(name => name.includes(key))

describe('sign-in', () => {
  it('accepts a code once, also under concurrent use', async () => {
    const code = await requestCode()
    const outcomes = await Promise.all([code, code, code].map(verifyCode))
    expect(outcomes.filter(outcome => outcome === '200')).toHaveLength(1)
    expect(await verifyCode(code)).toBe('400 code_expired')
  })

  it('mails in the requested language and treats letter case as one account', async () => {
    const { userId } = await createUser(email)
    await guest.getBody('POST /auth/request', { email: 'Ada@Example.com', language: 'en' })
    expect(backend.mailSender.messages).toMatchObject([
      { to: email, subject: 'Your Patiyol sign-in code' },
    ])
    const code = backend.getSignInCode(email)
    expect(await guest.getBody('POST /auth/verify', { email, code })).toMatchObject({ userId })
  })

  it.each([
    [9.5, '200'],
    [10, '400 code_expired'],
  ])('answers a code after %d minutes with %s', async (minuteCount, expected) => {
    const code = await requestCode()
    advanceClock(minuteCount * MINUTE_MS)
    expect(await verifyCode(code)).toBe(expected)
  })

  it('allows five attempts, however many arrive at once', async () => {
    const code = await requestCode()
    const outcomes = await Promise.all(Array(8).fill(getWrongCode(code)).map(verifyCode))
    expect(outcomes.filter(outcome => outcome === '400 code_invalid')).toHaveLength(5)
    expect(await verifyCode(code)).toBe('400 code_expired')
    expect(await verifyCode(await requestCode())).toBe('200')
  })

  it('stores neither codes nor tokens in plain text', async () => {
    const token = await backend.signIn(email)
    const code = await requestCode()
    const storedText = JSON.stringify(await queryRows('select * from sign_in_codes, sessions'))
    expect(storedText).toContain('token_hash')
    for (const secret of [token, code, email]) expect(storedText).not.toContain(secret)
  })

  it('limits requests per address', async () => {
    for (let index = 0; index < 5; index++) await requestCode()
    const response = await guest.send('POST /auth/request', { email })
    expect(response).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } })
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(3000)
    expect(backend.mailSender.messages).toHaveLength(5)
  })

  it('limits requests per client, counting an IPv6 network as one client', async () => {
    const requestFrom = address =>
      guest.getOutcome(
        'POST /auth/request',
        { email: `${address.replaceAll(':', '')}@example.com` },
        { 'x-forwarded-for': address }
      )
    await requestFrom('2001:db8::1')
    await queryRows("update rate_limits set points = 199 where key like 'codeRequestsPerClient%'")
    expect(await requestFrom('2001:db8::2')).toBe('204')
    expect(await requestFrom('2001:db8::3')).toBe('429 rate_limited')
    expect(await requestFrom('2001:db8:1::3')).toBe('204')
  })
})

describe('devices', () => {
  const listDevices = () => queryRows('select push_token, lat, lng from devices')

  it('keeps the latest rounded position, and none after nearby alerts are turned off', async () => {
    const user = await createUserWithDevice('old-token', { lat: 41, lng: 29 })
    await user.getBody('PUT /devices', { pushToken: 'new-token', platform: 'ios', ...MODA })
    expect(await listDevices()).toEqual([{ push_token: 'new-token', lat: 40.983, lng: 29.026 }])
    await user.getBody('PUT /devices', { pushToken: 'new-token', platform: 'ios' })
    expect(await listDevices()).toEqual([{ push_token: 'new-token', lat: null, lng: null }])
  })

  it('moves a token to the account that registered it last', async () => {
    await createUserWithDevice('token')
    const { userId } = await createUserWithDevice('token')
    expect(await queryRows('select user_id from devices')).toEqual([{ user_id: userId }])
  })

  it('ends one session, with its device and sockets, on sign-out', async () => {
    const user = await createUserWithDevice('token', MODA)
    const otherSession = await createUser(user.email)
    const { socket } = await user.recordEvents()
    await user.getBody('POST /auth/sign-out')
    expect(await user.getOutcome(`GET /points?geohash=${MODA_CELL}`)).toBe('401 unauthenticated')
    expect(await otherSession.getOutcome('GET /account')).toBe('200')
    expect(await listDevices()).toEqual([])
    await waitUntil(() => expect(socket.connected).toBe(false))
    await expect(user.recordEvents()).rejects.toThrow('unauthenticated')
  })
})

it('deletes an account with all its data, except strays that have other caregivers', async () => {
  const [user, neighbour] = [await createUserWithDevice('token', MODA), await createUser()]
  const [deletedKey, unusedKey, keptKey] = await Promise.all([1, 2, 3].map(user.uploadPhoto))
  const hazard = await user.getBody('POST /points', buildHazard({ photoKey: deletedKey }))
  await user.getBody('POST /lost', buildAlert())
  await user.getBody('POST /strays', buildStray())
  const sharedStray = await user.getBody('POST /strays', buildStray({ photoKeys: [keptKey] }))
  await neighbour.getBody(`PUT /strays/${sharedStray.id}/caregiver`)
  const { tagId } = await user.getBody('POST /tags', buildTag())
  await guest.getBody(`POST /tags/${tagId}/scan`, { ...MODA, accuracyM: 5 })
  const { id: itemId } = await neighbour.getBody('POST /points', buildHazard())
  await user.getBody(`PATCH /points/${itemId}`, { action: 'confirm' })
  await user.getBody('POST /reports', { itemKind: 'hazard', itemId, reason: 'spam' })
  await user.getBody('POST /blocks', { itemKind: 'hazard', itemId })
  const { events } = await guest.recordEvents()

  await user.getBody('DELETE /account')

  expect(await user.getOutcome('GET /account')).toBe('401 unauthenticated')
  for (const table of [
    'devices',
    'lost_alerts',
    'tags',
    'tag_scans',
    'hazard_votes',
    'reports',
    'blocks',
  ]) {
    expect(await countRows(table), table).toBe(0)
  }
  expect(await queryRows('select email from users')).toEqual([{ email: neighbour.email }])
  expect((await guest.getBody(`GET /points?geohash=${MODA_CELL}`)).items).toMatchObject([
    { id: itemId, confirmations: 0 },
  ])
  expect((await neighbour.getBody(`GET /strays?geohash=${MODA_CELL}`)).items).toMatchObject([
    { id: sharedStray.id, caregiverCount: 1, canDelete: true },
  ])
  expect(await Promise.all([deletedKey, unusedKey, keptKey].map(hasMediaFile))).toEqual([
    false,
    false,
    true,
  ])
  await waitUntil(() => expect(events.map(event => event.id)).toContain(hazard.id))
})

it('stops showing poison as reported gone when the only voter deletes their account', async () => {
  const [reporter, voter] = [await createUser(), await createUser()]
  const { id } = await reporter.getBody('POST /points', buildHazard({ hazardType: 'poison' }))
  await voter.getBody(`PATCH /points/${id}`, { action: 'resolve' })
  const { events } = await guest.recordEvents()
  await voter.getBody('DELETE /account')
  expect(await guest.getBody(`GET /points/${id}`)).toMatchObject({
    active: true,
    isReportedGone: false,
  })
  await waitUntil(() => expect(events).toContainEqual(expect.objectContaining({ id })))
})

it('erases each kind of data after the period that the privacy page states', async () => {
  const user = await createUserWithDevice('token', MODA)
  const [hazardKey, bowlKey] = await Promise.all([1, 2, 3].map(user.uploadPhoto))
  await requestCode()
  await user.getBody('POST /points', buildHazard({ photoKey: hazardKey }))
  const bowl = await user.getBody('POST /points', buildBowl({ photoKey: bowlKey }))
  await user.getBody('POST /reports', { itemKind: 'bowl', itemId: bowl.id, reason: 'other' })
  await user.getBody('POST /lost', buildAlert({ contactPhone: PHONE }))
  const { tagId } = await user.getBody('POST /tags', buildTag())
  await guest.getBody(`POST /tags/${tagId}/scan`, { ...MODA, accuracyM: 5 })

  let elapsedDays = 0
  async function countRowsOnDay(day, rowSource) {
    advanceClock((day - elapsedDays) * DAY_MS)
    elapsedDays = day
    await deleteExpiredData(backend.context)
    return countRows(rowSource)
  }
  for (const [day, rowSource, countBefore, countAfter] of [
    [0.01, 'sign_in_codes', 1, 0],
    [1, 'media', 3, 2],
    [14, 'lost_alerts where contact_phone is not null', 1, 0],
    [7 + 30, 'points', 2, 1],
    [14 + 30, 'lost_alerts', 1, 0],
    [90, 'tag_scans union all select from devices where lat is not null', 2, 0],
    [180, 'reports', 1, 0],
    [365, 'sessions union all select from devices', 2, 0],
  ]) {
    expect(await countRowsOnDay(day - 0.01, rowSource), rowSource).toBe(countBefore)
    expect(await countRowsOnDay(day + 0.01, rowSource), rowSource).toBe(countAfter)
  }
  expect(await Promise.all([hazardKey, bowlKey].map(hasMediaFile))).toEqual([false, true])
  expect(await guest.getBody('GET /privacy?lang=en')).toContain('the owner alone, for 90 days')
})
