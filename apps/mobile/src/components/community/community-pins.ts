import type { LostAlert, Stray } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { NearbyClinic } from '../../services/clinics/clinic-groups'
import type { MapPin } from '../../services/map/map-pin'
import { getStrayName } from '../../services/strays/stray-text'
import { getAvailabilityLabel, getClinicName } from '../clinics/ClinicDetails'
import { SPECIES_ICONS } from '../pets/species-icons'

const PULSE_RADIUS_M = 150

export function createLostAlertPin(t: TFunction, alert: LostAlert): MapPin {
  const { id, lat, lng } = alert
  return {
    id,
    lat,
    lng,
    layer: 'lost',
    tone: 'error',
    icon: SPECIES_ICONS[alert.species],
    label: t('lost.pinLabel', { name: alert.petName }),
    circle: { radiusM: PULSE_RADIUS_M, isPulsing: true },
  }
}

export function createStrayPin(t: TFunction, stray: Stray): MapPin {
  const { id, lat, lng } = stray
  return {
    id,
    lat,
    lng,
    layer: 'stray',
    tone: 'warning',
    icon: SPECIES_ICONS[stray.species],
    label: getStrayName(t, stray),
  }
}

export function createClinicPin(t: TFunction, clinic: NearbyClinic): MapPin {
  const { id, lat, lng } = clinic
  return {
    id: `clinic:${id}`,
    lat,
    lng,
    layer: 'vet',
    tone: clinic.availability === 'open' ? 'success' : 'neutral',
    icon: Stethoscope,
    label: `${getClinicName(t, clinic)} · ${getAvailabilityLabel(t, clinic)}`,
  }
}
