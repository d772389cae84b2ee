// Jira stops a remaining estimate at zero, but adds all of a deleted entry back. These follow how
// far below zero it would be, so that Undo gives back only what the entry took.
import type { IssueTitle, Worklog } from './types';

/** An issue's remaining estimate and everybody's logged time, in seconds, as Jira gave them. */
export type TimeTracking = Readonly<{ remaining: number; spent: number }>;
export type SeenIssue = IssueTitle & Readonly<{ timeTracking?: TimeTracking }>;

export type Estimate = Readonly<{
  /** Below zero once the estimate is used up. Null where Jira has not said. */
  left: number | null;
  spent: number;
  /** The issue's `updated`. An older copy, as from a lagging search, is ignored. */
  updated: number;
}>;

/** What a delete does to the remaining estimate. A number sets it to so many minutes. */
export type EstimateChange = 'auto' | 'leave' | number;

const UNKNOWN: Estimate = { left: null, spent: 0, updated: 0 };

export function afterRead(known = UNKNOWN, { timeTracking, updated }: SeenIssue): Estimate {
  if (!timeTracking || updated < known.updated) return known;
  const { remaining, spent } = timeTracking;
  if (remaining > 0) return { left: remaining, spent, updated };
  const expected = (known.left ?? Infinity) - Math.max(0, spent - known.spent);
  // Where logged time does not explain the zero, nothing is known to have been taken.
  return { left: expected > 0 ? -Infinity : expected, spent, updated };
}

/** After a write of the user's has added `seconds` to the issue, or taken them off. */
export function afterWrite(known = UNKNOWN, entry: Worklog, seconds: number): Estimate {
  return {
    left: known.left === null ? null : known.left - seconds,
    spent: known.spent + seconds,
    // A search rounds `updated` down to the second.
    updated: Math.max(known.updated + 1, entry.updated - 1000),
  };
}

export function changeToUndo({ left } = UNKNOWN, entry: Worklog): EstimateChange {
  if (left === null) return 'leave';
  if (left >= 0) return 'auto';
  const minutes = Math.floor((left + entry.timeSpentSeconds) / 60);
  return minutes > 0 ? minutes : 'leave';
}
