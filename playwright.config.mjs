import { defineConfig } from '@playwright/test';

import findChromium from './dev/findChromium.mjs';

const baseURL = `http://localhost:${process.env.E2E_PORT ?? 4050}`;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // Not India's, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: 'node dev/start.mjs --test',
    url: baseURL,
    timeout: 240_000,
    stdout: process.env.STACK_LOG ? 'pipe' : 'ignore',
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
