import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LostAlertForm } from '../../components/lost/LostAlertForm'
import { NoPetsState } from '../../components/pets/NoPetsState'
import { Screen } from '../../components/ui/Screen'
import { useCurrentPets } from '../../hooks/pets/use-pet-list'
import { useSetting } from '../../hooks/settings/use-settings'
import type { StackScreenProps } from '../../navigation/params'
import { showToast } from '../../store/overlay-store'

export function LostAlertFormScreen({
  navigation,
  route: { params },
}: StackScreenProps<'LostAlertForm'>): ReactElement {
  const { t } = useTranslation()
  const pets = useCurrentPets()
  const activePetId = useSetting('activePetId')
  const pet = pets.find(({ id }) => id === (params.petId ?? activePetId)) ?? pets[0]
  if (!pet) {
    return (
      <Screen kind="modal" title={t('lost.form.title')}>
        <NoPetsState />
      </Screen>
    )
  }
  return (
    <LostAlertForm
      initialPet={pet}
      initialPosition={params.position ?? null}
      onPublished={alert => {
        navigation.replace('LostAlert', { alertId: alert.id })
        showToast({ message: t('lost.form.published') })
      }}
    />
  )
}
