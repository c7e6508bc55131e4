import Package from 'lucide-react-native/icons/package'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ALERT_DAY_COUNTS } from '../../../services/reminders/reminder-form'
import { AppText } from '../../ui/AppText'
import { FormChoiceField, FormTextField } from '../../ui/FormFields'
import { ListCard } from '../../ui/ListCard'
import { ToggleRow } from '../../ui/ToggleRow'
import type { ControlProps } from './control-props'

export function SupplyFields({ control }: ControlProps): ReactElement {
  const { t } = useTranslation()
  const { value: hasSupply, onChange } = useController({ control, name: 'hasSupply' }).field
  return (
    <ListCard>
      <ToggleRow
        icon={Package}
        tone="info"
        title={t('reminders.form.trackSupply')}
        subtitle={t('reminders.form.trackSupplyHint')}
        isChecked={hasSupply}
        onChange={onChange}
      />
      {hasSupply && (
        <View className="gap-3 py-4">
          <View className="flex-row gap-3">
            {(['supplyQuantity', 'quantityPerDose'] as const).map(name => (
              <FormTextField
                key={name}
                control={control}
                name={name}
                label={t(`reminders.form.${name}`)}
                inputMode="decimal"
                className="flex-1"
              />
            ))}
          </View>
          <AppText variant="small" color="on-surface-variant">
            {t('reminders.form.supplyHint')}
          </AppText>
          <FormChoiceField
            control={control}
            name="alertDayCount"
            label={t('reminders.form.alertDays')}
            options={ALERT_DAY_COUNTS.map(count => ({
              value: count,
              label: t('common.durations.days', { count }),
            }))}
          />
        </View>
      )}
    </ListCard>
  )
}
