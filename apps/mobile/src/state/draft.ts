import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DayKey, LogDraft } from '../domain/records';

export const EMPTY_DRAFT: LogDraft = {
  issueKey: '',
  timeText: '',
  date: null,
  startTime: null,
  comment: '',
};

export const draft = createSlice({
  name: 'draft',
  initialState: EMPTY_DRAFT,
  reducers: {
    draftEdited(state, { payload }: PayloadAction<Partial<LogDraft>>): void {
      Object.assign(state, payload);
    },
    draftLogged(state, { payload: today }: PayloadAction<DayKey>): void {
      if (state.date === today) state.date = null;
      state.timeText = '';
      state.startTime = null;
    },
  },
});

export const { draftEdited, draftLogged } = draft.actions;
