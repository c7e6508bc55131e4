import type { LocationFix } from '@patiyol/shared'

export interface BackgroundTaskHandlers {
  /** Batches can overlap, repeat, or predate the start of tracking. */
  handleLocationFixes(fixes: LocationFix[]): Promise<void>
  handlePeriodicRefresh(): Promise<void>
}

export interface BackgroundTasks {
  /** Must run at module scope of the entry file: a headless launch mounts no view. */
  defineTasks(handlers: BackgroundTaskHandlers): void
  registerPeriodicRefresh(): Promise<void>
}
