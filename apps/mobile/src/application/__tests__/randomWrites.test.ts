import fc from 'fast-check';
import countBy from 'lodash/countBy';

import { dayOf } from '../../domain/days';
import type { EntryWrite } from '../../domain/writes';
import { refusal } from '../../stand-in/http';
import { BAD_GATEWAY, SIGN_ON_PAGE, type Fault } from '../../stand-in/standIn';
import { LIST, POST, SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import { submitDraft } from '../../test-utils/submitDraft';
import { loadPeriod } from '../totals/loadPeriod';
import { discardPending } from '../writes/updatePending';
import { removeCopy, retryPending } from '../writes/retryPending';

const weighted = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ arbitrary, weight });
const fault = fc.record({
  on: fc.constantFrom(POST, POST, POST, LIST, SEARCH, /^GET \/issue/),
  as: fc.constantFrom<Fault['as']>(
    'timeout',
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
const step = fc.oneof(
  // Few issues, lengths and starts, and no comment, so that identical entries are common.
  weighted(
    4,
    fc.record({
      log: fc.constantFrom('PRJ-12', 'PRJ-7'),
      timeText: fc.constantFrom('15m', '30m'),
      startTime: fc.constantFrom(null, '06:00'),
    })
  ),
  weighted(
    2,
    fc.record({
      edit: fc.constantFrom(
        {},
        {},
        { comment: 'fixed' },
        { timeText: '45m' },
        { startTime: '07:00' }
      ),
    })
  ),
  weighted(4, fc.record({ card: fc.nat(2), action: fc.constantFrom('retry', 'retry', 'close') })),
  weighted(4, fc.record({ fault })),
  weighted(3, fc.record({ waitMs: fc.constantFrom(2000, 15_000, 60_000) })),
  weighted(
    4,
    fc.record({
      event: fc.constantFrom('refresh', 'refresh', 'relaunch', 'vpn', 'lag', 'overnight'),
    })
  )
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const groupOf = (key: string, started: number, seconds: number) =>
  `${key} ${dayOf(started)} ${seconds}`;

/**
 * Plays a user, who keeps count of what they meant and what they were told. Each entry that they
 * type is one intent. Typing the same hours over a card that says "not logged" is the same intent.
 */
function player(phone: Phone) {
  const { jira } = phone;
  const intents = new Map<
    string,
    { group: string; isTold: boolean; copies: number; isGivenUp: boolean }
  >();
  const intentByCard = new Map<string, string>();
  const sameIntent = new Map<string, string>();
  const endFaults: (() => void)[] = [];
  const seen = { savedTwice: 0, loggedAfterAll: 0, questions: 0 };
  let isFormLocked = false;

  function intentOf({ attemptId, issueKey, work }: EntryWrite) {
    const id = sameIntent.get(attemptId) ?? attemptId;
    const group = groupOf(issueKey, work.started, work.timeSpentSeconds);
    if (!intents.has(id)) intents.set(id, { group, isTold: false, copies: 0, isGivenUp: false });
    expect(intents.get(id)!.group).toBe(group);
    return intents.get(id)!;
  }

  function look() {
    const { writes, toast } = phone.state();
    for (const { id, write } of writes.pending) {
      if (write.kind !== 'entry') continue;
      if (!intentByCard.has(id))
        intentByCard.set(id, sameIntent.get(write.attemptId) ?? write.attemptId);
      sameIntent.set(write.attemptId, intentByCard.get(id)!);
    }
    if (toast?.code === 'logged' || toast?.code === 'alreadyLogged')
      intentOf(toast.write).isTold = true;
    for (const { write, saved } of phone.cards()) {
      if (write.kind !== 'entry') continue;
      const intent = intentOf(write);
      intent.isTold ||= saved.length > 0;
      intent.copies = Math.max(intent.copies, saved.length - 1);
      if (saved.length > 0) seen[saved.length > 1 ? 'savedTwice' : 'loggedAfterAll'] = 1;
    }
  }
  phone.store.subscribe(look);

  async function submit(isNewEntry: boolean) {
    const { store } = phone;
    isFormLocked = true;
    const outcome = await store.dispatch(submitDraft());
    if (outcome?.status === 'done' && outcome.value.needsAnswer) {
      seen.questions = 1;
      if (isNewEntry) await store.dispatch(submitDraft(true));
    }
    isFormLocked = false;
  }

  const events: Record<string, () => unknown> = {
    refresh: () => void phone.store.dispatch(loadPeriod(phone.state().clock.today)),
    vpn: () => (jira.isReachable = !jira.isReachable),
    lag: () => (jira.site.laggingIndex ? (jira.site.laggingIndex = null) : jira.lagIndex()),
    async relaunch() {
      await phone.relaunch();
      isFormLocked = false;
      phone.store.subscribe(look);
      look();
    },
    async overnight() {
      await jest.runAllTimersAsync();
      phone.returnAt(new Date(Date.now() + 19 * 3_600_000).toISOString());
    },
  };

  function onCard(index: number, action: string) {
    const card = phone.cards().at(index % phone.cards().length);
    if (!card) return;
    const isDecided = card.saved.length > 0 || card.lastCheck !== 'none';
    if (action === 'retry')
      void phone.store.dispatch(card.saved.length > 1 ? removeCopy(card) : retryPending(card.id));
    else if (isDecided) {
      if (card.write.kind === 'entry') intentOf(card.write).isGivenUp = true;
      phone.store.dispatch(discardPending(card));
    }
  }

  async function play(next: Step) {
    if ('log' in next && !isFormLocked) {
      phone.type({ timeText: '', comment: '' });
      phone.type({ issueKey: next.log, timeText: next.timeText, startTime: next.startTime });
      void submit(true);
    } else if ('edit' in next && !isFormLocked) {
      phone.type(next.edit);
      void submit(false);
    } else if ('card' in next) onCard(next.card, next.action);
    else if ('fault' in next) {
      // Jira does not act on a request that it turns away.
      const isRefusal = typeof next.fault.as === 'object' && next.fault.as.status === 429;
      endFaults.push(
        jira.inject({ ...next.fault, ...(isRefusal && { afterSaving: false, savesAfterMs: 0 }) })
      );
    } else if ('event' in next) await events[next.event]!();
    await jest.advanceTimersByTimeAsync('waitMs' in next ? next.waitMs : 0);
  }

  /** Once all is calm, Jira holds exactly what the user has been told that it holds. */
  async function audit() {
    endFaults.forEach((end) => end());
    jira.isReachable = true;
    await jest.runAllTimersAsync();
    await phone.refresh(phone.state().clock.today);

    const inJira = jira.site.issues.flatMap(({ key, worklogs }) =>
      worklogs
        .filter((each) => jira.own().includes(each))
        .map((each) => groupOf(key, each.started, each.timeSpentSeconds))
    );
    const told = [...intents.values()].flatMap(({ group, isTold, copies }) =>
      Array(isTold ? 1 + copies : 0).fill(group)
    );
    const [held, heard] = [countBy(inJira), countBy(told)];
    const removed = jira.sent(/^DELETE/).length;
    if (removed === 0) expect(held).toEqual(heard);
    for (const [group, count] of Object.entries(held))
      expect(count).toBeLessThanOrEqual((heard[group] ?? 0) + removed);

    const onCards = phone
      .cards()
      .flatMap(({ write }) => (write.kind === 'entry' ? intentOf(write) : []));
    for (const intent of intents.values()) {
      expect(intent.isTold || intent.isGivenUp || onCards.includes(intent)).toBe(true);
      // Removing copies never takes the last entry.
      if (intent.isTold) expect(held[intent.group]).toBeGreaterThan(0);
    }
    expect(phone.statuses()).not.toContain('notConfirmed');
  }

  return { play, audit, seen };
}

test('no intended entry is doubled without being shown as such, and none disappears without a word', async () => {
  const seen = { savedTwice: 0, loggedAfterAll: 0, questions: 0 };
  const device = fc.record({
    clockErrorMs: fc.constantFrom(0, 7_200_000, -7_200_000),
    writeMs: fc.constantFrom(0, 0, 1500),
  });
  await fc.assert(
    fc.asyncProperty(
      device,
      fc.array(step, { minLength: 15, maxLength: 40 }),
      async (settings, steps) => {
        const phone = await startPhone();
        Object.assign(phone.device, settings);
        phone.jira.crowd('PRJ-12', 21);
        await phone.refresh();
        const user = player(phone);
        for (const next of steps) await user.play(next);
        await user.audit();
        for (const name of Object.keys(seen) as (keyof typeof seen)[])
          seen[name] += user.seen[name];
      }
    ),
    { seed: 20260319, numRuns: Number(process.env.RANDOM_RUNS ?? 300) }
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(5);
}, 600_000);
