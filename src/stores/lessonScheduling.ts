import {
  deleteLessons,
  insertAppLessons,
  listLinkedEventIds,
  listUnbookedSpans,
  moveLessons,
  type NewAppLesson,
} from '../database/appLessons';
import type { CalendarEvent, TimeSpan } from '../domain/calendarEvent';
import { getEventStartTime, type SyncLesson } from '../domain/calendarSync/syncModel';
import type { EventReference } from '../services/Calendar';
import type { RootStore } from './RootStore';

type SchedulingStores = Pick<RootStore, 'services' | 'database' | 'calendar'>;
type RollbackStep = () => Promise<unknown>;

export interface NewLessons {
  studentId: string;
  eventTitle: string;
  /** Sorted by start. */
  spans: TimeSpan[];
  /** null keeps the lessons only in the app. */
  calendarId: string | null;
}

/** The calendar has no transactions, so a failed operation reverts its completed steps one by one. */
function runWithRollback<Result>(
  stores: SchedulingStores,
  operation: (rollbackSteps: RollbackStep[]) => Promise<Result>,
): Promise<Result> {
  return stores.calendar.runCalendarWrite(async () => {
    const rollbackSteps: RollbackStep[] = [];
    try {
      return await operation(rollbackSteps);
    } catch (error) {
      for (const runStep of rollbackSteps) await runStep().catch(console.warn);
      throw error;
    }
  });
}

function findEventReference(lesson: SyncLesson): EventReference | null {
  const { calendarEventId: id, calendarId, eventStatus } = lesson;
  if (id === null || calendarId === null || eventStatus === 'missing') return null;
  return { id, calendarId, startTimeMs: getEventStartTime(lesson) };
}

/** Lists the events that an earlier attempt left behind when its rollback failed too. */
async function listLeftoverEvents(
  { database, services }: SchedulingStores,
  { calendarId, eventTitle, spans }: NewLessons & { calendarId: string },
): Promise<CalendarEvent[]> {
  const querySpan = { startTimeMs: spans[0]?.startTimeMs ?? 0, endTimeMs: spans.at(-1)?.endTimeMs ?? 0 };
  const events = (await services.calendar.listEvents({ ...querySpan, calendarIds: [calendarId] })).filter(
    (event) => event.title === eventTitle && !event.isCancelled && event.seriesId === null,
  );
  const linkedIds = await database.read((handle) =>
    listLinkedEventIds(handle, { eventIds: events.map((event) => event.id) }),
  );
  return events.filter((event) => !linkedIds.includes(event.id));
}

// A series is written as single events, because expo-calendar gives an Android series with an end date no duration.
async function createEvents(
  stores: SchedulingStores,
  request: NewLessons & { calendarId: string },
  rollbackSteps: RollbackStep[],
): Promise<NewAppLesson[]> {
  const { calendar } = stores.services;
  const { calendarId, eventTitle: title, spans } = request;
  const leftoverEvents = await listLeftoverEvents(stores, request);
  const newLessons: NewAppLesson[] = [];

  for (const span of spans) {
    const leftoverEvent = leftoverEvents.find((event) => event.startTimeMs === span.startTimeMs);
    const id = leftoverEvent?.id ?? (await calendar.createEvent({ ...span, calendarId, title }));
    if (!leftoverEvent)
      rollbackSteps.push(() => calendar.deleteEvent({ id, calendarId, startTimeMs: span.startTimeMs }));
    newLessons.push({ ...span, calendarId, calendarEventId: id, eventTitle: title });
  }
  return newLessons;
}

/** Skips each start at which the student already has a lesson. Resolves to the number of lessons added. */
export function addLessons(stores: SchedulingStores, request: NewLessons): Promise<number> {
  const { studentId, calendarId } = request;
  return runWithRollback(stores, async (rollbackSteps) => {
    const spans = await stores.database.read((handle) => listUnbookedSpans(handle, request));
    if (spans.length === 0) return 0;
    const newLessons =
      calendarId === null
        ? spans
        : await createEvents(stores, { ...request, calendarId, spans }, rollbackSteps);
    await stores.database.write((handle) => insertAppLessons(handle, { studentId, newLessons }));
    return newLessons.length;
  });
}

/** Moves each lesson, and its event, to the span with the same index. */
export function rescheduleLessons(
  stores: SchedulingStores,
  lessons: SyncLesson[],
  spans: TimeSpan[],
): Promise<void> {
  const { calendar } = stores.services;
  return runWithRollback(stores, async (rollbackSteps) => {
    const moves: { lessonId: string; span: TimeSpan; isEventMoved: boolean }[] = [];
    for (const [index, lesson] of lessons.entries()) {
      const span = spans[index] as TimeSpan;
      const reference = findEventReference(lesson);
      const isEventMoved = reference !== null && (await calendar.moveEvent(reference, span));
      if (isEventMoved)
        rollbackSteps.push(() => calendar.moveEvent({ ...reference, startTimeMs: span.startTimeMs }, lesson));
      moves.push({ lessonId: lesson.id, span, isEventMoved });
    }
    await stores.database.write((handle) => moveLessons(handle, { moves }));
  });
}

/** Deletes the events first, because sync would recreate a lesson whose event remains. A retry completes a failed call. */
export function removeLessons(stores: SchedulingStores, lessons: SyncLesson[]): Promise<void> {
  const { calendar, clock } = stores.services;
  return stores.calendar.runCalendarWrite(async () => {
    // Latest first, so that after a failure the lesson from which the tutor retries still exists.
    for (const lesson of [...lessons].reverse()) {
      const reference = findEventReference(lesson);
      if (reference) await calendar.deleteEvent(reference);
    }
    const lessonIds = lessons.map((lesson) => lesson.id);
    await stores.database.write((handle) => deleteLessons(handle, { lessonIds, nowMs: clock.getNowMs() }));
  });
}
