import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_DRAFT, onDay, withoutEntry, withoutOldDate, type Draft } from '../domain/draft';
import { clockTicked } from './clock';
import { formCleared } from './writes';

export const draftChanged = createAction<Draft>('draft/changed');

export function draftReducer(draft: Draft = EMPTY_DRAFT, action: UnknownAction): Draft {
  if (draftChanged.match(action)) return action.payload;
  if (clockTicked.match(action)) {
    return onDay(withoutOldDate(draft, action.payload.minute), action.payload.today);
  }
  if (formCleared.match(action) && action.payload.form === 'entry') {
    return withoutEntry(draft, action.payload.loggedOn ?? null);
  }
  return draft;
}
