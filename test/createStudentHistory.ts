import { insertLesson, insertNote, insertStudent } from './builders';
import type { TestContext } from './createTestContext';

/** A student, and a function that adds one of their lessons with an optional note. A lesson defaults to held. */
export async function createStudentHistory({ database }: TestContext, studentOverrides = {}) {
  const student = await insertStudent(database, studentOverrides);

  async function addLesson(start: string, { note = undefined, ...overrides } = {}) {
    const lesson = await insertLesson(database, {
      studentId: student.id,
      start,
      status: 'held',
      ...overrides,
    });
    if (note) await insertNote(database, lesson, note);
    return lesson;
  }

  return { student, addLesson };
}
