import { describe, expect, it } from 'vitest'
import {
  createPointSchema,
  getDealDate,
  getDealEndTimestampMs,
  getDealValidity,
  getLostAlertStatus,
  getTagUrl,
  isPointActive,
  parseTagUrl,
  saveTagSchema,
  verifyCodeSchema,
} from '.'

const ID = '3f0c1f0e-7b1a-4c55-9d0a-2f6f1d9b8a11'
const EXPIRES_AT = '2027-01-14T10:00:00.000Z'
const EXPIRY_MS = Date.parse(EXPIRES_AT)

describe('input schemas', () => {
  it('normalizes values as people type them', () => {
    expect(verifyCodeSchema.parse({ email: ' Ada@Example.COM ', code: '123 456' })).toEqual({
      email: 'ada@example.com',
      code: '123456',
    })
    const tag = { petId: ID, petName: ' 🐶 ', contactPhone: '0532 123 45 67', showWhatsApp: true }
    expect(saveTagSchema.parse(tag)).toMatchObject({ petName: '🐶', contactPhone: '+905321234567' })
    expect(saveTagSchema.safeParse({ ...tag, contactPhone: '0532' }).success).toBe(false)
  })

  it('parses blank text to null and rejects text that PostgreSQL cannot store', () => {
    const shelter = { id: ID, kind: 'shelter', lat: 41, lng: 29 }
    expect(createPointSchema.parse({ ...shelter, note: ' ' })).toMatchObject({
      title: null,
      note: null,
    })
    for (const note of ['a\0b', '\ud83d']) {
      expect(createPointSchema.safeParse({ ...shelter, note }).success).toBe(false)
    }
  })
})

describe('expiry', () => {
  it('ends a hazard and a lost alert at expiresAt', () => {
    expect(isPointActive({ active: true, expiresAt: EXPIRES_AT }, EXPIRY_MS - 1)).toBe(true)
    expect(isPointActive({ active: true, expiresAt: EXPIRES_AT }, EXPIRY_MS)).toBe(false)
    expect(isPointActive({ active: true }, EXPIRY_MS)).toBe(true)
    const alert = { status: 'active', expiresAt: EXPIRES_AT } as const
    expect(getLostAlertStatus(alert, EXPIRY_MS - 1)).toBe('active')
    expect(getLostAlertStatus(alert, EXPIRY_MS)).toBe('expired')
    expect(getLostAlertStatus({ ...alert, status: 'found' }, EXPIRY_MS)).toBe('found')
  })

  it('keeps a deal valid through the end of its last day in Istanbul', () => {
    const deal = { startsAt: '2027-12-01', expiresAt: '2027-12-31' }
    const endMs = Date.parse('2027-12-31T21:00:00Z')
    expect(getDealEndTimestampMs(deal)).toBe(endMs)
    expect(getDealValidity(deal, getDealDate(endMs - 1))).toBe('active')
    expect(getDealValidity(deal, getDealDate(endMs))).toBe('ended')
    expect(getDealValidity(deal, '2027-11-30')).toBe('upcoming')
  })
})

describe('parseTagUrl', () => {
  const tagId = 'aB3dE5gH7jK9mN2p'

  it('reads the id from a tag URL', () => {
    expect(parseTagUrl(getTagUrl('https://patiyol.example/', tagId))).toBe(tagId)
    expect(parseTagUrl(` http://127.0.0.1:4000/t/${tagId}?lang=en\n`)).toBe(tagId)
  })

  it.each([
    tagId,
    `https://a.example/t/${tagId}x`,
    `https://a.example/?to=/t/${tagId}`,
    'WIFI:S:a;',
  ])('rejects %s', text => expect(parseTagUrl(text)).toBeNull())
})
