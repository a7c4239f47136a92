import { makeObservable, observableRef, runInAction } from 'mobx';
import type { CalendarEvent, TimeSpan } from '../../src/domain/calendarEvent';
import type { DeviceCalendar } from '../../src/domain/calendarSelection';
import { addLocalDays, DAY_MS, getMinuteOfDay, toLocalDate, toTimeMs } from '../../src/domain/localDate';
import type { Calendar, EventQuery, EventReference, NewCalendarEvent } from '../../src/services/Calendar';
import type { FakeDependencies } from './FakeDependencies';
import { toCalendarEvent, type CalendarPlatform, type FakeOccurrence } from './fakeOccurrences';

export const TEACHING_CALENDAR_ID = 'teaching';
export const PERSONAL_CALENDAR_ID = 'personal';
const HOLIDAYS_CALENDAR_ID = 'holidays';

const MAX_IOS_QUERY_MS = 4 * 365 * DAY_MS;

const CALENDARS: DeviceCalendar[] = [
  { id: TEACHING_CALENDAR_ID, title: 'Teaching', sourceName: 'Google', color: '#2E8B6F', isWritable: true },
  { id: PERSONAL_CALENDAR_ID, title: 'Personal', sourceName: 'iCloud', color: '#4A7FD4', isWritable: true },
  { id: HOLIDAYS_CALENDAR_ID, title: 'Holidays', sourceName: 'Google', color: '#C9783A', isWritable: false },
].map((calendar) => ({ ...calendar, isVisible: true }));

/** Arrays are replaced and not mutated, which keeps observable proxies out of the benchmarks. */
class FakeCalendarState {
  platform: CalendarPlatform = 'ios';
  calendars = CALENDARS;
  events: FakeOccurrence[] = [];
  shouldFailReads = false;
  createdEventCount = 0;

  constructor() {
    makeObservable(this, {
      platform: observableRef,
      calendars: observableRef,
      events: observableRef,
      shouldFailReads: observableRef,
      createdEventCount: observableRef,
    });
  }
}

export class FakeCalendar implements Calendar {
  readonly state = new FakeCalendarState();
  /** Whether iOS gives a detached occurrence a new id, which depends on the account type. */
  doesIosReplaceDetachedIds = true;

  constructor(private readonly dependencies: FakeDependencies) {}

  async listCalendars(): Promise<DeviceCalendar[]> {
    this.assertPermission();
    const isIos = this.state.platform === 'ios';
    return this.state.calendars.map((calendar) => ({ ...calendar, isVisible: isIos || calendar.isVisible }));
  }

  async listEvents({ calendarIds, startTimeMs, endTimeMs }: EventQuery): Promise<CalendarEvent[]> {
    const calendars = await this.listCalendars();
    const { platform, events, shouldFailReads } = this.state;
    if (shouldFailReads) throw new Error('listEvents failed because shouldFailReads is true');
    const visibleIds = calendars
      .filter(({ id, isVisible }) => isVisible && calendarIds.includes(id))
      .map(({ id }) => id);
    const queryEndTimeMs =
      platform === 'ios' ? Math.min(endTimeMs, startTimeMs + MAX_IOS_QUERY_MS) : endTimeMs;
    return events
      .filter(
        (event) =>
          visibleIds.includes(event.calendarId) &&
          event.endTimeMs >= startTimeMs &&
          event.startTimeMs <= queryEndTimeMs,
      )
      .map((event) => toCalendarEvent(event, platform, this.doesIosReplaceDetachedIds));
  }

  async createEvent(event: NewCalendarEvent): Promise<string> {
    this.assertWritable(event.calendarId);
    const id = this.createId();
    this.addEvent({ ...event, id });
    return id;
  }

  async moveEvent(reference: EventReference, { startTimeMs, endTimeMs }: TimeSpan): Promise<boolean> {
    if (!(await this.hasEvent(reference))) return false;
    this.assertWritable(reference.calendarId);
    this.editEvent(reference.id, { startTimeMs, endTimeMs });
    return true;
  }

