import type { Issue, IssueQuery, IssueRef } from './records';
import { foldText } from './searchWords';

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

// Folding every title again at each keystroke would make typing slower as the cache grows.
const foldedTexts = new WeakMap<IssueRef, string>();

function foldedText(issue: IssueRef): string {
  const text = foldedTexts.get(issue) ?? foldText(`${issue.key} ${issue.summary}`);
  foldedTexts.set(issue, text);
  return text;
}

/** The issues whose key or title holds every typed piece, in their order, but an exact key first. */
export function matchIssues<Match extends IssueRef>(
  issues: readonly Match[],
  typed: string
): Match[] {
  const pieces = foldText(typed).split(/\s+/).filter(Boolean);
  const key = pieces.join('-').toUpperCase();
  const matches = issues.filter((issue) => {
    const text = foldedText(issue);
    return pieces.every((piece) => text.includes(piece));
  });
  const exact = matches.find((issue) => issue.key === key);
  return exact ? [exact, ...matches.filter((issue) => issue !== exact)] : matches;
}

/** What a search finds among the issues on the phone. */
export function matchQuery<Match extends Issue>(
  issues: readonly Match[],
  query: IssueQuery
): Match[] {
  return matchIssues(issues, query.keyword).filter(
    (issue) => isOfKind(issue, query.only) && belongsTo(issue, query.manager)
  );
}
