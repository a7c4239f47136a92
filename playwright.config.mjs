import { defineConfig } from '@playwright/test';
import which from 'which';

const previewPort = Number(process.env.PREVIEW_PORT ?? 5183);
const baseURL = `http://127.0.0.1:${previewPort}`;
const viteOptions = '--config dev/vite.config.mts';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'benchmarks', testDir: 'bench/preview', workers: 1 },
  ],
  webServer: {
    command: `vite build ${viteOptions} --logLevel error && vite preview ${viteOptions} --port ${previewPort} --strictPort`,
    url: baseURL,
    timeout: 240_000,
  },
});
