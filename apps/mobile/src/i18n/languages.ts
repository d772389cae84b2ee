import moment from 'moment';

import type { DateConventions } from './dateConventions';
import type { Messages } from './messageTypes';
import { REGISTRY } from './registry';

// Importing a moment locale makes it the global one, and day keys must not follow it.
moment.locale('en');

export type LanguageEntry = Readonly<{
  ownName: string;
  messages: Messages;
  dates: DateConventions;
  /** Han characters are drawn differently in each language. Null where the system font serves. */
  font: Readonly<{ ios: string; bundled: string }> | null;
}>;

export type Language = keyof typeof REGISTRY;

export const LANGUAGES: Readonly<Record<Language, LanguageEntry>> = REGISTRY;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function asLanguage(code: string | null): Language | null {
  return LANGUAGE_CODES.find((language) => language === code) ?? null;
}
