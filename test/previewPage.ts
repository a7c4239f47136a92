import { test as baseTest, expect, type Page } from '@playwright/test';

/** Fails any test whose page throws or requests another origin. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack}`));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL)
        problems.push(`request to another origin: ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Opens the preview with the clock stopped on Tuesday 12 January 2027 at 10:18. */
export async function openPreview(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ now: '2027-01-12T10:18', ...parameters })}`);
}
