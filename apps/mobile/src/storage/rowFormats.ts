import * as v from 'valibot';

import type { Connection, Favorite, Preferences, SyncedIssue } from '../domain/records';
import type { Unconfirmed } from '../domain/unconfirmed';
import type { MonthRow } from './monthRows';

/** Raising it needs a tested migration for every row that is not a cache. */
export const FORMAT_VERSION = 1;

export type RowFormat<Data> = v.GenericSchema<unknown, Data>;

const text = v.string();
const maybeText = v.nullable(text);
const stamp = v.pipe(
  text,
  v.check((value) => !Number.isNaN(Date.parse(value)))
);
const issueRef = { id: text, key: text, summary: text };
const work = { started: stamp, timeSpentSeconds: v.number(), comment: text };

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
  language: v.fallback(maybeText, null),
  lastMonthViewed: v.fallback(v.nullable(v.pipe(text, v.regex(/^\d{4}-(0[1-9]|1[0-2])$/))), null),
});

export const favoritesRow: RowFormat<Favorite[]> = v.array(
  v.object({ ...issueRef, issueType: text, position: v.number(), addedAt: text })
);

export const unconfirmedRow: RowFormat<Unconfirmed> = v.object({
  work: v.nullable(
    v.object({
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
  ),
  subtask: v.nullable(
    v.object({
      draft: v.object({ parentKey: text, summary: text, description: text, assignee: text }),
      knownIds: idsRow,
    })
  ),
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
    v.pipe(text, v.regex(/^\d{4}-\d\d(-\d\d)?$/)),
    v.object({
      readAt: v.number(),
      longLists: v.record(
        text,
        v.object({ key: text, total: v.number(), readAtUpdate: maybeText })
      ),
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
      visibility: v.nullable(v.object({ type: text, value: text })),
    })
  ),
});
