import type { Page, TestInfo } from '@playwright/test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getPdfSource } from '../../dev/fakes/FakePrinter';
import { expect, openPreview, test } from '../previewPage';

async function openRoute(page: Page, routeName: string, routeParams?: object, parameters = {}) {
  await openPreview(page, parameters);
  await page.waitForFunction(() => window.previewNavigation?.isReady());
  await page.evaluate(
    ([name, params]) => window.previewNavigation.navigate(name, params),
    [routeName, routeParams],
  );
}

/** Prints the HTML of the shared PDF with Chromium, and returns the text and width of each page. */
async function printSharedDocument(page: Page, testInfo: TestInfo) {
  await page.waitForFunction(() => window.previewServices.sharing.sharedFiles.length > 0);
  const sharedBytes = await page.evaluate(() => [...window.previewServices.sharing.sharedFiles[0].contents]);
  const printPage = await page.context().newPage();
  await printPage.setContent(getPdfSource(Uint8Array.from(sharedBytes)));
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

test('prints a report with Spanish labels that continue on a second A4 page', async ({ page }, testInfo) => {
  await openRoute(page, 'Report', { studentId: 'lucia' });
  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('radio', { name: 'All lessons' }).click();
  await page.getByRole('radio', { name: 'ES', exact: true }).click();
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const pages = await printSharedDocument(page, testInfo);

  expect(pages).toHaveLength(2);
  expect(pages[0].widthPoints).toBe(595);
  for (const label of [
    'Informe de progreso',
    'Lucía Ortega',
    'deberes hechos',
    'Para seguir practicando',
    'Próximo paso',
  ]) {
    expect(pages[0].text).toContain(label);
  }
  expect(pages[1].text).toContain('Lo que vimos');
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

test('imports an Excel workbook', async ({ page }) => {
  await openRoute(page, 'StudentImport', undefined, { scenario: 'empty' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles('test/fixtures/student-files/percent-cells.xlsx');

  await expect(page.getByText('€30.00 · 20% commission · Español')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 students' }).click();

  await expect(page.getByRole('heading', { name: '2 students imported' })).toBeVisible();
});
