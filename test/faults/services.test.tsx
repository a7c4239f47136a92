import { act, screen, waitFor, within } from '@testing-library/react-native';
import { notes } from '../../src/database/schema/notes';
import { listRows } from '../builders';
import { findFieldValue } from '../lessonScreenHelpers';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';
import {
  ACTION_FAILED_MESSAGE,
  createFaultContext,
  failMethod,
  fillDisk,
  STORAGE_FULL_MESSAGE,
  waitUntilNotBusy,
} from './faultHelpers';

const PDF_FAILED = 'Couldn’t share the PDF. Please try again.';
const IMAGE_FAILED = 'Couldn’t share the image. Try again, or share the PDF.';

const ROUTES = {
  report: ({ studentId }) => ['Report', { studentId }],
  dailySummary: () => ['DailySummary', { date: '2027-01-12' }],
  reminder: ({ studentId }) => ['MessagePreview', { kind: 'paymentReminder', studentId }],
  earnings: () => ['Main', { screen: 'Earnings' }],
  settings: () => ['Main', { screen: 'Settings' }],
  briefing: ({ lessonId }) => ['Briefing', { lessonId }],
  note: ({ lessonId }) => ['NoteEditor', { lessonId }],
  studentImport: () => ['StudentImport'],
  appearance: () => ['Appearance'],
};

test.each([
  ['printer', 'createPdf', 'report', 'Share PDF', PDF_FAILED],
  ['sharing', 'shareFile', 'report', 'Share PDF', PDF_FAILED],
  ['viewCapture', 'captureView', 'report', 'Share image', IMAGE_FAILED],
  ['printer', 'print', 'dailySummary', 'Print', 'Couldn’t print. Try again, or share the PDF.'],
  ['printer', 'createPdf', 'reminder', 'PDF statement', PDF_FAILED],
  ['sharing', 'shareText', 'reminder', 'Share', ACTION_FAILED_MESSAGE],
  ['sharing', 'shareFile', 'earnings', 'Export as CSV', /^Couldn’t export your earnings/],
  ['sharing', 'shareFile', 'settings', /^Export notes/, /^Couldn’t export the notes/],
  ['links', 'openUrl', 'briefing', /^Join/, /^Couldn’t open the meeting link/],
  ['permissions', 'requestPermission', 'note', 'Dictate', ACTION_FAILED_MESSAGE],
  ['filePicker', 'pickFile', 'studentImport', 'Choose a file', /^Couldn’t open the file/],
  ['photoPicker', 'pickPhoto', 'appearance', 'Choose a photo', /^Couldn’t use that photo/],
])(
  'a failure of %s.%s on the %s screen is shown, and a retry calls it again',
  async (serviceName, methodName, screenName, buttonName, message) => {
    const context = await createFaultContext();
    const service = context.services[serviceName];
    const restoreMethod = failMethod(service, methodName);
    await renderApp(context, ...ROUTES[screenName](context));

    await pressButton(buttonName);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    await waitUntilNotBusy();

    restoreMethod();
    const methodSpy = jest.spyOn(service, methodName);
    await pressButton(buttonName);
    await waitFor(() => expect(methodSpy).toHaveBeenCalledTimes(1));
    await waitUntilNotBusy();
  },
);

describe('a background service that fails', () => {
  test.each([
    ['notifications', 'listPendingNotifications'],
    ['notifications', 'scheduleNotification'],
    ['widgetBridge', 'writeSnapshot'],
    ['lessonCountdown', 'showCountdown'],
    ['calendar', 'listCalendars'],
    ['permissions', 'getStatus'],
    ['deviceStorage', 'setValue'],
    ['purchaseGateway', 'listOwnedTransactions'],
  ])('is called again when the app reopens: %s.%s', async (serviceName, methodName) => {
    const context = await createFaultContext();
    const service = context.services[serviceName];
    const restoreMethod = failMethod(service, methodName);
    await renderApp(context);
    await waitFor(() => expect(service[methodName]).toHaveBeenCalled());
    expect(await screen.findByRole('button', { name: /^Write note/ })).toBeOnTheScreen();

    restoreMethod();
    const methodSpy = jest.spyOn(service, methodName);
    await act(async () => context.services.appLifecycle.reopenApp());

    await waitFor(() => expect(methodSpy).toHaveBeenCalled());
  });

  test('does not keep the tutor from timing a lesson and saving its note', async () => {
    const context = await createFaultContext();
    const { keepAwake, lessonCountdown, links, speechRecognizer, deviceStorage } = context.services;
    failMethod(keepAwake, 'setScreenKeptAwake');
    failMethod(lessonCountdown, 'showCountdown');
    failMethod(lessonCountdown, 'hideCountdown');
    failMethod(links, 'getInitialUrl');
    failMethod(speechRecognizer, 'listInstalledLocales');
    failMethod(deviceStorage, 'setValue');
    await renderApp(context, 'LessonTimer', { lessonId: context.lessonId });

    await pressButton('End lesson');
    await typeText('Covered', 'Conditionals');
    await pressButton('Save');

    await screen.findByText('Note saved');
    expect(await listRows(context.database, notes)).toContainEqual(
      expect.objectContaining({ coveredText: 'Conditionals' }),
    );
  });
});

describe('the dictation sheet', () => {
  async function openSheet(context) {
    await renderApp(context, ...ROUTES.note(context));
    await pressButton('Dictate');
    return within(await screen.findByLabelText('Dictate the note'));
  }

  test('keeps what it heard before an interruption', async () => {
    const context = await createFaultContext();
    context.services.speechRecognizer.updateState({ transcript: 'Conditionals', failure: 'interrupted' });
    const sheet = await openSheet(context);
    expect(await sheet.findByText(/^Dictation was interrupted/)).toBeOnTheScreen();

    await pressButton('Done');
    await pressButton('Add to note');

    await waitFor(async () => expect(await findFieldValue('Covered')).toBe('Conditionals'));
  });

  test('shows a failure to open the system settings', async () => {
    const context = await createFaultContext();
    context.services.permissions.setStatus('microphone', 'blocked');
    failMethod(context.services.permissions, 'openSystemSettings');
    const sheet = await openSheet(context);

    await pressButton('Open Settings');

    expect(await sheet.findByText(ACTION_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('shows a full disk when the language cannot be stored', async () => {
    const context = await createFaultContext();
    const sheet = await openSheet(context);
    await fillDisk(context);

    await pressByRole('radio', 'Español');

    expect(await sheet.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  });
});

test('a purchase that cannot be stored is reported, and a retry unlocks', async () => {
  const context = await createFaultContext();
  const restoreMethod = failMethod(context.services.deviceStorage, 'setValue');
  await renderApp(context, 'Unlock');

  await pressButton(/^Unlock for/);
  expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
  await waitUntilNotBusy();

  restoreMethod();
  await pressButton(/^Unlock for/);
  expect(await screen.findByText('Unlocked. Thank you!')).toBeOnTheScreen();
});
