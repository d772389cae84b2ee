import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { NO_PREFERENCES, type StoredData } from '../domain/storedData';
import { clock, readClock } from './clock';
import { draft, EMPTY_DRAFT } from './draft';
import { favorites } from './favorites';
import { issues } from './issues';
import { loads } from './loads';
import { preferences } from './preferences';
import { session } from './session';
import { toast } from './toast';
import { worklogsReducer } from './worklogs';
import { NO_WRITES, writes } from './writes';

const slices = combineReducers({
  clock: clock.reducer,
  draft: draft.reducer,
  favorites: favorites.reducer,
  issues: issues.reducer,
  loads: loads.reducer,
  preferences: preferences.reducer,
  session: session.reducer,
  toast: toast.reducer,
  worklogs: worklogsReducer,
  writes: writes.reducer,
});

export type RootState = ReturnType<typeof slices>;

/** Everything goes but the language. */
export const userDataWiped = createAction('userDataWiped');

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction
): RootState {
  if (!userDataWiped.match(action)) return slices(state, action);
  const language = state?.preferences?.language ?? null;
  return slices({ clock: state?.clock, preferences: { ...NO_PREFERENCES, language } }, action);
}

export function stateAtLaunch(stored: StoredData, now: number): Partial<RootState> {
  const { connection, unconfirmed, ...rest } = stored;
  return {
    ...rest,
    clock: { ...readClock(now), foregroundCount: 0 },
    draft: unconfirmed.work?.draft ?? EMPTY_DRAFT,
    session: { connection, status: 'signedOut' },
    writes: { ...NO_WRITES, unconfirmed },
  };
}

export function selectStoredData(state: RootState): StoredData {
  return {
    connection: state.session.connection,
    preferences: state.preferences,
    favorites: state.favorites,
    unconfirmed: state.writes.unconfirmed,
    issues: state.issues,
    worklogs: state.worklogs,
  };
}
