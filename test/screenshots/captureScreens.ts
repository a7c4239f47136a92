import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { getTranslator, type Translate } from '../../src/i18n/translator';
import { expect, openPreview, test } from '../previewPage';

const SETTLE_DURATION_MS = 300;

const VARIANTS = {
  light: { language: 'en', locale: 'en-GB', colorScheme: 'light', width: 390, height: 844 },
  dark: { language: 'en', locale: 'en-GB', colorScheme: 'dark', width: 430, height: 932 },
  narrow: { language: 'fr', locale: 'fr-FR', colorScheme: 'light', width: 320, height: 694 },
  'large-text': { language: 'es', locale: 'es-ES', colorScheme: 'light', width: 390, height: 844 },
} as const;

export interface CaptureContext {
  page: Page;
  /** Translates into the variant's language, for locating controls. */
  t: Translate;
  /** Saves screenshots/<variant>/<name>.png and checks the screen with axe. */
  captureScreen: (name: string) => Promise<void>;
  /** Runs `openScreen` while every query fails, captures the error state, and then recovers with its retry button. */
  captureLoadError: (name: string, openScreen: () => Promise<unknown>) => Promise<void>;
  /** While true, every query and write fails. */
  setDatabaseFailure: (shouldFail: boolean) => Promise<void>;
  pressButton: (name: string | RegExp) => Promise<void>;
  openDrawerScreen: (routeName: string) => Promise<void>;
  openRoute: (routeName: string, routeParams?: object) => Promise<void>;
}

async function waitUntilIdle(page: Page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.waitForFunction((idleMs) => window.getDatabaseIdleMs() > idleMs, SETTLE_DURATION_MS);
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}

/** Runs `steps` once per variant. The narrow variant replaces the default scenario with long names. */
export function captureScreens(
  title: string,
  { scenario }: { scenario?: string },
  steps: (context: CaptureContext) => Promise<void>,
) {
  for (const [variantName, { language, locale, colorScheme, width, height }] of Object.entries(VARIANTS)) {
    test(`${title} @${variantName}`, async ({ page }) => {
      const t = getTranslator(language);
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await openPreview(page, {
        scenario: scenario ?? (variantName === 'narrow' ? 'long-names' : 'working-day'),
        locale,
        insets: '',
        fontScale: variantName === 'large-text' ? '2' : '1',
      });
      await page.waitForFunction(() => window.previewNavigation?.isReady());

      const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
      const openRoute = (routeName: string, routeParams?: object) =>
        page.evaluate(
          ([name, params]) => window.previewNavigation.navigate(name, params),
          [routeName, routeParams],
        );

      const setDatabaseFailure = (shouldFail: boolean) =>
        page.evaluate((value) => window.setDatabaseFailure(value), shouldFail);

      async function captureScreen(name: string) {
        await waitUntilIdle(page);
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        if (variantName === 'light') await checkAccessibility(page, name);
      }

      async function captureLoadError(name: string, openScreen: () => Promise<unknown>) {
        const errorHeading = page.getByRole('heading', { name: t('common.loadFailedTitle') });
        await waitUntilIdle(page);
        await setDatabaseFailure(true);
        await openScreen();
        await errorHeading.first().waitFor();
        await captureScreen(name);
        await setDatabaseFailure(false);
        await page
          .getByRole('button', { name: t('common.retry') })
          .last()
          .click();
        await expect(errorHeading).toHaveCount(0);
      }

      await steps({
        page,
        t,
        captureScreen,
        captureLoadError,
        setDatabaseFailure,
        pressButton,
        openRoute,
        openDrawerScreen: (routeName) => openRoute('Main', { screen: routeName }),
      });
    });
  }
}
