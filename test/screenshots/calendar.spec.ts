import { captureScreens } from './captureScreens';

captureScreens(
  'event links',
  {},
  async ({ page, t, captureScreen, captureLoadError, pressButton, openRoute }) => {
    await captureLoadError('event-rules-error', () => openRoute('EventRules'));
    await captureScreen('event-rules-empty');
    await openRoute('LinkEvent', { unmatchedEventId: 'absent' });
    await captureScreen('link-event-missing');
    await pressButton(t('common.done'));
    await pressButton(t('common.back'));

    await pressButton(/Noor/);
    await captureScreen('link-event');
    await pressButton(t('calendar.ignore'));
    await page.getByText(t('calendar.eventIgnored')).waitFor();
    await openRoute('LinkEvent', { lessonId: 'kenji-week1' });
    await captureScreen('link-event-change-student');
    await pressButton(/Diego/);
    await page.getByText(t('calendar.linkedTo', { name: 'Diego' })).waitFor();

    await openRoute('CalendarSettings');
    await captureScreen('calendar-settings');
    await pressButton(t('calendar.rulesTitle'));
    await captureScreen('event-rules');
  },
);

captureScreens(
  'lesson form',
  {},
  async ({ page, t, captureScreen, captureLoadError, pressButton, openRoute }) => {
    await captureLoadError('lesson-form-error', () => openRoute('LessonForm', {}));
    await page
      .getByRole('button', { name: t('lessonForm.add') })
      .last()
      .click();
    await captureScreen('lesson-form-invalid');
    await pressButton(new RegExp(`^${t('lessonForm.student')}, `));
    await captureScreen('lesson-form-students');
    await page.getByRole('radio', { name: /Priya/ }).click();
    await captureScreen('lesson-form');
    await page.getByRole('switch', { name: t('lessonForm.repeatWeekly') }).click();
    await page.getByText(t('lessonForm.calendar'), { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen('lesson-form-weekly');
    await pressButton(t('lessonForm.addSeries', { count: 10 }));
    await page.getByText(t('lessonForm.added', { count: 10 })).waitFor();

    await pressButton(/Priya/);
    await pressButton(t('common.more'));
    await pressButton(t('lessonForm.reschedule'));
    await captureScreen('lesson-form-reschedule');
    await pressButton(t('common.close'));
    await pressButton(t('common.more'));
    await pressButton(t('lessonForm.deleteTitle'));
    await page.getByRole('radio', { name: t('lessonForm.scopes.following') }).click();
    await captureScreen('lesson-form-delete');
  },
);

captureScreens(
  'calendar denied',
  { scenario: 'permissions-denied' },
  async ({ captureScreen, openRoute }) => {
    await openRoute('CalendarSettings');
    await captureScreen('calendar-settings-denied');
    await openRoute('LessonForm', {});
    await captureScreen('lesson-form-no-students');
  },
);
