import { LANGUAGE_CODES } from '../src/i18n/languages';
import { LOCKED } from '../src/stand-in/http';
import { expect, JIRA_URL, test, type App } from './support/app';
import {
  brokenValues,
  inspectTexts,
  lengthenWords,
  scaleText,
  seriousAccessibilityFaults,
} from './support/inspect';
import { SCENES } from './support/scenes';

const NEVER_TRANSLATED =
  /Jira( Server)?|VPN|URL|English|(?<=故事（)Story|[A-Z][A-Z\d_]+-\d+|jira\.example\.com|\d[hm]/g;

const SMALLEST = { width: 320, height: 568 };

/** Jira's text is shown as it is, in every language. */
function jiraTexts({ jira: { site } }: App) {
  const texts = [
    JIRA_URL,
    JSON.parse(LOCKED.body).errorMessages[0],
    "Field 'summary' cannot be set. It is not on the appropriate screen, or unknown.",
    ...site.types.map(({ name }) => name),
    ...site.users.flatMap(({ name, displayName }) => [name, displayName]),
    ...site.issues.flatMap(({ summary, status, worklogs }) => [
      summary,
      summary.replace(/^(【.*?】)+/, ''),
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

    const layoutFaults = async () => [
      ...(await inspectTexts(page)).filter(({ text, isCut }) => isCut && ours(text)),
      ...(await brokenValues(page)),
    ];
    const isEnglish = (text: string) => /[a-z]{2}/i.test(ours(text).replace(NEVER_TRANSLATED, ''));

    for (const size of [page.viewportSize()!, SMALLEST]) {
      await page.setViewportSize(size);
      // The list that can be dragged measures itself, which takes a few frames.
      if (name === 'favorites') await expect.poll(layoutFaults).toEqual([]);
      for (const language of LANGUAGE_CODES) {
        await app.setDeviceLanguage(language);
        await expect(page.locator('html')).toHaveAttribute('lang', language);
        const texts = (await inspectTexts(page)).map(({ text }) => text);
        expect(texts.length).toBeGreaterThan(3);
        if (language !== 'en') expect.soft(texts.filter(isEnglish), language).toEqual([]);
        for (const scale of [2, 1.3, 1]) {
          await scaleText(page, scale);
          const faults = await layoutFaults();
          expect.soft(faults, `${language}, ${size.width} wide, text at ${scale}`).toEqual([]);
        }
      }
    }

    await app.setDeviceLanguage('en');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await lengthenWords(page);
    // A placeholder, or a title from Jira, may end in an ellipsis.
    const cut = (await inspectTexts(page)).filter(({ isCut, mayBeCut }) => isCut && !mayBeCut);
    expect.soft(cut, 'words 40% longer').toEqual([]);
  });

  const { error } = show;
  for (const language of error ? LANGUAGE_CODES : []) {
    test(`${name} shows its error on the smallest phone, in large ${language}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(SMALLEST);
      await app.setDeviceLanguage(language);
      await scaleText(page, 2);
      await show(app);
      await expect(
        app
          .at(error!)
          .getByText(/./)
          .or(app.at(error!))
          .filter({ hasNot: page.locator('div') })
          .filter({ hasText: /\p{L}/u })
          .first()
      ).toBeInViewport({ ratio: 0.9 });
    });
  }
}

for (const name of ['home', 'home-tagged', 'home-tagged-other-day']) {
  test(`${name} needs no scrolling at 375×667, and has its lengths on one row`, async ({
    app,
    page,
  }) => {
    // Less the status bar.
    await page.setViewportSize({ width: 375, height: 667 - 20 });
    await SCENES[name]!(app);
    await expect(app.at('toast')).toBeHidden();
    for (const language of LANGUAGE_CODES) {
      await app.setDeviceLanguage(language);
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      const chip = page.getByTestId(/^chip-/).first();
      for (const part of [app.at('summary-open'), chip, app.at('log-submit')]) {
        await expect(part, language).toBeInViewport({ ratio: 1 });
      }
      const [first, last] = await Promise.all(
        ['quick-15', 'quick-rest'].map((id) => app.at(id).boundingBox())
      );
      expect(last!.y, language).toBe(first!.y);
    }
  });
}

test('the walk notices text that does not fit, and a break inside a duration', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.log('PRJ-12', '1h30m');
  await expect(app.at('toast')).toBeVisible();
  await scaleText(page, 3, { obeysLimits: false });
  expect(await inspectTexts(page)).toContainEqual(
    expect.objectContaining({ text: 'Settings', isCut: true })
  );
  await app.fill({ 'log-time': '10 小時 30 分' });
  expect(await inspectTexts(page)).toContainEqual({ text: '10 小時 30 分', isCut: true });
  await page.addStyleTag({
    content:
      '[data-testid=toast] span { white-space: normal !important; display: block; width: 0 }',
  });
  expect(await brokenValues(page)).toContain('1h 30m');
});
