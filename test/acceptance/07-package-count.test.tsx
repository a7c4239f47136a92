import { screen, waitFor } from '@testing-library/react-native';
import { insertLesson, insertPackage, insertStudent } from '../builders';
import { createScreenTestContext, pressButton, renderApp } from '../renderApp';

test('the ninth held lesson of ten leaves one and schedules a renewal reminder', async () => {
  const context = await createScreenTestContext();
  const { id: studentId } = await insertStudent(context.database);
  const { id: packageId } = await insertPackage(context.database, { studentId, renewalThreshold: 1 });
  const usedLesson = {
    studentId,
    packageId,
    packageShareMinorUnits: 2500,
    status: 'held',
    isNoteResolved: true,
  };
  for (let day = 11; day <= 18; day += 1)
    await insertLesson(context.database, { ...usedLesson, start: `2026-12-${day}T10:00` });
  await insertLesson(context.database, { studentId, start: '2027-01-12T09:00' });
  await renderApp(context);

  await pressButton('Mark held: Lucía Ortega');
  await pressButton(/^(?!.*(Write|More|Mark)).*Lucía Ortega/);

  expect(await screen.findByText('1 of 10 lessons left')).toBeOnTheScreen();
  await waitFor(() =>
    expect(context.services.notifications.state.pendingNotifications).toContainEqual(
      expect.objectContaining({ kind: 'renewal', triggerTimeMs: Date.parse('2027-01-13T09:00') }),
    ),
  );
});
