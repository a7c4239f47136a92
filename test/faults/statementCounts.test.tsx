import { act, screen } from '@testing-library/react-native';
import { gt } from 'drizzle-orm';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { lessons } from '../../src/database/schema/lessons';
import { navigationRef } from '../../src/navigation/navigationRef';
import { runCleanups } from '../cleanup';
import { spyOnStatements } from '../lessonScreenHelpers';
import { createScreenTestContext, renderApp } from '../renderApp';

/** The notification and widget jobs follow startup after a delay, and must not count towards a screen. */
const DELAYED_JOB_TIMEOUT_MS = 1000;

function listRoutes({ id: lessonId, studentId }) {
  return {
    Today: ['Main', { screen: 'Today' }],
    Briefing: ['Briefing', { lessonId }],
    Schedule: ['Main', { screen: 'Schedule' }],
    Students: ['Main', { screen: 'Students' }],
    Timeline: ['StudentDetail', { studentId }],
    Earnings: ['Main', { screen: 'Earnings' }],
    Unpaid: ['Unpaid'],
    AtRisk: ['Main', { screen: 'AtRisk' }],
    Search: ['Search', { initialText: 'past' }],
  };
}

/** Includes the queries that a screen starts only after it has rendered the result of another. */
async function waitUntilIdle(statements) {
  let previousCount;
  do {
    previousCount = statements.length;
    await act(() => setImmediate());
  } while (statements.length > previousCount);
}

async function countStatementsByScreen(scenario) {
  const context = await createScreenTestContext({ scenario });
  const { statements } = spyOnStatements(context);
  const lesson = await context.database.read((handle) =>
    handle
      .select()
      .from(lessons)
      .where(gt(lessons.startTimeMs, context.services.clock.getNowMs()))
      .orderBy(lessons.startTimeMs)
      .limit(1)
      .get(),
  );
  await renderApp(context, 'Privacy');
  await waitUntilIdle(statements);
  await act(() => sleep(DELAYED_JOB_TIMEOUT_MS));

  const statementCounts = {};
  for (const [screenName, [routeName, routeParams]] of Object.entries(listRoutes(lesson))) {
    statements.length = 0;
    await act(async () => navigationRef.navigate(routeName, routeParams, { pop: true }));
    await waitUntilIdle(statements);
    expect(screen.queryByText('Couldn’t load this')).toBeNull();
    statementCounts[screenName] = statements.length;
    await act(async () => navigationRef.navigate('Privacy'));
  }
  await runCleanups();
  return statementCounts;
}

test('each screen runs as many statements with ten years of lessons as with one', async () => {
  const expectedCounts = await countStatementsByScreen('one-year');

  expect(Object.values(expectedCounts)).not.toContain(0);
  expect(await countStatementsByScreen('ten-years')).toEqual(expectedCounts);
}, 300_000);
