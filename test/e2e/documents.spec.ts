import type { Page, TestInfo } from '@playwright/test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getPdfSource } from '../../dev/fakes/FakePrinter';
import { createReportDocument } from '../../src/documents/createReportDocument';
import { Formatters } from '../../src/i18n/Formatters';
import { getTranslator } from '../../src/i18n/translator';
import { getTheme } from '../../src/ui/theme/themes';
import { expect, openPreview, test } from '../previewPage';

async function openRoute(page: Page, routeName: string, routeParams?: object, parameters = {}) {
  await openPreview(page, parameters);
  await page.waitForFunction(() => window.previewNavigation?.isReady());
  await page.evaluate(
    ([name, params]) => window.previewNavigation.navigate(name, params),
    [routeName, routeParams],
  );
}

/** Prints `html` with Chromium, and returns the text and width of each page. */
async function printHtml(page: Page, html: string, testInfo: TestInfo) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdfBytes = await printPage.pdf({
    preferCSSPageSize: true,
    path: testInfo.outputPath('document.pdf'),
  });

  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, pageIndex) => {
      const pdfPage = await pdf.getPage(pageIndex + 1);
      const { items } = await pdfPage.getTextContent();
      return { text: items.map((item) => item.str).join(''), widthPoints: Math.round(pdfPage.view[2]) };
    }),
  );
}

async function printSharedDocument(page: Page, testInfo: TestInfo) {
  await page.waitForFunction(() => window.previewServices.sharing.sharedFiles.length > 0);
  const sharedBytes = await page.evaluate(() => [...window.previewServices.sharing.sharedFiles[0].contents]);
  return printHtml(page, getPdfSource(Uint8Array.from(sharedBytes)), testInfo);
}

function createSpanishReportHtml(topicTexts: string[]) {
  const report = {
    student: { name: 'Lucía Ortega', language: 'es' },
    range: { startDate: '2026-10-01', endDate: '2026-12-31' },
    lessonCount: topicTexts.length,
    totalMinutes: 60 * topicTexts.length,
    dueHomeworkCount: 0,
    improvements: [],
    practiceAreas: [],
    planText: '',
    topics: topicTexts.map((text) => ({ date: '2026-12-01', text })),
  };
  const formatters = new Formatters('es', { regionCode: 'ES' });
  const context = {
    t: getTranslator('es'),
    formatters,
    theme: getTheme('plum', false),
    tutorName: '',
    regionCode: 'ES',
  };
  return createReportDocument(report, context).html;
}

test('prints a report with Spanish labels on A4 paper', async ({ page }, testInfo) => {
  await openRoute(page, 'Report', { studentId: 'lucia' });
  await page.getByRole('radio', { name: 'ES', exact: true }).click();
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const [firstPage] = await printSharedDocument(page, testInfo);

  expect(firstPage).toEqual({
    widthPoints: 595,
    text: expect.stringMatching(
      /Informe de progreso.*Lucía Ortega.*deberes hechos.*Para seguir practicando.*Próximo paso.*Lo que vimos/,
    ),
  });
});

test('breaks a long report between lessons and repeats the heading', async ({ page }, testInfo) => {
  const pages = await printHtml(
    page,
    createSpanishReportHtml(Array(40).fill('Start\nmiddle\nend')),
    testInfo,
  );

  expect(pages.length).toBeGreaterThan(2);
  for (const { text } of pages) expect(text).toMatch(/Lo que vimos\s*1 dic\s*Start.*end$/);
});

test('prints markup, placeholders and Cyrillic as written', async ({ page }, testInfo) => {
  const [firstPage] = await printHtml(page, createSpanishReportHtml(['<b>& {{name}} Привет']), testInfo);

  expect(firstPage.text).toContain('<b>& {{name}} Привет');
});

test('prints the daily summary on Letter paper in the United States', async ({ page }, testInfo) => {
  await openRoute(page, 'DailySummary', { date: '2027-01-12' }, { locale: 'en-US' });
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const [firstPage] = await printSharedDocument(page, testInfo);

  expect(firstPage).toEqual({ widthPoints: 612, text: expect.stringContaining('Tuesday, January 12') });
});

test('prints a statement with its total', async ({ page }, testInfo) => {
  await openRoute(page, 'MessagePreview', { kind: 'paymentReminder', studentId: 'priya' });
  await page.getByRole('button', { name: 'PDF statement' }).click();

  const [firstPage] = await printSharedDocument(page, testInfo);

  expect(firstPage.text).toMatch(/Total to pay\s*€60\.00/);
});

async function viewSharedReport(page: Page, shareButtonName: string) {
  await page.setViewportSize({ width: 1200, height: 900 });
  await openPreview(page);
  const appFrame = page.frameLocator('iframe');
  await appFrame.getByRole('button', { name: 'Open menu' }).click();
  await appFrame.getByRole('link', { name: 'Students' }).click();
  await appFrame.getByRole('button', { name: /Lucía Ortega.*In a lesson now/ }).click();
  await appFrame.getByRole('button', { name: 'Report', exact: true }).click();
  await appFrame.getByRole('button', { name: shareButtonName }).click();

  const viewerPage = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'View', exact: true }).click();
  return viewerPage;
}

test('opens a shared PDF from the preview panel', async ({ page }) => {
  const viewerPage = await viewSharedReport(page, 'Share PDF');

  await expect(viewerPage.getByRole('heading', { name: 'Lucía Ortega' })).toBeVisible();
});

test('opens a shared image from the preview panel', async ({ page }) => {
  const viewerPage = await viewSharedReport(page, 'Share image');

  await expect(viewerPage.locator('img')).toHaveJSProperty('naturalWidth', 716);
});

test('imports an Excel workbook', async ({ page }) => {
  await openRoute(page, 'StudentImport', undefined, { scenario: 'empty' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles('test/fixtures/student-files/percent-cells.xlsx');

  await expect(page.getByText('€30.00 · 20% commission · Español')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 students' }).click();

  await expect(page.getByRole('heading', { name: '2 students imported' })).toBeVisible();
});
