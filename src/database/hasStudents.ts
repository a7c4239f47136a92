import type { DatabaseHandle } from './Database';
import { students } from './schema/students';

/** Counts archived students too. Every lesson, note and payment belongs to a student. */
export async function hasStudents(handle: DatabaseHandle): Promise<boolean> {
  return (await handle.select({ id: students.id }).from(students).limit(1)).length > 0;
}
