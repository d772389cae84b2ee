import { LIMITS } from '../domain/limits';
import { plainCharacters } from './plainCharacters';
import { accept, refuse, type ParseResult } from './parseResult';

/** Jira refuses a line break in a summary, so a pasted one becomes a space. */
export function parseSummary(typed: string): ParseResult<string> {
  const summary = typed
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
  return summary.length >= 1 && summary.length <= LIMITS.summary
    ? accept(summary)
    : refuse('summaryLength');
}

export function parseLongText(typed: string): ParseResult<string> {
  const text = typed.trim();
  return text.length <= LIMITS.longText ? accept(text) : refuse('textTooLong');
}

/** A login, also when pasted as a mention (`@mei` or `[~mei]`). It may be empty. */
export function parseAccount(typed: string): ParseResult<string> {
  if (typed.length > LIMITS.account) return refuse('accountTooLong');
  // A name in katakana keeps its ー.
  const text = /[ァ-ヺ]/.test(typed) ? typed.trim() : plainCharacters(typed);
  return accept(text.replace(/^@/, '').replace(/^\[~(.+)\]$/, '$1'));
}
