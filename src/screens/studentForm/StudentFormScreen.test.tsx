import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertNote, insertPriceRecord, insertStudent, listRows } from '../../../test/builders';
import {
  answerDialog,
  createScreenTestContext,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { priceRecords } from '../../database/schema/money';
import { students } from '../../database/schema/students';

let context;

beforeEach(async () => {
  context = await createScreenTestContext();
});

async function insertStudents(studentCount) {
  for (let index = 0; index < studentCount; index += 1)
    await insertStudent(context.database, { name: `Student ${index}` });
}

test('saves a new student with a price from the first lesson', async () => {
  await renderApp(context, 'StudentForm', {});

  await typeText('Name', 'Kenji Sato');
  await pressByRole('radio', 'Preply');
  await typeText('Price per lesson', '22,50');
  await pressButton('Save');

  await screen.findByText('Kenji Sato added');
  expect(await listRows(context.database, priceRecords)).toMatchObject([
    { platform: 'preply', priceMinorUnits: 2250, commissionBasisPoints: 3300, effectiveFromDate: null },
  ]);
});

test('warns about a duplicate name', async () => {
  await insertStudent(context.database, { name: 'Lucía Ortega' });
  await renderApp(context, 'StudentForm', {});

  await typeText('Name', 'lucia ortega');

  expect(await screen.findByText(/already have a student with this name/)).toBeOnTheScreen();
});

describe('at the free limit', () => {
  beforeEach(async () => {
    await insertStudents(5);
    await renderApp(context, 'StudentForm', {});
    await typeText('Name', 'Farid');
  });

  test('saves the typed student after the purchase', async () => {
    await pressButton('Save');

    await pressButton(/^Unlock for/);

    await waitFor(async () => expect(await listRows(context.database, students)).toHaveLength(6));
  });

  test('saves the typed student after another is archived from the form', async () => {
    await pressButton('Save');
    await pressButton('Close');
    await pressButton('Archive a student');
    await pressByRole('radio', 'Student 0');
    await screen.findByText('Student 0 archived');

    await pressButton('Save');

    expect(await screen.findByText('Farid added')).toBeOnTheScreen();
  });

  test('saves a sixth student as archived', async () => {
    await act(async () => fireEvent(screen.getByRole('switch', { name: 'Active' }), 'valueChange', false));

    await pressButton('Save');

    expect(await screen.findByText('Farid added')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  beforeEach(async () => {
    const { id: studentId } = await insertStudent(context.database);
    await insertPriceRecord(context.database, { studentId });
    const lesson = await insertLesson(context.database, {
      studentId,
      start: '2027-01-05T10:00',
      status: 'held',
    });
    await insertNote(context.database, lesson, { coveredText: 'Past tense' });
    await insertLesson(context.database, { studentId, start: '2027-01-19T10:00' });
    await insertStudents(6);
    await renderApp(context, 'StudentForm', { studentId });
  });

  test('applies a changed price from today and keeps the earlier one', async () => {
    await typeText('Price per lesson', '35');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(await listRows(context.database, priceRecords)).toMatchObject([
      { priceMinorUnits: 3000, effectiveFromDate: null },
      { priceMinorUnits: 3500, effectiveFromDate: '2027-01-12' },
    ]);
  });

  test('saves changes with more than five active students', async () => {
    await typeText('Goal', 'Pass IELTS');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(await listRows(context.database, students)).toContainEqual(
      expect.objectContaining({ goal: 'Pass IELTS' }),
    );
  });

  test('counts the records that a deletion removes', async () => {
    await pressButton('Delete student');

    expect(await screen.findByText(/deletes 2 lessons and 1 note,/)).toBeOnTheScreen();
  });

  test('deletes the student after a safety backup', async () => {
    await pressButton('Delete student');
    await answerDialog('Delete');

    await screen.findByText('Lucía Ortega deleted');
    expect(await listRows(context.database, students)).toHaveLength(6);
    await context.stores.backups.refreshBackups();
    expect(context.stores.backups.backups).toContainEqual(expect.objectContaining({ kind: 'safety' }));
  });

  test('deletes nothing when the safety backup fails', async () => {
    silenceWarnings();
    jest.spyOn(context.services.databaseFiles, 'moveFile').mockRejectedValue(new Error('moveFile failed'));

    await pressButton('Delete student');
    await answerDialog('Delete');

    await screen.findByText(/Nothing was deleted/);
    expect(await listRows(context.database, students)).toHaveLength(7);
  });
});
