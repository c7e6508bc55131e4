import { parse } from 'csv-parse/sync'
import { expect, it } from 'vitest'
import { exportDeals, setDealsPaused } from '../src/services/deals/deal-administration'
import { importDeals } from '../src/services/deals/deal-import'
import { setUpBackend, writeTemporaryFile } from './support'

const { backend, guest, createUser, setClock } = await setUpBackend()
const HEADER = 'partner,category,code,description,expires_at'
const ROW = 'Işık Pet,food,MAMA3,Text,2999-12-31'
const importLines = (...lines) =>
  importDeals(backend.context.database, Buffer.from(lines.join('\n')))
const listDeals = async () => (await guest.getBody('GET /deals')).items

it('checks, imports, pauses and lists deals through the CLI', async () => {
  const filePath = await writeTemporaryFile(`${HEADER},min_spent\n${ROW},5`)
  expect((await backend.runAdmin('deals', 'import', filePath, '--dry-run')).stdout).toBe(
    'Ignored unknown columns: min_spent\nDry run, nothing saved: 1 created, 0 updated, 0 unchanged\n'
  )
  expect(await listDeals()).toEqual([])
  await backend.runAdmin('deals', 'import', filePath)
  const [deal] = await listDeals()
  await guest.getBody(`POST /deals/${deal.id}/copy`)

  await backend.runAdmin('deals', 'pause', 'isik pet', 'mama3')
  await importLines(HEADER, ROW.replace('Text', 'New text'))
  expect(await listDeals()).toEqual([])
  expect((await backend.runAdmin('deals', 'list')).stdout).toMatch(
    /Işık Pet +MAMA3 +food +2999-12-31 +paused +1 +0 +0/
  )
  await setDealsPaused(backend.context, { partner: 'Işık Pet' }, false)
  expect(await listDeals()).toMatchObject([{ id: deal.id, description: 'New text' }])
})

it('changes nothing when any row is invalid', async () => {
  await importLines(HEADER, ROW)
  const storedDeals = await listDeals()
  const lines = [
    `${HEADER},starts_at`,
    ROW.replace('Text', 'Changed'),
    'B,food,B1,Text,2999-01-01',
    'B,food,b1,Text,2999-01-01',
    'C,food,C1,Text,2999-01-01,2999-02-01',
    'D,toys,D1,Text,2999-01-01',
  ]
  const result = await backend.runAdmin(
    'deals',
    'import',
    await writeTemporaryFile(lines.join('\n'))
  )
  expect(result.exitCode).toBe(1)
  expect(result.stderr.trim().split('\n')).toEqual([
    'line 4, column code: duplicate of the partner and code on line 3',
    'line 5, column expires_at: 2999-01-01 is before the start date 2999-02-01',
    'line 6, column category: "toys" must be one of food, grooming, clinic',
    'Nothing was imported.',
  ])
  expect(await listDeals()).toEqual(storedDeals)
})

it('updates by partner and code, keeping absent columns and clearing empty cells', async () => {
  await importLines(`${HEADER},terms,city,url`, `${ROW},Once,İzmir,https://shop.example`)
  const [{ id }] = await listDeals()
  expect(
    await importLines(`${HEADER},city`, `${ROW.replace('Işık Pet', 'IŞIK PET')},`)
  ).toMatchObject({ updatedCount: 1 })
  expect(await listDeals()).toMatchObject([
    { id, partner: 'IŞIK PET', terms: 'Once', city: null, channel: 'online' },
  ])
})

it.each([';', ','])(
  'exports with "%s" a file that has no formula and imports back unchanged',
  async delimiter => {
    await importLines(
      `${HEADER},min_spend,terms,species`,
      `@Shop,food,-20,=1+1,2999-12-31,749.9,"+a;=b\n- c",dog cat`
    )
    const [{ id }] = await listDeals()
    await (await createUser()).getBody(`POST /deals/${id}/feedback`, { worked: true })
    const csv = await exportDeals(backend.context, delimiter)
    const [record] = parse(csv, { bom: true, delimiter, columns: true })
    expect(record).toMatchObject({
      description: "'=1+1",
      copy_count: '0',
      answer_count: '1',
      worked_count: '1',
    })
    for (const cell of Object.values(record)) expect(cell).not.toMatch(/^[=+\-@]/)
    expect(await importLines(csv)).toEqual({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
      ignoredColumnNames: [],
    })
  }
)

it.each([
  ['2027-11-30T20:59:00Z', 0],
  ['2027-11-30T21:00:00Z', 1],
  ['2027-12-31T20:59:00Z', 1],
  ['2027-12-31T21:00:00Z', 0],
])("lists a December deal at %s by Istanbul's date", async (instant, expectedCount) => {
  await importLines(`${HEADER},starts_at`, 'A,food,A1,Text,31.12.2027,01.12.2027')
  setClock(instant)
  expect(await listDeals()).toHaveLength(expectedCount)
})

it('answers 304 to every viewer until the list changes', async () => {
  await importLines(HEADER, ROW)
  const { headers, body } = await guest.send('GET /deals')
  const user = await createUser()
  const revalidate = () =>
    user.getOutcome('GET /deals', undefined, { 'if-none-match': headers.get('etag') })
  await guest.getBody(`POST /deals/${body.items[0].id}/copy`)
  expect(await revalidate()).toBe('304')
  await importLines(HEADER, ROW.replace('Text', 'New text'))
  expect(await revalidate()).toBe('200')
})

it('takes one answer per account, and shows the share from five answers on', async () => {
  await importLines(HEADER, ROW)
  const [{ id }] = await listDeals()
  const route = `POST /deals/${id}/feedback`
  const user = await createUser()
  await user.getBody(route, { worked: false })
  expect(await user.getBody(route, { worked: false })).toMatchObject({
    answerCount: 1,
    lastWorkedAt: null,
  })
  expect(await user.getOutcome(route, { worked: true })).toBe('409 already_answered')
  const successRates = []
  for (let index = 0; index < 4; index++) {
    successRates.push((await (await createUser()).getBody(route, { worked: true })).successRate)
  }
  expect(successRates).toEqual([null, null, null, 0.8])
  expect(await listDeals()).toMatchObject([{ lastWorkedAt: expect.any(String) }])
  expect((await user.getBody('GET /deals/feedback')).items).toEqual([{ dealId: id, worked: false }])
})
