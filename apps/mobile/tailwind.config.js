const path = require('node:path')
const tokens = require('./src/theme/tokens.json')

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(tokens.palettes.light).map(name => [name, `var(--color-${name})`])
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(tokens.radii).map(([name, radius]) => [name, `${radius}px`])
      ),
    },
  },
}
