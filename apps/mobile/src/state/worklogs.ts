import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { WorklogEntry } from '../domain/records';
import {
  EMPTY_CACHE,
  withDeletion,
  withEntry,
  withIssueNames,
  withoutEntry,
  withRead,
  type FinishedRead,
  type WorklogCache,
} from '../domain/worklogCache';
import { issuesSynced } from './issues';

export const entrySaved = createAction<WorklogEntry>('worklogs/entrySaved');
export const entryDeleted = createAction<WorklogEntry>('worklogs/entryDeleted');
export const entryNotFound = createAction<WorklogEntry>('worklogs/entryNotFound');
export const periodRead = createAction<FinishedRead>('worklogs/periodRead');

/** Not a slice: the merge compares entries by identity, which Immer's drafts would hide. */
export function worklogsReducer(
  cache: WorklogCache = EMPTY_CACHE,
  action: UnknownAction
): WorklogCache {
  if (entrySaved.match(action)) return withEntry(cache, action.payload);
  if (entryDeleted.match(action)) return withDeletion(cache, action.payload);
  if (entryNotFound.match(action)) return withoutEntry(cache, action.payload);
  if (periodRead.match(action)) return withRead(cache, action.payload);
  if (issuesSynced.match(action)) return withIssueNames(cache, action.payload);
  return cache;
}
