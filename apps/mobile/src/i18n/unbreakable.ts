import memoize from 'lodash/memoize';

import { LANGUAGES, type Language } from './languages';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

// A longer key must be free to break, or it would not fit a small phone at large text.
const SHORT_KEY = /\b[A-Z][A-Z\d_]{1,7}-\d{1,5}\b/;

const splitterOf = memoize(
  (language: Language) =>
    new RegExp(`(${SHORT_KEY.source}|${LANGUAGES[language].dates.unbreakable.source})`)
);

/** Every second piece is an issue key, a duration, a date or a time of day. */
export function splitUnbreakable(text: string, language: Language): string[] {
  return /\d/.test(text) ? text.split(splitterOf(language)) : [text];
}

/** Chinese and Japanese may break between any two characters, unless a word joiner is there. */
export function joined(piece: string): string {
  const spaced = piece.replaceAll(' ', NO_BREAK_SPACE);
  return /^[ -~]*$/.test(piece)
    ? spaced.replace('-', `-${WORD_JOINER}`)
    : [...spaced].join(WORD_JOINER);
}
