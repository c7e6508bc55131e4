import { DAY_MS, HOUR_MS, MINUTE_MS } from '@patiyol/shared'
import { afterEach, describe, expect, test } from 'vitest'
import {
  DEFAULT_TIMESTAMP_MS,
  disposeFakePlatforms,
} from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { createRoute } from '../../../../../dev/fakes/routes'
import { selectWalkEvents } from '../../database/repositories/active-walks'
import { selectWalk } from '../../database/repositories/walks'
import { walkCheckpoints } from '../../database/schema/walks'
import { deletePet } from '../pets/delete-pet'
import { updateSettings } from '../settings/settings'
import { discardWalk, loadActiveWalk, recordWalkAction, saveWalk, startWalk } from './walk-actions'

afterEach(disposeFakePlatforms)

/** One step is 11.12 m and 10 s. */
const createFixes = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => ({
    lat: 41 + 0.0001 * (first + index),
    lng: 29,
    t: DEFAULT_TIMESTAMP_MS + (first + index) * 10_000,
    accuracyM: 5,
    speedMps: null,
  }))

const launchWithWalk = options =>
  createSeededPlatform({
    pets: [{}],
    seed: (context, { pets }) => startWalk(context, pets[0].id),
    ...options,
  })

const relaunchApp = ({ platform }, delayMs) =>
  createSeededPlatform({
    directory: platform.directory,
    timestampMs: platform.clock.getTimestampMs() + delayMs,
  })

async function emitSteps({ platform }, first, last) {
  const fixes = createFixes(first, last)
  platform.controls.setTimestampMs(fixes.at(-1).t)
  await platform.controls.emitFixes(fixes)
}

async function finishWalk({ context }) {
  const { id } = await loadActiveWalk(context)
  await recordWalkAction(context, 'end')
  await saveWalk(context, {})
  const walk = await context.database.read(db => selectWalk(db, id))
  return { ...walk, distanceM: Math.round(walk.distanceM) }
}

describe('recording', () => {
  test('saving keeps the id, removes the event log and stops tracking', async () => {
    const app = await launchWithWalk()
    await updateSettings(app.context, { walkerWeightKg: 96 })
    await emitSteps(app, 0, 30)
    for (const action of ['pee', 'poop', 'undoPin']) await recordWalkAction(app.context, action)

    const walk = await finishWalk(app)
    expect(walk).toMatchObject({
      distanceM: 334,
      durationS: 300,
      kcal: 28,
      pottyPins: [{ kind: 'pee' }],
    })
    expect(await app.context.database.read(db => selectWalkEvents(db, walk.id))).toEqual([])
    expect(await app.platform.location.isTracking()).toBe(false)
  })

  test('a batch is sorted, and a corrupt timestamp does not block later fixes', async () => {
    const app = await launchWithWalk()
    const corruptFix = { ...createFixes(3, 3)[0], t: DEFAULT_TIMESTAMP_MS + 900 * DAY_MS }
    await app.platform.controls.emitFixes([corruptFix, ...createFixes(0, 10).reverse()])
    await emitSteps(app, 11, 20)
    expect(await finishWalk(app)).toMatchObject({ distanceM: 222, durationS: 200 })
  })

  test('tracking and the position continue during a pause', async () => {
    const app = await launchWithWalk()
    await emitSteps(app, 0, 10)
    await recordWalkAction(app.context, 'pause')
    await emitSteps(app, 11, 20)
    expect((await loadActiveWalk(app.context)).position.lat).toBeCloseTo(41.002, 6)
    expect(await app.platform.location.isTracking()).toBe(true)
    expect(await finishWalk(app)).toMatchObject({ distanceM: 111, durationS: 100 })
  })

  test('a walk under 50 m is not saved', async () => {
    const app = await launchWithWalk()
    await emitSteps(app, 0, 4)
    await expect(finishWalk(app)).rejects.toThrow('distanceM must be at least 50')
    await discardWalk(app.context)
    expect(await loadActiveWalk((await relaunchApp(app, 0)).context)).toBeNull()
  })

  test('a second Start keeps the first walk', async () => {
    const { context, pets } = await launchWithWalk()
    const walk = await loadActiveWalk(context)
    await startWalk(context, pets[0].id)
    expect(await loadActiveWalk(context)).toBe(walk)
  })

  test('deleting the pet ends its walk', async () => {
    const { context, platform, pets } = await launchWithWalk()
    await deletePet(context, pets[0].id)
    expect(await loadActiveWalk(context)).toBeNull()
    expect(await platform.location.isTracking()).toBe(false)
  })
})

