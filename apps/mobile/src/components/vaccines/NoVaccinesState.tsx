import { PROTOCOLS } from '@patiyol/shared'
import Syringe from 'lucide-react-native/icons/syringe'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { EmptyState } from '../ui/EmptyState'
import { ScheduleSetupButton } from './ScheduleSetupButton'

export function NoVaccinesState({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const isArchived = pet.archivedAt !== null
  const messageKey = PROTOCOLS[pet.species].length > 0 ? 'message' : 'customMessage'
  return (
    <EmptyState
      icon={Syringe}
      title={t('vaccines.empty.title')}
      message={t(`vaccines.empty.${isArchived ? 'archivedMessage' : messageKey}`)}
    >
      {!isArchived && <ScheduleSetupButton pet={pet} />}
    </EmptyState>
  )
}
