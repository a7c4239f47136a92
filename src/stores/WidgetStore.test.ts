import { insertLesson, insertPriceRecord, insertStudent } from '../../test/builders';
import { registerCleanup } from '../../test/cleanup';
import { createTestContext } from '../../test/createTestContext';
import { silenceWarnings } from '../../test/silenceWarnings';
import { waitUntil } from '../../test/waitUntil';

async function createContext() {
  const context = await createTestContext();
  const student = await insertStudent(context.database);
  return {
    ...context,
    student,
    startWidgetStore: () => registerCleanup(context.stores.widgets.start()),
    widgetBridge: context.services.widgetBridge,
    addLesson: (overrides) => insertLesson(context.database, { studentId: student.id, ...overrides }),
  };
}

test('writes the snapshot again after a lesson is added', async () => {
  const { widgetBridge, addLesson, startWidgetStore, stores } = await createContext();
  startWidgetStore();
  await stores.widgets.refreshWidgets();

  await addLesson({ start: '2027-01-12T15:00', source: 'app' });

  await waitUntil(() => expect(widgetBridge.snapshot.nextLesson?.student).toBe('Lucía Ortega'));
});

test('follows the theme', async () => {
  const { widgetBridge, startWidgetStore, stores } = await createContext();
  startWidgetStore();

  await stores.settings.updateSettings({ themeName: 'plum' });

  await waitUntil(() =>
    expect(widgetBridge.snapshot.accentColor).toEqual({ light: '#6B3578', dark: '#D8AEE6' }),
  );
});

test('omits a cancelled lesson', async () => {
  const { widgetBridge, addLesson, stores } = await createContext();
  await addLesson({ start: '2027-01-12T15:00', status: 'cancelled' });

  await stores.widgets.refreshWidgets();

  expect(widgetBridge.snapshot).toMatchObject({ nextLesson: null, todayCount: 0 });
});

test('finds a next lesson that is weeks away', async () => {
  const { widgetBridge, addLesson, stores } = await createContext();
  await addLesson({ start: '2027-02-09T15:00' });

  await stores.widgets.refreshWidgets();

  expect(widgetBridge.snapshot.nextLesson.start).toBe('2027-02-09T14:00:00.000Z');
});

test('speaks the net amount of the held lessons of this month', async () => {
  const { widgetBridge, addLesson, stores, database, student } = await createContext();
  await insertPriceRecord(database, { studentId: student.id, commissionBasisPoints: 2000 });
  await addLesson({ start: '2026-12-31T10:00', status: 'held' });
  await addLesson({ start: '2027-01-05T10:00', status: 'held' });
  await addLesson({ start: '2027-01-19T10:00' });

  await stores.widgets.refreshWidgets();

  expect(widgetBridge.spokenEarningsText).toBe('So far in January you’ve earned €24 after commission.');
});

test('does not write an unchanged snapshot', async () => {
  const { widgetBridge, stores } = await createContext();
  await stores.widgets.refreshWidgets();
  const writeSnapshot = jest.spyOn(widgetBridge, 'writeSnapshot');

  await stores.widgets.refreshWidgets();

  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('retries a failed write on the next refresh', async () => {
  silenceWarnings();
  const { widgetBridge, stores } = await createContext();
  jest.spyOn(widgetBridge, 'writeSnapshot').mockRejectedValueOnce(new Error('ENOSPC'));
  await stores.widgets.refreshWidgets();

  await stores.widgets.refreshWidgets();

  expect(widgetBridge.snapshot).toMatchObject({ todayCount: 0 });
});
