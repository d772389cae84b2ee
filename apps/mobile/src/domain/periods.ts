import { daysIn, monthOf, shiftDay, type Span } from './days';
import type { DayKey, MonthKey } from './records';

/** What is read from Jira in one go: a day or a month. */
export type Period = DayKey | MonthKey;

const HOUR = 3_600_000;

export function isMonth(period: Period): boolean {
  return monthOf(period) === period;
}

export function firstAndLastDay(period: Period): [DayKey, DayKey] {
  return isMonth(period) ? [`${period}-01`, daysIn(period).at(-1) ?? period] : [period, period];
}

/** Every instant that is in the period in some zone, so that the cache holds after a flight. */
export function spanInAnyZone(period: Period): Span {
  const [first, last] = firstAndLastDay(period);
  return { from: Date.parse(first) - 14 * HOUR, to: Date.parse(last) + (24 + 12) * HOUR };
}

/** Jira compares dates in a zone of its own, up to 26 hours from the phone's. */
export function searchDays(period: Period): [DayKey, DayKey] {
  const [first, last] = firstAndLastDay(period);
  return [shiftDay(first, -2), shiftDay(last, 2)];
}
