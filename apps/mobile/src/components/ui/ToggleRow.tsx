import { clsx } from 'clsx'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { LIST_ROW_CLASSES, ListRowContent, type ListRowContentProps } from './ListRow'
import { Touchable } from './Touchable'

interface ToggleRowProps extends ListRowContentProps {
  role?: 'switch' | 'checkbox' | 'radio'
  isChecked: boolean
  onChange: (isChecked: boolean) => unknown
  isDisabled?: boolean
}

/** The whole row is the control, which gives it a full-size target and one accessible name. */
export function ToggleRow({
  role = 'switch',
  isChecked,
  onChange,
  isDisabled,
  ...content
}: ToggleRowProps): ReactElement {
  const fillClassName = isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface'
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      className={LIST_ROW_CLASSES}
    >
      <ListRowContent {...content} />
      {role === 'switch' ? (
        <View
          className={clsx(
            'h-8 w-[52px] justify-center rounded-full border-2 px-1',
            fillClassName,
            isChecked ? 'items-end' : 'items-start'
          )}
        >
          <View
            className={clsx('h-5 w-5 rounded-full', isChecked ? 'bg-on-primary' : 'bg-outline')}
          />
        </View>
      ) : (
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center border-2',
            fillClassName,
            role === 'radio' ? 'rounded-full' : 'rounded-md'
          )}
        >
          {isChecked && <Icon icon={Check} color="on-primary" size={16} />}
        </View>
      )}
    </Touchable>
  )
}
