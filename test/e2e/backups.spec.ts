import { expect, openPreview, test } from '../previewPage';

test('imports an exported file into a fresh install, and keeps it after a reload', async ({ page }) => {
  await openPreview(page);
  await page.waitForFunction(() => window.previewNavigation?.isReady());
  await page.evaluate(() => window.previewNavigation.navigate('Backups'));
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a backup' }).click();
  const exportPath = await (await downloading).path();

  await openPreview(page, { scenario: 'first-run' });
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  const choosingFile = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a backup' }).click();
  await (await choosingFile).setFiles(exportPath);
  await page.getByTestId('system-dialog').getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(page.getByText('Lucía Ortega').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByText('Calendar access is off')).toHaveCount(0);
  await page.reload();

  await expect(page.getByText('Lucía Ortega').filter({ visible: true }).first()).toBeVisible();
});
