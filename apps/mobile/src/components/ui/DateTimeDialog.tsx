import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '../../hooks/use-formatter'
import { usePlatform } from '../../hooks/use-service-context'
import { useThemeName } from '../../hooks/use-theme'
import type { DateTimePickerProps } from '../../platform/views'

interface DateTimeDialogProps extends Omit<
  DateTimePickerProps,
  'labels' | 'language' | 'themeName' | 'onCancel'
> {
  title: string
  /** Called after a confirmation too. */
  onClose: () => void
}

/** Open while it is mounted. */
export function DateTimeDialog({
  title,
  onConfirm,
  onClose,
  ...props
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation()
  const { DateTimePicker } = usePlatform().views
  return (
    <DateTimePicker
      {...props}
      labels={{ title, confirm: t('common.done'), cancel: t('common.cancel') }}
      language={useLanguage()}
      themeName={useThemeName()}
      onCancel={onClose}
      onConfirm={value => {
        onClose()
        onConfirm(value)
      }}
    />
  )
}
