import { clockTimeOf, dayOf, instantAt } from './days';
import type { DayKey, LogDraft, Work } from './types';
import { automaticStart } from './workStart';

/** Home's form, with what it remembers beside its fields. */
export type Draft = LogDraft &
  Readonly<{
    /** The day on which the start was chosen. An automatic date stays on it past midnight. */
    startDate: DayKey | null;
    /** When the user last edited or submitted it. */
    touchedAt: number;
    /** What the last submit left in the form, and its day once it is logged. */
    sent: (Pick<LogDraft, 'comment' | 'startTime'> & { loggedOn: DayKey | null }) | null;
  }>;

const IDLE_MS = 3_600_000;
const NO_ENTRY = { time: '', startTime: null, startDate: null, comment: '', sent: null };

export const EMPTY_DRAFT: Draft = { ...NO_ENTRY, issueKey: '', date: null, touchedAt: 0 };

export function dayOfDraft(draft: Draft, today: DayKey): DayKey {
  return draft.date ?? draft.startDate ?? today;
}

export function startOfDraft(
  draft: Draft,
  seconds: number,
  now: number,
  entriesOfDay: readonly Work[]
): number {
  const day = dayOfDraft(draft, dayOf(now));
  return draft.startTime
    ? instantAt(day, draft.startTime)
    : automaticStart(day, seconds, now, entriesOfDay);
}

export function draftOf(issueKey: string, { started, timeSpentSeconds, comment }: Work): LogDraft {
  const [date, startTime] = [dayOf(started), clockTimeOf(started)];
  return { issueKey, time: timeSpentSeconds, date, startTime, comment };
}

/** Drops the last submit's comment and start, unless they were edited since. */
export function withoutSent(draft: Draft): Draft {
  return {
    ...draft,
    ...(draft.sent?.comment === draft.comment && { comment: '' }),
    ...(draft.sent?.startTime === draft.startTime && { startTime: null, startDate: null }),
    sent: null,
  };
}

/** A comment that was logged does not follow the user to another day. */
export function onDay(draft: Draft, today: DayKey): Draft {
  const day = draft.sent?.loggedOn;
  return day && day !== dayOfDraft(draft, today) ? withoutSent(draft) : draft;
}

/** With no time typed, another date returns to today after an idle hour, or on a new day. */
export function withoutOldDate(draft: Draft, now: number): Draft {
  const today = dayOf(now);
  // Whoever chooses a start just before midnight is about to type its length.
  const isNewDay = dayOf(draft.touchedAt) !== today && draft.startTime === null;
  const isOld = isNewDay || now - draft.touchedAt >= IDLE_MS;
  return isOld && String(draft.time).trim() === '' && dayOfDraft(draft, today) !== today
    ? { ...draft, date: null, startTime: null, startDate: null }
    : draft;
}

/** Takes the entry out of the form. The comment of one that was logged stays for the next. */
export function withoutEntry(draft: Draft, loggedOn: DayKey | null): Draft {
  const { comment } = draft;
  const kept = loggedOn && { comment, sent: { comment, startTime: null, loggedOn } };
  return { ...draft, ...NO_ENTRY, ...kept };
}
