import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Syringe from 'lucide-react-native/icons/syringe'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Pet } from '../../database/schema/pets'
import { useToday } from '../../hooks/use-clock'
import { useSchedulesQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import { needsAttention, type VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { QueryContent } from '../ui/QueryContent'
import { ScheduleSetupButton } from './ScheduleSetupButton'
import { VaccineRow } from './VaccineRow'

function NextDueContent({ pet, schedule }: { pet: Pet; schedule?: VaccineSchedule }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  if (!schedule) {
    return (
      <View className="pb-3">
        <ListRow icon={Syringe} title={t('vaccines.empty.title')} />
        <ScheduleSetupButton pet={pet} />
      </View>
    )
  }
  if (schedule.plannedDoses.length === 0) {
    return (
      <ListRow
        icon={Check}
        tone="success"
        title={t('vaccines.home.nothingDue')}
        subtitle={t('vaccines.home.nothingDueDetail')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Health', params: { section: 'vaccines' } })
        }
      />
    )
  }
  return (
    <View className="pb-3">
      <VaccineRow schedule={schedule} hasProgress={false} />
      <Button
        icon={Check}
        variant={needsAttention(schedule, today) ? 'primary' : 'tonal'}
        label={t('vaccines.markDone')}
        onPress={() => navigation.navigate('DoseForm', { petId: pet.id, itemId: schedule.item.id })}
      />
    </View>
  )
}

export function NextDueCard({ pet }: { pet: Pet }): ReactElement {
  const query = useSchedulesQuery()
  return (
    <View className="rounded-card bg-surface px-3">
      <QueryContent query={query}>
        {schedulesByPet => <NextDueContent pet={pet} schedule={schedulesByPet.get(pet.id)?.[0]} />}
      </QueryContent>
    </View>
  )
}
