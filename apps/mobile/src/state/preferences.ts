import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MonthKey, Preferences } from '../domain/records';

const initialState: Preferences = { language: null, lastMonthViewed: null };

export const preferences = createSlice({
  name: 'preferences',
  initialState,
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
