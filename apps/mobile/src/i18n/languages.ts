import moment from 'moment';

import * as en from './catalogues/en';
import * as ja from './catalogues/ja';
import * as zhHans from './catalogues/zhHans';
import * as zhHant from './catalogues/zhHant';
import type { DateConventions } from './dateConventions';
import type { Messages } from './messageTypes';

// Importing a moment locale makes it the global one, and day keys must not follow it.
moment.locale('en');

export type LanguageEntry = Readonly<{
  ownName: string;
  messages: Messages;
  dates: DateConventions;
  /** Han characters are drawn differently in each language. Null where the system font serves. */
  font: Readonly<{ ios: string; bundled: string }> | null;
}>;

const REGISTRY = {
  'zh-Hant': {
    ownName: '繁體中文',
    ...zhHant,
    font: { ios: 'PingFang TC', bundled: 'NotoSansTC' },
  },
  'zh-Hans': {
    ownName: '简体中文',
    ...zhHans,
    font: { ios: 'PingFang SC', bundled: 'NotoSansSC' },
  },
  en: { ownName: 'English', ...en, font: null },
  ja: { ownName: '日本語', ...ja, font: { ios: 'Hiragino Sans', bundled: 'NotoSansJP' } },
};

export type Language = keyof typeof REGISTRY;

export const LANGUAGES: Readonly<Record<Language, LanguageEntry>> = REGISTRY;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function asLanguage(code: string | null): Language | null {
  return LANGUAGE_CODES.find((language) => language === code) ?? null;
}
