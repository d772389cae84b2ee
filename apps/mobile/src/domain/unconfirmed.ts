import type { IssueRef, LogDraft, SubtaskDraft, Work, Worklog } from './records';
import { workSignature } from './sameWork';

/** A worklog that was sent, and that Jira may or may not have saved. */
export type UnconfirmedWork = Readonly<{
  issueKey: string;
  work: Work;
  draft: LogDraft;
  sentAt: number;
  /** Entries that existed before the send, so none of them can be this one. */
  knownIds: readonly string[];
}>;

export type UnconfirmedSubtask = Readonly<{ draft: SubtaskDraft; knownIds: readonly string[] }>;

export type Unconfirmed = Readonly<{
  work: UnconfirmedWork | null;
  subtask: UnconfirmedSubtask | null;
}>;

export const NOTHING_UNCONFIRMED: Unconfirmed = { work: null, subtask: null };

// Wide enough for a clock that is an hour off through summer time.
const CLOCK_ALLOWANCE_MS = 90 * 60_000;

export function findSentWork(
  note: UnconfirmedWork,
  ownWorklogs: readonly Worklog[]
): Worklog | undefined {
  const signature = workSignature(note.work);
  return ownWorklogs.find(
    (worklog) =>
      workSignature(worklog) === signature &&
      !note.knownIds.includes(worklog.id) &&
      Date.parse(worklog.created) >= note.sentAt - CLOCK_ALLOWANCE_MS
  );
}

export function findSentSubtask(
  note: UnconfirmedSubtask,
  subtasks: readonly IssueRef[]
): IssueRef | undefined {
  return subtasks.find(
    ({ id, summary }) => summary === note.draft.summary && !note.knownIds.includes(id)
  );
}
