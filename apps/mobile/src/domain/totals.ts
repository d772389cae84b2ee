import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { dayOf } from './days';
import type { DayKey, WorklogEntry } from './records';
import { workSignature } from './sameWork';

export type DayShade = 'empty' | 'partial' | 'full';

const FULL_DAY_SECONDS = 8 * 3600;

export function totalSeconds(entries: readonly WorklogEntry[]): number {
  return sumBy(entries, (entry) => entry.timeSpentSeconds);
}

export function secondsByDay(entries: readonly WorklogEntry[]): Record<DayKey, number> {
  const byDay = groupBy(entries, (entry) => dayOf(Date.parse(entry.started)));
  return mapValues(byDay, totalSeconds);
}

export function shadeFor(seconds: number): DayShade {
  if (seconds === 0) return 'empty';
  return seconds < FULL_DAY_SECONDS ? 'partial' : 'full';
}

/** Groups of entries that look like one piece of work saved more than once. */
export function identicalEntries(entries: readonly WorklogEntry[]): WorklogEntry[][] {
  const groups = groupBy(entries, (entry) => `${entry.issueId} ${workSignature(entry)}`);
  return Object.values(groups).filter((group) => group.length > 1);
}
