import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import union from 'lodash/union';

import { monthOf, startsWithin, type Span } from './days';
import { isMonth, type Period } from './periods';
import type { Worklog } from './types';

/** What a search said of an issue just before its long list was read. */
export type ListVersion = Readonly<{ updated: number; total: number; isWhole: boolean }>;

/** The user's own worklogs on one issue, of all dates. */
export type CachedList = Readonly<{
  worklogs: readonly Worklog[];
  /** Null where no search can vouch for the worklogs, as after a write. */
  version: ListVersion | null;
  /** Null for a whole list. Otherwise Jira listed nothing past this id, and the rest is older news. */
  cutAfterId: number | null;
  /** When the read that gave them began, as a `Sequence`. */
  readBegan: Sequence;
  /** Writes by worklog id, kept for reads that began before them. Null is a deletion. */
  writes: Readonly<Record<string, Readonly<{ at: Sequence; worklog: Worklog | null }>>>;
}>;

/** Puts this launch's reads and writes in order. A clock could stand still or be set back. */
export type Sequence = number;

export type PeriodRead = Readonly<{
  readBegan: Sequence;
  /** The time that "as of" shows. */
  readAt: number;
  /** Issues that may hold hours which Jira would not give. */
  withheldIds: readonly string[];
}>;

export type WorklogCache = Readonly<{
  /** By issue id. */
  lists: Readonly<Record<string, CachedList>>;
  /** The periods whose issues were all read. No other period has a total. */
  periods: Readonly<Record<Period, PeriodRead>>;
  /** Issues with more worklogs than Jira's index keeps, so that a search by date can miss them. */
  busyIds: readonly string[];
  /** Busy issues that have not been read since they were met. */
  unfetchedIds: readonly string[];
  /** Worklogs that are gone, which a lagging search may still list. */
  deletedIds: readonly string[];
}>;

export type ReadList = Omit<CachedList, 'writes'> & Readonly<{ issueId: string }>;

export const EMPTY_CACHE: WorklogCache = {
  lists: {},
  periods: {},
  busyIds: [],
  unfetchedIds: [],
  deletedIds: [],
};
export const EMPTY_LIST: CachedList = {
  worklogs: [],
  cutAfterId: null,
  version: null,
  readBegan: 0,
  writes: {},
};

const REMEMBERED_DELETIONS = 200;
const REMEMBERED_DAYS = 40;

export function worklogsWithin(lists: WorklogCache['lists'], span: Span): Worklog[] {
  return Object.values(lists).flatMap(({ worklogs }) =>
    worklogs.filter((worklog) => startsWithin(worklog, span))
  );
}

/** Whether Jira left the worklog out of its issue's last list, so that it may have changed or gone. */
export function isUnlisted(lists: WorklogCache['lists'], { id, issueId }: Worklog): boolean {
  return Number(id) > (lists[issueId]?.cutAfterId ?? Infinity);
}

function withDeleted(deletedIds: readonly string[], ids: readonly string[]): readonly string[] {
  return ids.length > 0 ? union(ids, deletedIds).slice(0, REMEMBERED_DELETIONS) : deletedIds;
}

function replaced(worklogs: readonly Worklog[], id: string, by: Worklog | null): Worklog[] {
  return [...worklogs.filter((worklog) => worklog.id !== id), ...(by ? [by] : [])];
}

/** A late answer can arrive after the worklog has been changed again, or deleted. */
function isOutdatedAnswer({ lists, deletedIds }: WorklogCache, answer: Worklog): boolean {
  const cached = lists[answer.issueId]?.worklogs.find(({ id }) => id === answer.id);
  return cached ? cached.updated > answer.updated : deletedIds.includes(answer.id);
}

/** Applies a write that Jira has confirmed. A null worklog is a deletion. */
export function withWrite(
  cache: WorklogCache,
  { id, issueId }: Worklog,
  worklog: Worklog | null,
  at: Sequence
): WorklogCache {
  if (worklog && isOutdatedAnswer(cache, worklog)) return cache;
  const list = cache.lists[issueId] ?? EMPTY_LIST;
  const written: CachedList = {
    ...list,
    worklogs: replaced(list.worklogs, id, worklog),
    version: null,
    writes: { ...list.writes, [id]: { at, worklog } },
  };
  return {
    ...cache,
    lists: { ...cache.lists, [issueId]: written },
    deletedIds: withDeleted(cache.deletedIds, worklog ? [] : [id]),
  };
}

function merged(cached: CachedList, read: ReadList): CachedList {
  const { cutAfterId, readBegan } = read;
  if (readBegan < cached.readBegan) return cached;
  const pastTheCut = cached.worklogs.filter(({ id }) => Number(id) > (cutAfterId ?? Infinity));
  const laterWrites = Object.entries(cached.writes).filter(([, { at }]) => at > readBegan);
  const worklogs = laterWrites.reduce(
    (list, [id, { worklog }]) => {
      const isOutdated = list.some(
        (each) => each.id === id && each.updated > (worklog?.updated ?? Infinity)
      );
      return isOutdated ? list : replaced(list, id, worklog);
    },
    [...read.worklogs, ...pastTheCut]
  );
  return {
    worklogs: isEqual(worklogs, cached.worklogs) ? cached.worklogs : worklogs,
    cutAfterId,
    version: laterWrites.length > 0 ? null : read.version,
    readBegan,
    writes: Object.fromEntries(laterWrites),
  };
}

/** Replaces issues' worklogs with what was read. A later read or write is never undone. */
export function withLists(cache: WorklogCache, reads: readonly ReadList[]): WorklogCache {
  const lists = { ...cache.lists };
  const listedIds = new Set<string>();
  const goneIds = reads.flatMap((read) => {
    const cached = lists[read.issueId] ?? EMPTY_LIST;
    const list = merged(cached, read);
    lists[read.issueId] = list;
    const keptIds = new Set(list.worklogs.map(({ id }) => id));
    keptIds.forEach((id) => listedIds.add(id));
    return cached.worklogs.map(({ id }) => id).filter((id) => !keptIds.has(id));
  });
  const readIds = new Set(reads.map(({ issueId }) => issueId));
  const isWhole = (id: string): boolean => readIds.has(id) && lists[id]?.cutAfterId === null;
  return {
    ...cache,
    lists,
    periods: mapValues(cache.periods, (period) => ({
      ...period,
      withheldIds: period.withheldIds.filter((id) => !isWhole(id)),
    })),
    unfetchedIds: cache.unfetchedIds.filter((id) => !readIds.has(id)),
    deletedIds: withDeleted(
      cache.deletedIds.filter((id) => !listedIds.has(id)),
      goneIds
    ),
  };
}

/** An issue that is gone takes its worklogs with it. */
export function withoutIssue(
  cache: WorklogCache,
  issueId: string,
  readBegan: Sequence
): WorklogCache {
  return withLists(cache, [{ ...EMPTY_LIST, issueId, readBegan }]);
}

/** Every month is kept, but only the days that were read last, and later than their month. */
export function withPeriod(cache: WorklogCache, period: Period, read: PeriodRead): WorklogCache {
  const others = Object.entries(cache.periods).filter(
    ([other, { readBegan }]) =>
      other !== period && (monthOf(other) !== period || readBegan > read.readBegan)
  );
  const months = others.filter(([other]) => isMonth(other));
  const days = others.filter(([other]) => !isMonth(other)).slice(-REMEMBERED_DAYS);
  return { ...cache, periods: Object.fromEntries([...months, ...days, [period, read]]) };
}
