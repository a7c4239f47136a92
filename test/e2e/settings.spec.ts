import { expect, openPreview, test } from '../previewPage';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByText('Settings', { exact: true }).click();
});

test('shares the notes export from Settings', async ({ page }) => {
  await page.getByRole('button', { name: 'Export notes' }).click();

  await expect
    .poll(() => page.evaluate(() => window.previewServices.sharing.sharedFiles[0]?.fileName))
    .toMatch(/\.csv$/);
});

test('finds a currency by its name and keeps it after a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('dialog').getByLabel('Search').fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await page.getByRole('button', { name: 'Currency Japanese yen' }).waitFor();

  await page.reload();
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByText('Settings', { exact: true }).click();

  await expect(page.getByRole('button', { name: 'Currency Japanese yen' })).toBeVisible();
});
