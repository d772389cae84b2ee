import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { afterRead, afterWrite, type Estimate } from '../domain/estimates';
import type { Worklog } from '../domain/types';
import { cameToForeground } from './clock';
import { titlesSeen } from './titles';

type Estimates = Readonly<Record<string, Estimate>>;

export const timeAdded = createAction<{ entry: Worklog; seconds: number }>('estimates/timeAdded');

/** By issue id. Kept only while the app is in use, since anybody can change one in Jira. */
export function estimatesReducer(all: Estimates = {}, action: UnknownAction): Estimates {
  if (titlesSeen.match(action)) {
    const read = action.payload.map(
      (issue) => [issue.id, afterRead(all[issue.id], issue)] as const
    );
    return { ...all, ...Object.fromEntries(read) };
  }
  if (timeAdded.match(action)) {
    const { entry, seconds } = action.payload;
    return { ...all, [entry.issueId]: afterWrite(all[entry.issueId], entry, seconds) };
  }
  return cameToForeground.match(action) ? {} : all;
}

export function isEstimateKnown(all: Estimates, issueId = ''): boolean {
  return (all[issueId]?.left ?? null) !== null;
}
