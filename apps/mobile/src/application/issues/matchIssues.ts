import union from 'lodash/union';

import { LIMITS } from '../../domain/limits';
import type { IssueRef } from '../../domain/types';
import { foldText, spaceRuns } from '../../domain/searchWords';
import { parseIssueKey } from '../../validation/issueKey';

// Folding every title again at each keystroke would make typing slower as the cache grows.
const foldedTexts = new WeakMap<IssueRef, string>();

function foldedText(issue: IssueRef): string {
  const text = foldedTexts.get(issue) ?? foldText(`${issue.key} ${issue.summary}`);
  foldedTexts.set(issue, text);
  return text;
}

function holdsAll(pieces: readonly string[], only?: 'title'): (issue: IssueRef) => boolean {
  return (issue) =>
    pieces.every((piece) => foldedText(issue).includes(piece, only ? issue.key.length : 0));
}

/** The issues whose key or title holds every typed piece, in their order, but an exact key first. */
export function matchIssues<Match extends IssueRef>(
  issues: readonly Match[],
  typed: string
): Match[] {
  if (typed.length > LIMITS.pastedLink) return [];
  const key = parseIssueKey(typed);
  if (!key.ok) return issues.filter(holdsAll(foldText(spaceRuns(typed)).split(/\s+/)));
  const foldedKey = foldText(key.value);
  return union(
    issues.filter((issue) => issue.key === key.value),
    issues.filter(holdsAll([foldedKey])),
    // `Sprint 12` reads as a key, but may be words of a title.
    issues.filter(holdsAll(foldedKey.split('-'), 'title'))
  );
}
