import type { Page } from '@playwright/test';
import { captureScreens } from './captureScreens';

function setClock(page: Page, time: string) {
  return page.evaluate((localTime) => window.previewServices.clock.setTime(Date.parse(localTime)), time);
}

captureScreens('today', {}, async ({ page, t, captureScreen, pressButton }) => {
  await page.getByText('Trial – Noor').waitFor();
  await captureScreen('today');
  await page.getByText(t('today.tomorrowSummary')).scrollIntoViewIfNeeded();
  await captureScreen('today-scrolled');
  await page.getByRole('button', { name: t('common.menu') }).scrollIntoViewIfNeeded();
  await setClock(page, '2027-01-12T11:05');
  await captureScreen('today-between-lessons');
  await setClock(page, '2027-01-12T21:00');
  await captureScreen('today-evening');
  await setClock(page, '2027-01-17T10:00');
  await captureScreen('today-backlog');
  await pressButton(t('schedule.moreFor', { name: '' }));
  await captureScreen('today-lesson-menu');
});

captureScreens('today with a failed sync', {}, async ({ page, captureScreen }) => {
  await page.evaluate(() => {
    const { calendar, appLifecycle } = window.previewServices;
    calendar.setState({ shouldFailReads: true });
    appLifecycle.reopenApp();
  });
  await captureScreen('today-sync-failed');
});

captureScreens(
  'today without students',
  { scenario: 'empty' },
  async ({ captureScreen, openDrawerScreen }) => {
    await captureScreen('today-empty');
    await openDrawerScreen('Schedule');
    await captureScreen('schedule-empty');
  },
);

captureScreens('today without permissions', { scenario: 'permissions-denied' }, async ({ captureScreen }) => {
  await captureScreen('today-calendar-denied');
});

captureScreens('schedule', {}, async ({ page, t, captureScreen, pressButton, openDrawerScreen }) => {
  await openDrawerScreen('Schedule');
  await captureScreen('schedule');
  await page.getByRole('tab').first().click();
  await captureScreen('schedule-to-confirm');
  await pressButton(t('schedule.previousWeek'));
  await captureScreen('schedule-past-week');
});
