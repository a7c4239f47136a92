import type { Page } from '@playwright/test';
import { expect, openPreview, test } from '../previewPage';

async function pressButtons(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test('takes a tutor with 30 students from install to Today in six taps', async ({ page }) => {
  await openPreview(page, { scenario: 'first-run-30-students' });

  await pressButtons(page, ['Get started', 'Connect calendar', 'Continue']);
  await page.getByRole('heading', { name: 'A little about you' }).waitFor();
  // The calendar holds 30 regular students and one trial.
  await pressButtons(page, ['Continue', 'Add 31 students', 'Turn on reminders']);

  await expect(page.getByText('6 lessons today')).toBeVisible();
  await expect(page.getByText('Inés Ivanov').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByText('No student yet')).toHaveCount(0);
});
