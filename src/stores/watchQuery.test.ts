import { insertStudent } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { waitUntil } from '../../test/waitUntil';
import { students } from '../database/schema/students';
import { watchQuery } from './watchQuery';

async function countStudents(handle) {
  return (await handle.select().from(students)).length;
}

test('reports a new result after a write', async () => {
  const { database } = await createTestContext();
  const onResult = jest.fn();
  const unsubscribe = watchQuery(database, countStudents, onResult);

  await insertStudent(database);

  await waitUntil(() => expect(onResult).toHaveBeenLastCalledWith({ status: 'ready', data: 1 }));
  unsubscribe();
});

test('drops a result that arrives after unsubscribing', async () => {
  const { database } = await createTestContext();
  const onResult = jest.fn();

  watchQuery(database, countStudents, onResult)();
  await database.read(countStudents);

  expect(onResult).not.toHaveBeenCalled();
});
