import { randomUUID } from 'node:crypto'
import * as schemas from '@patiyol/shared'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { createApp } from '../src/app'
import { importDeals } from '../src/services/deals/deal-import'
import {
  buildAlert,
  buildBowl,
  buildHazard,
  buildShelter,
  buildStray,
  buildTag,
  createImage,
  MODA,
  MODA_CELL,
  setUpBackend,
  toUploadForm,
} from './support'

const { backend, guest, createUser, queryRows } = await setUpBackend()
const ROLES = ['guest', 'other user', 'owner']
const PUBLIC = [200, 200, 200]
const forSignedIn = status => [401, status, status]
const forOwner = status => [401, 403, status]

/** Each case is a route, its status for each of ROLES, its body and its response schema. */
async function createRouteCases(owner) {
  const csv = 'partner,category,code,description,expires_at\nShop,food,A1,Text,2999-01-01'
  await importDeals(backend.context.database, Buffer.from(csv))
  const [dealId] = await guest.listIds('GET /deals')
  const photoKey = await owner.uploadPhoto()
  const hazard = await owner.getBody('POST /points', buildHazard({ photoKey }))
  const bowl = await owner.getBody('POST /points', buildBowl())
  const shelter = await owner.getBody('POST /points', buildShelter())
  const stray = await owner.getBody('POST /strays', buildStray())
  const alert = await owner.getBody('POST /lost', buildAlert())
  const { tagId } = await owner.getBody('POST /tags', buildTag())
  const reference = { itemKind: 'hazard', itemId: hazard.id }
  const position = `lat=${MODA.lat}&lng=${MODA.lng}`
  const upload = toUploadForm(await createImage().png().toBuffer())
  const optionalFields = { title: 'Park', note: 'Note', radiusM: 10, photoKey: null }
  return [
    ['GET /healthz', PUBLIC],
    ['GET /terms', PUBLIC],
    ['GET /privacy', PUBLIC],
    ['GET /account/delete', PUBLIC],
    ['POST /account/delete', PUBLIC, { step: 'email', email: 'a@example.com', code: '' }],
    ['POST /auth/request', [204, 204, 204], { email: 'b@example.com', language: 'en' }],
    ['POST /auth/verify', [400, 400, 400], { email: 'c@example.com', code: '123456' }],
    ['GET /account', forSignedIn(200), undefined, schemas.accountSchema],
    [
      'PUT /devices',
      forSignedIn(200),
      { pushToken: 'token', platform: 'ios', language: 'tr', ...MODA },
    ],
    ['POST /media', forSignedIn(201), upload, schemas.uploadedMediaSchema],
    [`GET /media/${photoKey}`, PUBLIC],
    [`GET /points?geohash=${MODA_CELL}`, PUBLIC, undefined, schemas.pointListSchema],
    [`GET /points/${hazard.id}`, PUBLIC, undefined, schemas.hazardSchema],
    [`GET /points/${shelter.id}`, forSignedIn(200), undefined, schemas.shelterSchema],
    ['POST /points', forSignedIn(201), buildHazard(optionalFields), schemas.hazardSchema],
    ['POST /points', forOwner(201), buildHazard({ id: hazard.id })],
    [`PUT /points/${hazard.id}`, forOwner(200), buildHazard(optionalFields), schemas.hazardSchema],
    [`PATCH /points/${hazard.id}`, forSignedIn(200), { action: 'confirm' }, schemas.hazardSchema],
    [`DELETE /points/${hazard.id}/vote`, forSignedIn(200), undefined, schemas.hazardSchema],
    [`PATCH /points/${bowl.id}`, forSignedIn(200), { bowlStatus: 'empty' }, schemas.bowlSchema],
    [`DELETE /points/${bowl.id}`, forOwner(204)],
    [`GET /strays?geohash=${MODA_CELL}`, forSignedIn(200), undefined, schemas.strayListSchema],
    [`GET /strays/${stray.id}`, forSignedIn(200), undefined, schemas.straySchema],
    [
      'POST /strays',
      forSignedIn(201),
      buildStray({ vaccines: [], photoKeys: [] }),
      schemas.straySchema,
    ],
    ['POST /strays', forOwner(201), buildStray({ id: stray.id })],
    [`PUT /strays/${stray.id}`, forOwner(200), buildStray({ version: 1 }), schemas.straySchema],
    [`PUT /strays/${stray.id}/caregiver`, forSignedIn(200), undefined, schemas.straySchema],
    [`DELETE /strays/${stray.id}/caregiver`, forSignedIn(200), undefined, schemas.straySchema],
    [`DELETE /strays/${stray.id}`, forOwner(204)],
    [`GET /lost?${position}`, PUBLIC, undefined, schemas.lostAlertListSchema],
    ['GET /lost/mine', forSignedIn(200), undefined, schemas.lostAlertListSchema],
    [`GET /lost/${alert.id}`, PUBLIC, undefined, schemas.lostAlertSchema],
    ['POST /lost', forSignedIn(201), buildAlert({ contactPhone: null }), schemas.lostAlertSchema],
    ['POST /lost', forOwner(201), buildAlert({ id: alert.id })],
    [`POST /lost/${alert.id}/resolve`, forOwner(200), undefined, schemas.lostAlertSchema],
    ['GET /tags', forSignedIn(200), undefined, schemas.tagListSchema],
    ['POST /tags', forSignedIn(201), buildTag(), schemas.tagSchema],
    [`GET /t/${tagId}`, PUBLIC],
    [`GET /tags/${tagId}`, PUBLIC, undefined, schemas.publicTagSchema],
    [`POST /tags/${tagId}/scan`, [201, 201, 201], { ...MODA, accuracyM: 8 }, schemas.tagScanSchema],
    [`GET /tags/${tagId}/scans`, forOwner(200), undefined, schemas.tagScanListSchema],
    [`DELETE /tags/${tagId}`, forOwner(204)],
    [`DELETE /pets/${alert.petId}`, forSignedIn(204)],
    ['GET /deals', PUBLIC, undefined, schemas.dealListSchema],
    [`POST /deals/${dealId}/copy`, [204, 204, 204]],
    [`POST /deals/${dealId}/feedback`, forSignedIn(200), { worked: true }, schemas.dealSchema],
    ['GET /deals/feedback', forSignedIn(200), undefined, schemas.dealFeedbackListSchema],
    [`GET /clinics?${position}`, PUBLIC, undefined, schemas.clinicListSchema],
    ['POST /reports', forSignedIn(204), { ...reference, reason: 'spam', note: 'Note' }],
    ['POST /blocks', [401, 201, 403], reference, schemas.authorBlockSchema],
    ['GET /blocks', forSignedIn(200), undefined, schemas.authorBlockListSchema],
    [`DELETE /blocks/${randomUUID()}`, forSignedIn(204)],
    ['DELETE /blocks', forSignedIn(204)],
    ['DELETE /account', forSignedIn(204)],
    ['POST /auth/sign-out', [401, 401, 401]],
  ]
}

