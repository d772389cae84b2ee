// Jira's index keeps 100 worklogs an issue. A search by date can miss a busy issue, which has more.
import type { WorkedIssue } from './types';
import { EMPTY_LIST, type WorklogCache } from './worklogCache';
import { chooseSource } from './worklogSource';

const INDEXED_WORKLOGS = 100;

function isNewAndBusy({ id, worklogTotal }: WorkedIssue, cache: WorklogCache): boolean {
  return (worklogTotal ?? 0) > INDEXED_WORKLOGS && !cache.busyIds.includes(id);
}

export function withBusyIssues(cache: WorklogCache, seen: readonly WorkedIssue[]): WorklogCache {
  const added = seen.filter((issue) => isNewAndBusy(issue, cache));
  if (added.length === 0) return cache;
  const unfetched = added.filter((issue) => chooseSource(issue, cache, false) !== 'cached');
  return {
    ...cache,
    busyIds: [...cache.busyIds, ...added.map(({ id }) => id)],
    unfetchedIds: [...cache.unfetchedIds, ...unfetched.map(({ id }) => id)],
  };
}

/** Whether Jira last gave nothing for a busy issue, as after a 404. That can pass. */
export function mayBeGone(id: string, cache: WorklogCache): boolean {
  const { version, worklogs } = cache.lists[id] ?? EMPTY_LIST;
  return !version && worklogs.length === 0 && !cache.unfetchedIds.includes(id);
}

/** Whether hours of the user's could have left the index since the issue's list was last read. */
export function mayHideHours(issue: WorkedIssue, cache: WorklogCache): boolean {
  const listed = cache.lists[issue.id]?.version?.total ?? 0;
  return isNewAndBusy({ ...issue, worklogTotal: (issue.worklogTotal ?? 0) - listed }, cache);
}
