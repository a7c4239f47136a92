import { screen } from '@testing-library/react-native';
import { insertLesson, insertNote, insertStudent } from '../../../test/builders';
import { createScreenTestContext, pressButton, renderApp } from '../../../test/renderApp';

async function openSummary(status: string) {
  const context = await createScreenTestContext();
  const { database } = context;
  const { id: studentId } = await insertStudent(database);
  const previousLesson = await insertLesson(database, {
    studentId,
    start: '2027-01-06T10:00',
    status: 'held',
  });
  await insertNote(database, previousLesson, {
    planText: 'Tags <b>',
    homeworkText: 'Page 12',
    errorTagIds: ['articles'],
  });
  await insertLesson(database, { studentId, start: '2027-01-13T10:00', status });
  await renderApp(context, 'DailySummary', { date: '2027-01-13' });
  return context;
}

test('prints the lessons of the day with their briefing points', async () => {
  const { services } = await openSummary('scheduled');

  await pressButton('Print');

  expect(services.printer.printedDocuments[0].html).toMatch(
    /Lucía Ortega.*10:00–10:50.*Tags &lt;b&gt;.*Page 12.*Articles/s,
  );
});

test('leaves out a cancelled lesson', async () => {
  await openSummary('cancelled');

  expect(await screen.findByText('No lessons on this day')).toBeOnTheScreen();
});
