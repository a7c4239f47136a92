import { action, makeObservable, observable, reaction } from 'mobx';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { RootStore } from './RootStore';

export class NotificationStore {
  canScheduleExactAlarms = true;

  constructor(
    private readonly stores: Pick<
      RootStore,
      'services' | 'database' | 'clock' | 'settings' | 'permissions' | 'lessonTimer'
    >,
  ) {
    makeObservable(this, { canScheduleExactAlarms: observable });
  }

  start(): Unsubscribe {
    return reaction(
      () => this.stores.clock.isInForeground,
      () =>
        this.stores.services.notifications.canScheduleExactAlarms().then(
          action((canSchedule) => (this.canScheduleExactAlarms = canSchedule)),
          console.warn,
        ),
      { fireImmediately: true },
    );
  }
}
