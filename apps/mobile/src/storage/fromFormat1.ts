// Format 1 to format 2. The last format's parser reads the result, which checks the rest.
import * as v from '@badrap/valita';
import mapValues from 'lodash/mapValues';

import { kindOf, type Row } from './rowFormats';

const text = v.string();
const ids = v.array(text);
const instant = text.map(Date.parse).assert(Number.isFinite);
const asIs = v.unknown();
// Format 1 did not keep an issue's `updated`, so any copy from Jira wins over these titles.
const UNDATED = { updated: 0 };

const favorites = v.array(v.record(asIs).map((favorite) => ({ ...favorite, ...UNDATED })));

const issues = v.array(
  v.record(asIs).map((issue) => ({
    ...issue,
    ...UNDATED,
    people: typeof issue.assignee === 'string' ? [issue.assignee.toLowerCase()] : [],
  }))
);

const month = v
  .object({
    reads: v.record(
      v.object({
        readAt: v.number(),
        longLists: v.record(v.object({ key: text, total: v.number() })),
      })
    ),
    entries: v.array(
      v
        .object({
          issueId: text,
          issueKey: text,
          issueSummary: text,
          started: instant,
          updated: instant,
        })
        .rest(asIs)
    ),
  })
  .map(({ reads, entries }) => {
    const busy = Object.values(reads)
      .flatMap(({ longLists }) => Object.entries(longLists))
      .filter(([, { total }]) => total > 100);
    return {
      periods: mapValues(reads, ({ readAt }) => ({ readAt, withheldIds: [] })),
      titles: [
        ...busy.map(([id, { key }]) => ({ id, key, summary: '', updated: -1 })),
        ...entries.map((entry) => ({
          id: entry.issueId,
          key: entry.issueKey,
          summary: entry.issueSummary,
          ...UNDATED,
        })),
      ],
      busyIds: busy.map(([id]) => id),
      worklogs: entries,
    };
  });

const unconfirmed = v.object({
  work: v
    .object({
      issueKey: text,
      work: v.object({ started: instant, timeSpentSeconds: v.number(), comment: text }),
      draft: v.object({ timeText: text }),
      knownIds: ids,
    })
    .nullable(),
  subtask: v
    .object({
      draft: v.object({ parentKey: text, summary: text, description: text, assignee: text }),
      knownIds: ids,
    })
    .nullable(),
});

function pendingRow(id: string, write: object, signature: string, knownIds: string[]): Row {
  const state = { createdAt: 0, saved: [], lastCheck: 'none', closedAt: null };
  return { name: `pending/${id}`, data: { ...state, id, write, tries: [signature], knownIds } };
}

function pendingRows({ work: entry, subtask }: v.Infer<typeof unconfirmed>): Row[] {
  const rows: Row[] = [];
  if (entry) {
    const { issueKey, work, draft, knownIds } = entry;
    const write = { kind: 'entry', issueKey, work, attemptId: 'entry', timeText: draft.timeText };
    rows.push(pendingRow('entry', write, `${work.started} ${work.timeSpentSeconds}`, knownIds));
  }
  if (subtask) {
    const { draft, knownIds } = subtask;
    const write = { kind: 'subtask', issueKey: draft.parentKey, draft: { ...draft, typeId: null } };
    rows.push(pendingRow('subtask', write, draft.summary, knownIds));
  }
  return rows;
}

const CHANGED: Readonly<Record<string, v.Type>> = { favorites, issues, worklogs: month };

export function fromFormat1({ name, data }: Row): Row[] {
  const options = { mode: 'strip' } as const;
  if (name === 'unconfirmed') return pendingRows(unconfirmed.parse(data, options));
  return [{ name, data: CHANGED[kindOf(name)]?.parse(data, options) ?? data }];
}
