import { parseDecimal } from '@patiyol/shared'
import Weight from 'lucide-react-native/icons/weight'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import { useFormatter } from '../../hooks/use-formatter'
import { Button } from '../ui/Button'
import { FormTextField } from '../ui/FormFields'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'

const WEIGHT_RANGE_KG = { min: 20, max: 300 }

function WalkerWeightForm({
  initialText,
  onSaved,
}: {
  initialText: string
  onSaved: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { mutateAsync: updateSettings } = useUpdateSettings()
  const { control, handleSubmit } = useZodForm(
    z.object({
      walkerWeightKg: z
        .string()
        .transform(parseDecimal)
        .refine(
          weightKg => weightKg >= WEIGHT_RANGE_KG.min && weightKg <= WEIGHT_RANGE_KG.max,
          t('settings.invalidWalkerWeight', WEIGHT_RANGE_KG)
        ),
    }),
    { walkerWeightKg: initialText }
  )
  return (
    <>
      <FormTextField
        control={control}
        name="walkerWeightKg"
        label={t('settings.walkerWeightField')}
        hint={t('settings.walkerWeightHint')}
        inputMode="decimal"
      />
      <Button
        label={t('common.save')}
        onPress={handleSubmit(values => updateSettings(values).then(onSaved))}
      />
    </>
  )
}

export function WalkerWeightRow(): ReactElement {
  const { t } = useTranslation()
  const weightText = useFormatter().formatNumber(useSetting('walkerWeightKg'))
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon={Weight}
        title={t('settings.walkerWeight')}
        subtitle={`${weightText} kg`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('settings.walkerWeight')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <WalkerWeightForm initialText={weightText} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  )
}
