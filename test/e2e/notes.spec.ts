import { expect, openPreview, test } from '../previewPage';

test('keeps the timer and its tags in the draft across a reload', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Timer' }).click();
  await page.getByRole('checkbox', { name: 'Prepositions' }).click();
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Timer' }).click();
  await expect(page.getByText('Paused')).toBeVisible();
  await page.getByRole('button', { name: 'End lesson' }).click();

  await expect(page.getByRole('textbox', { name: 'Covered' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Prepositions' })).toBeChecked();
});

test('restores a draft after a reload and saves it offline', async ({ page, context }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Write note' }).first().click();
  await page.getByRole('textbox', { name: 'Covered' }).pressSequentially('Past tense');
  await page.waitForTimeout(1000);
  await expect(page.getByText('Draft saved')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Write note' }).first().click();
  await expect(page.getByRole('textbox', { name: 'Covered' })).toHaveValue('Past tense');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Note saved')).toBeVisible();
});

test('keeps the other tags in position when one is selected', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Write note' }).click();
  const [firstTag, secondTag] = [page.getByRole('checkbox').nth(0), page.getByRole('checkbox').nth(1)];
  const expectedBox = await secondTag.boundingBox();

  await firstTag.click();

  await expect(firstTag).toBeChecked();
  expect((await secondTag.boundingBox()).x).toBeCloseTo(expectedBox.x, 0);
});
