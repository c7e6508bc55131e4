import { require as requireWithTsx } from 'tsx/cjs/api'
import type * as TestBackendModule from '../../dev/backend/start-test-backend'

export type TestBackend = TestBackendModule.TestBackend

export function startTestBackend(
  options?: Parameters<typeof TestBackendModule.startTestBackend>[0]
): Promise<TestBackend> {
  // Playwright compiles imports to CommonJS, where the backend's `import.meta` is a syntax error.
  const backendModule = requireWithTsx(
    '../../dev/backend/start-test-backend.ts',
    __filename
  ) as typeof TestBackendModule
  return backendModule.startTestBackend(options)
}
