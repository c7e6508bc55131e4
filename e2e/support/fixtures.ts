import { AxeBuilder } from '@axe-core/playwright'
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test'
import { SIMULATED_WRITE_ERROR } from '../../dev/fakes/sqlite-faults'
import { launchPreviewApp, type LaunchedApp, type LaunchOptions } from './launch-app'
import { startPreviewServer, type PreviewServer } from './preview-server'

export { expect }

export interface LaunchDefaults {
  /** Set by a Playwright project, and applied to each launch. */
  launchDefaults: LaunchOptions
}

export const test = baseTest.extend<
  LaunchDefaults & { launchApp: (options?: LaunchOptions) => Promise<LaunchedApp> },
  { previewServer: PreviewServer }
>({
  launchDefaults: [{}, { option: true }],

  previewServer: [
    async ({ browser }, use) => {
      const server = await startPreviewServer(browser)
      await use(server)
      await server.close()
    },
    { scope: 'worker' },
  ],

  launchApp: async ({ browser, previewServer, launchDefaults }, use) => {
    const apps: LaunchedApp[] = []
    await use(async options => {
      const app = await launchPreviewApp(browser, previewServer, { ...launchDefaults, ...options })
      apps.push(app)
      return app
    })
    const errors = apps.flatMap(app => app.takeErrors())
    await Promise.all(apps.map(app => app.page.context().close()))
    expect(
      errors.filter(error => !error.includes(SIMULATED_WRITE_ERROR)),
      'console errors and crash reports'
    ).toEqual([])
  },
})

/** Only the serious and critical ones. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, without opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await listAxeViolations(page), 'axe violations').toEqual([])
}

/** Excludes the control panel and the screens that are mounted below the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.locator('#phone-screen').getByText(text).filter({ visible: true })
}
