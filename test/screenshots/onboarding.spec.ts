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
