import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';

import { monthOf } from '../domain/days';
import { monthsInAnyZone, type Period } from '../domain/periods';
import type { IssueTitle, MonthKey, Titles, Worklog } from '../domain/types';
import { titleOf } from '../domain/titles';
import {
  EMPTY_CACHE,
  EMPTY_LIST,
  type ListVersion,
  type PeriodRead,
  type WorklogCache,
} from '../domain/worklogCache';

type WithIssues = Readonly<{ titles: readonly IssueTitle[]; busyIds: readonly string[] }>;

/** A period is stored with its worklogs, so losing a row loses a total and never shrinks one. */
export type MonthRow = WithIssues &
  Readonly<{
    periods: Readonly<Record<Period, Omit<PeriodRead, 'readBegan'>>>;
    worklogs: readonly Worklog[];
  }>;

/** A long list spans many months. Its version holds only if the checksum shows them all. */
export type ListsRow = WithIssues &
  Readonly<{ versions: Readonly<Record<string, ListVersion & Readonly<{ checksum: string }>>> }>;

function checksum(worklogs: readonly Worklog[]): string {
  return `${worklogs.length} ${max(worklogs.map(({ updated }) => updated)) ?? 0}`;
}

function withIssues(ids: readonly string[], cache: WorklogCache, titles: Titles): WithIssues {
  return {
    titles: ids.map((id) => titleOf(titles, id)),
    busyIds: ids.filter((id) => cache.busyIds.includes(id)),
  };
}

export function toListsRow(cache: WorklogCache, titles: Titles): ListsRow {
  const versions = Object.entries(cache.lists).flatMap(([id, { version, worklogs }]) =>
    version ? [[id, { ...version, checksum: checksum(worklogs) }] as const] : []
  );
  return { ...withIssues(cache.busyIds, cache, titles), versions: Object.fromEntries(versions) };
}

/** The months that were read last come first, then the rest from the latest back. */
export function toMonthRows(cache: WorklogCache, titles: Titles): [MonthKey, MonthRow][] {
  const byMonth = new Map<MonthKey, Worklog[]>();
  Object.keys(cache.periods).forEach((period) => byMonth.set(monthOf(period), []));
  for (const worklog of Object.values(cache.lists).flatMap((list) => list.worklogs)) {
    for (const month of monthsInAnyZone(worklog.started)) {
      if (!byMonth.get(month)?.push(worklog)) byMonth.set(month, [worklog]);
    }
  }

  const rows = [...byMonth].map(([month, worklogs]): [MonthKey, MonthRow] => {
    const periods = mapValues(
      pickBy(cache.periods, (_, period) => monthOf(period) === month),
      ({ readAt, withheldIds }) => ({ readAt, withheldIds })
    );
    const ids = union(
      worklogs.map(({ issueId }) => issueId),
      Object.values(periods).flatMap(({ withheldIds }) => withheldIds)
    );
    return [month, { ...withIssues(ids, cache, titles), periods, worklogs }];
  });
  const lastRead = ([, { periods }]: [MonthKey, MonthRow]): number =>
    max(Object.values(periods).map(({ readAt }) => readAt)) ?? 0;
  return sortBy(rows, [lastRead, ([month]) => month]).reverse();
}

export function fromWorklogRows(
  months: readonly MonthRow[],
  longLists: ListsRow | undefined
): WorklogCache {
  // A worklog near a month's edge is in two rows, and one of them may be out of date.
  const newestFirst = months
    .flatMap((row) => row.worklogs)
    .sort((one, other) => other.updated - one.updated);
  const byIssue = groupBy(
    uniqBy(newestFirst, ({ id }) => id),
    ({ issueId }) => issueId
  );
  const lists = mapValues(byIssue, (worklogs) => ({
    ...EMPTY_LIST,
    worklogs: worklogs.reverse() as readonly Worklog[],
  }));
  for (const [id, { checksum: stored, ...version }] of Object.entries(longLists?.versions ?? {})) {
    const list = lists[id] ?? EMPTY_LIST;
    if (checksum(list.worklogs) === stored)
      lists[id] = { ...list, version, cutAfterId: version.isWhole ? null : 0 };
  }
  return {
    ...EMPTY_CACHE,
    lists,
    periods: Object.fromEntries(
      sortBy(
        months.flatMap((row) => Object.entries(row.periods)),
        ([, { readAt }]) => readAt
      ).map(([period, read]) => [period, { ...read, readBegan: 0 }])
    ),
    busyIds: union(longLists?.busyIds, ...months.map((row) => row.busyIds)),
  };
}
