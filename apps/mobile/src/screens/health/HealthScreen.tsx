import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ExportButton } from '../../components/exports/ExportButton'
import { NoPetsState } from '../../components/pets/NoPetsState'
import { PetSwitcher } from '../../components/pets/PetSwitcher'
import { ReminderList } from '../../components/reminders/ReminderList'
import { Screen } from '../../components/ui/Screen'
import { SegmentedControl } from '../../components/ui/SegmentedControl'
import { useActivePet } from '../../hooks/pets/use-pet-list'

const SECTIONS = ['vaccines', 'reminders', 'history'] as const

export function HealthScreen(): ReactElement {
  const { t } = useTranslation()
  const pet = useActivePet()
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('vaccines')
  return (
    <Screen kind="tab" title={t('common.tabs.Health')} actions={pet && <ExportButton pet={pet} />}>
      {pet ? (
        <>
          <PetSwitcher />
          <SegmentedControl
            label={t('common.tabs.Health')}
            options={SECTIONS.map(value => ({ value, label: t(`vaccines.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
          {section === 'reminders' && <ReminderList pet={pet} />}
        </>
      ) : (
        <NoPetsState />
      )}
    </Screen>
  )
}
