import { afterAll, expect, it } from 'vitest'
import { SAMPLE_CELL } from './sample-neighbourhood'
import { seedDatabase } from './seed'
import { startTestBackend } from './start-test-backend'

const backend = await startTestBackend({ shouldSeed: true })
afterAll(() => backend.stop())

it("renews the samples without duplicating them or dropping a developer's claim", async () => {
  const token = await backend.signIn('developer@example.com')
  const listItems = async resource =>
    (await backend.sendRequest(`GET /${resource}?geohash=${SAMPLE_CELL}`, { token })).body.items
  const [{ id }] = await listItems('strays')
  await backend.sendRequest(`PUT /strays/${id}/caregiver`, { token })

  await seedDatabase(backend.context)

  const lists = await Promise.all(['points', 'strays', 'deals'].map(listItems))
  expect(lists.map(items => items.length)).toEqual([7, 2, 5])
  expect(lists[1]).toContainEqual(expect.objectContaining({ id, isCaregiver: true }))
})

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://other.example', null],
])('answers the origin %s with the CORS origin %s', async (origin, expected) => {
  const { headers } = await backend.sendRequest('GET /dev/mail', { headers: { origin } })
  expect(headers.get('access-control-allow-origin')).toBe(expected)
})
