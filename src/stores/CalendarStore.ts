import { Mutex } from 'async-mutex';
import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { listCalendarChoices, saveCalendarChoices } from '../database/calendarChoices';
import {
  findSyncState,
  getSyncTrigger,
  saveCalendarSync,
  type CalendarRead,
  type SyncTrigger,
} from '../database/calendarSync';
import type { CalendarEvent } from '../domain/calendarEvent';
import { isCalendarSelected, listReadableCalendars, type DeviceCalendar } from '../domain/calendarSelection';
import { getReadRange, toTimeSpan } from '../domain/calendarSync/readRange';
import { MINUTE_MS, toLocalDate, type DateRange, type LocalDate } from '../domain/localDate';
import type { Unsubscribe } from '../services/Unsubscribe';
import { readCalendar } from './readCalendar';
import type { RootStore } from './RootStore';
import { watchQuery } from './watchQuery';

/** Neither platform reports calendar changes, so the app reads again at this interval. */
const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

function listIds(calendars: DeviceCalendar[]): string[] {
  return calendars.map((calendar) => calendar.id);
}

export class CalendarStore {
  /** Observable. A denied permission is not a failure. */
  hasSyncFailed = false;
  private readonly mutex = new Mutex();
  private queuedSync: Promise<void> | null = null;
  private syncedTriggerJson = '';
  private visibleEndDate: LocalDate | null = null;
  private readEndDate: LocalDate | null = null;
  private isStopped = false;

  constructor(private readonly stores: Pick<RootStore, 'services' | 'database' | 'clock' | 'permissions'>) {
    makeObservable(this, { hasSyncFailed: observableRef });
  }

  start(): Unsubscribe {
    const { clock, database, permissions } = this.stores;
    this.isStopped = false;
    const disposeReaction = reaction(
      () =>
        clock.isInForeground &&
        `${Math.floor(clock.minuteStartMs / SYNC_INTERVAL_MS)} ${permissions.statuses.calendar}`,
      (foregroundState) => foregroundState && this.syncCalendar(),
    );
    const stopWatching = watchQuery(database, getSyncTrigger, ({ data: trigger }) => {
      if (trigger && JSON.stringify(trigger) !== this.syncedTriggerJson) void this.syncCalendar();
    });
    return () => {
      this.isStopped = true;
      disposeReaction();
      stopWatching();
    };
  }

  /** Never rejects. Resolves after a sync that began after this call. */
  syncCalendar(): Promise<void> {
    this.queuedSync ??= this.mutex.runExclusive(async () => {
      this.queuedSync = null;
      try {
        await this.runSync();
      } catch (error) {
        this.reportSyncFailure(error);
      }
    });
    return this.queuedSync;
  }

  /** Extends sync to the end of `range`. null ends the extension. */
  setVisibleRange(range: DateRange | null): void {
    this.visibleEndDate = range?.endDate ?? null;
    if (range && (this.readEndDate === null || range.endDate > this.readEndDate)) void this.syncCalendar();
  }

  /** Returns the timed events of the selected calendars. Rejects without the calendar permission. */
  async readEvents(range: DateRange): Promise<CalendarEvent[]> {
    const { services, database } = this.stores;
    const calendars = listReadableCalendars(
      await services.calendar.listCalendars(),
      await database.read(listCalendarChoices),
    );
    return readCalendar(services.calendar, listIds(calendars), range);
  }

  async setCalendarSelected(calendarId: string, isSelected: boolean): Promise<void> {
    const calendars = await this.stores.services.calendar.listCalendars();
    await this.stores.database.write(async (handle) => {
      const previousChoices = await listCalendarChoices(handle);
      const choices = calendars.map((calendar) => ({
        calendarId: calendar.id,
        title: calendar.title,
        sourceName: calendar.sourceName,
        isSelected: calendar.id === calendarId ? isSelected : isCalendarSelected(calendar, previousChoices),
      }));
      await saveCalendarChoices(handle, { choices });
    });
  }

  /** Runs an operation that changes both events and lessons, which a sync must not see half done, and then syncs. */
  async runCalendarWrite<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await this.mutex.runExclusive(operation);
    } finally {
      void this.syncCalendar();
    }
  }

  private async runSync(): Promise<void> {
    const { database, services } = this.stores;
    while (!this.isStopped) {
      const trigger = await database.read(getSyncTrigger);
      let hasReadFailed = false;
      const read = await this.readDevice(trigger).catch((error: unknown) => {
        hasReadFailed = true;
        this.reportSyncFailure(error);
        return null;
      });
      const nowMs = services.clock.getNowMs();
      const isSaved = await database.write(async (handle) => {
        const syncedTrigger = await saveCalendarSync(handle, { trigger, read, nowMs });
        // This is set before the commit refreshes the trigger query, so that a sync does not trigger another.
        this.syncedTriggerJson = JSON.stringify(syncedTrigger);
        return syncedTrigger !== null;
      });
      if (isSaved) return this.setHasSyncFailed(hasReadFailed);
    }
  }

  /** Resolves to null without the calendar permission. */
  private async readDevice({ trackingStartDate }: SyncTrigger): Promise<CalendarRead | null> {
    const { database, services } = this.stores;
    if ((await services.permissions.getStatus('calendar')) !== 'granted') return null;
    const calendars = await services.calendar.listCalendars();
    const choices = await database.read(listCalendarChoices);
    const calendarIds = listIds(listReadableCalendars(calendars, choices));
    const range = getReadRange({
      previousRead: await database.read(findSyncState),
      calendarIds,
      trackingStartDate,
      todayDate: toLocalDate(services.clock.getNowMs()),
      visibleEndDate: this.visibleEndDate,
    });
    const events = await readCalendar(services.calendar, calendarIds, range);
    this.readEndDate = range.endDate;

    const deselectedCalendarIds = listIds(
      calendars.filter((calendar) => !isCalendarSelected(calendar, choices)),
    );
    return {
      events,
      coverage: {
        ...toTimeSpan(range),
        calendarIds,
        deselectedCalendarIds,
        deviceCalendarIds: listIds(calendars),
      },
    };
  }

  private reportSyncFailure(error: unknown): void {
    if (this.stores.database.isClosed) return;
    console.warn(error);
    this.setHasSyncFailed(true);
  }

  private setHasSyncFailed(hasSyncFailed: boolean): void {
    runInAction(() => {
      this.hasSyncFailed = hasSyncFailed;
    });
  }
}
