import * as v from '@badrap/valita';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';

import type { UnreadableRow } from '../domain/storedData';
import { FORMAT_VERSION, migrate } from './migrations';
import { isCache, parseRow, type Row } from './rowFormats';
import { succeeds } from './succeeds';

/** The part of AsyncStorage that the app uses. */
export type KeyValueStore = Readonly<{
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}>;

export type RowStore = Readonly<{
  /** Every row, in the present format. Those that could not be read are protected. */
  load: () => Promise<Readonly<{ rows: Row[]; unreadable: UnreadableRow[] }>>;
  /** Keeps `replace` from writing or removing the stored rows that pass the test. */
  protect: (test: (name: string) => boolean) => void;
  /** Makes storage hold just these rows. False if one that is no cache could not be written. */
  replace: (rows: () => readonly Row[]) => Promise<boolean>;
  /** Removes the rows that pass the test, protected or not. */
  remove: (test: (name: string) => boolean) => Promise<boolean>;
}>;

type SizedRow = Row & Readonly<{ bytes: number; text?: string }>;

const PREFIX = 'work-hours/';
// AsyncStorage on Android holds 6 MB in all and about 2 MB a row.
const CACHE_ROW_BYTES = 950_000;
const ALL_ROWS_BYTES = 2_800_000;

const envelope = v.object({
  format: v.number().assert((format) => format >= 1),
  data: v.unknown(),
});

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function withinBudget(rows: readonly SizedRow[]): SizedRow[] {
  let room = ALL_ROWS_BYTES;
  return rows.filter(({ name, bytes }) => {
    if (isCache(name) && bytes > Math.min(room, CACHE_ROW_BYTES)) return false;
    room -= bytes;
    return true;
  });
}

export function createRowStore(store: KeyValueStore): RowStore {
  const enqueue = pLimit(1);
  /** What storage holds. Null for a row whose content must be written afresh. */
  const held = new Map<string, Readonly<{ data: unknown; bytes: number }> | null>();
  const protectedNames = new Set<string>();

  async function listNames(): Promise<string[]> {
    const keys = await store.getAllKeys();
    return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  }

  async function read(name: string): Promise<Row[] | UnreadableRow> {
    held.set(name, null);
    const text = await store.getItem(PREFIX + name).catch(() => undefined);
    if (text === undefined) return { name, isFromNewerVersion: false };
    try {
      const { format, data } = envelope.parse(JSON.parse(text ?? ''), { mode: 'strip' });
      if (format > FORMAT_VERSION) return { name, isFromNewerVersion: true };
      const rows = migrate({ name, data }, format).map((row) => ({
        ...row,
        data: parseRow(row.name, row.data),
      }));
      if (format === FORMAT_VERSION)
        held.set(name, { data: rows[0]?.data, bytes: byteLength(text ?? '') });
      return rows;
    } catch {
      return isCache(name) ? [] : { name, isFromNewerVersion: false };
    }
  }

  function measure(row: Row): SizedRow {
    const before = held.get(row.name);
    if (before && isEqual(before.data, row.data)) return { ...row, bytes: before.bytes };
    const text = JSON.stringify({ format: FORMAT_VERSION, data: row.data });
    return { ...row, text, bytes: byteLength(text) };
  }

  async function drop(names: readonly string[]): Promise<void> {
    if (names.length > 0) await store.multiRemove(names.map((name) => PREFIX + name));
    for (const name of names) {
      held.delete(name);
      protectedNames.delete(name);
    }
  }

  async function write(rows: readonly SizedRow[]): Promise<void> {
    const kept = new Set([...protectedNames, ...rows.map(({ name }) => name)]);
    const unwanted = [...held.keys()].filter((name) => !kept.has(name));
    // Caches go first, to make room. Any other row goes only once its successor is stored.
    await drop(unwanted.filter(isCache));
    const changed = rows.filter((row) => row.text !== undefined);
    changed.forEach(({ name }) => held.set(name, null));
    if (changed.length > 0) {
      await store.multiSet(changed.map(({ name, text = '' }) => [PREFIX + name, text]));
    }
    rows.forEach(({ name, data, bytes }) => held.set(name, { data, bytes }));
    await drop(unwanted.filter((name) => !isCache(name)));
  }

  return {
    async load() {
      const results = await listNames().then(
        (names) => Promise.all(names.map(read)),
        () => ['connection', 'preferences'].map((name) => ({ name, isFromNewerVersion: false }))
      );
      const unreadable = results.flatMap((result) => ('name' in result ? result : []));
      unreadable.forEach(({ name }) => protectedNames.add(name));
      return { rows: results.flatMap((result) => ('name' in result ? [] : result)), unreadable };
    },

    protect: (test) => [...held.keys()].filter(test).forEach((name) => protectedNames.add(name)),

    replace: (rows) =>
      enqueue(() => {
        const writable = rows().filter(({ name }) => !protectedNames.has(name));
        const wanted = withinBudget(writable.map(measure));
        const essential = wanted.filter(({ name }) => !isCache(name));
        return succeeds(write(wanted).catch(() => write(essential)));
      }),

    remove: (test) =>
      enqueue(() =>
        succeeds(
          listNames().then((names) =>
            drop([...new Set([...names, ...protectedNames])].filter(test))
          )
        )
      ),
  };
}
