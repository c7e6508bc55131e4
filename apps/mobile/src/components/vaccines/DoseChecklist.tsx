import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import type { DoseFormValues } from '../../services/vaccines/dose-form'
import { needsAttention, type VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { getSeriesLabel, getVaccineName } from '../../services/vaccines/vaccine-text'
import { Button } from '../ui/Button'
import { Field } from '../ui/Field'
import { ListCard } from '../ui/ListCard'
import { ToggleRow } from '../ui/ToggleRow'
import { DoseFields } from './DoseFields'
import { getVaccineIcon } from './vaccine-appearance'

interface DoseChecklistProps {
  control: Control<DoseFormValues>
  label: string
  schedules: VaccineSchedule[]
  /** With it, items that are not due yet start collapsed. */
  preselectedItemId?: string
}

export function DoseChecklist({
  control,
  label,
  schedules,
  preselectedItemId,
}: DoseChecklistProps): ReactElement {
  const { t } = useTranslation()
  const { formatShortDate } = useFormatter()
  const today = useToday()
  const [isExpanded, setIsExpanded] = useState(preselectedItemId === undefined)
  const {
    field: { value: itemIds, onChange },
    fieldState,
  } = useController({ control, name: 'itemIds' })
  const visibleSchedules = schedules.filter(
    schedule =>
      isExpanded || schedule.item.id === preselectedItemId || needsAttention(schedule, today)
  )

  function getSubtitle(schedule: VaccineSchedule): string | undefined {
    const [nextDose] = schedule.plannedDoses
    if (!nextDose) return undefined
    const dueText = t('vaccines.dose.dueOn', { date: formatShortDate(nextDose.dueDate, today) })
    return [getSeriesLabel(t, schedule, nextDose), dueText].filter(Boolean).join(' · ')
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ListCard>
        {visibleSchedules.map(schedule => {
          const { id, protocolKey } = schedule.item
          const name = getVaccineName(t, schedule.item)
          const isChecked = itemIds.includes(id)
          return (
            <View key={id} role="group" aria-label={name}>
              <ToggleRow
                role="checkbox"
                icon={getVaccineIcon(protocolKey)}
                tone={isChecked ? 'success' : 'neutral'}
                title={name}
                subtitle={getSubtitle(schedule)}
                isChecked={isChecked}
                onChange={() =>
                  onChange(isChecked ? itemIds.filter(itemId => itemId !== id) : [...itemIds, id])
                }
              />
              {isChecked && (
                <View className="gap-2 pb-4">
                  <DoseFields control={control} schedule={schedule} />
                </View>
              )}
            </View>
          )
        })}
      </ListCard>
      {visibleSchedules.length < schedules.length && (
        <Button
          variant="text"
          size="small"
          icon={Plus}
          label={t('vaccines.record.showOthers')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Field>
  )
}
