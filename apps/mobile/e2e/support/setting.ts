import { join } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { CHROMIUM } from '../../scripts/chromium';

const PORTS = { web: 48311, demo: 48312, baseline: 48313 };
type Build = keyof typeof PORTS;

export function addressOf(build: Build): string {
  return `http://127.0.0.1:${PORTS[build]}`;
}

/** Serves an exported build as static files. */
export function serve(build: Build): { command: string; url: string; cwd: string } {
  return {
    command: `npx sirv dist/${build} --host 127.0.0.1 --port ${PORTS[build]} --quiet`,
    url: addressOf(build),
    cwd: join(__dirname, '../..'),
  };
}

export const PHONE: PlaywrightTestConfig['use'] = {
  baseURL: addressOf('web'),
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Taipei',
  actionTimeout: 15_000,
  launchOptions: CHROMIUM,
};
