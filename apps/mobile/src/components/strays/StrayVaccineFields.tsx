import { MAX_STRAY_VACCINE_COUNT } from '@patiyol/shared'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useFieldArray, useFormState, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useToday } from '../../hooks/use-clock'
import type { StrayDraft, StrayValues } from '../../services/strays/stray-form'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Field } from '../ui/Field'
import { FormDateTimeField, FormTextField } from '../ui/FormFields'
import { IconButton } from '../ui/IconButton'

interface StrayVaccineFieldsProps {
  control: Control<StrayDraft, unknown, StrayValues>
}

export function StrayVaccineFields({ control }: StrayVaccineFieldsProps): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const { fields, append, remove } = useFieldArray({ control, name: 'vaccines' })
  const { errors } = useFormState({ control, name: 'vaccines' })
  return (
    <Field label={t('strays.vaccines.title')} error={errors.vaccines?.root?.message}>
      {fields.map((field, index) => (
        <Card key={field.id} className="gap-3">
          <FormTextField
            control={control}
            name={`vaccines.${index}.name`}
            label={t('strays.vaccines.name', { number: index + 1 })}
            placeholder={t('strays.vaccines.placeholder')}
          />
          <View className="flex-row items-end gap-3">
            <FormDateTimeField
              control={control}
              name={`vaccines.${index}.date`}
              label={t('strays.vaccines.date')}
              maximumDate={today}
              className="flex-1"
            />
            <IconButton
              icon={Trash}
              color="error"
              label={t('strays.vaccines.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      {fields.length < MAX_STRAY_VACCINE_COUNT && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('strays.vaccines.add')}
          onPress={() => append({ name: '', date: today })}
        />
      )}
    </Field>
  )
}
