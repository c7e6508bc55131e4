import { formatPhoneNumber } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Pet } from '../../database/schema/pets'
import { usePetSummary } from '../../hooks/pets/use-pet-summary'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from '../ui/AppText'
import { DetailRow } from '../ui/DetailRow'
import { ListCard } from '../ui/ListCard'
import { PetAvatar } from './PetAvatar'

export function PetFacts({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const summary = usePetSummary(pet)
  return (
    <>
      <View className="items-center pb-1">
        <PetAvatar pet={pet} size={104} />
        <AppText variant="title" className="mt-3 max-w-full text-center">
          {pet.name}
        </AppText>
        <AppText variant="small" color="on-surface-variant" className="text-center">
          {summary}
        </AppText>
      </View>
      <ListCard>
        <DetailRow label={t('pets.fields.sex')} value={t(`pets.sexes.${pet.sex}`)} />
        {pet.birthDate !== null && !pet.isBirthDateEstimated && (
          <DetailRow label={t('pets.fields.birthDate')} value={formatDate(pet.birthDate, 'long')} />
        )}
        {pet.microchip ? (
          <DetailRow label={t('pets.fields.microchip')} value={pet.microchip} />
        ) : null}
        {pet.contactPhone ? (
          <DetailRow
            label={t('pets.fields.contactPhone')}
            value={formatPhoneNumber(pet.contactPhone)}
          />
        ) : null}
      </ListCard>
    </>
  )
}
