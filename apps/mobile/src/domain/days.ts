import moment from 'moment';

import type { ClockTime, DayKey, MonthKey } from './types';

const DAY = 'YYYY-MM-DD';
const MONTH = 'YYYY-MM';
const CLOCK = 'HH:mm';

/** Instants in milliseconds: `from` is inside, `to` is not. */
export type Span = Readonly<{ from: number; to: number }>;

export function dayOf(instant: number): DayKey {
  return moment(instant).format(DAY);
}

export function monthOf(day: DayKey | MonthKey): MonthKey {
  return day.slice(0, MONTH.length);
}

export function clockTimeOf(instant: number): ClockTime {
  return moment(instant).format(CLOCK);
}

export function minutesIntoDay(time: ClockTime): number {
  return moment.duration(time).asMinutes();
}

/** Wraps round midnight in both directions. */
export function clockTimeAt(minutes: number): ClockTime {
  return moment.utc(minutes * 60_000).format(CLOCK);
}

export function shiftMonth(month: MonthKey, by: number): MonthKey {
  return moment.utc(month, MONTH).add(by, 'months').format(MONTH);
}

export function shiftDay(day: DayKey, by: number): DayKey {
  return moment.utc(day, DAY).add(by, 'days').format(DAY);
}

export function daysIn(month: MonthKey): DayKey[] {
  const length = moment.utc(month, MONTH).daysInMonth();
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

/** 0 is Sunday. */
export function weekdayOf(day: DayKey): number {
  return moment.utc(day, DAY).day();
}

export function instantAt(day: DayKey, time: ClockTime): number {
  return moment(`${day} ${time}`, `${DAY} ${CLOCK}`).valueOf();
}

export function localSpan(first: DayKey, last: DayKey): Span {
  return { from: instantAt(first, '00:00'), to: instantAt(shiftDay(last, 1), '00:00') };
}

export function startsWithin({ started }: Readonly<{ started: number }>, span: Span): boolean {
  return span.from <= started && started < span.to;
}

/** ISO 8601 with the offset that the phone's zone has at that instant. */
export function localStamp(instant: number): string {
  return moment(instant).format(`${DAY}THH:mm:ss.SSSZ`);
}
