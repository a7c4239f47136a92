import { captureScreens } from './captureScreens';

captureScreens('students list', {}, async ({ page, t, captureScreen, pressButton, openDrawerScreen }) => {
  await openDrawerScreen('Students');
  await captureScreen('students');
  await page.getByRole('radio').nth(2).click();
  await captureScreen('students-archived');
  await page.getByRole('textbox').fill('zzz');
  await captureScreen('students-no-matches');
  await pressButton(t('common.more'));
  await captureScreen('students-menu');
  await pressButton(t('students.archiveOne'));
  await page.getByRole('radio', { name: /Kenji/ }).waitFor();
  await captureScreen('students-archive-sheet');
});

captureScreens('student detail', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('StudentDetail', { studentId: 'deleted' });
  await captureScreen('student-deleted');
  await openRoute('StudentDetail', { studentId: 'lucia' });
  for (const tab of ['timeline', 'homework', 'errors', 'package', 'prices']) {
    await page.getByRole('tab', { name: t(`studentDetail.tabs.${tab}`) }).click();
    await captureScreen(`student-${tab}`);
  }
  await page.getByRole('tab', { name: t('studentDetail.tabs.errors') }).click();
  await page
    .getByRole('heading', { name: t('studentDetail.resolvedErrors') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('student-errors-resolved');
  await page.getByRole('heading', { name: /Lucía/ }).scrollIntoViewIfNeeded();
  await pressButton(t('common.more'));
  await captureScreen('student-menu');
  await pressButton(t('students.archive'));
  await page.getByText(t('studentDetail.archivedMessage')).waitFor();
  await captureScreen('student-archived');
});

captureScreens('student form', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('StudentForm', { studentId: 'kenji' });
  await captureScreen('student-form-edit');
  await pressButton(t('studentForm.level'));
  await captureScreen('student-form-level');
  await page.getByRole('radio', { name: 'C1' }).click();
  await page.getByLabel(t('studentForm.meetingUrl')).fill('my room');
  await pressButton(t('common.save'));
  await page.getByRole('button', { name: t('studentForm.delete') }).scrollIntoViewIfNeeded();
  await captureScreen('student-form-invalid');
  await pressButton(t('studentForm.delete'));
  await captureScreen('student-form-delete');
});

captureScreens(
  'student limit',
  { scenario: 'free-limit' },
  async ({ page, t, captureScreen, pressButton, openDrawerScreen }) => {
    await openDrawerScreen('Students');
    await captureScreen('students-free-limit');
    await page.getByRole('radio').nth(2).click();
    await captureScreen('students-archived-empty');
    await pressButton(t('students.add'));
    await page.getByLabel(t('studentForm.name'), { exact: true }).fill('Kenji Sato');
    await captureScreen('student-form-duplicate');
    await pressButton(t('common.save'));
    await page.waitForFunction(() => window.previewNavigation.getCurrentRoute().name === 'Unlock');
    await page.evaluate(() => window.previewNavigation.goBack());
    await captureScreen('student-form-blocked');
  },
);

captureScreens(
  'no students',
  { scenario: 'empty' },
  async ({ page, t, captureScreen, pressButton, openDrawerScreen }) => {
    await openDrawerScreen('AtRisk');
    await captureScreen('at-risk-empty');
    await openDrawerScreen('Students');
    await captureScreen('students-empty');
    await pressButton(t('students.add'));
    await captureScreen('student-form-new');
    await pressButton(t('common.save'));
    await captureScreen('student-form-no-name');
    await page.getByLabel(t('studentForm.name'), { exact: true }).fill('Ana Ruiz');
    await pressButton(t('common.save'));
    await page.getByRole('button', { name: t('students.unpriced', { count: 1 }) }).waitFor();
    await captureScreen('students-unpriced');
    await pressButton(/Ana Ruiz/);
    for (const tab of ['timeline', 'homework', 'errors']) {
      await page.getByRole('tab', { name: t(`studentDetail.tabs.${tab}`) }).click();
      await captureScreen(`student-${tab}-empty`);
    }
    await pressButton(t('studentDetail.report'));
    await captureScreen('report-no-lessons');
  },
);

captureScreens('at risk', {}, async ({ page, t, captureScreen, openDrawerScreen }) => {
  await openDrawerScreen('AtRisk');
  await captureScreen('at-risk');
  await page.getByText(t('atRisk.snooze'), { exact: true }).first().click();
  await page.getByText(t('atRisk.endSnooze')).waitFor();
  await captureScreen('at-risk-snoozed');
});

captureScreens('search', {}, async ({ page, t, captureScreen, openRoute }) => {
  await openRoute('Search');
  await captureScreen('search-prompt');
  await page.getByRole('textbox').fill('pr');
  await page.getByRole('heading', { name: t('search.notes') }).waitFor();
  await captureScreen('search-results');
  await page.getByRole('textbox').fill('zzz');
  await page.getByText(t('search.noMatchesMessage')).waitFor();
  await captureScreen('search-no-matches');
});

captureScreens(
  'thirty students',
  { scenario: 'one-year' },
  async ({ page, captureScreen, openDrawerScreen }) => {
    await openDrawerScreen('Students');
    await captureScreen('students-many');
    await page.evaluate(() => window.previewServices.clock.advanceTime(365 * 24 * 3_600_000));
    await openDrawerScreen('AtRisk');
    await captureScreen('at-risk-many');
  },
);

captureScreens(
  'student load errors',
  {},
  async ({ captureScreen, captureLoadError, openDrawerScreen, openRoute }) => {
    await captureLoadError('students-load-error', () => openDrawerScreen('Students'));
    await captureLoadError('at-risk-load-error', () => openDrawerScreen('AtRisk'));
    await captureLoadError('search-load-error', () => openRoute('Search', { initialText: 'verbs' }));
    await captureLoadError('student-load-error', () => openRoute('StudentDetail', { studentId: 'priya' }));
    await captureScreen('student-unpaid');
    await captureLoadError('student-form-load-error', () =>
      openRoute('StudentForm', { studentId: 'deleted' }),
    );
    await captureScreen('student-form-deleted');
  },
);
