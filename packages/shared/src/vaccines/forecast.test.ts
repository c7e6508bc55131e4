import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays, addMonths, getDaysBetween } from '../dates'
import { getDoseStatus } from './dose-status'
import { createForecast, forecastDoses, type ForecastInput } from './forecast'
import { DOSE_INTERVAL_UNITS } from './interval'
import { CUSTOM_DOSING_RULE, PROTOCOL_ITEMS, PROTOCOLS } from './protocols'
import type { GivenDose } from './series'

const BIRTH_DATE = '2021-01-01'
const getDateAtAge = (ageDays: number) => addDays(BIRTH_DATE, ageDays)
const getAgeDays = (date: string) => getDaysBetween(BIRTH_DATE, date)
const addMonthsToAge = (ageDays: number, monthCount = 12) =>
  getAgeDays(addMonths(getDateAtAge(ageDays), monthCount))
const createDoses = (ages: number[]) => ages.map(age => ({ givenDate: getDateAtAge(age) }))

function forecastAges(protocolItemId: string, givenAges: number[], changes = {}) {
  return forecastDoses({
    protocolItemId,
    birthDate: BIRTH_DATE,
    givenDoses: createDoses(givenAges),
    protocolStartDate: BIRTH_DATE,
    today: getDateAtAge(Math.max(0, ...givenAges)),
    ...changes,
  }).map(({ dueDate }) => getAgeDays(dueDate))
}

function forecastItem(
  id: string,
  givenAges: number[],
  changes: Partial<ForecastInput<GivenDose>> = {}
) {
  const forecast = createForecast({
    rule: PROTOCOL_ITEMS.find(item => item.id === id) ?? CUSTOM_DOSING_RULE,
    birthDate: BIRTH_DATE,
    startDate: BIRTH_DATE,
    givenDoses: createDoses(givenAges),
    today: getDateAtAge(Math.max(0, ...givenAges)),
    ...changes,
  })
  return { ...forecast, dueAges: forecast.plannedDoses.map(({ dueDate }) => getAgeDays(dueDate)) }
}

describe('forecastDoses', () => {
  test.each([
    ['dog-dhppi', [42, 63, 84], 112],
    ['dog-dhppi', [56, 84, 111], 139],
    ['dog-dhppi', [56, 84, 112], 182],
    ['dog-dhppi', [56, 84, 112, 140], 182],
    ['dog-dhppi', [56, 84, 112, 182, 2000], addMonthsToAge(2000)],
    ['dog-rabies', [70], 91],
    ['dog-rabies', [83], 104],
    ['dog-rabies', [84], addMonthsToAge(84)],
    ['dog-leptospira', [56, 98], addMonthsToAge(98)],
    ['dog-leptospira', [56, 99], 127],
    ['dog-leptospira', [56, 63], 91],
    ['dog-leptospira', [56, 84, 700], 728],
    ['dog-lyme', [84, 105, addMonthsToAge(105, 18)], addMonthsToAge(105, 18) + 21],
    [
      'dog-lyme',
      [84, 105, addMonthsToAge(105, 18) - 1],
      addMonthsToAge(addMonthsToAge(105, 18) - 1),
    ],
    ['cat-felv', [63, 91, 1500], addMonthsToAge(1500)],
    ['dog-internal-parasites', [70], 84],
    ['dog-internal-parasites', [70, 84], addMonthsToAge(84, 1)],
    ['cat-internal-parasites', [182], addMonthsToAge(182, 3)],
    ['cat-external-parasites', [400], addMonthsToAge(400, 1)],
  ])('%s given at %j is next due at %i days', (id, givenAges, expectedAge) => {
    expect(forecastAges(id, givenAges)[0]).toBe(expectedAge)
  })

  test('every item has its primary series when applied at birth', () => {
    expect(Object.fromEntries(PROTOCOL_ITEMS.map(({ id }) => [id, forecastAges(id, [])]))).toEqual({
      'dog-dhppi': [56, 84, 112, 182],
      'dog-rabies': [91],
      'dog-bordetella': [56, 84],
      'dog-lyme': [84, 105],
      'dog-leishmania': [189],
      'dog-leptospira': [56, 84],
      'dog-internal-parasites': [14],
      'dog-external-parasites': [56],
      'cat-hcpch': [63, 91, 119, 182],
      'cat-rabies': [91],
      'cat-felv': [63, 91],
      'cat-internal-parasites': [21],
      'cat-external-parasites': [56],
      'rabbit-myxo-rhd': [49],
      'rabbit-exam': [0],
      'bird-exam': [0],
      'bird-polyomavirus': [35, 56],
    })
  })

  test.each([BIRTH_DATE, null])(
    'an adult with birthDate %s gets two doses from the start date',
    birthDate => {
      const today = getDateAtAge(2200)
      expect(forecastAges('cat-hcpch', [], { birthDate, today, protocolStartDate: today })).toEqual(
        [2200, 2228]
      )
    }
  )

  test('a dose on 29 February is next due on 28 February', () => {
    const today = '2028-02-29'
    expect(
      forecastDoses({
        protocolItemId: 'dog-rabies',
        birthDate: BIRTH_DATE,
        givenDoses: [{ givenDate: today }],
        protocolStartDate: today,
        today,
      })
    ).toEqual([{ dueDate: '2029-02-28' }])
  })

  test('an overdue dose keeps its date, and the rest are projected from today', () => {
    expect(forecastAges('dog-dhppi', [56], { today: getDateAtAge(100) })).toEqual([84, 128, 182])
    expect(forecastAges('dog-leptospira', [56], { today: getDateAtAge(100) })).toEqual([84, 128])
  })

  test('isBooster completes the series only on the earliest valid dose', () => {
    const booster = { givenDate: getDateAtAge(900), isBooster: true }
    expect(forecastAges('cat-felv', [900], { givenDoses: [booster] })).toEqual([
      addMonthsToAge(900),
    ])
    expect(
      forecastAges('cat-felv', [900], { givenDoses: [booster, ...createDoses([10])] })
    ).toEqual([addMonthsToAge(900)])
    expect(
      forecastAges('cat-felv', [900], { givenDoses: [booster, ...createDoses([500])] })
    ).toEqual([928])
  })

  test('an unknown protocolItemId is rejected by name', () => {
    expect(() => forecastAges('dog-felv', [])).toThrow(/protocolItemId .* dog-felv/)
  })
})

