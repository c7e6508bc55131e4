import { getDistanceM, type ClinicList, type Coordinates } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { NearbyClinic } from '../../services/clinics/clinic-groups'
import { Sheet } from '../ui/Sheet'
import { ClinicDetails, getClinicName } from './ClinicDetails'
import { CallFirstBanner, DatasetCredit } from './ClinicNotices'

interface ClinicSheetProps extends Pick<ClinicList, 'dataset'> {
  clinic: NearbyClinic
  userPosition: Coordinates | null
  isOpen: boolean
  onClose: () => void
}

export function ClinicSheet({
  clinic,
  dataset,
  userPosition,
  ...sheet
}: ClinicSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={getClinicName(t, clinic)} {...sheet}>
      <ClinicDetails
        clinic={clinic}
        distanceM={userPosition && getDistanceM(userPosition, clinic)}
      />
      <CallFirstBanner />
      <DatasetCredit dataset={dataset} />
    </Sheet>
  )
}
