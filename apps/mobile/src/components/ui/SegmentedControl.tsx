import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from './AppText'
import type { ChoiceProps } from './choice'
import { Touchable } from './Touchable'

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-input bg-surface-variant px-0.5"
    >
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            className="min-h-12 min-w-11 grow px-0.5 py-1"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] px-1.5',
                isSelected ? 'bg-surface' : 'bg-surface-variant'
              )}
            >
              <AppText
                variant="smallStrong"
                color={isSelected ? 'on-surface' : 'on-surface-variant'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
