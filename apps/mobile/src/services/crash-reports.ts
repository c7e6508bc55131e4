import { DrizzleQueryError } from 'drizzle-orm'
import type { PlatformAdapters } from '../platform/adapters'

/** A DrizzleQueryError's message lists the bound values, so only its cause leaves the device. */
export function recordError(platform: PlatformAdapters, error: unknown): void {
  platform.crashReporter.recordError(error instanceof DrizzleQueryError ? error.cause : error)
}
