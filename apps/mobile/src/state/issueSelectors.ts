import { createSelector } from '@reduxjs/toolkit';

import type { SyncedIssue } from '../domain/records';
import type { RootState } from './root';

const selectIssueIndex = createSelector(
  [(state: RootState) => state.issues],
  (issues): ReadonlyMap<string, SyncedIssue> =>
    new Map(issues.flatMap((issue) => [[issue.id, issue] as const, [issue.key, issue] as const]))
);

export function selectIssue(state: RootState, idOrKey: string): SyncedIssue | undefined {
  return selectIssueIndex(state).get(idOrKey);
}

export function selectIsFavorite(state: RootState, issueId: string): boolean {
  return state.favorites.some((favorite) => favorite.id === issueId);
}

export function selectKnownSummary(state: RootState, issueKey: string): string | undefined {
  const issue = selectIssue(state, issueKey) ?? state.favorites.find(({ key }) => key === issueKey);
  return (
    issue?.summary ??
    Object.values(state.worklogs.entries).find((entry) => entry.issueKey === issueKey)?.issueSummary
  );
}
