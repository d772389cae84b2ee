import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Favorite, LogDraft, Worklog } from '../domain/types';
import type { EntryWrite } from '../domain/writes';
import { tokenRejected } from './session';

/** What Undo needs: the entry to delete, the form to give back, and the key in the form then. */
export type LoggedEntry = Readonly<{ worklog: Worklog; draft: LogDraft; formKey: string }>;

export type Notice =
  | Readonly<{ code: 'logged'; write: EntryWrite; undo: LoggedEntry }>
  | Readonly<{ code: 'needsAttention'; pendingId: string }>
  | Readonly<{ code: 'entryMoved'; started: number }>
  | Readonly<{ code: 'entryDeleted'; offer?: LogDraft }>
  | Readonly<{ code: 'favoriteRemoved'; issueKey: string; undo: Favorite }>
  | Readonly<{ code: 'subtaskCreated' | 'favoriteAdded'; issueKey: string }>
  | Readonly<{
      code:
        | 'undoing'
        | 'nothingChanged'
        | 'entrySaved'
        | 'summarySaved'
        | 'cacheCleared'
        | 'languageNotSaved'
        | 'favoritesNotSaved'
        | 'favoritesUnreadable'
        | 'favoritesFull';
    }>;

export const toast = createSlice({
  name: 'toast',
  initialState: null as Notice | null,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<Notice>): Notice => payload,
    toastClosed: (): null => null,
  },
  extraReducers: (builder) => builder.addCase(tokenRejected, () => null),
});

export const { toastShown, toastClosed } = toast.actions;
