import type { ComponentProps, ReactElement } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { CommonPointValues } from '../../services/map/point-form'
import { SharedPhotoField } from '../server/SharedPhotoField'
import { FormTextField } from '../ui/FormFields'
import { PositionField } from './PositionField'

export function PointPositionField(
  props: Pick<ComponentProps<typeof PositionField>, 'icon' | 'tone' | 'radiusM'>
): ReactElement {
  const { t } = useTranslation()
  const {
    field: { value, onChange },
    fieldState,
  } = useController<CommonPointValues, 'position'>({ name: 'position' })
  return (
    <PositionField
      {...props}
      label={t('map.position.label')}
      error={fieldState.error && t('map.position.required')}
      value={value}
      onChange={onChange}
    />
  )
}

export function PointNoteAndPhotoFields(): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<CommonPointValues>()
  const { value, onChange } = useController({ control, name: 'photos' }).field
  return (
    <>
      <FormTextField control={control} name="note" label={t('map.form.note')} multiline />
      <SharedPhotoField label={t('map.form.photo')} value={value} onChange={onChange} />
    </>
  )
}
