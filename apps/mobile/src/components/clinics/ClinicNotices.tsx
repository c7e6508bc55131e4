import type { ClinicList } from '@patiyol/shared'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useExternalApps } from '../../hooks/use-external-apps'
import { useFormatter } from '../../hooks/use-formatter'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Button, type ButtonProps } from '../ui/Button'

export function CallFirstBanner(): ReactElement {
  const { t } = useTranslation()
  return (
    <Banner
      icon={PhoneCall}
      message={t('clinics.callFirst')}
      detail={t('clinics.callFirstDetail')}
    />
  )
}

export function DatasetCredit({ dataset }: Pick<ClinicList, 'dataset'>): ReactElement | null {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  if (!dataset) return null
  return (
    <AppText variant="caption" color="on-surface-variant" className="text-center">
      {`${t('clinics.datasetDate', { date: formatDate(dataset.date) })}\n${dataset.attribution}`}
    </AppText>
  )
}

export function MapsSearchButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation()
  const { searchMaps } = useExternalApps()
  return (
    <Button
      variant={variant}
      icon={Search}
      label={t('clinics.searchMaps')}
      onPress={() => searchMaps(t('clinics.searchText'))}
    />
  )
}
