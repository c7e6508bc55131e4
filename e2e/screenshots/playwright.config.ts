import { defineConfig } from '@playwright/test'
import baseConfig from '../../playwright.config'
import type { LaunchDefaults } from '../support/fixtures'

const REGULAR_VIEWPORT = { width: 390, height: 844 }
const SMALL_VIEWPORT = { width: 320, height: 568 }

/** Each language and each theme appears at both sizes. */
const VARIANTS = [
  { language: 'en', theme: 'light', viewport: REGULAR_VIEWPORT },
  { language: 'tr', theme: 'oled', viewport: REGULAR_VIEWPORT },
  { language: 'tr', theme: 'light', viewport: SMALL_VIEWPORT },
  { language: 'en', theme: 'oled', viewport: SMALL_VIEWPORT },
] as const

export default defineConfig<LaunchDefaults>(baseConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  timeout: 300_000,
  projects: VARIANTS.map(launchDefaults => ({
    name: `${launchDefaults.language}-${launchDefaults.theme}`,
    use: { launchDefaults },
  })),
})
