import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { AbandonedError, hasProblem, ProblemError } from '../domain/problems';
import { problemWithoutReply } from './failures';
import type { ReadOptions } from './JiraClient';

/** Requests with deadlines. An axios error holds the token, so none gets past these. */
export type Exchange = Readonly<{
  /** Repeats itself once after a dropped connection or a 5xx, and waits out a rate limit. */
  read: (config: AxiosRequestConfig, options: ReadOptions) => Promise<AxiosResponse>;
  /** Never repeats itself. */
  write: (config: AxiosRequestConfig) => Promise<AxiosResponse>;
  close: () => void;
}>;

type Deadlines = Readonly<{ silenceMs: number; totalMs: number }>;

const READ: Deadlines = { silenceMs: 15_000, totalMs: 120_000 };
// The user is told after 15 seconds, but a late answer still settles a write.
const WRITE: Deadlines = { silenceMs: 60_000, totalMs: 60_000 };
const SHORT_WAIT_MS = 5000;

class TimedOut extends ProblemError {}

function retryAfterMs({ status, headers }: AxiosResponse): number {
  // Jira sends `Retry-After: 0` with a 429 too.
  return Math.max(Number(headers['retry-after']) || 0, status === 429 ? 1 : 0) * 1000;
}

export function createExchange(http: AxiosInstance): Exchange {
  const inFlight = new Set<AbortController>();
  let isClosed = false;

  async function request(config: AxiosRequestConfig, limits: Deadlines): Promise<AxiosResponse> {
    if (isClosed) throw new AbandonedError();
    // axios's own timeout means silence on iOS and total time on Android.
    const controller = new AbortController();
    let timedOut: TimedOut | null = null;
    const abortAfter = (ms: number, code: 'offline' | 'tooSlow'): ReturnType<typeof setTimeout> =>
      setTimeout(() => {
        timedOut ??= new TimedOut({ code });
        controller.abort();
      }, ms);
    let silence = abortAfter(limits.silenceMs, 'offline');
    const total = abortAfter(limits.totalMs, 'tooSlow');
    function onDownloadProgress(): void {
      if (!inFlight.has(controller)) return;
      clearTimeout(silence);
      silence = abortAfter(limits.silenceMs, 'offline');
    }

    inFlight.add(controller);
    try {
      return await http.request({ ...config, signal: controller.signal, onDownloadProgress });
    } catch (error) {
      if (isClosed) throw new AbandonedError();
      if (!isAxiosError(error)) throw error;
      throw timedOut ?? new ProblemError(problemWithoutReply(error));
    } finally {
      clearTimeout(silence);
      clearTimeout(total);
      inFlight.delete(controller);
    }
  }

  async function read(config: AxiosRequestConfig, options: ReadOptions): Promise<AxiosResponse> {
    let waitLeftMs = options.isPatient ? READ.totalMs : SHORT_WAIT_MS;
    let hasRepeated = false;
    for (;;) {
      const reply = await request(config, READ).catch((error: unknown) => {
        const wasDropped = hasProblem(error, 'offline') && !(error instanceof TimedOut);
        if (hasRepeated || !wasDropped) throw error;
        return null;
      });
      const isLimited = reply?.status === 429;
      const waitMs = reply ? retryAfterMs(reply) : 0;
      const mayRepeat = isLimited || (!hasRepeated && (reply?.status ?? 500) >= 500);
      if (reply && (!mayRepeat || waitMs > waitLeftMs)) return reply;
      hasRepeated ||= !isLimited;
      waitLeftMs -= waitMs;
      if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));
    }
  }

  http.interceptors.response.use((reply) => {
    if (isClosed) throw new AbandonedError();
    return reply;
  });

  return {
    read,
    write: (config) => request(config, WRITE),
    close() {
      isClosed = true;
      inFlight.forEach((controller) => controller.abort());
    },
  };
}
