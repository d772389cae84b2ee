import times from 'lodash/times';

import { shiftMonth } from '../../domain/days';
import type { Worklog } from '../../domain/types';
import { html, refusal } from '../../stand-in/http';
import { DEMO_USER, touch } from '../../stand-in/site';
import { BAD_GATEWAY, requestLine, SIGN_ON_PAGE } from '../../stand-in/standIn';
import { selectAsOf, selectEntries, selectLoad, selectRead } from '../../state/periodSelectors';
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
import { submitDraft } from '../../test-utils/submitDraft';
import { flyTo } from '../../test-utils/zones';
import { addFavoriteByKey, starIssue } from '../issues/favorites';
import { loadIssueTitle } from '../issues/loadIssue';
import { returnToForeground } from '../session/clock';
import { findBusyIssues } from '../totals/backgroundReads';
import { loadPeriod } from '../totals/loadPeriod';
import { submitWrite } from '../writes/submitWrite';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
});

const crowd = (key: string, count?: number) => phone.jira.crowd(key, count);
const entries = () => selectEntries(phone.state(), TODAY)!;

const shorten = (entry: Worklog) =>
  submitWrite({ kind: 'edit', issueKey: entry.issueId, entry, change: { timeSpentSeconds: 600 } });
const remove = (entry: Worklog) => submitWrite({ kind: 'delete', issueKey: entry.issueId, entry });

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
  ['cut-off JSON', 'cutOff'],
  ['a sign-on page', SIGN_ON_PAGE],
] as const)("one issue's list gives %s: the last good total, never a part sum", async (_, as) => {
  crowd('PRJ-12');
  phone.jira.seed('PRJ-12', 60);
  await phone.refresh();
  phone.jira.seed('PRJ-12', 15);
  phone.jira.seed('PRJ-7', 30);
  phone.jira.inject({ on: LIST, as, times: 999 });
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
      expect(entries().map((entry) => phone.state().titles[entry.issueId]!.key)).toEqual(
        expect.arrayContaining(['NEW-1', 'PRJ-7'])
      );
      expect(phone.total()).toEqual(current(45, 2));
    });
  }
);

describe('a busy issue, whose February entry the index has dropped,', () => {
  const FEBRUARY = '2026-02';
  beforeEach(async () => {
    phone.jira.seed('PRJ-7', 60, '2026-02-10T09:00+08:00');
    phone.jira.seed('OPS-1', 600, '2026-02-11T09:00+08:00');
    crowd('OPS-1', 100);
    await phone.refresh(FEBRUARY);
    expect(phone.total(FEBRUARY)).toEqual(current(60, 1));
  });

  test.each([
    ['in March', () => phone.jira.seed('OPS-1', 30) && phone.refresh(MONTH)],
    ['on Home', () => phone.run(loadIssueTitle('OPS-1'))],
    ['as a favorite', () => phone.run(addFavoriteByKey('OPS-1'))],
    [
      'as a starred result',
      () => phone.run(starIssue({ id: phone.jira.issue('OPS-1').id, issueType: '' })),
    ],
    [
      'by the search after sign-in',
      () => phone.jira.seed('OPS-1', 30, '2025-06-01T09:00Z') && phone.run(findBusyIssues()),
    ],
  ])('counts once it is met %s, also after a relaunch', async (_, meet) => {
    await meet();
    expect(phone.total(FEBRUARY)).toEqual(current(660, 2));
    await phone.relaunch();
    phone.jira.seed('OPS-1', 15, '2026-01-12T09:00+08:00');
    crowd('OPS-1', 100);
    await phone.refresh('2026-01');
    expect([phone.total(FEBRUARY), phone.total('2026-01')]).toEqual([asOf(660, 2), current(15, 1)]);
  });

  test('dates the earlier totals until it has been read', async () => {
    phone.jira.inject({ on: LIST, as: BAD_GATEWAY, times: 2 });
    await phone.run(loadIssueTitle('OPS-1'));
    expect(phone.total(FEBRUARY)).toEqual(asOf(60, 1));
  });

  test('is checked in the one search, with any others, and its list is read once in a year of paging', async () => {
    crowd('OPS-2', 101);
    await phone.run(loadIssueTitle('OPS-1'));
    await phone.run(loadIssueTitle('OPS-2'));
    const sent = await requestsOf(async () => {
      for (let back = 0; back < 12; back += 1) await phone.refresh(shiftMonth(MONTH, -back));
    });
    expect(sent).toEqual(times(12, () => 'GET /search'));
  });

  test('does not fail the search once it is deleted, and then costs no further round', async () => {
    await phone.run(loadIssueTitle('OPS-1'));
    phone.jira.site.issues.pop();
    await phone.refresh('2026-01');
    expect([phone.total('2026-01'), phone.total(FEBRUARY)]).toEqual([
      current(0, 0),
      current(60, 1),
    ]);
    await phone.relaunch();
    phone.jira.inject({ on: SEARCH, as: 'held', times: 2 });
    const atOnce = await requestsOf(() => phone.start(loadPeriod('2026-01')));
    expect(atOnce).toEqual(['GET /search', 'GET /search']);
  });

  test('is still checked after one 404, also after a relaunch', async () => {
    phone.jira.inject({
      on: /^GET \/issue\/(\d|OPS-1\/)/,
      as: refusal(404, 'Issue Does Not Exist'),
      times: 2,
    });
    await phone.run(loadIssueTitle('OPS-1'));
    await phone.relaunch();
    await phone.refresh(FEBRUARY);
    expect(phone.total(FEBRUARY)).toEqual(current(660, 2));
    expect(await requestsOf(() => phone.refresh(FEBRUARY))).toEqual(['GET /search']);
  });

  test('counts if the user has viewed it in Jira, also after a relaunch', async () => {
    phone.jira.site.viewedIds = [phone.jira.issue('OPS-1').id];
    await phone.run(findBusyIssues());
    expect(phone.total(FEBRUARY)).toEqual(current(660, 2));
    await phone.relaunch();
    phone.jira.issue('OPS-1').worklogs.shift();
    await phone.refresh(FEBRUARY);
    expect(phone.total(FEBRUARY)).toEqual(current(60, 1));
  });

  test('is not one with exactly 100 worklogs', async () => {
    crowd('OPS-2', 100);
    expect(await requestsOf(() => phone.run(loadIssueTitle('OPS-2')))).toEqual([
      'GET /issue/OPS-2',
    ]);
  });
});

