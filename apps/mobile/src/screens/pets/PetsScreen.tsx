import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BirthdayCard } from '../../components/pets/BirthdayCard'
import { NoPetsState } from '../../components/pets/NoPetsState'
import { PetOverviewCard } from '../../components/pets/PetOverviewCard'
import { PetSwitcher } from '../../components/pets/PetSwitcher'
import { TodaySection } from '../../components/reminders/TodaySection'
import { Banner } from '../../components/ui/Banner'
import { IconButton } from '../../components/ui/IconButton'
import { Screen } from '../../components/ui/Screen'
import { NextDueCard } from '../../components/vaccines/NextDueCard'
import { LastWalkCard } from '../../components/walks/LastWalkCard'
import { useActivePet } from '../../hooks/pets/use-pet-list'
import { useAttentionPetIds } from '../../hooks/vaccines/use-vaccine-schedules'

export function PetsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pet = useActivePet()
  const attentionPetIds = useAttentionPetIds()
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Pets')}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {pet ? (
        <>
          <PetSwitcher attentionPetIds={attentionPetIds} />
          <PetOverviewCard pet={pet}>
            {pet.archivedAt === null ? (
              <NextDueCard pet={pet} />
            ) : (
              <Banner tone="neutral" icon={Archive} message={t('pets.profile.archivedBanner')} />
            )}
          </PetOverviewCard>
          <View className="flex-row flex-wrap gap-3">
            <LastWalkCard pet={pet} />
            {pet.archivedAt === null && <BirthdayCard pet={pet} />}
          </View>
          <TodaySection />
        </>
      ) : (
        <NoPetsState />
      )}
    </Screen>
  )
}
