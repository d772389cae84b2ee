import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { monthOf } from '../domain/days';
import type { Period } from '../domain/periods';
import { isWorthRetrying, type Problem } from '../domain/problems';
import { cameToForeground } from './clock';
import { jiraAnswered } from './contact';
import { tokenRejected } from './session';
import { periodRead } from './worklogs';

/** How the reading of one period stands since launch. */
export type Load = Readonly<{
  /** Names the read in flight. A later read takes over from an earlier one. */
  ticket: string | null;
  progress: number;
  problem: Problem | null;
  isCurrent: boolean;
  /** The read in flight has taken long enough for the total to be dated. */
  isSlow: boolean;
  /** Jira may have changed since the read in flight began. */
  isOvertaken: boolean;
}>;

const NO_LOAD: Load = {
  ticket: null,
  progress: 0,
  problem: null,
  isCurrent: false,
  isSlow: false,
  isOvertaken: false,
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
      { payload: { period, ticket } }: ForPeriod<{ ticket: string }>
    ): Loads => ({
      ...state,
      [period]: { ...loadOf(state, period), ticket, progress: 0, isOvertaken: false },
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
      .addCase(periodRead, (state, { payload: { period } }) => ({
        ...state,
        [period]: { ...NO_LOAD, isCurrent: !state[period]?.isOvertaken },
      }))
      .addCase(tokenRejected, () => initialState)
      .addCase(jiraAnswered, (state) => {
        for (const load of Object.values(state)) {
          if (load.problem && isWorthRetrying(load.problem)) load.problem = null;
        }
      })
      .addCase(cameToForeground, (state) => {
        Object.values(state).forEach((load) =>
          Object.assign(load, { isCurrent: false, isOvertaken: true })
        );
      }),
});

export const { loadStarted, loadProgressed, loadSlowed, loadFailed } = loads.actions;
