import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTasks } from '../services/BackgroundTasks';

const DAILY_TASK_NAME = 'daily-maintenance';
/** Half a day, because the system delays each run and a longer interval would skip some dates. */
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

export const nativeBackgroundTasks: BackgroundTasks = {
  registerDailyTask(task) {
    defineTask(DAILY_TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(error);
        return BackgroundTaskResult.Failed;
      }
    });
    return registerTaskAsync(DAILY_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
