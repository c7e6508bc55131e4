import { randomUUID } from 'node:crypto'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { encodeGeohash } from '@patiyol/shared'
import sharp from 'sharp'
import { afterAll, beforeEach, expect, onTestFinished, vi } from 'vitest'
import { connectSocket } from '../../../dev/backend/connect-socket'
import { sendRequest } from '../../../dev/backend/send-request'
import { startTestBackend } from '../../../dev/backend/start-test-backend'
import { createSession } from '../src/services/sessions'

export const MODA = { lat: 40.9833, lng: 29.0256 }
export const MODA_CELL = encodeGeohash(MODA, 5)
export const PHONE = '+905321234567'

const buildItem = fields => ({ id: randomUUID(), ...MODA, ...fields })
export const buildHazard = (fields = {}) =>
  buildItem({ kind: 'hazard', hazardType: 'glass', ...fields })
export const buildBowl = (fields = {}) =>
  buildItem({ kind: 'bowl', bowlStatus: 'fresh', ...fields })
export const buildShelter = (fields = {}) => buildItem({ kind: 'shelter', ...fields })
export const buildStray = (fields = {}) => buildItem({ name: 'Tekir', ...fields })
export const buildAlert = (fields = {}) =>
  buildItem({ petId: randomUUID(), petName: 'Zeytin', species: 'dog', note: '', ...fields })
export const buildTag = (fields = {}) => ({
  petId: randomUUID(),
  petName: 'Zeytin',
  contactPhone: PHONE,
  showWhatsApp: true,
  ...fields,
})

export const createImage = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'coral' } })

export function toUploadForm(bytes) {
  const form = new FormData()
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg')
  return form
}

export const waitUntil = assertion => vi.waitFor(assertion, { timeout: 30_000, interval: 25 })

export async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'patiyol-test-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  await writeFile(path.join(directory, 'input'), content)
  return path.join(directory, 'input')
}

export function createClient(url, token?) {
  const send = (route, body?, headers?) => sendRequest(url, route, { token, body, headers })
  async function getBody(route, body?) {
    const response = await send(route, body)
    expect(response.status, `${route}: ${JSON.stringify(response.body)}`).toBeLessThan(300)
    return response.body
  }
  return {
    token,
    send,
    /** Asserts that the request succeeds. */
    getBody,
    /** The status, followed by the error code if there is one. */
    async getOutcome(route, body?, headers?) {
      const response = await send(route, body, headers)
      return [response.status, response.body.error?.code].join(' ').trim()
    },
    listIds: async route => (await getBody(route)).items.map(item => item.id),
    uploadPhoto: async () =>
      (await getBody('POST /media', toUploadForm(await createImage().jpeg().toBuffer()))).key,
    async recordEvents(cells = [MODA_CELL]) {
      const socket = await connectSocket(url, cells, token)
      onTestFinished(() => void socket.close())
      const events = []
      socket.onAny((name, event) => events.push({ name, ...event }))
      return { events, socket }
    },
  }
}

/** Starts one backend for the test file, and clears it before each test. */
export async function setUpBackend() {
  let clockOffsetMs = 0
  const backend = await startTestBackend({
    clock: { getTimestampMs: () => Date.now() + clockOffsetMs },
  })
  beforeEach(async () => {
    clockOffsetMs = 0
    await backend.clearData()
  })
  afterAll(() => backend.stop())
  const queryRows = async statement =>
    (await backend.context.database.$client.query(statement)).rows

  async function createUser(email = `${randomUUID()}@example.com`) {
    const { token, userId } = await createSession(backend.context, email)
    return { ...createClient(backend.url, token), userId, email }
  }

  return {
    backend,
    guest: createClient(backend.url),
    createUser,
    queryRows,
    advanceClock: durationMs => void (clockOffsetMs += durationMs),
    setClock: isoInstant => void (clockOffsetMs = Date.parse(isoInstant) - Date.now()),
    async createUserWithDevice(pushToken, fields = {}) {
      const user = await createUser()
      await user.getBody('PUT /devices', { pushToken, platform: 'ios', ...fields })
      return user
    },
    /** Waits for the queue to drain, so that a missing push is known to be absent. */
    async getSentPushes() {
      await waitUntil(async () => expect(await queryRows('select id from pgboss.job')).toEqual([]))
      return backend.pushSender.messages.toSorted((first, second) =>
        first.token.localeCompare(second.token)
      )
    },
  }
}