describe('createForecast', () => {
  test('names the reason for each invalid dose and restart', () => {
    const { history } = forecastItem('dog-leptospira', [-1, 30, 56, 63, 120, 148, 900])
    expect(
      history.map(({ evaluation }) => evaluation.invalidReason ?? evaluation.restartReason)
    ).toEqual(['beforeBirth', 'tooYoung', null, 'tooSoon', 'lateSecondDose', null, 'lapsed'])
  })

  test('only the 16-week and 26-week doses have a notBeforeDate', () => {
    const { plannedDoses } = forecastItem('cat-hcpch', [])
    expect(plannedDoses.map(dose => dose.notBeforeDate && getAgeDays(dose.notBeforeDate))).toEqual([
      null,
      null,
      112,
      182,
    ])
    expect(plannedDoses.map(dose => dose.reason.kind)).toEqual([
      'firstAge',
      'afterSeriesDose',
      'afterSeriesDose',
      'finalAge',
    ])
  })

  test('a changed due date moves the rest of the series', () => {
    expect(forecastItem('dog-dhppi', [56], { dueDateOverride: getDateAtAge(91) }).dueAges).toEqual([
      91, 119, 182,
    ])
  })

  test('a changed series gap still ends at 26 weeks', () => {
    expect(forecastItem('dog-dhppi', [56], { boosterWeeksOverride: 3 }).dueAges).toEqual([
      77, 98, 119, 182,
    ])
    expect(() => forecastItem('dog-lyme', [84], { boosterWeeksOverride: 7 })).toThrow(
      /boosterWeeks .* 7/
    )
  })

  test('keeping to a longer interval does not restart the series', () => {
    const intervalOverride = { count: 2, unit: 'years' } as const
    expect(forecastItem('dog-lyme', [84, 105, 840], { intervalOverride }).dueAges).toEqual([
      addMonthsToAge(840, 24),
    ])
  })

  test('an ended series repeats yearly from its last dose', () => {
    const givenDoses = [{ givenDate: getDateAtAge(56), endsSeries: true }]
    expect(forecastItem('dog-bordetella', [56], { givenDoses }).dueAges).toEqual([
      addMonthsToAge(56),
    ])
  })

  test('a custom vaccine repeats only with an interval', () => {
    expect(forecastItem('custom', [300]).dueAges).toEqual([])
    expect(
      forecastItem('custom', [300], { intervalOverride: { count: 6, unit: 'weeks' } }).dueAges
    ).toEqual([342])
  })
})

