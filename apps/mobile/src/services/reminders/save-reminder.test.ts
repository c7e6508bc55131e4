import fc from 'fast-check'
import { afterEach, describe, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createReminderScenario, TWICE_DAILY } from '../../../test/reminder-scenario'
import { selectLogEntries } from '../../database/repositories/reminder-log'
import { setPetArchived } from '../pets/save-pet'
import { setLogEntry } from './occurrence-log'
import { listCurrentMedicines, loadTodayList } from './reminder-queries'
import { deleteReminder } from './save-reminder'

afterEach(disposeFakePlatforms)

const MONTHLY = { startAt: '2027-03-15T09:00', repeat: 'monthly', times: ['09:00'] } as const
const createMonthlyScenario = (changes = {}) =>
  createReminderScenario({ rule: { ...MONTHLY, times: ['09:00'], ...changes } })

describe('editing the times after the 08:00 dose was given', () => {
  test.each([
    ['a later morning time does not repeat it', '08:30', ['09:00', '21:00'], ['21:00']],
    ['an evening time that has passed keeps the old one', '19:30', ['07:00', '19:00'], ['20:00']],
    ['an added time rings today', '12:00', ['08:00', '14:00', '20:00'], ['14:00', '20:00']],
    ['an added time that has passed does not', '15:00', ['06:00', '14:00', '22:00'], ['22:00']],
    ['one evening dose a day is already given', '12:00', ['20:00'], []],
    ['a removed time does not ring', '12:00', ['08:00'], []],
  ])('%s', async (_title, editTime, times, expected) => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-10T08:02')
    await scenario.logDose('03-10T08:00')
    await scenario.setTime(`03-10T${editTime}`)
    await scenario.editRule({ times })

    expect(await scenario.listToday()).toEqual([
      '03-10T08:00 given',
      ...expected.map(time => `03-10T${time} upcoming`),
    ])
    expect(await scenario.listPendingTimes(expected.length + 1)).toEqual([
      ...expected.map(time => `03-10T${time}`),
      `03-11T${times[0]}`,
    ])
  })
})

