import type { DatabaseHandle } from './Database';
import { createStudents, type NewStudent } from './students';

const BATCH_STUDENT_COUNT = 500;

interface ImportParameters {
  students: NewStudent[];
  isUnlocked: boolean;
  nowMs: number;
  /** Receives a fraction from 0 to 1 after each batch. */
  onProgress?: (fraction: number) => void;
}

/** All batches share the caller's transaction, so a failure in any of them adds nobody. */
export async function importStudents(
  handle: DatabaseHandle,
  { students, isUnlocked, nowMs, onProgress }: ImportParameters,
): Promise<void> {
  for (let startIndex = 0; startIndex < students.length; startIndex += BATCH_STUDENT_COUNT) {
    const batch = students.slice(startIndex, startIndex + BATCH_STUDENT_COUNT);
    await createStudents(handle, { students: batch, isUnlocked, nowMs });
    onProgress?.((startIndex + batch.length) / students.length);
  }
}
