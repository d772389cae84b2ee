import { hasProblem, ProblemError } from '../../domain/problems';
import type { IssueRef, SubtaskDraft } from '../../domain/records';
import { findSentSubtask, type UnconfirmedSubtask } from '../../domain/unconfirmed';
import type { JiraClient, SubtaskTarget } from '../../jira/JiraClient';
import { toastShown, type Notice } from '../../state/toast';
import { lastTryOf, unconfirmedChanged } from '../../state/writes';
import { sendTracked, writeToJira } from './sendTracked';
import type { Starrable } from '../issues/favorites';
import { loadIssue } from '../issues/issues';
import { nullIfIssueGone } from '../issues/nullIfIssueGone';
import type { JiraContext, Outcome, UseCase } from '../useCase';

/** Jira keys its field errors by id, such as `customfield_10310`. */
async function nameRefusedFields(
  jira: JiraClient,
  target: SubtaskTarget,
  error: unknown
): Promise<never> {
  if (!hasProblem(error, 'refused') || !error.problem.fields) throw error;
  const names = await jira.subtaskFieldNames(target).catch((): Record<string, string> => ({}));
  const fields = error.problem.fields.map((field) => ({ ...field, name: names[field.id] }));
  throw new ProblemError({ ...error.problem, fields });
}

async function findEarlierTry(
  { jira, dispatch }: JiraContext,
  note: UnconfirmedSubtask
): Promise<IssueRef | undefined> {
  const parent = await nullIfIssueGone(jira.getParent(note.draft.parentKey));
  const found = findSentSubtask(note, parent?.subtasks ?? []);
  if (found) dispatch(unconfirmedChanged({ subtask: null }));
  return found;
}

async function checkThenCreate(
  context: JiraContext,
  draft: SubtaskDraft
): Promise<IssueRef | null> {
  const { writes } = context.getState();
  const lastTry = lastTryOf(writes, 'subtask');
  const isSameParent = lastTry?.draft.parentKey === draft.parentKey;
  const isRepeat = isSameParent && lastTry.draft.summary === draft.summary;
  const earlier = isSameParent ? lastTry : writes.unconfirmed.subtask;
  const found = earlier && (await findEarlierTry(context, earlier));
  if (!found) return create(context, draft);

  const notice: Notice = { code: 'foundSubtask', issueKey: found.key };
  // A changed form may be a corrected typo, so it waits for another tap.
  context.dispatch(toastShown(isRepeat ? [notice] : [notice, { code: 'formNotSent' }]));
  return isRepeat ? found : null;
}

async function create(context: JiraContext, draft: SubtaskDraft): Promise<IssueRef> {
  const { jira } = context;
  const { isSubtask, projectKey, subtasks } = await jira.getParent(draft.parentKey);
  if (isSubtask) throw new ProblemError({ code: 'parentIsSubtask' });
  const typeId = await jira.findSubtaskTypeId(projectKey);
  if (!typeId) throw new ProblemError({ code: 'subtasksDisabled' });

  const target = { projectKey, typeId };
  const note = { draft, knownIds: subtasks.map(({ id }) => id) };
  return sendTracked(context, 'subtask', note, {
    send: () => jira.createSubtask(target, draft),
  }).catch((error: unknown) => nameRefusedFields(jira, target, error));
}

/** Resolves to null if the form was held back. */
export function createSubtask(draft: SubtaskDraft): UseCase<Promise<Outcome<Starrable | null>>> {
  return writeToJira('subtask', async (context) => {
    const created = await checkThenCreate(context, draft);
    if (!created) return null;
    // Jira's reply has only the key. The rest arrives with this read, which may fail harmlessly.
    void context.dispatch(loadIssue(created.key));
    return { ...created, issueType: '' };
  });
}