describe('a failed write', () => {
  test('at Start leaves no tracking', async () => {
    const { context, platform, pets } = await createSeededPlatform({ pets: [{}] })
    platform.controls.failNextSqliteWrite('active_walks')
    await expect(startWalk(context, pets[0].id)).rejects.toThrow()
    expect(await platform.location.isTracking()).toBe(false)
  })

  test('of a batch is repeated with the next batch', async () => {
    const app = await launchWithWalk()
    app.platform.controls.failNextSqliteWrite('walk_event_batches')
    await emitSteps(app, 0, 10)
    expect((await loadActiveWalk(app.context)).unsavedEvents).toHaveLength(11)
    await emitSteps(app, 11, 20)
    expect(await finishWalk(await relaunchApp(app, HOUR_MS))).toMatchObject({ distanceM: 222 })
  })

  test('at Save keeps the walk, across a relaunch too', async () => {
    const app = await launchWithWalk()
    await emitSteps(app, 0, 20)
    app.platform.controls.failNextSqliteWrite('walk_routes')
    await expect(finishWalk(app)).rejects.toThrow()
    expect(await finishWalk(await relaunchApp(app, HOUR_MS))).toMatchObject({
      distanceM: 222,
      durationS: 200,
    })
  })
})

describe('recovery', () => {
  async function relaunchInMidWalk(delayMs) {
    const app = await launchWithWalk()
    await emitSteps(app, 0, 30)
    await recordWalkAction(app.context, 'poop')
    return relaunchApp(app, delayMs)
  }

  test.each([
    ['redelivered fixes', createFixes(29, 30), 334, 300],
    ['fresh fixes from an orphaned task', createFixes(2909, 2910), 334, 300],
    ['fixes that the OS had queued', createFixes(30, 32), 356, 320],
  ])(
    '8 hours later, with %s, the walk is offered for saving',
    async (_, fixes, distanceM, durationS) => {
      const app = await relaunchInMidWalk(8 * HOUR_MS)
      await app.platform.controls.emitFixes(fixes)
      expect(await loadActiveWalk(app.context)).toMatchObject({ isInterrupted: true })
      expect(await app.platform.location.isTracking()).toBe(false)
      expect(await finishWalk(app)).toMatchObject({
        distanceM,
        durationS,
        pottyPins: [{ kind: 'poop', lat: 41.003 }],
      })
    }
  )

  test('Resume starts a new segment and does not count the gap', async () => {
    const app = await relaunchInMidWalk(10 * MINUTE_MS)
    await recordWalkAction(app.context, 'resume')
    await emitSteps(app, 90, 100)
    const walk = await finishWalk(app)
    expect(walk).toMatchObject({ distanceM: 445, durationS: 400 })
    expect(walk.route).toHaveLength(2)
  })

  test('a task that the OS restarts in the background continues the walk', async () => {
    const app = await relaunchInMidWalk(MINUTE_MS)
    app.platform.controls.setForeground(false)
    await emitSteps(app, 36, 50)
    expect(await loadActiveWalk(app.context)).toMatchObject({ isInterrupted: false })
    expect(await finishWalk(app)).toMatchObject({ distanceM: 556, durationS: 500 })
  })

  test('a task without a walk is stopped at launch', async () => {
    const { context, platform } = await createSeededPlatform({
      tracking: { startedAtMs: 0, hasFixes: true },
    })
    await loadActiveWalk(context)
    expect(await platform.location.isTracking()).toBe(false)
  })
})

