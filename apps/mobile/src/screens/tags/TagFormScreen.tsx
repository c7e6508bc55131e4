import { formatPhoneNumber, normalizePhoneNumber, saveTagSchema } from '@patiyol/shared'
import Eye from 'lucide-react-native/icons/eye'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { DetailRow } from '../../components/ui/DetailRow'
import { FormTextField } from '../../components/ui/FormFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { ListCard } from '../../components/ui/ListCard'
import { ToggleRow } from '../../components/ui/ToggleRow'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useSaveTag } from '../../hooks/tags/use-tags'
import type { StackScreenProps } from '../../navigation/params'
import { showToast } from '../../store/overlay-store'

export function TagFormScreen({ navigation, route }: StackScreenProps<'TagForm'>): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { petId, tag } = route.params
  const pet = usePetById(petId)
  const petName = pet?.name ?? tag?.petName ?? ''
  const contactPhone = pet?.contactPhone ?? tag?.contactPhone
  const mutation = useSaveTag()
  const schema = saveTagSchema.extend({
    contactPhone: z.string().refine(normalizePhoneNumber, t('common.validation.phone')),
  })
  const form = useZodForm(schema, {
    petId,
    petName,
    contactPhone: contactPhone ? formatPhoneNumber(contactPhone) : '',
    showWhatsApp: tag?.showWhatsApp ?? true,
  })
  const { field: whatsAppField } = useController({ control: form.control, name: 'showWhatsApp' })

  return (
    <FormScreen
      title={t(tag ? 'tags.form.editTitle' : 'tags.form.newTitle')}
      form={form}
      submitLabel={t('tags.form.save')}
      isSubmitDisabled={!isOnline}
      errorMessage={mutation.errorMessage}
      onSubmit={mutation.mutateAsync}
      onSaved={() => {
        navigation.goBack()
        showToast({ message: t('tags.form.saved') })
      }}
    >
      <OfflineBanner />
      <Banner icon={Eye} message={t('tags.form.privacy')} />
      <ListCard>
        <DetailRow label={t('pets.fields.name')} value={petName} />
      </ListCard>
      <FormTextField
        control={form.control}
        name="contactPhone"
        label={t('pets.fields.contactPhone')}
        hint={pet ? t('tags.form.phoneHint') : undefined}
        inputMode="tel"
        autoComplete="tel"
      />
      <ListCard>
        <ToggleRow
          title={t('tags.form.whatsApp')}
          isChecked={whatsAppField.value}
          onChange={whatsAppField.onChange}
        />
      </ListCard>
      {tag && (
        <AppText variant="small" color="on-surface-variant">
          {t('tags.form.keepsCode')}
        </AppText>
      )}
    </FormScreen>
  )
}
