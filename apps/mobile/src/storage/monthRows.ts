import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';

import { monthOf } from '../domain/days';
import { spanInAnyZone } from '../domain/periods';
import type { MonthKey, WorklogEntry } from '../domain/records';
import type { WorklogCache } from '../domain/worklogCache';

/** A read is stored with its entries, so losing a row loses a total and never shrinks one. */
export type MonthRow = Readonly<{ reads: WorklogCache['reads']; entries: readonly WorklogEntry[] }>;

const STORED_MONTHS = 12;

/** The months that were read or written last come first. */
export function splitByMonth(cache: WorklogCache): [MonthKey, MonthRow][] {
  const lastUse = new Map<MonthKey, number>();
  const note = (month: MonthKey, at: number): void => {
    lastUse.set(month, Math.max(at, lastUse.get(month) ?? 0));
  };
  Object.entries(cache.reads).forEach(([period, { readAt }]) => note(monthOf(period), readAt));
  const dated = Object.values(cache.entries).map((entry) => {
    note(monthOf(entry.started), Date.parse(entry.updated));
    return { entry, instant: Date.parse(entry.started) };
  });

  return [...lastUse]
    .sort(([, one], [, other]) => other - one)
    .slice(0, STORED_MONTHS)
    .map(([month]) => {
      const { from, to } = spanInAnyZone(month);
      const entries = dated
        .filter(({ instant }) => from <= instant && instant < to)
        .map(({ entry }) => entry);
      const reads = pickBy(cache.reads, (_, period) => monthOf(period) === month);
      return [month, { reads, entries }];
    });
}

export function joinMonths(rows: readonly MonthRow[]): Omit<WorklogCache, 'deletedIds'> {
  return {
    entries: keyBy(
      rows.flatMap((row) => row.entries),
      (entry) => entry.id
    ),
    reads: Object.fromEntries(rows.flatMap((row) => Object.entries(row.reads))),
  };
}
