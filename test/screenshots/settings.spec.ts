import { THEME_NAMES } from '../../src/domain/appearance';
import { captureScreens } from './captureScreens';

const SAMPLE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 3"><path fill="#fff" d="M0 0h4v3H0z"/><path fill="#8cf" d="M0 1h4v2H0z"/><path fill="#fd9" d="M0 2l4-.5V3H0z"/></svg>',
)}`;

captureScreens('settings', {}, async ({ page, t, captureScreen, pressButton, openDrawerScreen }) => {
  await openDrawerScreen('Settings');
  await captureScreen('settings');
  for (const [name, label] of [
    ['name', t('settings.tutorName')],
    ['currency', t('common.currency')],
    ['reminder', t('settings.lessonReminder')],
    ['time', t('settings.eveningSummaryTime')],
  ]) {
    await pressButton(label);
    await captureScreen(`settings-${name}-sheet`);
    await pressButton(t('common.close'));
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await page.getByText(t('settings.unlockedTitle')).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  await pressButton(t('settings.privacy.title'));
  await captureScreen('settings-privacy');
});

captureScreens(
  'settings, denied',
  { scenario: 'permissions-denied' },
  async ({ captureScreen, openDrawerScreen }) => {
    await openDrawerScreen('Settings');
    await captureScreen('settings-denied');
  },
);

captureScreens('themes', {}, async ({ page, t, captureScreen, pressButton, openRoute }) => {
  await openRoute('Appearance');
  await captureScreen('appearance');
  for (const themeName of THEME_NAMES.slice(1)) {
    await page.getByRole('radio', { name: t(`settings.appearance.themes.${themeName}`) }).click();
    await pressButton(t('common.back'));
    await captureScreen(`theme-${themeName}`);
    await openRoute('Appearance');
  }
  await page.evaluate(
    (uri) => (window.previewServices.photoPicker.selectPhoto = async () => uri),
    SAMPLE_PHOTO_URI,
  );
  await pressButton(t('settings.appearance.choosePhoto'));
  await captureScreen('appearance-photo');
  await pressButton(t('common.back'));
  await captureScreen('theme-photo');
});

captureScreens(
  'unlock',
  { scenario: 'free-limit' },
  async ({ page, t, captureScreen, pressButton, openRoute }) => {
    const purchaseLabel = t('unlock.buyForPrice', { price: '€19.99' });
    const setOutcome = (outcome) =>
      page.evaluate((value) => window.previewServices.purchaseGateway.setState({ outcome: value }), outcome);

    await openRoute('Unlock');
    await captureScreen('unlock');
    await pressButton(t('unlock.restore'));
    await captureScreen('unlock-nothing-to-restore');
    for (const outcome of ['failed', 'pending', 'unreachable']) {
      await setOutcome(outcome);
      await pressButton(purchaseLabel);
      await captureScreen(`unlock-${outcome}`);
    }
    await setOutcome('noAnswer');
    await pressButton(t('common.retry'));
    await pressButton(purchaseLabel);
    await captureScreen('unlock-purchasing');
    await page.evaluate(() => window.previewServices.purchaseGateway.approvePurchase());
    await captureScreen('unlock-success');
  },
);
