import times from 'lodash/times';

import { shiftDay } from '../../domain/days';
import { refusal } from '../../stand-in/http';
import { touch } from '../../stand-in/site';
import { BAD_GATEWAY } from '../../stand-in/standIn';
import { selectEntries, selectLoad } from '../../state/periodSelectors';
import {
  asOf,
  current,
  LIST,
  MONTH,
  SEARCH,
  startPhone,
  TODAY,
  type Phone,
} from '../../test-utils/phone';
import { submitDraft } from '../../test-utils/submitDraft';
import { loadIssueTitle } from '../issues/loadIssue';
import { loadRecentDays } from '../totals/backgroundReads';
import { loadPeriod } from '../totals/loadPeriod';
import { submitWrite } from '../writes/submitWrite';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
});

const target = () => ({ issueKey: 'PRJ-12', entry: selectEntries(phone.state(), TODAY)![0]! });
const shorten = () => submitWrite({ kind: 'edit', ...target(), change: { timeSpentSeconds: 600 } });

describe('a long list that arrives late', () => {
  beforeEach(async () => {
    phone.jira.crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 30);
    phone.jira.seed('PRJ-12', 1, `${TODAY}T10:00+08:00`);
    await phone.refresh();
  });

  async function startSlowRead() {
    const release = phone.jira.inject({ on: LIST, as: 'held' });
    await phone.start(loadPeriod(MONTH, { force: true }));
    return release;
  }

  test.each([
    ['a new entry', () => (phone.type({ issueKey: 'PRJ-12', time: '15m' }), submitDraft()), 46],
    ['an edit', shorten, 11],
    ['a deletion', () => submitWrite({ kind: 'delete', ...target() }), 1],
  ])('does not undo %s, with no later read to mend it', async (_, write, minutes) => {
    const release = await startSlowRead();
    phone.jira.inject({ on: SEARCH, as: 'held', times: 9 });
    await phone.start(write());
    await phone.start(release);
    expect(phone.total(MONTH)?.minutes).toBe(minutes);
  });

  test('does not undo what a later read saw', async () => {
    const release = await startSlowRead();
    phone.jira.seed('PRJ-12', 5);
    await phone.start(loadPeriod(TODAY));
    await phone.start(release);
    expect(phone.total(MONTH)).toEqual(current(36, 3));
  });

  test("wins over a write's reply where it holds the newer copy", async () => {
    const releaseWrite = phone.jira.inject({ on: /^PUT/, as: 'held' });
    await phone.start(shorten());
    touch(Object.assign(phone.jira.own()[0]!, { timeSpentSeconds: 1200 }));
    const releaseRead = await startSlowRead();
    await phone.start(releaseWrite);
    await phone.start(releaseRead);
    expect(phone.total(MONTH)).toEqual(current(21, 2));
  });
});

test('an earlier read that fails late leaves the later total current', async () => {
  phone.jira.inject({ on: SEARCH, as: 'timeout' });
  await phone.start(loadPeriod(TODAY));
  await phone.refresh();
  expect([phone.total(), selectLoad(phone.state(), TODAY).problem]).toEqual([current(0, 0), null]);
});

test('a lagging search does not bring back an entry that a read found gone', async () => {
  phone.jira.seed('PRJ-12', 30);
  phone.jira.seed('PRJ-12', 5);
  await phone.refresh();
  phone.jira.lagIndex();
  phone.jira.issue('PRJ-12').worklogs.shift();
  await phone.run(loadIssueTitle('PRJ-12'));
  await phone.refresh();
  expect(phone.total()).toEqual(current(5, 1));
});

test('reading one issue does not vouch for another', async () => {
  phone.jira.crowd('PRJ-12');
  phone.jira.seed('PRJ-12', 60);
  phone.jira.inject({ on: LIST, as: refusal(403, 'No') });
  await phone.refresh(MONTH);
  await phone.run(loadIssueTitle('PRJ-7'));
  expect(phone.total(MONTH)).toEqual(current(0, 0, 'PRJ-12'));

  phone.jira.crowd('OPS-1', 101);
  phone.jira.inject({ on: SEARCH, as: BAD_GATEWAY, times: 99 });
  await phone.run(loadIssueTitle('OPS-1'));
  await phone.run(loadIssueTitle('PRJ-7'));
  expect(phone.total(MONTH)).toEqual(asOf(0, 0, 'PRJ-12'));
});

test('a busy issue that is gone takes no other with it', async () => {
  phone.jira.seed('OPS-1', 600, '2026-02-11T09:00+08:00');
  for (const key of ['OPS-1', 'OPS-2']) {
    phone.jira.crowd(key, 101);
    await phone.run(loadIssueTitle(key));
  }
  phone.jira.site.issues.pop();
  await phone.refresh();
  phone.jira.seed('OPS-1', 15, '2026-01-12T09:00+08:00');
  phone.jira.crowd('OPS-1', 100);
  await phone.refresh('2026-01');
  expect(phone.total('2026-01')).toEqual(current(15, 1));
});

test('the days read last keep their totals, and so does every month', async () => {
  await phone.refresh('2025-01');
  const days = times(45, (back) => shiftDay(TODAY, -back));
  for (const day of days) {
    jest.advanceTimersByTime(1);
    await phone.refresh(day);
  }
  expect(days.filter((day) => phone.total(day))).toEqual(days.slice(-41));
  expect(phone.total('2025-01')).toEqual(current(0, 0));
});

test('the week before is read for the suggestions, but not twice in half a day', async () => {
  const readsAt = async (time: string) => {
    phone.returnAt(time);
    phone.jira.requests.length = 0;
    await phone.run(loadRecentDays());
    return phone.jira.sent(SEARCH).length;
  };
  expect(await readsAt('2026-04-02T08:00+08:00')).toBe(2);
  expect(phone.total(MONTH)).toEqual(current(0, 0));
  expect(await readsAt('2026-04-02T19:00+08:00')).toBe(0);
  expect(await readsAt('2026-04-02T21:00+08:00')).toBe(2);
});
