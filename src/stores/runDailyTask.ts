import type { Services } from '../services/Services';
import { acquireRootStore } from './acquireRootStore';

/** The background task. It uses the running app's stores when there are any, and opens the database otherwise. */
export async function runDailyTask(services: Services): Promise<void> {
  const { rootStore, releaseRootStore } = await acquireRootStore(services);
  try {
    await rootStore.permissions.refreshStatuses();
    await rootStore.calendar.syncCalendar();
    await rootStore.notifications.syncNotifications();
    await rootStore.widgets.refreshWidgets();
    // Last, because it takes longest and the system can end the task at any time.
    await rootStore.backups.runDailyBackup();
  } finally {
    await releaseRootStore();
  }
}
