import FileX from 'lucide-react-native/icons/file-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { NotFoundState } from '../ui/NotFoundState'

export function MissingRecordState(): ReactElement {
  const { t } = useTranslation()
  return (
    <NotFoundState
      icon={FileX}
      title={t('vaccines.missing.title')}
      message={t('vaccines.missing.message')}
    />
  )
}
