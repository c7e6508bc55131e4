import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** Above this scale, half of a small screen is narrower than one word. */
const MAX_SHARED_ROW_FONT_SCALE = 1.4

interface StatCardProps {
  icon: LucideIcon
  label: string
  value: string
  caption: string
  onPress: () => unknown
}

/** Shares a wrapping row equally with its siblings. */
export function StatCard({ icon, label, value, caption, onPress }: StatCardProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  return (
    <Touchable
      onPress={onPress}
      className={clsx(
        'grow rounded-card border border-divider bg-surface p-4',
        fontScale > MAX_SHARED_ROW_FONT_SCALE ? 'basis-full' : 'basis-32'
      )}
    >
      <View className="flex-row items-center gap-1">
        <Icon icon={icon} color="on-surface-variant" size={14} />
        <AppText variant="small" color="on-surface-variant" className="shrink">
          {label}
        </AppText>
      </View>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="small" color="on-surface-variant">
        {caption}
      </AppText>
    </Touchable>
  )
}
