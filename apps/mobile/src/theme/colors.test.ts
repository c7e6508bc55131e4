import { expect, test } from 'vitest'
import { PALETTES, THEME_NAMES, TONES } from './colors'

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

test.each(THEME_NAMES)('every tone of the %s theme has a contrast ratio of 4.5', themeName => {
  const palette = PALETTES[themeName]
  for (const { foreground, background } of Object.values(TONES)) {
    for (const surface of [background, 'background', 'surface']) {
      expect(getContrastRatio(palette[foreground], palette[surface])).toBeGreaterThanOrEqual(4.5)
    }
  }
})
