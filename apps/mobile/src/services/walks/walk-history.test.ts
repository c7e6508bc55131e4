import { toTimestampMs } from '@patiyol/shared'
import { afterEach, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createSeededPlatform } from '../../../../../dev/fakes/node/seeded-platform'
import { BUILT_IN_ROUTES } from '../../../../../dev/fakes/routes'
import { createSampleWalk, summarizeSampleRoute } from '../../../../../dev/samples/walks'
import { insertWalk } from '../../database/repositories/walks'
import { loadWalkHistory } from './walk-history'

afterEach(disposeFakePlatforms)

const START_TIMES = [
  '03-10T07:00',
  '03-08T00:10',
  '03-07T23:50',
  '03-01T09:00',
  '02-17T09:00',
  '02-16T09:00',
  '01-05T09:00',
]

async function loadHistory({ petIndex = 0, ...input }) {
  const { context, pets } = await createSeededPlatform({ pets: [{}, { name: 'Pamuk' }] })
  const summary = summarizeSampleRoute(BUILT_IN_ROUTES.block.fixes)
  const timeZone = 'Europe/Istanbul'
  for (const id of START_TIMES) {
    const startedAt = toTimestampMs(`2027-${id}`, timeZone)
    await context.database.write(db =>
      insertWalk(db, createSampleWalk(summary, { id, petId: pets[0].id, startedAt }))
    )
  }
  const defaults = { petId: pets[petIndex].id, today: '2027-03-10', timeZone, minWalkCount: 30 }
  const { days, weeks, hasMore } = await loadWalkHistory(context, { ...defaults, ...input })
  return {
    dayCounts: days.map(day => day.walks.length),
    weekCounts: weeks.map(week => `${week.date}: ${week.walks.length}`),
    hasMore,
  }
}

test('groups walks by local day, and by week from Monday', async () => {
  expect(await loadHistory({})).toEqual({
    dayCounts: [0, 0, 0, 1, 1, 0, 1],
    weekCounts: ['2027-03-08: 2', '2027-03-01: 2', '2027-02-15: 2', '2027-01-04: 1'],
    hasMore: false,
  })
  expect((await loadHistory({ timeZone: 'Europe/Berlin' })).dayCounts).toEqual([
    0, 0, 0, 2, 0, 0, 1,
  ])
})

test('a page ends with a complete week', async () => {
  expect(await loadHistory({ minWalkCount: 4 })).toMatchObject({
    weekCounts: ['2027-03-08: 2', '2027-03-01: 2', '2027-02-15: 2'],
    hasMore: true,
  })
})

test('the smallest page covers the chart in complete weeks', async () => {
  expect((await loadHistory({ minWalkCount: 1 })).weekCounts).toEqual([
    '2027-03-08: 2',
    '2027-03-01: 2',
  ])
})

test('lists only the walks of the given pet', async () => {
  expect((await loadHistory({ petIndex: 1 })).weekCounts).toEqual([])
})
