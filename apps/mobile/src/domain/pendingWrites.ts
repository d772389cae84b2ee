import { isDefiniteRefusal, type Problem } from './problems';
import { isAddition, signatureOf, type SavedItem, type Write } from './writes';

/** The record of one write, from just before its request leaves until nothing is left to tell. */
export type PendingWrite = Readonly<{
  id: string;
  write: Write;
  /** Orders the records. The phone's clock is never compared with Jira's. */
  createdAt: number;
  /** The signature of each request that Jira may yet turn out to have saved. */
  tries: readonly string[];
  /** What was in Jira before, or belongs to another write. */
  knownIds: readonly string[];
  saved: readonly SavedItem[];
  lastCheck: 'none' | 'notFound' | 'unlisted';
  /** Why the last try or check failed. */
  problem: Problem | null;
  /** Set once there is nothing to show. While it has tries, it is still watched. */
  closedAt: number | null;
}>;

export type PendingStatus = 'notConfirmed' | 'notSaved' | 'cannotTell' | 'saved' | 'savedTwice';

const STATUS_AFTER_CHECK = {
  none: 'notConfirmed',
  notFound: 'notSaved',
  unlisted: 'cannotTell',
} as const;

const WATCH_MS = 24 * 3_600_000;

export function statusOf({ tries, saved, lastCheck }: PendingWrite): PendingStatus {
  if (saved.length === 0) return tries.length === 0 ? 'notSaved' : STATUS_AFTER_CHECK[lastCheck];
  return saved.length === 1 ? 'saved' : 'savedTwice';
}

export function isOpen({ closedAt }: PendingWrite): boolean {
  return closedAt === null;
}

/** Whether a try has left the phone, and nothing of the write is known to be in Jira. */
export function isUnsettled({ tries, saved }: PendingWrite): boolean {
  return tries.length > 0 && saved.length === 0;
}

/** Whether Jira could still change what there is to tell. */
export function needsCheck(pending: PendingWrite): boolean {
  return pending.tries.length > 0 || (isOpen(pending) && statusOf(pending) === 'savedTwice');
}

export function isExpired({ closedAt }: PendingWrite, now: number): boolean {
  return closedAt !== null && now - closedAt > WATCH_MS;
}

export function unsentWrite(id: string, write: Write, now: number): PendingWrite {
  return {
    id,
    write,
    createdAt: now,
    tries: [],
    knownIds: [],
    saved: [],
    lastCheck: 'none',
    problem: null,
    closedAt: null,
  };
}

function withoutOne(tries: readonly string[], signature: string): string[] {
  const index = tries.indexOf(signature);
  return tries.filter((_, each) => each !== index);
}

/** Earlier tries of an addition stay, since Jira may still save one. */
export function afterSend(
  pending: PendingWrite,
  write: Write,
  knownIds: readonly string[]
): PendingWrite {
  return {
    ...pending,
    write,
    tries: [...pending.tries, signatureOf(write)],
    knownIds: [...new Set([...pending.knownIds, ...knownIds])],
    lastCheck: 'none',
    problem: null,
    closedAt: null,
  };
}

export function afterFailure(pending: PendingWrite, problem: Problem): PendingWrite {
  if (!isDefiniteRefusal(problem)) return { ...pending, problem };
  const tries = withoutOne(pending.tries, signatureOf(pending.write));
  return { ...pending, problem, tries, lastCheck: 'notFound' };
}

/** Takes an item in Jira as the outcome of one try. An item counts once, whoever finds it. */
export function withSaved(pending: PendingWrite, item: SavedItem): PendingWrite {
  if (pending.saved.some(({ id }) => id === item.id)) return pending;
  return {
    ...pending,
    tries: isAddition(pending.write) ? withoutOne(pending.tries, item.signature) : [],
    knownIds: [...pending.knownIds, item.id],
    saved: isAddition(pending.write) ? [...pending.saved, item] : [item],
    problem: null,
    closedAt: null,
  };
}

/** Only an addition can be doubled, so no other write is watched once it is closed. */
export function closed(pending: PendingWrite, now: number): PendingWrite {
  return { ...pending, tries: isAddition(pending.write) ? pending.tries : [], closedAt: now };
}

/** Keeps each write from taking what another one made for a late copy of its own. */
export function withClaims(records: readonly PendingWrite[]): PendingWrite[] {
  const savedIds = records.flatMap(({ saved }) => saved.map(({ id }) => id));
  return records.map((pending) => {
    const newIds = savedIds.filter((id) => !pending.knownIds.includes(id));
    return pending.tries.length > 0 && newIds.length > 0
      ? { ...pending, knownIds: [...pending.knownIds, ...newIds] }
      : pending;
  });
}
