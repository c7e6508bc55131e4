import { sharedPointSchema, type SharedPoint } from '@patiyol/shared'
import type { Locator, Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { DEFAULT_POSITION, offsetPosition } from '../../dev/fakes/routes'
import type { TestBackend } from './backend'

export const MAP_URL = 'patiyol://map'

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true })
}

/** Creates a point from a new account, at an offset from the default position. */
export async function publishPoint(
  backend: TestBackend,
  [eastM, northM]: [number, number],
  fields: object
): Promise<SharedPoint> {
  const token = await backend.signIn(`${randomUUID()}@example.com`)
  const body = { id: randomUUID(), ...offsetPosition(DEFAULT_POSITION, eastM, northM), ...fields }
  return sharedPointSchema.parse((await backend.sendRequest('POST /points', { token, body })).body)
}
