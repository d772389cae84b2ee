import { closed, statusOf, withSaved, type PendingWrite } from './pendingWrites';
import {
  isAboutWorklogs,
  isAddition,
  isApplied,
  itemsOf,
  signatureOf,
  type IssueSnapshot,
} from './writes';

/** Adds what the check found, leaving out what other writes have taken. */
export function withFindings(pending: PendingWrite, issue: IssueSnapshot): PendingWrite {
  const { write } = pending;
  if (!isAddition(write)) {
    const isFound = pending.tries.length > 0 && isApplied(write, issue);
    return isFound
      ? withSaved(pending, { id: pending.id, signature: signatureOf(write) })
      : pending;
  }
  return itemsOf(write, issue).reduce(
    (record, item) =>
      record.tries.includes(item.signature) && !record.knownIds.includes(item.id)
        ? withSaved(record, item)
        : record,
    pending
  );
}

/** Records what the check did not find. Only a check that began after the last try may say so. */
export function withAbsences(
  pending: PendingWrite,
  issue: IssueSnapshot,
  now: number
): PendingWrite {
  const { write, problem } = pending;
  const isListed = issue.hasAllWorklogs || !isAboutWorklogs(write);
  if (pending.saved.length === 0) {
    return {
      ...pending,
      lastCheck: isListed ? 'notFound' : 'unlisted',
      problem: problem?.code === 'offline' ? null : problem,
    };
  }
  if (!isListed || !isAddition(write) || statusOf(pending) !== 'savedTwice') return pending;
  const items = itemsOf(write, issue);
  return withoutDeleted(pending, (id) => !items.some((item) => item.id === id), now);
}

/** Once a copy has been deleted, the write is no longer saved twice. */
export function withoutDeleted(
  pending: PendingWrite,
  isDeleted: (id: string) => boolean,
  now: number
): PendingWrite {
  const saved = pending.saved.filter(({ id }) => !isDeleted(id));
  if (saved.length === pending.saved.length) return pending;
  return saved.length > 1 ? { ...pending, saved } : closed({ ...pending, saved }, now);
}
