import { captureScreens } from './captureScreens';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

captureScreens('earnings', {}, async ({ page, t, captureScreen, pressButton, openDrawerScreen }) => {
  await openDrawerScreen('Earnings');
  await page.getByText(t('earnings.byStudent')).waitFor();
  await captureScreen('earnings-month');
  await page
    .getByRole('group', { name: t('earnings.chart') })
    .getByRole('button')
    .nth(3)
    .click();
  await page.getByRole('button', { name: t('earnings.next.day') }).scrollIntoViewIfNeeded();
  await captureScreen('earnings-selected-day');
  await page.getByRole('tab', { name: t('earnings.units.week') }).click();
  await captureScreen('earnings-week');
  await page.getByRole('tab', { name: t('earnings.units.year') }).click();
  await pressButton(t('earnings.previous.year'));
  await captureScreen('earnings-year');
  await page.getByRole('button', { name: t('earnings.allLessons') }).scrollIntoViewIfNeeded();
  await captureScreen('earnings-platforms');
  await pressButton(t('earnings.previous.year'));
  await page.getByText(t('earnings.emptyPeriodTitle')).first().waitFor();
  await captureScreen('earnings-empty-period');
});

captureScreens('earnings lessons', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('EarningsLessons', JANUARY);
  await page.getByRole('button', { name: t('earnings.confirmAll') }).waitFor();
  await captureScreen('earnings-lessons');
  await pressButton(/^Amélie/);
  await page.getByText(t('lessonActions.setPrice')).first().waitFor();
  await captureScreen('lesson-actions-ended');
  await pressButton(t('common.close'));
  await pressButton(/^Priya/);
  await page.getByText(t('lessonActions.setPrice')).first().waitFor();
  await captureScreen('lesson-actions-held');
  await pressButton(t('common.close'));
  await openRoute('EarningsLessons', { startDate: '2027-01-19', endDate: '2027-01-19' });
  await page.getByRole('button', { name: t('earnings.confirmAll') }).waitFor({ state: 'hidden' });
  await pressButton(/^Tom/);
  await page.getByText(t('lessonActions.cancelLesson')).first().waitFor();
  await captureScreen('lesson-actions-future');
  await pressButton(t('common.close'));
  await openRoute('EarningsLessons', { ...JANUARY, filter: 'toConfirm' });
  await pressButton(t('earnings.confirmAll'));
  await page.getByText(t('earnings.allConfirmedTitle')).first().waitFor();
  await captureScreen('earnings-all-confirmed');
});

captureScreens('unpaid', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('Unpaid');
  await page.getByText(t('unpaid.totalOwed')).first().waitFor();
  await captureScreen('unpaid');
  await pressButton(/^Priya/);
  await page.getByText(t('unpaid.itemsHeading')).waitFor();
  await captureScreen('unpaid-student');
  await pressButton(t('unpaid.markAllPaid'));
  await page.getByText(t('unpaid.settledTitle')).waitFor();
  await captureScreen('unpaid-student-settled');
  await pressButton(t('common.back'));
  await page.getByText(t('unpaid.emptyTitle')).first().waitFor();
  await captureScreen('unpaid-empty');
});

captureScreens('packages', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('PackageForm', { studentId: 'tom', packageId: 'tom-package1' });
  await page.getByText(t('packages.editTitle')).first().waitFor();
  await captureScreen('package-form-edit');
  await pressButton(t('packages.deletePackage'));
  await page.getByText(t('packages.deleteTitle')).first().waitFor();
  await captureScreen('package-delete-dialog');
  await pressButton(t('common.cancel'));
  await pressButton(t('common.close'));
  await openRoute('PackageForm', { studentId: 'priya' });
  await pressButton(t('common.save'));
  await page.getByRole('alert').first().waitFor();
  await captureScreen('package-form-error');
});

captureScreens('lesson price', {}, async ({ page, t, captureScreen, openRoute }) => {
  await openRoute('LessonPrice', { lessonId: 'amelie-week0' });
  await page.getByText(t('prices.usualTitle')).first().waitFor();
  await captureScreen('lesson-price-usual');
  await page.getByRole('radio', { name: t('prices.lessonKinds.trial') }).click();
  await captureScreen('lesson-price-trial');
});

captureScreens('price form', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('PriceForm', { studentId: 'amelie' });
  await page.getByLabel(t('prices.pricePerLesson')).fill('1.500');
  await captureScreen('price-form');
  await page.getByRole('radio', { name: t('prices.firstLesson') }).click();
  await pressButton(t('common.save'));
  await page.getByText(t('prices.duplicateDate')).scrollIntoViewIfNeeded();
  await captureScreen('price-form-error');
});

