import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { dayOf } from '../../domain/days';
import { refusal } from '../../stand-in/http';
import { touch } from '../../stand-in/site';
import { BAD_GATEWAY, SIGN_ON_PAGE, type Fault } from '../../stand-in/standIn';
import {
  COLLEAGUE,
  LIST,
  MONTH,
  POST,
  SEARCH,
  startPhone,
  TODAY,
  type Phone,
} from '../../test-utils/phone';
import { loadPeriod } from '../totals/loadPeriod';
import { logWork } from '../writes/logWork';

const key = fc.constantFrom('PRJ-12', 'PRJ-7');
const fault = fc.record({
  on: fc.constantFrom(POST, POST, LIST, SEARCH),
  as: fc.constantFrom<Fault['as']>('timeout', 'reset', 'cutOff', 'held', BAD_GATEWAY, SIGN_ON_PAGE),
  afterSaving: fc.boolean(),
  times: fc.constantFrom(1, 2),
});
const often = <Value>(arbitrary: fc.Arbitrary<Value>) => ({ arbitrary, weight: 3 });
const step = fc.oneof(
  often(fc.record({ log: key, minutes: fc.constantFrom(15, 30) })),
  often(fc.record({ tap: fc.constantFrom('retry' as const, 'submit' as const) })),
  often(fc.record({ refresh: fc.constantFrom(TODAY, MONTH), force: fc.boolean() })),
  often(fc.record({ fault })),
  often(
    fc.record({
      event: fc.constantFrom('wait', 'wait', 'relaunch', 'vpn', 'lag', 'limit', 'deleteInJira'),
    })
  )
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays a user. Each entry that they ask for has its own comment, so a double is plain to see. */
function player(phone: Phone) {
  const { jira } = phone;
  const releases: (() => void)[] = [];
  let asked = 0;
  let deleted = 0;

  async function settle() {
    releases.splice(0).forEach((release) => release());
    await jest.runAllTimersAsync();
  }

  const events: Record<string, () => unknown> = {
    wait: settle,
    relaunch: () => phone.relaunch(),
    vpn: () => (jira.isReachable = !jira.isReachable),
    limit: () => jira.inject({ on: /./, as: refusal(429) }),
    lag: () => (jira.site.laggingIndex ? (jira.site.laggingIndex = null) : jira.lagIndex()),
    // The app learns of this only by reading, so it is followed by a return to the app.
    async deleteInJira() {
      await settle();
      const issue = jira.issue('PRJ-7');
      if (phone.state().writes.unconfirmed.work || !issue.worklogs.shift()) return;
      deleted += 1;
      touch(issue);
      jira.site.laggingIndex = null;
      await phone.relaunch();
    },
  };

  async function play(next: Step) {
    const { dispatch } = phone.store;
    if ('log' in next) {
      phone.type({ issueKey: next.log, timeText: `${next.minutes}m`, comment: `entry ${++asked}` });
      void dispatch(logWork());
    } else if ('tap' in next) void dispatch(logWork(next.tap));
    else if ('refresh' in next) void dispatch(loadPeriod(next.refresh, next));
    else if ('fault' in next) {
      const release = jira.inject(next.fault);
      if (next.fault.as === 'held') releases.push(release);
    } else await events[next.event]!();
    await phone.pause();
  }

  function check() {
    const comments = jira.own().map((worklog) => worklog.comment);
    expect(comments).toEqual([...new Set(comments)]);
    expect(comments.length + deleted).toBeLessThanOrEqual(asked);

    // While its reply is on the way, Jira has an entry that no client can know of.
    if (phone.state().writes.running.work) return;
    const minutes = sumBy(jira.own(), (worklog) => worklog.timeSpentSeconds / 60);
    for (const period of [dayOf(Date.now()), MONTH]) {
      const shown = phone.total(period);
      if (shown?.isCurrent) expect(shown).toMatchObject({ minutes, count: comments.length });
    }
  }

  return { play, check, settle };
}

test('no sequence of taps, faults and relaunches doubles an entry or shows a wrong total as current', async () => {
  const seen = { entries: 0, currentTotals: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
      const phone = await startPhone();
      times(21, () => phone.jira.seed('PRJ-12', 60, undefined, { author: COLLEAGUE }));
      const { play, check, settle } = player(phone);
      for (const next of steps) {
        await play(next);
        check();
        if (phone.total()?.isCurrent) seen.currentTotals += 1;
      }
      await settle();
      check();
      seen.entries += phone.jira.own().length;
    }),
    { seed: 20260319, numRuns: 600 }
  );
  expect(Math.min(seen.entries, seen.currentTotals)).toBeGreaterThan(600);
}, 300_000);
