import { LANGUAGES } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import { SegmentedControl } from '../ui/SegmentedControl'

const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation()
  const { mutate: updateSettings } = useUpdateSettings()
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGE_SETTINGS.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
      value={useSetting('language')}
      onChange={language => updateSettings({ language })}
    />
  )
}
