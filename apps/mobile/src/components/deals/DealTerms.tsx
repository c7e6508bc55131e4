import { getDealEndTimestampMs, toWallClockTime, type Deal } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { joinLabels, useDealLabels } from '../../hooks/deals/use-deal-labels'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from '../ui/AppText'
import { DetailRow } from '../ui/DetailRow'
import { ListCard } from '../ui/ListCard'
import { Section } from '../ui/Section'

export function DealTerms({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { timeZone } = useClock()
  const { terms, minSpend } = useDealLabels(deal)
  const { startsAt, expiresAt, channel, city, species } = deal
  const endsAtLocalMidnight = toWallClockTime(getDealEndTimestampMs(deal), timeZone).endsWith(
    'T00:00'
  )
  const lastDay = formatDate(expiresAt)

  return (
    <Section title={t('deals.terms.title')}>
      <ListCard>
        {terms ? <AppText className="py-3">{terms}</AppText> : null}
        {minSpend ? <DetailRow label={t('deals.terms.minSpend')} value={minSpend} /> : null}
        {startsAt ? (
          <DetailRow label={t('deals.terms.firstDay')} value={formatDate(startsAt)} />
        ) : null}
        <DetailRow
          label={t('deals.terms.lastDay')}
          value={endsAtLocalMidnight ? lastDay : t('deals.terms.turkishTime', { date: lastDay })}
        />
        <DetailRow
          label={t('deals.terms.where')}
          value={joinLabels([t(`deals.channels.${channel}`), city])}
        />
        {species.length > 0 && (
          <DetailRow
            label={t('deals.terms.species')}
            value={species.map(name => t(`pets.species.${name}`)).join(', ')}
          />
        )}
      </ListCard>
    </Section>
  )
}
