import times from 'lodash/times';

import { html, refusal } from '../../stand-in/http';
import { DEMO_USER } from '../../stand-in/site';
import { BAD_GATEWAY, requestLine, SIGN_ON_PAGE } from '../../stand-in/standIn';
import { selectEntries, selectLoad } from '../../state/periodSelectors';
import {
  asOf,
  COLLEAGUE,
  current,
  LIST,
  MONTH,
  SEARCH,
  startPhone,
  TODAY,
  type Phone,
} from '../../test-utils/phone';
import { flyTo } from '../../test-utils/zones';
import { returnToForeground } from '../session/clock';
import { changeEntry, deleteEntry } from '../writes/editEntry';
import { loadPeriod } from '../totals/loadPeriod';
import { logWork } from '../writes/logWork';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
});

const crowd = (key: string, count = 22) =>
  times(count, () => phone.jira.seed(key, 60, undefined, { author: COLLEAGUE }));
const entries = () => selectEntries(phone.state(), TODAY)!;

async function requestsOf(work: () => Promise<unknown>) {
  phone.jira.requests.length = 0;
  await work();
  return phone.jira.requests.map((request) => requestLine(request).replace(/\?.*/, ''));
}

test('a period that was never read has no total, even after a write', async () => {
  phone.jira.inject({ on: SEARCH, as: BAD_GATEWAY, times: 2 });
  await phone.log('30m');
  expect(phone.total()).toBeNull();
});

test.each([null, 20])(
  "23 worklogs, mine the last, in pages of %s; nobody else's are kept",
  async (limit) => {
    phone.jira.site.worklogPageLimit = limit;
    crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 45);
    await phone.refresh();
    expect(phone.total()).toEqual(current(45, 1));
    expect([...phone.device.rows.values()].join()).not.toContain(COLLEAGUE.name);
  }
);

test('120 issues, 50 a page', async () => {
  phone.jira.site.searchPageLimit = 50;
  times(120, (index) => phone.jira.seed(`BIG-${index + 1}`, 10));
  await phone.refresh();
  expect(phone.total()).toEqual(current(1200, 120));
});

test('a search that shifts between pages gives no total', async () => {
  phone.jira.site.searchPageLimit = 2;
  times(4, (index) => phone.jira.seed(`BIG-${index + 1}`, 10));
  const release = phone.jira.inject({ on: SEARCH, as: 'held' });
  const loading = phone.store.dispatch(loadPeriod(TODAY));
  await phone.pause();
  phone.jira.issue('BIG-1').worklogs = [];
  release();
  await loading;
  expect(phone.total()).toBeNull();
});

test('more issues than the limit are refused after one request', async () => {
  phone.jira.inject({
    on: SEARCH,
    as: { status: 200, headers: { 'x-ausername': 'me' }, body: '{"total":2001,"issues":[]}' },
  });
  expect(await requestsOf(() => phone.refresh(MONTH))).toHaveLength(1);
  expect([phone.total(MONTH), selectLoad(phone.state(), MONTH).problem]).toEqual([
    null,
    { code: 'tooMuchData' },
  ]);
});

test.each([
  ['500', refusal(500, 'Oops')],
  ['429', refusal(429)],
  ["a proxy's 404", html(404, 'not found')],
  ['a timeout', 'timeout'],
  ['cut-off JSON', 'cutOff'],
  ['a sign-on page', SIGN_ON_PAGE],
] as const)("one issue's list gives %s: the last good total, never a part sum", async (_, as) => {
  crowd('PRJ-12');
  phone.jira.seed('PRJ-12', 60);
  await phone.refresh();
  phone.jira.seed('PRJ-12', 15);
  phone.jira.seed('PRJ-7', 30);
  phone.jira.inject({ on: LIST, as, times: 2 });
  await phone.refresh();
  expect(phone.total()).toEqual(asOf(60, 1));
});

test("an entry at the month's edge counts on the phone's day, also after a flight", async () => {
  flyTo('America/Los_Angeles');
  phone = await startPhone({ now: '2026-04-02T12:00:00Z' });
  phone.jira.seed('PRJ-12', 60, '2026-04-01T01:20:00.000-04:00');
  await phone.refresh('2026-03');
  await phone.refresh('2026-04');
  const shown = () =>
    ['2026-03-31', '2026-04-01', '2026-03', '2026-04'].map(
      (period) => phone.total(period)?.minutes
    );
  expect(shown()).toEqual([60, 0, 60, 0]);

  flyTo('Asia/Tokyo');
  await phone.run(returnToForeground());
  expect(shown()).toEqual([0, 60, 0, 60]);
});

test('authors match by key, and by name only where there is no key', async () => {
  const by = (minutes: number, author: any) =>
    phone.jira.seed('PRJ-12', minutes, undefined, { author });
  by(1, { ...DEMO_USER, name: 'old.login' });
  by(2, { name: DEMO_USER.name.toUpperCase() });
  by(4, { ...DEMO_USER, key: 'JIRAUSER99999' });
  by(8, undefined);
  await phone.refresh();
  expect(phone.total()).toEqual(current(3, 2));
});