test('shifting the times at any hour keeps the past and the number of doses that day', async () => {
  const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`
  const shift = fc.integer({ min: -3, max: 3 })
  const property = fc.asyncProperty(fc.nat(23), shift, shift, async (hour, morning, evening) => {
    const scenario = await createReminderScenario()
    await scenario.setTime(`03-12T${formatHour(hour).replace(':00', ':30')}`)
    await scenario.logDose('03-11T20:00', '03-11T20:00')
    for (const doseHour of [8, 20].filter(candidate => candidate <= hour)) {
      await scenario.logDose(`03-12T${formatHour(doseHour)}`)
    }
    const history = await scenario.listHistory()
    await scenario.editRule({ times: [8 + morning, 20 + evening].map(formatHour) })

    expect(await scenario.listHistory()).toEqual(history)
    expect(await scenario.listToday()).toHaveLength(2)
  })
  await fc.assert(property, { numRuns: 20 })
})

describe('editing', () => {
  test('a due dose moves to its later time', async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-10T08:30')
    await scenario.editRule({ times: ['09:00', '21:00'] })
    expect(await scenario.listToday()).toEqual(['03-10T09:00 upcoming', '03-10T21:00 upcoming'])
  })

  test('a dose logged ahead of its day follows the new time and does not ring', async () => {
    const scenario = await createMonthlyScenario()
    await scenario.logDose('03-15T09:00')
    await scenario.editRule({ times: ['18:00'] })
    expect(await scenario.listHistory()).toEqual(['03-15T18:00 given'])
    expect(await scenario.listPendingTimes(1)).toEqual(['04-15T18:00'])
  })

  test('a later start postpones an overdue occurrence without a missed entry', async () => {
    const scenario = await createMonthlyScenario()
    await scenario.setTime('03-18T12:00')
    await scenario.editRule({ startAt: '2027-03-20T09:00' })
    await scenario.setTime('03-20T10:00')
    expect(await scenario.listHistory()).toEqual(['03-20T09:00 due'])
  })

  test('a logged dose keeps its amount, also when its time is corrected', async () => {
    const scenario = await createReminderScenario({ amount: '2.5 mg' })
    await scenario.logDose('03-10T08:00')
    await scenario.editFields({ amount: '5 mg' })
    await scenario.setTime('03-10T20:00')
    await scenario.logDose('03-10T08:00', '03-10T08:00')
    await scenario.logDose('03-10T20:00')
    const { items } = await loadTodayList(scenario.context)
    expect(items.map(item => item.occurrence.entry?.amount)).toEqual(['2.5 mg', '5 mg'])
  })

  test('a start in the past creates no missed entries', async () => {
    const rule = { ...TWICE_DAILY, startAt: '2027-03-01T08:00' }
    expect(await (await createReminderScenario({ rule })).listHistory()).toEqual([])
  })
})

describe('a course of N doses', () => {
  test('keeps its total across an edit and a pause', async () => {
    const scenario = await createReminderScenario({ rule: { ...TWICE_DAILY, count: 10 } })
    await scenario.setTime('03-12T07:00')
    await scenario.editRule({ times: ['08:00', '14:00', '20:00'] })
    expect(await scenario.listPendingTimes()).toHaveLength(6)

    await scenario.setTime('03-13T07:00')
    await scenario.setPaused(true)
    await scenario.setTime('03-20T10:00')
    await scenario.setPaused(false)
    expect(await scenario.listPendingTimes()).toEqual(['03-20T14:00', '03-20T20:00', '03-21T08:00'])
  })

  test('counts the doses between a past start and its creation, after an edit too', async () => {
    const rule = { ...TWICE_DAILY, startAt: '2027-03-08T08:00', count: 8 }
    const scenario = await createReminderScenario({ rule })
    expect(await scenario.listPendingTimes()).toHaveLength(4)
    await scenario.editRule({ times: ['09:00', '21:00'] })
    expect(await scenario.listPendingTimes()).toHaveLength(4)
    await scenario.setTime('03-11T07:00')
    await scenario.editRule({ times: ['10:00', '22:00'] })
    expect(await scenario.listPendingTimes()).toEqual(['03-11T10:00', '03-11T22:00'])
  })

  test('a new start begins a new course', async () => {
    const scenario = await createReminderScenario({ rule: { ...TWICE_DAILY, count: 3 } })
    await scenario.setTime('03-11T09:00')
    await scenario.editRule({ startAt: '2027-03-20T08:00' })
    expect(await scenario.listPendingTimes()).toEqual(['03-20T08:00', '03-20T20:00', '03-21T08:00'])
  })
})

describe('a rolling rule', () => {
  test('repeats when ignored, and moves with a completion, its correction and its Undo', async () => {
    const scenario = await createMonthlyScenario({ isRolling: true })
    const { context, reminderId } = scenario
    await scenario.setTime('03-19T12:00')
    expect(await scenario.listPendingTimes(2)).toEqual(['04-15T09:00', '05-15T09:00'])
    await scenario.logDose('03-15T09:00')
    expect(await scenario.listPendingTimes(2)).toEqual(['04-19T09:00', '05-19T09:00'])
    expect(await scenario.listToday()).toEqual(['03-15T09:00 given'])
    await scenario.logDose('03-15T09:00', '03-17T20:00')
    expect(await scenario.listPendingTimes(1)).toEqual(['04-17T09:00'])
    await setLogEntry(context, { reminderId, scheduledAt: MONTHLY.startAt, entry: null })
    expect(await scenario.listPendingTimes(1)).toEqual(['04-15T09:00'])
  })

  test('an early completion moves it too, and uses one of its count', async () => {
    const scenario = await createMonthlyScenario({ isRolling: true, count: 3 })
    await scenario.logDose('03-15T09:00')
    expect(await scenario.listPendingTimes()).toEqual(['04-10T09:00', '05-10T09:00'])
  })

  test('a skip does not move it', async () => {
    const scenario = await createMonthlyScenario({ isRolling: true })
    await scenario.setTime('03-19T12:00')
    await scenario.skipDose('03-15T09:00')
    expect(await scenario.listPendingTimes(1)).toEqual(['04-15T09:00'])
  })

  test('an edit on the day of a completion neither repeats it nor resets the start', async () => {
    const scenario = await createMonthlyScenario({ isRolling: true })
    await scenario.setTime('03-19T12:00')
    await scenario.logDose('03-15T09:00')
    await scenario.editRule({ times: ['18:00'] })
    expect(await scenario.listPendingTimes(1)).toEqual(['04-19T18:00'])
  })
})

describe('pause and archive', () => {
  test('a pause rings nothing and misses nothing, not even the dose that was due', async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-10T20:30')
    await scenario.setPaused(true)
    expect(await scenario.listPendingTimes()).toEqual([])
    expect(await listCurrentMedicines(scenario.context, scenario.petId)).toEqual([])

    await scenario.setTime('03-14T12:00')
    await scenario.editRule({ times: ['09:00', '21:00'] })
    expect(await scenario.listPendingTimes()).toEqual([])
    await scenario.setTime('03-15T12:00')
    await scenario.setPaused(false)
    expect(await scenario.listHistory()).toEqual(['03-10T08:00 missed'])
    expect(await scenario.listPendingTimes(1)).toEqual(['03-15T21:00'])
    expect(await listCurrentMedicines(scenario.context, scenario.petId)).toHaveLength(1)
  })

  test('resuming at once restores the due dose', async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-10T08:30')
    await scenario.setPaused(true)
    await scenario.setPaused(false)
    expect(await scenario.listToday()).toEqual(['03-10T08:00 due', '03-10T20:00 upcoming'])
    await scenario.setTime('03-10T15:00')
    expect(await scenario.listHistory()).toEqual(['03-10T08:00 missed'])
  })

  test('an archived period is neither listed, rung nor missed', async () => {
    const scenario = await createReminderScenario()
    const { context, petId } = scenario
    await scenario.setTime('03-10T08:05')
    await scenario.logDose('03-10T08:00')
    await setPetArchived(context, { petId, isArchived: true })
    expect(await scenario.listToday()).toEqual([])
    expect(await scenario.listPendingTimes()).toEqual([])

    await scenario.setTime('03-20T12:00')
    await setPetArchived(context, { petId, isArchived: false })
    expect(await scenario.listHistory()).toEqual(['03-10T08:00 given'])
    expect(await scenario.listPendingTimes(1)).toEqual(['03-20T20:00'])
  })

  test('restoring a pet leaves a paused reminder paused', async () => {
    const { context, petId, setPaused, listPendingTimes } = await createReminderScenario()
    await setPaused(true)
    await setPetArchived(context, { petId, isArchived: true })
    await setPetArchived(context, { petId, isArchived: false })
    expect(await listPendingTimes()).toEqual([])
  })
})

test('deleting a reminder removes its log and its notifications', async () => {
  const { context, reminderId, logDose, listPendingTimes } = await createReminderScenario()
  await logDose('03-10T08:00')
  await deleteReminder(context, reminderId)
  expect(await listPendingTimes(Infinity, '')).toEqual([])
  expect(await context.database.read(db => selectLogEntries(db, reminderId))).toEqual([])
})
