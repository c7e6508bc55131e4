import { foldText, type Deal } from '@patiyol/shared'

/** Includes `%` and `₺`, whose position differs between Turkish and English. */
const TERM_SEPARATORS = /[\s%₺.,;:!?'’"()/&+-]+/

const searchTexts = new WeakMap<Deal, string>()

/** Computed on the first search, so that opening the list does not pay for it. */
function getSearchText(deal: Deal): string {
  let searchText = searchTexts.get(deal)
  if (searchText === undefined) {
    const { partner, code, city, title, titleEn, description, descriptionEn, terms, termsEn } = deal
    searchText = foldText(
      [partner, code, city, title, titleEn, description, descriptionEn, terms, termsEn].join(' ')
    )
    searchTexts.set(deal, searchText)
  }
  return searchText
}

/** The deals that contain every term of `query`, in any order and in either language. */
export function searchDeals(deals: readonly Deal[], query: string): Deal[] {
  const terms = foldText(query).split(TERM_SEPARATORS).filter(Boolean)
  return deals.filter(deal => terms.every(term => getSearchText(deal).includes(term)))
}
