import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK = 'check-inbox'
/** The least that either system allows. They run the task when they see fit. */
const INTERVAL_MINUTES = 15

export const defineBackgroundCheck = (check: () => Promise<void>) =>
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )

export const startBackgroundCheck = () =>
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })

export const stopBackgroundCheck = () => unregisterTaskAsync(TASK)
