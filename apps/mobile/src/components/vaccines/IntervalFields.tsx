import { BOOSTER_WEEK_OPTIONS, DOSE_INTERVAL_UNITS, type ProtocolItem } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { REPEAT_MODES, type VaccineFormValues } from '../../services/vaccines/vaccine-form'
import { describeProtocolFrequency } from '../../services/vaccines/vaccine-text'
import { FormChoiceField } from '../ui/FormFields'
import { FormQuantityField } from '../ui/FormQuantityField'

interface IntervalFieldsProps {
  control: Control<VaccineFormValues>
  protocolItem: ProtocolItem | null
}

export function IntervalFields({ control, protocolItem }: IntervalFieldsProps): ReactElement {
  const { t } = useTranslation()
  const hasInterval = useWatch({ control, name: 'repeatMode' }) === 'interval'
  const hasSeries = protocolItem !== null && protocolItem.seriesType !== 'singleDose'
  return (
    <>
      {hasSeries && (
        <FormChoiceField
          control={control}
          name="boosterWeeks"
          label={t('vaccines.form.boosterWeeks')}
          options={BOOSTER_WEEK_OPTIONS.map(value => ({ value, label: String(value) }))}
        />
      )}
      <FormChoiceField
        control={control}
        name="repeatMode"
        label={t(hasSeries ? 'vaccines.form.repeatAfterSeries' : 'vaccines.form.repeat')}
        hint={protocolItem && !hasInterval ? describeProtocolFrequency(t, protocolItem) : undefined}
        options={REPEAT_MODES.map(value => ({
          value,
          label: t(`vaccines.form.${protocolItem ? 'protocolModes' : 'customModes'}.${value}`),
        }))}
      />
      {hasInterval && (
        <FormQuantityField
          control={control}
          count={{
            name: 'intervalCount',
            label: t('vaccines.form.intervalCount'),
            inputMode: 'numeric',
          }}
          unit={{
            name: 'intervalUnit',
            label: t('vaccines.form.intervalUnit'),
            options: DOSE_INTERVAL_UNITS.map(value => ({
              value,
              label: t(`vaccines.form.units.${value}`),
            })),
          }}
        />
      )}
    </>
  )
}
