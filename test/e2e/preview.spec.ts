import { expect, openPreview, test } from '../previewPage';

test('shows only the app in a narrow window', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByRole('button', { name: 'Open menu' })).toBeVisible();
  await expect(page.getByText('Scenario')).toHaveCount(0);
});

test('keeps a moved clock after a reload in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page);

  await page.getByRole('button', { name: '+1 day' }).click();
  await page.reload();

  await expect(page.getByText(/Wednesday,? 13 January 2027/)).toBeVisible();
});
