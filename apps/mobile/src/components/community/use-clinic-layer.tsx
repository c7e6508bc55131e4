import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useClinics } from '../../hooks/clinics/use-clinics'
import type { NearbyClinic } from '../../services/clinics/clinic-groups'
import { ClinicSheet } from '../clinics/ClinicSheet'
import type { MapExtension, MapViewport } from '../map/map-extension'
import { createClinicPin } from './community-pins'

export function useClinicLayer(viewport: MapViewport): Pick<MapExtension, 'pins' | 'overlay'> {
  const { t } = useTranslation()
  const { region, position, visibleLayers, isFocused } = viewport
  const { data } = useClinics('map', region, isFocused && visibleLayers.includes('vet'))
  const [selection, setSelection] = useState<{ clinic: NearbyClinic; isOpen: boolean }>()

  // As in the list, clinics with unknown hours appear only when none is known to be open.
  const clinics = useMemo(() => {
    if (!data) return []
    const { open, stale, unknown } = data.groups
    return [...open, ...stale, ...(open.length > 0 ? [] : unknown)]
  }, [data])
  const pins = useMemo(
    () =>
      clinics.map(clinic => ({
        ...createClinicPin(t, clinic),
        onPress: () => setSelection({ clinic, isOpen: true }),
      })),
    [clinics, t]
  )

  const overlay = selection && (
    <ClinicSheet
      // The server stops listing a clinic when it closes.
      clinic={
        clinics.find(({ id }) => id === selection.clinic.id) ?? {
          ...selection.clinic,
          availability: 'stale',
        }
      }
      dataset={data?.dataset ?? null}
      userPosition={position}
      isOpen={selection.isOpen && isFocused}
      onClose={() => setSelection({ ...selection, isOpen: false })}
    />
  )
  return { pins, overlay }
}
