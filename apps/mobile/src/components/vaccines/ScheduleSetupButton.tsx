import { PROTOCOLS } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { Button } from '../ui/Button'

export function ScheduleSetupButton({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasProtocol = PROTOCOLS[pet.species].length > 0
  return (
    <Button
      label={t(hasProtocol ? 'vaccines.applyProtocol' : 'vaccines.add.custom')}
      onPress={() =>
        navigation.navigate(hasProtocol ? 'ProtocolForm' : 'VaccineForm', { petId: pet.id })
      }
    />
  )
}
