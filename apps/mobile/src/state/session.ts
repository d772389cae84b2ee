import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Connection } from '../domain/records';
import type { UnreadRow } from '../domain/storedData';

export type SessionState = Readonly<{
  /** Outlives a rejected token, so that Setup keeps the URL and the data stays. */
  connection: Connection | null;
  status: 'signedIn' | 'signedOut' | 'tokenRejected' | 'wipeFailed';
  unreadRows: readonly UnreadRow[];
}>;

const initialState: SessionState = { connection: null, status: 'signedOut', unreadRows: [] };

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
    unreadRowsRemoved: (state): SessionState => ({ ...state, unreadRows: [] }),
  },
});

export const { signedIn, tokenRejected, wipeFailed, unreadRowsRemoved } = session.actions;
