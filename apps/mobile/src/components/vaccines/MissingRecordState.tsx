import FileX from 'lucide-react-native/icons/file-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'

export function MissingRecordState(): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={FileX}
      title={t('vaccines.missing.title')}
      message={t('vaccines.missing.message')}
    />
  )
}
