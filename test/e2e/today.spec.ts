import { expect, openPreview, test } from '../previewPage';

test('confirms an ended lesson on Today and undoes it', async ({ page }) => {
  await openPreview(page);
  const heldButton = page.getByRole('button', { name: 'Mark held: Amélie Roux' });

  await heldButton.click();
  await expect(heldButton).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(heldButton).toBeVisible();
});

test('opens the briefing from a planned reminder in the panel', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page);
  await page.locator('summary', { hasText: 'Notifications' }).click();

  await page
    .getByRole('group', { name: 'Kenji Sato at 11:30' })
    .first()
    .getByRole('button', { name: 'Tap' })
    .click();

  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Briefing' })).toBeVisible();
});
