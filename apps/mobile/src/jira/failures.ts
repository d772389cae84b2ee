import * as v from '@badrap/valita';
import type { AxiosError, AxiosResponse } from 'axios';

import type { Problem, ProblemCode } from '../domain/problems';
import { maybeText, orElse, parseReply } from './replyShapes';

const LONGEST_REASON = 500;

const errorBody = v.object({
  errorMessages: orElse(v.array(v.string()), []),
  errors: orElse(v.record(v.string()), null),
  /** Jira's authentication layer gives its reason here. */
  message: maybeText,
  /** Jira Cloud's gateway answers a bearer token here, always in English. */
  error: maybeText,
});

export function actingUser(reply: AxiosResponse): string | undefined {
  return reply.headers['x-ausername'] as string | undefined;
}

/** Jira runs a dead token as the anonymous user, and says so only in a header. */
export function showsDeadToken(reply: AxiosResponse): boolean {
  const isErrorPage =
    reply.status >= 500 || (reply.status === 404 && typeof reply.data === 'string');
  return reply.status === 401 || (actingUser(reply) === 'anonymous' && !isErrorPage);
}

function codeFor(reply: AxiosResponse): ProblemCode {
  const { status } = reply;
  const isPage = typeof reply.data === 'string' && reply.data.trimStart().startsWith('<');
  if (status >= 500 || status === 408) return 'serverError';
  if (status === 429) return 'rateLimited';
  // A proxy answers 404 too, and that must not pass for a deleted issue.
  const isFromJira = typeof reply.data === 'object' || (!isPage && !!actingUser(reply));
  if (status === 404) return isFromJira ? 'notFound' : 'wrongServer';
  // A gateway's or a website's own error page says nothing about the user's rights in Jira.
  if (isPage && !actingUser(reply)) return 'signOnPage';
  if (status === 403) return 'forbidden';
  if (status >= 400) return 'refused';
  return isPage ? 'signOnPage' : 'badReply';
}

/** For a reply that is not the expected one. Jira's words are kept, less the token. */
export function problemInReply(reply: AxiosResponse, token: string): Problem {
  const body = parseReply(errorBody, reply.data);
  if (!body.ok) return { code: codeFor(reply) };
  if (body.value.error?.includes('Connect Session Auth Token')) return { code: 'cloudAddress' };

  const clean = (text: string): string =>
    text.replaceAll(token, '…').replaceAll(encodeURIComponent(token), '…').slice(0, LONGEST_REASON);
  const fields = Object.entries(body.value.errors ?? {}).map(([id, message]) => ({
    id: clean(id),
    message: clean(message),
  }));
  // Jira ends its refusal of a worklog's field with "Worklog must not be null.", in any language.
  const hasFiller = fields.length > 0 && /\/worklog\b/.test(reply.config.url ?? '');
  const [reason = body.value.message] = body.value.errorMessages.slice(0, hasFiller ? -1 : 1);
  return {
    code: codeFor(reply),
    ...(reason ? { reason: clean(reason) } : {}),
    ...(fields.length > 0 ? { fields } : {}),
  };
}

/** Phones give the cause only as text, which iOS translates, in the request's `responseText`. */
export function problemWithoutReply(error: AxiosError): Problem {
  const { responseText = '' } = (error.request ?? {}) as { responseText?: string };
  const isCertificate = /certif|certpath|証明書|证书|憑證/i.test(
    `${error.message} ${responseText}`
  );
  return { code: isCertificate ? 'certificate' : 'offline' };
}
