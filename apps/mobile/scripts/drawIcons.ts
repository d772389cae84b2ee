// Draws the app icon and the mark for the splash and Android's adaptive icon.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM } from './chromium';

/** A clock face, three quarters worked, whose hands make a tick. */
function drawing(ground: string, scale: number): string {
  return `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block;background:${ground}">
    <g transform="scale(${scale})" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
      <circle r="30" opacity="0.3" />
      <path d="M0 -30 A30 30 0 1 1 -30 0" />
      <path d="M-11 0 L-2 9 L13 -9" />
    </g></svg></body>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const pictures = { 'app-icon': drawing('#0A6E4A', 1), 'app-mark': drawing('none', 0.7) };
  for (const [name, markup] of Object.entries(pictures)) {
    await page.setContent(markup);
    await page.screenshot({
      path: join(__dirname, `../assets/${name}.png`),
      omitBackground: name === 'app-mark',
    });
  }
  await browser.close();
}

void drawIcons();
