import { createReportSchema, REPORT_REASONS } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { createReport } from '../../api/moderation'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { AppText } from '../../components/ui/AppText'
import { FormChoiceField, FormTextField } from '../../components/ui/FormFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { useZodForm } from '../../hooks/forms/use-zod-form'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { useServerMutation } from '../../hooks/server/use-server-mutation'
import type { StackScreenProps } from '../../navigation/params'
import { showToast } from '../../store/overlay-store'

export function ReportItemScreen({
  navigation,
  route,
}: StackScreenProps<'ReportItem'>): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const form = useZodForm(createReportSchema, { ...route.params, note: '' })
  const mutation = useServerMutation(createReport, { invalidatedKeys: [] })
  return (
    <FormScreen
      title={t('account.report.title')}
      form={form}
      submitLabel={t('account.report.send')}
      isSubmitDisabled={!isOnline}
      errorMessage={mutation.errorMessage}
      onSubmit={mutation.mutateAsync}
      onSaved={() => {
        navigation.goBack()
        showToast({ message: t('account.report.sent') })
      }}
    >
      <OfflineBanner />
      <AppText color="on-surface-variant">{t('account.report.intro')}</AppText>
      <FormChoiceField
        control={form.control}
        name="reason"
        variant="chips"
        label={t('account.report.reason')}
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`account.report.reasons.${value}`),
        }))}
      />
      <FormTextField control={form.control} name="note" label={t('map.form.note')} multiline />
    </FormScreen>
  )
}
