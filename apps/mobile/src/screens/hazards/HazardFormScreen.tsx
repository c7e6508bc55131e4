import { DAY_MS, DEFAULT_HAZARD_RADIUS_M, HAZARD_TYPES } from '@patiyol/shared'
import { useState, type ReactElement } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DuplicateHazardSheet } from '../../components/hazards/DuplicateHazardSheet'
import { PointNoteAndPhotoFields, PointPositionField } from '../../components/map/PointFormFields'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { FormChoiceField } from '../../components/ui/FormFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useHazardSubmission } from '../../hooks/hazards/use-hazard-submission'
import { HAZARD_ICONS } from '../../hooks/map/point-appearance'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { usePlatform } from '../../hooks/use-service-context'
import type { StackParams, StackScreenProps } from '../../navigation/params'
import {
  getNewPointValues,
  getStoredPointValues,
  hazardFormSchema,
  type HazardFormInput,
} from '../../services/map/point-form'
import { getPhotoLocation } from '../../services/pets/pet-photos'
import { showToast } from '../../store/overlay-store'

const RADIUS_OPTIONS_M = [10, DEFAULT_HAZARD_RADIUS_M, 50, 100, 250]

function getInitialValues(
  params: StackParams['HazardForm'],
  newId: string
): HazardFormInput & { radiusM: number } {
  const kind = 'hazard'
  if ('hazard' in params) {
    const { hazardType, radiusM } = params.hazard
    return { ...getStoredPointValues(params.hazard), kind, hazardType, radiusM }
  }
  if ('draft' in params) {
    const { id, hazardType, radiusM, note, photoPath } = params.draft
    const photos = photoPath ? [getPhotoLocation(photoPath)] : []
    return {
      ...getNewPointValues(id, params.draft),
      kind,
      hazardType,
      radiusM,
      note: note ?? '',
      photos,
    }
  }
  return {
    ...getNewPointValues(newId, params.position),
    kind,
    hazardType: params.hazardType,
    radiusM: DEFAULT_HAZARD_RADIUS_M,
  }
}

export function HazardFormScreen({
  navigation,
  route,
}: StackScreenProps<'HazardForm'>): ReactElement {
  const { t } = useTranslation()
  const platform = usePlatform()
  const isOnline = useIsOnline()
  const [initialValues] = useState(() => getInitialValues(route.params, platform.createUuid()))
  const form = useZodForm(hazardFormSchema, initialValues)
  const { control } = form
  const [hazardType, radiusM] = useWatch({ control, name: ['hazardType', 'radiusM'] })
  const { submitHazard, errorMessage, hasSavedDraft, duplicatePrompt } = useHazardSubmission()
  const { formatTimeAgo } = useFormatter()
  const { nowMs } = useClock()
  const draftAgeMs = 'draft' in route.params ? nowMs - route.params.draft.createdAt : 0
  const { isNew } = initialValues
  const radiiM = [...new Set([...RADIUS_OPTIONS_M, initialValues.radiusM])].sort(
    (first, second) => first - second
  )

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(isNew ? 'hazards.form.newTitle' : 'hazards.form.editTitle')}
        form={form}
        submitLabel={
          isNew ? t(isOnline ? 'hazards.form.send' : 'hazards.form.saveDraft') : t('common.save')
        }
        isSubmitDisabled={!isOnline && !isNew}
        errorMessage={
          errorMessage && hasSavedDraft
            ? `${errorMessage} ${t('hazards.form.keptAsDraft')}`
            : errorMessage
        }
        onSubmit={submitHazard}
        onSaved={outcome => {
          navigation.goBack()
          showToast({ message: t(`hazards.form.outcomes.${outcome}`) })
        }}
      >
        <OfflineBanner />
        {draftAgeMs > DAY_MS && (
          <Banner
            tone="warning"
            message={t('hazards.form.oldDraft', { age: formatTimeAgo(draftAgeMs) })}
          />
        )}
        <FormChoiceField
          control={control}
          name="hazardType"
          label={t('hazards.form.type')}
          options={HAZARD_TYPES.map(value => ({
            value,
            label: t(`hazards.types.${value}`),
          }))}
        />
        <PointPositionField icon={HAZARD_ICONS[hazardType]} tone="error" radiusM={radiusM} />
        <FormChoiceField
          control={control}
          name="radiusM"
          label={t('hazards.form.radius')}
          options={radiiM.map(value => ({ value, label: `${value} m` }))}
        />
        <PointNoteAndPhotoFields />
        <AppText variant="small" color="on-surface-variant">
          {t(
            isNew && hazardType === 'poison'
              ? 'hazards.form.poisonAudience'
              : 'hazards.form.audience'
          )}
        </AppText>
      </FormScreen>
      {duplicatePrompt && <DuplicateHazardSheet {...duplicatePrompt} />}
    </FormProvider>
  )
}
