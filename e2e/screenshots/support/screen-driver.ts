import { createI18n } from '@patiyol/mobile/src/i18n/create-i18n'
import type { Language } from '@patiyol/shared'
import { expect, type Locator } from '@playwright/test'
import type { LaunchedApp } from '../../support/launch-app'
import { capturePage } from './capture'
import { listLayoutViolations } from './layout-violations'

const CONTROL_SELECTOR =
  'button, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]'

/** 40 characters, the longest that the forms accept. */
export const LONG_NAME = 'Şehzade Pofuduk Karamel Fındıkkıran Paşa'
export const UNKNOWN_ID = '00000000-0000-4000-8000-00000000ffff'

/** A translation key, or a pattern for text that is the same in both languages. */
type TextQuery = string | RegExp

/** Adds steps that work in either language. */
export async function createScreenDriver<App extends LaunchedApp>(launch: Promise<App>) {
  const app = await launch
  const { page, device } = app
  const language = (await device.getState()).language as Language
  const i18n = createI18n(language)

  function toPattern(query: TextQuery): RegExp {
    if (query instanceof RegExp) return query
    const template: unknown = i18n.getResource(language, 'translation', query)
    if (typeof template !== 'string') throw new Error(`unknown translation key ${query}`)
    const parts = template.split(/\{\{\w+\}\}/).map(part => part.replace(/[^\p{L}\d]/gu, '\\$&'))
    return new RegExp(`^${parts.join('.+').replaceAll('\\ ', '\\s')}$`)
  }

  /** The last match is in the topmost overlay. */
  function findText(query: TextQuery): Locator {
    const pattern = toPattern(query)
    return page
      .getByText(pattern)
      .or(page.getByLabel(pattern))
      .or(page.getByAltText(pattern))
      .filter({ visible: true })
      .last()
  }

  function findControl(query: TextQuery): Locator {
    const pattern = toPattern(query)
    const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true })
    return controls
      .filter({ has: page.getByText(pattern) })
      .or(controls.and(page.getByLabel(pattern)))
  }

  return {
    ...app,
    findControl,
    async pressControls(...queries: TextQuery[]) {
      for (const query of queries) await findControl(query).last().click()
    },
    fillField: (query: TextQuery, value: string) =>
      page.getByRole('textbox', { name: toPattern(query) }).fill(value),
    openPath: (path: string) => device.openDeepLink(`patiyol://${path}`),
    /** Waits for `expectedText` first. A toast is shown only when it holds that text. */
    async captureState(name: string, expectedText: TextQuery) {
      await expect(findText(expectedText), name).toBeVisible()
      const hasToast = await page
        .getByTestId('toast')
        .getByText(toPattern(expectedText))
        .isVisible()
      await capturePage(page, name, hasToast)
      expect.soft(await listLayoutViolations(page), `layout violations in ${name}`).toEqual([])
    },
  }
}
