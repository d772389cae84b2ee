import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { titleOf } from '../domain/titles';
import { withoutSharedTags } from '../domain/titleTags';
import type { Issue, IssueTitle, SyncedIssue } from '../domain/types';
import type { RootState } from './root';

export type KnownIssue = Issue & SyncedIssue;

const selectTitles = (state: RootState): RootState['titles'] => state.titles;

const selectTitlesByKey = createSelector(
  [selectTitles],
  (titles): ReadonlyMap<string, IssueTitle> =>
    new Map(Object.values(titles).map((title) => [title.key, title]))
);

export function selectTitle(state: RootState, idOrKey: string): IssueTitle | undefined {
  return state.titles[idOrKey] ?? selectTitlesByKey(state).get(idOrKey);
}

// An issue keeps its identity until its own title or facts change, so other rows do not render.
const withTitle = weakMapMemoize((issue: SyncedIssue, title: IssueTitle): KnownIssue => ({
  ...issue,
  ...title,
}));

/** The latest come first. */
export const selectSyncedIssues = createSelector(
  [(state: RootState) => state.issues, selectTitles],
  (issues, titles): readonly KnownIssue[] =>
    issues.flatMap((issue) => {
      const title = titles[issue.id];
      return title ? withTitle(issue, title) : [];
    })
);

const selectSyncedById = createSelector(
  [selectSyncedIssues],
  (issues): ReadonlyMap<string, KnownIssue> => new Map(issues.map((issue) => [issue.id, issue]))
);

export function selectIssue(state: RootState, id: string): KnownIssue | undefined {
  return selectSyncedById(state).get(id);
}

export const selectFavoriteIds = createSelector(
  [(state: RootState) => state.favorites],
  (favorites): ReadonlySet<string> => new Set(favorites.map(({ id }) => id))
);

/** By issue id. */
export const selectChipTitles = createSelector(
  [(state: RootState) => state.favorites, selectTitles],
  (favorites, titles): ReadonlyMap<string, string | undefined> => {
    const short = withoutSharedTags(favorites.map(({ id }) => titleOf(titles, id).summary));
    return new Map(favorites.map(({ id }, index) => [id, short[index]]));
  }
);

export function selectIsFavorite(state: RootState, issueId: string): boolean {
  return selectFavoriteIds(state).has(issueId);
}

/** The issues that the user has logged on, the latest first. */
export const selectRecentIds = createSelector(
  [(state: RootState) => state.worklogs.lists],
  (lists): readonly string[] =>
    sortBy(
      Object.entries(lists).filter(([, { worklogs }]) => worklogs.length > 0),
      ([, { worklogs }]) => -(max(worklogs.map(({ started }) => started)) ?? 0)
    ).map(([id]) => id)
);
