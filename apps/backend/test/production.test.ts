import { randomUUID } from 'node:crypto'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import {
  BACKEND_BUNDLE_PATH,
  buildBackend,
  startBackendProcess,
} from '../../../dev/backend/backend-process'
import { insertDevices } from '../../../dev/backend/insert-devices'
import {
  startLoopbackPushGateway,
  startLoopbackSmtpServer,
} from '../../../dev/backend/loopback-services'
import {
  createTemporaryDatabase,
  setConnectionsAllowed,
  terminateConnections,
} from '../../../dev/backend/temporary-database'
import { openDatabase } from '../src/database/connection'
import { createLogger } from '../src/logger'
import {
  buildAlert,
  buildHazard,
  buildTag,
  createClient,
  MODA,
  MODA_CELL,
  PHONE,
  waitUntil,
} from './support'

const [temporaryDatabase, smtp, gateway] = await Promise.all([
  createTemporaryDatabase(),
  startLoopbackSmtpServer(),
  startLoopbackPushGateway(),
  buildBackend(),
])
const environment = {
  DATABASE_URL: temporaryDatabase.url,
  DATABASE_POOL_SIZE: '3',
  SMTP_URL: smtp.url,
  PUSH_GATEWAY_URL: gateway.url,
  PUSH_RETRY_DELAY_S: '0',
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'patiyol-media-')),
}
const logLines = []
const processes = []
let database

// Both start at once, so on the empty database they compete for the migrations.
async function startProcesses() {
  const results = await Promise.allSettled(
    [0, 1].map(async index => {
      processes[index] = await startBackendProcess(environment, line => logLines.push(line))
    })
  )
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([])
}
const stopProcesses = (signal?) => Promise.all(processes.map(({ stop }) => stop(signal)))
const queryRows = async statement => (await database.$client.query(statement)).rows
const createGuest = (processIndex = 0) => createClient(processes[processIndex].url)

beforeAll(async () => {
  await startProcesses()
  database = await openDatabase(temporaryDatabase.url, 1, createLogger('silent'))
})

beforeEach(async () => {
  await queryRows('delete from users; delete from rate_limits; delete from pgboss.job')
  Object.assign(gateway, { notifications: [], handleToken: async () => ({}) })
  smtp.handleConnection = async () => undefined
})

afterAll(async () => {
  await stopProcesses()
  gateway.stop()
  smtp.stop()
  await database.$client.end()
  await temporaryDatabase.drop()
  await rm(environment.MEDIA_DIRECTORY, { recursive: true })
})

async function signIn(email = `${randomUUID()}@example.com`) {
  await createGuest(0).getBody('POST /auth/request', { email, language: 'en' })
  const [, code] = smtp.rawMessages
    .findLast(message => message.includes(email))
    .match(/code: (\d{6})/)
  const { token } = await createGuest(1).getBody('POST /auth/verify', { email, code })
  return { ...createClient(processes[0].url, token), email }
}

const waitForIdleQueue = () =>
  waitUntil(async () =>
    expect(await queryRows("select id from pgboss.job where state <> 'failed'")).toEqual([])
  )

describe('the build', () => {
  it('holds nothing from dev/ and serves no dev route', async () => {
    const { sources } = JSON.parse(await readFile(`${BACKEND_BUNDLE_PATH}.map`, 'utf8'))
    expect(sources).toContain('../src/main.ts')
    for (const source of sources) {
      expect(source).toMatch(/^\.\.\/src\/|\/packages\/shared\/src\/|\/node_modules\//)
    }
    const response = await createGuest().send('GET /dev/mail', undefined, {
      origin: 'http://localhost',
    })
    expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([
      404,
      null,
    ])
  })

  it('refuses to start on missing or invalid configuration, and names each variable', async () => {
    await expect(
      startBackendProcess({ ...environment, SMTP_URL: '', PORT: 'http' })
    ).rejects.toThrow(/exited with 1: SMTP_URL is required\nPORT is invalid/)
  })

  it('serves pages and photos from either process', async () => {
    const photoKey = await (await signIn()).uploadPhoto()
    expect(await createGuest(1).getOutcome(`GET /media/${photoKey}`)).toBe('200')
    for (const page of ['terms?lang=tr', 'terms?lang=en', 'privacy?lang=tr', 'privacy?lang=en']) {
      const html = await createGuest().getBody(`GET /${page}`)
      expect(html).toContain('mailto:destek@patiyol.example')
      expect(html).not.toMatch(/undefined|NaN/)
    }
  })
})

it('shares events and rate limits between two processes', async () => {
  const user = await signIn()
  const { events } = await createGuest(1).recordEvents()
  const { id } = await user.getBody('POST /points', buildHazard())
  await waitUntil(() => expect(events).toMatchObject([{ id }]))

  const { tagId } = await user.getBody('POST /tags', buildTag())
  const outcomes = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      createGuest(index % 2).getOutcome(`POST /tags/${tagId}/scan`, { ...MODA, accuracyM: 5 })
    )
  )
  expect(outcomes.filter(outcome => outcome === '201')).toHaveLength(10)
})

it('logs no secret or position, even when a query fails', async () => {
  const user = await signIn()
  await user.getBody(`GET /points?geohash=${MODA_CELL}`)
  await queryRows('alter table lost_alerts add constraint simulated_fault check (false)')
  onTestFinished(() => queryRows('alter table lost_alerts drop constraint simulated_fault'))
  const { status, body } = await user.send('POST /lost', buildAlert({ contactPhone: PHONE }))
  expect([status, body.error.message]).toEqual([500, 'unexpected server error'])
  await waitUntil(() =>
    expect(logLines.find(line => line.includes(body.error.requestId))).toContain('simulated_fault')
  )
  for (const secret of [user.token, user.email, PHONE, String(MODA.lat), MODA_CELL]) {
    expect(logLines.join('\n')).not.toContain(secret)
  }
})

