import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { AbandonedError, ProblemError, renameProblems } from '../domain/problems';
import { actingUser, problemInReply, problemWithoutReply, showsDeadToken } from './failures';
import type { ClientOptions } from './JiraClient';
import { isRedirected } from './redirects';
import { accountReply } from './replies';
import { parseReply, type Reply as Shape } from './replyShapes';

export type Network = Readonly<{
  adapter?: AxiosRequestConfig['adapter'];
  /** Jira refuses writes from a browser-like agent. A browser does not let us set one. */
  userAgent?: string;
}>;

type Request<Reply> = Readonly<{
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  params?: Record<string, string | number>;
  data?: unknown;
  status?: number;
  reply: Shape<Reply>;
  /** Whether a dead token would get this very answer. */
  mayBeAnonymous?: (reply: Reply) => boolean;
}>;

export type Transport = Readonly<{
  send: <Reply>(request: Request<Reply>) => Promise<Reply>;
  close: () => void;
}>;

const DEADLINE_MS = 15_000;
export const WHO_AM_I = { path: '/myself', reply: accountReply };

const LONGEST_RETRY_AFTER_SECONDS = 5;
const ANSWERS_TO_ANONYMOUS = [400, 403, 404];
// When even `/myself` is refused, the first answer said nothing about the issue.
const NOT_JIRA_AT_ALL = {
  notFound: 'wrongServer',
  forbidden: 'signOnPage',
  refused: 'badReply',
} as const;

function secondsBeforeRetry({ status, headers }: AxiosResponse): number | null {
  if (status !== 429 && status < 500) return null;
  const seconds = Math.max(Number(headers['retry-after']) || 0, status === 429 ? 1 : 0);
  return seconds <= LONGEST_RETRY_AFTER_SECONDS ? seconds : null;
}

export function createTransport(options: ClientOptions, network: Network): Transport {
  const inFlight = new Set<AbortController>();
  let isClosed = false;

  const http = create({
    ...(network.adapter ? { adapter: network.adapter } : {}),
    baseURL: `${options.baseUrl}/rest/api/2`,
    headers: {
      Authorization: `Bearer ${options.token}`,
      Accept: 'application/json',
      'X-Atlassian-Token': 'no-check',
      ...(network.userAgent ? { 'User-Agent': network.userAgent } : {}),
    },
    withCredentials: false,
    maxRedirects: 0,
    validateStatus: null,
  });

  http.interceptors.response.use((reply) => {
    if (isClosed) throw new AbandonedError();
    // Before the token is judged, since iOS drops it on a redirect.
    if (isRedirected(reply)) throw new ProblemError({ code: 'signOnPage' });
    if (!showsDeadToken(reply)) return reply;
    options.onTokenRejected?.();
    throw new ProblemError({ code: 'tokenRejected' });
  });

  /** An axios error holds the token, so none leaves this function. */
  async function exchange(config: AxiosRequestConfig, mayRetry: boolean): Promise<AxiosResponse> {
    if (isClosed) throw new AbandonedError();
    // iOS counts a timeout as idle time, so the deadline is an abort.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), DEADLINE_MS);
    inFlight.add(deadline);
    let reply: AxiosResponse;
    try {
      reply = await http.request({ ...config, signal: deadline.signal });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (isClosed) throw new AbandonedError();
      if (mayRetry && !deadline.signal.aborted) return exchange(config, false);
      throw new ProblemError(problemWithoutReply(error));
    } finally {
      clearTimeout(timer);
      inFlight.delete(deadline);
    }
    const seconds = mayRetry ? secondsBeforeRetry(reply) : null;
    if (seconds === null) return reply;
    if (seconds > 0) await new Promise((resolve) => setTimeout(resolve, seconds * 1000));
    return exchange(config, false);
  }

  async function send<Reply>(request: Request<Reply>): Promise<Reply> {
    const { method = 'GET', path, params, data, status = 200 } = request;
    const reply = await exchange({ method, url: path, params, data }, method === 'GET');
    const parsed = reply.status === status ? parseReply(request.reply, reply.data) : null;

    const isDoubtful = parsed?.ok
      ? request.mayBeAnonymous?.(parsed.value)
      : ANSWERS_TO_ANONYMOUS.includes(reply.status);
    if (isDoubtful && options.account && path !== WHO_AM_I.path && !actingUser(reply)) {
      await send(WHO_AM_I).catch(renameProblems(NOT_JIRA_AT_ALL));
    }
    if (parsed?.ok) return parsed.value;
    throw new ProblemError(problemInReply(reply, options.token));
  }

  function close(): void {
    isClosed = true;
    inFlight.forEach((deadline) => deadline.abort());
  }

  return { send, close };
}
