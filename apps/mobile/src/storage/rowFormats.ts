import * as v from '@badrap/valita';

import type { PendingWrite } from '../domain/pendingWrites';
import type { Problem, ProblemCode } from '../domain/problems';
import type { Connection, Favorite, IssueTitle, Preferences, SyncedIssue } from '../domain/types';
import type { Write } from '../domain/writes';
import type { ListsRow, MonthRow } from './worklogRows';

export type Row = Readonly<{ name: string; data: unknown }>;

/** A row holds the titles of its own issues, so that losing one row costs no other. */
export type Titled<Record> = Record & IssueTitle;

const text = v.string();
const maybeText = text.nullable();
const texts = v.array(text);
const count = v.number();
const title = { id: text, key: text, summary: text, updated: count };
const work = { started: count, timeSpentSeconds: count, comment: text };

const worklog = v.object({
  ...work,
  id: text,
  issueId: text,
  author: text,
  updated: count,
  visibility: v.object({ type: text, value: text }).nullable(),
});

/** So that one damaged preference does not cost the others. */
function orElse<Value>(shape: v.Type<Value>, otherwise: Value): v.Type<Value> {
  return v
    .unknown()
    .optional()
    .map((value) => {
      const result = shape.try(value);
      return result.ok ? result.value : otherwise;
    });
}

const connection: v.Type<Connection> = v.object({
  baseUrl: text,
  accountName: text,
  accountKey: maybeText,
  displayName: text,
  serverVersion: text,
  verifiedAt: text,
});

const preferences: v.Type<Preferences> = v.object({
  language: orElse(maybeText, null),
  lastMonthViewed: orElse(
    text.assert((month) => /^\d{4}-(0[1-9]|1[0-2])$/.test(month)).nullable(),
    null
  ),
  monthViewedAt: orElse(count, 0),
  manager: orElse(text, ''),
});

const favorites: v.Type<Titled<Favorite>[]> = v.array(
  v.object({ ...title, issueType: text, position: count, addedAt: text })
);

const write: v.Type<Write> = v.union(
  v.object({
    kind: v.literal('entry'),
    issueKey: text,
    work: v.object(work),
  }),
  v.object({
    kind: v.literal('subtask'),
    issueKey: text,
    draft: v.object({
      parentKey: text,
      typeId: maybeText,
      summary: text,
      description: text,
      assignee: text,
    }),
  }),
  v.object({
    kind: v.literal('edit'),
    issueKey: text,
    entry: worklog,
    change: v.object(work).partial(),
  }),
  v.object({
    kind: v.literal('delete'),
    issueKey: text,
    entry: worklog,
    isUndo: v.boolean().optional(),
  }),
  v.object({ kind: v.literal('summary'), issueKey: text, summary: text, previous: maybeText })
);

const problem: v.Type<Problem> = v.object({
  code: text as v.Type<ProblemCode>,
  reason: text.optional(),
  fields: v.array(v.object({ id: text, name: text.optional(), message: text })).optional(),
});

const pending: v.Type<PendingWrite> = v.object({
  id: text,
  write,
  issueId: maybeText,
  createdAt: count,
  tries: count,
  knownIds: texts,
  takenIds: texts,
  saved: v.array(v.object({ id: text, key: text.optional() })),
  lastCheck: v.union(v.literal('none'), v.literal('notFound'), v.literal('unlisted')),
  problem: problem.nullable(),
  closedAt: count.nullable(),
});

const issues: v.Type<Titled<SyncedIssue>[]> = v.array(
  v.object({
    ...title,
    issueType: text,
    isSubtask: v.boolean(),
    isStory: v.boolean(),
    status: text,
    assignee: maybeText,
    people: texts,
    parentKey: maybeText,
    projectKey: text,
    fetchedAt: text,
  })
);

const worklogs: v.Type<MonthRow> = v.object({
  periods: v.record(v.object({ readAt: count, withheldIds: texts })),
  titles: v.array(v.object(title)),
  busyIds: texts,
  worklogs: v.array(worklog),
});

const lists: v.Type<ListsRow> = v.object({
  titles: v.array(v.object(title)),
  busyIds: texts,
  versions: v.record(
    v.object({ updated: count, total: count, isWhole: v.boolean(), checksum: text })
  ),
});

/** By the part of a row's name before any slash. */
export const ROW_FORMATS = {
  connection,
  preferences,
  favorites,
  pending,
  issues,
  worklogs,
  lists,
  deleted: texts,
};

export type RowKind = keyof typeof ROW_FORMATS;
export type RowData<Kind extends RowKind> = v.Infer<(typeof ROW_FORMATS)[Kind]>;

const CACHES: readonly string[] = ['issues', 'worklogs', 'lists', 'deleted'] satisfies RowKind[];

export function kindOf(name: string): string {
  return name.replace(/\/.*/, '');
}

/** Whether Jira can give the row's content again. */
export function isCache(name: string): boolean {
  return CACHES.includes(kindOf(name));
}

/** Throws if the data is not what a row of this name holds. */
export function parseRow(name: string, data: unknown): unknown {
  return ROW_FORMATS[kindOf(name) as RowKind].parse(data, { mode: 'strip' });
}
