import * as v from '@badrap/valita';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';

import { FORMAT_VERSION, type RowFormat } from './rowFormats';

/** The part of AsyncStorage that the app uses. */
export type KeyValueStore = Readonly<{
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}>;

export type Row = Readonly<{ name: string; data: unknown; isCache: boolean }>;

export type RowStore = Readonly<{
  /** Lists every row. The next `replace` removes those that it is not given. */
  names: () => Promise<string[]>;
  /** Undefined where the row is missing or damaged. */
  read: <Data>(name: string, format: RowFormat<Data>) => Promise<Data | undefined>;
  /** Makes storage hold just these rows. False if one that is no cache could not be written. */
  replace: (rows: () => readonly Row[]) => Promise<boolean>;
}>;

type SizedRow = Row & Readonly<{ bytes: number; text?: string }>;

const PREFIX = 'work-hours/';
// AsyncStorage on Android holds 6 MB in all and about 2 MB a row.
const CACHE_ROW_BYTES = 950_000;
const ALL_ROWS_BYTES = 2_800_000;

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function withinBudget(rows: readonly SizedRow[]): SizedRow[] {
  let room = ALL_ROWS_BYTES;
  return rows.filter(({ isCache, bytes }) => {
    if (isCache && bytes > Math.min(room, CACHE_ROW_BYTES)) return false;
    room -= bytes;
    return true;
  });
}

export function createRowStore(store: KeyValueStore): RowStore {
  const enqueue = pLimit(1);
  /** What storage holds; null for a row whose content is not known. */
  const held = new Map<string, Readonly<{ data: unknown; bytes: number }> | null>();

  function measure(row: Row): SizedRow {
    const before = held.get(row.name);
    if (before && isEqual(before.data, row.data)) return { ...row, bytes: before.bytes };
    const text = JSON.stringify({ format: FORMAT_VERSION, data: row.data });
    return { ...row, text, bytes: byteLength(text) };
  }

  async function write(rows: readonly SizedRow[]): Promise<void> {
    const unwanted = [...held.keys()].filter((name) => !rows.some((row) => row.name === name));
    if (unwanted.length > 0) await store.multiRemove(unwanted.map((name) => PREFIX + name));
    unwanted.forEach((name) => held.delete(name));

    const changed = rows.filter((row) => row.text !== undefined);
    changed.forEach(({ name }) => held.set(name, null));
    if (changed.length > 0) {
      await store.multiSet(changed.map(({ name, text = '' }) => [PREFIX + name, text]));
    }
    rows.forEach(({ name, data, bytes }) => held.set(name, { data, bytes }));
  }

  return {
    async names() {
      const keys = await store.getAllKeys().catch((): string[] => []);
      const names = keys
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => key.slice(PREFIX.length));
      names.forEach((name) => held.set(name, null));
      return names;
    },

    async read(name, format) {
      const get = (): Promise<string | null> => store.getItem(PREFIX + name);
      const text = await get()
        .catch(get)
        .catch(() => null);
      if (text === null) {
        // A row that could not be read may be whole, so a save leaves it alone.
        held.delete(name);
        return undefined;
      }
      try {
        const row = v.object({ format: v.literal(FORMAT_VERSION), data: format });
        const { data } = row.parse(JSON.parse(text), { mode: 'strip' });
        held.set(name, { data, bytes: byteLength(text) });
        return data;
      } catch {
        return undefined;
      }
    },

    replace: (rows) =>
      enqueue(async () => {
        const wanted = withinBudget(rows().map(measure));
        try {
          await write(wanted).catch(() => write(wanted.filter((row) => !row.isCache)));
          return true;
        } catch {
          return false;
        }
      }),
  };
}
