import { LANGUAGE_CODES, LANGUAGES } from '../src/i18n/languages';
import { expect, test } from './support/app';

test.describe('on a phone set to Hong Kong Chinese', () => {
  test.use({ locale: 'zh-HK' });

  test('no frame is in another language', async ({ app, page }) => {
    await page.addInitScript(() => {
      const titles = ((window as any).titles = new Set());
      const note = () => titles.add(document.querySelector('h1')?.textContent ?? '');
      new MutationObserver(note).observe(document, {
        childList: true,
        subtree: true,
        characterData: true,
      });
    });
    await page.reload();
    await expect(app.at('setup-submit')).toHaveText('連線');
    expect(await page.evaluate(() => [...(window as any).titles].filter(Boolean))).toEqual([
      '工時記錄',
    ]);
  });
});

test('a switch loads nothing, is drawn in its own font, and keeps the scroll position', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.signIn();
  await app.tap('tab-settings');
  const row = app.at('language-ja');
  await row.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  const top = async () => (await row.boundingBox())!.y;
  const topBefore = await top();
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));

  for (const language of LANGUAGE_CODES) {
    await app.at(`language-${language}`).dispatchEvent('click');
    const { font, messages } = LANGUAGES[language];
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    await expect(page.locator('[aria-live]').last()).toHaveText(
      messages['settings.languageAnnouncement']
    );
    if (font)
      await expect(app.at('tab-home').getByText(messages['tab.home'])).toHaveCSS(
        'font-family',
        `${font.bundled}-700`
      );
  }
  expect([requests, await top()]).toEqual([[], topBefore]);
});

test('composition is not interrupted, and the Enter that confirms it does not submit', async ({
  app,
  page,
}) => {
  await app.signIn();
  const ime = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    ime.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  await app.at('log-key').focus();
  for (const text of ['ｐ', 'ｐｒｊ', 'ｐｒｊー１５']) await compose(text);
  await expect(app.at('log-key')).toHaveValue('ｐｒｊー１５');
  await ime.send('Input.insertText', { text: 'ｐｒｊー１５' });

  await app.at('log-time').focus();
  await compose('１じか');
  await app.setDeviceLanguage('ja');
  await expect(app.at('log-time-error')).toBeVisible();
  await compose('１時間');
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await ime.send('Input.insertText', { text: '１時間' });
  await page.keyboard.insertText('半');
  await expect(app.at('log-time')).toHaveValue('１時間半');
  await expect(app.at('log-key')).toHaveValue('PRJ-15');

  await page.keyboard.press('Enter');
  await expect(app.at('summary-total')).toHaveText('1時間30分');
  expect(app.issue('PRJ-15').worklogs).toHaveLength(1);
});
