// Format 2 to format 3. Only the records of writes changed.
import * as v from '@badrap/valita';
import countBy from 'lodash/countBy';

import { changeFor, type EntryEdit } from '../domain/entryEdit';
import { kindOf, type Row } from './rowFormats';

const text = v.string();
const asIs = v.unknown();
const work = v.object({ started: v.number(), timeSpentSeconds: v.number(), comment: text });
const edit: v.Type<EntryEdit> = v
  .object({ timeSpentSeconds: v.number(), date: text, startTime: text, comment: text })
  .partial();

const write = v.union(
  v.object({ kind: v.literal('entry'), work }).rest(asIs),
  v
    .object({ kind: v.literal('edit'), entry: work.extend({ issueId: text }).rest(asIs), edit })
    .rest(asIs),
  v.object({ kind: v.literal('delete'), entry: v.object({ issueId: text }).rest(asIs) }).rest(asIs),
  v.object({ kind: v.literal('summary'), issueId: text }).rest(asIs),
  v.object({ kind: v.literal('subtask') }).rest(asIs)
);

const pending = v
  .object({ id: text, write, createdAt: v.number(), tries: v.array(text), knownIds: v.array(text) })
  .rest(asIs);

type OldWrite = v.Infer<typeof write>;

function issueIdOf(old: OldWrite): string | null {
  if (old.kind === 'edit' || old.kind === 'delete') return old.entry.issueId;
  return old.kind === 'summary' ? old.issueId : null;
}

function newWrite(old: OldWrite): object {
  // An edit held clock times, which are read in the zone that the phone has now.
  if (old.kind === 'edit') return { ...old, change: changeFor(old.entry, old.edit) };
  return old.kind === 'summary' ? { ...old, previous: null } : old;
}

export function fromFormat2(row: Row): Row[] {
  if (kindOf(row.name) !== 'pending') return [row];
  const { write: old, tries, ...rest } = pending.parse(row.data);
  const record = {
    ...rest,
    write: newWrite(old),
    issueId: issueIdOf(old),
    tries: tries.length,
    takenIds: rest.knownIds,
    problem: null,
  };
  if (old.kind !== 'entry') return [{ name: row.name, data: record }];

  // An entry could be sent again with another start. Each try is "<start> <seconds>", and each
  // earlier start becomes a record of its own, with no card, so that it is still looked for.
  const { [old.work.started]: own = 0, ...earlier } = countBy(tries, (each) => parseInt(each, 10));
  const watched = Object.entries(earlier).map(([started, count]) => ({
    ...record,
    id: `${rest.id}-${started}`,
    write: { ...old, work: { ...old.work, started: Number(started) } },
    tries: count,
    saved: [],
    closedAt: rest.createdAt,
  }));
  return [{ ...record, tries: own }, ...watched].map((data) => ({
    name: `pending/${data.id}`,
    data,
  }));
}
