import { expect, openPreview, test } from '../previewPage';

test.use({ viewport: { width: 1280, height: 900 } });

test('follows an event that the panel adds, renames and deletes', async ({ page }) => {
  await openPreview(page);
  const app = page.frameLocator('iframe');
  await page.locator('summary', { hasText: 'Calendar' }).click();

  const newEventForm = page.getByRole('form', { name: 'New event' });
  await newEventForm.getByLabel('Event title').fill('Spanish class');
  await newEventForm.getByLabel('Event start').fill('2027-01-12T19:00');
  await newEventForm.getByRole('button', { name: 'Add event' }).click();
  await expect(app.getByText('Spanish class')).toBeVisible();

  const eventForm = page.getByRole('form', { name: 'Spanish class' });
  await eventForm.getByLabel('Event title').fill('Lesson with Priya');
  await eventForm.getByRole('button', { name: 'Update' }).click();
  await expect(app.getByText('Priya Nair')).toBeVisible();

  await page.getByRole('form', { name: 'Lesson with Priya' }).getByRole('button', { name: 'Delete' }).click();
  await expect(app.getByText('Priya Nair')).toHaveCount(0);
});
