import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AGE_UNITS } from '../../services/pets/pet-age'
import type { PetFormValues } from '../../services/pets/pet-form'
import { FormChoiceField, FormDateTimeField } from '../ui/FormFields'
import { FormQuantityField } from '../ui/FormQuantityField'

const AGE_MODES = ['birthDate', 'estimate'] as const

export function PetAgeFields({ control }: { control: Control<PetFormValues> }): ReactElement {
  const { t } = useTranslation()
  const ageMode = useWatch({ control, name: 'ageMode' })
  return (
    <>
      <FormChoiceField
        control={control}
        name="ageMode"
        label={t('pets.fields.age')}
        options={AGE_MODES.map(value => ({ value, label: t(`pets.form.ageModes.${value}`) }))}
      />
      {ageMode === 'birthDate' ? (
        <FormDateTimeField
          control={control}
          name="birthDate"
          label={t('pets.fields.birthDate')}
          isClearable
        />
      ) : (
        <FormQuantityField
          control={control}
          count={{ name: 'ageCount', label: t('pets.fields.estimate'), inputMode: 'decimal' }}
          unit={{
            name: 'ageUnit',
            label: t('pets.fields.ageUnit'),
            options: AGE_UNITS.map(value => ({ value, label: t(`pets.ageUnits.${value}`) })),
          }}
        />
      )}
    </>
  )
}
