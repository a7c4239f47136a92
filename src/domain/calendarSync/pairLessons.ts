import { getOccurrenceKey, removeCancelledPrefix } from '../calendarEvent';
import { indexByKey } from '../indexByKey';
import { DAY_MS, toLocalDate } from '../localDate';
import {
  getEventStartTime,
  getStoredIdentity,
  isConfirmedCancellation,
  isInSpan,
  type LinkedEvent,
  type ReadCoverage,
  type SyncInput,
  type SyncLesson,
} from './syncModel';

/** Half a week, so that an occurrence of a shifted series pairs with the lesson of its own week. */
const MAX_SERIES_SHIFT_MS = 3.5 * DAY_MS;
const MAX_DETACHED_MOVE_MS = 14 * DAY_MS;

interface PairingPass {
  getLessonKey: (lesson: SyncLesson) => string | number | null;
  getEventKey: (event: LinkedEvent) => string | number | null;
  isPair: (lesson: SyncLesson, event: LinkedEvent, coverage: ReadCoverage | null) => boolean;
}

export function hasSameTitle({ eventTitle }: SyncLesson, { title }: LinkedEvent): boolean {
  return (
    eventTitle === title ||
    (eventTitle !== null && removeCancelledPrefix(eventTitle) === removeCancelledPrefix(title))
  );
}

function hasSameSubject(lesson: SyncLesson, event: LinkedEvent): boolean {
  return lesson.studentId === event.studentId || hasSameTitle(lesson, event);
}

function hasSameStart(lesson: SyncLesson, event: LinkedEvent): boolean {
  return getEventStartTime(lesson) === event.startTimeMs;
}

/** Whether the lesson's own event was reused for another lesson, so that its records must stay behind. */
function isEventReused(lesson: SyncLesson, event: LinkedEvent, nowMs: number): boolean {
  if (!lesson.hasRecords) return false;
  const isMoved = !hasSameStart(lesson, event);
  if (lesson.status === 'held')
    return (
      isMoved &&
      event.startTimeMs > nowMs &&
      lesson.startTimeMs < nowMs &&
      toLocalDate(event.startTimeMs) > lesson.localDate
    );
  return (isMoved && lesson.isConfirmed) || (event.studentId !== null && !hasSameSubject(lesson, event));
}

/** Whether an event with another id is a new booking in the slot of a cancelled lesson. */
function isNewBooking(lesson: SyncLesson, event: LinkedEvent): boolean {
  if (event.isCancelled) return false;
  if (lesson.eventStatus === 'cancelled') return true;
  return (
    lesson.eventStatus === 'missing' &&
    isConfirmedCancellation(lesson) &&
    lesson.calendarId === event.calendarId
  );
}

const BY_OCCURRENCE: Omit<PairingPass, 'isPair'> = {
  getLessonKey: (lesson) => getOccurrenceKey(getStoredIdentity(lesson)),
  getEventKey: (event) => event.occurrenceKey,
};
const BY_START: Omit<PairingPass, 'isPair'> = {
  getLessonKey: getEventStartTime,
  getEventKey: (event) => event.startTimeMs,
};

/** From the strongest evidence to the weakest. */
const PAIRING_PASSES: PairingPass[] = [
  // Unchanged.
  {
    ...BY_OCCURRENCE,
    isPair: (lesson, event) =>
      lesson.eventStatus !== 'missing' && hasSameStart(lesson, event) && hasSameSubject(lesson, event),
  },
  // Moved or reinstated.
  { ...BY_OCCURRENCE, isPair: hasSameSubject },
  // Renamed.
  {
    ...BY_OCCURRENCE,
    isPair: (lesson, event) => lesson.eventStatus !== 'missing' && hasSameStart(lesson, event),
  },
  // Detached with a new id on iOS, from a slot that the read shows to be vacated.
  {
    getLessonKey: (lesson) => (lesson.eventSeriesId === null ? null : lesson.originalStartTimeMs),
    getEventKey: (event) => (event.isDetached ? event.originalStartTimeMs : null),
    isPair: (lesson, event, coverage) =>
      lesson.eventStatus === 'active' &&
      isInSpan(getEventStartTime(lesson), coverage) &&
      hasSameSubject(lesson, event),
  },
  // The id changed. A slot can hold a cancelled and an active event, so equal statuses pair first.
  {
    ...BY_START,
    isPair: (lesson, event) =>
      lesson.eventStatus === (event.isCancelled ? 'cancelled' : 'active') && hasSameSubject(lesson, event),
  },
  { ...BY_START, isPair: (lesson, event) => hasSameSubject(lesson, event) && !isNewBooking(lesson, event) },
];

