import { HOUR_MS, type LocationFix } from '@patiyol/shared'
import fc from 'fast-check'
import { afterEach, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import {
  createSeededPlatform,
  type SeededPlatform,
  type SeedOptions,
} from '../../../../../dev/fakes/node/seeded-platform'
import { createRoute } from '../../../../../dev/fakes/routes'
import { getPosition, NOW_MS } from '../../../test/point-fixtures'
import { replaceHazardSnapshot } from '../../database/repositories/hazard-snapshots'
import { selectHazardWarnings } from '../../database/repositories/hazard-warnings'
import type { StoredHazard } from '../../database/schema/hazards'
import { updateSettings } from '../settings/settings'
import { findHazardsInRange } from './hazard-proximity'
import { handleWalkPosition, muteHazardForCurrentWalk } from './walk-hazards'

const ROUND_TRIP = createRoute([
  [400, 0],
  [0, 0],
]).map(fix => ({ ...fix, t: NOW_MS + fix.t }))

function createStoredHazard(
  eastM: number,
  northM: number,
  fields: Partial<StoredHazard> = {}
): StoredHazard {
  return {
    id: `${eastM},${northM}`,
    ...getPosition(eastM, northM),
    hazardType: 'glass',
    radiusM: 25,
    expiresAtMs: NOW_MS + HOUR_MS,
    ...fields,
  }
}

function createOfflineDevice(hazards: StoredHazard[], options: SeedOptions = {}) {
  return createSeededPlatform({
    timestampMs: NOW_MS,
    ...options,
    seed: ({ database }) =>
      database.write(db =>
        replaceHazardSnapshot(db, { ...getPosition(0, 0), fetchedAt: NOW_MS, hazards })
      ),
  })
}

/** Returns every utterance of the device so far. */
async function replayWalk(
  { context, platform }: SeededPlatform,
  walkId = 'walk',
  fixes: LocationFix[] = ROUND_TRIP
) {
  await Promise.all(fixes.map(fix => handleWalkPosition(context, { walkId, fix })))
  return platform.controls.getRecordings().utterances
}

afterEach(disposeFakePlatforms)

test('a hazard warns once per walk, also across a relaunch', async () => {
  const device = await createOfflineDevice([createStoredHazard(200, 10)], { isForeground: false })
  expect(await replayWalk(device)).toEqual([
    {
      text: 'Careful! Broken glass reported 100 metres away. Watch their paws.',
      language: 'en',
      isUrgent: true,
    },
  ])
  expect(device.platform.controls.getRecordings().haptics).toEqual(['warning'])
  expect(device.platform.controls.listDeliveredNotifications()).toMatchObject([
    { title: 'Broken glass reported 100 m away' },
  ])

  const relaunched = await createSeededPlatform({ directory: device.platform.directory })
  expect(await replayWalk(relaunched)).toHaveLength(0)
  expect(await replayWalk(relaunched, 'next walk')).toHaveLength(1)
})

test('hazards that come into range together give one warning, which names the poison', async () => {
  const device = await createOfflineDevice(
    [createStoredHazard(40, 0), createStoredHazard(80, 0, { hazardType: 'poison' })],
    { language: 'tr' }
  )
  expect(await replayWalk(device)).toMatchObject([
    {
      text: expect.stringMatching(/^Dikkat! 80 metre ötede Zehir.*1 bildirim daha var\.$/),
      language: 'tr',
    },
  ])
  expect(await device.context.database.read(db => selectHazardWarnings(db, 'walk'))).toHaveLength(2)
})

test('a distant hazard, an expired hazard and a late fix give no warning', async () => {
  const hazards = [
    createStoredHazard(200, 105),
    createStoredHazard(200, 0, { expiresAtMs: NOW_MS }),
  ]
  expect(await replayWalk(await createOfflineDevice(hazards))).toEqual([])
  expect(
    await replayWalk(
      await createOfflineDevice([createStoredHazard(200, 0)], { timestampMs: NOW_MS + HOUR_MS / 2 })
    )
  ).toEqual([])
})

test('a failed write neither suppresses nor repeats the warning', async () => {
  const device = await createOfflineDevice([createStoredHazard(200, 10)])
  device.platform.controls.failNextSqliteWrite('hazard_warnings')
  expect(await replayWalk(device)).toHaveLength(1)
  expect(device.platform.controls.getRecordings().crashes).toHaveLength(1)
})

test('with the voice muted, a notification takes its place', async () => {
  const device = await createOfflineDevice([
    createStoredHazard(0, 200, { hazardType: 'pesticide', radiusM: 250 }),
  ])
  await updateSettings(device.context, { isVoiceEnabled: false })
  expect(await replayWalk(device)).toEqual([])
  expect(device.platform.controls.listDeliveredNotifications()).toMatchObject([
    { title: 'Pesticide spraying reported in this area' },
  ])
})

test('a report made during a walk is silent for that walk only', async () => {
  const hazard = createStoredHazard(200, 0)
  const device = await createOfflineDevice([hazard])
  await replayWalk(device, 'walk', ROUND_TRIP.slice(0, 1))
  muteHazardForCurrentWalk(device.context, hazard.id)
  expect(await replayWalk(device)).toHaveLength(0)
  expect(await replayWalk(device, 'next walk')).toHaveLength(1)
})

test('the range is the radius plus 75 m in every direction', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 500 }),
      fc.nat(359),
      fc.constantFrom(-1, 1),
      (radiusM, angle, excessM) => {
        const distanceM = radiusM + 75 + excessM
        const hazard = createStoredHazard(
          distanceM * Math.sin(angle),
          distanceM * Math.cos(angle),
          { radiusM }
        )
        expect(findHazardsInRange([hazard], getPosition(0, 0), NOW_MS)).toHaveLength(
          excessM < 0 ? 1 : 0
        )
      }
    )
  )
})
