import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { PlannedNotification } from '../../src/domain/notification';
import type { NotificationLabels, NotificationPress, Notifications } from '../../src/services/Notifications';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeDependencies } from './FakeDependencies';

/** Keeps iOS's limit by default: a request beyond it evicts the pending notification with the latest trigger. */
export class FakeNotifications implements Notifications {
  readonly state = observable(
    {
      pendingNotifications: [] as PlannedNotification[],
      displayedNotifications: [] as PlannedNotification[],
      canScheduleExactAlarms: true,
    },
    undefined,
    { deep: false },
  );
  pendingLimit = 64;
  labels: NotificationLabels | null = null;
  exactAlarmSettingsOpenCount = 0;
  private pressListener: ((press: NotificationPress) => void) | null = null;
  private readonly queuedPresses: NotificationPress[] = [];

  constructor(private readonly dependencies: FakeDependencies) {
    makeObservable(this, { labels: observableRef });
    dependencies.clock.subscribeToTicks(() => this.deliverDueNotifications());
  }

  async setLabels(labels: NotificationLabels): Promise<void> {
    runInAction(() => (this.labels = labels));
  }

  async listPendingNotifications(): Promise<PlannedNotification[]> {
    return this.state.pendingNotifications;
  }

  async listDisplayedNotifications(): Promise<PlannedNotification[]> {
    return this.state.displayedNotifications;
  }

  async scheduleNotification(notification: PlannedNotification): Promise<void> {
    if (notification.triggerTimeMs <= this.dependencies.clock.getNowMs())
      throw new Error("'trigger.timestamp' date must be in the future.");
    this.setState({
      pendingNotifications: this.state.pendingNotifications
        .filter(({ id }) => id !== notification.id)
        .concat(notification)
        .sort((first, second) => first.triggerTimeMs - second.triggerTimeMs)
        .slice(0, this.pendingLimit),
    });
  }

  async cancelPendingNotifications(notificationIds: string[]): Promise<void> {
    this.setState({
      pendingNotifications: omitNotifications(this.state.pendingNotifications, notificationIds),
    });
  }

  async dismissDisplayedNotifications(notificationIds: string[]): Promise<void> {
    this.setState({
      displayedNotifications: omitNotifications(this.state.displayedNotifications, notificationIds),
    });
  }

  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe {
    this.pressListener = listener;
    this.queuedPresses.splice(0).forEach((press) => listener(press));
    return () => {
      this.pressListener = null;
    };
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.state.canScheduleExactAlarms;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  setCanScheduleExactAlarms(canScheduleExactAlarms: boolean): void {
    this.setState({ canScheduleExactAlarms });
  }

  /** Without a listener, this is the press that launches the app. */
  pressNotification(
    { id, url }: Pick<PlannedNotification, 'id' | 'url'>,
    action: NotificationPress['action'] = 'open',
  ): void {
    void this.dismissDisplayedNotifications([id]);
    if (this.pressListener) this.pressListener({ url, action });
    else this.queuedPresses.push({ url, action });
  }

  private setState(changes: Partial<FakeNotifications['state']>): void {
    runInAction(() => Object.assign(this.state, changes));
  }

  private deliverDueNotifications(): void {
    const { clock, permissions } = this.dependencies;
    const { pendingNotifications, displayedNotifications } = this.state;
    const dueNotifications = pendingNotifications.filter(
      ({ triggerTimeMs }) => triggerTimeMs <= clock.getNowMs(),
    );
    if (dueNotifications.length === 0) return;

    const dueIds = dueNotifications.map(({ id }) => id);
    this.setState({ pendingNotifications: omitNotifications(pendingNotifications, dueIds) });
    if (permissions.state.notifications !== 'granted') return;
    this.setState({
      displayedNotifications: [...omitNotifications(displayedNotifications, dueIds), ...dueNotifications],
    });
  }
}

function omitNotifications(notifications: PlannedNotification[], ids: string[]): PlannedNotification[] {
  return notifications.filter(({ id }) => !ids.includes(id));
}
