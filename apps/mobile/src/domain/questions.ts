import { dayOf } from './days';
import { isClosed, statusOf, type PendingStatus, type PendingWrite } from './pendingWrites';
import type { IssueRef, Worklog } from './types';
import { targetOf, type Write } from './writes';

/** What an addition may double: another card, or something that is in Jira. */
export type Question = Readonly<{ id: string; write: Write; status: PendingStatus | 'inJira' }>;

/** For a submit from a form: a related card that the user has not been asked about. */
export function askAboutCard(pending: PendingWrite, related: PendingWrite[]): Question | undefined {
  const card = related.find(
    (each) => each.id !== pending.id && !isClosed(each) && !pending.knownIds.includes(each.id)
  );
  return card && { id: card.id, write: card.write, status: statusOf(card) };
}

/** For a Retry: something alike that Jira has gained since the submit. */
export function askAboutGained(
  { write, knownIds }: PendingWrite,
  worklogs: readonly Worklog[],
  subtasks: readonly IssueRef[]
): Question | undefined {
  const isNew = ({ id }: Readonly<{ id: string }>): boolean => !knownIds.includes(id);
  if (write.kind === 'subtask') {
    const namesake = subtasks.filter(isNew).find(({ summary }) => summary === write.draft.summary);
    return namesake && { id: namesake.id, write, status: 'inJira' };
  }
  if (write.kind !== 'entry') return undefined;
  const work = worklogs
    .filter((each) => isNew(each) && dayOf(each.started) === targetOf(write))
    .find(
      ({ started, timeSpentSeconds }) =>
        started === write.work.started || timeSpentSeconds === write.work.timeSpentSeconds
    );
  return work && { id: work.id, write: { ...write, work }, status: 'inJira' };
}
