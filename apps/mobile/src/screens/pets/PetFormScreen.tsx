import { PROTOCOLS, SPECIES } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PetAgeFields } from '../../components/pets/PetAgeFields'
import { PetPhotoField } from '../../components/pets/PetPhotoField'
import { SPECIES_ICONS } from '../../components/pets/species-icons'
import { FormChoiceField, FormTextField } from '../../components/ui/FormFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { Section } from '../../components/ui/Section'
import { SEXES, type Pet } from '../../database/schema/pets'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { useLocalMutation } from '../../hooks/use-local-data'
import type { StackScreenProps } from '../../navigation/params'
import {
  createPetFormSchema,
  isUnusualMicrochip,
  toPetFormValues,
  toPetInput,
} from '../../services/pets/pet-form'
import { savePet } from '../../services/pets/save-pet'

export function PetFormScreen({ navigation, route }: StackScreenProps<'PetForm'>): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const pet = usePetById(route.params?.petId)
  const saveMutation = useLocalMutation(savePet)
  const form = useZodForm(
    createPetFormSchema(t, today),
    toPetFormValues(pet, today, useFormatter())
  )
  const { control } = form
  const hasUnusualMicrochip = useWatch({ control, name: 'microchip', compute: isUnusualMicrochip })

  function leaveForm(savedPet: Pet): void {
    const hasNewProtocol =
      savedPet.species !== pet?.species && PROTOCOLS[savedPet.species].length > 0
    if (hasNewProtocol && savedPet.archivedAt === null)
      navigation.replace('ProtocolForm', { petId: savedPet.id, isNewSpecies: true })
    else navigation.goBack()
  }

  return (
    <FormScreen
      title={t(pet ? 'pets.form.editTitle' : 'pets.form.newTitle')}
      form={form}
      submitLabel={t('pets.form.save')}
      onSubmit={values =>
        saveMutation.mutateAsync({ ...toPetInput(values, pet, today), id: pet?.id })
      }
      onSaved={leaveForm}
    >
      <PetPhotoField control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t('pets.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoiceField
        control={control}
        name="species"
        variant="chips"
        label={t('pets.fields.species')}
        options={SPECIES.map(value => ({
          value,
          label: t(`pets.species.${value}`),
          icon: SPECIES_ICONS[value],
        }))}
      />
      <FormChoiceField
        control={control}
        name="sex"
        label={t('pets.fields.sex')}
        options={SEXES.map(value => ({ value, label: t(`pets.sexes.${value}`) }))}
      />
      <PetAgeFields control={control} />
      <Section title={t('pets.form.optionalDetails')}>
        <View className="flex-row flex-wrap gap-3">
          <FormTextField
            control={control}
            name="breed"
            label={t('pets.fields.breed')}
            className="grow basis-40"
          />
          <FormTextField
            control={control}
            name="weightKg"
            label={t('pets.fields.weightKg')}
            inputMode="decimal"
            className="grow basis-28"
          />
        </View>
        <FormTextField
          control={control}
          name="microchip"
          label={t('pets.fields.microchip')}
          hint={hasUnusualMicrochip ? t('pets.form.microchipHint') : undefined}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="contactPhone"
          label={t('pets.fields.contactPhone')}
          hint={t('pets.form.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Section>
    </FormScreen>
  )
}
