const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins')
const { palettes } = require('../src/theme/tokens.json')

const { Colors, Styles } = AndroidConfig
const name = 'colorAccent'

function createColorMod(palette) {
  return config => {
    config.modResults = Colors.assignColorValue(config.modResults, {
      name,
      value: palette['primary-text'],
    })
    return config
  }
}

function assignAccentStyle(config) {
  const style = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` }
  config.modResults = Styles.assignStylesValue(config.modResults, style)
  return config
}

/** Android's date dialogs and text handles are teal unless the theme has an accent colour. */
module.exports = function withAccentColor(config) {
  const lightConfig = withAndroidColors(config, createColorMod(palettes.light))
  const nightConfig = withAndroidColorsNight(lightConfig, createColorMod(palettes.oled))
  return withAndroidStyles(nightConfig, assignAccentStyle)
}
