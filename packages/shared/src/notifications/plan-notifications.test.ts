import fc from 'fast-check'
import { expect, test } from 'vitest'
import { NOTIFICATION_BUDGETS, planNotifications } from './plan-notifications'

const NOW_MS = 100

const scenario = fc
  .record({
    budget: fc.constantFrom(2, 7, ...Object.values(NOTIFICATION_BUDGETS)),
    hasSourceLimits: fc.boolean(),
    fields: fc.array(
      fc.record({
        timestampMs: fc.integer({ min: 0, max: 1000 }),
        kind: fc.integer({ min: 0, max: 20 }),
      }),
      { maxLength: 700, size: 'max' }
    ),
  })
  .map(({ budget, hasSourceLimits, fields }) => {
    const candidates = fields.map(({ timestampMs, kind }, index) => ({
      id: `candidate-${index}`,
      timestampMs,
      isPriority: kind > 13,
      exceedsSourceLimit: hasSourceLimits && kind === 7,
    }))
    const upcoming = candidates.filter(({ timestampMs }) => timestampMs > NOW_MS)
    const plan = planNotifications(candidates, { nowMs: NOW_MS, budget })
    const selected = new Set(plan.notifications)
    return {
      budget,
      candidates,
      upcoming,
      plan,
      omitted: upcoming.filter(candidate => !selected.has(candidate)),
    }
  })

test('the plan fills the budget whenever enough are eligible, and never exceeds it', () => {
  fc.assert(
    fc.property(scenario, ({ budget, upcoming, plan }) => {
      const eligibleCount = upcoming.filter(candidate => !candidate.exceedsSourceLimit).length
      const noticeCount = plan.truncationTimestampMs === null ? 0 : 1
      expect(plan.notifications.length + noticeCount).toBe(
        Math.min(budget, eligibleCount + noticeCount)
      )
      expect(
        plan.notifications.filter(item => item.timestampMs <= NOW_MS || item.exceedsSourceLimit)
      ).toEqual([])
    })
  )
})

test('the truncation notice is at the first omitted notification, and absent without one', () => {
  fc.assert(
    fc.property(scenario, ({ plan, omitted }) => {
      const times = omitted.map(({ timestampMs }) => timestampMs)
      expect(plan.truncationTimestampMs).toBe(times.length > 0 ? Math.min(...times) : null)
    })
  )
})

test('a due-day notification is omitted only after sooner ones hold half of the budget', () => {
  fc.assert(
    fc.property(scenario, ({ budget, plan, omitted }) => {
      const omittedTimes = omitted.filter(item => item.isPriority).map(item => item.timestampMs)
      fc.pre(omittedTimes.length > 0)
      const firstOmittedMs = Math.min(...omittedTimes)
      const soonerCount = plan.notifications.filter(
        item => item.isPriority && item.timestampMs <= firstOmittedMs
      ).length
      expect(soonerCount).toBeGreaterThanOrEqual(Math.floor(budget / 2))
    })
  )
})

test('the plan does not depend on the order of the candidates', () => {
  fc.assert(
    fc.property(scenario, ({ budget, candidates, plan }) => {
      expect(planNotifications([...candidates].reverse(), { nowMs: NOW_MS, budget })).toEqual(plan)
    })
  )
})

test('exactly as many candidates as slots need no notice', () => {
  const candidates = Array.from({ length: 64 }, (_, index) => ({
    id: `${index}`,
    timestampMs: 200 + index,
  }))
  expect(planNotifications(candidates, { nowMs: NOW_MS, budget: 64 })).toEqual({
    notifications: candidates,
    truncationTimestampMs: null,
  })
})
