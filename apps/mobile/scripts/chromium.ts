import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const onPath = String(process.env.PATH ?? '')
  .split(delimiter)
  .map((folder) => join(folder, 'chromium'));

/** The browser named by CHROMIUM, else `chromium` on PATH, else Playwright's own. */
export const CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath.find((file) => existsSync(file)),
};
