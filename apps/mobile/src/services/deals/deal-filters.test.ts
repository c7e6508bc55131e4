import { foldText, getDealDate, SPECIES } from '@patiyol/shared'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createSampleDeal } from '../../../../../dev/samples/deals'
import { filterDeals, listDealCities, partitionBySpecies } from './deal-filters'
import { searchDeals } from './deal-search'
import { getDealStatus } from './deal-status'

const DEALS = [
  createSampleDeal({ code: 'KIS25', partner: 'IŞIK Pet', city: 'İstanbul' }),
  createSampleDeal({
    code: 'BANYO',
    category: 'grooming',
    description: 'Köpek tıraşı',
    descriptionEn: 'Dog TRIM',
    city: 'ISTANBUL',
  }),
  createSampleDeal({ code: 'VET', category: 'clinic', description: 'İç parazit', city: 'Iğdır' }),
  createSampleDeal({ code: 'WEB', description: 'Kâğıt kedi kumu (10 L)' }),
]
const getCodes = deals => deals.map(deal => deal.code)

describe('searchDeals', () => {
  it.each([
    ['ışık', ['KIS25']],
    ['isik', ['KIS25']],
    ['İŞİK', ['KIS25']],
    ['kış25', ['KIS25']],
    ['20%', ['KIS25']],
    ['  TIRAS   kopek ', ['BANYO']],
    ['trım', ['BANYO']],
    ['ic parazit', ['VET']],
    ['İç parazit'.normalize('NFD'), ['VET']],
    ['igdir', ['VET']],
    ['kagit (10', ['WEB']],
    ['null', []],
    ['[*', []],
    ['', ['KIS25', 'BANYO', 'VET', 'WEB']],
  ])('%j matches %j', (query, expected) => {
    expect(getCodes(searchDeals(DEALS, query))).toEqual(expected)
  })

  it('folds the Turkish and English casings of any text alike', () => {
    const unit = fc.constantFrom(...'aâcçgğıiîoösşuüAÂCÇGĞIİÎOÖSŞUÜ ')
    fc.assert(
      fc.property(fc.string({ unit }), fc.constantFrom('tr', 'en'), (text, locale) => {
        expect(foldText(text)).toMatch(/^[a-z ]*$/)
        expect(foldText(text.toLocaleUpperCase(locale))).toBe(foldText(text))
        expect(foldText(text.toLocaleLowerCase(locale))).toBe(foldText(text))
      })
    )
  })
})

describe('filterDeals', () => {
  it.each([
    [{ city: 'İstanbul' }, ['KIS25', 'BANYO', 'WEB']],
    [{ city: 'Van' }, ['WEB']],
    [{ category: 'food' }, ['KIS25', 'WEB']],
    [{ category: 'food', city: 'İstanbul', query: 'kum' }, ['WEB']],
  ])('%j gives %j', (filters, expected) => {
    const matches = filterDeals(DEALS, { category: null, city: null, query: '', ...filters })
    expect(getCodes(matches)).toEqual(expected)
  })

  it('lists each city once, in Turkish order, with the selected one', () => {
    expect(listDealCities(DEALS, 'Çorum')).toEqual(['Çorum', 'Iğdır', 'İstanbul'])
  })
})

it('orders deals by owned species, then any species, then other species, and is otherwise stable', () => {
  const speciesList = fc.subarray([...SPECIES])
  fc.assert(
    fc.property(fc.array(speciesList), speciesList, (dealSpecies, ownedSpecies) => {
      const deals = dealSpecies.map((species, index) =>
        createSampleDeal({ code: `${index}`, species })
      )
      const getRank = ({ species }) =>
        species.some(name => ownedSpecies.includes(name)) ? 0 : 1 + Math.sign(species.length)
      const { matching, other } = partitionBySpecies(deals, ownedSpecies)
      expect([...matching, ...other]).toEqual(
        deals.toSorted((first, second) => getRank(first) - getRank(second))
      )
      expect(other).toEqual(deals.filter(deal => getRank(deal) === 2))
    })
  )
})

it.each([
  ['2027-02-28T20:59:59Z', false, 'upcoming'],
  ['2027-02-28T21:00:00Z', false, 'active'],
  ['2027-03-31T20:59:59Z', false, 'active'],
  ['2027-03-31T21:00:00Z', false, 'ended'],
  ['2027-03-31T20:59:59Z', true, 'withdrawn'],
  ['2027-03-31T21:00:00Z', true, 'ended'],
])('a deal for March at %s with isWithdrawn %s is %s', (instant, isWithdrawn, expected) => {
  const deal = createSampleDeal({ startsAt: '2027-03-01', expiresAt: '2027-03-31' })
  expect(getDealStatus({ deal, isWithdrawn }, getDealDate(Date.parse(instant)))).toBe(expected)
})
