import { expect, openPreview, test } from '../previewPage';

test('covers unpaid lessons with a new package after naming the changed totals', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: 'Earnings' }).click();
  await page.getByRole('button', { name: '€60.00 unpaid · 2 lessons' }).click();
  await page.getByRole('button', { name: /^Priya Nair €60.00/ }).click();
  await page.getByText('Oldest first').waitFor();
  await page.getByRole('button', { name: /^Priya Nair €60.00/ }).click();
  await page.getByRole('tab', { name: 'Package' }).click();

  await page.getByRole('button', { name: 'Add package' }).click();
  await page.getByLabel('Total price').fill('270');
  await page.getByRole('switch', { name: 'Cover 2 unpaid lessons' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/January 2027: €30.00 → €27.00/)).toBeVisible();
  await page.getByRole('button', { name: 'Change', exact: true }).click();

  await expect(page.getByText('8 of 10 lessons left')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Nothing left to pay')).toBeVisible();
});
