import { getDistanceM } from '@patiyol/shared'
import Navigation from 'lucide-react-native/icons/navigation'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { useExternalApps } from '../../hooks/use-external-apps'
import { useFormatter } from '../../hooks/use-formatter'
import type { MapPin } from '../../services/map/map-pin'
import { PinMap } from '../map/PinMap'
import { Button } from '../ui/Button'
import { Section } from '../ui/Section'

const VIEW_RADIUS_M = 220

export function LocationSection({
  title,
  pin,
  children,
}: PropsWithChildren<{ title: string; pin: MapPin }>): ReactElement {
  const { t } = useTranslation()
  const { formatDistance } = useFormatter()
  const { openDirections } = useExternalApps()
  const { position } = useCurrentPosition()
  const distanceText =
    position && t('map.point.distance', { distance: formatDistance(getDistanceM(position, pin)) })
  return (
    <Section title={distanceText ? `${title} · ${distanceText}` : title}>
      <PinMap label={title} pins={[pin]} center={pin} viewRadiusM={VIEW_RADIUS_M} />
      {children}
      <Button
        variant="outline"
        icon={Navigation}
        label={t('map.point.directions')}
        onPress={() => openDirections(pin)}
      />
    </Section>
  )
}
