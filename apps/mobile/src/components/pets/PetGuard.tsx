import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { NotFoundState } from '../ui/NotFoundState'
import { Screen } from '../ui/Screen'

interface PetGuardProps {
  petId: string
  children: (pet: Pet) => ReactNode
}

/** Wraps a screen whose route names a pet: a delivered notification can outlive that pet. */
export function PetGuard({ petId, children }: PetGuardProps): ReactNode {
  const { t } = useTranslation()
  const pet = usePetById(petId)
  if (pet) return children(pet)
  return (
    <Screen title={t('common.appName')}>
      <NotFoundState
        icon={PawPrint}
        title={t('pets.missing.title')}
        message={t('pets.missing.message')}
      />
    </Screen>
  )
}