describe('a viewed busy issue without hours of the user’s', () => {
  beforeEach(async () => {
    crowd('OPS-1', 101);
    phone.jira.site.viewedIds = [phone.jira.issue('OPS-1').id];
    await phone.run(findBusyIssues());
    await phone.relaunch();
  });

  test('is not read again, and its title is not stored', async () => {
    crowd('OPS-1', 100);
    const sent = await requestsOf(() => phone.run(findBusyIssues()).then(() => phone.refresh()));
    expect(sent).toEqual(times(3, () => 'GET /search'));
    expect([...phone.device.rows.values()].join()).not.toContain('OPS-1');
  });

  test('is read again once enough worklogs have come to push new hours out of the index', async () => {
    phone.jira.seed('OPS-1', 480);
    crowd('OPS-1', 110);
    await phone.refresh();
    await phone.run(findBusyIssues());
    expect(phone.total()).toEqual(current(480, 1));
  });

  test('leaves the totals current when the user meets it on Home', async () => {
    await phone.refresh();
    await phone.run(loadIssueTitle('OPS-1'));
    expect(phone.total()).toEqual(current(0, 0));
  });
});

test('300 busy issues cost two requests, and five when one has just been deleted', async () => {
  times(
    300,
    (index) =>
      crowd(`BIG-${index + 1}`, 101) && phone.jira.seed(`BIG-${index + 1}`, 1, '2026-03-02T09:00Z')
  );
  await phone.refresh(MONTH);
  expect(await requestsOf(() => phone.refresh())).toHaveLength(2);
  phone.jira.site.issues.splice(2, 1);
  const searches = (await requestsOf(() => phone.refresh())).filter((line) => SEARCH.test(line));
  expect([searches.length, phone.jira.requests.length]).toEqual([4, 5]);
  expect(phone.total(MONTH)).toEqual(current(299, 299));
}, 60_000);

