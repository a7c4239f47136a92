import { screen } from '@testing-library/react-native';
import { insertStudent } from '../builders';
import { createEvent } from '../calendarContext';
import { createScreenTestContext, renderApp } from '../renderApp';

test('Today links the event "Lesson with Lucia" to the student Lucía', async () => {
  const context = await createScreenTestContext();
  await insertStudent(context.database, { name: 'Lucía' });
  context.services.calendar.addEvent(createEvent('2027-01-12T16:00', { title: 'Lesson with Lucia' }));

  await renderApp(context);

  expect(await screen.findByText('Lucía')).toBeOnTheScreen();
  expect(screen.queryByText('Lesson with Lucia')).toBeNull();
});
