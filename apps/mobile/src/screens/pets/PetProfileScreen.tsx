import Archive from 'lucide-react-native/icons/archive'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PetSafetyRows } from '../../components/community/PetSafetyRows'
import { PetFacts } from '../../components/pets/PetFacts'
import { PetGuard } from '../../components/pets/PetGuard'
import { PetRecordActions } from '../../components/pets/PetRecordActions'
import { Banner } from '../../components/ui/Banner'
import { IconButton } from '../../components/ui/IconButton'
import { Screen } from '../../components/ui/Screen'
import type { StackScreenProps } from '../../navigation/params'

export function PetProfileScreen({
  navigation,
  route,
}: StackScreenProps<'PetProfile'>): ReactElement {
  const { t } = useTranslation()
  const { petId } = route.params
  return (
    <PetGuard petId={petId}>
      {pet => (
        <Screen
          title={t('pets.profile.title')}
          actions={
            <IconButton
              icon={Pencil}
              label={t('pets.form.editTitle')}
              onPress={() => navigation.navigate('PetForm', { petId })}
            />
          }
        >
          {pet.archivedAt !== null && (
            <Banner tone="neutral" icon={Archive} message={t('pets.profile.archivedBanner')} />
          )}
          <PetFacts pet={pet} />
          <PetSafetyRows pet={pet} />
          <PetRecordActions pet={pet} />
        </Screen>
      )}
    </PetGuard>
  )
}
