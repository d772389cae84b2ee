import { clockTimeOf, dayOf } from '../domain/days';
import type { Question } from '../domain/questions';
import type { DayKey } from '../domain/types';
import type { Write } from '../domain/writes';
import type { I18n } from './I18nProvider';
import type { PlainKey } from './messageTypes';

export type Status = Question['status'] | 'toAdd';

/** `notes` are in our words, and `quotes` in the user's. */
export type WriteText = Readonly<{ line: string; notes: string[]; quotes: string[] }>;

const STATUS_KEYS: Readonly<Record<Status, PlainKey>> = {
  notConfirmed: 'status.notConfirmed',
  notSaved: 'status.notSaved',
  cannotTell: 'status.cannotTell',
  saved: 'status.loggedAfterAll',
  savedTwice: 'status.savedTwice',
  inJira: 'status.inJira',
  toAdd: 'pending.toAdd',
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

function describe({ t, format }: I18n, write: Write, today: DayKey): WriteText {
  const { issueKey } = write;
  if (write.kind === 'subtask' || write.kind === 'summary') {
    const { summary } = write.kind === 'subtask' ? write.draft : write;
    return { line: t(`write.${write.kind}`, { issueKey }), notes: [], quotes: [summary] };
  }
  const dayAndStart = (instant: number): Readonly<{ day: string; time: string }> => ({
    day: format.day(dayOf(instant), today),
    time: format.clock(clockTimeOf(instant)),
  });
  const work = write.kind === 'entry' ? write.work : write.entry;
  const duration = format.duration(work.timeSpentSeconds);
  const line = t(`write.${write.kind}`, { issueKey, duration, ...dayAndStart(work.started) });
  if (write.kind !== 'edit') return { line, notes: [], quotes: work.comment ? [work.comment] : [] };

  // An edit is named by its entry, and then lists what it would change.
  const { timeSpentSeconds, started, comment } = write.change;
  const field = (key: PlainKey, value: string): string[] => [
    t('common.labelled', { label: t(key), value }),
  ];
  return {
    line,
    notes: [
      ...(timeSpentSeconds ? field('field.time', format.duration(timeSpentSeconds)) : []),
      ...(started ? field('field.start', t('clock.onDay', dayAndStart(started))) : []),
    ],
    quotes: comment === undefined ? [] : field('field.comment', comment || t('common.none')),
  };
}

export function describeWrite(i18n: I18n, write: Write, status: Status, today: DayKey): WriteText {
  const text = describe(i18n, write, today);
  const label = i18n.t(KEYS_OF_KIND[write.kind]?.[status] ?? STATUS_KEYS[status]);
  return { ...text, line: i18n.t('common.labelled', { label, value: text.line }) };
}
