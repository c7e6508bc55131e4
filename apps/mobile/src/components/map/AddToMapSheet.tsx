import type { Coordinates } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AID_POINT_APPEARANCES } from '../../hooks/map/point-appearance'
import { HazardTypeGrid } from '../hazards/HazardTypeGrid'
import { AppText } from '../ui/AppText'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { Sheet } from '../ui/Sheet'
import type { MapAddEntry } from './map-extension'

interface AddToMapSheetProps {
  isOpen: boolean
  position: Coordinates | null
  extraEntries: readonly MapAddEntry[]
  onClose: () => void
}

export function AddToMapSheet({
  isOpen,
  position,
  extraEntries,
  onClose,
}: AddToMapSheetProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ownEntries = (['bowl', 'shelter'] as const).map((kind): MapAddEntry => ({
    ...AID_POINT_APPEARANCES[kind],
    id: kind,
    title: t(`map.add.${kind}`),
    onPress: () => navigation.navigate('AidPointForm', { kind, position }),
  }))
  return (
    <Sheet title={t('map.add.title')} isOpen={isOpen} onClose={onClose}>
      <Section title={t('hazards.form.newTitle')}>
        <HazardTypeGrid
          onSelect={hazardType => {
            onClose()
            navigation.navigate('HazardForm', { hazardType, position })
          }}
        />
      </Section>
      <Section title={t('map.add.helpTitle')}>
        <ListCard>
          {[...ownEntries, ...extraEntries].map(({ id, onPress, ...row }) => (
            <ListRow
              key={id}
              {...row}
              onPress={() => {
                onClose()
                return onPress(position)
              }}
            />
          ))}
        </ListCard>
      </Section>
      <AppText variant="small" color="on-surface-variant" className="text-center">
        {t('map.add.hint')}
      </AppText>
    </Sheet>
  )
}
