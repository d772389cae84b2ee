import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { withBusyIssues } from '../domain/busyIssues';
import type { Period } from '../domain/periods';
import type { WorkedIssue, Worklog } from '../domain/types';
import {
  EMPTY_CACHE,
  withLists,
  withoutIssue,
  withPeriod,
  withWrite,
  type PeriodRead,
  type ReadList,
  type Sequence,
  type WorklogCache,
} from '../domain/worklogCache';

type Written = Readonly<{ worklog: Worklog; at: Sequence }>;

export const worklogSaved = createAction<Written>('worklogs/saved');
export const worklogDeleted = createAction<Written>('worklogs/deleted');
export const listsRead = createAction<readonly ReadList[]>('worklogs/listsRead');
export const issuesSeen = createAction<readonly WorkedIssue[]>('worklogs/issuesSeen');
export const issueGone = createAction<{ id: string; readBegan: Sequence }>('worklogs/issueGone');
export const periodRead = createAction<PeriodRead & { period: Period }>('worklogs/periodRead');

/** Not a slice: Immer would walk thousands of worklogs at each change. */
export function worklogsReducer(
  cache: WorklogCache = EMPTY_CACHE,
  action: UnknownAction
): WorklogCache {
  if (worklogSaved.match(action) || worklogDeleted.match(action)) {
    const { worklog, at } = action.payload;
    return withWrite(cache, worklog, worklogSaved.match(action) ? worklog : null, at);
  }
  if (periodRead.match(action)) {
    const { period, ...read } = action.payload;
    return withPeriod(cache, period, read);
  }
  if (listsRead.match(action)) return withLists(cache, action.payload);
  if (issuesSeen.match(action)) return withBusyIssues(cache, action.payload);
  if (issueGone.match(action))
    return withoutIssue(cache, action.payload.id, action.payload.readBegan);
  return cache;
}
