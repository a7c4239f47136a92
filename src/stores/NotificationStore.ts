import { Mutex } from 'async-mutex';
import { makeObservable, observable, reaction, runInAction } from 'mobx';
import { getNotificationPlan } from '../database/notificationPlan';
import { formatNotifications } from '../documents/formatNotifications';
import { diffNotifications } from '../domain/notification';
import type { Unsubscribe } from '../services/Unsubscribe';
import { reactToDataChanges } from './reactToDataChanges';
import type { RootStore } from './RootStore';

/** Keeps the system's pending and displayed notifications equal to the plan. */
export class NotificationStore {
  canScheduleExactAlarms = true;
  private readonly mutex = new Mutex();

  constructor(
    private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock' | 'settings' | 'permissions'>,
  ) {
    makeObservable(this, { canScheduleExactAlarms: observable });
  }

  start(): Unsubscribe {
    const unsubscribes = [
      reactToDataChanges(this.stores, () => this.syncNotifications()),
      reaction(
        () => this.stores.permissions.statuses.notifications,
        (_, previousStatus) => previousStatus !== null && this.syncNotifications(),
      ),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  /** Never rejects. The next call retries whatever failed, because it compares with the system's own lists. */
  async syncNotifications(): Promise<void> {
    try {
      await this.mutex.runExclusive(() => this.applyPlan());
    } catch (error) {
      if (!this.stores.database.isClosed) console.warn(error);
    }
  }

  private async applyPlan(): Promise<void> {
    const { services, database, settings } = this.stores;
    const { notifications } = services;
    const nowMs = services.clock.getNowMs();
    const plan = await database.read((handle) =>
      getNotificationPlan(handle, {
        preferences: settings.values,
        pendingLimit: notifications.pendingLimit,
        nowMs,
      }),
    );
    const isGranted = (await services.permissions.getStatus('notifications')) === 'granted';
    const { idsToCancel, idsToDismiss, notificationsToSchedule } = diffNotifications({
      pendingNotifications: await notifications.listPendingNotifications(),
      displayedNotifications: await notifications.listDisplayedNotifications(),
      plannedNotifications: isGranted ? formatNotifications(plan, settings.getFormatters()) : [],
      elapsedIds: plan.elapsedIds,
      nowMs,
    });

    await notifications.setLabels({
      channelNames: settings.translate('notifications.channels', { returnObjects: true }),
      markHeldAction: settings.translate('notifications.markHeld'),
    });
    const canScheduleExactAlarms = await notifications.canScheduleExactAlarms();
    runInAction(() => (this.canScheduleExactAlarms = canScheduleExactAlarms));

    // Cancel first, so that the pending count never exceeds the platform's limit.
    await notifications.cancelPendingNotifications(idsToCancel);
    await notifications.dismissDisplayedNotifications(idsToDismiss);
    for (const notification of notificationsToSchedule) {
      // A trigger time can pass during this loop, and its rejection must not skip the later notifications.
      await notifications.scheduleNotification(notification).catch(console.warn);
    }
  }
}
