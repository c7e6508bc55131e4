import type { Coordinates } from '@patiyol/shared'
import { useIsFocused } from '@react-navigation/native'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DatasetCredit, MapsSearchButton } from '../../components/clinics/ClinicNotices'
import { ClinicSectionList } from '../../components/clinics/ClinicSectionList'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { EmptyState } from '../../components/ui/EmptyState'
import { LoadingState } from '../../components/ui/LoadingState'
import { Screen } from '../../components/ui/Screen'
import { useClinics } from '../../hooks/clinics/use-clinics'
import { useCurrentPosition } from '../../hooks/location/use-current-position'
import { useLocateUser } from '../../hooks/location/use-locate-user'

/** Every state without a list offers the maps app, so that an emergency never has to wait. */
function FallbackScreen({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('clinics.title')} footer={<MapsSearchButton variant="tonal" />}>
      {children}
    </Screen>
  )
}

function NearbyClinicsScreen({ position }: { position: Coordinates }): ReactElement {
  const { t } = useTranslation()
  const query = useClinics('list', position, useIsFocused())
  if (query.data && Object.values(query.data.groups).some(group => group.length > 0)) {
    return (
      <Screen title={t('clinics.title')} isScrollable={false}>
        <ClinicSectionList {...query.data} header={<OfflineBanner query={query} />} />
      </Screen>
    )
  }
  return (
    <FallbackScreen>
      <ServerQueryContent query={query}>
        {({ dataset }) => (
          <>
            <OfflineBanner query={query} />
            <EmptyState
              icon={Stethoscope}
              title={t('clinics.empty.title')}
              message={t('clinics.empty.message')}
            />
            <DatasetCredit dataset={dataset} />
          </>
        )}
      </ServerQueryContent>
    </FallbackScreen>
  )
}

export function EmergencyVetsScreen(): ReactElement {
  const { t } = useTranslation()
  const { position, isLocating } = useCurrentPosition()
  const locateUser = useLocateUser()
  if (position) return <NearbyClinicsScreen position={position} />
  return (
    <FallbackScreen>
      {isLocating ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={Stethoscope}
          title={t('clinics.location.title')}
          message={t('clinics.location.message')}
          action={{ label: t('map.position.useMine'), icon: LocateFixed, onPress: locateUser }}
        />
      )}
    </FallbackScreen>
  )
}
