import type { TimeSpan } from '../calendarEvent';
import { DAY_MS, toLocalDate } from '../localDate';
import { hasSameTitle } from './pairLessons';
import {
  addRowUpdate,
  getEventStartTime,
  isConfirmedCancellation,
  isInSpan,
  type LinkedEvent,
  type RowChanges,
  type SyncedLessonFields,
  type SyncInput,
  type SyncLesson,
} from './syncModel';

/** Phones drop old events, so the absence of one that ended longer ago than this means nothing. */
const MAX_REMOVABLE_AGE_MS = 7 * DAY_MS;

export interface EventPair {
  event: LinkedEvent;
  lesson: SyncLesson | undefined;
}

type LessonChanges = RowChanges<SyncedLessonFields>;

function isHistorical({ endTimeMs }: TimeSpan, nowMs: number): boolean {
  return endTimeMs < nowMs - MAX_REMOVABLE_AGE_MS;
}

/** Returns null when the event is not, or is no longer, a lesson. */
function selectStudentId(
  { event, lesson }: EventPair,
  activeStudentIds: Set<string>,
  nowMs: number,
): string | null {
  if (!lesson) return event.studentId;
  if (lesson.hasRecords) return lesson.studentId;
  if (lesson.source === 'app')
    return hasSameTitle(lesson, event) ? lesson.studentId : (event.studentId ?? lesson.studentId);
  if (event.rule) return event.rule.studentId === lesson.studentId ? lesson.studentId : event.studentId;
  if (lesson.isLinkedByRule) return event.studentId;
  if (!activeStudentIds.has(lesson.studentId) && hasSameTitle(lesson, event)) return lesson.studentId;
  return event.studentId ?? (isHistorical(event, nowMs) ? lesson.studentId : null);
}

function getLessonFields({ event, lesson }: EventPair, studentId: string): SyncedLessonFields {
  const confirmedLesson = lesson?.isConfirmed ? lesson : null;
  const { startTimeMs, endTimeMs } = confirmedLesson ?? event;
  return {
    studentId,
    startTimeMs,
    endTimeMs,
    localDate: confirmedLesson?.localDate ?? toLocalDate(startTimeMs),
    status: confirmedLesson?.status ?? (event.isCancelled ? 'cancelled' : 'scheduled'),
    // An app lesson that had no event is from now on rescheduled in the calendar that provides one.
    source: lesson?.calendarEventId ? lesson.source : 'calendar',
    calendarId: event.calendarId,
    calendarEventId: event.id,
    eventSeriesId: event.seriesId,
    originalStartTimeMs:
      event.seriesId === null ? (lesson?.originalStartTimeMs ?? null) : event.originalStartTimeMs,
    eventTitle: event.title,
    eventStartTimeMs: event.startTimeMs === startTimeMs ? null : event.startTimeMs,
    eventStatus: event.isCancelled ? 'cancelled' : 'active',
    isLinkedByRule: event.rule !== null,
  };
}

/** The events that already give a student a lesson at a start time. */
class OccupiedSlots {
  private readonly pairsByStart = new Map<number, (EventPair & { studentId: string })[]>();

  addPair({ event, lesson }: EventPair, studentId: string, startTimeMs: number): void {
    const pairs = this.pairsByStart.get(startTimeMs) ?? [];
    pairs.push({ event, lesson, studentId });
    this.pairsByStart.set(startTimeMs, pairs);
  }

  isDuplicate(event: LinkedEvent, studentId: string): boolean {
    const pairs = this.pairsByStart.get(event.startTimeMs);
    if (!pairs) return false;
    return pairs.some((pair) => {
      const isRebooking =
        pair.lesson && isConfirmedCancellation(pair.lesson) && pair.event.calendarId === event.calendarId;
      return pair.studentId === studentId && pair.event.isCancelled === event.isCancelled && !isRebooking;
    });
  }
}

/** A held lesson keeps its slot even when its own event has moved out of the read. */
function hasHeldLesson(lessons: SyncLesson[], { studentId, startTimeMs }: SyncedLessonFields): boolean {
  return lessons.some(
    (lesson) =>
      lesson.startTimeMs === startTimeMs && lesson.studentId === studentId && lesson.status === 'held',
  );
}

