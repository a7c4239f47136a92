import { act, screen, waitFor } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { RefreshControl } from 'react-native';
import { TEACHING_CALENDAR_ID } from '../../../dev/fakes/FakeCalendar';
import { insertLesson, insertStudent, listRows } from '../../../test/builders';
import { interceptStorageCalls } from '../../../test/interceptStorageCalls';
import { createScreenTestContext, pressButton, renderApp, setClock } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { lessons } from '../../database/schema/lessons';
import { navigationRef } from '../../navigation/navigationRef';

const IDLE_DURATION_MS = 1000;

async function renderToday(...lessonStarts: string[]) {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  for (const start of lessonStarts) await insertLesson(context.database, { id: start, studentId, start });
  await renderApp(context);
  return context;
}

async function listStatuses({ database }) {
  return (await listRows(database, lessons)).map(({ status }) => status);
}

test('shows the elapsed and remaining time as the clock advances', async () => {
  const context = await renderToday('2027-01-12T10:00');
  await screen.findByText('18 min in');

  await setClock(context, '2027-01-12T10:45');

  expect(await screen.findByText('45 min in')).toBeOnTheScreen();
  expect(screen.getByText('5 min left')).toBeOnTheScreen();
});

test('moves to the next day at midnight', async () => {
  const context = await renderToday('2027-01-13T09:00');
  await screen.findByText('Next up: Lucía Ortega, tomorrow at 09:00');

  await setClock(context, '2027-01-13T00:00');

  expect(await screen.findByText('Next, in 9 h')).toBeOnTheScreen();
  expect(screen.getByText('Wednesday 13')).toBeOnTheScreen();
});

test('runs no statement for a clock tick within a minute', async () => {
  const context = await createScreenTestContext({ scenario: 'working-day' });
  const statements = [];
  interceptStorageCalls(context.services, (statement) => statements.push(statement));
  await renderApp(context);
  await screen.findByText('18 min in');
  // The startup jobs are over once a whole interval passes without a statement.
  while (statements.splice(0).length > 0) await act(() => sleep(IDLE_DURATION_MS));

  await setClock(context, '2027-01-12T10:18:59');
  await act(() => sleep(IDLE_DURATION_MS));

  expect(statements).toEqual([]);
});

test('shows no amounts', async () => {
  await renderApp(await createScreenTestContext({ scenario: 'working-day' }));

  await screen.findByText('18 min in');

  expect(screen.queryAllByText(/[€$£]/)).toEqual([]);
});

test('marks an ended lesson held with one press', async () => {
  const context = await renderToday('2027-01-11T18:00');

  await pressButton('Mark held: Lucía Ortega');

  await waitFor(async () => expect(await listStatuses(context)).toEqual(['held']));
});

test('records a no-show from the menu', async () => {
  const context = await renderToday('2027-01-11T18:00');

  await pressButton('More actions for Lucía Ortega');
  await pressButton(/^No-show/);

  await waitFor(async () => expect(await listStatuses(context)).toEqual(['noShow']));
});

describe('with a backlog of five lessons', () => {
  const BACKLOG_STARTS = [4, 5, 6, 7, 8].map((day) => `2027-01-0${day}T10:00`);

  test('lists three until more are requested', async () => {
    await renderToday(...BACKLOG_STARTS);
    expect(await screen.findAllByText('Write')).toHaveLength(3);

    await pressButton('Show more (2)');

    await waitFor(() => expect(screen.getAllByText('Write')).toHaveLength(5));
  });

  test('skips every note once the lessons are confirmed', async () => {
    await renderToday(...BACKLOG_STARTS);
    await pressButton('Confirm all');

    await pressButton('Skip these notes');

    await waitFor(() => expect(screen.queryByText('Needs a note')).toBeNull());
  });

  test('confirms the hidden ones too, and no future lesson', async () => {
    const context = await renderToday(...BACKLOG_STARTS, '2027-01-12T15:00');

    await pressButton('Confirm all');

    await screen.findByText('5 lessons marked as held');
    expect(await listStatuses(context)).toEqual(['held', 'held', 'held', 'held', 'held', 'scheduled']);
  });
});

test('shows a new unmatched event after pull-to-refresh', async () => {
  const { services } = await renderToday();
  await screen.findByText('No lessons today');
  services.calendar.addEvent({
    id: 'trial',
    calendarId: TEACHING_CALENDAR_ID,
    title: 'Trial – Noor',
    startTimeMs: Date.parse('2027-01-12T17:30'),
    endTimeMs: Date.parse('2027-01-12T17:55'),
  });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: 'Link “Trial – Noor” to a student' })).toBeOnTheScreen();
});

test('opens the system settings from the calendar-denied banner', async () => {
  const context = await createScreenTestContext({ scenario: 'permissions-denied' });
  await renderApp(context);

  await pressButton('Open Settings');

  expect(context.services.permissions.settingsOpenCount).toBe(1);
});

test('clears the sync-failed banner after a successful retry', async () => {
  silenceWarnings();
  const context = await createScreenTestContext();
  const listSpy = jest
    .spyOn(context.services.calendar, 'listCalendars')
    .mockRejectedValue(new Error('read failed'));
  await renderApp(context);
  await screen.findByText('Couldn’t read your calendar');
  listSpy.mockRestore();

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText('Couldn’t read your calendar')).toBeNull());
});

test('offers to find students when there are none', async () => {
  await renderApp(await createScreenTestContext());

  await pressButton('Find my students');

  expect(navigationRef.getCurrentRoute()?.name).toBe('FindStudents');
});

test('leads back to a timer that runs past the end of its lesson', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  const lesson = await insertLesson(context.database, { studentId, start: '2027-01-12T10:00' });
  await context.stores.lessonTimer.startTimer(lesson);
  await setClock(context, '2027-01-12T10:55');
  await renderApp(context);

  await pressButton('Open timer');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'LessonTimer',
    params: { lessonId: lesson.id },
  });
});
