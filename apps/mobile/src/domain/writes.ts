import isEqual from 'lodash/isEqual';

import { dayOf } from './days';
import { changeFor, alreadyHas, type EntryEdit } from './entryEdit';
import type { IssueRef, SubtaskDraft, Work, Worklog } from './types';

export type EntryWrite = Readonly<{
  kind: 'entry';
  issueKey: string;
  work: Work;
  /** Ties the entry to Home's form for as long as the form stands for it. */
  attemptId: string;
  timeText: string;
}>;
export type SubtaskWrite = Readonly<{ kind: 'subtask'; issueKey: string; draft: SubtaskDraft }>;
export type EditWrite = Readonly<{
  kind: 'edit';
  issueKey: string;
  entry: Worklog;
  edit: EntryEdit;
}>;
export type DeleteWrite = Readonly<{ kind: 'delete'; issueKey: string; entry: Worklog }>;
export type SummaryWrite = Readonly<{
  kind: 'summary';
  issueKey: string;
  issueId: string;
  summary: string;
}>;

/** Anything that the app asks Jira to save. A sub-task's `issueKey` is its parent's. */
export type Write = EntryWrite | SubtaskWrite | EditWrite | DeleteWrite | SummaryWrite;

/** What a write made. `signature` says which try it came from; only a sub-task has a key. */
export type SavedItem = Readonly<{ id: string; signature: string; key?: string }>;

/** An issue as a check found it in Jira. */
export type IssueSnapshot = Readonly<{
  summary: string;
  subtasks: readonly IssueRef[];
  worklogs: readonly Worklog[];
  /** False where Jira would not list them all. */
  hasAllWorklogs: boolean;
}>;

/** Whether sending it twice would make two of something. */
export function isAddition(write: Write): write is EntryWrite | SubtaskWrite {
  return write.kind === 'entry' || write.kind === 'subtask';
}

export function isAboutWorklogs({ kind }: Write): boolean {
  return kind !== 'subtask' && kind !== 'summary';
}

// Without the comment, which can be edited in Jira before the check.
function workSignature({ started, timeSpentSeconds }: Work): string {
  return `${started} ${timeSpentSeconds}`;
}

/** What a try is recognised by in Jira. */
export function signatureOf(write: Write): string {
  if (write.kind === 'entry') return workSignature(write.work);
  return write.kind === 'subtask' ? write.draft.summary : write.kind;
}

/** Writes with the same target are checked before one another. Others never hold each other up. */
export function targetOf(write: Write): string {
  switch (write.kind) {
    case 'entry':
      return `entries of ${write.issueKey} on ${dayOf(write.work.started)}`;
    case 'subtask':
      return `sub-tasks of ${write.issueKey}`;
    case 'summary':
      return `summary of ${write.issueId}`;
    default:
      return `entry ${write.entry.id}`;
  }
}

/** For two writes with one target: whether the later one leaves nothing of the earlier undone. */
export function isSameIntent(earlier: Write, later: Write): boolean {
  if (earlier.kind === 'entry' && later.kind === 'entry') {
    return earlier.work.timeSpentSeconds === later.work.timeSpentSeconds;
  }
  if (earlier.kind === 'edit' && later.kind === 'edit') {
    return Object.keys(earlier.edit).every((field) => field in later.edit);
  }
  return later.kind === 'delete' || signatureOf(earlier) === signatureOf(later);
}

/** For two writes with one target: whether the form was left as it was. */
export function isUnchanged(one: Write, other: Write): boolean {
  if (one.kind === 'entry' && other.kind === 'entry') {
    return one.attemptId === other.attemptId && isEqual(one.work, other.work);
  }
  if (one.kind === 'edit' && other.kind === 'edit') return isEqual(one.edit, other.edit);
  return one.kind === 'delete' ? other.kind === 'delete' : isEqual(one, other);
}

/** Everything on the issue that an addition could have made. */
export function itemsOf(write: EntryWrite | SubtaskWrite, issue: IssueSnapshot): SavedItem[] {
  return write.kind === 'entry'
    ? issue.worklogs.map((worklog) => ({ id: worklog.id, signature: workSignature(worklog) }))
    : issue.subtasks.map(({ id, key, summary }) => ({ id, key, signature: summary }));
}

export function isApplied(
  write: EditWrite | DeleteWrite | SummaryWrite,
  issue: IssueSnapshot
): boolean {
  if (write.kind === 'summary') return issue.summary === write.summary;
  const entry = issue.worklogs.find(({ id }) => id === write.entry.id);
  if (write.kind === 'delete') return issue.hasAllWorklogs && !entry;
  return !!entry && issue.hasAllWorklogs && alreadyHas(entry, changeFor(entry, write.edit));
}
