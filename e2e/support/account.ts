import { getSession } from '@patiyol/mobile/src/services/account/session'
import { updateSettings } from '@patiyol/mobile/src/services/settings/settings'
import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { signInWithMailedCode } from '../../dev/fakes/node/sign-in'
import { startTestBackend, type TestBackend } from './backend'
import { test as baseTest } from './fixtures'
import type { LaunchedApp, LaunchOptions } from './launch-app'

export { expect, expectAccessible, getVisibleText } from './fixtures'

interface UserOptions extends LaunchOptions {
  email?: string
  /** Defaults to `allowed`, so the app registers its position. */
  nearbyAlerts?: 'allowed' | 'declined'
}

export interface LaunchedUser extends LaunchedApp {
  /** `token` is the app's own session, for `backend.sendRequest`. */
  user: { email: string; token: string }
}

interface AccountFixtures {
  /** The real backend, empty at the start of each test. */
  backend: TestBackend
  launchGuest: (options?: LaunchOptions) => Promise<LaunchedApp>
  launchUser: (options?: UserOptions) => Promise<LaunchedUser>
}

export const test = baseTest.extend<AccountFixtures, { workerBackend: TestBackend }>({
  workerBackend: [
    // Playwright reads a fixture's dependencies from this pattern, so it is required even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const backend = await startTestBackend()
      await use(backend)
      await backend.stop()
    },
    { scope: 'worker' },
  ],

  backend: async ({ workerBackend }, use) => {
    await workerBackend.clearData()
    await use(workerBackend)
  },

  launchGuest: ({ backend, launchApp }, use) =>
    use(options => launchApp({ apiUrl: backend.url, ...options })),

  launchUser: ({ backend, launchGuest }, use) =>
    use(
      async ({
        email = `${randomUUID()}@example.com`,
        nearbyAlerts = 'allowed',
        ...options
      } = {}) => {
        const user = { email, token: '' }
        const app = await launchGuest({
          ...options,
          async seed(context, seeded) {
            await signInWithMailedCode(context, backend, email)
            await updateSettings(context, { nearbyAlerts })
            user.token = (await getSession(context))!.token
            await options.seed?.(context, seeded)
          },
        })
        return { ...app, user }
      }
    ),
})

/** Fills in the open sign-in screen, in English. Pass a null `alertsAnswer` when the app does not ask. */
export async function completeSignIn(
  page: Page,
  backend: TestBackend,
  email = `${randomUUID()}@example.com`,
  alertsAnswer: 'Allow nearby alerts' | 'Not now' | null = 'Not now'
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await page.getByRole('button', { name: 'Send code' }).click()
  const codeField = page.getByRole('textbox', { name: '6-digit code' })
  await codeField.waitFor()
  await codeField.fill(backend.getSignInCode(email))
  if (alertsAnswer) await page.getByRole('button', { name: alertsAnswer }).click()
}
