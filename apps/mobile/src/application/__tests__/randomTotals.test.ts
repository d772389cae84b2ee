import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { dayOf } from '../../domain/days';
import { changeFor } from '../../domain/entryEdit';
import { touch } from '../../stand-in/site';
import { BAD_GATEWAY, type Fault } from '../../stand-in/standIn';
import { selectKnownEntries } from '../../state/periodSelectors';
import { LIST, MONTH, NOW, SEARCH, startPhone, TODAY, type Phone } from '../../test-utils/phone';
import { submitDraft } from '../../test-utils/submitDraft';
import { loadIssueTitle } from '../issues/loadIssue';
import { loadPeriod } from '../totals/loadPeriod';
import { answerQuestion, submitWrite } from '../writes/submitWrite';

const PERIODS = [TODAY, '2026-03-18', MONTH, '2026-02'];
// One short list, one long list, and one busy issue.
const key = fc.constantFrom('PRJ-7', 'PRJ-12', 'OPS-1');
const day = fc.constantFrom(TODAY, '2026-03-18', '2026-03-02', '2026-02-10');
const change = fc.record({
  action: fc.constantFrom('add', 'add', 'move', 'edit', 'delete'),
  key,
  day,
  index: fc.nat(5),
});
const weighted = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ arbitrary, weight });
const step = fc.oneof(
  weighted(6, fc.record({ read: fc.constantFrom(...PERIODS), force: fc.boolean() })),
  weighted(3, fc.record({ inJira: change })),
  weighted(3, fc.record({ inApp: change })),
  weighted(
    4,
    fc.record({
      on: fc.constantFrom(SEARCH, LIST, /^GET \/issue/, /^(POST|PUT|DELETE)/),
      as: fc.constantFrom<Fault['as']>('held', 'held', 'held', 'reset', BAD_GATEWAY),
      afterSaving: fc.boolean(),
    })
  ),
  weighted(3, fc.record({ release: fc.nat(3) })),
  weighted(2, fc.record({ event: fc.constantFrom('relaunch', 'lag', 'crowd') }))
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
type Change = typeof change extends fc.Arbitrary<infer Value> ? Value : never;

function player(phone: Phone) {
  const { jira } = phone;
  const releases: (() => void)[] = [];

  // The app learns of a change in Jira only by reading, so each is followed by a return to the app.
  function elsewhere(act: () => unknown) {
    act();
    jira.site.laggingIndex = null;
    phone.returnAt(NOW);
  }

  function changeInJira({ action, key: issueKey, day: date, index }: Change) {
    const issue = jira.issue(issueKey);
    const own = jira.own().filter((each) => issue.worklogs.includes(each));
    const worklog = own[index % own.length];
    const started = Date.parse(`${date}T09:00+08:00`);
    if (action === 'add' || !worklog) return jira.seed(issueKey, 10 + index, `${date}T09:00+08:00`);
    if (action === 'delete') issue.worklogs = issue.worklogs.filter((each) => each !== worklog);
    else
      touch(
        Object.assign(
          worklog,
          action === 'move' ? { started } : { timeSpentSeconds: worklog.timeSpentSeconds + 60 }
        )
      );
    return touch(issue);
  }

  function changeInApp({ action, key: issueKey, day: date, index }: Change) {
    const known = selectKnownEntries(phone.state(), MONTH);
    const entry = known[index % known.length];
    if (action === 'add' || !entry) {
      phone.type({ issueKey, time: `${20 + index}m`, date });
      return submitDraft();
    }
    const target = { issueKey: phone.state().titles[entry.issueId]!.key, entry };
    if (action === 'delete') return submitWrite({ kind: 'delete', ...target });
    return submitWrite({
      kind: 'edit',
      ...target,
      change: changeFor(
        entry,
        action === 'move' ? { date } : { timeSpentSeconds: 60 + index * 60 }
      ),
    });
  }

  const events: Record<string, () => unknown> = {
    relaunch: () => phone.relaunch(),
    lag: () => (jira.site.laggingIndex ? (jira.site.laggingIndex = null) : jira.lagIndex()),
    crowd: () => elsewhere(() => jira.crowd('OPS-1', 100)),
  };

  async function play(next: Step) {
    if ('read' in next) void phone.store.dispatch(loadPeriod(next.read, next));
    else if ('inJira' in next) elsewhere(() => changeInJira(next.inJira));
    else if ('inApp' in next) void phone.store.dispatch(changeInApp(next.inApp));
    else if ('on' in next)
      releases.push(jira.inject({ ...next, times: next.as === 'held' ? 1 : 2 }));
    else if ('release' in next) releases.splice(next.release % releases.length, 1)[0]?.();
    else await events[next.event]!();
    await phone.pause();
    await answerAll();
  }

  async function answerAll() {
    for (const id of Object.keys(phone.state().writes.attempts))
      await phone.start(answerQuestion(id, 'both'));
  }

  /** Gives how many totals were shown as current and whole. */
  function check() {
    // While a reply is on its way, Jira holds a change that no client can know of.
    if (Object.keys(phone.state().writes.attempts).length > 0) return 0;
    const shown = PERIODS.filter((period) => {
      const total = phone.total(period);
      return total?.isCurrent && total.withheld?.length === 0;
    });
    for (const period of shown) {
      const own = jira.own().filter(({ started }) => dayOf(started).startsWith(period));
      const minutes = sumBy(own, (worklog) => worklog.timeSpentSeconds / 60);
      expect([period, phone.total(period)]).toMatchObject([period, { minutes, count: own.length }]);
    }
    return shown.length;
  }

  async function calm() {
    for (const release of releases.reverse()) {
      await phone.start(release);
      check();
    }
    do {
      await answerAll();
      await jest.runAllTimersAsync();
    } while (Object.keys(phone.state().writes.attempts).length > 0);
    for (const period of PERIODS) await phone.refresh(period);
    expect(check()).toBe(PERIODS.length);
  }

  return { play, check, calm };
}

test("while reads overlap with changes here and in Jira, a total shown as current equals Jira's", async () => {
  let checked = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
      const phone = await startPhone();
      phone.jira.crowd('PRJ-12', 21);
      phone.jira.crowd('OPS-1', 101);
      await phone.run(loadIssueTitle('OPS-1'));
      const { play, check, calm } = player(phone);
      for (const next of steps) {
        await play(next);
        checked += check();
      }
      await calm();
    }),
    { seed: 20260319, numRuns: Number(process.env.RANDOM_RUNS ?? 100) }
  );
  expect(checked).toBeGreaterThan(500);
}, 600_000);