  async deleteEvent(reference: EventReference): Promise<void> {
    if (!(await this.hasEvent(reference))) return;
    this.assertWritable(reference.calendarId);
    this.removeEvent(reference.id);
  }

  // The methods below act as the calendar app or the account sync does.

  setState(changes: Partial<FakeCalendarState>): void {
    runInAction(() => Object.assign(this.state, changes));
  }

  createId(): string {
    this.setState({ createdEventCount: this.state.createdEventCount + 1 });
    return `created-${this.state.createdEventCount}`;
  }

  addEvent(event: FakeOccurrence): void {
    this.setState({ events: this.state.events.concat(event) });
  }

  /** The occurrences get the ids `${id}-0`, `${id}-1` and so on. */
  addWeeklySeries(firstEvent: FakeOccurrence, occurrenceCount: number): void {
    for (let weekIndex = 0; weekIndex < occurrenceCount; weekIndex += 1) {
      const date = addLocalDays(toLocalDate(firstEvent.startTimeMs), weekIndex * 7);
      const startTimeMs = toTimeMs(date, getMinuteOfDay(firstEvent.startTimeMs));
      this.addEvent({
        ...firstEvent,
        id: `${firstEvent.id}-${weekIndex}`,
        startTimeMs,
        endTimeMs: startTimeMs + firstEvent.endTimeMs - firstEvent.startTimeMs,
        series: { id: firstEvent.id, originalStartTimeMs: startTimeMs, isDetached: false },
      });
    }
  }

  /** Detaches an occurrence of a series. */
  editEvent(id: string, changes: Partial<FakeOccurrence>): void {
    this.mapEvents((event) =>
      event.id === id
        ? { ...event, ...changes, series: event.series && { ...event.series, isDetached: true } }
        : event,
    );
  }

  /** Moves every occurrence that is not detached. */
  shiftSeries(seriesId: string, offsetMs: number): void {
    this.mapEvents((event) => {
      if (event.series?.id !== seriesId || event.series.isDetached) return event;
      const startTimeMs = event.startTimeMs + offsetMs;
      const series = { ...event.series, originalStartTimeMs: startTimeMs };
      return { ...event, startTimeMs, endTimeMs: event.endTimeMs + offsetMs, series };
    });
  }

  removeEvent(id: string): void {
    this.setState({ events: this.state.events.filter((event) => event.id !== id) });
  }

  dropEventsBefore(timeMs: number): void {
    this.setState({ events: this.state.events.filter((event) => event.endTimeMs >= timeMs) });
  }

  /** Has an effect only on Android. */
  setCalendarVisibility(calendarId: string, isVisible: boolean): void {
    this.setState({
      calendars: this.state.calendars.map((calendar) =>
        calendar.id === calendarId ? { ...calendar, isVisible } : calendar,
      ),
    });
  }

  /** Replaces every calendar and event id, as a full account resync does. */
  replaceAllIds(): void {
    const replaceId = (id: string): string => `new-${id}`;
    this.setState({
      calendars: this.state.calendars.map((calendar) => ({ ...calendar, id: replaceId(calendar.id) })),
    });
    this.mapEvents((event) => ({
      ...event,
      id: replaceId(event.id),
      calendarId: replaceId(event.calendarId),
      series: event.series && { ...event.series, id: replaceId(event.series.id) },
    }));
  }

  private mapEvents(mapEvent: (event: FakeOccurrence) => FakeOccurrence): void {
    this.setState({ events: this.state.events.map(mapEvent) });
  }

  private async hasEvent({ id, calendarId, startTimeMs }: EventReference): Promise<boolean> {
    const events = await this.listEvents({ calendarIds: [calendarId], startTimeMs, endTimeMs: startTimeMs });
    return events.some((event) => event.id === id);
  }

  private assertPermission(): void {
    const status = this.dependencies.permissions.state.calendar;
    if (status !== 'granted') throw new Error(`calendar permission is "${status}"`);
  }

  private assertWritable(calendarId: string): void {
    this.assertPermission();
    if (!this.state.calendars.some(({ id, isWritable }) => id === calendarId && isWritable))
      throw new Error(`calendarId "${calendarId}" is not a writable calendar`);
  }
}
