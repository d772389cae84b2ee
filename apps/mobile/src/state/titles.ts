import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { SeenIssue } from '../domain/estimates';
import type { Titles } from '../domain/types';
import { withTitles } from '../domain/titles';

export const titlesSeen = createAction<readonly SeenIssue[]>('titles/seen');

/** The one home of every issue's key and title, by issue id. */
export function titlesReducer(titles: Titles = {}, action: UnknownAction): Titles {
  return titlesSeen.match(action) ? withTitles(titles, action.payload) : titles;
}