it('has a case for every route', async () => {
  const routes = (await createRouteCases(await createUser())).map(([route]) => route.split('?')[0])
  const app = createApp(backend.context, { trustedProxies: [], operator: { name: '', email: '' } })
  const layers = app.router.stack
    .flatMap(layer => layer.handle.stack ?? [])
    .filter(layer => layer.route)
  expect(layers.length).toBeGreaterThan(40)
  for (const { route } of layers) {
    const pattern = `^${Object.keys(route.methods)} ${route.path.replace(/:\w+/, '[^/]{16,}')}$`
    expect(routes).toContainEqual(expect.stringMatching(new RegExp(pattern, 'i')))
  }
})

it.each(ROLES)('answers each route correctly as %s', async role => {
  const owner = await createUser()
  const roleIndex = ROLES.indexOf(role)
  const client = [guest, await createUser(), owner][roleIndex]
  for (const [route, statuses, requestBody, schema] of await createRouteCases(owner)) {
    const { status, body } = await client.send(route, requestBody)
    expect(status, route).toBe(statuses[roleIndex])
    // Parsing strips unknown fields, so equality shows that the response has none.
    const expectedSchema = status >= 400 ? schemas.errorResponseSchema : schema
    if (expectedSchema) expect(body, route).toEqual(expectedSchema.parse(body))
    if (client !== owner) {
      expect(JSON.stringify(body), route).not.toMatch(new RegExp(`${owner.userId}|${owner.email}`))
    }
  }
})

