import type { Page } from '@playwright/test';
import { captureScreens } from './captureScreens';

const DAY_MS = 86_400_000;

async function setStoreCondition(page: Page, condition: string, location = 'cloud') {
  await page.evaluate(
    ([newCondition, newLocation]) => {
      window.previewServices.backupStore.setCondition(newCondition, newLocation);
      window.previewServices.appLifecycle.reopenApp();
    },
    [condition, location],
  );
}

captureScreens('backups', {}, async ({ page, t, captureScreen, pressButton }) => {
  const dailyRows = page.getByRole('button', { name: t('backups.kinds.automatic') });
  await pressButton(t('common.menu'));
  await page.getByText(t('backups.status.cloud')).waitFor();
  await captureScreen('backups-drawer');
  await pressButton(t('backups.status.cloud'));
  for (const rowIndex of [0, 1, 2]) {
    await dailyRows.nth(rowIndex).waitFor();
    await page.evaluate(
      (durationMs) => window.previewServices.clock.advanceTime(durationMs),
      DAY_MS - 2_220_000,
    );
  }
  await dailyRows.nth(3).waitFor();
  await captureScreen('backups');

  await dailyRows.first().click();
  await captureScreen('backups-actions');
  await pressButton(t('backups.restoreHint'));
  await page.getByTestId('system-dialog').waitFor();
  await captureScreen('backups-confirmation');
  await pressButton(t('common.cancel'));

  await setStoreCondition(page, 'signedOut');
  await page.getByText(t('backups.status.local')).waitFor();
  await captureScreen('backups-signed-out');
  await setStoreCondition(page, 'full');
  await pressButton(t('backups.backUpNow'));
  await page.getByText(t('backups.warnings.cloudFull.message')).waitFor();
  await captureScreen('backups-cloud-full');
  await setStoreCondition(page, 'noDirectory', 'directory');
  await captureScreen('backups-android');
  await setStoreCondition(page, 'unreachable', 'directory');
  await captureScreen('backups-directory-unreachable');

  await setStoreCondition(page, 'available');
  await page.evaluate(() => {
    window.previewServices.backupStore.saveBackup = () => new Promise(() => undefined);
  });
  await pressButton(t('backups.backUpNow'));
  await page.getByText(t('backups.steps.saving')).waitFor();
  await captureScreen('backups-progress');
});

captureScreens(
  'no backups',
  { scenario: 'empty' },
  async ({ page, t, captureScreen, pressButton, openRoute }) => {
    await openRoute('Backups');
    await captureScreen('backups-empty');

    await page.evaluate(() =>
      window.previewServices.backupStore.filePicker.setSelectedFile(
        'a.csv',
        new TextEncoder().encode('name'),
      ),
    );
    await pressButton(t('backups.importFile'));
    await page.getByText(t('backups.invalid.foreign')).waitFor();
    await captureScreen('backups-import-refused');
  },
);

captureScreens(
  'restore during onboarding',
  { scenario: 'first-run' },
  async ({ captureScreen, openRoute }) => {
    await openRoute('Backups');
    await captureScreen('backups-onboarding');
  },
);

captureScreens('database error', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('Backups');
  await page.getByRole('button', { name: t('backups.kinds.automatic') }).waitFor();
  await page.evaluate(async () => {
    const { databaseFiles } = window.previewServices;
    const bytes = await databaseFiles.readBytes('lesson-notes.sqlite');
    await databaseFiles.writeBytes('lesson-notes.sqlite', bytes.fill(255, 20));
  });
  await page.reload();
  await page.getByText(t('common.databaseFailedTitle')).waitFor();
  await captureScreen('database-error');

  await pressButton(t('backups.recover'));
  await captureScreen('database-error-backups');
});

captureScreens('reinstall', {}, async ({ page, t, captureScreen, openRoute }) => {
  await openRoute('Backups');
  await page.getByRole('button', { name: t('backups.kinds.automatic') }).waitFor();
  await page.evaluate(() => window.previewServices.databaseFiles.deleteFile('lesson-notes.sqlite'));
  await page.reload();
  await page.getByText(t('onboarding.welcome.backupFoundTitle')).waitFor();
  await captureScreen('onboarding-backup-found');
});

captureScreens('crash', {}, async ({ page, t, captureScreen, openRoute }) => {
  await page.evaluate(() =>
    Object.defineProperty(window.previewServices.backupStore, 'location', {
      get() {
        throw new Error('injected render failure');
      },
    }),
  );
  await openRoute('Backups');
  await page.getByText(t('common.crashTitle')).waitFor();
  await captureScreen('crash');
});
