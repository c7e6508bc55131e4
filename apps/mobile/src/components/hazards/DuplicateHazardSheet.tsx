import { DUPLICATE_HAZARD_DISTANCE_M } from '@patiyol/shared'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { DuplicatePrompt } from '../../hooks/hazards/use-hazard-submission'
import { HAZARD_ICONS } from '../../hooks/map/point-appearance'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'

export function DuplicateHazardSheet({ hazard, isOpen, onAnswer }: DuplicatePrompt): ReactElement {
  const { t } = useTranslation()
  const { formatDistance, formatTimeAgo } = useFormatter()
  const { nowMs } = useClock()
  return (
    <Sheet title={t('hazards.duplicate.title')} isOpen={isOpen} onClose={() => onAnswer('cancel')}>
      <AppText color="on-surface-variant">
        {t('hazards.duplicate.message', { distance: formatDistance(DUPLICATE_HAZARD_DISTANCE_M) })}
      </AppText>
      <ListCard>
        <ListRow
          icon={HAZARD_ICONS[hazard.hazardType]}
          tone="error"
          title={t(`hazards.titles.${hazard.hazardType}`)}
          subtitle={t('hazards.reported', {
            age: formatTimeAgo(nowMs - Date.parse(hazard.createdAt)),
          })}
        >
          {hazard.note ? (
            <AppText variant="small" numberOfLines={3}>
              {hazard.note}
            </AppText>
          ) : null}
        </ListRow>
      </ListCard>
      <Button
        icon={Check}
        label={t('hazards.duplicate.confirm')}
        onPress={() => onAnswer('confirm')}
      />
      <Button
        variant="outline"
        label={t('hazards.duplicate.create')}
        onPress={() => onAnswer('create')}
      />
    </Sheet>
  )
}
