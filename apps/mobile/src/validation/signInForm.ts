import { LIMITS } from '../domain/limits';
import { plainCharacters } from './plainCharacters';
import { accept, parseFields, refuse, type FormResult, type ParseResult } from './parseResult';

export type SignInForm = Readonly<{ url: string; token: string }>;

// `/issues` and `/projects` alone can be context paths, so they count only with more after them.
const PAGE_PART =
  /\/(?:(?:browse|secure)(?:\/|$)|rest\/api\/|plugins\/servlet\/|servicedesk\/customer\/|projects\/(?!browse\/|secure\/)|issues\/(?:\w+-\d+|\?|$)|issues\?|[^/?]+\.jspa?(?:[?;]|$)).*/i;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function parseServerUrl(typed: string): ParseResult<string> {
  if (typed.length > LIMITS.pastedLink) return refuse('urlInvalid');
  const text = plainCharacters(typed);
  if (text === '') return refuse('urlMissing');
  const [, scheme = 'https', rest = ''] = /^(?:([a-z][a-z+.-]*):?\/\/)?(.*)$/is.exec(text) ?? [];
  if (scheme.toLowerCase() !== 'https') return refuse('urlNotHttps');
  if (/^[^/?#]*@/.test(rest)) return refuse('urlHasUser');
  const url = /^\/|^https?:|[\s\\]/i.test(rest) ? null : parseUrl(`https://${rest}`);
  if (!url) return refuse('urlInvalid');
  const path = (url.pathname + url.search).replace(PAGE_PART, '').replace(/\?.*/, '');
  return accept(url.origin + path.replace(/\/+$/, ''));
}

export function parseToken(typed: string): ParseResult<string> {
  if (typed.length > LIMITS.token) return refuse('tokenInvalid');
  const token = plainCharacters(typed).replace(/^Bearer\s+/i, '');
  if (token === '') return refuse('tokenMissing');
  return /^[!-~]+$/.test(token) ? accept(token) : refuse('tokenInvalid');
}

/** The token may be left empty for `savedUrl`, the server whose token the phone still holds. */
export function parseSignInForm(
  form: SignInForm,
  savedUrl: string | undefined
): FormResult<SignInForm, SignInForm> {
  const url = parseServerUrl(form.url);
  const usesSaved = url.ok && url.value === savedUrl && form.token.trim() === '';
  return parseFields({ url, token: usesSaved ? accept('') : parseToken(form.token) });
}
