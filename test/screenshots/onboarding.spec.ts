import { TEACHING_CALENDAR_ID } from '../../dev/fakes/FakeCalendar';
import { captureScreens } from './captureScreens';

captureScreens('onboarding', { scenario: 'first-run' }, async ({ page, t, captureScreen, pressButton }) => {
  await captureScreen('onboarding-welcome');
  await pressButton(t('onboarding.welcome.start'));
  await captureScreen('onboarding-calendar');
  await pressButton(t('onboarding.calendar.allow'));
  await captureScreen('onboarding-calendar-selection');
  await pressButton(t('common.continue'));
  await captureScreen('onboarding-profile');
  await pressButton(t('common.continue'));
  await captureScreen('onboarding-students');
  await pressButton(t('findStudents.add', { count: 5 }));
  await captureScreen('onboarding-notifications');
  await pressButton(t('onboarding.notifications.allow'));
  await page.getByRole('button', { name: t('common.menu') }).waitFor();
  await captureScreen('onboarding-today');
});

captureScreens(
  'onboarding without the calendar',
  { scenario: 'first-run' },
  async ({ t, captureScreen, pressButton }) => {
    await pressButton(t('onboarding.welcome.start'));
    await pressButton(t('onboarding.notNow'));
    await captureScreen('onboarding-profile-without-calendar');
  },
);

captureScreens(
  'find students',
  { scenario: 'free-limit' },
  async ({ page, captureScreen, captureLoadError, openRoute }) => {
    await page.evaluate((calendarId) => {
      const { calendar, clock } = window.previewServices;
      const titles = ['Maria G. - Preply lesson', 'Sam Cruz', 'Sam Cruz', 'Yoga class', 'Yoga class'];
      titles.forEach((title, index) => {
        const startTimeMs = clock.getNowMs() + (index + 1) * 86_400_000;
        const endTimeMs = startTimeMs + 3_600_000;
        calendar.addEvent({ id: `extra-${index}`, calendarId, title, startTimeMs, endTimeMs });
      });
    }, TEACHING_CALENDAR_ID);
    await captureLoadError('find-students-error', () => openRoute('FindStudents'));
    await captureScreen('find-students-at-limit');
    await page.getByRole('checkbox', { name: /Maria G/ }).click();
    await captureScreen('find-students-over-limit');
  },
);

captureScreens('find students, empty', { scenario: 'empty' }, async ({ captureScreen, openRoute }) => {
  await openRoute('FindStudents');
  await captureScreen('find-students-empty');
});

captureScreens(
  'find students, denied',
  { scenario: 'permissions-denied' },
  async ({ captureScreen, openRoute }) => {
    await openRoute('FindStudents');
    await captureScreen('find-students-denied');
  },
);
