import { dayOf, instantAt } from './days';
import type { DayKey, LogDraft, Work } from './types';
import { automaticStart } from './workStart';
import type { EntryWrite } from './writes';

/** Home's form, with what it remembers beside its fields. */
export type Draft = LogDraft &
  Readonly<{
    /** The day on which the start was chosen. An automatic date stays on it past midnight. */
    startDate: DayKey | null;
    /** The last submit, while it has not succeeded and its issue, duration and date are unedited. */
    attempt: Readonly<{ id: string; started: number }> | null;
    /** Set while the comment is one that was already sent, on this day. */
    commentSentOn: DayKey | null;
  }>;

export const EMPTY_DRAFT: Draft = {
  issueKey: '',
  timeText: '',
  date: null,
  startTime: null,
  comment: '',
  startDate: null,
  attempt: null,
  commentSentOn: null,
};

export function dayOfDraft(draft: Draft, today: DayKey): DayKey {
  return draft.attempt ? dayOf(draft.attempt.started) : (draft.date ?? draft.startDate ?? today);
}

export function startOfDraft(
  draft: Draft,
  seconds: number,
  now: number,
  entriesOfDay: readonly Work[]
): number {
  if (draft.attempt) return draft.attempt.started;
  const day = dayOfDraft(draft, dayOf(now));
  return draft.startTime
    ? instantAt(day, draft.startTime)
    : automaticStart(day, seconds, now, entriesOfDay);
}

export function standsFor(draft: Draft, write: EntryWrite): boolean {
  return draft.attempt?.id === write.attemptId;
}

export function draftFor({ issueKey, timeText, attemptId, work }: EntryWrite): Draft {
  const attempt = { id: attemptId, started: work.started };
  return { ...EMPTY_DRAFT, issueKey, timeText, comment: work.comment, attempt };
}

export function withoutSentComment(draft: Draft): Draft {
  return draft.commentSentOn ? { ...draft, comment: '', commentSentOn: null } : draft;
}

/** A comment that was sent does not follow the user to another day. */
export function onDay(draft: Draft, today: DayKey): Draft {
  return draft.commentSentOn === dayOfDraft(draft, today) ? draft : withoutSentComment(draft);
}

/** Clears what belonged to an entry that is now in Jira, and nothing that was typed since. */
export function afterLog(draft: Draft, write: EntryWrite, today: DayKey): Draft {
  const automatic = { startTime: null, startDate: null };
  if (!standsFor(draft, write)) {
    const chosenStart = draft.startTime && instantAt(dayOfDraft(draft, today), draft.startTime);
    return chosenStart === write.work.started && !draft.attempt
      ? { ...draft, ...automatic }
      : draft;
  }
  const isCommentSent = draft.comment.trim() === write.work.comment;
  const commentSentOn = isCommentSent ? dayOf(write.work.started) : null;
  return onDay({ ...draft, ...automatic, timeText: '', attempt: null, commentSentOn }, today);
}
