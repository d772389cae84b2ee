// Pictures every scene in every language, light, dark and at twice the text size, and Home for the README.
import { join } from 'node:path';

import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { expect, test } from '../support/app';
import { scaleText } from '../support/inspect';
import { SCENES } from '../support/scenes';

const ALL_PICTURES = join(__dirname, '../../dist/pictures');
const README_PICTURES = join(__dirname, '../../../../docs/images');

for (const [name, show] of Object.entries(SCENES)) {
  test(name, async ({ app, page }) => {
    await show(app);
    if (!name.endsWith('logged')) await expect(app.at('toast')).toBeHidden({ timeout: 15_000 });
    await page.mouse.move(0, 0);
    for (const language of LANGUAGE_CODES) {
      await app.setDeviceLanguage(language);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        const path = join(ALL_PICTURES, `${name}.${colorScheme}.${language}.png`);
        await page.screenshot({ path, animations: 'disabled', scale: 'css' });
      }
      if (name === 'home')
        await page.screenshot({ path: join(README_PICTURES, `home-${language}.png`) });
    }
    await page.setViewportSize({ width: 320, height: 568 });
    await scaleText(page, 2);
    for (const language of LANGUAGE_CODES) {
      await app.setDeviceLanguage(language);
      await page.waitForTimeout(100);
      await page.screenshot({
        path: join(ALL_PICTURES, `${name}.large.${language}.png`),
        scale: 'css',
      });
    }
  });
}
