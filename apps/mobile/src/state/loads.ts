import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Period } from '../domain/periods';
import type { Problem } from '../domain/problems';
import { cameToForeground } from './clock';
import { tokenRejected } from './session';
import { periodRead } from './worklogs';
import { writeLeftInDoubt } from './writes';

/** How the reading of one period stands since launch. */
export type Load = Readonly<{
  /** Names the read in flight. A later read takes over from an earlier one. */
  ticket: string | null;
  progress: number;
  problem: Problem | null;
  isCurrent: boolean;
  /** Jira may have changed since the read in flight began. */
  isOvertaken: boolean;
}>;

export const NO_LOAD: Load = {
  ticket: null,
  progress: 0,
  problem: null,
  isCurrent: false,
  isOvertaken: false,
};

type ForPeriod<Payload> = PayloadAction<Payload & { period: Period }>;

type Loads = Readonly<Record<Period, Load>>;

const initialState: Loads = {};

export const loads = createSlice({
  name: 'loads',
  initialState,
  reducers: {
    loadStarted: (
      state,
      { payload: { period, ticket } }: ForPeriod<{ ticket: string }>
    ): Loads => ({
      ...state,
      [period]: { ...NO_LOAD, ...state[period], ticket, progress: 0, isOvertaken: false },
    }),
    loadProgressed(state, { payload }: ForPeriod<{ progress: number }>): void {
      const load = state[payload.period];
      if (load) load.progress = payload.progress;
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
      .addMatcher(isAnyOf(writeLeftInDoubt, cameToForeground), (state) => {
        Object.values(state).forEach((load) =>
          Object.assign(load, { isCurrent: false, isOvertaken: true })
        );
      }),
});

export const { loadStarted, loadProgressed, loadFailed } = loads.actions;
