import Archive from 'lucide-react-native/icons/archive'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ExportButton } from '../../components/exports/ExportButton'
import { NotificationsOffBanner } from '../../components/notifications/NotificationsOffBanner'
import { NoPetsState } from '../../components/pets/NoPetsState'
import { PetSwitcher } from '../../components/pets/PetSwitcher'
import { ReminderList } from '../../components/reminders/ReminderList'
import { Banner } from '../../components/ui/Banner'
import { IconButton } from '../../components/ui/IconButton'
import { QueryContent } from '../../components/ui/QueryContent'
import { Screen } from '../../components/ui/Screen'
import { ScreenScrollView } from '../../components/ui/ScreenScrollView'
import { SegmentedControl } from '../../components/ui/SegmentedControl'
import { AddHealthRecordButton } from '../../components/vaccines/AddHealthRecordButton'
import { DoseHistoryList } from '../../components/vaccines/DoseHistoryList'
import { VaccineList } from '../../components/vaccines/VaccineList'
import type { Pet } from '../../database/schema/pets'
import { useActivePet } from '../../hooks/pets/use-pet-list'
import { useAttentionPetIds, useSchedulesQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import type { TabScreenProps } from '../../navigation/params'

const SECTIONS = ['vaccines', 'reminders', 'history'] as const
type HealthSection = (typeof SECTIONS)[number]

interface HealthRecordsProps {
  pet: Pet
  section: HealthSection
  onSectionChange: (section: HealthSection) => void
}

function HealthRecords({ pet, section, onSectionChange }: HealthRecordsProps): ReactElement {
  const { t } = useTranslation()
  const schedulesQuery = useSchedulesQuery()
  const attentionPetIds = useAttentionPetIds()
  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <PetSwitcher attentionPetIds={attentionPetIds} />
        <SegmentedControl
          label={t('common.tabs.Health')}
          options={SECTIONS.map(value => ({ value, label: t(`vaccines.sections.${value}`) }))}
          value={section}
          onChange={onSectionChange}
        />
      </View>
      {section === 'history' ? (
        <DoseHistoryList pet={pet} onOpenVaccines={() => onSectionChange('vaccines')} />
      ) : (
        <ScreenScrollView key={`${pet.id}:${section}`}>
          {pet.archivedAt === null ? (
            <NotificationsOffBanner />
          ) : (
            <Banner tone="neutral" icon={Archive} message={t('pets.profile.archivedBanner')} />
          )}
          {section === 'reminders' ? (
            <ReminderList pet={pet} />
          ) : (
            <QueryContent query={schedulesQuery}>
              {schedulesByPet => (
                <VaccineList pet={pet} schedules={schedulesByPet.get(pet.id) ?? []} />
              )}
            </QueryContent>
          )}
        </ScreenScrollView>
      )}
    </>
  )
}

export function HealthScreen({ navigation, route }: TabScreenProps<'Health'>): ReactElement {
  const { t } = useTranslation()
  const pet = useActivePet()
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Health')}
      isScrollable={!pet}
      actions={
        <>
          <IconButton
            icon={Stethoscope}
            color="primary-text"
            label={t('vaccines.emergencyVets')}
            onPress={() => navigation.navigate('EmergencyVets')}
          />
          {pet && <ExportButton pet={pet} />}
          {pet?.archivedAt === null && <AddHealthRecordButton pet={pet} />}
        </>
      }
    >
      {pet ? (
        <HealthRecords
          pet={pet}
          // A deep link can carry any text.
          section={SECTIONS.find(section => section === route.params?.section) ?? 'vaccines'}
          onSectionChange={section => navigation.setParams({ section })}
        />
      ) : (
        <NoPetsState />
      )}
    </Screen>
  )
}
