import max from 'lodash/max';

import { dayOf, instantAt, localSpan } from './days';
import type { DayKey, Work } from './types';

export function floorToMinute(instant: number): number {
  return instant - (instant % 60_000);
}

const MORNING = '09:00';

/**
 * Today, the work ends now. On an earlier day it follows that day's last entry, and ends by
 * midnight. It never starts before its day.
 */
export function automaticStart(
  day: DayKey,
  seconds: number,
  now: number,
  entriesOfDay: readonly Work[]
): number {
  const { from, to } = localSpan(day, day);
  if (day === dayOf(now)) return Math.max(from, floorToMinute(now) - seconds * 1000);
  const ends = entriesOfDay.map((entry) => entry.started + entry.timeSpentSeconds * 1000);
  const wanted = floorToMinute(max(ends) ?? instantAt(day, MORNING));
  // Before a duration is typed, the start must still fall on its day.
  return Math.max(from, Math.min(wanted, to - Math.max(seconds, 60) * 1000));
}

export function endsAfterMidnight(start: number, seconds: number): boolean {
  const day = dayOf(start);
  return start + seconds * 1000 > localSpan(day, day).to;
}
