import {
  insertLesson,
  insertNote,
  insertPackage,
  insertPriceRecord,
  insertStudent,
  listRows,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { countStudentRecords, deleteStudent } from './deleteStudent';
import { lessons } from './schema/lessons';
import { packages, priceRecords } from './schema/money';
import { homework, noteErrorTags, notes } from './schema/notes';

async function insertStudentWithHistory(database) {
  const { id: studentId } = await insertStudent(database);
  const { id: packageId } = await insertPackage(database, { studentId });
  await insertPriceRecord(database, { studentId });
  const lesson = await insertLesson(database, {
    studentId,
    packageId,
    start: '2027-01-05T10:00',
    status: 'held',
  });
  await insertNote(database, lesson, { homeworkText: 'Page 12', errorTagIds: ['articles'] });
  await insertLesson(database, { studentId, start: '2027-01-19T10:00' });
  return studentId;
}

test('counts only the records of the given student', async () => {
  const { database } = await createTestContext();
  const studentId = await insertStudentWithHistory(database);
  await insertStudentWithHistory(database);

  const counts = await database.read((handle) => countStudentRecords(handle, { studentId }));

  expect(counts).toEqual({ lessonCount: 2, noteCount: 1, packageCount: 1 });
});

test('deletes the records of the given student and keeps the others', async () => {
  const { database } = await createTestContext();
  const studentId = await insertStudentWithHistory(database);
  await insertStudentWithHistory(database);

  await database.write((handle) => deleteStudent(handle, { studentId }));

  const tables = [lessons, notes, noteErrorTags, homework, packages, priceRecords];
  const rowsByTable = await Promise.all(tables.map((table) => listRows(database, table)));
  expect(rowsByTable.map((rows) => rows.length)).toEqual([2, 1, 1, 1, 1, 1]);
});
