import { dayOf } from '../../domain/days';
import { changeFor } from '../../domain/entryEdit';
import { hasProblem, ProblemError, renameProblems } from '../../domain/problems';
import type { Worklog } from '../../domain/types';
import { placeholderTitle, titleOf } from '../../domain/titles';
import type { DeleteWrite, EditWrite, EntryWrite, SummaryWrite, Write } from '../../domain/writes';
import { selectKnownEntries, selectLoad, selectWorklog } from '../../state/periodSelectors';
import { titlesSeen } from '../../state/titles';
import { worklogDeleted, worklogSaved } from '../../state/worklogs';
import { fetchAndCacheIssue, readList } from '../totals/readWorklogs';
import { nextSequence } from '../totals/sequence';
import { outcomeOf, type JiraContext } from '../useCase';
import { prepareSubtask } from './prepareSubtask';
import type { PreparedWrite } from './preparedWrite';

const NONE_KNOWN = (): string[] => [];

/** If this read fails, the write is blocked: nothing has left the phone, so nothing is in doubt. */
async function readIfSilent(context: JiraContext, { issueKey }: Write): Promise<void> {
  if (!context.getState().contact.isAnswering) await fetchAndCacheIssue(context, issueKey);
}

async function rereadEntries(context: JiraContext, issueKey: string): Promise<void> {
  const issue = await fetchAndCacheIssue(context, issueKey);
  if (!issue.ownWorklogs) await readList(context, issue, { force: false });
}

/** Jira has answered about the issue, so a list that fails is no reason to hold an entry back. */
async function learnEntries(context: JiraContext, issueKey: string): Promise<void> {
  const issue = await fetchAndCacheIssue(context, issueKey);
  if (!issue.ownWorklogs) await outcomeOf(readList(context, issue, { force: false }));
}

function keep({ dispatch }: JiraContext, worklog: Worklog): void {
  dispatch(worklogSaved({ worklog, at: nextSequence() }));
}

async function prepareEntry(context: JiraContext, write: EntryWrite): Promise<PreparedWrite> {
  const { jira, dispatch, getState } = context;
  const { issueKey, work } = write;
  const day = dayOf(work.started);
  // An older entry with the same start must be known, or a check would take it for this one.
  // Today's automatic start is too odd a time to have one, so it waits for no long list.
  const { clock, draft } = getState();
  const mayHaveTwin = day !== clock.today || draft.startTime !== null;
  const needsEntries = mayHaveTwin && !selectLoad(getState(), day).isCurrent;
  await (needsEntries ? learnEntries(context, issueKey) : readIfSilent(context, write));
  return {
    knownIds: () =>
      selectKnownEntries(getState(), day)
        .filter(({ started }) => started === work.started)
        .map(({ id }) => id),
    async send() {
      const worklog = await jira.addWorklog(issueKey, work);
      dispatch(titlesSeen([placeholderTitle(worklog.issueId, issueKey)]));
      keep(context, worklog);
      return { id: worklog.id, worklog };
    },
  };
}

function explainRefusal(error: unknown): never {
  // Jira refuses a missing right with 400 too, and then faults no field.
  if (hasProblem(error, 'refused') && !error.problem.fields) {
    throw new ProblemError({ ...error.problem, code: 'entryForbidden' });
  }
  return renameProblems({ forbidden: 'entryForbidden', notFound: 'entryGone' })(error);
}

async function prepareEdit(context: JiraContext, write: EditWrite): Promise<PreparedWrite> {
  const { issueKey, entry, edit } = write;
  // With only the date or only the time edited, the other half must be what Jira has now.
  const needsLiveStart = !edit.date !== !edit.startTime;
  await (needsLiveStart ? rereadEntries(context, issueKey) : readIfSilent(context, write)).catch(
    explainRefusal
  );
  return {
    knownIds: NONE_KNOWN,
    async send() {
      const live = selectWorklog(context.getState(), entry) ?? entry;
      const saved = await context.jira
        .changeWorklog(issueKey, entry.id, changeFor(live, edit), live.visibility)
        .catch(explainRefusal);
      keep(context, saved);
      return {};
    },
  };
}

async function prepareDelete(context: JiraContext, write: DeleteWrite): Promise<PreparedWrite> {
  await readIfSilent(context, write).catch(explainRefusal);
  return {
    knownIds: NONE_KNOWN,
    async send() {
      await context.jira.deleteWorklog(write.issueKey, write.entry.id).catch(explainRefusal);
      context.dispatch(worklogDeleted({ worklog: write.entry, at: nextSequence() }));
      return {};
    },
  };
}

async function prepareSummary(context: JiraContext, write: SummaryWrite): Promise<PreparedWrite> {
  const { jira, dispatch, getState } = context;
  const { issueKey, issueId, summary } = write;
  await readIfSilent(context, write);
  return {
    knownIds: NONE_KNOWN,
    async send() {
      await jira.setSummary(issueKey, summary);
      // Jira's reply is empty. Until the read below gives its `updated`, this outranks older copies.
      const title = titleOf(getState().titles, issueId);
      dispatch(titlesSeen([{ ...title, summary, updated: title.updated + 1 }]));
      void outcomeOf(fetchAndCacheIssue(context, issueKey));
      return {};
    },
  };
}

/** Reads what a write needs to know first. It sends nothing. */
export function prepareWrite(context: JiraContext, write: Write): Promise<PreparedWrite> {
  switch (write.kind) {
    case 'entry':
      return prepareEntry(context, write);
    case 'subtask':
      return prepareSubtask(context, write);
    case 'edit':
      return prepareEdit(context, write);
    case 'delete':
      return prepareDelete(context, write);
    case 'summary':
      return prepareSummary(context, write);
  }
}
