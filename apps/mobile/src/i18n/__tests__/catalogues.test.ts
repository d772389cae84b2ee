import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { openSync } from 'fontkit';
import sumBy from 'lodash/sumBy';

import { fontCharacters } from '../../../scripts/fontCharacters';
import { LANGUAGE_CODES, LANGUAGES } from '../languages';

const SRC = join(__dirname, '../..');
const FONTS = join(SRC, '../assets/fonts');
const english: Record<string, string> = LANGUAGES.en.messages;
const baseKey = (key: string) => key.replace(/_(zero|one|two|few|many|other)$/, '');
const KEYS = [...new Set(Object.keys(english).map(baseKey))];
const placeholders = (text: string) => (text.match(/{{\w+}}/g) ?? []).sort();
const NEVER_TRANSLATED =
  /{{\w+}}|Jira( Server| Cloud)?|Data Center|(?<=故事（)Story|VPN|URL|IT|PRJ-12|\S*example\.com|https|[\d}][hm]/g;

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const entries = Object.entries(LANGUAGES[language].messages);

  test('has every key in each of its plural forms, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = KEYS.flatMap((key) =>
      key in english ? key : forms.map((form) => `${key}_${form}`)
    );
    expect(entries.map(([key]) => key).sort()).toEqual(expected.sort());
  });

  test('has the placeholders of the English text, and no nesting', () => {
    for (const [key, text] of entries) {
      expect([key, placeholders(text)]).toEqual([
        key,
        placeholders(english[key] ?? english[`${baseKey(key)}_other`]!),
      ]);
      expect(text).not.toContain('$t(');
    }
  });

  if (!LANGUAGES[language].font) return;

  test('leaves no English word', () => {
    expect(
      entries.filter(([, text]) => /[a-z]{2}/i.test(text.replace(NEVER_TRANSLATED, ' ')))
    ).toEqual([]);
  });

  test('follows the rules of punctuation', () => {
    const looseSpace = /[，。、：？（）「」] | [，。、：？（）「」]/;
    const halfWidthMark = /[぀-鿿][,.?!:]/;
    const loneFullStop = /^[^。]*。$/;
    const faults = [looseSpace, halfWidthMark, loneFullStop];
    expect(entries.filter(([, text]) => faults.some((fault) => fault.test(text)))).toEqual([]);
  });

  test.each([400, 700])('has every character in its font of weight %i', (weight) => {
    const font = openSync(join(FONTS, `${LANGUAGES[language].font!.bundled}-${weight}.ttf`));
    const lacking = [...fontCharacters(language)].filter(
      (each) => !font.hasGlyphForCodePoint(each.codePointAt(0))
    );
    expect(lacking).toEqual([]);
  });
});

test('each Chinese keeps to its own terms', () => {
  expect(Object.values(LANGUAGES['zh-Hant'].messages).join()).not.toMatch(
    /項目|設置|搜索|服務器|緩存|令牌|刷新|默認|數據/
  );
  expect(Object.values(LANGUAGES['zh-Hans'].messages).join()).not.toMatch(
    /出现问题|专案|设定|搜寻|快取|权杖/
  );
});

test('the fonts weigh 1.5 MB at most', () => {
  expect(sumBy(readdirSync(FONTS), (file) => statSync(join(FONTS, file)).size)).toBeLessThan(
    1_500_000
  );
});

test('every key is used', () => {
  const source = readdirSync(SRC, { recursive: true, encoding: 'utf8' })
    .filter(
      (file) =>
        /\.tsx?$/.test(file) && !/__tests__|catalogues|stand-in|test-utils|problems\.ts/.test(file)
    )
    .concat('../app.config.ts')
    .map((file) => readFileSync(join(SRC, file), 'utf8'))
    .join('\n');
  const isUsed = (key: string) => {
    const [group, code] = key.split('.') as [string, string];
    const isBuiltFromCode =
      source.includes(`\`${group}.\${`) &&
      new RegExp(`'${code.replace(/On$/, '')}'| ${code}: `).test(source);
    return source.includes(`'${key}'`) || isBuiltFromCode;
  };
  expect(KEYS.filter((key) => !isUsed(key))).toEqual([]);
});