describe('voice', () => {
  /** 1,280 m at 80 m/min, through the background task, with the clock frozen and each batch delivered twice. */
  async function listUtterances({ language, settings, batchSize = 5 } = {}) {
    const { context, platform } = await launchWithWalk({ language })
    if (settings) await updateSettings(context, settings)
    platform.controls.setForeground(false)
    const fixes = createRoute([[0, 1280]]).map(fix => ({ ...fix, t: fix.t + DEFAULT_TIMESTAMP_MS }))
    for (let index = 0; index < fixes.length; index += batchSize) {
      const batch = fixes.slice(index, index + batchSize)
      await platform.controls.emitFixes(batch)
      await platform.controls.emitFixes(batch)
    }
    return platform.controls.getRecordings().utterances.map(utterance => utterance.text)
  }

  test('announces each milestone once', async () => {
    expect(await listUtterances()).toEqual([
      '5 minutes of walking. 400 metres so far.',
      '500 metres walked in 6 minutes.',
      '10 minutes of walking. 800 metres so far.',
      '1 kilometre walked in 13 minutes.',
      '15 minutes of walking. 1.2 kilometres so far.',
    ])
  })

  test('speaks Turkish, at the chosen intervals', async () => {
    const settings = { voiceEveryM: 1000, voiceEveryMin: 15 }
    expect(await listUtterances({ language: 'tr', settings })).toEqual([
      '1 kilometre oldu. Süre 13 dakika.',
      '15 dakika oldu. Mesafe 1,2 kilometre.',
    ])
  })

  test('milestones seconds apart are one announcement', async () => {
    expect(await listUtterances({ settings: { voiceEveryM: 405 } })).toHaveLength(3)
  })

  test('a delayed batch announces only its newest milestone', async () => {
    expect(await listUtterances({ batchSize: 1000 })).toEqual([
      expect.stringMatching(/^15 minutes/),
    ])
  })

  test('is silent when turned off', async () => {
    expect(await listUtterances({ settings: { isVoiceEnabled: false } })).toEqual([])
  })
})

describe('checkpoints', () => {
  /** 25 minutes in batches of 50 s, with a pin after each. */
  async function recordLongWalk(app) {
    for (let step = 0; step < 150; step += 5) {
      await emitSteps(app, step, step + 4)
      await recordWalkAction(app.context, 'pee')
    }
    return (await loadActiveWalk(app.context)).session
  }
  const listCheckpoints = app => app.context.database.read(db => db.select().from(walkCheckpoints))
  const recoverSession = async app =>
    (await loadActiveWalk((await relaunchApp(app, HOUR_MS)).context)).session

  test('a recovery from the latest checkpoint equals the live session', async () => {
    const app = await launchWithWalk()
    const session = await recordLongWalk(app)
    expect(await listCheckpoints(app)).toMatchObject([{ lastBatchId: 49 }])
    expect(await recoverSession(app)).toEqual(session)
    await finishWalk(app)
    expect(await listCheckpoints(app)).toEqual([])
  })

  test('the checkpoint of another release is ignored', async () => {
    const app = await launchWithWalk()
    const session = await recordLongWalk(app)
    await app.context.database.write(db =>
      db.update(walkCheckpoints).set({ appVersion: '0.0.1', state: 'unreadable' })
    )
    expect(await recoverSession(app)).toEqual(session)
  })

  test('a batch that was not stored is in no checkpoint', async () => {
    const app = await launchWithWalk()
    await emitSteps(app, 0, 50)
    app.platform.controls.failNextSqliteWrite('walk_event_batches')
    await emitSteps(app, 51, 70)
    expect(await listCheckpoints(app)).toEqual([])
  })
})
