import { LANGUAGE_CODES } from '../src/i18n/languages';
import { expect, JIRA_URL, test, type App } from './support/app';
import { inspectTexts, seriousAccessibilityFaults, withTextScaled } from './support/inspect';
import { SCENES } from './support/scenes';

const NEVER_TRANSLATED = /Jira( Server)?|VPN|URL|English|[A-Z]+-\d+|jira\.example\.com|\d[hm]/g;

/** Jira's text is shown as it is, in every language. */
function jiraTexts({ jira: { site } }: App) {
  const texts = [
    JIRA_URL,
    ...site.types.map(({ name }) => name),
    ...site.users.flatMap(({ name, displayName }) => [name, displayName]),
    ...site.issues.flatMap(({ summary, status, worklogs }) => [
      summary,
      status,
      ...worklogs.map(({ comment }) => comment ?? ''),
    ]),
  ];
  return [...new Set(texts)].filter(Boolean).sort((one, other) => other.length - one.length);
}

for (const [name, show] of Object.entries(SCENES)) {
  test(`${name} fits, is translated and is accessible`, async ({ app, page }) => {
    await show(app);
    const theirs = jiraTexts(app);
    const ours = (text: string) =>
      theirs.reduce((rest, each) => rest.replaceAll(each, ''), text).trim();

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await seriousAccessibilityFaults(page), colorScheme).toEqual([]);
    }

    for (const width of [390, 320]) {
      await page.setViewportSize({ width, height: width === 320 ? 568 : 844 });
      for (const language of LANGUAGE_CODES) {
        await app.setDeviceLanguage(language);
        await expect(page.locator('html')).toHaveAttribute('lang', language);
        for (const scale of [1, 1.3]) {
          const texts = await withTextScaled(page, scale, () => inspectTexts(page));
          const isEnglish = (text: string) =>
            /[a-z]{2}/i.test(ours(text).replace(NEVER_TRANSLATED, ''));
          const faults = texts.filter(
            ({ text, isCut }) => (isCut && ours(text)) || (language !== 'en' && isEnglish(text))
          );
          expect(texts.length).toBeGreaterThan(3);
          expect.soft(faults, `${language}, ${width} wide, text at ${scale}`).toEqual([]);
        }
      }
    }
  });
}

test('the walk notices text that does not fit', async ({ app, page }) => {
  await app.signIn();
  const texts = await withTextScaled(page, 3, () => inspectTexts(page));
  expect(texts).toContainEqual({ text: 'Settings', isCut: true });
});
