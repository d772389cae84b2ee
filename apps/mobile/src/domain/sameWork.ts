import type { Work } from './records';

/** Ignores what Jira may change on the way in: the offset, and white space in the comment. */
export function workSignature({ started, timeSpentSeconds, comment }: Work): string {
  return `${Date.parse(started)} ${timeSpentSeconds} ${comment.replace(/\s+/g, ' ').trim()}`;
}

export function hasChange(work: Work, change: Partial<Work>): boolean {
  return workSignature(work) === workSignature({ ...work, ...change });
}
