import { defineConfig } from '@playwright/test';

import { PHONE, serve } from '../support/setting';

export default defineConfig({
  testMatch: 'pictures.ts',
  outputDir: '../../test-results/picture-runs',
  fullyParallel: true,
  timeout: 120_000,
  use: { ...PHONE, deviceScaleFactor: 2 },
  webServer: serve('web'),
});
