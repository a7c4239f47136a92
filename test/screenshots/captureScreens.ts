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
  pressButton: (name: string | RegExp) => Promise<void>;
  openDrawerScreen: (routeName: string) => Promise<void>;
  openRoute: (routeName: string, routeParams?: object) => Promise<void>;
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

      await steps({
        page,
        t,
        pressButton,
        openRoute,
        openDrawerScreen: (routeName) => openRoute('Main', { screen: routeName }),
        async captureScreen(name) {
          await page.waitForTimeout(SETTLE_DURATION_MS);
          await page.waitForFunction((idleMs) => window.getDatabaseIdleMs() > idleMs, SETTLE_DURATION_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
          if (variantName === 'light') await checkAccessibility(page, name);
        },
      });
    });
  }
}
