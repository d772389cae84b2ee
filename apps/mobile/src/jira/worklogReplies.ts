import * as v from '@badrap/valita';

import { isAccount } from '../domain/accounts';
import { localStamp } from '../domain/days';
import type { Account, WorkedIssue, Worklog } from '../domain/types';
import { TITLE_FIELDS, titleReply } from './replies';
import { both, instant, maybeText, orElse, parseReply, type Reply } from './replyShapes';

/** Everybody's worklogs count towards paging; only the user's own are kept. */
type ListedWorklog = Readonly<{ id: string; own: Worklog | null }>;
type WorklogPage = Readonly<{ total: number; worklogs: readonly ListedWorklog[] }>;
export type WorklogReplies = Readonly<{
  list: Reply<WorklogPage>;
  workedIssue: Reply<WorkedIssue>;
}>;

export const WORKED_ISSUE_FIELDS = `${TITLE_FIELDS},worklog`;

/** In the phone's present zone, with the offset that Jira wants: no colon. */
export function toJiraStamp(started: number): string {
  return localStamp(started).replace(/:(\d\d)$/, '$1');
}

const authored = v.object({
  id: v.string(),
  author: orElse(v.object({ key: maybeText, name: maybeText }), null),
});

export const worklogReply: Reply<Worklog> = authored
  .extend({
    issueId: v.string(),
    started: instant,
    updated: instant,
    timeSpentSeconds: v.number().assert((seconds) => seconds >= 0),
    comment: orElse(v.string(), ''),
    visibility: orElse(v.object({ type: v.string(), value: v.string() }), null),
  })
  .map((worklog) => ({ ...worklog, author: worklog.author?.name ?? '' }));

export function ownOnly(worklogs: readonly ListedWorklog[]): Worklog[] {
  return worklogs.flatMap(({ own }) => own ?? []);
}

export function worklogReplies(account: Account | null): WorklogReplies {
  const listed = v.unknown().chain((raw): v.ValitaResult<ListedWorklog> => {
    const head = parseReply(authored, raw);
    if (!head.ok) return head;
    const { id, author } = head.value;
    if (!account || !isAccount(author, account)) return v.ok({ id, own: null });
    const own = parseReply(worklogReply, raw);
    return own.ok ? v.ok({ id, own: own.value }) : own;
  });
  const list = v.object({ total: v.number(), worklogs: v.array(listed) });
  const embedded = v
    .object({ fields: v.object({ worklog: orElse(list, null) }) })
    .map(({ fields: { worklog } }) => ({
      worklogTotal: worklog?.total ?? null,
      ownWorklogs:
        worklog && worklog.worklogs.length >= worklog.total ? ownOnly(worklog.worklogs) : null,
    }));
  return { list, workedIssue: both(titleReply, embedded) };
}
