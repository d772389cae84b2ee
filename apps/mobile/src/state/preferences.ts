import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MonthKey } from '../domain/records';
import { NO_PREFERENCES } from '../domain/storedData';

export const preferences = createSlice({
  name: 'preferences',
  initialState: NO_PREFERENCES,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<string | null>): void {
      state.language = payload;
    },
    monthViewed(state, { payload }: PayloadAction<MonthKey>): void {
      state.lastMonthViewed = payload;
    },
  },
});

export const { languageChosen, monthViewed } = preferences.actions;
