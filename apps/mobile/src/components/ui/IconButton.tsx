import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { ColorName } from '../../theme/colors'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const VARIANTS = {
  surface: { className: 'border-divider bg-surface', color: 'on-surface' },
  plain: { className: 'border-transparent bg-transparent', color: 'on-surface' },
  selected: { className: 'border-transparent bg-on-surface', color: 'background' },
} as const

interface IconButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full border',
        VARIANTS[variant].className
      )}
    >
      <Icon icon={icon} color={color ?? VARIANTS[variant].color} />
    </Touchable>
  )
}