test.each([0, 22])(
  "today's 4h is moved to yesterday, and the month is read while today is (%i others)",
  async (others) => {
    crowd('PRJ-12', others);
    const moved = phone.jira.seed('PRJ-12', 240);
    phone.jira.seed('PRJ-7', 60, '2026-03-05T09:00+08:00');
    await phone.refresh(MONTH);
    touch(Object.assign(moved, { started: Date.parse('2026-03-18T09:00+08:00') }));
    touch(phone.jira.issue('PRJ-12'));
    phone.returnAt('2026-03-19T15:00+08:00');
    const releases = [1, 2].map(() => phone.jira.inject({ on: SEARCH, as: 'held' }));
    await phone.start(loadPeriod(TODAY));
    await phone.start(loadPeriod(MONTH));
    for (const release of releases) await phone.start(release);
    expect([phone.total(), phone.total(MONTH)]).toEqual([current(0, 0), current(300, 2)]);
  }
);

describe('where Jira withholds hours, the total is "at least" and names the issue', () => {
  beforeEach(() => void phone.jira.seed('OPS-1', 15));

  test('a project that hides its Log Work field', async () => {
    phone.jira.site.projects.PRJ!.hidesWorklogs = true;
    await phone.log('1h');
    expect(phone.total()).toEqual(asOf(75, 2, 'PRJ-12'));
    await phone.relaunch();
    expect(phone.total()).toEqual(asOf(75, 2, 'PRJ-12'));
  });

  test.each([403, 400, 404])('a list that answers %i, until it answers again', async (status) => {
    crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 60);
    await phone.refresh(MONTH);
    phone.jira.seed('PRJ-12', 5);
    const listedAt = selectRead(phone.state(), MONTH)!.readAt;
    jest.setSystemTime(listedAt + 600_000);
    phone.jira.inject({ on: LIST, as: refusal(status, 'No') });
    await phone.refresh(MONTH);
    // The hour that it counts on PRJ-12 is from the cache, and may have been deleted since.
    expect(phone.total(MONTH)).toEqual(asOf(75, 2, 'PRJ-12'));
    expect(selectAsOf(phone.state(), MONTH)).toBe(listedAt);
    await phone.refresh();
    expect(phone.total(MONTH)).toEqual(current(80, 3));
  });

  test.each([null, 1000])(
    'a list that stops at 5,000 of 5,001, in pages of %s',
    async (pageLimit) => {
      Object.assign(phone.jira.site, { worklogListLimit: 5000, worklogPageLimit: pageLimit });
      crowd('PRJ-12', 4999);
      phone.jira.seed('PRJ-12', 60);
      phone.jira.crowd('PRJ-12', 1);
      await phone.refresh();
      expect(phone.total()).toEqual(current(75, 2, 'PRJ-12'));
      await phone.log('30m');
      expect(phone.total()).toEqual(asOf(105, 3, 'PRJ-12'));
      expect(await requestsOf(() => phone.refresh(MONTH))).toEqual(['GET /search']);
      expect(phone.total(MONTH)).toEqual(asOf(105, 3, 'PRJ-12'));
    }
  );

  test.each(['timeout', 'reset'] as const)(
    'a list with a %s while Jira answers, at once',
    async (as) => {
      crowd('PRJ-12');
      phone.jira.seed('PRJ-12', 60);
      phone.jira.inject({ on: LIST, as, times: 99 });
      await phone.start(loadPeriod(TODAY), 15_000);
      expect(phone.total()).toEqual(current(15, 1, 'PRJ-12'));
      expect(selectLoad(phone.state(), TODAY).problem).toBeNull();
    }
  );

  test.each(['timeout', 'reset'] as const)('but not where all else has a %s too', async (as) => {
    crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 60);
    phone.jira.inject({ on: /^GET \/(issue|myself)/, as, times: 99 });
    await phone.start(loadPeriod(TODAY), 18_000);
    expect(phone.total()).toBeNull();
    expect(selectLoad(phone.state(), TODAY).problem).toEqual({ code: 'offline' });
  });

  test.each([BAD_GATEWAY, 'cutOff'] as const)(
    'a list that fails three times in a row (%#)',
    async (as) => {
      crowd('PRJ-12');
      phone.jira.seed('PRJ-12', 60);
      const end = phone.jira.inject({ on: LIST, as, times: 99 });
      const totals = [];
      for (let count = 0; count < 3; count += 1)
        totals.push(await phone.refresh().then(() => phone.total()));
      expect(totals).toEqual([null, null, current(15, 1, 'PRJ-12')]);
      end();
      await phone.refresh();
      phone.jira.inject({ on: LIST, as, times: 2 });
      await phone.refresh(TODAY, true);
      expect(phone.total()).toEqual(asOf(75, 2));
    }
  );

  test.each([
    [MONTH, TODAY],
    [TODAY, MONTH],
  ])('also when the clock is set back between reading %s and %s', async (first, second) => {
    await phone.refresh(first);
    jest.setSystemTime(Date.now() - 3_600_000);
    crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 60);
    phone.jira.inject({ on: LIST, as: refusal(403, 'No') });
    await phone.refresh(second);
    expect(phone.total()).toEqual(current(15, 1, 'PRJ-12'));
    await phone.relaunch();
    expect(phone.total()).toEqual(asOf(15, 1, 'PRJ-12'));
  });

  test('also when an earlier read of the list ends later', async () => {
    crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 60);
    const release = phone.jira.inject({ on: LIST, as: 'held' });
    await phone.start(loadPeriod(MONTH, { force: true }));
    phone.jira.inject({ on: LIST, as: refusal(403, 'No') });
    await phone.start(loadPeriod(TODAY));
    await phone.start(release);
    expect([phone.total(), phone.total(MONTH)]).toEqual(times(2, () => current(15, 1, 'PRJ-12')));
  });

  test('also when an earlier read of the month ends later', async () => {
    const release = phone.jira.inject({ on: SEARCH, as: 'held' });
    await phone.start(loadPeriod(MONTH));
    phone.jira.site.projects.PRJ!.hidesWorklogs = true;
    phone.jira.seed('PRJ-12', 60);
    await phone.start(loadPeriod(TODAY));
    await phone.start(release);
    expect(phone.total()).toEqual(current(15, 1, 'PRJ-12'));
  });

  test('but not an issue that was deleted between the search and its list', async () => {
    crowd('PRJ-12');
    phone.jira.seed('PRJ-12', 60);
    await phone.refresh();
    phone.jira.lagIndex();
    phone.jira.site.issues.shift();
    await phone.refresh(TODAY, true);
    expect(phone.total()).toEqual(current(15, 1));
  });
});

