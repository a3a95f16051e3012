import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';
import { PREVIEW_URL, STACK_ENVIRONMENT } from './e2e/support/stack';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: 'capture.ts' },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    command: 'npx tsx dev/scripts/startTestStack.ts',
    url: `${PREVIEW_URL}/api/health`,
    env: STACK_ENVIRONMENT,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
