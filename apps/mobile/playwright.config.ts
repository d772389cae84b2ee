import { defineConfig } from '@playwright/test';

import { PHONE, serve } from './e2e/support/setting';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: PHONE,
  webServer: [serve('web'), serve('demo')],
});
