import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { clsx } from 'clsx'
import Footprints from 'lucide-react-native/icons/footprints'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import MapIcon from 'lucide-react-native/icons/map'
import PawPrint from 'lucide-react-native/icons/paw-print'
import TicketPercent from 'lucide-react-native/icons/ticket-percent'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../components/ui/AppText'
import { Icon } from '../components/ui/Icon'
import { Touchable } from '../components/ui/Touchable'
import type { TabParams } from './params'

const TAB_ICONS = {
  Pets: PawPrint,
  Health: HeartPulse,
  Walk: Footprints,
  Map: MapIcon,
  Deals: TicketPercent,
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams
        const isSelected = index === state.index
        const color = isSelected ? 'primary-text' : 'on-surface-variant'
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 py-2"
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-card',
                isSelected ? 'bg-primary-tint' : 'bg-surface'
              )}
            >
              <Icon icon={TAB_ICONS[name]} color={color} size={22} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
