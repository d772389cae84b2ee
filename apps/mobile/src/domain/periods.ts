import memoize from 'lodash/memoize';

import { daysIn, monthOf, shiftDay, type Span } from './days';
import type { DayKey, MonthKey } from './types';

/** What is read from Jira in one go: a day or a month. */
export type Period = DayKey | MonthKey;

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

export function isMonth(period: Period): boolean {
  return monthOf(period) === period;
}

export function firstAndLastDay(period: Period): [DayKey, DayKey] {
  return isMonth(period) ? [`${period}-01`, daysIn(period).at(-1) ?? period] : [period, period];
}

// The world's zones run from 14 hours ahead of UTC to 12 behind.
const [AHEAD, BEHIND] = [14 * HOUR, 12 * HOUR];

/** Every instant that is in the period in some zone, so that the cache holds after a flight. */
export function spanInAnyZone(period: Period): Span {
  const [first, last] = firstAndLastDay(period);
  return { from: Date.parse(first) - AHEAD, to: Date.parse(last) + DAY + BEHIND };
}

// Every save asks this twice for each cached worklog, and formatting a date is slow.
const monthOfEpochDay = memoize((day: number): MonthKey =>
  monthOf(new Date(day * DAY).toISOString())
);

/** The one or two months that hold the instant in some zone. */
export function monthsInAnyZone(instant: number): MonthKey[] {
  const monthAt = (offset: number): MonthKey =>
    monthOfEpochDay(Math.floor((instant + offset) / DAY));
  const [west, east] = [monthAt(-BEHIND), monthAt(AHEAD)];
  return west === east ? [west] : [west, east];
}

/** Jira compares dates in a zone of its own, up to 26 hours from the phone's. */
export function searchDays(period: Period): [DayKey, DayKey] {
  const [first, last] = firstAndLastDay(period);
  return [shiftDay(first, -2), shiftDay(last, 2)];
}
