import { use, type ReactElement, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { usePlatform } from '../../hooks/use-service-context'
import { usePalette, useThemeName } from '../../hooks/use-theme'
import tokens from '../../theme/tokens.json'
import { TEXT_VARIANTS } from '../../theme/typography'
import { Field, getInputClassName, type FieldProps } from './Field'
import { IsInSheetContext } from './Sheet'

// No lineHeight: it misaligns the text of a single-line input on iOS.
const { fontFamily, fontSize } = TEXT_VARIANTS.body
const INPUT_STYLE = {
  fontFamily,
  fontSize,
  flexGrow: 1,
  padding: 12,
  borderRadius: tokens.radii.input,
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  error,
  hint,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette()
  const themeName = useThemeName()
  const { SheetTextInput } = usePlatform().views
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View className={getInputClassName(error)}>
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette['on-surface-variant']}
          keyboardAppearance={themeName === 'oled' ? 'dark' : 'light'}
          // A scrolling multiline input does not scroll the form, so iOS leaves it under the keyboard.
          scrollEnabled={inputProps.multiline ? false : undefined}
          style={[
            INPUT_STYLE,
            { color: palette['on-surface'] },
            inputProps.multiline && { minHeight: 88, textAlignVertical: 'top' },
          ]}
          {...inputProps}
        />
      </View>
    </Field>
  )
}