/** An account resync replaces a calendar's id. The lessons that were relinked reveal the new one. */
function findReplacedCalendarIds(
  pairs: EventPair[],
  deviceCalendarIds: string[],
): Map<string | null, string> {
  const replacedIds = new Map<string | null, string>();
  for (const { event, lesson } of pairs) {
    if (lesson?.calendarId && !deviceCalendarIds.includes(lesson.calendarId))
      replacedIds.set(lesson.calendarId, event.calendarId);
  }
  return replacedIds;
}

function planUnpairedLessons(
  changes: LessonChanges,
  pairs: EventPair[],
  { lessons, coverage, nowMs }: SyncInput,
): void {
  if (!coverage) return;
  const pairedLessons = new Set(pairs.map((pair) => pair.lesson));
  const replacedCalendarIds = findReplacedCalendarIds(pairs, coverage.deviceCalendarIds);

  for (const lesson of lessons) {
    if (pairedLessons.has(lesson) || lesson.calendarId === null || isHistorical(lesson, nowMs)) continue;
    const calendarId = replacedCalendarIds.get(lesson.calendarId) ?? lesson.calendarId;
    const isFuture = lesson.startTimeMs > nowMs;
    const isGone = coverage.calendarIds.includes(calendarId) && isInSpan(getEventStartTime(lesson), coverage);
    const isDeselected =
      isFuture && lesson.source === 'calendar' && coverage.deselectedCalendarIds.includes(calendarId);

    if (!lesson.hasRecords && (isGone || isDeselected)) {
      changes.deletedIds.push(lesson.id);
    } else if (isGone) {
      const status = isFuture && !lesson.isConfirmed ? 'cancelled' : lesson.status;
      // A cancelled event keeps that status, which makes a later event in its slot a new booking.
      const eventStatus = lesson.eventStatus === 'cancelled' ? 'cancelled' : 'missing';
      addRowUpdate(changes, lesson, { calendarId, status, eventStatus });
    } else {
      addRowUpdate(changes, lesson, { calendarId });
    }
  }
}

/** `studentlessEvents` are the events that have no lesson because they are unmatched or ignored. */
export function planLessonChanges(
  pairs: EventPair[],
  input: SyncInput,
): { changes: LessonChanges; studentlessEvents: Set<LinkedEvent> } {
  const changes: LessonChanges = { inserts: [], updates: [], deletedIds: [] };
  const studentlessEvents = new Set<LinkedEvent>();
  const activeStudentIds = new Set(input.activeStudents.map((student) => student.id));
  const occupiedSlots = new OccupiedSlots();
  // Of two lessons in one slot, the earlier one in this order is kept.
  const orderedPairs = [
    ...pairs.filter(({ lesson }) => lesson?.hasRecords),
    ...pairs.filter(({ lesson }) => lesson && !lesson.hasRecords),
    ...pairs.filter(({ lesson }) => !lesson),
  ];

  for (const pair of orderedPairs) {
    const { event, lesson } = pair;
    const studentId = selectStudentId(pair, activeStudentIds, input.nowMs);
    if (studentId === null) studentlessEvents.add(event);
    const isProtected = lesson && (lesson.hasRecords || isHistorical(event, input.nowMs));
    if (studentId === null || (!isProtected && occupiedSlots.isDuplicate(event, studentId))) {
      if (lesson) changes.deletedIds.push(lesson.id);
      // Without its lesson, the event can match another student or none.
      if (lesson && studentId !== null) orderedPairs.push({ event, lesson: undefined });
      continue;
    }

    const fields = getLessonFields(pair, studentId);
    occupiedSlots.addPair(pair, studentId, fields.startTimeMs);
    if (fields.eventStartTimeMs !== null) occupiedSlots.addPair(pair, studentId, fields.eventStartTimeMs);
    if (lesson) addRowUpdate(changes, lesson, fields);
    else if (!hasHeldLesson(input.lessons, fields)) changes.inserts.push(fields);
  }

  planUnpairedLessons(changes, pairs, input);
  return { changes, studentlessEvents };
}