test('two requests a second and four long lists still give the total', async () => {
  times(4, (index) => crowd(`BIG-${index + 1}`) && phone.jira.seed(`BIG-${index + 1}`, 60));
  phone.jira.requestsPerSecond = 2;
  await phone.refresh();
  expect(phone.total()).toEqual(current(240, 4));
});

test('2,500 worklogs at 1 Mbit/s give the total; meanwhile the last one is dated', async () => {
  await phone.refresh();
  phone.jira.crowd('PRJ-12', 2500).forEach((worklog) => (worklog.comment = 'x'.repeat(800)));
  phone.jira.seed('PRJ-12', 60);
  phone.jira.bytesPerSecond = 125_000;
  await phone.start(loadPeriod(TODAY), 18_000);
  expect(phone.total()).toEqual(asOf(0, 0));
  await jest.runAllTimersAsync();
  expect(phone.total()).toEqual(current(60, 1));
});

test('a total is dated once Jira has been silent for two seconds', async () => {
  await phone.refresh();
  phone.jira.inject({ on: SEARCH, as: 'late', savesAfterMs: 3000 });
  await phone.start(loadPeriod(TODAY), 1999);
  expect(phone.total()).toEqual(current(0, 0));
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.total()).toEqual(asOf(0, 0));
  await jest.runAllTimersAsync();
  expect(phone.total()).toEqual(current(0, 0));
});

test('a server that pages worklogs is asked for a large page', async () => {
  phone.jira.site.worklogPageLimit = 5000;
  crowd('PRJ-12', 300);
  phone.jira.seed('PRJ-12', 60);
  expect(await requestsOf(() => phone.refresh())).toHaveLength(2);
});

test('lists read before a failure are kept, and no more are started after it', async () => {
  times(12, (index) => crowd(`BIG-${index + 1}`) && phone.jira.seed(`BIG-${index + 1}`, 60));
  phone.jira.inject({ on: /BIG-5\/worklog/, as: BAD_GATEWAY, times: 2 });
  phone.jira.inject({ on: LIST, as: 'late', savesAfterMs: 100, times: 4 });
  await phone.refresh();
  expect([phone.total(), phone.jira.sent(LIST).length]).toEqual([null, 6]);
  expect(await requestsOf(() => phone.refresh())).toHaveLength(1 + 8);
  expect(phone.total()).toEqual(current(720, 12));
});

