import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DayKey } from '../domain/records';

export type Notice =
  | Readonly<{ code: 'logged' | 'foundLogged'; issueKey: string; seconds: number; day: DayKey }>
  | Readonly<{ code: 'foundSubtask' | 'favoriteAdded' | 'favoriteRemoved'; issueKey: string }>
  | Readonly<{
      code:
        | 'formNotSent'
        | 'entrySaved'
        | 'entryDeleted'
        | 'summarySaved'
        | 'cacheCleared'
        | 'languageNotSaved'
        | 'favoritesNotSaved'
        | 'favoritesFull';
    }>;

const initialState: readonly Notice[] = [];

/** The lines of the toast that is showing. */
export const toast = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<readonly Notice[]>): readonly Notice[] => payload,
    toastExpired: (): readonly Notice[] => initialState,
  },
});

export const { toastShown, toastExpired } = toast.actions;
