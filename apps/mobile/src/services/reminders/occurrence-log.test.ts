import { afterEach, describe, expect, test } from 'vitest'
import { disposeFakePlatforms } from '../../../../../dev/fakes/node/fake-platform'
import { createReminderScenario, TWICE_DAILY } from '../../../test/reminder-scenario'
import { findConflictingDose, setLogEntry } from './occurrence-log'
import { loadTodayList } from './reminder-queries'
import { refillSupply } from './save-reminder'

afterEach(disposeFakePlatforms)

describe('status', () => {
  test.each([
    ['07:59', 'upcoming'],
    ['08:00', 'due'],
    ['13:59', 'due'],
    ['14:00', 'missed'],
  ])('at %s the 08:00 dose is %s', async (time, expected) => {
    const scenario = await createReminderScenario()
    await scenario.setTime(`03-10T${time}`)
    expect(await scenario.listToday()).toEqual([`03-10T08:00 ${expected}`, '03-10T20:00 upcoming'])
  })

  test('after midnight, one tap logs the evening dose and leaves the morning one', async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-11T00:20')
    const { items } = await loadTodayList(scenario.context)
    expect(items.find(item => item.isNext)?.occurrence.scheduledAt).toBe('2027-03-10T20:00')

    await scenario.logDose('03-10T20:00')
    expect(await scenario.listToday()).toEqual([
      '03-10T20:00 given',
      '03-11T08:00 upcoming',
      '03-11T20:00 upcoming',
    ])
    expect(await scenario.listPendingTimes(1)).toEqual(['03-11T08:00'])
  })

  test("last night's missed dose is listed until the morning dose is due", async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-11T07:00')
    expect(await scenario.listToday()).toContain('03-10T20:00 missed')
    await scenario.setTime('03-11T08:00')
    expect(await scenario.listToday()).toEqual(['03-11T08:00 due', '03-11T20:00 upcoming'])
  })

  test('a monthly dose stays in Today while due, and leaves on the day after it is logged', async () => {
    const rule = { startAt: '2027-03-10T09:00', repeat: 'monthly' } as const
    const scenario = await createReminderScenario({ rule })
    await scenario.setTime('03-18T12:00')
    expect(await scenario.listToday()).toEqual(['03-10T09:00 due'])
    await scenario.logDose('03-10T09:00')
    await scenario.setTime('03-19T12:00')
    expect(await scenario.listToday()).toEqual([])
  })

  test('a dose logged early does not ring', async () => {
    const scenario = await createReminderScenario()
    await scenario.logDose('03-10T08:00')
    await scenario.skipDose('03-11T08:00')
    expect(await scenario.listPendingTimes(2)).toEqual(['03-10T20:00', '03-11T20:00'])
  })

  test('an actual time in the future is rejected', async () => {
    const scenario = await createReminderScenario()
    await expect(scenario.logDose('03-10T08:00', '03-10T08:00')).rejects.toThrow(RangeError)
  })
})

describe('travel', () => {
  test('westward, a given dose does not ring again', async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-10T08:05')
    await scenario.logDose('03-10T08:00')
    scenario.platform.controls.setTimeZone('America/New_York')
    expect(await scenario.listToday()).toEqual(['03-10T08:00 given', '03-10T20:00 upcoming'])
    expect(await scenario.listPendingTimes(1)).toEqual(['03-10T20:00'])
  })

  test('westward into the previous day, a dose before a given one does not ring again', async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-11T08:05')
    await scenario.logDose('03-11T08:00')
    scenario.platform.controls.setTimeZone('Pacific/Honolulu')
    expect(await scenario.listPendingTimes(1)).toEqual(['03-11T20:00'])
  })

  test('eastward, a dose whose time was jumped over is due', async () => {
    const scenario = await createReminderScenario()
    await scenario.setTime('03-10T15:00')
    await scenario.logDose('03-10T08:00', '03-10T08:00')
    scenario.platform.controls.setTimeZone('Asia/Tokyo')
    expect(await scenario.listToday()).toEqual(['03-10T08:00 given', '03-10T20:00 due'])
  })
})

describe('findConflictingDose', () => {
  test.each([
    ['08:02', '11:00', true],
    ['08:02', '17:30', true],
    ['08:02', '19:00', false],
    ['13:30', '20:00', true],
  ])('after a dose at %s, the 20:00 dose at %s conflicts: %s', async (first, second, expected) => {
    const { context, reminderId, setTime, logDose } = await createReminderScenario()
    await setTime(`03-10T${second}`)
    await logDose('03-10T08:00', `03-10T${first}`)
    const input = { reminderId, scheduledAt: '2027-03-10T20:00', status: 'given' } as const
    const dose = await findConflictingDose(context, input)
    expect(dose?.actualAt).toBe(expected ? `2027-03-10T${first}` : undefined)
  })

  test('a task that is not a medicine never conflicts', async () => {
    const { context, reminderId, logDose } = await createReminderScenario({ type: 'other' })
    await logDose('03-10T08:00')
    const input = { reminderId, scheduledAt: '2027-03-10T20:00', status: 'given' } as const
    expect(await findConflictingDose(context, input)).toBeNull()
  })
})

