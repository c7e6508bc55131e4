import { PROTOCOLS } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import BookOpen from 'lucide-react-native/icons/book-open'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Plus from 'lucide-react-native/icons/plus'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Pet } from '../../database/schema/pets'
import { useSchedulesQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import { getBookletSchedules } from '../../services/vaccines/booklet-form'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'

type FormRoute = 'DoseForm' | 'ReminderForm' | 'ProtocolForm' | 'BookletForm' | 'VaccineForm'

export function AddHealthRecordButton({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isOpen, setIsOpen] = useState(false)
  const schedules = useSchedulesQuery().data?.get(pet.id) ?? []
  const appliedCount = schedules.filter(({ protocolItem }) => protocolItem).length

  function openForm(route: FormRoute): void {
    setIsOpen(false)
    navigation.navigate(route, { petId: pet.id })
  }

  return (
    <>
      <IconButton icon={Plus} label={t('vaccines.add.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('vaccines.add.title')}>
        <View>
          {schedules.some(({ plannedDoses }) => plannedDoses.length > 0) && (
            <ListRow
              icon={Stethoscope}
              tone="success"
              title={t('vaccines.add.visit')}
              subtitle={t('vaccines.add.visitDetail')}
              onPress={() => openForm('DoseForm')}
            />
          )}
          <ListRow
            icon={BellPlus}
            tone="info"
            title={t('vaccines.add.reminder')}
            subtitle={t('vaccines.add.reminderDetail')}
            onPress={() => openForm('ReminderForm')}
          />
          {appliedCount < PROTOCOLS[pet.species].length && (
            <ListRow
              icon={ClipboardList}
              title={t('vaccines.applyProtocol')}
              subtitle={t('vaccines.add.protocolDetail')}
              onPress={() => openForm('ProtocolForm')}
            />
          )}
          {getBookletSchedules(schedules).length > 0 && (
            <ListRow
              icon={BookOpen}
              title={t('vaccines.add.booklet')}
              subtitle={t('vaccines.add.bookletDetail')}
              onPress={() => openForm('BookletForm')}
            />
          )}
          <ListRow
            icon={Syringe}
            title={t('vaccines.add.custom')}
            subtitle={t('vaccines.add.customDetail')}
            onPress={() => openForm('VaccineForm')}
          />
        </View>
      </Sheet>
    </>
  )
}
