import mapValues from 'lodash/mapValues';

import * as en from '../i18n/catalogues/en';
import type { LanguageEntry } from '../i18n/languages';

/** Makes each word 40% longer. Placeholders and one-letter units stay. */
export function lengthen(text: string) {
  return text.replace(/{{\w+}}|([A-Za-z]{2,})/g, (whole, word?: string) =>
    word ? word + 'ë'.repeat(Math.round(word.length * 0.4)) : whole
  );
}

export const madeUpLanguage: LanguageEntry = {
  ownName: 'Lengthened',
  messages: mapValues(en.messages, lengthen),
  dates: en.dates,
  font: null,
};
