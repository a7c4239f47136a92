import type { lessons } from '../../src/database/schema/lessons';
import type { packages, priceRecords } from '../../src/database/schema/money';
import type { homework, noteErrorTags, notes } from '../../src/database/schema/notes';
import type { students } from '../../src/database/schema/students';
import { addLocalDays, DAY_MS, MINUTE_MS, toLocalDate, toTimeMs } from '../../src/domain/localDate';
import type { TeachingPlatform } from '../../src/domain/platform';
import { TEACHING_CALENDAR_ID } from '../fakes/FakeCalendar';
import { getSampleTopic } from './sampleNotes';
import type { SampleStudent } from './sampleStudents';

export type SampleLessonRow = typeof lessons.$inferInsert & {
  id: string;
  calendarEventId: string;
  eventTitle: string;
};

export interface SampleRows {
  students: (typeof students.$inferInsert)[];
  priceRecords: (typeof priceRecords.$inferInsert)[];
  packages: (typeof packages.$inferInsert)[];
  lessons: SampleLessonRow[];
  notes: (typeof notes.$inferInsert)[];
  noteErrorTags: (typeof noteErrorTags.$inferInsert)[];
  homework: (typeof homework.$inferInsert)[];
}

const PACKAGE_LESSON_COUNT = 10;
const COMMISSION_BASIS_POINTS: Partial<Record<TeachingPlatform, number>> = {
  preply: 3300,
  italki: 2100,
  verbling: 1500,
};

function formatSampleEventTitle({ name, platform }: SampleStudent): string {
  if (platform === 'preply') return `${name} - Preply lesson`;
  if (platform === 'verbling') return `Verbling lesson with ${name}`;
  return platform === 'italki' ? `italki Lesson: English - ${name}` : `Lesson with ${name}`;
}

/** Creates a lesson that has not been confirmed. */
function createSampleLesson(student: SampleStudent, week: number, nowMs: number): SampleLessonRow {
  const localDate = addLocalDays(toLocalDate(nowMs), student.dayOffset + week * 7);
  const startTimeMs = toTimeMs(localDate, student.startMinuteOfDay);
  return {
    id: `${student.id}-week${week}`,
    studentId: student.id,
    startTimeMs,
    endTimeMs: startTimeMs + student.durationMinutes * MINUTE_MS,
    localDate,
    source: 'calendar',
    calendarId: TEACHING_CALENDAR_ID,
    calendarEventId: `event-${student.id}-week${week}`,
    originalStartTimeMs: startTimeMs,
    eventTitle: formatSampleEventTitle(student),
  };
}

function addNote(rows: SampleRows, lesson: SampleLessonRow, topicIndex: number, nowMs: number): void {
  const { errorTagIds, ...noteTexts } = getSampleTopic(topicIndex);
  const { id: lessonId, studentId, endTimeMs } = lesson;
  const otherNotesText = topicIndex % 5 === 0 ? 'Tired after work. Keep the warm-up short.' : '';
  const { planText } = getSampleTopic(topicIndex + 1);

  rows.notes.push({ ...noteTexts, lessonId, planText, otherNotesText, updatedAtMs: endTimeMs });
  rows.noteErrorTags.push(...errorTagIds.map((errorTagId) => ({ lessonId, errorTagId })));
  if (noteTexts.homeworkText !== '') {
    const isRecent = nowMs - endTimeMs < 24 * DAY_MS;
    rows.homework.push({ lessonId, studentId, doneAtMs: isRecent ? null : endTimeMs + 7 * DAY_MS });
  }
}

function addPackages(
  rows: SampleRows,
  student: SampleStudent,
  heldLessons: SampleLessonRow[],
  remainingCreditCount: number,
): void {
  const packageCount = Math.floor((heldLessons.length + remainingCreditCount) / PACKAGE_LESSON_COUNT);
  const coveredLessons = heldLessons.slice(
    heldLessons.length + remainingCreditCount - packageCount * PACKAGE_LESSON_COUNT,
  );
  const packageShareMinorUnits = student.priceMinorUnits * 0.9;

  coveredLessons.forEach((lesson, lessonIndex) => {
    const packageId = `${student.id}-package${Math.floor(lessonIndex / PACKAGE_LESSON_COUNT)}`;
    Object.assign(lesson, { packageId, packageShareMinorUnits, paidAtMs: null });
    if (lessonIndex % PACKAGE_LESSON_COUNT !== 0) return;
    rows.packages.push({
      id: packageId,
      studentId: student.id,
      lessonCount: PACKAGE_LESSON_COUNT,
      priceMinorUnits: packageShareMinorUnits * PACKAGE_LESSON_COUNT,
      currencyCode: student.currencyCode,
      purchaseDate: lesson.localDate,
      paidAtMs: lesson.startTimeMs,
      createdAtMs: lesson.startTimeMs,
    });
  });
}

function addLessons(rows: SampleRows, student: SampleStudent, nowMs: number): void {
  const heldLessons: SampleLessonRow[] = [];

  for (let week = student.firstWeek; week <= student.lastWeek; week += 1) {
    const lesson = createSampleLesson(student, week, nowMs);
    rows.lessons.push(lesson);
    if (lesson.endTimeMs > nowMs || (student.isLastNoteMissing && week === 0)) continue;

    const topicIndex = student.topicIndex + week;
    const isCancelled = week < -1 && Math.abs(topicIndex) % 17 === 8;
    Object.assign(lesson, {
      status: isCancelled ? 'cancelled' : 'held',
      confirmedAtMs: lesson.endTimeMs,
      isCharged: !isCancelled,
      isNoteResolved: !isCancelled,
    });
    if (isCancelled) continue;
    heldLessons.push(lesson);
    addNote(rows, lesson, topicIndex, nowMs);
  }

  if (student.platform === 'private') {
    const paidLessons = heldLessons.slice(0, heldLessons.length - (student.unpaidLessonCount ?? 0));
    for (const lesson of paidLessons) lesson.paidAtMs = lesson.endTimeMs;
  }
  if (student.remainingCreditCount !== undefined)
    addPackages(rows, student, heldLessons, student.remainingCreditCount);
}

export function createSampleRows(sampleStudents: SampleStudent[], nowMs: number): SampleRows {
  const rows: SampleRows = {
    students: [],
    priceRecords: [],
    packages: [],
    lessons: [],
    notes: [],
    noteErrorTags: [],
    homework: [],
  };

  for (const student of sampleStudents) {
    const { id, name, language, level, goal, meetingUrl, platform, priceMinorUnits, currencyCode } = student;
    const createdAtMs = createSampleLesson(student, student.firstWeek, nowMs).startTimeMs;
    const archivedAtMs = student.isArchived
      ? createSampleLesson(student, student.lastWeek, nowMs).endTimeMs
      : null;

    rows.students.push({ id, name, language, level, goal, meetingUrl, createdAtMs, archivedAtMs });
    rows.priceRecords.push({
      studentId: id,
      platform,
      priceMinorUnits,
      currencyCode,
      commissionBasisPoints: COMMISSION_BASIS_POINTS[platform] ?? 0,
    });
    addLessons(rows, student, nowMs);
  }
  // Search orders notes by row id, which is the order of writing.
  rows.notes.sort((first, second) => first.updatedAtMs - second.updatedAtMs);
  return rows;
}
