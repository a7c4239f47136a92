import { act, screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertStudent, listRows } from '../../test/builders';
import { createScreenTestContext, renderApp } from '../../test/renderApp';
import { lessons } from '../database/schema/lessons';
import { navigationRef } from './navigationRef';

async function createLinkContext(lessonOverrides = {}) {
  const context = await createScreenTestContext();
  await insertStudent(context.database, { id: 'student' });
  await insertLesson(context.database, {
    id: 'lesson',
    studentId: 'student',
    start: '2027-01-12T09:00',
    ...lessonOverrides,
  });
  return context;
}

function waitForRoute(expectedRoute) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
}

function receiveUrl({ services }, url) {
  return act(async () => services.links.receiveUrl(url));
}

function listRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

test.each([
  ['briefing/lesson', { name: 'Briefing', params: { lessonId: 'lesson' } }],
  ['note/lesson', { name: 'NoteEditor', params: { lessonId: 'lesson' } }],
  ['summary/2027-01-13', { name: 'DailySummary', params: { date: '2027-01-13' } }],
  ['package/student', { name: 'StudentDetail', params: { studentId: 'student', tab: 'package' } }],
])('opens %s from a notification that launches the app', async (path, expectedRoute) => {
  const context = await createLinkContext();
  context.services.notifications.pressNotification({ id: 'any', url: `lessonnotes://${path}` });

  await renderApp(context);

  await waitForRoute(expectedRoute);
});

test('opens the link that launches the app', async () => {
  const context = await createLinkContext();
  context.services.links.initialUrl = 'lessonnotes://earnings';

  await renderApp(context);

  await waitForRoute({ name: 'Earnings' });
});

test('opens the link of a voice shortcut that launches the app', async () => {
  const context = await createLinkContext();
  context.services.widgetBridge.runShortcut('lessonnotes://new-note');

  await renderApp(context);

  await waitForRoute({ name: 'NoteEditor', params: { lessonId: 'lesson' } });
});

test('opens Today for a deleted lesson', async () => {
  const context = await createLinkContext();
  await renderApp(context, 'Search');

  await receiveUrl(context, 'lessonnotes://briefing/deleted');

  await waitForRoute({ name: 'Today' });
  expect(await screen.findByText('That lesson is no longer on your schedule.')).toBeOnTheScreen();
});

test('keeps an open note editor below the editor of another lesson', async () => {
  const context = await createLinkContext();
  await insertLesson(context.database, { id: 'other', studentId: 'student', start: '2027-01-11T09:00' });
  await renderApp(context, 'NoteEditor', { lessonId: 'other' });

  await receiveUrl(context, 'lessonnotes://note/lesson');

  await waitFor(() => expect(listRouteNames()).toEqual(['Main', 'NoteEditor', 'NoteEditor']));
});

test('returns to a screen that is already open', async () => {
  const context = await createLinkContext();
  await renderApp(context, 'Briefing', { lessonId: 'lesson' });
  await act(async () => navigationRef.navigate('Search'));

  await receiveUrl(context, 'lessonnotes://briefing/lesson');

  await waitFor(() => expect(listRouteNames()).toEqual(['Main', 'Briefing']));
});

describe('"Mark held"', () => {
  const PROMPT = { id: 'prompt-lesson', url: 'lessonnotes://note/lesson' };

  test('confirms the lesson and offers Undo', async () => {
    const context = await createLinkContext();
    context.services.notifications.pressNotification(PROMPT, 'markHeld');

    await renderApp(context);

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(await listRows(context.database, lessons)).toMatchObject([{ status: 'held', isCharged: true }]);
  });

  test('leaves a cancelled lesson unchanged', async () => {
    const context = await createLinkContext({ status: 'cancelled' });
    context.services.notifications.pressNotification(PROMPT, 'markHeld');

    await renderApp(context);

    await screen.findByText('Cancelled');
    expect(await listRows(context.database, lessons)).toMatchObject([{ status: 'cancelled' }]);
  });
});
