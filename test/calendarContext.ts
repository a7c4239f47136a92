import { asc, eq } from 'drizzle-orm';
import { TEACHING_CALENDAR_ID } from '../dev/fakes/FakeCalendar';
import { confirmLesson } from '../src/database/confirmLessons';
import { findLinkTarget, saveEventChoice } from '../src/database/eventRules';
import { lessons } from '../src/database/schema/lessons';
import { noteDrafts, notes } from '../src/database/schema/notes';
import { students } from '../src/database/schema/students';
import { listUnmatchedEvents } from '../src/database/unmatchedEvents';
import { MINUTE_MS, toLocalDate } from '../src/domain/localDate';
import { insertNote, insertStudent } from './builders';
import { createTestContext, type TestContextOptions } from './createTestContext';

/** `start` is a local time in ISO 8601. */
export function createSpan(start: string, durationMinutes = 50) {
  const startTimeMs = Date.parse(start);
  return { startTimeMs, endTimeMs: startTimeMs + durationMinutes * MINUTE_MS };
}

export function createEvent(start: string, overrides = {}) {
  return {
    id: 'event',
    calendarId: TEACHING_CALENDAR_ID,
    title: 'Lesson with Lucia',
    ...createSpan(start),
    ...overrides,
  };
}

export function formatStart(timeMs: number) {
  return `${toLocalDate(timeMs)}T${new Date(timeMs).toTimeString().slice(0, 5)}`;
}

/** A test context with the students `lucia` and `tom`, and shorthands for sync tests. */
export async function createCalendarContext(platform = 'ios', options: TestContextOptions = {}) {
  const context = await createTestContext(options);
  const { database, services, stores } = context;
  services.calendar.setState({ platform });
  await insertStudent(database, { id: 'lucia', name: 'Lucía' });
  await insertStudent(database, { id: 'tom', name: 'Tom Becker' });

  async function listLessons() {
    const rows = await database.read((handle) =>
      handle
        .select({ lesson: lessons, noteText: notes.coveredText })
        .from(lessons)
        .leftJoin(notes, eq(notes.lessonId, lessons.id))
        .orderBy(asc(lessons.startTimeMs), asc(lessons.status)),
    );
    return rows.map(({ lesson, noteText }) => ({
      ...lesson,
      noteText,
      start: formatStart(lesson.startTimeMs),
    }));
  }

  function setStatus(lesson, status, isCharged = status === 'held') {
    return database.write((handle) =>
      confirmLesson(handle, { lessonId: lesson.id, status, isCharged, nowMs: 1 }),
    );
  }

  /** Resolves to the lessons after the sync. */
  async function syncLessons() {
    await stores.calendar.syncCalendar();
    return listLessons();
  }

  return {
    ...context,
    fakeCalendar: services.calendar,
    listLessons,
    syncLessons,
    setStatus,
    syncStartTimes: async () => (await syncLessons()).map((lesson) => lesson.start),
    setTime: (time: string) => services.clock.setTime(Date.parse(time)),
    listUnmatched: () =>
      database.read((handle) =>
        listUnmatchedEvents(handle, { startDate: '2000-01-01', endDate: '2099-01-01' }),
      ),
    updateStudent: (id, changes) =>
      database.write((handle) => handle.update(students).set(changes).where(eq(students.id, id))),
    saveDraft: (lesson) =>
      database.write((handle) =>
        handle
          .insert(noteDrafts)
          .values({ lessonId: lesson.id, content: {}, updatedAtMs: 0 })
          .onConflictDoNothing(),
      ),
    async saveNote(lesson, coveredText = 'Past tense') {
      await setStatus(lesson, 'held');
      await insertNote(database, lesson, { coveredText });
    },
    saveChoice: (targetId, scope, studentId) =>
      database.write(async (handle) =>
        saveEventChoice(handle, {
          target: await findLinkTarget(handle, targetId),
          scope,
          studentId,
          nowMs: 0,
        }),
      ),
  };
}
