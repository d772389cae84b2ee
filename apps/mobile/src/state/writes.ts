import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../domain/problems';
import type { Unconfirmed } from '../domain/unconfirmed';
import { signedIn } from './session';
import { periodRead } from './worklogs';

/** One write of each kind runs at a time. */
export type WriteKind = 'signIn' | 'work' | 'entry' | 'summary' | 'subtask';

export type WritesState = Readonly<{
  running: Readonly<Partial<Record<WriteKind, boolean>>>;
  unconfirmed: Unconfirmed;
  /** Why the last submit on Home failed. */
  logProblem: Problem | null;
}>;

export const NO_WRITES: WritesState = {
  running: {},
  unconfirmed: { work: null, subtask: null },
  logProblem: null,
};

export const writeLeftInDoubt = createAction('writes/leftInDoubt');

export const writes = createSlice({
  name: 'writes',
  initialState: NO_WRITES,
  reducers: {
    writeStarted(state, { payload }: PayloadAction<WriteKind>): void {
      state.running[payload] = true;
    },
    writeEnded(state, { payload }: PayloadAction<WriteKind>): void {
      state.running[payload] = false;
    },
    unconfirmedChanged(state, { payload }: PayloadAction<Partial<Unconfirmed>>): void {
      Object.assign(state.unconfirmed, payload);
    },
    logProblemChanged(state, { payload }: PayloadAction<Problem | null>): void {
      Object.assign(state, { logProblem: payload });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => ({ ...state, running: {}, logProblem: null }))
      .addCase(periodRead, (state) => {
        if (state.logProblem?.code === 'offline') state.logProblem = null;
      }),
});

export const { writeStarted, writeEnded, unconfirmedChanged, logProblemChanged } = writes.actions;
