import { captureScreens } from './captureScreens';

captureScreens('drawer', {}, async ({ t, captureScreen, pressButton }) => {
  await pressButton(t('common.menu'));
  await captureScreen('drawer');
});