describe('faults', () => {
  it('answers 503 while SMTP is down, without using up the limit of the address', async () => {
    const email = 'ada@example.com'
    smtp.handleConnection = () => Promise.reject(new Error('service not available'))
    for (let index = 0; index < 6; index++) {
      expect(await createGuest().getOutcome('POST /auth/request', { email })).toBe(
        '503 mail_unavailable'
      )
    }
    smtp.handleConnection = async () => undefined
    expect(await (await signIn(email)).getBody('GET /account')).toMatchObject({ email })
  })

  it('retries a failed push three times, and deletes unregistered tokens only', async () => {
    const [healthy, recovering, failing, misconfigured, unregistered] = await insertDevices(
      database,
      Array(5).fill(MODA)
    )
    await queryRows(`update devices set platform = 'ios' where push_token = '${healthy}'`)
    const listAttempts = token => gateway.notifications.filter(({ tokens }) => tokens[0] === token)
    gateway.handleToken = async token =>
      ({
        [recovering]: listAttempts(token).length < 3 ? { status: 503 } : {},
        [failing]: { status: 503 },
        [misconfigured]: { error: 'BadDeviceToken' },
        [unregistered]: { error: 'Unregistered' },
      })[token] ?? {}

    const { id } = await (await signIn()).getBody('POST /lost', buildAlert())
    expect(await createGuest().listIds(`GET /lost?lat=${MODA.lat}&lng=${MODA.lng}`)).toEqual([id])
    await waitForIdleQueue()
    const keptTokens = [healthy, recovering, failing, misconfigured]
    expect([...keptTokens, unregistered].map(token => listAttempts(token).length)).toEqual([
      1, 3, 4, 4, 1,
    ])
    expect(
      (await queryRows('select push_token from devices')).map(row => row.push_token).sort()
    ).toEqual(keptTokens.sort())

    const data = { url: `patiyol://lost/${id}` }
    expect(listAttempts(healthy)[0]).toMatchObject({
      platform: 1,
      topic: 'app.patiyol',
      data: { body: data },
    })
    expect(listAttempts(failing)[0]).toMatchObject({
      platform: 2,
      title: 'Yakınında kayıp köpek: Zeytin',
      android: { notification: { channel_id: 'alerts' } },
      data: { body: JSON.stringify(data) },
    })
  })

  it('delivers to every recipient when the backend is killed during the fan-out', async () => {
    const tokens = await insertDevices(database, Array(300).fill(MODA))
    const deliveredTokens = new Set()
    let maxDeliveryCount = 120
    gateway.handleToken = async token => {
      if (deliveredTokens.size >= maxDeliveryCount) await new Promise(() => undefined)
      deliveredTokens.add(token)
      return {}
    }
    await (await signIn()).getBody('POST /lost', buildAlert())
    await waitUntil(() => expect(gateway.notifications.length).toBeGreaterThan(maxDeliveryCount))
    await stopProcesses('SIGKILL')
    expect(deliveredTokens.size).toBe(120)

    maxDeliveryCount = Infinity
    await startProcesses()
    await waitForIdleQueue()
    expect(deliveredTokens).toEqual(new Set(tokens))
  })

  it('answers 503 while its database connections are cut, and recovers each time', async () => {
    const { name } = temporaryDatabase
    onTestFinished(() => setConnectionsAllowed(name, true))
    const user = await signIn()
    const [pushToken] = await insertDevices(database, [MODA])
    const { id } = await user.getBody('POST /points', buildHazard())
    const { events } = await createGuest(1).recordEvents()

    // Two cuts would exhaust the event relay's pool if it leaked its connections.
    for (let index = 0; index < 2; index++) {
      await setConnectionsAllowed(name, false)
      await terminateConnections(name)
      await waitUntil(async () =>
        expect(await createGuest().getOutcome('GET /healthz')).toBe('503 service_unavailable')
      )
      expect(await user.getOutcome('POST /points', buildHazard())).toBe('503 service_unavailable')
      await expect(user.recordEvents()).rejects.toThrow('transport close')

      events.length = 0
      await setConnectionsAllowed(name, true)
      await waitUntil(async () => {
        await queryRows('delete from rate_limits')
        await user.getBody(`PATCH /points/${id}`, { action: 'confirm' })
        expect(events).not.toEqual([])
      })
    }
    await user.getBody('POST /lost', buildAlert())
    await waitUntil(() => expect(gateway.notifications).toMatchObject([{ tokens: [pushToken] }]))
  })

  it('finishes a request in progress on a repeated SIGTERM, and lets sockets reconnect elsewhere', async () => {
    const { socket } = await createGuest().recordEvents()
    const disconnection = new Promise(resolve => socket.on('disconnect', resolve))
    let exitCodes
    smtp.handleConnection = async () => {
      exitCodes = stopProcesses()
      await disconnection
      process.kill(processes[0].pid, 'SIGTERM')
    }
    expect(await createGuest().getOutcome('POST /auth/request', { email: 'ada@example.com' })).toBe(
      '204'
    )
    expect(await disconnection).toBe('transport close')
    expect(await exitCodes).toEqual([0, 0])
    await startProcesses()
  })
})
