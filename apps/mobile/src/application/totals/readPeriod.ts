import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import pLimit from 'p-limit';

import { startsWithin } from '../../domain/days';
import { isMonth, searchDays, spanInAnyZone, type Period } from '../../domain/periods';
import { AbandonedError } from '../../domain/problems';
import type { Worklog, WorklogEntry } from '../../domain/records';
import {
  entriesWithin,
  isNewer,
  toEntry,
  type FinishedRead,
  type LongList,
  type WorklogCache,
} from '../../domain/worklogCache';
import type { JiraClient, WorkedIssue } from '../../jira/JiraClient';
import { nullIfIssueGone } from '../issues/nullIfIssueGone';

type Request = Readonly<{
  jira: JiraClient;
  period: Period;
  cache: WorklogCache;
  /** The refresh button: trusts nothing that is cached. */
  force: boolean;
  isWanted: () => boolean;
  onProgress: (fraction: number) => void;
}>;

type IssueRead = Readonly<{ id: string; entries: WorklogEntry[]; longList: LongList | null }>;
type KeysById = Record<string, string>;

// As many as Android sends to one host at once.
const READS_AT_ONCE = 5;
const INDEXED_WORKLOGS_AN_ISSUE = 100;

function keysOf(lists: Readonly<Record<string, LongList>>): KeysById {
  return mapValues(lists, (list) => list.key);
}

/** Shared issues whose older worklogs Jira's index has dropped, so that no search finds them. */
function busyIssues({ reads }: WorklogCache): KeysById {
  const lists = Object.values(reads).flatMap((read) => Object.entries(read.longLists));
  return keysOf(
    Object.fromEntries(lists.filter(([, list]) => list.total > INDEXED_WORKLOGS_AN_ISSUE))
  );
}

/** A search trails writes: that it lacks an entry does not prove that the entry is gone. */
function trails(embedded: readonly Worklog[], cached: readonly WorklogEntry[]): boolean {
  const byId = keyBy(embedded, (worklog) => worklog.id);
  return cached.some((entry) => {
    const listed = byId[entry.id];
    return !listed || isNewer(entry, listed);
  });
}

/** Reads the user's entries in a period, whole, or fails. */
export async function readPeriod(
  request: Request
): Promise<Pick<FinishedRead, 'entries' | 'longLists'>> {
  const { jira, period, cache, force } = request;
  const span = spanInAnyZone(period);
  const cachedInSpan = entriesWithin(cache.entries, span);
  const cachedByIssue = groupBy(cachedInSpan, (entry) => entry.issueId);
  const lastRead = cache.reads[period];
  const busy = isMonth(period) && (force || !lastRead) ? busyIssues(cache) : {};

  const queue = pLimit(READS_AT_ONCE);
  const steps = { queued: 0, done: 0, isOver: false };
  function enqueue<Value>(read: () => Promise<Value>): Promise<Value | null> {
    steps.queued += 1;
    return queue(async () => {
      if (steps.isOver || !request.isWanted()) throw new AbandonedError();
      const value = await nullIfIssueGone(read());
      steps.done += 1;
      request.onProgress(steps.done / steps.queued);
      return value;
    });
  }
  const readList = (key: string): Promise<Worklog[] | null> =>
    enqueue(() => jira.listOwnWorklogs(key));

  const search = jira.findWorkedIssues(...searchDays(period));
  const earlyLists = mapValues(
    force ? { ...busy, ...keysOf(lastRead?.longLists ?? {}) } : {},
    readList
  );
  // A failed early list matters only if the search turns out to need it.
  Object.values(earlyLists).forEach((list) => list.catch(noop));

  async function readIssue(issue: WorkedIssue, isFromIndex: boolean): Promise<IssueRead | null> {
    const { id, key, total, updated, ownWorklogs: embedded } = issue;
    const cached = cachedByIssue[id] ?? [];
    const known = lastRead?.longLists[id];
    const isUnchanged = !!updated && known?.readAtUpdate === updated && known.total === total;
    const early = earlyLists[id];

    let own: readonly Worklog[] | null;
    if (embedded && !(isFromIndex && trails(embedded, cached))) own = embedded;
    else if (isUnchanged && !force) own = cached;
    else own = await (early ?? readList(key));
    if (!own) return null;

    // A list that was read beside the search may be older than the search's `updated`.
    const readAtUpdate = early && !isUnchanged ? null : updated;
    return {
      id,
      entries: own
        .filter((worklog) => startsWithin(worklog, span))
        .map((worklog) => toEntry(worklog, issue)),
      longList: embedded ? null : { key, total, readAtUpdate },
    };
  }

  async function readLeftOut(key: string): Promise<IssueRead | null> {
    const issue = await enqueue(() => jira.getWorkedIssue(key));
    return issue && readIssue(issue, false);
  }

  try {
    const found = await search;
    const leftOut = {
      ...busy,
      ...Object.fromEntries(cachedInSpan.map((entry) => [entry.issueId, entry.issueKey])),
    };
    found.forEach(({ id }) => delete leftOut[id]);
    const reads = await Promise.all([
      ...found.map((issue) => readIssue(issue, true)),
      ...Object.values(leftOut).map(readLeftOut),
    ]);
    const issues = reads.filter((read) => read !== null);
    return {
      entries: issues.flatMap((issue) => issue.entries),
      longLists: Object.fromEntries(
        issues.flatMap(({ id, longList }) => (longList ? [[id, longList]] : []))
      ),
    };
  } finally {
    steps.isOver = true;
  }
}
