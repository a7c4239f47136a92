import { eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { TeachingPlatform } from '../domain/platform';
import { countAvailableStudentSlots, StudentLimitError } from '../domain/studentLimit';
import type { DatabaseHandle } from './Database';
import { RANDOM_ID } from './schema/columns';
import { students, type Student } from './schema/students';

/** The columns that the tutor edits. */
export type StudentProfile = Pick<
  Student,
  'name' | 'matchKeys' | 'language' | 'level' | 'goal' | 'meetingUrl' | 'notes'
>;

export interface NewStudent extends Partial<StudentProfile> {
  name: Student['name'];
  language: Student['language'];
  isArchived?: boolean;
  /** Applies from the student's first lesson. */
  price?: {
    platform: TeachingPlatform;
    priceMinorUnits: number | null;
    currencyCode: string;
    commissionBasisPoints: number;
  };
}

export interface StudentName extends Pick<Student, 'id' | 'name' | 'matchKeys'> {
  isArchived: boolean;
}

export function countActiveStudents(handle: DatabaseHandle): Promise<number> {
  return handle.$count(students, isNull(students.archivedAtMs));
}

export async function findStudent(
  handle: DatabaseHandle,
  { studentId }: { studentId: string },
): Promise<Student | null> {
  return (await handle.select().from(students).where(eq(students.id, studentId)).get()) ?? null;
}

/** Includes archived students. The order is unspecified. */
export function listStudentNames(handle: DatabaseHandle): Promise<StudentName[]> {
  return handle
    .select({
      id: students.id,
      name: students.name,
      matchKeys: students.matchKeys,
      isArchived: isNotNull(students.archivedAtMs).mapWith(Boolean),
    })
    .from(students);
}

async function assertStudentSlots(
  handle: DatabaseHandle,
  { requestedCount, isUnlocked }: { requestedCount: number; isUnlocked: boolean },
): Promise<void> {
  const activeStudentCount = await countActiveStudents(handle);
  const availableSlotCount = countAvailableStudentSlots({ activeStudentCount, isUnlocked });
  if (requestedCount > availableSlotCount) throw new StudentLimitError(requestedCount, availableSlotCount);
}

// RETURNING does not guarantee row order, so the ids that price records refer to are generated before the insert.
async function generateIds(handle: DatabaseHandle, idCount: number): Promise<string[]> {
  const placeholders = JSON.stringify(Array(idCount).fill(0));
  const rows = await handle.values<[string]>(sql`select ${RANDOM_ID} from json_each(${placeholders})`);
  return rows.map(([id]) => id);
}

/**
 * Returns the ids in the order of `students`. Throws StudentLimitError, and creates nothing, when the active
 * ones exceed the free limit.
 */
export async function createStudents(
  handle: DatabaseHandle,
  {
    students: newStudents,
    isUnlocked,
    nowMs,
  }: { students: NewStudent[]; isUnlocked: boolean; nowMs: number },
): Promise<string[]> {
  const requestedCount = newStudents.filter((student) => !student.isArchived).length;
  await assertStudentSlots(handle, { requestedCount, isUnlocked });

  const studentIds = await generateIds(handle, newStudents.length);
  // One JSON parameter replaces thousands of bound values, which drizzle is slow to build without a JIT.
  const rows = JSON.stringify(newStudents.map((student, index) => ({ ...student, id: studentIds[index] })));
  await handle.run(sql`
    insert into students
      (id, name, language, level, match_keys, goal, meeting_url, notes, created_at_ms, archived_at_ms)
    select value ->> 'id', value ->> 'name', value ->> 'language', value ->> 'level',
      coalesce(value -> 'matchKeys', '[]'), coalesce(value ->> 'goal', ''),
      coalesce(value ->> 'meetingUrl', ''), coalesce(value ->> 'notes', ''),
      ${nowMs}, iif(value ->> 'isArchived', ${nowMs}, null)
    from json_each(${rows})`);
  await handle.run(sql`
    insert into price_records
      (id, student_id, platform, price_minor_units, currency_code, commission_basis_points)
    select ${RANDOM_ID}, value ->> 'id', value ->> '$.price.platform', value ->> '$.price.priceMinorUnits',
      value ->> '$.price.currencyCode', value ->> '$.price.commissionBasisPoints'
    from json_each(${rows}) where value ->> 'price' is not null`);
  return studentIds;
}

export async function updateStudentProfile(
  handle: DatabaseHandle,
  { studentId, profile }: { studentId: string; profile: StudentProfile },
): Promise<void> {
  await handle.update(students).set(profile).where(eq(students.id, studentId));
}

/** Returns the row as it was before. Throws StudentLimitError when unarchiving exceeds the free limit. */
export async function setStudentArchived(
  handle: DatabaseHandle,
  parameters: { studentId: string; isArchived: boolean; isUnlocked: boolean; nowMs: number },
): Promise<Student> {
  const { studentId, isArchived, isUnlocked, nowMs } = parameters;
  const student = await findStudent(handle, { studentId });
  if (!student) throw new Error(`student with id ${studentId} does not exist`);
  if ((student.archivedAtMs !== null) === isArchived) return student;
  if (!isArchived) await assertStudentSlots(handle, { requestedCount: 1, isUnlocked });
  await writeArchivedTime(handle, { id: studentId, archivedAtMs: isArchived ? nowMs : null });
  return student;
}

/** Does not check the free limit, so that Undo works with more than five active students after a restore. */
export async function writeArchivedTime(
  handle: DatabaseHandle,
  { id, archivedAtMs }: Pick<Student, 'id' | 'archivedAtMs'>,
): Promise<void> {
  await handle.update(students).set({ archivedAtMs }).where(eq(students.id, id));
}

export async function recordMessageOpened(
  handle: DatabaseHandle,
  { studentId, nowMs }: { studentId: string; nowMs: number },
): Promise<void> {
  await handle.update(students).set({ messageOpenedAtMs: nowMs }).where(eq(students.id, studentId));
}
