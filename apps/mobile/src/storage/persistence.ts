import { lruMemoize } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { monthOf } from '../domain/days';
import { isClosed } from '../domain/pendingWrites';
import type { IssueTitle, Titles } from '../domain/types';
import {
  isRowUnreadable,
  NO_PREFERENCES,
  type DataToStore,
  type StoredData,
  type UnreadableRow,
} from '../domain/storedData';
import { titleOf, withTitles } from '../domain/titles';
import type { WorklogCache } from '../domain/worklogCache';
import { isCache, kindOf, type Row, type RowData, type RowKind, type Titled } from './rowFormats';
import { createRowStore, type KeyValueStore } from './rowStore';
import { fromWorklogRows, toListsRow, toMonthRows } from './worklogRows';

export type Persistence = Readonly<{
  load: () => Promise<Readonly<{ stored: StoredData; unreadable: readonly UnreadableRow[] }>>;
  /** Takes the data when its turn comes, so a burst of saves ends on the latest. */
  save: (latest: () => DataToStore) => Promise<boolean>;
  /** Removes the rows that pass the test, also those that could not be read. */
  remove: (test: (name: string) => boolean) => Promise<boolean>;
}>;

const STORED_MONTHS = 60;
const STORED_ISSUES = 1000;

function withTitle<Record extends Readonly<{ id: string }>>(
  records: readonly Record[],
  titles: Titles
): Titled<Record>[] {
  return records.map((record) => ({ ...record, ...titleOf(titles, record.id) }));
}

function withoutTitle<Record extends IssueTitle>({
  key: _key,
  summary: _summary,
  updated: _updated,
  ...record
}: Record): Omit<Record, 'key' | 'summary' | 'updated'> {
  return record;
}

// Most saves leave these large rows as they were.
const titledIssues = lruMemoize((issues: DataToStore['issues'], titles: Titles) =>
  withTitle(issues.slice(0, STORED_ISSUES), titles)
);
const worklogRows = lruMemoize((cache: WorklogCache, titles: Titles) => ({
  lists: toListsRow(cache, titles),
  months: toMonthRows(cache, titles).map(([month, data]) => ({ name: `worklogs/${month}`, data })),
}));

/** In order of worth: what the user made, this month, then the other caches. */
function toRows(data: DataToStore): Row[] {
  const { connection, preferences, favorites, pending, issues, titles, worklogs, today } = data;
  const hasPreferences =
    (preferences.language ?? preferences.lastMonthViewed) !== null || preferences.manager !== '';
  const settings = hasPreferences ? [{ name: 'preferences', data: preferences }] : [];
  if (!connection) return settings;

  const { lists, months } = worklogRows(worklogs, titles);
  const [thisMonth, otherMonths] = partition(months, ({ name }) => name.endsWith(monthOf(today)));
  return [
    ...settings,
    { name: 'connection', data: connection },
    { name: 'favorites', data: withTitle(favorites, titles) },
    ...pending
      .filter((record) => !isClosed(record) || record.tries > 0)
      .map((record) => ({ name: `pending/${record.id}`, data: record })),
    ...thisMonth,
    { name: 'lists', data: lists },
    { name: 'deleted', data: worklogs.deletedIds },
    { name: 'issues', data: titledIssues(issues, titles) },
    ...otherMonths.slice(0, STORED_MONTHS),
  ];
}

function fromRows(rows: readonly Row[]): StoredData {
  const all = <Kind extends RowKind>(kind: Kind): RowData<Kind>[] =>
    rows.filter(({ name }) => kindOf(name) === kind).map(({ data }) => data as RowData<Kind>);
  const [favorites, issues] = [all('favorites').flat(), all('issues').flat()];
  const [months, lists] = [all('worklogs'), all('lists')];
  // A migration that was cut short leaves a record in both formats.
  const pending = uniqBy(
    sortBy(all('pending'), ({ lastCheck }) => lastCheck === 'none'),
    ({ id }) => id
  );
  return {
    connection: all('connection')[0] ?? null,
    preferences: all('preferences')[0] ?? NO_PREFERENCES,
    favorites: favorites.map(withoutTitle),
    pending: sortBy(pending, ({ createdAt }) => createdAt),
    issues: issues.map(withoutTitle),
    titles: withTitles({}, [
      ...[...months, ...lists].flatMap((row) => row.titles),
      ...issues,
      ...favorites,
    ]),
    worklogs: { ...fromWorklogRows(months, lists[0]), deletedIds: all('deleted').flat() },
  };
}

export function createPersistence(store: KeyValueStore): Persistence {
  const rowStore = createRowStore(store);

  async function load(): ReturnType<Persistence['load']> {
    const { rows, unreadable } = await rowStore.load();
    // Without the connection, nobody knows whose data the other rows hold.
    const hasOwner = rows.some(({ name }) => name === 'connection');
    const usable = rows.filter(({ name }) => hasOwner || name === 'preferences');
    if (isRowUnreadable(unreadable, 'connection')) {
      rowStore.protect((name) => name !== 'preferences');
    }
    return {
      stored: fromRows(usable),
      unreadable: unreadable.filter(({ name }) => !isCache(name)),
    };
  }

  return {
    load,
    save: (latest) => rowStore.replace(() => toRows(latest())),
    remove: rowStore.remove,
  };
}