describe.each([0, 22])(
  'with %i entries of others on the issue, a refresh agrees with Jira',
  (others) => {
    beforeEach(async () => {
      crowd('PRJ-12', others);
      phone.jira.seed('PRJ-12', 30);
      phone.jira.seed('PRJ-7', 15);
      await phone.refresh();
    });

    test('after an entry is deleted', async () => {
      phone.jira.issue('PRJ-12').worklogs.pop();
      await phone.refresh();
      expect(phone.total()).toEqual(current(15, 1));
    });

    test('after the issue is deleted', async () => {
      phone.jira.site.issues.shift();
      await phone.refresh();
      expect(phone.total()).toEqual(current(15, 1));
    });

    test.each([true, false])('after the issue is moved (indexed: %s)', async (isIndexed) => {
      Object.assign(phone.jira.issue('PRJ-12'), { key: 'NEW-1', oldKeys: ['PRJ-12'] });
      if (!isIndexed) phone.jira.site.laggingIndex = [];
      await phone.refresh();
      expect(entries().map((entry) => entry.issueKey)).toEqual(
        expect.arrayContaining(['NEW-1', 'PRJ-7'])
      );
      expect(phone.total()).toEqual(current(45, 2));
    });
  }
);

test('a known busy issue is read although the index has dropped my entries', async () => {
  phone.jira.seed('OPS-1', 60, '2026-01-15T09:00:00+08:00');
  crowd('OPS-1', 150);
  phone.jira.seed('OPS-1', 30);
  await phone.refresh(MONTH);
  await phone.refresh('2026-01');
  expect(phone.total('2026-01')).toEqual(current(60, 1));
});

describe('a change made while a read is slow stays', () => {
  test.each([
    ['a new entry', () => phone.type({ issueKey: 'PRJ-7', timeText: '15m' }) && logWork(), 45],
    ['an edit', () => changeEntry(entries()[0]!, { timeSpentSeconds: 600 }), 10],
    ['a deletion', () => deleteEntry(entries()[0]!), 0],
    ['what a later read saw', () => phone.jira.seed('PRJ-7', 5) && loadPeriod(TODAY), 35],
  ])('%s', async (_, change, minutes) => {
    phone.jira.seed('PRJ-12', 30);
    await phone.refresh();
    const release = phone.jira.inject({ on: SEARCH, as: 'held' });
    const slowRead = phone.store.dispatch(loadPeriod(MONTH));
    await phone.pause();
    await phone.store.dispatch(change() as any);
    await phone.pause();
    release();
    await slowRead;
    expect([phone.total()?.minutes, phone.total(MONTH)?.minutes]).toEqual([minutes, minutes]);
  });
});

test('a lagging index does not undo an edit or a deletion', async () => {
  phone.jira.seed('PRJ-12', 30);
  phone.jira.seed('PRJ-7', 20);
  await phone.refresh();
  phone.jira.lagIndex();
  const [first, second] = entries();
  await phone.run(changeEntry(first!, { timeSpentSeconds: 600 }));
  await phone.run(deleteEntry(second!));
  await phone.relaunch();
  await phone.refresh();
  expect(phone.total()).toEqual(current(10, 1));
});

describe('long lists', () => {
  const WITH_LIST = ['GET /search', 'GET /issue/PRJ-12/worklog'];
  beforeEach(async () => {
    crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 30);
    await phone.refresh(MONTH);
  });

  test('are skipped while unchanged, also after a relaunch', async () => {
    await phone.relaunch();
    expect(phone.total(MONTH)).toEqual(asOf(30, 1));
    expect(await requestsOf(() => phone.refresh(MONTH))).toEqual(['GET /search']);
    expect(phone.total(MONTH)).toEqual(current(30, 1));
  });

  test('are read again after an edit that leaves their length alone', async () => {
    phone.jira.own()[0]!.timeSpentSeconds = 600;
    phone.jira.issue('PRJ-12').updated += 1;
    expect(await requestsOf(() => phone.refresh(MONTH))).toEqual(WITH_LIST);
    expect(phone.total(MONTH)).toEqual(current(10, 1));
  });

  test('are not skipped on the strength of another period', async () => {
    expect(await requestsOf(() => phone.refresh(TODAY))).toEqual(WITH_LIST);
  });

  test('are read beside the search by the refresh button', async () => {
    const release = phone.jira.inject({ on: SEARCH, as: 'held' });
    const sent = await requestsOf(() => {
      void phone.store.dispatch(loadPeriod(MONTH, { force: true }));
      return phone.pause();
    });
    expect(sent.sort()).toEqual([...WITH_LIST].sort());
    expect(await requestsOf(async () => [release(), await phone.pause()])).toEqual([]);
  });
});
