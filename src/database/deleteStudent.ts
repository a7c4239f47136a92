import { eq, sql } from 'drizzle-orm';
import type { DatabaseHandle } from './Database';
import { lessons } from './schema/lessons';
import { packages } from './schema/money';
import { notes } from './schema/notes';
import { students } from './schema/students';

export interface StudentRecordCounts {
  lessonCount: number;
  noteCount: number;
  packageCount: number;
}

/** Counts the rows that `deleteStudent` removes with the student. */
export async function countStudentRecords(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<StudentRecordCounts> {
  return {
    lessonCount: await handle.$count(lessons, eq(lessons.studentId, studentId)),
    noteCount: await handle.$count(
      notes,
      sql`${notes.lessonId} in (select id from lessons where student_id = ${studentId})`,
    ),
    packageCount: await handle.$count(packages, eq(packages.studentId, studentId)),
  };
}

/** Foreign keys cascade to the student's lessons, notes, homework, prices and packages. */
export async function deleteStudent(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<void> {
  await handle.delete(students).where(eq(students.id, studentId));
}
