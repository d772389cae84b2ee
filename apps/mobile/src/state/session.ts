import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Connection } from '../domain/types';
import type { UnreadableRow } from '../domain/storedData';

export type SessionState = Readonly<{
  /** Outlives a rejected token, so that Setup keeps the URL and the data stays. */
  connection: Connection | null;
  status: 'signedIn' | 'signedOut' | 'tokenRejected' | 'wipeFailed';
  unreadableRows: readonly UnreadableRow[];
}>;

const initialState: SessionState = { connection: null, status: 'signedOut', unreadableRows: [] };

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
});

export const { signedIn, tokenRejected, wipeFailed, unreadableRowsRemoved } = session.actions;
