import * as v from 'valibot';

import { isAccount } from '../domain/accounts';
import type { Account, Worklog } from '../domain/records';
import type { WorkedIssue } from './JiraClient';
import type { Reply } from './replies';

/** Everybody's worklogs count towards paging; only the user's own are kept. */
export type ListedWorklog = Readonly<{ id: string; own: Worklog | null }>;
type WorklogList = Readonly<{ total: number; worklogs: readonly ListedWorklog[] }>;

export type WorklogReplies = Readonly<{
  list: Reply<WorklogList>;
  workedIssue: Reply<WorkedIssue>;
}>;

export const WORKED_ISSUE_FIELDS = 'summary,updated,worklog';

/** Jira's offsets have no colon, which `Date.parse` need not accept. */
const stamp = v.pipe(
  v.string(),
  v.regex(/T.*(?:Z|[+-]\d\d:?\d\d)$/),
  v.transform((text) => text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')),
  v.check((text) => !Number.isNaN(Date.parse(text)))
);

export function toJiraStamp(isoStamp: string): string {
  return isoStamp.replace(/:(\d\d)$/, '$1');
}

const author = v.nullish(v.object({ key: v.nullish(v.string()), name: v.nullish(v.string()) }));

export const worklogReply: Reply<Worklog> = v.pipe(
  v.object({
    id: v.string(),
    issueId: v.string(),
    author,
    started: stamp,
    created: stamp,
    updated: stamp,
    timeSpentSeconds: v.pipe(v.number(), v.minValue(0)),
    comment: v.nullish(v.string(), ''),
    visibility: v.nullish(v.object({ type: v.string(), value: v.string() }), null),
  }),
  v.transform((worklog) => ({ ...worklog, author: worklog.author?.name ?? '' }))
);

const ownWorklog = v.pipe(
  worklogReply,
  v.transform((own) => ({ id: own.id, own }))
);

const othersWorklog = v.pipe(
  v.object({ id: v.string() }),
  v.transform(({ id }) => ({ id, own: null }))
);

export function ownOnly(worklogs: readonly ListedWorklog[]): Worklog[] {
  return worklogs.flatMap(({ own }) => own ?? []);
}

export function worklogReplies(account: Account | null): WorklogReplies {
  const authored = v.object({ author });
  const worklog: Reply<ListedWorklog> = v.lazy((raw) =>
    account && v.is(authored, raw) && isAccount(raw.author, account) ? ownWorklog : othersWorklog
  );
  const list = v.object({ total: v.number(), worklogs: v.array(worklog) });
  const workedIssue = v.pipe(
    v.object({
      id: v.string(),
      key: v.string(),
      fields: v.object({
        summary: v.string(),
        updated: v.nullish(v.string(), null),
        worklog: v.nullish(list),
      }),
    }),
    v.transform(({ id, key, fields: { summary, updated, worklog: embedded } }) => ({
      id,
      key,
      summary,
      updated,
      total: embedded?.total ?? 0,
      ownWorklogs:
        embedded && embedded.worklogs.length >= embedded.total ? ownOnly(embedded.worklogs) : null,
    }))
  );
  return { list, workedIssue };
}
