import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';

import { LIMITS } from '../domain/limits';
import type { SyncedIssue } from '../domain/types';

// Every result of a search must fit, since its row is drawn from here.
const KEPT_ISSUES = LIMITS.searchResults + 500;

const initialState: readonly SyncedIssue[] = [];

/** The latest come first. */
export const issues = createSlice({
  name: 'issues',
  initialState,
  reducers: {
    issuesSynced: (state, { payload }: PayloadAction<readonly SyncedIssue[]>): SyncedIssue[] =>
      uniqBy([...payload, ...state], (issue) => issue.id).slice(0, KEPT_ISSUES),
    issueUnsynced: (state, { payload: id }: PayloadAction<string>): SyncedIssue[] =>
      state.filter((issue) => issue.id !== id),
    syncedIssuesCleared: (): SyncedIssue[] => [],
  },
});

export const { issuesSynced, issueUnsynced, syncedIssuesCleared } = issues.actions;
