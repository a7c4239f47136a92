import { screen } from '@testing-library/react-native';
import { insertPriceRecord, insertStudent } from '../../../test/builders';
import { createScreenTestContext, pressButton, renderApp } from '../../../test/renderApp';

test('opens the first prices form for the students with no price', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database, { name: 'Ana' });
  await insertPriceRecord(context.database, { studentId });
  for (const name of ['Bruno', 'Chloé']) await insertStudent(context.database, { name });
  await renderApp(context, 'Main', { screen: 'Students' });

  await pressButton('2 students have no price');

  expect(await screen.findByRole('heading', { name: 'Set prices' })).toBeOnTheScreen();
});
