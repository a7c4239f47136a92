import { Mutex } from 'async-mutex';
import { reaction } from 'mobx';
import { listWidgetLessons } from '../database/widgetLessons';
import { getWidgetRange } from '../documents/buildWidgetEntries';
import { buildWidgetSnapshot } from '../documents/buildWidgetSnapshot';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AccentColor } from '../services/WidgetBridge';
import { getTheme } from '../ui/theme/themes';
import type { RootStore } from './RootStore';

/** Lets the visible screen run its queries first, and merges a burst of writes into one refresh. */
const REFRESH_DELAY_MS = 300;

/** Keeps the widgets' shared file up to date. */
export class WidgetStore {
  private readonly mutex = new Mutex();
  private writtenJson: string | null = null;

  constructor(
    private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock' | 'settings' | 'lessonTimer'>,
  ) {}

  start(): Unsubscribe {
    const { database, clock, settings } = this.stores;
    const unsubscribes = [
      reaction(
        () => [database.databaseRevision, clock.todayDate, settings.values],
        () => this.refreshWidgets(),
        { delay: REFRESH_DELAY_MS },
      ),
      // Not delayed, because timers stop in the background.
      reaction(
        () => clock.isInForeground,
        () => this.refreshWidgets(),
        { fireImmediately: true },
      ),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  /** Writes the snapshot if it has changed. Never rejects; the next call retries a failed write. */
  refreshWidgets(): Promise<void> {
    return this.mutex.runExclusive(() => this.writeChangedSnapshot()).catch(console.warn);
  }

  private getAccentColor(): AccentColor {
    const { themeName } = this.stores.settings.values;
    return { light: getTheme(themeName, false).colors.accent, dark: getTheme(themeName, true).colors.accent };
  }

  private async writeChangedSnapshot(): Promise<void> {
    const { services, database, settings } = this.stores;
    const nowMs = services.clock.getNowMs();
    const snapshot = buildWidgetSnapshot({
      lessons: await database.read((handle) => listWidgetLessons(handle, getWidgetRange(nowMs))),
      netAmounts: [],
      nowMs,
      formatters: settings.getFormatters(),
      accentColor: this.getAccentColor(),
    });

    // iOS limits widget reloads per day, so an unchanged snapshot is not written.
    const json = JSON.stringify(snapshot);
    if (json === this.writtenJson) return;
    await services.widgetBridge.writeSnapshot(snapshot);
    this.writtenJson = json;
  }
}
