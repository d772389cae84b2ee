import { dayOf } from '../domain/days';
import { changeFor } from '../domain/entryEdit';
import type { PendingStatus } from '../domain/pendingWrites';
import type { DayKey, Work } from '../domain/types';
import type { DeleteWrite, EditWrite, EntryWrite, Write } from '../domain/writes';
import type { I18n } from './I18nProvider';
import type { PlainKey } from './messageTypes';

const STATUS_KEYS: Readonly<Record<PendingStatus, PlainKey>> = {
  notConfirmed: 'status.notConfirmed',
  notSaved: 'status.notSaved',
  cannotTell: 'status.cannotTell',
  saved: 'status.loggedAfterAll',
  savedTwice: 'status.savedTwice',
};

const KEYS_OF_KIND: Partial<Record<Write['kind'], Partial<typeof STATUS_KEYS>>> = {
  entry: { notSaved: 'status.notLogged' },
  subtask: {
    notSaved: 'status.notCreated',
    saved: 'status.created',
    savedTwice: 'status.createdTwice',
  },
  delete: { notSaved: 'status.notDeleted' },
};

/** An edit is named by what it would make of the entry, since that is what Retry sends. */
function workOf(write: EntryWrite | EditWrite | DeleteWrite): Work {
  if (write.kind === 'edit') return { ...write.entry, ...changeFor(write.entry, write.edit) };
  return write.kind === 'entry' ? write.work : write.entry;
}

export function describeWrite({ t, format }: I18n, write: Write, today: DayKey): string {
  const { issueKey } = write;
  if (write.kind === 'subtask' || write.kind === 'summary')
    return t(`write.${write.kind}`, { issueKey });
  const { started, timeSpentSeconds } = workOf(write);
  const duration = format.duration(timeSpentSeconds);
  return t(`write.${write.kind}`, { issueKey, duration, day: format.day(dayOf(started), today) });
}

export function describeStatus(
  i18n: I18n,
  write: Write,
  status: PendingStatus,
  today: DayKey
): string {
  const label = i18n.t(KEYS_OF_KIND[write.kind]?.[status] ?? STATUS_KEYS[status]);
  return i18n.t('common.labelled', { label, value: describeWrite(i18n, write, today) });
}

/** The user's own words in the write, where they are what tells it from another. */
export function quotesOf(write: Write): string[] {
  if (write.kind === 'subtask') return [write.draft.summary];
  if (write.kind === 'edit') return write.edit.comment ? [write.edit.comment] : [];
  return write.kind === 'summary' ? [write.summary] : [];
}
