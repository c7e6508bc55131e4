import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useHazardDrafts } from '../../hooks/hazards/use-hazard-records'
import { HAZARD_ICONS } from '../../hooks/map/point-appearance'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { useLocalMutation } from '../../hooks/use-local-data'
import { removeHazardDraft } from '../../services/hazards/hazard-drafts'
import { requestConfirmation } from '../../store/overlay-store'
import { IconButton } from '../ui/IconButton'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'

export function HazardDraftList(): ReactElement | null {
  const { t } = useTranslation()
  const { formatTimeAgo } = useFormatter()
  const { nowMs } = useClock()
  const navigation = useNavigation()
  const drafts = useHazardDrafts()
  const removeMutation = useLocalMutation(removeHazardDraft)
  if (drafts.length === 0) return null

  async function confirmRemoval(draftId: string, title: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('hazards.drafts.deleteQuestion'),
      message: title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await removeMutation.mutateAsync(draftId)
  }

  return (
    <Section title={t('hazards.drafts.title')}>
      <ListCard>
        {drafts.map(draft => {
          const title = t(`hazards.titles.${draft.hazardType}`)
          return (
            <ListRow
              key={draft.id}
              icon={HAZARD_ICONS[draft.hazardType]}
              tone="warning"
              title={title}
              subtitle={t('hazards.drafts.subtitle', {
                age: formatTimeAgo(nowMs - draft.createdAt),
              })}
              onPress={() => navigation.navigate('HazardForm', { draft })}
              action={
                <IconButton
                  variant="plain"
                  icon={Trash}
                  label={t('hazards.drafts.delete')}
                  onPress={() => confirmRemoval(draft.id, title)}
                />
              }
            />
          )
        })}
      </ListCard>
    </Section>
  )
}
