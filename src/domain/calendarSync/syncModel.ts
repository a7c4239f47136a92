import type { CalendarEvent, EventIdentity, EventStatus, TimeSpan } from '../calendarEvent';
import type { MatchableStudent } from '../createStudentMatcher';
import type { EventRule } from '../eventRules';
import type { LessonStatus } from '../lessonStatus';
import type { LocalDate } from '../localDate';

/** The lesson columns that sync writes. */
export interface SyncedLessonFields extends TimeSpan {
  studentId: string;
  localDate: LocalDate;
  status: LessonStatus;
  source: 'calendar' | 'app';
  calendarId: string | null;
  calendarEventId: string | null;
  eventSeriesId: string | null;
  originalStartTimeMs: number | null;
  eventTitle: string | null;
  eventStartTimeMs: number | null;
  eventStatus: EventStatus;
  isLinkedByRule: boolean;
}

export interface SyncLesson extends SyncedLessonFields {
  id: string;
  isConfirmed: boolean;
  /** The tutor recorded a note, draft, status, price, payment or timer. */
  hasRecords: boolean;
}

export interface UnmatchedEventFields extends TimeSpan {
  calendarId: string;
  calendarEventId: string;
  eventSeriesId: string | null;
  originalStartTimeMs: number | null;
  title: string;
  localDate: LocalDate;
  isIgnored: boolean;
}

export interface SyncUnmatchedEvent extends UnmatchedEventFields {
  id: string;
}

export interface MatchingInputs {
  activeStudents: MatchableStudent[];
  rules: EventRule[];
  tutorName: string;
}

/** An event that is absent from this span of these calendars is gone. The end is exclusive. */
export interface ReadCoverage extends TimeSpan {
  calendarIds: string[];
  deselectedCalendarIds: string[];
  deviceCalendarIds: string[];
}

export interface SyncInput extends MatchingInputs {
  events: CalendarEvent[];
  /** null when `events` come from the database and not from the device. */
  coverage: ReadCoverage | null;
  lessons: SyncLesson[];
  unmatchedEvents: SyncUnmatchedEvent[];
  nowMs: number;
}

export interface LinkedEvent extends CalendarEvent {
  occurrenceKey: string;
  studentId: string | null;
  rule: EventRule | null;
}

export interface RowChanges<Fields> {
  inserts: Fields[];
  updates: { id: string; changes: Partial<Fields> }[];
  deletedIds: string[];
}

export interface SyncPlan {
  lessons: RowChanges<SyncedLessonFields>;
  unmatchedEvents: RowChanges<UnmatchedEventFields>;
  updatedRules: EventRule[];
}

type StoredIdentity = Pick<SyncedLessonFields, 'calendarEventId' | 'eventSeriesId' | 'originalStartTimeMs'>;

export function getStoredIdentity(row: StoredIdentity): EventIdentity {
  return {
    id: row.calendarEventId ?? '',
    seriesId: row.eventSeriesId,
    originalStartTimeMs: row.originalStartTimeMs,
  };
}

/** The start of the lesson's event at the last sync. */
export function getEventStartTime(lesson: Pick<SyncLesson, 'eventStartTimeMs' | 'startTimeMs'>): number {
  return lesson.eventStartTimeMs ?? lesson.startTimeMs;
}

export function isConfirmedCancellation({ isConfirmed, status }: SyncLesson): boolean {
  return isConfirmed && status !== 'held';
}

export function isInSpan(timeMs: number, span: TimeSpan | null): boolean {
  return span !== null && timeMs >= span.startTimeMs && timeMs < span.endTimeMs;
}

/** Adds an update of the fields that differ from `row`, if any do. */
export function addRowUpdate<Fields extends object>(
  rowChanges: RowChanges<Fields>,
  row: Fields & { id: string },
  fields: Partial<Fields>,
): void {
  let changes: Partial<Fields> | null = null;
  for (const name in fields) {
    if (fields[name] !== row[name]) changes = { ...(changes ?? {}), [name]: fields[name] } as Partial<Fields>;
  }
  if (changes) rowChanges.updates.push({ id: row.id, changes });
}
