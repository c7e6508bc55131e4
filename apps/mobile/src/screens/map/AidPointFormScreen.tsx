import { BOWL_STATUSES, BOWL_TYPES } from '@patiyol/shared'
import { useState, type ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { PointNoteAndPhotoFields, PointPositionField } from '../../components/map/PointFormFields'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { Banner } from '../../components/ui/Banner'
import { FormChoiceField, FormTextField } from '../../components/ui/FormFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { AID_POINT_APPEARANCES } from '../../hooks/map/point-appearance'
import { usePointMutation } from '../../hooks/map/use-point-mutation'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { usePlatform } from '../../hooks/use-service-context'
import type { StackParams, StackScreenProps } from '../../navigation/params'
import {
  aidPointFormSchema,
  getNewPointValues,
  getStoredPointValues,
  type AidPointFormInput,
} from '../../services/map/point-form'
import { savePoint } from '../../services/map/save-point'
import { showToast } from '../../store/overlay-store'

function getInitialValues(params: StackParams['AidPointForm'], newId: string): AidPointFormInput {
  const values =
    'point' in params
      ? getStoredPointValues(params.point)
      : getNewPointValues(newId, params.position)
  const source =
    'point' in params
      ? params.point
      : ({ kind: params.kind, bowlType: 'food', bowlStatus: 'fresh' } as const)
  return source.kind === 'shelter'
    ? { ...values, kind: 'shelter' }
    : { ...values, kind: 'bowl', bowlType: source.bowlType, bowlStatus: source.bowlStatus }
}

export function AidPointFormScreen({
  navigation,
  route,
}: StackScreenProps<'AidPointForm'>): ReactElement {
  const { t } = useTranslation()
  const platform = usePlatform()
  const [initialValues] = useState(() => getInitialValues(route.params, platform.createUuid()))
  const form = useZodForm(aidPointFormSchema, initialValues)
  const mutation = usePointMutation(savePoint)
  const isOnline = useIsOnline()
  const { kind, isNew } = initialValues

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`map.${kind}.${isNew ? 'newTitle' : 'editTitle'}`)}
        form={form}
        submitLabel={t(isNew ? 'map.form.add' : 'common.save')}
        isSubmitDisabled={!isOnline}
        errorMessage={mutation.errorMessage}
        onSubmit={values => mutation.mutateAsync(values)}
        onSaved={() => {
          navigation.goBack()
          showToast({ message: t(isNew ? 'map.form.added' : 'map.form.saved') })
        }}
      >
        <OfflineBanner />
        {kind === 'shelter' ? (
          <Banner message={t('map.shelter.privacy')} />
        ) : (
          <FormChoiceField
            control={form.control}
            name="bowlType"
            label={t('map.bowl.type')}
            options={BOWL_TYPES.map(value => ({ value, label: t(`map.bowl.types.${value}`) }))}
          />
        )}
        {kind === 'bowl' && isNew && (
          <FormChoiceField
            control={form.control}
            name="bowlStatus"
            label={t('map.bowl.status')}
            options={BOWL_STATUSES.map(value => ({
              value,
              label: t(`map.bowl.statuses.${value}`),
            }))}
          />
        )}
        <PointPositionField {...AID_POINT_APPEARANCES[kind]} />
        <FormTextField control={form.control} name="title" label={t('map.form.name')} />
        <PointNoteAndPhotoFields />
      </FormScreen>
    </FormProvider>
  )
}
