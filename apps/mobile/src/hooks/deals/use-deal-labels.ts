import { getDealText, type Deal } from '@patiyol/shared'
import { useTranslation } from 'react-i18next'
import { useFormatter, useLanguage } from '../use-formatter'

interface DealLabels {
  /** The description, when the deal has no title. */
  title: string
  /** Null when `title` already shows it. */
  description: string | null
  terms: string | null
  /** "Pet Shop · online". */
  partnerLine: string
  /** "₺750". */
  minSpend: string | null
  /** The minimum spend and the terms in one line; empty without either. */
  conditions: string
}

export function joinLabels(labels: (string | false | null)[]): string {
  return labels.filter(Boolean).join(' · ')
}

export function useDealLabels(deal: Deal): DealLabels {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const { title, description, terms } = getDealText(deal, useLanguage())
  const { partner, channel, city, minSpend } = deal
  const channelLabel = channel === 'inStore' && city ? null : t(`deals.channelSuffixes.${channel}`)
  const amount = minSpend ? `₺${formatNumber(minSpend, Number.isInteger(minSpend) ? 0 : 2)}` : null
  return {
    title: title ?? description,
    description: title === null || title === description ? null : description,
    terms,
    partnerLine: joinLabels([partner, channelLabel, city]),
    minSpend: amount,
    conditions: joinLabels([
      amount && t('deals.minSpendSummary', { amount }),
      ...(terms?.split(/[\r\n]+/) ?? []),
    ]),
  }
}
