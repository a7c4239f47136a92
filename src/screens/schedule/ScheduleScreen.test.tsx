import { screen } from '@testing-library/react-native';
import { TEACHING_CALENDAR_ID } from '../../../dev/fakes/FakeCalendar';
import { insertLesson, insertNote, insertStudent } from '../../../test/builders';
import {
  createScreenTestContext,
  pickDateTime,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function createScheduleContext() {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  return {
    ...context,
    addLesson: (start, overrides = {}) => insertLesson(context.database, { studentId, start, ...overrides }),
    renderSchedule: (date?: string) => renderApp(context, 'Main', { screen: 'Schedule', params: { date } }),
  };
}

test('opens the briefing of a lesson in another week', async () => {
  const { addLesson, renderSchedule } = await createScheduleContext();
  await addLesson('2027-01-21T09:00', { id: 'lesson' });
  await renderSchedule();

  await pressButton('Next week');
  await pressByRole('tab', /21 January, 1 lesson/);
  await pressButton(/09:00/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Briefing', params: { lessonId: 'lesson' } });
});

test('opens the note of a lesson that has one', async () => {
  const { database, addLesson, renderSchedule } = await createScheduleContext();
  await insertNote(database, await addLesson('2027-01-05T09:00', { status: 'held' }), {
    coveredText: 'Idioms',
  });
  await renderSchedule('2027-01-05');

  await pressButton(/09:00/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('NoteEditor');
});

test('jumps back to today', async () => {
  const { renderSchedule } = await createScheduleContext();
  await renderSchedule('2026-06-01');

  await pressButton('Today');

  expect(await screen.findByRole('tab', { name: /12 January/, selected: true })).toBeOnTheScreen();
});

test('syncs a period beyond next month when it comes on screen', async () => {
  const { services, renderSchedule } = await createScheduleContext();
  services.calendar.addEvent({
    id: 'event',
    calendarId: TEACHING_CALENDAR_ID,
    title: 'Lesson with Lucía Ortega',
    startTimeMs: Date.parse('2027-06-15T09:00'),
    endTimeMs: Date.parse('2027-06-15T10:00'),
  });
  await renderSchedule();

  await pickDateTime(/Go to date/, '2027-06-15');

  expect(await screen.findByRole('tab', { name: /15 June, 1 lesson/ })).toBeOnTheScreen();
});

test('adds a lesson on the selected day', async () => {
  const { renderSchedule } = await createScheduleContext();
  await renderSchedule('2027-01-15');

  await pressButton('Add lesson');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'LessonForm',
    params: { date: '2027-01-15' },
  });
});

test('confirms only the lessons of the selected day', async () => {
  const { addLesson, renderSchedule } = await createScheduleContext();
  for (const start of ['2027-01-05T09:00', '2027-01-05T11:00', '2027-01-06T09:00']) await addLesson(start);
  await renderSchedule('2027-01-05');

  await pressButton('Confirm all');

  expect(await screen.findByText('2 lessons marked as held')).toBeOnTheScreen();
});
