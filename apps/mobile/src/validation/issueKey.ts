import { LIMITS } from '../domain/limits';
import { plainCharacters } from './plainCharacters';
import { accept, refuse, type ParseResult } from './parseResult';

const KEY = /^[A-Z][A-Z0-9_]+-\d+$/;
const KEY_IN_LINK = /(?:\/BROWSE\/|\/ISSUES\/|[?&]SELECTEDISSUE=)([A-Z0-9_]+-\d+)(?:[/?#&]|$)/;

export function parseIssueKey(typed: string): ParseResult<string> {
  if (typed.length > LIMITS.pastedLink) return refuse('keyInvalid');
  const text = plainCharacters(typed).toUpperCase();
  if (text === '') return refuse('keyMissing');
  const key = KEY_IN_LINK.exec(text)?.[1] ?? text.replace(/^(\w+)(?:\s*-\s*|\s+)(\d+)$/, '$1-$2');
  return KEY.test(key) ? accept(key) : refuse('keyInvalid');
}

/** Text that is no key stays as it was typed. */
export function tidyIssueKey(typed: string): string {
  const parsed = parseIssueKey(typed);
  return parsed.ok ? parsed.value : typed;
}
