import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Connection } from '../domain/types';
import type { UnreadableRow } from '../domain/storedData';
import { syncedIssuesCleared } from './issues';

export type SessionState = Readonly<{
  /** Outlives a rejected token, so that Setup keeps the URL and the data stays. */
  connection: Connection | null;
  status: 'signedIn' | 'signedOut' | 'tokenRejected' | 'wipeFailed';
  unreadableRows: readonly UnreadableRow[];
  /** Goes up at each Clear cache, for what a screen holds itself. */
  cacheClearings: number;
}>;

const initialState: SessionState = {
  connection: null,
  status: 'signedOut',
  unreadableRows: [],
  cacheClearings: 0,
};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<Connection>): SessionState => ({
      ...state,
      connection: payload,
      status: 'signedIn',
    }),
    tokenRejected: (state): SessionState => ({ ...state, status: 'tokenRejected' }),
    wipeFailed: (state): SessionState => ({ ...state, status: 'wipeFailed' }),
    unreadableRowsRemoved: (state): SessionState => ({ ...state, unreadableRows: [] }),
  },
  extraReducers: (builder) =>
    builder.addCase(syncedIssuesCleared, (state) => void (state.cacheClearings += 1)),
});

export const { signedIn, tokenRejected, wipeFailed, unreadableRowsRemoved } = session.actions;
