import moment from 'moment';

import { LANGUAGES, type Language } from '../src/i18n/languages';

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index)
);
/** What the screens draw beside the catalogue: the dash of an unread total, and a separator. */
const MARKS = '–·';

/** Every character that the app itself can show in a language. */
export function fontCharacters(language: Language): string {
  const { ownName, messages, dates } = LANGUAGES[language];
  const names = moment.localeData(dates.momentLocale);
  const texts = [
    PRINTABLE_ASCII,
    MARKS,
    ownName,
    ...Object.values(messages),
    ...Object.values(dates.patterns),
    ...names.weekdays(),
    ...names.weekdaysShort(),
    ...names.weekdaysMin(),
  ];
  return [...new Set(texts.join(''))].sort().join('');
}