it('answers generated bodies and parameters without a server error', async () => {
  const edgeValues = [
    '\0',
    '\ud800',
    'x'.repeat(3000),
    '',
    "'; --",
    '0000-00-00',
    1e308,
    2 ** 31,
    -1,
    0.5,
    5e-324,
    1e-200,
    null,
    [null],
    ['\0'],
  ]
  const generatedValues = fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), 3)
  const owner = await createUser()
  for (const [route, , validBody] of await createRouteCases(owner)) {
    const routeVariants = [
      '%00',
      '%E0%A4%A',
      '1e-200',
      '5e-324',
      '90',
      '-180',
      "'",
      'x'.repeat(2000),
      randomUUID(),
    ]
      .map(value => route.replace(/(?<=\/)[\w-]{16,}|(?<==)[^&]+/g, value))
      .filter(variant => variant !== route)
    const requestGroups = [
      routeVariants.map(variant => [variant, validBody]),
      ...Object.keys(validBody ?? {}).map(field =>
        [...edgeValues, ...generatedValues].map(value => {
          const ids = validBody.id && { id: randomUUID(), petId: randomUUID() }
          return [route, { ...validBody, ...ids, [field]: value }]
        })
      ),
    ]
    for (const requests of requestGroups) {
      await queryRows('delete from rate_limits')
      await Promise.all(
        requests.map(async request => {
          expect((await owner.send(...request)).status, JSON.stringify(request)).toBeLessThan(500)
        })
      )
    }
    for (const body of validBody ? [undefined, {}, [], ...generatedValues] : []) {
      expect((await owner.send(route, body)).status, `${route} ${JSON.stringify(body)}`).toBe(400)
    }
  }
})

it('refuses malformed, oversized and too frequent requests', async () => {
  const user = await createUser()
  const malformedResponse = await fetch(`${backend.url}/auth/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  })
  expect(malformedResponse.status).toBe(400)
  expect(await user.getOutcome('POST /points', buildHazard({ note: 'x'.repeat(70_000) }))).toBe(
    '413 payload_too_large'
  )
  const outcomes = await Promise.all(
    Array.from({ length: 121 }, () => user.getOutcome('DELETE /blocks'))
  )
  expect(outcomes.filter(outcome => outcome !== '204')).toEqual(['429 rate_limited'])
})

it('keeps markup in every text field as text', async () => {
  const text = `<img src=x onerror=a()>"';--<%= 1 %>`
  const user = await createUser()
  for (const [route, body] of [
    ['POST /points', buildHazard({ title: text, note: text })],
    [
      'POST /strays',
      buildStray({
        name: text,
        earTag: text,
        note: text,
        vaccines: [{ name: text, date: '2027-01-01' }],
      }),
    ],
    ['POST /lost', buildAlert({ petName: text, note: text })],
  ]) {
    expect(await user.getBody(route, body)).toMatchObject(body)
  }
  const { tagId } = await user.getBody('POST /tags', buildTag({ petName: text }))
  const form = new URLSearchParams({ step: 'code', email: text })
  for (const { body } of [
    await guest.send(`GET /t/${tagId}`),
    await guest.send('POST /account/delete', form),
  ]) {
    expect(body).toContain('&lt;img src=x onerror=a()&gt;&quot;&#39;;--&lt;%= 1 %&gt;')
    expect(body).not.toContain('<img')
  }
})
