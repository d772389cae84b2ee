import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MonthKey } from '../domain/types';
import { NO_PREFERENCES } from '../domain/storedData';

export const preferences = createSlice({
  name: 'preferences',
  initialState: NO_PREFERENCES,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<string | null>): void {
      state.language = payload;
    },
    monthViewed(state, { payload }: PayloadAction<{ month: MonthKey; at: number }>): void {
      state.lastMonthViewed = payload.month;
      state.monthViewedAt = payload.at;
    },
    managerSearched(state, { payload }: PayloadAction<string>): void {
      state.manager = payload;
    },
  },
});

export const { languageChosen, monthViewed, managerSearched } = preferences.actions;
