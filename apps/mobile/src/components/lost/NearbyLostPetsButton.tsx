import { getDistanceM, type Coordinates } from '@patiyol/shared'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import Siren from 'lucide-react-native/icons/siren'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useVisibleLostAlerts } from '../../hooks/lost/use-lost-alerts'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { SPECIES_ICONS } from '../pets/species-icons'
import { IconButton } from '../ui/IconButton'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Sheet } from '../ui/Sheet'

/** The map opens on a few streets, so most pins within 5 km are outside the viewport. */
export function NearbyLostPetsButton({ position }: { position: Coordinates }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { nowMs } = useClock()
  const { formatDistance, formatTimeAgo } = useFormatter()
  const [isOpen, setIsOpen] = useState(false)
  const alerts = useVisibleLostAlerts(position, isFocused)
    .map(alert => ({ ...alert, distanceM: getDistanceM(position, alert) }))
    .sort((first, second) => first.distanceM - second.distanceM)
  const title = `${t('lost.nearby')} (${alerts.length})`

  function showPin({ lat, lng }: Coordinates): void {
    setIsOpen(false)
    navigation.navigate('Tabs', { screen: 'Map', params: { focus: { lat, lng } } })
  }

  return (
    <>
      {alerts.length > 0 && (
        <IconButton icon={Siren} color="error" label={title} onPress={() => setIsOpen(true)} />
      )}
      <Sheet title={title} isOpen={isOpen && isFocused} onClose={() => setIsOpen(false)}>
        <ListCard>
          {alerts.map(alert => (
            <ListRow
              key={alert.id}
              icon={SPECIES_ICONS[alert.species]}
              tone="error"
              title={alert.petName}
              subtitle={[
                t('map.point.distance', { distance: formatDistance(alert.distanceM) }),
                formatTimeAgo(nowMs - Date.parse(alert.createdAt)),
              ].join(' · ')}
              onPress={() => showPin(alert)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  )
}
