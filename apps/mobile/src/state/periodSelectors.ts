import { createSelector } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { localSpan, monthOf } from '../domain/days';
import { firstAndLastDay, type Period } from '../domain/periods';
import type { Worklog } from '../domain/types';
import { isUnlisted, worklogsWithin, type PeriodRead } from '../domain/worklogCache';
import { loadOf, type Load } from './loads';
import type { RootState } from './root';
import { selectHasUnknownHours } from './writeSelectors';

/** The last read that covered the period, if there was one. */
export function selectRead(
  { worklogs: { periods } }: RootState,
  period: Period
): PeriodRead | undefined {
  return maxBy([periods[period], periods[monthOf(period)]], (read) => read?.readBegan);
}

/** In order of start. They may be only a part of the period's entries. */
export const selectKnownEntries = createSelector(
  [
    (state: RootState) => state.worklogs.lists,
    (_: RootState, period: Period) => period,
    (state: RootState) => state.clock.zoneOffset,
  ],
  (lists, period, _zoneOffset): readonly Worklog[] => {
    const within = worklogsWithin(lists, localSpan(...firstAndLastDay(period)));
    // A worklog that was moved is on both issues until the old one is read again.
    const newestFirst = within.sort((one, other) => other.updated - one.updated);
    return sortBy(
      uniqBy(newestFirst, ({ id }) => id),
      [({ started }) => started, ({ id }) => Number(id)]
    );
  }
);

/** Null for a period that was never read. */
export function selectEntries(state: RootState, period: Period): readonly Worklog[] | null {
  return selectRead(state, period) ? selectKnownEntries(state, period) : null;
}

export function selectWorklog(
  state: RootState,
  { id, issueId }: Pick<Worklog, 'id' | 'issueId'>
): Worklog | undefined {
  return state.worklogs.lists[issueId]?.worklogs.find((worklog) => worklog.id === id);
}

export function selectLoad(state: RootState, period: Period): Load {
  return loadOf(state.loads, period);
}

export function selectIsLoading(state: RootState, period: Period): boolean {
  return selectLoad(state, period).readBegan !== null;
}

/** The entries that a total counts although Jira would not list them. */
export function selectUnlisted(state: RootState, period: Period): Worklog[] {
  return selectKnownEntries(state, period).filter((each) => isUnlisted(state.worklogs.lists, each));
}

/** When the total on screen was read, or null if it is current or there is none. */
export function selectAsOf(state: RootState, period: Period): number | null {
  const { isCurrent, isSlow } = selectLoad(state, period);
  const mayBeWrong =
    state.worklogs.unfetchedIds.length > 0 ||
    selectHasUnknownHours(state) ||
    selectUnlisted(state, period).length > 0;
  return isCurrent && !isSlow && !mayBeWrong ? null : (selectRead(state, period)?.readAt ?? null);
}
