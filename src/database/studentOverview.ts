import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { MINUTE_MS, toLocalDate, type LocalDate } from '../domain/localDate';
import type { DatabaseHandle } from './Database';
import { matchEffectivePrice } from './effectivePrice';
import { listPackageBalances, type PackageBalance } from './packageBalances';
import { lessons } from './schema/lessons';
import { priceRecords, type PriceRecord } from './schema/money';
import { notes } from './schema/notes';
import { students, type Student } from './schema/students';

export interface StudentWithPrice {
  student: Student;
  /** The record in force today. */
  price: PriceRecord | null;
}

export interface StudentOverview extends StudentWithPrice {
  packageBalance: PackageBalance | undefined;
  /** The date of the first lesson, or of the student's creation if that is earlier. */
  startDate: LocalDate;
  heldLessonCount: number;
  /** Cancellations and no-shows that have started. */
  missedLessonCount: number;
  taughtMinutes: number;
  /** The latest held lesson that has a note. */
  latestNoteLessonId: string | null;
}

export async function findStudentWithPrice(
  handle: DatabaseHandle,
  { studentId, todayDate }: { studentId: string; todayDate: LocalDate },
): Promise<StudentWithPrice | null> {
  const row = await handle
    .select({ student: students, price: priceRecords })
    .from(students)
    .leftJoin(priceRecords, matchEffectivePrice(studentId, todayDate))
    .where(eq(students.id, studentId))
    .get();
  return row ?? null;
}

export async function findStudentOverview(
  handle: DatabaseHandle,
  { studentId, nowMs }: { studentId: string; nowMs: number },
): Promise<StudentOverview | null> {
  const row = await findStudentWithPrice(handle, { studentId, todayDate: toLocalDate(nowMs) });
  if (!row) return null;

  const isHeld = eq(lessons.status, 'held');
  const hasStarted = and(eq(lessons.studentId, studentId), lte(lessons.startTimeMs, nowMs));
  const totals = await handle
    .select({
      firstStartTimeMs: sql<number | null>`min(start_time_ms)`,
      heldLessonCount: sql<number>`count(*) filter (where ${isHeld})`,
      missedLessonCount: sql<number>`count(*) filter (where status in ('cancelled', 'noShow'))`,
      taughtMs: sql<number>`total(end_time_ms - start_time_ms) filter (where ${isHeld})`,
    })
    .from(lessons)
    .where(hasStarted)
    .get();
  const latestNote = await handle
    .select({ lessonId: notes.lessonId })
    .from(lessons)
    .innerJoin(notes, eq(notes.lessonId, lessons.id))
    .where(and(hasStarted, isHeld))
    .orderBy(desc(lessons.startTimeMs))
    .limit(1)
    .get();
  const [packageBalance] = await listPackageBalances(handle, { studentIds: [studentId] });

  return {
    ...row,
    packageBalance,
    startDate: toLocalDate(Math.min(row.student.createdAtMs, totals?.firstStartTimeMs ?? Infinity)),
    heldLessonCount: totals?.heldLessonCount ?? 0,
    missedLessonCount: totals?.missedLessonCount ?? 0,
    taughtMinutes: Math.round((totals?.taughtMs ?? 0) / MINUTE_MS),
    latestNoteLessonId: latestNote?.lessonId ?? null,
  };
}
