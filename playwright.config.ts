import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

const port = process.env.PORT ?? '4173';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: process.env.PICTURES ? [] : ['pictures.spec.js'],
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  reporter: 'list',
  webServer: { command: 'npm run -s preview', url: `http://127.0.0.1:${port}` },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
});
