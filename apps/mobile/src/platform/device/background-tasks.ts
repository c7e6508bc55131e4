import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import type { LocationObject } from 'expo-location'
import { defineTask } from 'expo-task-manager'
import type { BackgroundTasks } from '../background-tasks'
import { LOCATION_TASK_NAME, toLocationFix } from './location'

const REFRESH_TASK_NAME = 'periodic-refresh'
const REFRESH_INTERVAL_MINUTES = 6 * 60

export const backgroundTasks: BackgroundTasks = {
  defineTasks({ handleLocationFixes, handlePeriodicRefresh }) {
    defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
      // A lost signal arrives as an error without locations, and the walk must continue.
      if (data?.locations?.length) await handleLocationFixes(data.locations.map(toLocationFix))
    })
    defineTask(REFRESH_TASK_NAME, () =>
      handlePeriodicRefresh().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed
      )
    )
  },
  registerPeriodicRefresh: () =>
    registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES }),
}
