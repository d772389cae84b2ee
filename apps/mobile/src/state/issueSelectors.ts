import { createSelector } from '@reduxjs/toolkit';

import type { SyncedIssue } from '../domain/records';
import type { AppState } from './root';

const selectIssueIndex = createSelector(
  [(state: AppState) => state.issues],
  (issues): ReadonlyMap<string, SyncedIssue> =>
    new Map(issues.flatMap((issue) => [[issue.id, issue] as const, [issue.key, issue] as const]))
);

export function selectIssue(state: AppState, idOrKey: string): SyncedIssue | undefined {
  return selectIssueIndex(state).get(idOrKey);
}

export function selectIsFavorite(state: AppState, issueId: string): boolean {
  return state.favorites.some((favorite) => favorite.id === issueId);
}

export function selectKnownSummary(state: AppState, issueKey: string): string | undefined {
  const issue = selectIssue(state, issueKey) ?? state.favorites.find(({ key }) => key === issueKey);
  return (
    issue?.summary ??
    Object.values(state.worklogs.entries).find((entry) => entry.issueKey === issueKey)?.issueSummary
  );
}
