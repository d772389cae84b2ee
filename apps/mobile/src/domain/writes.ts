import { dayOf } from './days';
import { alreadyHas } from './entryEdit';
import type { IssueRef, SubtaskDraft, Work, Worklog } from './types';

type WriteOf<Kind, Fields> = Readonly<{ kind: Kind; issueKey: string } & Fields>;

export type EntryWrite = WriteOf<'entry', { work: Work }>;
/** Its `issueKey` is the parent's. */
export type SubtaskWrite = WriteOf<'subtask', { draft: SubtaskDraft }>;
/** `entry` is the entry as the user saw it. */
export type EditWrite = WriteOf<'edit', { entry: Worklog; change: Partial<Work> }>;
export type DeleteWrite = WriteOf<'delete', { entry: Worklog; isUndo?: boolean }>;
/** `previous` is the title that the user saw. Format 2 did not store it. */
export type SummaryWrite = WriteOf<'summary', { summary: string; previous: string | null }>;

/** Sending one of these twice makes two of something. */
export type Addition = EntryWrite | SubtaskWrite;
export type Change = EditWrite | DeleteWrite | SummaryWrite;
export type Write = Addition | Change;

export type FormName = Exclude<Write['kind'], 'delete'>;

/** What a write made. Only a sub-task has a key. */
export type SavedItem = Readonly<{ id: string; key?: string }>;

/** An issue as a check found it in Jira. */
export type IssueSnapshot = Readonly<{
  summary: string;
  subtasks: readonly IssueRef[];
  worklogs: readonly Worklog[];
  /** False where Jira would not list them all. */
  hasAllWorklogs: boolean;
}>;

export function isAddition(write: Write): write is Addition {
  return write.kind === 'entry' || write.kind === 'subtask';
}

export function isAboutWorklogs({ kind }: Write): boolean {
  return kind !== 'subtask' && kind !== 'summary';
}

export function formOf({ kind }: Write): FormName {
  return kind === 'delete' ? 'edit' : kind;
}

/** The part of its issue that a write touches: a day's entries, one entry, sub-tasks or the title. */
export function targetOf(write: Write): string {
  if (write.kind === 'entry') return dayOf(write.work.started);
  return 'entry' in write ? write.entry.id : write.kind;
}

/** What an addition could have made. A comment is left out, since it can be edited in Jira. */
export function findMatches(write: Addition, issue: IssueSnapshot): SavedItem[] {
  if (write.kind === 'subtask') {
    const named = issue.subtasks.filter(({ summary }) => summary === write.draft.summary);
    return named.map(({ id, key }) => ({ id, key }));
  }
  const { comment: _comment, ...time } = write.work;
  return issue.worklogs.filter((worklog) => alreadyHas(worklog, time)).map(({ id }) => ({ id }));
}

export function isApplied(write: Change, issue: IssueSnapshot): boolean {
  if (write.kind === 'summary') return issue.summary === write.summary;
  const live = issue.worklogs.find(({ id }) => id === write.entry.id);
  if (write.kind === 'delete') return issue.hasAllWorklogs && !live;
  // `alreadyHas` overlooks white space, which may be all that the user changed.
  const { comment = live?.comment } = write.change;
  const hasOldComment = live?.comment === write.entry.comment && live.comment !== comment;
  return !!live && alreadyHas(live, write.change) && !hasOldComment;
}

/** Whether the entry or title is neither as the user saw it, nor as their `own` writes left it. */
export function hasChanged(write: Change, own: readonly Write[], issue: IssueSnapshot): boolean {
  if (write.kind === 'summary') {
    const titles = own.flatMap((each) => (each.kind === 'summary' ? each.summary : []));
    return write.previous !== null && ![write.previous, ...titles].includes(issue.summary);
  }
  const live = issue.worklogs.find(({ id }) => id === write.entry.id);
  const edits = own.flatMap((each) => ('change' in each ? { ...each.entry, ...each.change } : []));
  return !live || ![write.entry, ...edits].some((known) => alreadyHas(live, known));
}
