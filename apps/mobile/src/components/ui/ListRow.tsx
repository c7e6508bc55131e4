import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '../../theme/colors'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Touchable } from './Touchable'

export const LIST_ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-3'

export interface ListRowContentProps {
  title: string
  subtitle?: string
  icon?: LucideIcon
  tone?: Tone
  /** Replaces the icon tile. */
  leading?: ReactNode
  /** A badge or value. It wraps below the text when the row is narrow. */
  trailing?: ReactNode
  /** Shown below the subtitle. */
  children?: ReactNode
}

interface ListRowProps extends ListRowContentProps {
  onPress?: () => unknown
  isDisabled?: boolean
  /** A control of its own, outside the row's press target. */
  action?: ReactNode
}

export function ListRowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
}: ListRowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="grow basis-28">
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="small" color="on-surface-variant">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
    </>
  )
}

export function ListRow({ onPress, isDisabled, action, ...content }: ListRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable onPress={onPress} disabled={isDisabled} className={`flex-1 ${LIST_ROW_CLASSES}`}>
          <ListRowContent {...content} />
          {!content.trailing && !action && <Icon icon={ChevronRight} color="on-surface-variant" />}
        </Touchable>
      ) : (
        <View className={`flex-1 ${LIST_ROW_CLASSES}`}>
          <ListRowContent {...content} />
        </View>
      )}
      {action}
    </View>
  )
}
