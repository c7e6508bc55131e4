import type { Coordinates, LostAlert } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { LOST_ALERT_MUTATION_OPTIONS, useOwnLostAlerts } from '../../hooks/lost/use-lost-alerts'
import { useCurrentPets } from '../../hooks/pets/use-pet-list'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import { usePlatform } from '../../hooks/use-service-context'
import {
  createLostAlertFormSchema,
  getPetDefaults,
  publishLostAlert,
  type LostAlertValues,
} from '../../services/lost/lost-alert-form'
import { PositionField } from '../map/PositionField'
import { SPECIES_ICONS } from '../pets/species-icons'
import { OfflineBanner } from '../server/OfflineBanner'
import { SharedPhotoField } from '../server/SharedPhotoField'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { ChoiceChips } from '../ui/ChoiceChips'
import { Field } from '../ui/Field'
import { FormTextField } from '../ui/FormFields'
import { FormScreen } from '../ui/FormScreen'
import { ListCard } from '../ui/ListCard'
import { ToggleRow } from '../ui/ToggleRow'

interface LostAlertFormProps {
  initialPet: Pet
  initialPosition: Coordinates | null
  onPublished: (alert: LostAlert) => void
}

export function LostAlertForm({
  initialPet,
  initialPosition,
  onPublished,
}: LostAlertFormProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const platform = usePlatform()
  const isOnline = useIsOnline()
  const pets = useCurrentPets()
  // The server answers a repeated id with the stored alert, so another pet needs another id.
  const [{ id, pet }, setSubject] = useState(() => ({ id: platform.createUuid(), pet: initialPet }))
  const activeAlert = useOwnLostAlerts().find(alert => alert.petId === pet.id && alert.id !== id)
  const form = useZodForm(createLostAlertFormSchema(t), {
    ...getPetDefaults(initialPet),
    position: initialPosition,
    note: '',
    isPhoneShown: false,
  })
  const { control, getValues, resetField, setValue } = form
  const position = useController({ control, name: 'position' })
  const photos = useController({ control, name: 'photos' }).field
  const isPhoneShown = useController({ control, name: 'isPhoneShown' }).field
  const mutation = useServerMutation(
    (_api, values: LostAlertValues, context) => publishLostAlert(context, { id, pet, values }),
    LOST_ALERT_MUTATION_OPTIONS
  )

  const { position: fix } = useCurrentPosition()
  useEffect(() => {
    if (fix && !getValues('position'))
      resetField('position', { defaultValue: { lat: fix.lat, lng: fix.lng } })
  }, [fix, getValues, resetField])

  function selectPet(petId: string): void {
    const selectedPet = pets.find(other => other.id === petId)
    if (!selectedPet || petId === pet.id) return
    const defaults = getPetDefaults(selectedPet)
    mutation.reset()
    setSubject({ id: platform.createUuid(), pet: selectedPet })
    setValue('photos', defaults.photos)
    if (!form.getFieldState('contactPhone').isDirty) setValue('contactPhone', defaults.contactPhone)
  }

  return (
    <FormScreen
      title={t('lost.form.title')}
      form={form}
      submitLabel={t('lost.form.publish')}
      isSubmitDisabled={!isOnline}
      errorMessage={mutation.errorMessage}
      onSubmit={mutation.mutateAsync}
      onSaved={onPublished}
    >
      <OfflineBanner />
      <AppText color="on-surface-variant">{t('lost.form.intro')}</AppText>
      <Field label={t('lost.form.pet')}>
        <ChoiceChips
          label={t('lost.form.pet')}
          value={pet.id}
          onChange={selectPet}
          options={pets.map(option => ({
            value: option.id,
            label: option.name,
            icon: SPECIES_ICONS[option.species],
          }))}
        />
      </Field>
      {activeAlert && (
        <Banner
          tone="warning"
          message={t('lost.form.openActive')}
          onPress={() => navigation.navigate('LostAlert', { alertId: activeAlert.id })}
        />
      )}
      <PositionField
        label={t('lost.lastSeen')}
        icon={SPECIES_ICONS[pet.species]}
        tone="error"
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error?.message}
      />
      <ListCard>
        <ToggleRow
          title={t('lost.form.showPhone')}
          subtitle={t(isPhoneShown.value ? 'lost.form.phoneShown' : 'lost.form.phoneHidden')}
          isChecked={isPhoneShown.value}
          onChange={isPhoneShown.onChange}
        />
      </ListCard>
      {isPhoneShown.value && (
        <FormTextField
          control={control}
          name="contactPhone"
          label={t('pets.fields.contactPhone')}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('map.form.note')}
        placeholder={t('lost.form.notePlaceholder')}
        multiline
      />
      <SharedPhotoField
        label={t('map.form.photo')}
        value={photos.value}
        onChange={photos.onChange}
      />
    </FormScreen>
  )
}
