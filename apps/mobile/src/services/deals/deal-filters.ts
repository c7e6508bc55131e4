import { foldText, type Deal, type DealCategory, type Species } from '@patiyol/shared'
import { searchDeals } from './deal-search'

export interface DealFilters {
  category: DealCategory | null
  city: string | null
  query: string
}

function listCitySpellings(deals: readonly Deal[]): string[] {
  return [...new Set(deals.map(deal => deal.city))].filter(city => city !== null)
}

/** One name for each city, in Turkish alphabetical order. Includes `selectedCity` even without a deal. */
export function listDealCities(deals: readonly Deal[], selectedCity: string | null): string[] {
  const { compare } = new Intl.Collator('tr')
  // Of several spellings, the last one stands: "İstanbul" rather than "Istanbul" or "İSTANBUL".
  const spellings = listCitySpellings(deals).sort()
  if (selectedCity) spellings.push(selectedCity)
  return [...new Map(spellings.map(city => [foldText(city), city])).values()].sort(compare)
}

/** A deal without a city is valid in every city. */
export function filterDeals(
  deals: readonly Deal[],
  { category, city, query }: DealFilters
): Deal[] {
  const citySpellings =
    city && listCitySpellings(deals).filter(spelling => foldText(spelling) === foldText(city))
  const matches = deals.filter(
    deal =>
      (!category || deal.category === category) &&
      (!citySpellings || !deal.city || citySpellings.includes(deal.city))
  )
  return searchDeals(matches, query)
}

/** `matching` has the deals that name an owned species, then those for every species. */
export function partitionBySpecies(
  deals: readonly Deal[],
  ownedSpecies: readonly Species[]
): { matching: Deal[]; other: Deal[] } {
  const specific: Deal[] = []
  const general: Deal[] = []
  const other: Deal[] = []
  for (const deal of deals) {
    if (deal.species.length === 0) general.push(deal)
    else if (deal.species.some(species => ownedSpecies.includes(species))) specific.push(deal)
    else other.push(deal)
  }
  return { matching: specific.concat(general), other }
}
