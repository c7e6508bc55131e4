import { HAZARD_TYPES, type HazardType } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HAZARD_ICONS } from '../../hooks/map/point-appearance'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'

export function HazardTypeGrid({
  onSelect,
}: {
  onSelect: (hazardType: HazardType) => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap gap-2">
      {HAZARD_TYPES.map(hazardType => (
        <Touchable
          key={hazardType}
          haptic="selection"
          onPress={() => onSelect(hazardType)}
          className="grow basis-[45%] items-center gap-1 rounded-card bg-error-tint px-2 py-3"
        >
          <Icon icon={HAZARD_ICONS[hazardType]} color="error" size={28} />
          <AppText variant="smallStrong" color="error" className="text-center">
            {t(`hazards.types.${hazardType}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}