describe('forecast properties', () => {
  const gapDays = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 0, max: 60 }) },
    { weight: 1, arbitrary: fc.integer({ min: 61, max: 900 }) }
  )
  const doseAges = fc
    .array(gapDays, { minLength: 1, maxLength: 9 })
    .map(gaps => gaps.map((_, index) => gaps.slice(0, index + 1).reduce((sum, gap) => sum + gap)))
  const anyItem = fc.constantFrom(...PROTOCOL_ITEMS)

  test('no pet reaches the yearly interval with an unfinished series', () => {
    let yearlyCount = 0
    const multiDoseItem = anyItem.filter(item => item.seriesType !== 'singleDose')
    fc.assert(
      fc.property(multiDoseItem, doseAges, (item, ages) => {
        if (forecastAges(item.id, ages)[0]! - ages.at(-1)! < 100) return
        yearlyCount++
        const eligibleAges = ages.filter(age => age >= item.minAgeWeeks * 7)
        const hasLapseAfter = (startAge: number) =>
          ages.some(
            (age, index) =>
              age >= startAge &&
              ages[index + 1]! >= addMonthsToAge(age, item.maxIntervalMonths ?? 999)
          )
        const isFinalPair = (first: number, second: number) =>
          second - first >= 14 &&
          (item.seriesType === 'ageBased'
            ? second >= 182
            : second - first <= 42 && !hasLapseAfter(second))
        expect(
          eligibleAges.some(first => eligibleAges.some(second => isFinalPair(first, second)))
        ).toBe(true)
      }),
      { numRuns: 2000 }
    )
    expect(yearlyCount).toBeGreaterThan(200)
  })

  test('planned doses ascend from after the last given one, under any override', () => {
    const overrides = fc.record({
      birthDate: fc.constantFrom(BIRTH_DATE, null),
      dueDateOverride: fc.option(fc.integer({ min: 0, max: 900 }).map(getDateAtAge), { freq: 2 }),
      boosterWeeksOverride: fc.option(fc.integer({ min: 2, max: 6 }), { freq: 2 }),
      intervalOverride: fc.option(
        fc.record({
          count: fc.integer({ min: 1, max: 10 }),
          unit: fc.constantFrom(...DOSE_INTERVAL_UNITS),
        }),
        { freq: 2 }
      ),
    })
    fc.assert(
      fc.property(anyItem, doseAges, gapDays, overrides, (item, ages, elapsedDays, changes) => {
        const today = getDateAtAge(ages.at(-1)! + elapsedDays)
        const { dueAges } = forecastItem(item.id, ages, { ...changes, today })
        expect(dueAges).not.toHaveLength(0)
        dueAges.forEach((age, index) =>
          expect(age).toBeGreaterThan(dueAges[index - 1] ?? ages.at(-1)!)
        )
      }),
      { numRuns: 2000 }
    )
  })

  test('doses given on their planned dates all count and finish the series', () => {
    fc.assert(
      fc.property(anyItem, doseAges, (item, ages) => {
        const { history, isSeriesComplete } = forecastItem(item.id, [
          ...forecastAges(item.id, ages),
          ...ages,
        ])
        expect(isSeriesComplete).toBe(true)
        expect(
          history.slice(ages.length).filter(({ evaluation }) => evaluation.invalidReason)
        ).toEqual([])
      }),
      { numRuns: 500 }
    )
  })
})

test('parasite care is offered to dogs and cats only, and never preselected', () => {
  const items = PROTOCOL_ITEMS.filter(item => item.category === 'parasite')
  expect(new Set(items.map(item => item.species))).toEqual(new Set(['dog', 'cat']))
  expect(items.filter(item => item.isPreselected)).toEqual([])
  expect(PROTOCOLS.other).toEqual([])
})

test.each([
  ['2027-03-09', 'overdue'],
  ['2027-03-10', 'due'],
  ['2027-03-17', 'due'],
  ['2027-03-18', 'scheduled'],
])('on 2027-03-10 a dose due %s is %s', (dueDate, expectedStatus) => {
  expect(getDoseStatus(dueDate, '2027-03-10')).toBe(expectedStatus)
})
