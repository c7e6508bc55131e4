import { selectPet } from '@patiyol/mobile/src/database/repositories/pets'
import { savePet } from '@patiyol/mobile/src/services/pets/save-pet'
import { getDistanceM } from '@patiyol/shared'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { createFakePlatform, DEFAULT_TIMESTAMP_MS, disposeFakePlatforms } from './fake-platform'
import { createSeededPlatform } from './seeded-platform'

afterEach(() => {
  disposeFakePlatforms()
  vi.useRealTimers()
})

async function scheduleRequests({ notifications }, count) {
  for (let index = 0; index < count; index++) {
    await notifications.scheduleNotification({
      id: String(index),
      timestampMs: DEFAULT_TIMESTAMP_MS + (index + 1) * 1000,
      title: 'Title',
      body: 'Body',
      data: { url: 'patiyol://pets' },
      soundPack: 'system',
    })
  }
}

describe('notifications', () => {
  test('iOS keeps the 64 requests that were added last', async () => {
    const platform = createFakePlatform({ os: 'ios' })
    await scheduleRequests(platform, 66)
    const requests = await platform.notifications.listPending()
    expect([requests.length, requests[0].id]).toEqual([64, '2'])
    expect(platform.controls.getPeakPendingCount()).toBe(65)
  })

  test('Android throws beyond 500 alarms, but replaces a request with the same id', async () => {
    const platform = createFakePlatform({ os: 'android' })
    await scheduleRequests(platform, 500)
    await scheduleRequests(platform, 1)
    await expect(scheduleRequests(platform, 501)).rejects.toThrow('500')
  })

  test('a request is delivered when the clock passes it, unless its alarm was dropped', async () => {
    const platform = createFakePlatform({ os: 'android' })
    await scheduleRequests(platform, 3)
    platform.controls.advanceClock(1000)
    platform.controls.dropAlarms()
    platform.controls.advanceClock(5000)
    expect(platform.controls.listDeliveredNotifications()).toMatchObject([{ id: '0' }])
    expect(await platform.notifications.listPending()).toMatchObject([{ id: '1' }, { id: '2' }])
  })

  test('a tap before the app subscribes is its launch response', async () => {
    const firstLaunch = createFakePlatform()
    await scheduleRequests(firstLaunch, 1)
    const { controls, notifications } = createFakePlatform({ directory: firstLaunch.directory })
    const listener = vi.fn()
    controls.tapNotification('0')
    notifications.subscribeToResponses(listener)
    expect(listener).toHaveBeenCalledExactlyOnceWith({
      notificationId: '0',
      actionId: null,
      data: { url: 'patiyol://pets' },
    })
  })
})

describe('route replay', () => {
  async function startTracking(options = {}) {
    const platform = createFakePlatform(options)
    const fixes = []
    platform.backgroundTasks.defineTasks({
      handleLocationFixes: async batch => void fixes.push(...batch),
      handlePeriodicRefresh: vi.fn(),
    })
    await platform.location.startTracking({ title: 'Walk', body: '' })
    return { ...platform, fixes }
  }

  test('a replay that begins 20 s into a walk holds the clock at 15:00 until the walk ends', async () => {
    vi.useFakeTimers()
    const { clock, controls, location, fixes } = await startTracking()
    controls.runClock()
    await vi.advanceTimersByTimeAsync(20_000)
    controls.startReplay('rectangle', 60)
    await vi.advanceTimersByTimeAsync(60_000)

    expect(fixes).toHaveLength(901)
    expect(
      fixes.slice(1).reduce((sum, fix, index) => sum + getDistanceM(fixes[index], fix), 0)
    ).toBeCloseTo(1200, 0)
    expect(clock.getTimestampMs() - DEFAULT_TIMESTAMP_MS).toBe(900_000)

    await location.stopTracking()
    await vi.advanceTimersByTimeAsync(1000)
    expect(clock.getTimestampMs() - DEFAULT_TIMESTAMP_MS).toBe(901_000)
  })

  test('a replay continues after a relaunch', async () => {
    vi.useFakeTimers()
    const firstLaunch = await startTracking()
    firstLaunch.controls.startReplay('rectangle', 60)
    await vi.advanceTimersByTimeAsync(5000)
    const secondLaunch = await startTracking({ directory: firstLaunch.directory })
    vi.clearAllTimers()
    void secondLaunch.controls.resumeReplay()
    await vi.advanceTimersByTimeAsync(11_000)
    expect([firstLaunch.fixes.length, secondLaunch.fixes.length]).toEqual([301, 600])
  })

  test('in the background, fixes reach the task but no watcher', async () => {
    const { controls, location, fixes } = await startTracking()
    const watcher = vi.fn()
    location.watchFixes(watcher)
    await vi.waitFor(() => expect(watcher).toHaveBeenCalledOnce())
    controls.setForeground(false)
    await controls.replayRoute('rectangle')
    expect(fixes).toHaveLength(901)
    expect(watcher).toHaveBeenCalledOnce()
  })
})

describe('storage', () => {
  test('a relaunch keeps the pet', async () => {
    const { platform, pets } = await createSeededPlatform({ os: 'android', pets: [{}] })
    const { context } = await createSeededPlatform({ directory: platform.directory })
    expect(await context.database.read(db => selectPet(db, pets[0].id))).toEqual(pets[0])
  })

  test('failNextSqliteWrite fails one write', async () => {
    const { platform, context } = await createSeededPlatform()
    const input = { name: 'Pamuk', species: 'cat' } as const
    platform.controls.failNextSqliteWrite('pets')
    await expect(savePet(context, input)).rejects.toThrow('insert into "pets"')
    await expect(savePet(context, input)).resolves.toMatchObject(input)
  })

  test('SQLite returns each type of value as it was bound', async () => {
    const connection = await createFakePlatform().openSqlite()
    const values = ['ğ🐶', 1.5, DEFAULT_TIMESTAMP_MS, null, Uint8Array.of(0, 255)]
    expect(await connection.executeQuery('SELECT ?, ?, ?, ?, ?', values)).toEqual([values])
  })
})
