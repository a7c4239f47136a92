import { expect, openPreview, test } from '../previewPage';

test('adds a student and finds her without accents after a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: 'Students' }).click();
  await page.getByRole('button', { name: 'Add student' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Łucja Søndergård');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('1 of 5')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('lucja sondergard');
  await page.getByRole('button', { name: 'Łucja Søndergård' }).click();

  await expect(page.getByRole('heading', { name: 'Łucja Søndergård' })).toBeVisible();
});

test('loads older lessons when the timeline is scrolled', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: 'Students' }).click();
  await page.getByRole('button', { name: /Lucía Ortega.*In a lesson now/ }).click();
  await page.getByRole('tablist').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('button', { name: /^\d+ Jul/ }).first()).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('saves the blocked sixth student after the purchase', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: 'Students' }).click();
  await page.getByRole('button', { name: 'Add student' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Farid Aziz');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: /^Unlock for/ }).click();

  await expect(page.getByRole('radio', { name: 'Active 6' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Farid Aziz/ })).toBeVisible();
});
