import type { Issue, IssueQuery } from './types';

/** Whether an issue, or an issue type, is what a search is limited to. */
export function isOfKind(
  { isStory, isSubtask }: Pick<Issue, 'isStory' | 'isSubtask'>,
  only: IssueQuery['only']
): boolean {
  if (only === null) return true;
  return only === 'stories' ? isStory : !isSubtask;
}

export function belongsTo({ people }: Issue, manager: string): boolean {
  return manager === '' || people.includes(manager.toLowerCase());
}

export function isAssignedTo({ assignee, people }: Issue, login: string): boolean {
  return assignee !== null && people[0] === login.toLowerCase();
}
