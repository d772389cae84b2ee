import { create, type AxiosRequestConfig } from 'axios';

import { isWorthRetrying, ProblemError, renameProblems } from '../domain/problems';
import { createExchange } from './exchange';
import { actingUser, problemInReply, showsDeadToken } from './failures';
import type { ClientOptions, ReadOptions } from './JiraClient';
import { isRedirected } from './redirects';
import { accountReply } from './replies';
import { parseReply, type Reply as Shape } from './replyShapes';

export type Network = Readonly<{
  adapter?: AxiosRequestConfig['adapter'];
  /** Jira refuses writes from a browser-like agent. A browser does not let us set one. */
  userAgent?: string;
}>;

type Request<Reply> = ReadOptions &
  Readonly<{
    method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
    path: string;
    params?: Record<string, string | number | boolean>;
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

export const WHO_AM_I = { path: '/myself', reply: accountReply };

const ANSWERS_TO_ANONYMOUS = [400, 403, 404];
// When even `/myself` is refused, the first answer said nothing about the issue.
const NOT_JIRA_AT_ALL = {
  notFound: 'wrongServer',
  forbidden: 'signOnPage',
  refused: 'badReply',
} as const;

export function createTransport(options: ClientOptions, network: Network): Transport {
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

  const exchange = createExchange(http);
  let failureCount = 0;

  http.interceptors.response.use((reply) => {
    // Before the token is judged, since iOS drops it on a redirect.
    if (isRedirected(reply)) throw new ProblemError({ code: 'signOnPage' });
    if (!showsDeadToken(reply)) return reply;
    options.onTokenRejected?.();
    throw new ProblemError({ code: 'tokenRejected' });
  });

  async function ask<Reply>(request: Request<Reply>): Promise<Reply> {
    const { method = 'GET', path, params, data, status = 200 } = request;
    const config = { method, url: path, params, data };
    const reply = await (method === 'GET'
      ? exchange.read(config, request)
      : exchange.write(config));
    const parsed = reply.status === status ? parseReply(request.reply, reply.data) : null;

    const isDoubtful = parsed?.ok
      ? request.mayBeAnonymous?.(parsed.value)
      : ANSWERS_TO_ANONYMOUS.includes(reply.status);
    if (isDoubtful && options.account && path !== WHO_AM_I.path && !actingUser(reply)) {
      const { isPatient } = request;
      await ask({ ...WHO_AM_I, isPatient }).catch(renameProblems(NOT_JIRA_AT_ALL));
    }
    if (parsed?.ok) return parsed.value;
    throw new ProblemError(problemInReply(reply, options.token));
  }

  async function send<Reply>(request: Request<Reply>): Promise<Reply> {
    const failuresBefore = failureCount;
    try {
      const reply = await ask(request);
      if (failureCount === failuresBefore) options.onContact?.(true);
      return reply;
    } catch (error) {
      if (error instanceof ProblemError && isWorthRetrying(error.problem)) {
        failureCount += 1;
        options.onContact?.(false);
      }
      throw error;
    }
  }

  return { send, close: exchange.close };
}
