import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';

import type { SyncedIssue } from '../domain/types';

const KEPT_ISSUES = 1000;

const initialState: readonly SyncedIssue[] = [];

/** The latest come first. */
export const issues = createSlice({
  name: 'issues',
  initialState,
  reducers: {
    issuesSynced: (state, { payload }: PayloadAction<readonly SyncedIssue[]>): SyncedIssue[] =>
      uniqBy([...payload, ...state], (issue) => issue.id).slice(0, KEPT_ISSUES),
    syncedIssuesCleared: (): SyncedIssue[] => [],
  },
});

export const { issuesSynced, syncedIssuesCleared } = issues.actions;
