import { screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertNote, insertPriceRecord, insertStudent, listRows } from '../../../test/builders';
import {
  createScreenTestContext,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { priceRecords } from '../../database/schema/money';
import { countActiveStudents } from '../../database/students';
import { navigationRef } from '../../navigation/navigationRef';

let context;
let studentId;

beforeEach(async () => {
  context = await createScreenTestContext();
  studentId = (await insertStudent(context.database)).id;
});

async function insertHeldLesson(date, note) {
  const lesson = await insertLesson(context.database, { studentId, start: `${date}T10:00`, status: 'held' });
  await insertNote(context.database, lesson, note);
  return lesson;
}

async function insertActiveStudents(studentCount) {
  for (let index = 0; index < studentCount; index += 1) await insertStudent(context.database);
}

test('opens the note of a past lesson', async () => {
  const lesson = await insertHeldLesson('2027-01-05', { coveredText: 'Irregular verbs' });
  await renderApp(context, 'StudentDetail', { studentId });

  await pressButton(/Irregular verbs/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'NoteEditor',
    params: { lessonId: lesson.id },
  });
});

test('opens the briefing of the next lesson', async () => {
  const lesson = await insertLesson(context.database, { studentId, start: '2027-01-19T10:00' });
  await renderApp(context, 'StudentDetail', { studentId });

  await pressButton(/Next lesson/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Briefing',
    params: { lessonId: lesson.id },
  });
});

test('moves ticked homework to Done', async () => {
  await insertHeldLesson('2027-01-05', { homeworkText: 'Page 12' });
  await renderApp(context, 'StudentDetail', { studentId });
  await pressByRole('tab', 'Homework');

  await pressByRole('checkbox', /Page 12/);

  expect(await screen.findByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

test('shows an error that became rarer as falling', async () => {
  for (const day of [1, 2]) await insertHeldLesson(`2027-01-0${day}`, { errorTagIds: ['articles'] });
  for (const day of [3, 4, 5, 6]) await insertHeldLesson(`2027-01-0${day}`, {});

  await renderApp(context, 'StudentDetail', { studentId, tab: 'errors' });

  expect(await screen.findByText('Falling')).toBeOnTheScreen();
});

test('shows an ended lesson that is still scheduled as to confirm', async () => {
  await insertLesson(context.database, { studentId, start: '2027-01-05T10:00' });

  await renderApp(context, 'StudentDetail', { studentId });

  expect(await screen.findByRole('button', { name: 'To confirm' })).toBeOnTheScreen();
});

test('lists an error that stopped apart from the chart', async () => {
  await insertHeldLesson('2027-01-01', { errorTagIds: ['articles'] });
  for (const day of [2, 3, 4, 5, 6]) await insertHeldLesson(`2027-01-0${day}`, {});

  await renderApp(context, 'StudentDetail', { studentId, tab: 'errors' });

  expect(await screen.findByRole('heading', { name: 'No longer coming up' })).toBeOnTheScreen();
});

test('applies the first price of a platform student from the first lesson', async () => {
  await insertPriceRecord(context.database, { studentId, platform: 'preply', priceMinorUnits: null });
  await insertHeldLesson('2027-01-05', {});
  await renderApp(context, 'StudentDetail', { studentId });

  await pressButton('Set a price');
  await typeText('Price per lesson', '25');
  await pressButton('Save');

  await screen.findByText(/€25 a lesson/);
  expect(await listRows(context.database, priceRecords)).toMatchObject([
    { platform: 'preply', priceMinorUnits: 2500, effectiveFromDate: null },
  ]);
});

test('opens what the student owes', async () => {
  await insertPriceRecord(context.database, { studentId, platform: 'private', priceMinorUnits: 3000 });
  await insertHeldLesson('2027-01-05', {});
  await renderApp(context, 'StudentDetail', { studentId });

  await pressButton('Owes €30.00');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'StudentUnpaid', params: { studentId } });
});

test('undoes archiving even with more than five active students', async () => {
  await insertActiveStudents(6);
  await renderApp(context, 'StudentDetail', { studentId });
  await pressButton('More actions');
  await pressButton(/^Archive/);
  await screen.findByRole('button', { name: 'Unarchive' });

  await pressButton('Undo');

  await waitFor(async () => expect(await context.database.read(countActiveStudents)).toBe(7));
});

test('opens Unlock instead of unarchiving a sixth student', async () => {
  await insertActiveStudents(4);
  const archivedStudent = await insertStudent(context.database, { archivedAtMs: 1 });
  await renderApp(context, 'StudentDetail', { studentId: archivedStudent.id });

  await pressButton('Unarchive');

  expect(navigationRef.getCurrentRoute().name).toBe('Unlock');
});

test('explains that a student was deleted', async () => {
  await renderApp(context, 'StudentDetail', { studentId: 'deleted' });

  expect(await screen.findByText('This student was deleted')).toBeOnTheScreen();
});
