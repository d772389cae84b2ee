import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

import { monthOf } from '../domain/days';
import type { Period } from '../domain/periods';
import { isWorthRetrying, type Problem } from '../domain/problems';
import type { Sequence } from '../domain/worklogCache';
import { cameToForeground } from './clock';
import { jiraAnswered } from './contact';
import { tokenRejected } from './session';
import { periodRead } from './worklogs';

/** How the reading of one period stands since launch. */
export type Load = Readonly<{
  /** When the read in flight began. A later read takes over from an earlier one. */
  readBegan: Sequence | null;
  progress: number;
  problem: Problem | null;
  isCurrent: boolean;
  /** The read in flight has taken long enough for the total to be dated. */
  isSlow: boolean;
}>;

const NO_LOAD: Load = {
  readBegan: null,
  progress: 0,
  problem: null,
  isCurrent: false,
  isSlow: false,
};

const CURRENT: Load = { ...NO_LOAD, isCurrent: true };

type ForPeriod<Payload> = PayloadAction<Payload & { period: Period }>;

type Loads = Readonly<Record<Period, Load>>;

const initialState: Loads = {};

/** A day that was never read by itself is as current as its month. */
export function loadOf(all: Loads, period: Period): Load {
  return all[period] ?? (all[monthOf(period)]?.isCurrent ? CURRENT : NO_LOAD);
}

export const loads = createSlice({
  name: 'loads',
  initialState,
  reducers: {
    loadStarted: (
      state,
      { payload: { period, readBegan } }: ForPeriod<{ readBegan: Sequence }>
    ): Loads => ({
      ...state,
      [period]: { ...loadOf(state, period), readBegan, progress: 0 },
    }),
    loadProgressed(state, { payload }: ForPeriod<{ progress: number }>): void {
      const load = state[payload.period];
      if (load) load.progress = payload.progress;
    },
    loadSlowed(state, { payload: period }: PayloadAction<Period>): void {
      const load = state[period];
      if (load) load.isSlow = true;
    },
    loadFailed(state, { payload: { period, problem } }: ForPeriod<{ problem: Problem }>): Loads {
      return { ...state, [period]: { ...NO_LOAD, problem } };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(periodRead, (state, { payload: { period } }) => ({ ...state, [period]: CURRENT }))
      .addCase(tokenRejected, () => initialState)
      .addCase(jiraAnswered, (state) => {
        for (const load of Object.values(state)) {
          if (load.problem && isWorthRetrying(load.problem)) load.problem = null;
        }
      })
      // Jira may have changed, also since a read in flight began, so such a read is given up.
      .addCase(cameToForeground, (state) =>
        mapValues(state, ({ problem }) => ({ ...NO_LOAD, problem }))
      ),
});

export const { loadStarted, loadProgressed, loadSlowed, loadFailed } = loads.actions;
