import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlatform } from '../../hooks/use-service-context'
import { openAccessSettings, type AccessProblem } from '../../hooks/walks/use-walk-access'
import { Banner } from '../ui/Banner'

export function AccessProblemBanner({ problem }: { problem: AccessProblem }): ReactElement {
  const { t } = useTranslation()
  const { links } = usePlatform()
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      message={t(`walks.access.${problem}.title`)}
      detail={t(`walks.access.${problem}.message`)}
      onPress={() => openAccessSettings(links, problem)}
    />
  )
}
