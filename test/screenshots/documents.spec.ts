import { captureScreens, type CaptureContext } from './captureScreens';

const STUDENT_LIST = [
  'Name;Price;Commission;Language;Email',
  'Hannah Weiß;30;20%;English;',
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
  'Lena Vogel;25;;German;',
].join('\n');

async function chooseFile({ page, pressButton }: CaptureContext, buttonName: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'students.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

captureScreens('messages', {}, async ({ page, t, captureScreen, openRoute }) => {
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
});

captureScreens('report', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  await openRoute('Report', { studentId: 'lucia' });
  await page.getByRole('button', { name: t('report.sharePdf') }).waitFor();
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
  await page.getByRole('radio', { name: t('studentImport.groups.duplicate') }).click();
  await captureScreen('import-duplicates');
  await page.getByRole('radio', { name: t('studentImport.groups.invalid') }).click();
  await captureScreen('import-problems');
  await pressButton(t('studentImport.import', { count: 7 }));
  await captureScreen('import-result');
});
