import type { SharedPoint } from '@patiyol/shared'
import type { LucideIcon } from 'lucide-react-native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { MapPin } from '../../services/map/map-pin'
import { getPointAppearance, getPointTypeName } from './point-appearance'

/** `onSelect` must be stable. */
export function usePointPins(
  points: readonly SharedPoint[] | undefined,
  onSelect: (point: SharedPoint) => void
): MapPin[] {
  const { t } = useTranslation()
  return useMemo(() => {
    // An icon stands for one type and status, and translating for each of thousands of pins is slow.
    const labels = new Map<LucideIcon, string>()
    return (points ?? []).map(point => {
      const { icon, tone } = getPointAppearance(point)
      const label =
        labels.get(icon) ??
        getPointTypeName(t, point) +
          (point.kind === 'bowl' ? `, ${t(`map.bowl.statuses.${point.bowlStatus}`)}` : '')
      labels.set(icon, label)
      return {
        id: point.id,
        lat: point.lat,
        lng: point.lng,
        layer: point.kind,
        icon,
        tone,
        label: point.title ? `${label}: ${point.title}` : label,
        circle: point.kind === 'hazard' ? { radiusM: point.radiusM } : undefined,
        onPress: () => onSelect(point),
      }
    })
  }, [onSelect, points, t])
}
