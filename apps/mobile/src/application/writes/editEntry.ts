import pickBy from 'lodash/pickBy';

import { clockTimeOf, dayOf, instantAt, localStamp } from '../../domain/days';
import { hasProblem, ProblemError, renameProblems } from '../../domain/problems';
import type { Work, WorklogEntry } from '../../domain/records';
import { toastShown } from '../../state/toast';
import { entryDeleted, entryNotFound, entrySaved } from '../../state/worklogs';
import type { EntryEdit } from '../../validation/workForms';
import { writeToJira } from './sendTracked';
import type { Outcome, UseCase } from '../useCase';

function explainRefusal(error: unknown): never {
  // Jira refuses a missing right with 400 too, and then faults no field.
  if (hasProblem(error, 'refused') && !error.problem.fields) {
    throw new ProblemError({ ...error.problem, code: 'entryForbidden' });
  }
  return renameProblems({ forbidden: 'entryForbidden', notFound: 'entryGone' })(error);
}

/**
 * Only what the user changed, on the entry's own day. What an earlier try sent goes again,
 * because Jira may have saved that try.
 */
export function changeFor(entry: Work, edit: EntryEdit, earlierTry: Partial<Work>): Partial<Work> {
  const isMoved = edit.startTime !== clockTimeOf(entry.started);
  const start = isMoved
    ? instantAt(dayOf(entry.started), edit.startTime)
    : Date.parse(entry.started);
  const wanted: Work = {
    started: localStamp(start),
    timeSpentSeconds: edit.seconds ?? entry.timeSpentSeconds,
    comment: edit.comment,
  };
  const isChanged: Record<string, boolean> = {
    started: isMoved,
    timeSpentSeconds: wanted.timeSpentSeconds !== entry.timeSpentSeconds,
    comment: wanted.comment !== entry.comment.trim(),
  };
  return pickBy(wanted, (_, name) => isChanged[name] || name in earlierTry);
}

export function changeEntry(
  entry: WorklogEntry,
  change: Partial<Work>
): UseCase<Promise<Outcome<void>>> {
  return writeToJira('entry', async ({ jira, dispatch }) => {
    if (Object.keys(change).length === 0) return;
    const saved = await jira
      .changeWorklog(entry.issueKey, entry.id, change, entry.visibility)
      .catch((error: unknown) => {
        if (hasProblem(error, 'notFound')) dispatch(entryNotFound(entry));
        return explainRefusal(error);
      });
    dispatch(entrySaved({ ...entry, ...saved }));
    dispatch(toastShown([{ code: 'entrySaved' }]));
  });
}

export function deleteEntry(entry: WorklogEntry): UseCase<Promise<Outcome<void>>> {
  return writeToJira('entry', async ({ jira, dispatch }) => {
    try {
      await jira.deleteWorklog(entry.issueKey, entry.id);
      dispatch(entryDeleted(entry));
    } catch (error) {
      if (!hasProblem(error, 'notFound')) explainRefusal(error);
      dispatch(entryNotFound(entry));
    }
    dispatch(toastShown([{ code: 'entryDeleted' }]));
  });
}
