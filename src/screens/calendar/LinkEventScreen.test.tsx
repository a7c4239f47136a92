import { screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertStudent, listRows } from '../../../test/builders';
import { createEvent } from '../../../test/calendarContext';
import {
  answerDialog,
  createScreenTestContext,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { eventRules, unmatchedEvents } from '../../database/schema/calendar';
import { lessons } from '../../database/schema/lessons';
import { priceRecords } from '../../database/schema/money';
import { students } from '../../database/schema/students';
import { navigationRef } from '../../navigation/navigationRef';

async function openUnmatchedEvent(studentNames = ['Tom Becker'], title = 'Trial – Noor') {
  const context = await createScreenTestContext();
  for (const name of studentNames) await insertStudent(context.database, { id: name, name });
  context.services.calendar.addWeeklySeries(createEvent('2027-01-13T09:00', { title }), 2);
  await context.stores.calendar.syncCalendar();
  const [event] = await listRows(context.database, unmatchedEvents);
  await renderApp(context, 'LinkEvent', { unmatchedEventId: event.id });
  return context;
}

test('links the whole series, and Undo reverts that', async () => {
  const { database } = await openUnmatchedEvent();

  await pressButton(/Tom Becker/);
  await screen.findByText('Linked to Tom Becker');
  expect(await listRows(database, lessons)).toHaveLength(2);

  await pressButton('Undo');
  await waitFor(async () => expect(await listRows(database, lessons)).toEqual([]));
});

test('ignores one occurrence', async () => {
  const { database } = await openUnmatchedEvent();

  await pressByRole('radio', 'This event');
  await pressButton('Ignore');

  await screen.findByText('Event ignored');
  expect((await listRows(database, unmatchedEvents)).map(({ isIgnored }) => isIgnored)).toEqual([
    true,
    false,
  ]);
});

test('creates the student that the title names', async () => {
  const { database } = await openUnmatchedEvent([]);

  await pressButton(/Add “Noor”/);

  await screen.findByText('Linked to Noor');
  expect(await listRows(database, lessons)).toHaveLength(2);
});

test('gives a created student the platform in the title', async () => {
  const { database } = await openUnmatchedEvent([], 'Noor H. - Preply lesson');

  await pressButton(/Add “Noor H.”/);

  await screen.findByText('Linked to Noor H.');
  expect(await listRows(database, priceRecords)).toMatchObject([
    { platform: 'preply', commissionBasisPoints: 3300 },
  ]);
});

test('opens Unlock instead of creating a sixth student', async () => {
  const { database } = await openUnmatchedEvent(['A1', 'A2', 'A3', 'A4', 'A5']);

  await typeText('Search', 'Noor Haddad');
  await pressButton(/Add “Noor Haddad”/);

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Unlock'));
  expect(await listRows(database, students)).toHaveLength(5);
});

test('keeps a held lesson when the tutor declines to delete it', async () => {
  const context = await createScreenTestContext();
  await insertStudent(context.database, { id: 'tom' });
  const lesson = await insertLesson(context.database, {
    studentId: 'tom',
    start: '2027-01-11T09:00',
    status: 'held',
    source: 'calendar',
    calendarEventId: 'event',
  });
  await renderApp(context, 'LinkEvent', { lessonId: lesson.id });

  await pressButton('Not a lesson');
  await answerDialog('Cancel');

  expect(await listRows(context.database, lessons)).toHaveLength(1);
});

test('removes a choice from the list of linked and ignored events', async () => {
  const context = await createScreenTestContext();
  const rule = { scope: 'title', key: 'dentist', title: 'Dentist', startTimeMs: 0, createdAtMs: 0 };
  await context.database.write((handle) => handle.insert(eventRules).values(rule));
  await renderApp(context, 'CalendarSettings');

  await pressButton(/Linked and ignored events/);
  await pressButton('Undo the choice for Dentist');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
