import { expect, openPreview, test } from '../previewPage';

test('selects a calendar for a new lesson after retrying a failed load', async ({ page }) => {
  await openPreview(page);
  await page.getByText('Lucía Ortega').filter({ visible: true }).first().waitFor();
  await page.evaluate(() => window.setDatabaseFailure(true));
  await page.evaluate(() => window.previewNavigation.navigate('LessonForm', {}));
  await page.getByRole('heading', { name: 'Couldn’t load this' }).waitFor();

  await page.evaluate(() => window.setDatabaseFailure(false));
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Calendar, Teaching' })).toBeVisible();
});
