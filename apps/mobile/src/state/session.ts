import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Connection } from '../domain/records';

export type SessionState = Readonly<{
  /** Outlives a rejected token, so that Setup keeps the URL and the data stays. */
  connection: Connection | null;
  status: 'signedIn' | 'signedOut' | 'tokenRejected';
}>;

const initialState: SessionState = { connection: null, status: 'signedOut' };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Connection>): SessionState => ({
      connection: payload,
      status: 'signedIn',
    }),
    tokenRejected: (state): SessionState => ({ ...state, status: 'tokenRejected' }),
  },
});

export const { signedIn, tokenRejected } = session.actions;
