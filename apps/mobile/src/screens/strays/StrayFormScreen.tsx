import { MAX_STRAY_PHOTO_COUNT, NEUTERED_STATUSES, STRAY_SPECIES } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { PositionField } from '../../components/map/PositionField'
import { SPECIES_ICONS } from '../../components/pets/species-icons'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { SharedPhotoField } from '../../components/server/SharedPhotoField'
import { StrayVaccineFields } from '../../components/strays/StrayVaccineFields'
import { Banner } from '../../components/ui/Banner'
import { FormChoiceField, FormTextField } from '../../components/ui/FormFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useStrayForm } from '../../hooks/strays/use-stray-form'
import type { StackScreenProps } from '../../navigation/params'
import { showToast } from '../../store/overlay-store'

export function StrayFormScreen({
  navigation,
  route,
}: StackScreenProps<'StrayForm'>): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isNew = route.params.stray === undefined
  const { form, saveStray, errorMessage, overwrittenValues } = useStrayForm(route.params)
  const { control } = form
  const species = useWatch({ control, name: 'species' })
  const photos = useController({ control, name: 'photos' })
  const position = useController({ control, name: 'position' })

  return (
    <FormScreen
      title={t(isNew ? 'strays.form.newTitle' : 'strays.edit')}
      form={form}
      submitLabel={t('strays.form.save')}
      isSubmitDisabled={!isOnline}
      errorMessage={errorMessage}
      onSubmit={saveStray}
      onSaved={stray => {
        if (isNew) navigation.replace('Stray', { strayId: stray.id })
        else navigation.goBack()
        showToast({ message: t(isNew ? 'map.form.added' : 'map.form.saved') })
      }}
    >
      <OfflineBanner />
      {overwrittenValues.length > 0 && (
        <Banner
          tone="warning"
          message={t('strays.conflict.overwriteTitle')}
          detail={overwrittenValues.join('\n')}
        />
      )}
      <SharedPhotoField
        label={t('strays.form.photos', { max: MAX_STRAY_PHOTO_COUNT })}
        maxCount={MAX_STRAY_PHOTO_COUNT}
        value={photos.field.value}
        onChange={photos.field.onChange}
        error={photos.fieldState.error?.message}
      />
      <FormChoiceField
        control={control}
        name="species"
        label={t('strays.fields.species')}
        options={STRAY_SPECIES.map(value => ({
          value,
          label: t(`pets.species.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('map.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="earTag"
        label={t('strays.form.earTag')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChoiceField
        control={control}
        name="neutered"
        label={t('strays.fields.neutered')}
        options={NEUTERED_STATUSES.map(value => ({ value, label: t(`strays.neutered.${value}`) }))}
      />
      <StrayVaccineFields control={control} />
      <FormTextField control={control} name="note" label={t('map.form.note')} multiline />
      <PositionField
        label={t('strays.fields.position')}
        icon={SPECIES_ICONS[species]}
        tone="warning"
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error?.message}
      />
      <Banner tone="neutral" message={t('strays.form.privacy')} />
    </FormScreen>
  )
}