test("a read's banner goes when a later request succeeds, but its total stays dated", async () => {
  await phone.refresh(MONTH);
  const release = phone.jira.inject({ on: /^GET \/issue/, as: 'held' });
  await phone.start(loadIssueTitle('PRJ-12'));
  phone.jira.inject({ on: SEARCH, as: 'reset', times: 2 });
  await phone.start(loadPeriod(MONTH));
  await phone.start(release);
  expect(selectLoad(phone.state(), MONTH).problem).toEqual({ code: 'offline' });
  await phone.run(loadIssueTitle('PRJ-7'));
  expect([selectLoad(phone.state(), MONTH).problem, phone.total(MONTH)]).toEqual([
    null,
    asOf(0, 0),
  ]);
});

test('a read that began before the app was left is not current', async () => {
  await phone.refresh(MONTH);
  const release = phone.jira.inject({ on: SEARCH, as: 'held' });
  await phone.start(loadPeriod(MONTH));
  phone.returnAt('2026-03-19T15:00+08:00');
  await phone.start(release);
  expect(phone.total(MONTH)).toEqual(asOf(0, 0));
});

describe('a change made while a read is slow stays', () => {
  test.each([
    ['a new entry', () => (phone.type({ issueKey: 'PRJ-7', time: '15m' }), submitDraft()), 45],
    ['an edit', () => shorten(entries()[0]!), 10],
    ['a deletion', () => remove(entries()[0]!), 0],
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
  await phone.run(shorten(first!));
  await phone.run(remove(second!));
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
    phone.jira.issue('PRJ-12').updated += 1000;
    expect(await requestsOf(() => phone.refresh(MONTH))).toEqual(WITH_LIST);
    expect(phone.total(MONTH)).toEqual(current(10, 1));
  });

  test('are not read again because only the issue gives its `updated` in milliseconds', async () => {
    phone.jira.issue('PRJ-12').updated += 272;
    phone.returnAt('2026-03-19T15:00+08:00');
    const log = submitWrite({
      kind: 'entry',
      issueKey: 'PRJ-12',
      work: { started: Date.parse('2026-03-02T09:00Z'), timeSpentSeconds: 60, comment: '' },
    });
    phone.jira.inject({ on: /^POST/, as: 'held' });
    expect(await requestsOf(() => phone.start(log))).toEqual([
      'GET /issue/PRJ-12',
      'POST /issue/PRJ-12/worklog',
    ]);
  });

  test('serve every other period', async () => {
    phone.jira.seed('PRJ-12', 45, '2026-02-10T09:00+08:00');
    await phone.refresh(TODAY);
    expect(await requestsOf(() => phone.refresh('2026-02'))).toEqual(['GET /search']);
    expect(phone.total('2026-02')).toEqual(current(45, 1));
  });

  test('are read once for two periods that want them at the same time', async () => {
    phone.jira.seed('PRJ-12', 45);
    phone.jira.inject({ on: LIST, as: 'late', savesAfterMs: 500 });
    const sent = await requestsOf(() =>
      phone.start(loadPeriod(TODAY)).then(() => phone.refresh(MONTH))
    );
    expect([sent, phone.total(MONTH)]).toEqual([[...WITH_LIST, 'GET /search'], current(75, 2)]);
  });

  test('are read again when only their length has changed', async () => {
    phone.jira.issue('PRJ-12').worklogs.shift();
    expect(await requestsOf(() => phone.refresh(MONTH))).toEqual(WITH_LIST);
  });

  test('are always read by the refresh button', async () => {
    phone.jira.own()[0]!.timeSpentSeconds = 600;
    await phone.refresh(MONTH, true);
    expect(phone.total(MONTH)).toEqual(current(10, 1));
  });

  test('are read again after a relaunch if a row with some of their entries was lost', async () => {
    phone.jira.seed('PRJ-12', 45, '2026-02-10T09:00+08:00');
    await phone.refresh(MONTH);
    phone.device.rows.delete('work-hours/worklogs/2026-02');
    await phone.relaunch();
    await phone.refresh('2026-02');
    expect(phone.total('2026-02')).toEqual(current(45, 1));
  });
});
