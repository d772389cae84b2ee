import { clockTimeOf, dayOf, instantAt } from './days';
import type { ClockTime, DayKey, Work } from './types';

/** Only the fields that the user touched. */
export type EntryEdit = Readonly<{
  timeSpentSeconds?: number;
  date?: DayKey;
  startTime?: ClockTime;
  comment?: string;
}>;

/** Jira keeps date and time in one field, so the untouched half comes from the entry. */
export function changeFor(entry: Work, { date, startTime, ...rest }: EntryEdit): Partial<Work> {
  if (!date && !startTime) return rest;
  const started = instantAt(date ?? dayOf(entry.started), startTime ?? clockTimeOf(entry.started));
  return { ...rest, started };
}

/** Jira may change the white space in a comment. */
function words(comment: string): string {
  return comment.replace(/\s+/g, ' ').trim();
}

export function alreadyHas(work: Work, change: Partial<Work>): boolean {
  const changed = { ...work, ...change };
  return (
    changed.started === work.started &&
    changed.timeSpentSeconds === work.timeSpentSeconds &&
    words(changed.comment) === words(work.comment)
  );
}
