import { insertStudent } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { students } from './schema/students';

function listStudentNames(handle) {
  return handle.select({ name: students.name }).from(students);
}

test('increments the revision after a write that changes a row', async () => {
  const { database } = await createTestContext();
  const initialRevision = database.databaseRevision;

  await insertStudent(database);

  expect(database.databaseRevision).toBe(initialRevision + 1);
});

test('keeps the revision after a write that changes no row', async () => {
  const { database } = await createTestContext();
  const initialRevision = database.databaseRevision;

  await database.write((handle) => handle.delete(students));

  expect(database.databaseRevision).toBe(initialRevision);
});

test('rolls back only the failed one of two concurrent writes', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.write(async (handle) => {
      await handle.insert(students).values({ name: 'Ana', language: 'es', createdAtMs: 0 });
      throw new Error('injected failure');
    }),
    insertStudent(database, { name: 'Leo' }),
  ]);

  expect(await database.read(listStudentNames)).toEqual([{ name: 'Leo' }]);
});

test('omits bound parameters from the error of a failed statement', async () => {
  const { database } = await createTestContext();

  const error = await insertStudent(database, { notes: 'private text', name: null }).catch((cause) => cause);

  expect(error.message).toBe('NOT NULL constraint failed: students.name');
});