captureScreens('package and price tabs', {}, async ({ page, t, captureScreen, openRoute }) => {
  await openRoute('StudentDetail', { studentId: 'tom' });
  await page.getByRole('tab').nth(3).click();
  await page.getByText(t('packages.pastPackages')).scrollIntoViewIfNeeded();
  await captureScreen('package-tab');
  await page.getByRole('tab').nth(4).click();
  await page.getByText(t('prices.historyHint')).first().waitFor();
  await captureScreen('prices-tab');
  await openRoute('StudentDetail', { studentId: 'priya' });
  await page.getByRole('tab').nth(3).click();
  await page.getByRole('button', { name: t('packages.addPackage') }).scrollIntoViewIfNeeded();
  await captureScreen('package-tab-empty');
});

captureScreens(
  'earnings without prices',
  { scenario: 'empty' },
  async ({ page, t, captureScreen, openDrawerScreen }) => {
    await openDrawerScreen('Earnings');
    await page.getByText(t('earnings.emptyTitle')).first().waitFor();
    await captureScreen('earnings-empty');
  },
);

captureScreens('past change', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('PackageForm', { studentId: 'priya' });
  await page.getByLabel(t('packages.totalPrice')).fill('270');
  await page.getByRole('switch', { name: t('packages.coverUnpaid', { count: 2 }) }).click();
  await pressButton(t('common.save'));
  await page.getByText(t('prices.changeTitle', { count: 2 })).waitFor();
  await captureScreen('earnings-change-dialog');
});

captureScreens('money load errors', {}, async ({ captureLoadError, openDrawerScreen, openRoute }) => {
  await captureLoadError('earnings-error', () => openDrawerScreen('Earnings'));
  await captureLoadError('earnings-lessons-error', () => openRoute('EarningsLessons', JANUARY));
  await captureLoadError('unpaid-error', () => openRoute('Unpaid'));
  await captureLoadError('package-form-load-error', () => openRoute('PackageForm', { studentId: 'tom' }));
});

captureScreens(
  'first prices',
  { scenario: 'first-run-30-students' },
  async ({ page, t, captureScreen, pressButton, openDrawerScreen, openRoute }) => {
    await pressButton(t('onboarding.welcome.start'));
    await pressButton(t('onboarding.calendar.allow'));
    await pressButton(t('common.continue'));
    await pressButton(t('common.continue'));
    await pressButton(t('findStudents.add', { count: 31 }));
    await pressButton(t('onboarding.notifications.allow'));
    await page.getByRole('button', { name: t('common.menu') }).waitFor();
    await openDrawerScreen('Earnings');
    await page.getByRole('button', { name: t('prices.setPrices') }).waitFor();
    await captureScreen('earnings-no-prices');
    await pressButton(t('prices.setPrices'));
    await page.getByLabel(t('prices.pricePerLesson')).first().fill('25');
    await captureScreen('first-prices');
    await page.getByRole('textbox').nth(9).fill('3o');
    await pressButton(t('common.save'));
    await page.getByRole('alert').first().scrollIntoViewIfNeeded();
    await captureScreen('first-prices-error');
    await page.getByRole('textbox').nth(9).fill('30');
    await pressButton(t('common.save'));
    await page.getByTestId('earned-total').waitFor();
    await captureScreen('earnings-partly-priced');
    await openRoute('EarningsLessons', { ...JANUARY, filter: 'unpriced' });
    await captureScreen('earnings-unpriced-lessons');
  },
);

captureScreens('paying per lesson', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('PackageForm', { studentId: 'tom', packageId: 'tom-package1' });
  await page.getByLabel(t('packages.initialUsedCount')).fill('1');
  await pressButton(t('common.save'));
  await page.getByText(t('packages.saved')).waitFor();
  await page.evaluate(() => window.previewServices.clock.setTime(Date.parse('2027-02-03T09:00')));
  await openRoute('EarningsLessons', { startDate: '2027-01-12', endDate: '2027-02-02', studentId: 'tom' });
  await pressButton(t('earnings.confirmAll'));
  await page.getByText(t('lessonActions.confirmedAll', { count: 4 })).waitFor();
  await openRoute('StudentDetail', { studentId: 'tom' });
  await page.getByRole('tab').nth(3).click();
  await page.getByText(t('packages.perLessonTitle')).scrollIntoViewIfNeeded();
  await captureScreen('package-tab-per-lesson');
});

captureScreens(
  'student without a price',
  { scenario: 'empty' },
  async ({ page, t, captureScreen, pressButton, openRoute, openDrawerScreen }) => {
    await openDrawerScreen('Students');
    await openRoute('StudentForm', {});
    await page.getByRole('textbox').first().fill('Ana Ruiz');
    await pressButton(t('common.save'));
    await page.getByRole('button', { name: /Ana Ruiz/ }).click();
    await page.getByRole('tab').nth(4).click();
    await captureScreen('prices-tab-unpriced');
  },
);
