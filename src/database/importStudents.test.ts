import { listRows } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { StudentLimitError } from '../domain/studentLimit';
import { importStudents } from './importStudents';
import { students } from './schema/students';

function createNewStudents(studentCount: number, isArchived: boolean) {
  return Array.from({ length: studentCount }, (_, index) => ({
    name: `Ana ${index}`,
    language: 'en',
    isArchived,
  }));
}

test('reports progress after each batch', async () => {
  const { database } = await createTestContext();
  const onProgress = jest.fn();

  await database.write((handle) =>
    importStudents(handle, {
      students: createNewStudents(1000, false),
      isUnlocked: true,
      nowMs: 0,
      onProgress,
    }),
  );

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('adds nobody when a later batch fails', async () => {
  const { database } = await createTestContext();
  const newStudents = [...createNewStudents(500, true), ...createNewStudents(6, false)];

  const write = database.write((handle) =>
    importStudents(handle, { students: newStudents, isUnlocked: false, nowMs: 0 }),
  );

  await expect(write).rejects.toThrow(StudentLimitError);
  expect(await listRows(database, students)).toEqual([]);
});
