import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';

import { startsWithin, type Span } from './days';
import { isMonth, spanInAnyZone, type Period } from './periods';
import type { IssueRef, Worklog, WorklogEntry } from './records';

/** An issue with more worklogs than a search embeds. */
export type LongList = Readonly<{
  key: string;
  total: number;
  /** The issue's `updated` when the period's entries were read; null once that may be untrue. */
  readAtUpdate: string | null;
}>;

type PeriodRead = Readonly<{
  readAt: number;
  /** By issue id. */
  longLists: Readonly<Record<string, LongList>>;
}>;

type Entries = Readonly<Record<string, WorklogEntry>>;

export type WorklogCache = Readonly<{
  /** By worklog id. */
  entries: Entries;
  /** The periods that were read whole. No other period has a total. */
  reads: Readonly<Record<Period, PeriodRead>>;
  /** Entries deleted from this phone, which a slow or lagging reply may still list. */
  deletedIds: readonly string[];
}>;

export type FinishedRead = PeriodRead &
  Readonly<{ period: Period; entries: readonly WorklogEntry[]; entriesBefore: Entries }>;

export const EMPTY_CACHE: WorklogCache = { entries: {}, reads: {}, deletedIds: [] };

const REMEMBERED_DELETIONS = 200;

export function toEntry(worklog: Worklog, issue: Omit<IssueRef, 'id'>): WorklogEntry {
  return { ...worklog, issueKey: issue.key, issueSummary: issue.summary };
}

export function entriesWithin(entries: Entries, span: Span): WorklogEntry[] {
  return Object.values(entries).filter((entry) => startsWithin(entry, span));
}

export function isNewer(one: Worklog, other: Worklog): boolean {
  return Date.parse(one.updated) > Date.parse(other.updated);
}

function invalidate(read: PeriodRead, issueIds: ReadonlySet<string>): PeriodRead {
  if (!Object.keys(read.longLists).some((id) => issueIds.has(id))) return read;
  const longLists = mapValues(read.longLists, (list, id) =>
    issueIds.has(id) ? { ...list, readAtUpdate: null } : list
  );
  return { ...read, longLists };
}

function invalidateEverywhere(cache: WorklogCache, issueIds: Set<string>): WorklogCache['reads'] {
  return mapValues(cache.reads, (read) => invalidate(read, issueIds));
}

export function withEntry(cache: WorklogCache, entry: WorklogEntry): WorklogCache {
  if (cache.deletedIds.includes(entry.id)) return cache;
  return {
    ...cache,
    entries: { ...cache.entries, [entry.id]: entry },
    reads: invalidateEverywhere(cache, new Set([entry.issueId])),
  };
}

export function withoutEntry(cache: WorklogCache, { id, issueId }: Worklog): WorklogCache {
  const { [id]: _removed, ...entries } = cache.entries;
  return { ...cache, entries, reads: invalidateEverywhere(cache, new Set([issueId])) };
}

/** No later read brings the entry back, so this is only for a deletion that Jira confirmed. */
export function withDeletion(cache: WorklogCache, worklog: Worklog): WorklogCache {
  const deletedIds = [worklog.id, ...cache.deletedIds].slice(0, REMEMBERED_DELETIONS);
  return { ...withoutEntry(cache, worklog), deletedIds };
}

/** Replaces a period with what was read, except for entries that changed while it was read. */
export function withRead(cache: WorklogCache, read: FinishedRead): WorklogCache {
  const span = spanInAnyZone(read.period);
  const fromJira = keyBy(read.entries, (entry) => entry.id);
  const cachedIds = entriesWithin(cache.entries, span).map((entry) => entry.id);

  const entries = { ...cache.entries };
  const changedIssues = new Set<string>();
  const overruledIssues = new Set<string>();
  for (const id of new Set([...cachedIds, ...Object.keys(fromJira)])) {
    const [cached, fetched] = [cache.entries[id], fromJira[id]];
    const issueId = (fetched ?? cached)?.issueId;
    if (!issueId || isEqual(cached, fetched) || cache.deletedIds.includes(id)) continue;
    const changedMeanwhile = cached !== read.entriesBefore[id];
    if (changedMeanwhile && !(cached && fetched && isNewer(fetched, cached))) {
      overruledIssues.add(issueId);
      continue;
    }
    changedIssues.add(issueId);
    if (fetched) entries[id] = fetched;
    else delete entries[id];
  }

  // Home reads a new day each day; only the latest one is of use.
  const keptReads = Object.entries(invalidateEverywhere(cache, changedIssues)).filter(
    ([period]) => isMonth(period) || isMonth(read.period) || period > read.period
  );
  const finished = invalidate({ readAt: read.readAt, longLists: read.longLists }, overruledIssues);
  return {
    ...cache,
    entries: changedIssues.size > 0 ? entries : cache.entries,
    reads: { ...Object.fromEntries(keptReads), [read.period]: finished },
  };
}

/** Carries new titles, and the new keys of moved issues, over to their entries. */
export function withIssueNames(cache: WorklogCache, issues: readonly IssueRef[]): WorklogCache {
  const byId = keyBy(issues, (issue) => issue.id);
  const renamed = Object.values(cache.entries).flatMap((entry) => {
    const issue = byId[entry.issueId];
    const isSame = !issue || (issue.key === entry.issueKey && issue.summary === entry.issueSummary);
    return isSame ? [] : toEntry(entry, issue);
  });
  if (renamed.length === 0) return cache;
  return { ...cache, entries: { ...cache.entries, ...keyBy(renamed, (entry) => entry.id) } };
}
