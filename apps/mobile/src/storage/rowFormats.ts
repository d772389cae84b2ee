import * as v from '@badrap/valita';

import { isInstant } from '../domain/days';
import type { Connection, Favorite, Preferences, SyncedIssue } from '../domain/records';
import type { Unconfirmed } from '../domain/unconfirmed';
import type { MonthRow } from './monthRows';

/** Raising it needs a tested migration for every row that is not a cache. */
export const FORMAT_VERSION = 1;

export type RowFormat<Data> = v.Type<Data>;

const text = v.string();
const maybeText = text.nullable();
const stamp = text.assert(isInstant);
const issueRef = { id: text, key: text, summary: text };
const work = { started: stamp, timeSpentSeconds: v.number(), comment: text };

/** So that one damaged preference does not cost the other. */
function textOrNull(pattern: RegExp): RowFormat<string | null> {
  return v
    .unknown()
    .optional()
    .map((value) => (typeof value === 'string' && pattern.test(value) ? value : null));
}

export const idsRow: RowFormat<string[]> = v.array(text);

export const connectionRow: RowFormat<Connection> = v.object({
  baseUrl: text,
  accountName: text,
  accountKey: maybeText,
  displayName: text,
  serverVersion: text,
  verifiedAt: text,
});

export const preferencesRow: RowFormat<Preferences> = v.object({
  language: textOrNull(/./),
  lastMonthViewed: textOrNull(/^\d{4}-(0[1-9]|1[0-2])$/),
});

export const favoritesRow: RowFormat<Favorite[]> = v.array(
  v.object({ ...issueRef, issueType: text, position: v.number(), addedAt: text })
);

export const unconfirmedRow: RowFormat<Unconfirmed> = v.object({
  work: v
    .object({
      issueKey: text,
      work: v.object(work),
      draft: v.object({
        issueKey: text,
        timeText: text,
        date: maybeText,
        startTime: maybeText,
        comment: text,
      }),
      sentAt: v.number(),
      knownIds: idsRow,
    })
    .nullable(),
  subtask: v
    .object({
      draft: v.object({ parentKey: text, summary: text, description: text, assignee: text }),
      knownIds: idsRow,
    })
    .nullable(),
});

export const issuesRow: RowFormat<SyncedIssue[]> = v.array(
  v.object({
    ...issueRef,
    issueType: text,
    isSubtask: v.boolean(),
    isStory: v.boolean(),
    status: text,
    assignee: maybeText,
    parentKey: maybeText,
    projectKey: text,
    fetchedAt: stamp,
  })
);

export const monthRow: RowFormat<MonthRow> = v.object({
  reads: v.record(
    v.object({
      readAt: v.number(),
      longLists: v.record(v.object({ key: text, total: v.number(), readAtUpdate: maybeText })),
    })
  ),
  entries: v.array(
    v.object({
      ...work,
      id: text,
      issueId: text,
      issueKey: text,
      issueSummary: text,
      author: text,
      created: text,
      updated: text,
      visibility: v.object({ type: text, value: text }).nullable(),
    })
  ),
});
