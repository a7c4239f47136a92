import { expect, openPreview, test } from '../previewPage';

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page);
  await page.getByText('Widgets and shortcuts').click();
});

test('advances the widget to the next lesson', async ({ page }) => {
  const widget = page.getByRole('group', { name: 'Widget', exact: true });
  await expect(widget.getByRole('button').first()).toContainText('NowLucía Ortega');

  await page.getByRole('button', { name: '+1 hour' }).click();

  await expect(widget.getByRole('button').first()).toContainText('NextKenji Sato');
});

test('counts down during the lesson in progress', async ({ page }) => {
  await expect(page.getByRole('button', { name: /Lucía Ortega Ends at 10:50/ })).toContainText('32:00');
});
