// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import mapValues from 'lodash/mapValues';

import { LANGUAGES } from './languages';
import type { MessageKey, Translate } from './messageTypes';

export const i18next = createInstance();

void i18next.init({
  resources: mapValues(LANGUAGES, ({ messages }) => ({ translation: messages })),
  lng: 'en',
  fallbackLng: false,
  load: 'currentOnly',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

// Stands in for a value's braces while i18next works, or `{{x}}` in it could take x's value.
const BRACE = '\ufdd0';

export function typedTranslate(t: TFunction): Translate {
  return (key: MessageKey, values: Readonly<Record<string, string | number>> = {}): string => {
    const replace = mapValues(values, (value) => String(value).replaceAll('{', BRACE));
    return t(key, { replace, count: values.count as number }).replaceAll(BRACE, '{');
  };
}
