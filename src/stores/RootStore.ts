import type { Database } from '../database/Database';
import type { Settings } from '../database/schema/settings';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { BackupsStore } from './BackupsStore';
import { CalendarStore } from './CalendarStore';
import { ClockStore } from './ClockStore';
import { CoverPhotoStore } from './CoverPhotoStore';
import { LessonTimerStore } from './LessonTimerStore';
import { NotificationStore } from './NotificationStore';
import { PermissionStore } from './PermissionStore';
import { PurchaseStore } from './PurchaseStore';
import { SettingsStore } from './SettingsStore';
import { ToastStore } from './ToastStore';
import { WidgetStore } from './WidgetStore';

/** Each store receives only the stores that are constructed before it. */
export class RootStore {
  readonly clock: ClockStore;
  readonly settings: SettingsStore;
  readonly permissions: PermissionStore;
  readonly toasts: ToastStore;
  readonly coverPhoto: CoverPhotoStore;
  readonly purchase: PurchaseStore;
  readonly calendar: CalendarStore;
  readonly backups: BackupsStore;
  readonly lessonTimer: LessonTimerStore;
  readonly notifications: NotificationStore;
  readonly widgets: WidgetStore;

  constructor(
    readonly services: Services,
    readonly database: Database,
    initialSettings: Settings,
  ) {
    this.clock = new ClockStore(services);
    this.settings = new SettingsStore(database, services.deviceLocale.getLocaleSettings(), initialSettings);
    this.permissions = new PermissionStore(services.permissions, services.deviceStorage, this.clock);
    this.toasts = new ToastStore(services.haptics, this.settings);
    this.coverPhoto = new CoverPhotoStore(database);
    this.purchase = new PurchaseStore(this);
    this.calendar = new CalendarStore(this);
    this.backups = new BackupsStore(this);
    this.lessonTimer = new LessonTimerStore(this);
    this.notifications = new NotificationStore(this);
    this.widgets = new WidgetStore(this);
  }

  /** Starts every subscription and synchronization job. */
  start(): Unsubscribe {
    const unsubscribes = [
      this.clock,
      this.settings,
      this.permissions,
      this.coverPhoto,
      this.purchase,
      this.calendar,
      this.backups,
      this.lessonTimer,
      this.notifications,
      this.widgets,
    ].map((store) => store.start());
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }
}
