import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { dayOf } from './days';
import type { DayKey, Worklog } from './types';

export type DayShade = 'empty' | 'partial' | 'full';

export const FULL_DAY_SECONDS = 8 * 3600;

export function totalSeconds(entries: readonly Worklog[]): number {
  return sumBy(entries, (entry) => entry.timeSpentSeconds);
}

export function secondsByDay(entries: readonly Worklog[]): Record<DayKey, number> {
  const byDay = groupBy(entries, (entry) => dayOf(entry.started));
  return mapValues(byDay, totalSeconds);
}

export function shadeFor(seconds: number): DayShade {
  if (seconds === 0) return 'empty';
  return seconds < FULL_DAY_SECONDS ? 'partial' : 'full';
}

/** What a day lacks of 8 hours, in whole minutes. */
export function secondsToFullDay(entries: readonly Worklog[]): number {
  return Math.max(0, Math.ceil((FULL_DAY_SECONDS - totalSeconds(entries)) / 60) * 60);
}
