import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';

import {
  NO_PREFERENCES,
  type DataToStore,
  type StoredData,
  type UnreadableRow,
} from '../domain/storedData';
import { clock, readClock } from './clock';
import { contact } from './contact';
import { draftReducer } from './draft';
import { estimatesReducer } from './estimates';
import { favorites } from './favorites';
import { issues } from './issues';
import { keptForms } from './keptForms';
import { loads } from './loads';
import { preferences } from './preferences';
import { session } from './session';
import { titlesReducer } from './titles';
import { toast } from './toast';
import { worklogsReducer } from './worklogs';
import { NO_WRITES, writes } from './writes';

const slices = combineReducers({
  clock: clock.reducer,
  contact: contact.reducer,
  draft: draftReducer,
  estimates: estimatesReducer,
  favorites: favorites.reducer,
  issues: issues.reducer,
  keptForms: keptForms.reducer,
  loads: loads.reducer,
  preferences: preferences.reducer,
  session: session.reducer,
  titles: titlesReducer,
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

export function stateAtLaunch(
  { connection, pending, ...rest }: StoredData,
  unreadableRows: readonly UnreadableRow[],
  now: number
): Partial<RootState> {
  return {
    ...rest,
    clock: { ...readClock(now), foregroundCount: 0 },
    session: { connection, status: 'signedOut', unreadableRows, cacheClearings: 0 },
    writes: { ...NO_WRITES, pending },
  };
}

export function selectDataToStore(state: RootState): DataToStore {
  return {
    connection: state.session.connection,
    preferences: state.preferences,
    favorites: state.favorites,
    pending: state.writes.pending,
    issues: state.issues,
    titles: state.titles,
    worklogs: state.worklogs,
    today: state.clock.today,
  };
}
