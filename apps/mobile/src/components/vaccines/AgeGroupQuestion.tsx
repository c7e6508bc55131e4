import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  AGE_GROUPS,
  YOUNG_AGE_UNITS,
  type ProtocolFormValues,
} from '../../services/vaccines/protocol-form'
import { Card } from '../ui/Card'
import { FormChoiceField } from '../ui/FormFields'
import { FormQuantityField } from '../ui/FormQuantityField'

interface AgeGroupQuestionProps {
  control: Control<ProtocolFormValues>
  petName: string
}

export function AgeGroupQuestion({ control, petName }: AgeGroupQuestionProps): ReactElement {
  const { t } = useTranslation()
  const ageGroup = useWatch({ control, name: 'ageGroup' })
  return (
    <Card className="gap-3">
      <FormChoiceField
        control={control}
        name="ageGroup"
        variant="chips"
        label={t('vaccines.protocol.isYoung', { name: petName })}
        hint={t('vaccines.protocol.isYoungHint')}
        options={AGE_GROUPS.map(value => ({
          value,
          label: t(`vaccines.protocol.ageGroups.${value}`),
        }))}
      />
      {ageGroup === 'young' && (
        <FormQuantityField
          control={control}
          count={{ name: 'ageCount', label: t('pets.fields.estimate'), inputMode: 'decimal' }}
          unit={{
            name: 'ageUnit',
            label: t('pets.fields.ageUnit'),
            options: YOUNG_AGE_UNITS.map(value => ({ value, label: t(`pets.ageUnits.${value}`) })),
          }}
        />
      )}
    </Card>
  )
}
