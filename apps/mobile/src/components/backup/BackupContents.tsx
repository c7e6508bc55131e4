import { toWallClockTime } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { BackupSummary } from '../../services/backup/inspect-backup'
import { DetailRow } from '../ui/DetailRow'
import { ListCard } from '../ui/ListCard'
import { Section } from '../ui/Section'

const COUNTED_TABLES = ['vaccineDoses', 'reminders', 'walks', 'savedDeals'] as const

export function BackupContents({ summary }: { summary: BackupSummary }): ReactElement {
  const { t } = useTranslation()
  const { formatDayTime, formatNumber } = useFormatter()
  const { today, timeZone } = useClock()
  return (
    <Section title={t('backup.contents.title')}>
      <ListCard>
        <DetailRow
          label={t('backup.contents.createdAt')}
          value={formatDayTime(toWallClockTime(summary.createdAtMs, timeZone), today)}
        />
        <DetailRow label={t('backup.contents.pets')} value={summary.petNames.join(', ') || '0'} />
        {COUNTED_TABLES.map(name => (
          <DetailRow
            key={name}
            label={t(`backup.contents.${name}`)}
            value={formatNumber(summary.rowCounts[name] ?? 0)}
          />
        ))}
        <DetailRow label={t('backup.contents.photos')} value={formatNumber(summary.photoCount)} />
      </ListCard>
    </Section>
  )
}
