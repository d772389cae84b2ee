import { isOpen, statusOf, type PendingStatus, type PendingWrite } from './pendingWrites';
import { isAddition, isSameIntent, isUnchanged, type Write } from './writes';

export type SubmitPlan =
  /** Send nothing until a check has had its answer. */
  | Readonly<{ action: 'check' }>
  /** Jira already has this very write. */
  | Readonly<{ action: 'report'; pending: PendingWrite }>
  /** Jira has, or may have, one like it. */
  | Readonly<{ action: 'ask'; pending: PendingWrite }>
  | Readonly<{ action: 'send'; replacing: PendingWrite | undefined }>;

/** What a submit does, given the pending writes that have its target. */
export function planSubmit(
  write: Write,
  related: readonly PendingWrite[],
  isConfirmed: boolean
): SubmitPlan {
  const being = (...statuses: PendingStatus[]): PendingWrite[] =>
    related.filter((pending) => statuses.includes(statusOf(pending)));

  if (being('notConfirmed').length > 0) return { action: 'check' };

  const inJira = being('saved', 'savedTwice');
  const same = inJira.find((pending) => isUnchanged(pending.write, write));
  if (same) return { action: 'report', pending: same };

  const [alike] = [...inJira, ...being('cannotTell').filter(isOpen)];
  if (alike && isAddition(write) && !isConfirmed) return { action: 'ask', pending: alike };

  const replaceable = isAddition(write) ? being('notSaved') : being('notSaved', 'cannotTell');
  return {
    action: 'send',
    replacing: replaceable.find((pending) => isSameIntent(pending.write, write)),
  };
}
