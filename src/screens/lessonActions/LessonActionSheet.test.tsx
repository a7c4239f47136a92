import { screen } from '@testing-library/react-native';
import { insertPackage, listRows } from '../../../test/builders';
import { JANUARY } from '../../../test/createMoneyContext';
import { createMoneyScreenContext } from '../../../test/createMoneyScreenContext';
import { pressButton, renderApp } from '../../../test/renderApp';
import { lessons } from '../../database/schema/lessons';

const ENDED_LESSON = { start: '2027-01-11T10:00' };
const FUTURE_LESSON = { start: '2027-01-20T10:00' };

async function openSheet(context) {
  await renderApp(context, 'EarningsLessons', JANUARY);
  await pressButton(/^(LO\s*)?Lucía Ortega/);
}

test.each([
  [FUTURE_LESSON, /^Cancel lesson/, { status: 'cancelled', isCharged: false }],
  [FUTURE_LESSON, /^Cancel and charge/, { status: 'cancelled', isCharged: true }],
  [
    { ...FUTURE_LESSON, status: 'cancelled', isCharged: true },
    /^Put back/,
    { status: 'scheduled', isCharged: false },
  ],
  [ENDED_LESSON, /^Free lesson/, { status: 'held', isCharged: false }],
  [ENDED_LESSON, /^Charge for a no-show/, { status: 'noShow', isCharged: true }],
  [ENDED_LESSON, /^Skip the note/, { status: 'scheduled', isNoteResolved: true }],
  [{ ...ENDED_LESSON, status: 'held', paidAtMs: 1 }, /^Mark as unpaid/, { paidAtMs: null }],
])('for the lesson %j, the action %s stores %j', async (lesson, actionName, expectedFields) => {
  const context = await createMoneyScreenContext({ lessons: [lesson] });
  await openSheet(context);

  await pressButton(actionName);

  await screen.findByRole('button', { name: 'Undo' });
  expect(await listRows(context.database, lessons)).toMatchObject([expectedFields]);
});

test('names the credit that is left after a held lesson', async () => {
  const context = await createMoneyScreenContext({ lessons: [ENDED_LESSON] });
  await insertPackage(context.database, { studentId: context.studentId, lessonCount: 3 });

  await openSheet(context);

  expect(await screen.findByText('From package · 2 left after this')).toBeOnTheScreen();
});
