import { createSelector } from '@reduxjs/toolkit';
import partition from 'lodash/partition';

import type { IssueTitle, Titles } from '../domain/types';
import { selectFavoriteIds, selectRecentIds } from './issueSelectors';
import type { RootState } from './root';

const RECENT_ISSUES = 30;

function titlesOf(titles: Titles, ids: readonly string[]): IssueTitle[] {
  return [...new Set(ids)].flatMap((id) => titles[id] ?? []);
}

/** The sub-tasks that the user has just created, the latest first. */
const selectCreatedIds = createSelector([(state: RootState) => state.writes.pending], (pending) =>
  pending.flatMap(({ saved }) => saved.flatMap(({ id, key }) => (key ? id : []))).reverse()
);

/** Every issue that typing can find: favorites, then those made or logged on lately, then synced ones. */
export const selectSuggestible = createSelector(
  [
    (state: RootState) => state.titles,
    selectFavoriteIds,
    selectCreatedIds,
    selectRecentIds,
    (state: RootState) => state.issues,
  ],
  (titles, favoriteIds, createdIds, recentIds, synced): readonly IssueTitle[] =>
    titlesOf(titles, [...favoriteIds, ...createdIds, ...recentIds, ...synced.map(({ id }) => id)])
);

/** What an empty field offers. Favorites come last, since they have chips of their own. */
export const selectRecentIssues = createSelector(
  [(state: RootState) => state.titles, selectFavoriteIds, selectCreatedIds, selectRecentIds],
  (titles, favoriteIds, createdIds, recentIds): readonly IssueTitle[] =>
    titlesOf(
      titles,
      partition(
        [...createdIds, ...recentIds.slice(0, RECENT_ISSUES)],
        (id) => !favoriteIds.has(id)
      ).flat()
    )
);
