import * as v from '@badrap/valita';

import { isAccount } from '../domain/accounts';
import { isInstant } from '../domain/days';
import type { Account, Worklog } from '../domain/records';
import type { WorkedIssue } from './JiraClient';
import { maybeText, orElse, parseReply, type Reply } from './replyShapes';

/** Everybody's worklogs count towards paging; only the user's own are kept. */
type ListedWorklog = Readonly<{ id: string; own: Worklog | null }>;
type WorklogList = Readonly<{ total: number; worklogs: readonly ListedWorklog[] }>;
type WorklogReplies = Readonly<{ list: Reply<WorklogList>; workedIssue: Reply<WorkedIssue> }>;

export const WORKED_ISSUE_FIELDS = 'summary,updated,worklog';

/** Jira's offsets have no colon, which `Date.parse` need not accept. */
const stamp = v
  .string()
  .map((text) => text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .assert(isInstant);

export function toJiraStamp(isoStamp: string): string {
  return isoStamp.replace(/:(\d\d)$/, '$1');
}

const authored = v.object({
  id: v.string(),
  author: orElse(v.object({ key: maybeText, name: maybeText }), null),
});

export const worklogReply: Reply<Worklog> = authored
  .extend({
    issueId: v.string(),
    started: stamp,
    created: stamp,
    updated: stamp,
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
  const fields = v.object({ summary: v.string(), updated: maybeText, worklog: orElse(list, null) });
  const workedIssue = v
    .object({ id: v.string(), key: v.string(), fields })
    .map(({ id, key, fields: { summary, updated, worklog: embedded } }) => {
      const isWhole = embedded && embedded.worklogs.length >= embedded.total;
      const ownWorklogs = isWhole ? ownOnly(embedded.worklogs) : null;
      return { id, key, summary, updated, total: embedded?.total ?? 0, ownWorklogs };
    });
  return { list, workedIssue };
}
