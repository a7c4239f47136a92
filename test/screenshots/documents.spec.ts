import { captureScreens, type CaptureContext } from './captureScreens';

const STUDENT_LIST = [
  'Name;Price;Commission;Language;Email',
  'Hannah Weiß;30;20%;English;',
  'Lena Vogel;25;;German;',
  'Diego Fernández de la Vega y Montenegro;22,50;;Español;',
  '佐藤 花子;3000 JPY;15%;;',
  'Chloé Bernard;$25;33%;French;',
  'Omar Haddad;;;;',
  'Ingrid Olsen;28;;;',
  'Mateo Rossi;35;;;',
  'hannah weiss;30;;;',
  ';25;;;',
  'Noah Klein;thirty;;;',
  'Aiko Mori;25;120;;',
].join('\n');

async function chooseFile({ page, pressButton }: CaptureContext, buttonName: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'students.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

captureScreens('messages', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  await openRoute('MessagePreview', { kind: 'followUp', lessonId: 'lucia-week-1' });
  await page.getByRole('textbox', { name: t('messages.text') }).waitFor();
  await captureScreen('message-follow-up');
  await openRoute('MessagePreview', { kind: 'winBack', studentId: 'marco' });
  await captureScreen('message-win-back');
  await openRoute('MessagePreview', { kind: 'paymentReminder', studentId: 'kenji' });
  await captureScreen('message-all-paid');
  await openRoute('MessagePreview', { kind: 'paymentReminder', studentId: 'priya' });
  await captureScreen('message-payment-reminder');
  await openRoute('MessagePreview', { kind: 'renewal', studentId: 'tom' });
  await page.getByRole('radio', { name: 'FR' }).click();
  await page.getByRole('textbox', { name: t('messages.text') }).pressSequentially(' ');
  await captureScreen('message-renewal-edited');
  await page.getByRole('radio', { name: 'ES', exact: true }).click();
  await captureScreen('message-edits-kept');
  await pressButton(t('common.close'));
  await captureScreen('message-discard');
});

captureScreens('unavailable documents', {}, async ({ captureScreen, captureLoadError, openRoute }) => {
  await captureLoadError('daily-summary-load-error', () => openRoute('DailySummary', { date: '2027-01-12' }));
  await captureLoadError('import-load-error', () => openRoute('StudentImport'));
  await captureLoadError('report-load-error', () => openRoute('Report', { studentId: 'deleted' }));
  await captureScreen('report-student-deleted');
  await captureLoadError('message-load-error', () =>
    openRoute('MessagePreview', { kind: 'winBack', studentId: 'deleted' }),
  );
  await captureScreen('message-student-deleted');
  await openRoute('MessagePreview', { kind: 'followUp', lessonId: 'deleted' });
  await captureScreen('message-lesson-deleted');
});

captureScreens('report', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  await openRoute('Report', { studentId: 'lucia' });
  await page.getByRole('button', { name: t('report.share.pdf') }).waitFor();
  await captureScreen('report');
  await page.getByText(/The PDF lists|El PDF incluye|Le PDF reprend/).scrollIntoViewIfNeeded();
  await captureScreen('report-end');
  await openRoute('Report', { studentId: 'marco' });
  await pressButton(t('report.period'));
  await captureScreen('report-period');
  await page.evaluate(() => window.previewServices.clock.advanceTime(60 * 24 * 3_600_000));
  await page.getByRole('radio', { name: t('report.pastMonths', { count: 1 }) }).click();
  await captureScreen('report-empty-range');
});

captureScreens('daily summary', {}, async ({ page, t, captureScreen, openRoute }) => {
  await openRoute('DailySummary', { date: '2027-01-12' });
  await page.getByRole('button', { name: t('dailySummary.print') }).waitFor();
  await captureScreen('daily-summary');
  await page.getByText(t('dailySummary.errors')).last().scrollIntoViewIfNeeded();
  await captureScreen('daily-summary-end');
  await openRoute('DailySummary', { date: '2028-01-01' });
  await captureScreen('daily-summary-empty');
});

captureScreens('student import', { scenario: 'empty' }, async (context) => {
  const { page, t, captureScreen, openRoute, pressButton } = context;
  await openRoute('StudentImport');
  await captureScreen('import-start');
  await chooseFile(context, t('studentImport.chooseFile'), 'Who,Price\nAna,30');
  await captureScreen('import-refused');
  await chooseFile(context, t('studentImport.chooseAnotherFile'), STUDENT_LIST);
  await page.getByRole('switch').click();
  await captureScreen('import-over-limit');
  await page
    .getByRole('checkbox', { name: /Lena/ })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen('import-rows');
  await page.getByRole('radio', { name: t('studentImport.groups.duplicate') }).click();
  await captureScreen('import-duplicates');
  await page.getByRole('radio', { name: t('studentImport.groups.invalid') }).click();
  await captureScreen('import-problems');
  await pressButton(t('studentImport.import', { count: 8 }));
  await captureScreen('import-result');
});

captureScreens('import at the free limit', { scenario: 'free-limit' }, async (context) => {
  const { page, t, captureScreen, openRoute, pressButton } = context;
  await openRoute('StudentImport');
  await chooseFile(context, t('studentImport.chooseFile'), STUDENT_LIST);
  await captureScreen('import-limit-reached');
  await page.getByRole('switch').click();
  // The SQLite worker receives no further statement, so the import stays in progress.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
    window.getDatabaseIdleMs = () => Infinity;
  });
  await pressButton(t('studentImport.import', { count: 8 }));
  await page.getByText(t('studentImport.importing')).waitFor();
  await captureScreen('import-progress');
});
