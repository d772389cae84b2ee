import type { WorkedIssue, Worklog } from './types';
import { EMPTY_LIST, type WorklogCache } from './worklogCache';

export type WorklogSource = 'embedded' | 'cached' | 'list';

/** The index trails writes: a search can lack a new worklog, or hold an old or deleted one. */
function isBehind(
  embedded: readonly Worklog[],
  cached: readonly Worklog[],
  deletedIds: readonly string[]
): boolean {
  return (
    embedded.some(({ id }) => deletedIds.includes(id)) ||
    cached.some(
      ({ id, updated }) => !embedded.some((each) => each.id === id && each.updated >= updated)
    )
  );
}

/** A search gives `updated` in whole seconds, and a read of the issue in milliseconds. */
function isSameUpdate(one: number, other: number): boolean {
  const [earlier, later] = [Math.min(one, other), Math.max(one, other)];
  return earlier === later || earlier === later - (later % 1000);
}

/** Where the user's worklogs on an issue come from. Only `list` costs a request. */
export function chooseSource(
  issue: WorkedIssue,
  cache: WorklogCache,
  force: boolean
): WorklogSource {
  const { worklogs, version } = cache.lists[issue.id] ?? EMPTY_LIST;
  if (issue.ownWorklogs) {
    return isBehind(issue.ownWorklogs, worklogs, cache.deletedIds) ? 'list' : 'embedded';
  }
  const isUnchanged =
    version?.total === issue.worklogTotal && isSameUpdate(version.updated, issue.updated);
  return isUnchanged && !force ? 'cached' : 'list';
}
