import { Mutex } from 'async-mutex';
import { startOfMonth } from 'date-fns/startOfMonth';
import { endOfMonth } from 'date-fns/endOfMonth';
import { reaction } from 'mobx';
import { getEarnings } from '../database/earnings';
import { listWidgetLessons } from '../database/widgetLessons';
import { getWidgetRange } from '../documents/buildWidgetEntries';
import { buildWidgetSnapshot } from '../documents/buildWidgetSnapshot';
import { getAccentColor } from '../documents/getAccentColor';
import { toLocalDate } from '../domain/localDate';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { WidgetSnapshot } from '../services/WidgetBridge';
import { CountdownSynchronizer } from './CountdownSynchronizer';
import type { RootStore } from './RootStore';

/** Lets the visible screen run its queries first, and merges a burst of writes into one refresh. */
const REFRESH_DELAY_MS = 300;

/** Keeps the widgets' shared file and the lesson countdown up to date. */
export class WidgetStore {
  private readonly mutex = new Mutex();
  private writtenJson: string | null = null;

  constructor(
    private readonly stores: Pick<
      RootStore,
      'services' | 'database' | 'clock' | 'settings' | 'permissions' | 'lessonTimer'
    >,
  ) {}

  start(): Unsubscribe {
    const { database, clock, settings } = this.stores;
    const unsubscribes = [
      new CountdownSynchronizer(this.stores).start(),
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
  async refreshWidgets(): Promise<void> {
    try {
      const snapshot = await this.loadSnapshot();
      await this.mutex.runExclusive(() => this.writeChangedSnapshot(snapshot));
    } catch (error) {
      console.warn(error);
    }
  }

  private async loadSnapshot(): Promise<WidgetSnapshot> {
    const { services, database, settings } = this.stores;
    const nowMs = services.clock.getNowMs();
    const monthRange = {
      startDate: toLocalDate(startOfMonth(nowMs)),
      endDate: toLocalDate(endOfMonth(nowMs)),
    };
    const { lessons, earnings } = await database.read(async (handle) => ({
      lessons: await listWidgetLessons(handle, getWidgetRange(nowMs)),
      earnings: await getEarnings(handle, { ...monthRange, nowMs }),
    }));
    return buildWidgetSnapshot({
      lessons,
      netAmounts: earnings.currencies.map(({ currencyCode, earned }) => ({
        currencyCode,
        amountMinorUnits: earned.netMinorUnits,
      })),
      nowMs,
      formatters: settings.getFormatters(),
      accentColor: getAccentColor(settings.values.themeName),
    });
  }

  /** iOS limits widget reloads per day, so an unchanged snapshot is not written. */
  private async writeChangedSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    const json = JSON.stringify(snapshot);
    if (json === this.writtenJson) return;
    await this.stores.services.widgetBridge.writeSnapshot(snapshot);
    this.writtenJson = json;
  }
}
