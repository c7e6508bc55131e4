import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { Modal, Pressable, Text, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PALETTES } from '../../theme/colors'
import { TEXT_VARIANTS } from '../../theme/typography'
import type { DateTimePickerProps } from '../views'
import { fromPickerDate, toPickerDates } from './picker-dates'

/** Both have the 24-hour clock that the app uses. */
const LOCALES = { tr: 'tr-TR', en: 'en-GB' }

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, labels, language, themeName, onConfirm, onCancel } = props
  const [dates, setDates] = useState(() => toPickerDates(props))
  const insets = useSafeAreaInsets()
  const palette = PALETTES[themeName]

  function renderButton(label: string, onPress: () => void, color: string): ReactElement {
    return (
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-14 justify-center px-4 opacity-100 active:opacity-60"
      >
        <Text style={[TEXT_VARIANTS.bodyStrong, { color }]} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Pressable>
    )
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-scrim" onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} className="flex-1" onPress={onCancel} />
        <View
          className="items-center rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <View className="flex-row items-center">
            {renderButton(labels.cancel, onCancel, palette['on-surface-variant'])}
            <Text
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              className="flex-1 text-center text-on-surface"
              style={TEXT_VARIANTS.bodyStrong}
            >
              {labels.title}
            </Text>
            {renderButton(
              labels.confirm,
              () => onConfirm(fromPickerDate(dates.value, mode)),
              palette['primary-text']
            )}
          </View>
          <DateTimePicker
            {...dates}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={LOCALES[language]}
            themeVariant={themeName === 'oled' ? 'dark' : 'light'}
            accentColor={palette['primary-text']}
            onValueChange={(_event, value) => setDates({ ...dates, value })}
          />
        </View>
      </View>
    </Modal>
  )
}
