import type { PendingWrite } from './pendingWrites';
import type { Connection, DayKey, Favorite, Preferences, SyncedIssue, Titles } from './types';
import type { WorklogCache } from './worklogCache';

export const NO_PREFERENCES: Preferences = {
  language: null,
  lastMonthViewed: null,
  monthViewedAt: 0,
  manager: '',
};

/** All that outlives the app, apart from the token. */
export type StoredData = Readonly<{
  connection: Connection | null;
  preferences: Preferences;
  favorites: readonly Favorite[];
  pending: readonly PendingWrite[];
  issues: readonly SyncedIssue[];
  titles: Titles;
  worklogs: WorklogCache;
}>;

/** With today's date, since this month's totals are the last to be left out. */
export type DataToStore = StoredData & Readonly<{ today: DayKey }>;

/** Something that the user made, and that this launch could not read. It is left untouched. */
export type UnreadableRow = Readonly<{ name: string; isFromNewerVersion: boolean }>;

export function isRowUnreadable(unreadable: readonly UnreadableRow[], name: string): boolean {
  return unreadable.some((row) => row.name === name);
}
