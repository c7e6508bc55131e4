import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { TONES, type Tone } from '../../theme/colors'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'
import { Touchable } from '../ui/Touchable'

interface TimelineEntryProps {
  icon: LucideIcon
  tone: Tone
  title: string
  /** Empty lines are skipped. */
  lines: (string | null | false)[]
  /** Shown in the entry's tone. */
  notice?: string | null
  isFirst: boolean
  isLast: boolean
  onPress?: () => void
}

export function TimelineEntry({
  icon,
  tone,
  title,
  lines,
  notice,
  isFirst,
  isLast,
  onPress,
}: TimelineEntryProps): ReactElement {
  const content = (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className={clsx('h-4 w-0.5', isFirst ? 'bg-transparent' : 'bg-divider')} />
        <IconTile icon={icon} tone={tone} size={32} />
        <View className={clsx('w-0.5 grow', isLast ? 'bg-transparent' : 'bg-divider')} />
      </View>
      <View className="flex-1 py-2.5">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color="on-surface-variant">
          {lines.filter(Boolean).join('\n')}
        </AppText>
        {notice ? (
          <AppText variant="small" color={TONES[tone].foreground}>
            {notice}
          </AppText>
        ) : null}
      </View>
      {onPress && (
        <View className="justify-center">
          <Icon icon={ChevronRight} color="on-surface-variant" />
        </View>
      )}
    </View>
  )
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content
}
