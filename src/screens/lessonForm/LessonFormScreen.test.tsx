import { act, fireEvent, screen } from '@testing-library/react-native';
import { insertLesson, insertStudent, listRows } from '../../../test/builders';
import { formatStart } from '../../../test/calendarContext';
import {
  createScreenTestContext,
  pickDateTime,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { lessons } from '../../database/schema/lessons';

async function createContext(startTimes = []) {
  const context = await createScreenTestContext();
  await insertStudent(context.database, { id: 'lucia', name: 'Lucía' });
  for (const start of startTimes)
    await insertLesson(context.database, { id: start, studentId: 'lucia', start, seriesId: 'series' });
  return context;
}

async function listStartTimes({ database }) {
  return (await listRows(database, lessons)).map((lesson) => formatStart(lesson.startTimeMs)).sort();
}

const SERIES_START_TIMES = ['2027-01-13T10:00', '2027-01-20T10:00', '2027-01-27T10:00'];

test('adds a weekly series without calendar access', async () => {
  const context = await createContext();
  context.services.permissions.setStatus('calendar', 'blocked');
  await renderApp(context, 'LessonForm', { date: '2027-01-13' });

  await pickDateTime(/^Start time/, '10:00');
  const repeatSwitch = await screen.findByLabelText('Repeat weekly');
  await act(async () => fireEvent(repeatSwitch, 'valueChange', true));
  await pickDateTime(/^Until/, '2027-01-27');
  await pressButton('Add 3 lessons');

  await screen.findByText('3 lessons added');
  expect(await listStartTimes(context)).toEqual(SERIES_START_TIMES);
});

test('keeps the form after a failed calendar write, and writes one event on retry', async () => {
  silenceWarnings();
  const context = await createContext();
  jest.spyOn(context.services.calendar, 'createEvent').mockRejectedValueOnce(new Error('write failed'));
  await renderApp(context, 'LessonForm', {});

  await pressButton('Add lesson');
  await screen.findByText(/Couldn’t add the lesson/);
  await pressButton('Add lesson');

  await screen.findByText('Lesson added');
  expect(context.services.calendar.state.events).toMatchObject([{ title: 'Lesson with Lucía' }]);
});

test('refuses a length over 240 minutes', async () => {
  await renderApp(await createContext(), 'LessonForm', {});

  await typeText('Length', '241');
  await pressButton('Add lesson');

  expect(await screen.findByText('Enter a length from 15 to 240 minutes.')).toBeOnTheScreen();
});

test('warns about an overlap', async () => {
  await renderApp(await createContext(['2027-01-13T10:00']), 'LessonForm', { date: '2027-01-13' });

  expect(await screen.findByText('Overlaps another event')).toBeOnTheScreen();
});

test('moves a series from one lesson onward', async () => {
  const context = await createContext(SERIES_START_TIMES);
  await renderApp(context, 'LessonForm', { lessonId: '2027-01-20T10:00' });

  await pressByRole('radio', 'This and following');
  await pickDateTime(/^Date/, '2027-01-21');
  await pressButton('Move 2 lessons');

  await screen.findByText('2 lessons moved');
  expect(await listStartTimes(context)).toEqual(['2027-01-13T10:00', '2027-01-21T10:00', '2027-01-28T10:00']);
});

test('deletes one lesson of a series', async () => {
  const context = await createContext(SERIES_START_TIMES);
  await renderApp(context, 'LessonForm', { lessonId: '2027-01-20T10:00', isDeleting: true });

  await pressButton('Delete lesson');

  await screen.findByText('Lesson deleted');
  expect(await listStartTimes(context)).toEqual(['2027-01-13T10:00', '2027-01-27T10:00']);
});
