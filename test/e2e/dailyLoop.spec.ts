import { expect, openPreview, test } from '../previewPage';

const CURRENT_LESSON_NAME = /Lucía.*10:00–10:50/;

test.use({ viewport: { width: 1280, height: 900 } });

test('carries a note from a calendar event to the timeline and to next week’s briefing', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  const app = page.frameLocator('iframe');
  const panel = page.locator('#panel');
  const pressButton = (name: string | RegExp) => app.getByRole('button', { name }).first().click();

  async function openDrawerScreen(name: string | RegExp) {
    await pressButton('Open menu');
    await app.getByRole('link', { name }).click();
  }

  await openDrawerScreen('Students');
  await pressButton('Add student');
  await app.getByLabel('Name', { exact: true }).fill('Lucía');
  await pressButton('Save');
  await expect(app.getByText('Lucía added')).toBeVisible();
  await openDrawerScreen(/Today/);

  await panel.locator('summary', { hasText: 'Calendar' }).click();
  await panel.getByLabel('Load an .ics file').setInputFiles('test/fixtures/google-calendar.ics');
  await pressButton(CURRENT_LESSON_NAME);
  await expect(app.getByRole('heading', { name: 'Briefing' })).toBeVisible();

  await app.getByRole('button', { name: 'Write note' }).last().click();
  await app.getByRole('textbox', { name: 'Covered' }).fill('Past simple');
  await app.getByRole('textbox', { name: 'Next time' }).fill('Present perfect');
  await pressButton('Save');
  await expect(app.getByText('Note saved')).toBeVisible();

  await page.reload();
  await openDrawerScreen('Students');
  await pressButton(/Lucía/);
  await expect(app.getByRole('button', { name: /Past simple/ })).toBeVisible();

  await pressButton('Back');
  await panel.getByRole('button', { name: '+1 week' }).click();
  await openDrawerScreen(/Today/);
  // Until Today refreshes, its card shows last week's lesson, with "Edit note".
  await expect(app.getByRole('button', { name: 'Write note' })).toBeVisible();
  await pressButton(CURRENT_LESSON_NAME);
  await expect(app.getByText('Plan for today')).toBeVisible();
  await expect(app.getByText('Present perfect', { exact: true }).last()).toBeVisible();
});
