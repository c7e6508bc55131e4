import { clsx } from 'clsx'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import { PALETTES, THEME_NAMES, type Palette } from '../../theme/colors'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'

function ThemeSwatch({ palette }: { palette: Palette }): ReactElement {
  return (
    <View
      className="flex-row items-center gap-2 rounded-input border p-3"
      style={{ backgroundColor: palette.background, borderColor: palette.divider }}
    >
      <View className="h-7 w-7 rounded-full bg-primary" />
      <View className="flex-1 gap-1.5">
        <View
          className="h-2 w-4/5 rounded-full"
          style={{ backgroundColor: palette['on-surface'] }}
        />
        <View className="h-2 w-1/2 rounded-full" style={{ backgroundColor: palette.outline }} />
      </View>
    </View>
  )
}

export function ThemePicker(): ReactElement {
  const { t } = useTranslation()
  const selectedTheme = useSetting('theme')
  const { mutate: updateSettings } = useUpdateSettings()
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} className="flex-row gap-3">
      {THEME_NAMES.map(theme => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === selectedTheme}
          haptic="selection"
          onPress={() => updateSettings({ theme })}
          className={clsx(
            'flex-1 gap-2 rounded-card border-2 bg-surface p-2',
            theme === selectedTheme ? 'border-primary' : 'border-divider'
          )}
        >
          <ThemeSwatch palette={PALETTES[theme]} />
          <View className="flex-row items-center justify-between px-1">
            <AppText variant="smallStrong" className="shrink">
              {t(`settings.themes.${theme}`)}
            </AppText>
            {theme === selectedTheme && <Icon icon={CircleCheck} color="primary-text" size={18} />}
          </View>
        </Touchable>
      ))}
    </View>
  )
}
