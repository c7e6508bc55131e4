import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{apps,packages,dev}/**/*.test.ts'],
    setupFiles: ['./vitest.setup.mts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
