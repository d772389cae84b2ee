import fc from 'fast-check';
import isEqual from 'lodash/isEqual';

import { dayOf } from '../../domain/days';
import { canRetry, isClosed, statusOf, type PendingWrite } from '../../domain/pendingWrites';
import { refusal } from '../../stand-in/http';
import { findIssue, touch } from '../../stand-in/site';
import { BAD_GATEWAY, SIGN_ON_PAGE, type Fault } from '../../stand-in/standIn';
import { selectKnownEntries } from '../../state/periodSelectors';
import { selectIsSending, selectTied } from '../../state/writeSelectors';
import { LIST, MONTH, POST, SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import { submitDraft } from '../../test-utils/submitDraft';
import { undoLog } from '../logForm/logDraft';
import { loadPeriod } from '../totals/loadPeriod';
import { answerQuestion, removeCopy, retryPending, submitWrite } from '../writes/submitWrite';
import { closePending } from '../writes/updatePending';

const weighted = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ arbitrary, weight });
const fault = fc.record({
  on: fc.constantFrom(POST, POST, POST, POST, /^(PUT|DELETE)/, LIST, SEARCH, /^GET \/issue/),
  as: fc.constantFrom<Fault['as']>(
    'timeout',
    'reset',
    'reset',
    'cutOff',
    'late',
    BAD_GATEWAY,
    SIGN_ON_PAGE,
    refusal(429)
  ),
  afterSaving: fc.boolean(),
  savesAfterMs: fc.constantFrom(0, 0, 19_000, 90_000),
  times: fc.constantFrom(1, 2),
});
// Few issues, lengths and starts, and no comment, so that identical entries are common.
const entry = fc.record({
  issue: fc.nat(1),
  time: fc.constantFrom('15m', '30m'),
  startTime: fc.constantFrom(null, '06:00'),
});
const typedOver = fc.constantFrom(
  {},
  {},
  { comment: 'fixed' },
  { time: '45m' },
  { startTime: '07:00' }
);
const step = fc.record({
  answer: fc.constantFrom('both', 'both', 'replace', 'cancel', null),
  action: fc.oneof(
    weighted(5, fc.record({ log: entry })),
    weighted(2, fc.record({ typedOver })),
    weighted(
      5,
      fc.record({ card: fc.nat(2), tap: fc.constantFrom('retry', 'retry', 'retry', 'close') })
    ),
    weighted(
      3,
      fc.record({ entry: fc.nat(5), change: fc.constantFrom('edit', 'delete', 'atDesk', 'atDesk') })
    ),
    weighted(5, fc.record({ fault })),
    weighted(3, fc.record({ waitMs: fc.constantFrom(2000, 15_000, 60_000) })),
    weighted(
      5,
      fc.record({
        event: fc.constantFrom(
          'refresh',
          'refresh',
          'relaunch',
          'vpn',
          'lag',
          'overnight',
          'move',
          'undo'
        ),
      })
    )
  ),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays a user, who remembers what they submitted, gave up, named and were told. */
function player(phone: Phone, seen: Set<string>) {
  const { jira } = phone;
  const issues = [jira.issue('PRJ-12'), jira.issue('PRJ-7')];
  const submitted = new Map<string, PendingWrite>();
  const givenUp = new Set<string>();
  const asked = new Set<string>();
  /** For each entry in Jira that the user has heard of, the submit that it came from. */
  const toldOf = new Map<string, string>();
  /** The entries that a tap has asked to change or delete, with their comment as shown then. */
  const named = new Map<string, Set<string | null>>();
  const made = new Set<string>();
  const faults: string[] = [];
  const warnedStarts = new Set<number>();
  const endFaults: (() => void)[] = [];
  const dispatch: typeof phone.store.dispatch = (action: any) => phone.store.dispatch(action);
  const isIdle = () => Object.keys(phone.state().writes.attempts).length === 0;
  const placeOf = ({ write }: PendingWrite) =>
    write.kind === 'entry' &&
    `${findIssue(jira.site, write.issueKey)!.id} ${dayOf(write.work.started)}`;
  const name = (id: string, comment: string | null) =>
    named.set(id, new Set(named.get(id)).add(comment));

  function look() {
    const { writes, toast } = phone.state();
    jira.own().forEach(({ id }) => made.add(id));
    for (const record of writes.pending) {
      const before = submitted.get(record.id) ?? record;
      submitted.set(record.id, record);
      if (!isEqual(before.write, record.write)) faults.push('a record changed');
      if (record.problem)
        seen.add(record.tries === 0 ? `${record.problem.code}, unsent` : record.problem.code);
      const question = writes.attempts[record.id]?.question;
      if (question) asked.add(`${record.id} ${question.id}`);
      if (question) seen.add(`asked: ${question.status}`);
      if (record.write.kind !== 'entry') continue;

      if (phone.cards().includes(record)) {
        seen.add(statusOf(record));
        record.saved.forEach(({ id }) => toldOf.set(id, record.id));
      }
      if (
        toast?.code === 'logged' &&
        toast.write === record.write &&
        record.saved.some(({ id }) => id === toast.undo.worklog.id)
      )
        toldOf.set(toast.undo.worklog.id, record.id);
      if (record.tries > before.tries && writes.attempts[record.id]?.isFirst) {
        // A card whose issue could not be read is not known to be on the same one.
        const alike = phone
          .cards()
          .filter(
            (card) =>
              card.id !== record.id &&
              placeOf(card) === placeOf(record) &&
              (card.issueId || card.write.issueKey === record.write.issueKey)
          );
        if (alike.some(({ id }) => !asked.has(`${record.id} ${id}`)))
          faults.push('sent beside a card, unasked');
      }
    }
  }
  phone.store.subscribe(look);

  jira.requests.push = (request) => {
    const id = /^(PUT|DELETE)$/.test(request.method) && /worklog\/(\d+)/.exec(request.url)![1]!;
    const worklog = jira.own().find((each) => each.id === id);
    // Null is a first try, which acts on the entry as it is.
    if (worklog && ![null, worklog.comment ?? ''].some((each) => named.get(worklog.id)?.has(each)))
      faults.push(`${request.method} of an entry that was not named`);
    return 0;
  };

  async function atOnce(id: string, useCase: any) {
    name(id, null);
    const { store } = phone;
    await store.dispatch(useCase);
    if (store === phone.store && isIdle()) named.get(id)!.delete(null);
  }

  const events: Record<string, () => unknown> = {
    refresh: () => void dispatch(loadPeriod(phone.state().clock.today)),
    vpn: () => (jira.isReachable = !jira.isReachable),
    lag: () => (jira.site.laggingIndex ? (jira.site.laggingIndex = null) : jira.lagIndex()),
    move: () => jira.move(issues[0]!.key, `NEW-${issues[0]!.oldKeys.length + 1}`),
    undo() {
      const { toast } = phone.state();
      if (toast?.code !== 'logged') return;
      name(toast.undo.worklog.id, toast.undo.worklog.comment);
      void atOnce(toast.undo.worklog.id, undoLog(toast.undo));
    },
    async relaunch() {
      // A tap in the instant before the app is killed has not reached storage, or Jira.
      await jest.advanceTimersByTimeAsync(5 + 4 * phone.device.writeMs);
      await phone.relaunch();
      phone.store.subscribe(look);
      look();
    },
    async overnight() {
      await jest.runAllTimersAsync();
      phone.returnAt(new Date(Date.now() + 19 * 3_600_000).toISOString());
    },
  };

  function onCard(index: number, tap: string) {
    const card = phone.cards().at(index % phone.cards().length);
    if (!card || card.id in phone.state().writes.attempts) return;
    if (tap === 'close' && statusOf(card) !== 'notConfirmed') {
      givenUp.add(card.id);
      // That card told the user that Jira may have the entry.
      if (statusOf(card) === 'cannotTell' && card.write.kind === 'entry')
        warnedStarts.add(card.write.work.started);
      dispatch(closePending(card.id));
    } else if (card.saved.length > 1 && card.write.kind === 'entry') {
      name(card.saved.at(-1)!.id, card.write.work.comment);
      void dispatch(removeCopy(card.id));
    } else if (canRetry(card)) void dispatch(retryPending(card.id));
  }

  function onEntry(index: number, change: string) {
    const known = selectKnownEntries(phone.state(), MONTH).filter(({ id }) => toldOf.has(id));
    const target = known[index % known.length];
    if (!target) return;
    if (change === 'atDesk') {
      const worklog = isIdle() && jira.own().find(({ id }) => id === target.id);
      if (worklog)
        [Object.assign(worklog, { comment: `${worklog.comment} other work` }), ...issues].forEach(
          touch
        );
      return;
    }
    name(target.id, target.comment);
    const fields = { issueKey: phone.state().titles[target.issueId]!.key, entry: target };
    const edit = { kind: 'edit', change: { timeSpentSeconds: 60 * (index + 1) } } as const;
    void atOnce(
      target.id,
      submitWrite({ ...fields, ...(change === 'edit' ? edit : { kind: 'delete' }) })
    );
  }

  function answerAll(answer: NonNullable<Step['answer']>) {
    for (const [id, { question, isFirst }] of Object.entries(phone.state().writes.attempts)) {
      if (!question) continue;
      const given = answer === 'replace' && question.status !== 'notSaved' ? 'both' : answer;
      if (given === 'replace') givenUp.add(question.id);
      if (given === 'cancel' && isFirst && selectTied(phone.state(), 'entry')?.id === id)
        givenUp.add(id);
      void dispatch(answerQuestion(id, given));
    }
  }

  async function play({ action, answer }: Step) {
    const isFormFree = !selectIsSending(phone.state(), 'entry');
    if ('log' in action && isFormFree) {
      const { issue, ...fields } = action.log;
      phone.type({ time: '', comment: '' });
      phone.type({ issueKey: issues[issue]!.key, ...fields });
      void dispatch(submitDraft());
    } else if ('typedOver' in action && isFormFree) {
      phone.type(action.typedOver);
      void dispatch(submitDraft());
    } else if ('card' in action) onCard(action.card, action.tap);
    else if ('entry' in action) onEntry(action.entry, action.change);
    else if ('fault' in action) {
      // Jira does not act on a request that it turns away.
      const isRefusal = typeof action.fault.as === 'object' && action.fault.as.status === 429;
      endFaults.push(
        jira.inject({ ...action.fault, ...(isRefusal && { afterSaving: false, savesAfterMs: 0 }) })
      );
    } else if ('event' in action) await events[action.event]!();
    await jest.advanceTimersByTimeAsync('waitMs' in action ? action.waitMs : 0);
    if (answer) answerAll(answer);
    await phone.pause();
  }

  /** Once all is calm, Jira holds exactly what the user has been told that it holds. */
  async function audit() {
    endFaults.forEach((end) => end());
    jira.isReachable = true;
    await jest.runAllTimersAsync();
    answerAll('cancel');
    await phone.refresh(phone.state().clock.today);

    expect(faults).toEqual([]);
    const warned = jira.own().flatMap(({ id, started }) => (warnedStarts.has(started) ? id : []));
    expect(new Set([...toldOf.keys(), ...warned])).toEqual(made);
    const told = new Set(toldOf.values());
    const onCards = new Set(phone.cards().map(({ id }) => id));
    for (const { id, write } of submitted.values()) {
      if (write.kind === 'entry')
        expect([told, givenUp, onCards].some((ids) => ids.has(id))).toBe(true);
    }
    // A second entry from one submit was on a card that said so, or is there now.
    for (const record of submitted.values()) {
      if (record.saved.length > 1 && isClosed(record)) expect(givenUp).toContain(record.id);
    }
    expect(phone.statuses()).not.toContain('notConfirmed');
  }

  return { play, audit };
}

test('every submit ends in Jira once, on a card or given up, and nothing else is changed', async () => {
  const seen = new Set<string>();
  const device = fc.record({
    clockErrorMs: fc.constantFrom(0, 7_200_000, -7_200_000),
    writeMs: fc.constantFrom(0, 0, 1500),
  });
  await fc.assert(
    fc.asyncProperty(
      device,
      fc.array(step, { minLength: 25, maxLength: 50 }),
      async (settings, steps) => {
        const phone = await startPhone();
        Object.assign(phone.device, settings);
        phone.jira.crowd('PRJ-12', 21);
        await phone.refresh();
        const user = player(phone, seen);
        for (const next of steps) await user.play(next);
        await user.audit();
      }
    ),
    { seed: 20260319, numRuns: Number(process.env.RANDOM_RUNS ?? 300) }
  );
  const questions = ['notSaved', 'saved', 'inJira'].map((status) => `asked: ${status}`);
  expect([...seen]).toEqual(
    expect.arrayContaining([...questions, 'saved', 'savedTwice', 'offline, unsent', 'changed'])
  );
}, 600_000);
