import type { Connection, Favorite, Preferences, SyncedIssue } from './records';
import type { Unconfirmed } from './unconfirmed';
import type { WorklogCache } from './worklogCache';

export const NO_PREFERENCES: Preferences = { language: null, lastMonthViewed: null };

/** All that outlives the app, apart from the token. */
export type StoredData = Readonly<{
  connection: Connection | null;
  preferences: Preferences;
  favorites: readonly Favorite[];
  unconfirmed: Unconfirmed;
  issues: readonly SyncedIssue[];
  worklogs: WorklogCache;
}>;
