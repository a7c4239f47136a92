import type { Page } from '@playwright/test';
import { captureScreens } from './captureScreens';

function setClock(page: Page, time: string) {
  return page.evaluate((localTime) => window.previewServices.clock.setTime(Date.parse(localTime)), time);
}

captureScreens('today', {}, async ({ page, t, captureScreen, pressButton }) => {
  await page.getByText('Trial – Noor').waitFor();
  await captureScreen('today');
  await setClock(page, '2027-01-12T11:05');
  await captureScreen('today-between-lessons');
  await setClock(page, '2027-01-12T21:00');
  await captureScreen('today-evening');
  await setClock(page, '2027-01-17T10:00');
  await captureScreen('today-backlog');
  await pressButton(t('schedule.moreFor', { name: '' }));
  await captureScreen('today-lesson-menu');
});

captureScreens('today with a failed database', {}, async (context) => {
  const { page, t, captureScreen, captureLoadError, setDatabaseFailure, pressButton, openDrawerScreen } =
    context;
  await page.getByText('Trial – Noor').waitFor();
  await captureLoadError('today-load-error', () => setClock(page, '2027-01-12T10:19'));
  await captureLoadError('schedule-load-error', () => openDrawerScreen('Schedule'));
  await openDrawerScreen('Today');
  await pressButton(t('schedule.markHeld', { name: '' }));
  await captureScreen('today-undo');
  await setDatabaseFailure(true);
  await pressButton(t('common.undo'));
  await captureScreen('today-action-failed');
});

captureScreens('today with a timer', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('LessonTimer', { lessonId: 'lucia-week0' });
  await page.getByRole('timer').waitFor();
  await pressButton(t('common.minimize'));
  await setClock(page, '2027-01-12T10:55');
  await page.getByText(t('today.timerRunning')).waitFor();
  await captureScreen('today-timer-overtime');
});

captureScreens('today with a failed sync', {}, async ({ page, t, captureScreen }) => {
  await page.getByText('Trial – Noor').waitFor();
  await page.evaluate(() => {
    const { calendar, appLifecycle } = window.previewServices;
    calendar.setState({ shouldFailReads: true });
    appLifecycle.reopenApp();
  });
  await page.getByText(t('schedule.syncFailedTitle')).waitFor();
  await captureScreen('today-sync-failed');
  await page.getByText(t('today.tomorrowSummary')).evaluate((element) => element.scrollIntoView());
  await captureScreen('today-scrolled');
});

captureScreens(
  'today without students',
  { scenario: 'empty' },
  async ({ page, t, captureScreen, openDrawerScreen }) => {
    await page.getByText(t('today.emptyTitle')).waitFor();
    await captureScreen('today-empty');
    await openDrawerScreen('Schedule');
    await captureScreen('schedule-empty');
  },
);

captureScreens(
  'today without permissions',
  { scenario: 'permissions-denied' },
  async ({ page, t, captureScreen, openDrawerScreen }) => {
    await page.getByText(t('schedule.calendarOffTitle')).waitFor();
    await captureScreen('today-calendar-denied');
    await openDrawerScreen('Schedule');
    await captureScreen('schedule-calendar-denied');
  },
);

captureScreens(
  'a full schedule',
  { scenario: 'one-year' },
  async ({ page, t, captureScreen, openDrawerScreen }) => {
    await page.getByText(t('today.later')).waitFor({ timeout: 60_000 });
    await setClock(page, '2027-01-13T13:05');
    await captureScreen('today-full');
    await openDrawerScreen('Schedule');
    await captureScreen('schedule-full');
  },
);

captureScreens('schedule', {}, async ({ page, t, captureScreen, pressButton, openDrawerScreen }) => {
  await page.getByText('Trial – Noor').waitFor();
  await openDrawerScreen('Schedule');
  await page.getByText(t('schedule.dailySummaryHint')).waitFor();
  await captureScreen('schedule');
  await page.getByRole('tab').first().click();
  await captureScreen('schedule-to-confirm');
  await pressButton(t('schedule.previousWeek'));
  await captureScreen('schedule-past-week');
  await pressButton(t('schedule.chooseDate'));
  await captureScreen('schedule-date-picker');
});
