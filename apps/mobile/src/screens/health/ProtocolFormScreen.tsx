import { PROTOCOLS } from '@patiyol/shared'
import { useState, type ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { AgeGroupQuestion } from '../../components/vaccines/AgeGroupQuestion'
import { ProtocolChecklist } from '../../components/vaccines/ProtocolChecklist'
import { ScheduleFormLoader, type PetSchedules } from '../../components/vaccines/ScheduleFormLoader'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useToday } from '../../hooks/use-clock'
import { useLocalMutation } from '../../hooks/use-local-data'
import { usePlatform } from '../../hooks/use-service-context'
import type { StackScreenProps } from '../../navigation/params'
import {
  createProtocolFormSchema,
  getDefaultProtocolKeys,
  getEstimatedBirthDate,
} from '../../services/vaccines/protocol-form'
import { applyProtocol } from '../../services/vaccines/vaccine-items'
import { showToast } from '../../store/overlay-store'

interface ProtocolFormProps extends PetSchedules {
  isNewSpecies?: boolean
  onApplied: () => void
  onOpenBooklet: () => void
}

function ProtocolForm({
  pet,
  schedules,
  isNewSpecies,
  onApplied,
  onOpenBooklet,
}: ProtocolFormProps): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const { haptics } = usePlatform()
  const applyMutation = useLocalMutation(applyProtocol)
  // Saving an estimate must not remove the question during the closing transition.
  const [hasBirthDate] = useState(pet.birthDate !== null)
  const items = PROTOCOLS[pet.species]
  const appliedKeys = schedules.map(({ item }) => item.protocolKey)
  const form = useZodForm(createProtocolFormSchema(t, hasBirthDate), {
    protocolKeys: getDefaultProtocolKeys(items, appliedKeys, { isNewSpecies }),
    ageGroup: null,
    ageCount: '',
    ageUnit: 'weeks',
  })
  const { control, handleSubmit } = form
  const { errors, isSubmitSuccessful, submitCount } = useFormState({ control })

  async function submitForm(onSaved: () => void): Promise<void> {
    if (isSubmitSuccessful) return
    await handleSubmit(async values => {
      await applyMutation.mutateAsync({
        pet,
        protocolKeys: values.protocolKeys,
        estimatedBirthDate: getEstimatedBirthDate(values, today),
      })
      haptics.playHaptic('success')
      onSaved()
    })()
  }

  return (
    <Screen
      kind="modal"
      submitCount={submitCount}
      title={t('vaccines.protocol.title')}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Banner
              tone="error"
              message={errors.protocolKeys?.message ?? t('common.validation.summary')}
            />
          )}
          <Button
            variant="outline"
            label={t('vaccines.add.booklet')}
            onPress={() => submitForm(onOpenBooklet)}
          />
          <Button label={t('vaccines.applyProtocol')} onPress={() => submitForm(onApplied)} />
        </>
      }
    >
      <AppText color="on-surface-variant">
        {t('vaccines.protocol.introduction', { name: pet.name })}
      </AppText>
      {!hasBirthDate && <AgeGroupQuestion control={control} petName={pet.name} />}
      <ProtocolChecklist
        control={control}
        title={t('vaccines.protocol.vaccines')}
        items={items.filter(item => item.category !== 'parasite')}
        appliedKeys={appliedKeys}
      />
      <ProtocolChecklist
        control={control}
        title={t('vaccines.protocol.parasites')}
        items={items.filter(item => item.category === 'parasite')}
        appliedKeys={appliedKeys}
      />
      {pet.species === 'cat' && <Banner tone="warning" message={t('vaccines.permethrinWarning')} />}
      <AppText variant="small" color="on-surface-variant" className="text-center">
        {t('vaccines.protocol.disclaimer')}
      </AppText>
    </Screen>
  )
}

export function ProtocolFormScreen({
  navigation,
  route,
}: StackScreenProps<'ProtocolForm'>): ReactElement {
  const { t } = useTranslation()
  const { petId, isNewSpecies } = route.params
  return (
    <ScheduleFormLoader title={t('vaccines.protocol.title')} petId={petId}>
      {data => (
        <ProtocolForm
          {...data}
          isNewSpecies={isNewSpecies}
          onOpenBooklet={() => navigation.replace('BookletForm', { petId })}
          onApplied={() => {
            navigation.goBack()
            showToast({ message: t('vaccines.protocol.applied') })
          }}
        />
      )}
    </ScheduleFormLoader>
  )
}
