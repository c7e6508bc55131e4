import { readFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { startDevBackend } from '../../../dev/backend/start-dev-backend'
import { createTemporaryDatabase, executeSql } from '../../../dev/backend/temporary-database'
import { listReportedItems } from '../src/services/operator-moderation'
import { createSession } from '../src/services/sessions'
import { createClient, MODA, waitUntil } from './support'

const DUMP_TIMESTAMP_MS = Date.parse('2027-01-07T12:00:00Z')

it('serves every record of a release 1.0 database after migrating it', async () => {
  const database = await createTemporaryDatabase()
  onTestFinished(() => database.drop())
  await executeSql(
    database.url,
    await readFile(path.join(import.meta.dirname, 'fixtures/release-1.0.sql'), 'utf8')
  )
  const backend = await startDevBackend({
    databaseUrl: database.url,
    port: 0,
    shouldSeed: false,
    mediaDirectory: tmpdir(),
    clock: { getTimestampMs: () => DUMP_TIMESTAMP_MS },
  })
  onTestFinished(() => backend.stop())
  const { token } = await createSession(backend.context, 'owner@patiyol.example')
  const owner = createClient(backend.url, token)
  const listItems = async route => (await owner.getBody(`GET ${route}`)).items
  const position = `lat=${MODA.lat}&lng=${MODA.lng}`

  expect(await listItems('/blocks')).toHaveLength(1)
  await owner.getBody('DELETE /blocks')
  const [{ tagId }] = await listItems('/tags')
  for (const [route, itemCount, expected] of [
    ['/points?geohash=sxk9', 7, { hazardType: 'poison', confirmations: 3 }],
    [
      '/strays?geohash=sxk9',
      3,
      { name: 'Pamuk', isCaregiver: true, photoKeys: [expect.any(String)] },
    ],
    [`/lost?${position}`, 1, { petName: 'Boncuk' }],
    [`/clinics?${position}`, 3, { isAlwaysOpen: true }],
    ['/deals', 5, { code: 'YAVRU20', minSpend: 750, answerCount: 6 }],
    [`/tags/${tagId}/scans`, 1, { accuracyM: 12 }],
  ]) {
    const items = await listItems(route)
    expect(items, route).toHaveLength(itemCount)
    expect(items, route).toContainEqual(expect.objectContaining(expected))
  }
  expect(await listReportedItems(backend.context)).toMatchObject([{ kind: 'shelter' }])
  await expect(createSession(backend.context, 'banned@patiyol.example')).rejects.toThrow('banned')

  await owner.getBody(`POST /tags/${tagId}/scan`, { ...MODA, accuracyM: 5 })
  await waitUntil(() =>
    expect(backend.pushSender.messages).toMatchObject([{ token: 'fixture-device' }])
  )
})
