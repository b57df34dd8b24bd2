import {defineConfig} from '@playwright/test';
import {findChromium} from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'tests', testMatch: '*.test.ts'},
    {name: 'screenshots', testMatch: 'screenshots/capture.ts'},
    {name: 'bench', testDir: '../bench', testMatch: 'screens.ts'},
  ],
});
