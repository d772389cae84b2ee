import { createSelector } from '@reduxjs/toolkit';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { localSpan, monthOf } from '../domain/days';
import { firstAndLastDay, type Period } from '../domain/periods';
import type { WorklogEntry } from '../domain/records';
import type { UnconfirmedWork } from '../domain/unconfirmed';
import { entriesWithin } from '../domain/worklogCache';
import { NO_LOAD, type Load } from './loads';
import type { RootState } from './root';

/** Null for a period that was never read whole. */
function selectReadAt({ worklogs: { reads } }: RootState, period: Period): number | null {
  return max([reads[period]?.readAt, reads[monthOf(period)]?.readAt]) ?? null;
}

const selectCachedEntries = createSelector(
  [
    (state: RootState) => state.worklogs.entries,
    (_: RootState, period: Period) => period,
    (state: RootState) => state.clock.zoneOffset,
  ],
  (entries, period, _zoneOffset): readonly WorklogEntry[] => {
    const span = localSpan(...firstAndLastDay(period));
    return sortBy(entriesWithin(entries, span), (entry) => Date.parse(entry.started));
  }
);

/** In order of start. Null where the cache may hold only a part of them. */
export function selectEntries(state: RootState, period: Period): readonly WorklogEntry[] | null {
  return selectReadAt(state, period) === null ? null : selectCachedEntries(state, period);
}

export function selectLoad(state: RootState, period: Period): Load {
  return state.loads[period] ?? NO_LOAD;
}

/** An entry whose request is still in flight is not in doubt yet. */
export function selectWorkInDoubt({ writes }: RootState): UnconfirmedWork | null {
  return writes.running.work ? null : writes.unconfirmed.work;
}

/** When the total on screen was read, or null if it is current or there is none. */
export function selectAsOf(
  state: RootState,
  period: Period,
  loadedWith: Period = period
): number | null {
  const isCurrent = selectLoad(state, loadedWith).isCurrent && !selectWorkInDoubt(state);
  return isCurrent ? null : selectReadAt(state, period);
}
