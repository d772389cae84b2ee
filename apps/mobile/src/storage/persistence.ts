import memoize from 'lodash/memoize';

import { NO_PREFERENCES, type StoredData } from '../domain/storedData';
import { NOTHING_UNCONFIRMED } from '../domain/unconfirmed';
import { joinMonths, splitByMonth } from './monthRows';
import * as formats from './rowFormats';
import { createRowStore, type KeyValueStore, type Row } from './rowStore';

export type Persistence = Readonly<{
  load: () => Promise<StoredData>;
  /** Takes the data when its turn comes, so a burst of saves ends on the latest. */
  save: (latest: () => StoredData) => Promise<boolean>;
  /** A save that also removes the rows which could not be read at launch. */
  startOver: (latest: () => StoredData) => Promise<boolean>;
}>;

const MONTH_PREFIX = 'worklogs/';

const monthsOf = memoize(splitByMonth);
monthsOf.cache = new WeakMap();

/** In order of worth: what the user made, then caches. An empty row is not stored. */
function toRows(stored: StoredData): Row[] {
  const { connection, preferences, favorites, unconfirmed, issues, worklogs } = stored;
  const [latestMonth, ...otherMonths] = monthsOf(worklogs).map(([month, data]) => ({
    name: MONTH_PREFIX + month,
    data,
    isCache: true,
  }));
  const rows = [
    (preferences.language ?? preferences.lastMonthViewed) !== null && {
      name: 'preferences',
      data: preferences,
      isCache: false,
    },
    connection && { name: 'connection', data: connection, isCache: false },
    // Kept when empty, so that a note is cleared in the same write that stores its entry.
    connection && { name: 'unconfirmed', data: unconfirmed, isCache: false },
    favorites.length > 0 && { name: 'favorites', data: favorites, isCache: false },
    latestMonth,
    worklogs.deletedIds.length > 0 && { name: 'deleted', data: worklogs.deletedIds, isCache: true },
    issues.length > 0 && { name: 'issues', data: issues, isCache: true },
    ...otherMonths,
  ];
  return rows.filter((row) => !!row);
}

export function createPersistence(store: KeyValueStore): Persistence {
  const rows = createRowStore(store);

  async function load(): Promise<StoredData> {
    const monthNames = (await rows.names()).filter((name) => name.startsWith(MONTH_PREFIX));
    const [connection, preferences, favorites, unconfirmed, issues, deletedIds, ...months] =
      await Promise.all([
        rows.read('connection', formats.connectionRow),
        rows.read('preferences', formats.preferencesRow),
        rows.read('favorites', formats.favoritesRow),
        rows.read('unconfirmed', formats.unconfirmedRow),
        rows.read('issues', formats.issuesRow),
        rows.read('deleted', formats.idsRow),
        ...monthNames.map((name) => rows.read(name, formats.monthRow)),
      ]);
    // Without the connection, nobody knows whose hours the other rows hold.
    return {
      connection: connection ?? null,
      preferences: preferences ?? NO_PREFERENCES,
      favorites: favorites ?? [],
      unconfirmed: (connection && unconfirmed) ?? NOTHING_UNCONFIRMED,
      issues: (connection && issues) ?? [],
      worklogs: {
        ...joinMonths(connection ? months.filter((month) => !!month) : []),
        deletedIds: (connection && deletedIds) ?? [],
      },
    };
  }

  const save: Persistence['save'] = (latest) => rows.replace(() => toRows(latest()));
  return { load, save, startOver: (latest) => rows.names().then(() => save(latest)) };
}
