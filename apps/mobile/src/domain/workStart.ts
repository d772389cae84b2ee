import { clockTimeOf, dayOf, instantAt, localSpan } from './days';
import type { LogDraft } from './records';

export function floorToMinute(instant: number): number {
  return instant - (instant % 60_000);
}

/** Left automatic, the work ends at the present time of day, but never starts before its date. */
export function startOfWork(
  { date, startTime }: Pick<LogDraft, 'date' | 'startTime'>,
  seconds: number,
  now: number
): number {
  const today = dayOf(now);
  const day = date ?? today;
  if (startTime) return instantAt(day, startTime);
  // Today uses the instant itself: its clock time occurs twice when summer time ends.
  const end = day === today ? floorToMinute(now) : instantAt(day, clockTimeOf(now));
  return Math.max(end - seconds * 1000, localSpan(day, day).from);
}

export function endsAfterMidnight(start: number, seconds: number): boolean {
  const day = dayOf(start);
  return start + seconds * 1000 > localSpan(day, day).to;
}
