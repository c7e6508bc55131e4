import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface ChipProps {
  label: string
  onPress: () => unknown
  /** `radio` for one of several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox'
  isSelected?: boolean
  icon?: LucideIcon
  trailing?: ReactNode
  accessibilityLabel?: string
  /** Limits a label that the user has typed to one short line. Any other label wraps. */
  isTruncated?: boolean
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailing,
  accessibilityLabel,
  isTruncated = false,
}: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'on-surface'
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-row items-center justify-center gap-1.5 rounded-sheet border px-4 py-1.5',
        isTruncated ? 'max-w-60' : 'max-w-full',
        isSelected ? 'border-on-surface bg-on-surface' : 'border-divider bg-surface'
      )}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText
        variant="smallStrong"
        color={color}
        numberOfLines={isTruncated ? 1 : undefined}
        className="shrink"
      >
        {label}
      </AppText>
      {trailing}
    </Touchable>
  )
}