describe('supply', () => {
  async function createSupplyScenario(quantity: number, quantityPerDose = 1, rule = TWICE_DAILY) {
    const supply = { quantity, quantityPerDose, alertDayCount: 7 }
    const scenario = await createReminderScenario({ supply, rule })
    const { context, reminderId } = scenario
    return {
      ...scenario,
      getQuantity: async () => (await scenario.loadSummary()).reminder.supply?.quantity,
      setEntry: (time: string, entry: Awaited<ReturnType<typeof setLogEntry>> = null) =>
        setLogEntry(context, { reminderId, scheduledAt: `2027-${time}`, entry }),
    }
  }

  test('a dose is deducted once, and a skip or Undo returns it', async () => {
    const scenario = await createSupplyScenario(0.3, 0.1)
    await scenario.logDose('03-10T08:00')
    await scenario.logDose('03-10T08:00')
    expect(await scenario.getQuantity()).toBe(0.2)
    const givenEntry = await scenario.skipDose('03-10T08:00')
    expect(await scenario.getQuantity()).toBe(0.3)
    await scenario.setEntry('03-10T08:00', givenEntry)
    expect(await scenario.getQuantity()).toBe(0.2)
    await scenario.setEntry('03-10T08:00')
    expect(await scenario.getQuantity()).toBe(0.3)
  })

  test('Undo returns only what the dose took', async () => {
    const scenario = await createSupplyScenario(0.5)
    await scenario.logDose('03-10T08:00')
    expect(await scenario.getQuantity()).toBe(0)
    await scenario.setEntry('03-10T08:00')
    expect(await scenario.getQuantity()).toBe(0.5)
  })

  test('a recount is not changed by the doses before it', async () => {
    const scenario = await createSupplyScenario(10)
    await scenario.logDose('03-10T08:00')
    await scenario.setTime('03-11T07:00')
    await scenario.editFields({ supply: { quantity: 30, quantityPerDose: 1, alertDayCount: 7 } })
    await scenario.setEntry('03-10T08:00')
    expect(await scenario.getQuantity()).toBe(30)
    await scenario.logDose('03-10T20:00', '03-10T20:00')
    expect(await scenario.getQuantity()).toBe(30)
  })

  test('an edit without a quantity keeps the stored one', async () => {
    const scenario = await createSupplyScenario(10)
    await scenario.logDose('03-10T08:00')
    await scenario.editFields({ supply: { quantityPerDose: 2, alertDayCount: 3 } })
    expect(await scenario.getQuantity()).toBe(9)
  })

  test('a failed write changes neither the log nor the supply', async () => {
    const scenario = await createSupplyScenario(10)
    scenario.platform.controls.failNextSqliteWrite('insert into "reminder_log_entries"')
    await expect(scenario.logDose('03-10T08:00')).rejects.toThrow()
    expect(await scenario.getQuantity()).toBe(10)
    expect(await scenario.listHistory()).toEqual([])
  })

  test('the refill notifications precede the run-out date, and a refill moves them', async () => {
    const scenario = await createSupplyScenario(20)
    const { context, reminderId } = scenario
    expect((await scenario.loadSummary()).forecast).toMatchObject({ remainingDayCount: 10 })
    expect(await scenario.listPendingTimes(9, 'refill:')).toEqual(['03-13T09:00', '03-19T09:00'])
    expect((await loadTodayList(context)).lowSupplies).toEqual([])
    await refillSupply(context, { reminderId, addedQuantity: 10 })
    expect(await scenario.listPendingTimes(9, 'refill:')).toEqual(['03-18T09:00', '03-24T09:00'])
  })

  test('an empty supply is in Today and rings on the next morning', async () => {
    const scenario = await createSupplyScenario(0)
    expect((await loadTodayList(scenario.context)).lowSupplies).toHaveLength(1)
    expect(await scenario.listPendingTimes(9, 'refill:')).toEqual(['03-10T09:00'])
  })

  test('a supply that covers the course needs no refill', async () => {
    const scenario = await createSupplyScenario(6, 1, { ...TWICE_DAILY, count: 6 })
    expect((await scenario.loadSummary()).forecast).toEqual({ kind: 'coversSchedule' })
    expect(await scenario.listPendingTimes(9, 'refill:')).toEqual([])
  })
})
