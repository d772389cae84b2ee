import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

import type { Problem } from '../domain/problems';
import { NOTHING_UNCONFIRMED, type Unconfirmed } from '../domain/unconfirmed';
import { signedIn } from './session';
import { periodRead } from './worklogs';

/** One write of each kind runs at a time. */
export type WriteKind = 'signIn' | 'work' | 'entry' | 'summary' | 'subtask';

export type WritesState = Readonly<{
  running: Readonly<Partial<Record<WriteKind, boolean>>>;
  unconfirmed: Unconfirmed;
  /** No longer shown or stored, but still checked before the like of it is sent. */
  dismissed: Unconfirmed;
  /** Why the last submit on Home failed. */
  logProblem: Problem | null;
}>;

export const NO_WRITES: WritesState = {
  running: {},
  unconfirmed: NOTHING_UNCONFIRMED,
  dismissed: NOTHING_UNCONFIRMED,
  logProblem: null,
};

/** The write that Jira has not confirmed, whether or not its notice was dismissed. */
export function lastTryOf<Kind extends keyof Unconfirmed>(
  state: WritesState,
  kind: Kind
): Unconfirmed[Kind] {
  return state.unconfirmed[kind] ?? state.dismissed[kind];
}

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
      Object.assign(
        state.dismissed,
        mapValues(payload, () => null)
      );
    },
    unconfirmedDismissed(state, { payload: kind }: PayloadAction<keyof Unconfirmed>): void {
      Object.assign(state.dismissed, { [kind]: state.unconfirmed[kind] });
      state.unconfirmed[kind] = null;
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

export const {
  writeStarted,
  writeEnded,
  unconfirmedChanged,
  unconfirmedDismissed,
  logProblemChanged,
} = writes.actions;
