import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { addLocalDays, toLocalDate, type LocalDate } from '../domain/localDate';
import { getRiskCategory, type RiskCategory } from '../domain/studentRisk';
import { LATEST_BOOKING_DATE } from './bookedLessons';
import type { DatabaseHandle } from './Database';
import { students } from './schema/students';

export interface RiskParameters {
  nowMs: number;
  thresholdDays: number;
}

export interface LapsedStudent {
  id: string;
  name: string;
  category: RiskCategory;
  lastLessonDate: LocalDate;
  heldLessonCount: number;
  snoozedUntilMs: number | null;
  messageOpenedAtMs: number | null;
}

/** Active students whose latest booking is over `thresholdDays` old. The most recent lapse comes first. */
export async function listLapsedStudents(
  handle: DatabaseHandle,
  { nowMs, thresholdDays }: RiskParameters,
): Promise<LapsedStudent[]> {
  const cutoffDate = addLocalDays(toLocalDate(nowMs), -thresholdDays);
  const rows = await handle
    .select({
      id: students.id,
      name: students.name,
      lastLessonDate: sql<LocalDate>`${LATEST_BOOKING_DATE}`,
      heldLessonCount: sql<number>`(
        select count(*) from lessons held where held.student_id = students.id and held.status = 'held'
      )`,
      snoozedUntilMs: students.snoozedUntilMs,
      messageOpenedAtMs: students.messageOpenedAtMs,
    })
    .from(students)
    .where(and(isNull(students.archivedAtMs), lt(LATEST_BOOKING_DATE, cutoffDate)))
    .orderBy(desc(LATEST_BOOKING_DATE), students.name);

  return rows
    .filter((row) => row.heldLessonCount > 0)
    .map((row) => ({ ...row, category: getRiskCategory(row, nowMs) }));
}

export async function listAtRiskStudentIds(
  handle: DatabaseHandle,
  parameters: RiskParameters,
): Promise<string[]> {
  const lapsedStudents = await listLapsedStudents(handle, parameters);
  return lapsedStudents.filter(({ category }) => category === 'atRisk').map(({ id }) => id);
}

export async function countAtRiskStudents(
  handle: DatabaseHandle,
  parameters: RiskParameters,
): Promise<number> {
  return (await listAtRiskStudentIds(handle, parameters)).length;
}

/** null ends the snooze. */
export async function setStudentSnooze(
  handle: DatabaseHandle,
  { studentId, snoozedUntilMs }: { studentId: string; snoozedUntilMs: number | null },
): Promise<void> {
  await handle.update(students).set({ snoozedUntilMs }).where(eq(students.id, studentId));
}
