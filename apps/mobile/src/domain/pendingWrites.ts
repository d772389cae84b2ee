import type { Problem } from './problems';
import { isAddition, targetOf, type SavedItem, type Write } from './writes';

/** The record of one submit, from the tap until nothing is left to tell. */
export type PendingWrite = Readonly<{
  id: string;
  /** Never changes. The other fields say what became of it. */
  write: Write;
  /** Null until Jira or the cache has given it. A key changes when its issue is moved. */
  issueId: string | null;
  createdAt: number;
  /** How many requests went unanswered, and may yet turn out to be saved. */
  tries: number;
  /** Entries and sub-tasks that were there before, and whatever the user was already asked about. */
  knownIds: readonly string[];
  /** What any write has made since. A check must not count one of these a second time. */
  takenIds: readonly string[];
  saved: readonly SavedItem[];
  lastCheck: 'none' | 'notFound' | 'unlisted';
  /** Why the last try or check failed. */
  problem: Problem | null;
  /** Set once it has no card. It is still checked while it has tries. */
  closedAt: number | null;
}>;

export type PendingStatus = 'notConfirmed' | 'notSaved' | 'cannotTell' | 'saved' | 'savedTwice';

export const UNSENT = {
  tries: 0,
  takenIds: [],
  saved: [],
  lastCheck: 'none',
  problem: null,
  closedAt: null,
} as const;

const STATUS_AFTER_CHECK = {
  none: 'notConfirmed',
  notFound: 'notSaved',
  unlisted: 'cannotTell',
} as const;

export function statusOf({ tries, saved, lastCheck }: PendingWrite): PendingStatus {
  if (saved.length === 0) return tries === 0 ? 'notSaved' : STATUS_AFTER_CHECK[lastCheck];
  return saved.length === 1 ? 'saved' : 'savedTwice';
}

export function isClosed({ closedAt }: PendingWrite): boolean {
  return closedAt !== null;
}

/** Whether a try has left the phone, and nothing of the write is known to be in Jira. */
export function isUnsettled({ tries, saved }: PendingWrite): boolean {
  return tries > 0 && saved.length === 0;
}

export function canRetry(pending: PendingWrite): boolean {
  const isHeld = pending.problem?.code === 'changed';
  return !isHeld && ['notConfirmed', 'notSaved'].includes(statusOf(pending));
}

export function isSameIssue(one: PendingWrite, other: PendingWrite): boolean {
  return one.issueId && other.issueId
    ? one.issueId === other.issueId
    : one.write.issueKey === other.write.issueKey;
}

/** Related writes are checked before one another. Others never hold each other up. */
export function isRelated(one: PendingWrite, other: PendingWrite): boolean {
  return isSameIssue(one, other) && targetOf(one.write) === targetOf(other.write);
}

/** Takes an item in Jira as the outcome of one try. Only an addition can be saved again. */
export function withSaved(pending: PendingWrite, item: SavedItem): PendingWrite {
  if (pending.takenIds.includes(item.id)) return pending;
  const saved = { ...pending, saved: [...pending.saved, item], problem: null };
  return isAddition(pending.write)
    ? { ...saved, tries: Math.max(0, pending.tries - 1), closedAt: null }
    : { ...saved, tries: 0 };
}

/** Any earlier try was looked for before this one was sent. */
export function withoutLastTry(pending: PendingWrite): PendingWrite {
  return { ...pending, tries: Math.max(0, pending.tries - 1), lastCheck: 'notFound' };
}
