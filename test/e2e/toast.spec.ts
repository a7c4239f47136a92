import type { Page } from '@playwright/test';
import { expect, openPreview, test } from '../previewPage';

async function openRoute(page: Page, routeName: string, parameters: Record<string, string> = {}) {
  await openPreview(page, parameters);
  await page.waitForFunction(() => window.previewNavigation?.isReady());
  await page.evaluate(
    (name) => window.previewNavigation.navigate(name, { lessonId: 'lucia-week0' }),
    routeName,
  );
}

test('shows a toast above a footer of two rows', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openRoute(page, 'Briefing', { fontScale: '2' });

  await page.getByRole('checkbox').first().click();

  const toastBox = await page.getByRole('alert').boundingBox();
  const upperButtonBox = await page.getByRole('button', { name: 'Start timer' }).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(upperButtonBox.y);
});

test('shows an error once, inside the open sheet', async ({ page }) => {
  await openRoute(page, 'NoteEditor');
  await page.getByRole('button', { name: 'Dictate' }).click();
  await page.evaluate(() => window.setDatabaseFailure(true));

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('dialog').getByText('That didn’t work')).toBeVisible();
  await expect(page.getByText('That didn’t work')).toHaveCount(1);
});
