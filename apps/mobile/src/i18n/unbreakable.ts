import memoize from 'lodash/memoize';

import { LANGUAGES, type Language } from './languages';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

const splitterOf = memoize(
  (language: Language) => new RegExp(`(${LANGUAGES[language].dates.unbreakable.source})`)
);

/** Every second piece is a duration, a date or a time of day. */
export function splitUnbreakable(text: string, language: Language): string[] {
  return /\d/.test(text) ? text.split(splitterOf(language)) : [text];
}

/** Chinese and Japanese may break between any two characters, unless a word joiner is there. */
export function joined(piece: string): string {
  const spaced = piece.replaceAll(' ', NO_BREAK_SPACE);
  return /^[ -~]*$/.test(piece) ? spaced : [...spaced].join(WORD_JOINER);
}
