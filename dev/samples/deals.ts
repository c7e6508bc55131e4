import type { ServiceContext } from '@patiyol/mobile/src/services/context'
import { writeDealCatalog } from '@patiyol/mobile/src/services/deals/deal-catalog-file'
import { addDays, DEAL_CATEGORIES, type CalendarDate, type Deal } from '@patiyol/shared'

const CITIES = ['', 'İstanbul', 'Ankara', '', 'İzmir', 'Şanlıurfa', 'Iğdır']
const SPECIES_LISTS = ['dog', 'cat', '', 'dog cat', 'bird rabbit']

export function createSampleDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    id: overrides.code ?? 'YAVRU20',
    partner: 'Sample Pet Shop',
    category: 'food',
    code: 'YAVRU20',
    title: null,
    titleEn: null,
    description: 'Yavru mamasında %20 indirim',
    descriptionEn: null,
    terms: null,
    termsEn: null,
    minSpend: null,
    startsAt: null,
    expiresAt: '2027-03-31',
    channel: 'online',
    url: null,
    city: null,
    species: [],
    lastWorkedAt: null,
    answerCount: 0,
    successRate: null,
    ...overrides,
  }
}

/** Fills the cache as a download would. */
export function cacheDeals({ platform }: ServiceContext, deals: Deal[]): Promise<void> {
  return writeDealCatalog(platform.files, {
    deals,
    etag: null,
    appVersion: platform.appInfo.version,
    fetchedAtMs: platform.clock.getTimestampMs(),
  })
}

/** An import file with every text field filled in both languages. `CODE0` is for dogs and ends first. */
export function createBulkDealCsv(dealCount: number, today: CalendarDate): string {
  const rows = Array.from({ length: dealCount }, (_, index) => ({
    partner: `Sample Partner ${index % 150}`,
    category: DEAL_CATEGORIES[index % DEAL_CATEGORIES.length],
    code: `CODE${index}`,
    expires_at: addDays(today, 3 + Math.floor((index * 120) / dealCount)),
    min_spend: 250 + (index % 8) * 125,
    url: `https://partner${index % 150}.example/kampanyalar/${index}`,
    city: CITIES[index % CITIES.length],
    species: SPECIES_LISTS[index % SPECIES_LISTS.length],
    title: `Seçili ürünlerde %${5 + (index % 40)} indirim`,
    title_en: `${5 + (index % 40)}% off selected products`,
    description: `Kampanya ${index}: kuru ve yaş mamalarda, ödüllerde ve bakım ürünlerinde geçerli.`,
    description_en: `Offer ${index}: valid on dry and wet food, treats and grooming products.`,
    terms: 'Kişi başı bir kez kullanılır. Diğer kampanyalarla birleşmez. Stoklarla sınırlıdır.',
    terms_en: 'One use per customer. Not valid with other offers. While stocks last.',
  }))
  return [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)]
    .map(cells => cells.join(';'))
    .join('\n')
}
