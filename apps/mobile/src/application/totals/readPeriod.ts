import difference from 'lodash/difference';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';

import { mayBeGone } from '../../domain/busyIssues';
import { searchDays, spanInAnyZone, type Period } from '../../domain/periods';
import { AbandonedError } from '../../domain/problems';
import type { WorkedIssue } from '../../domain/types';
import { worklogsWithin } from '../../domain/worklogCache';
import { chooseSource } from '../../domain/worklogSource';
import { issueGone, listsRead } from '../../state/worklogs';
import { nullIfIssueGone } from '../issues/nullIfIssueGone';
import type { JiraContext } from '../useCase';
import { readList } from './readList';
import { cacheIssues, embeddedLists, fetchAndCacheIssue } from './readWorklogs';
import { nextSequence } from './sequence';

type Request = Readonly<{
  period: Period;
  /** The refresh button: reads every long list, changed or not. */
  force: boolean;
  isWanted: () => boolean;
  onProgress: (fraction: number) => void;
}>;

// As many as Android sends to one host at once.
const READS_AT_ONCE = 5;

/**
 * Brings the cache up to date for every issue that can hold the user's entries in a period, or
 * fails. Resolves to the ids of those whose hours Jira withheld.
 */
export async function readPeriod(context: JiraContext, request: Request): Promise<string[]> {
  const { jira, dispatch, getState } = context;
  const { period, force } = request;
  const options = { force, isPatient: true };
  const listedIds: string[] = [];

  const limit = pLimit(READS_AT_ONCE);
  const steps = { queued: 0, done: 0, hasFailed: false };
  function enqueue(read: () => Promise<void>): Promise<void> {
    steps.queued += 1;
    return limit(async () => {
      if (steps.hasFailed || !request.isWanted()) throw new AbandonedError();
      await read().catch((error: unknown) => {
        steps.hasFailed = true;
        throw error;
      });
      steps.done += 1;
      request.onProgress(steps.done / steps.queued);
    });
  }

  async function readLong(issue: WorkedIssue): Promise<void> {
    listedIds.push(issue.id);
    await readList(context, issue, options);
  }

  async function readLeftOut(id: string): Promise<void> {
    const readBegan = nextSequence();
    const issue = await nullIfIssueGone(fetchAndCacheIssue(context, id, options));
    if (!issue) dispatch(issueGone({ id, readBegan }));
    else if (!issue.ownWorklogs) await readLong(issue);
  }

  const searchBegan = nextSequence();
  const before = getState().worklogs;
  const [goneIds, liveIds] = partition(before.busyIds, (id) => mayBeGone(id, before));
  const searches = [
    jira.findWorkedIssues(searchDays(period), liveIds),
    jira.findIssuesById(goneIds),
  ];
  const found = uniqBy((await Promise.all(searches)).flat(), ({ id }) => id);
  cacheIssues(context, found);

  // The index lags, so the search may lack an issue that the cache knows better.
  const { lists, busyIds } = getState().worklogs;
  const knownIds = worklogsWithin(lists, spanInAnyZone(period)).map(({ issueId }) => issueId);
  const foundIds = new Set(found.map(({ id }) => id));
  let reads = union(knownIds, difference(busyIds, goneIds))
    .filter((id) => !foundIds.has(id))
    .map((id) => enqueue(() => readLeftOut(id)));

  // Embedded lists are judged again after each wait, since the cache may have overtaken them.
  let embedded = sortBy(found, ({ worklogTotal }) => -(worklogTotal ?? 0));
  for (;;) {
    const cache = getState().worklogs;
    const [usable, others] = partition(
      embedded,
      (issue) => chooseSource(issue, cache, force) === 'embedded'
    );
    embedded = usable;
    reads.push(...others.map((issue) => enqueue(() => readLong(issue))));
    if (reads.length === 0) break;
    await Promise.all(reads);
    reads = [];
  }
  // Last, so that a failure above leaves the last good total as it was.
  dispatch(listsRead(embeddedLists(embedded, searchBegan)));
  // By the cache, since another read of a list may have overtaken this one.
  return listedIds.filter((id) => getState().worklogs.lists[id]?.cutAfterId !== null);
}
