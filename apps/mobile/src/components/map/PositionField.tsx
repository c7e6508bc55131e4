import type { Coordinates } from '@patiyol/shared'
import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLocateUser } from '../../hooks/location/use-locate-user'
import { createPinCircles, createPinMarker } from '../../hooks/map/map-markers'
import { usePlatform } from '../../hooks/use-service-context'
import { usePalette, useThemeName } from '../../hooks/use-theme'
import type { MapViewHandle } from '../../platform/map-view'
import { DEFAULT_REGION, getRegionAround } from '../../services/map/map-region'
import type { Tone } from '../../theme/colors'
import { Field, getInputClassName, type FieldProps } from '../ui/Field'
import { IconButton } from '../ui/IconButton'

const MIN_VIEW_RADIUS_M = 80

interface PositionFieldProps extends FieldProps {
  value: Coordinates | null
  onChange: (position: Coordinates) => void
  icon?: LucideIcon
  tone?: Tone
  /** Draws a circle around the position. */
  radiusM?: number
}

export function PositionField({
  value,
  onChange,
  icon = MapPinIcon,
  tone = 'primary',
  radiusM,
  ...field
}: PositionFieldProps): ReactElement {
  const { t } = useTranslation()
  const { MapView } = usePlatform().views
  const palette = usePalette()
  const locateUser = useLocateUser()
  const mapRef = useRef<MapViewHandle>(null)
  const keepsCameraRef = useRef(true)
  const viewRadiusM = Math.max(MIN_VIEW_RADIUS_M, (radiusM ?? 0) * 1.2)
  const pins = value
    ? [
        {
          ...value,
          id: 'position',
          icon,
          tone,
          label: t('map.position.marker'),
          circle: radiusM ? { radiusM } : undefined,
        },
      ]
    : []

  // The camera follows every change except a tap, which would move the map under the finger.
  const showValue = useEffectEvent(() => {
    if (value && !keepsCameraRef.current)
      mapRef.current?.showRegion(getRegionAround(value, viewRadiusM))
    keepsCameraRef.current = false
  })
  useEffect(() => showValue(), [value?.lat, value?.lng, viewRadiusM])

  function selectTappedPosition(position: Coordinates): void {
    // The first tap is on a whole city, and needs a closer view to be corrected.
    keepsCameraRef.current = value !== null
    onChange(position)
  }

  async function selectOwnPosition(): Promise<void> {
    const fix = await locateUser()
    if (fix) onChange({ lat: fix.lat, lng: fix.lng })
  }

  return (
    <Field hint={t(value ? 'map.position.moveHint' : 'map.position.required')} {...field}>
      <View className={clsx('h-48 overflow-hidden', getInputClassName(field.error))}>
        <MapView
          ref={mapRef}
          themeName={useThemeName()}
          accessibilityLabel={field.label}
          initialRegion={value ? getRegionAround(value, viewRadiusM) : DEFAULT_REGION}
          markers={pins.map(pin => createPinMarker(pin, palette))}
          circles={createPinCircles(pins, palette)}
          onPress={selectTappedPosition}
        />
        <View className="absolute right-2 top-2">
          <IconButton
            icon={LocateFixed}
            label={t('map.position.useMine')}
            onPress={selectOwnPosition}
          />
        </View>
      </View>
    </Field>
  )
}