/** Lists the possible pairs within a series, nearest first, for occurrences whose original start is unknown or changed. */
function listSeriesCandidates(
  lessons: SyncLesson[],
  events: LinkedEvent[],
): { lesson: SyncLesson; event: LinkedEvent; distanceMs: number }[] {
  const lessonsBySeries = indexByKey(lessons, (lesson) => lesson.eventSeriesId);
  const candidates = events
    .filter((event) => event.seriesId !== null && (!event.isDetached || event.originalStartTimeMs === null))
    .flatMap((event) =>
      (lessonsBySeries.get(event.seriesId) ?? []).map((lesson) => ({
        lesson,
        event,
        distanceMs: Math.abs(getEventStartTime(lesson) - event.startTimeMs),
      })),
    );
  return candidates
    .filter(({ lesson, event, distanceMs }) => distanceMs === 0 || hasSameSubject(lesson, event))
    .filter(
      ({ event, distanceMs }) =>
        distanceMs <= (event.isDetached ? MAX_DETACHED_MOVE_MS : MAX_SERIES_SHIFT_MS),
    )
    .sort((first, second) => first.distanceMs - second.distanceMs);
}

/** Finds the stored lesson of each event. The result has the indexes of `events`. */
export function pairLessons(
  events: LinkedEvent[],
  { lessons, coverage, nowMs }: Pick<SyncInput, 'lessons' | 'coverage' | 'nowMs'>,
): (SyncLesson | undefined)[] {
  const unpairedEvents = new Set(events);
  const unpairedLessons = new Set(lessons);
  const lessonsByEvent = new Map<LinkedEvent, SyncLesson>();

  function addPair(lesson: SyncLesson, event: LinkedEvent): void {
    if (!unpairedLessons.has(lesson) || !unpairedEvents.has(event) || isEventReused(lesson, event, nowMs))
      return;
    unpairedLessons.delete(lesson);
    unpairedEvents.delete(event);
    lessonsByEvent.set(event, lesson);
  }

  for (const { getLessonKey, getEventKey, isPair } of PAIRING_PASSES) {
    const lessonsByKey = indexByKey([...unpairedLessons], getLessonKey);
    lessonsByKey.delete(null);
    for (const event of unpairedEvents) {
      for (const lesson of lessonsByKey.get(getEventKey(event)) ?? [])
        if (isPair(lesson, event, coverage)) addPair(lesson, event);
    }
  }

  const vacatedLessons = [...unpairedLessons].filter(
    (lesson) =>
      lesson.eventStatus !== 'missing' &&
      lesson.originalStartTimeMs !== null &&
      isInSpan(getEventStartTime(lesson), coverage),
  );
  const pairedEventsByStart = indexByKey([...lessonsByEvent.keys()], (event) => event.startTimeMs);
  // A duplicate has no lesson of its own, and must not take that of a deleted occurrence.
  const distinctEvents = [...unpairedEvents].filter(
    (event) =>
      !pairedEventsByStart
        .get(event.startTimeMs)
        ?.some((other) => other.studentId === event.studentId && other.isCancelled === event.isCancelled),
  );
  for (const { lesson, event } of listSeriesCandidates(vacatedLessons, distinctEvents))
    addPair(lesson, event);

  return events.map((event) => lessonsByEvent.get(event));
}
