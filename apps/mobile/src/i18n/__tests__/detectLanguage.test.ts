import { join } from 'node:path';

import { readCases } from '../../test-utils/cases';
import { detectLanguage } from '../detectLanguage';

test.each([
  ...readCases(join(__dirname, 'languages.tsv')).map(([tags, language]) => [tags, language]),
  ['zh_TW', 'zh-Hant'],
  ['zh-u-rg-tw', 'zh-Hans'],
  ['zh-MO', 'zh-Hant'],
  ['', 'en'],
])('%s gives %s', (tags, language) => expect(detectLanguage(tags.split(','))).toBe(language));
