import { hasProblem, ProblemError } from '../../domain/problems';
import type { Issue, SubtaskDraft, SubtaskType } from '../../domain/types';
import type { JiraClient, SubtaskTarget } from '../../jira/JiraClient';
import { withJira, type JiraContext, type Outcome, type UseCase } from '../useCase';
import type { Answer } from './takeOutcome';

/** Where there are several types and none is the plain one, the user must choose. */
export function defaultType(types: readonly SubtaskType[]): SubtaskType | undefined {
  return types.length === 1 ? types[0] : types.find(({ isPlain }) => isPlain);
}

export function loadSubtaskTypes(projectKey: string): UseCase<Promise<Outcome<SubtaskType[]>>> {
  return withJira(({ jira }) => jira.listSubtaskTypes(projectKey));
}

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

/** Reads the project's types, and gives the function that sends the sub-task. */
export async function prepareSubtask(
  { jira }: JiraContext,
  parent: Issue,
  draft: SubtaskDraft
): Promise<() => Promise<Answer>> {
  if (parent.isSubtask) throw new ProblemError({ code: 'parentIsSubtask' });
  const types = await jira.listSubtaskTypes(parent.projectKey);
  if (types.length === 0) throw new ProblemError({ code: 'subtasksDisabled' });
  const type = draft.typeId ? types.find(({ id }) => id === draft.typeId) : defaultType(types);
  if (!type) throw new ProblemError({ code: 'subtaskTypeMissing' });

  const target = { projectKey: parent.projectKey, typeId: type.id };
  return () =>
    jira
      .createSubtask(target, { ...draft, parentKey: parent.key })
      .catch((error: unknown) => nameRefusedFields(jira, target, error));
}
