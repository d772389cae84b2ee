import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import times from 'lodash/times';

import { shiftMonth } from '../../domain/days';
import { selectSyncedIssues } from '../../state/issueSelectors';
import {
  asOf,
  COLLEAGUE,
  current,
  LIST,
  MONTH,
  POST,
  startPhone,
  TODAY,
  type Phone,
} from '../../test-utils/phone';
import { addFavoriteByKey } from '../issues/favorites';
import { chooseLanguage, clearCache, discardUnreadableRows } from '../session/settings';
import { signOut } from '../session/signIn';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
  await phone.run(chooseLanguage('ja'));
  await phone.run(addFavoriteByKey('PRJ-7'));
  await phone.log('30m');
  await phone.refresh(MONTH);
});

const kept = () => [
  phone.state().preferences.language,
  phone.state().favorites.map(({ id }) => phone.state().titles[id]!.key),
];
const row = (name: string) => phone.device.rows.get(`work-hours/${name}`);
const setRow = (name: string, text: string) => phone.device.rows.set(`work-hours/${name}`, text);
const fixture = (name: string) => JSON.parse(readFileSync(join(__dirname, name), 'utf8'));

async function launchFrom({ rows, secret }: any) {
  phone.device.rows = new Map(
    Object.entries(rows).map(([name, data]) => [name, JSON.stringify(data)])
  );
  phone.device.secret = secret;
  phone.jira.isReachable = false;
  await phone.relaunch();
}

async function launchWithout(name: string) {
  phone.device.unreadableRow = `work-hours/${name}`;
  await phone.relaunch();
  phone.device.unreadableRow = null;
}

async function loseReply() {
  phone.jira.inject({ on: POST, as: 'reset', afterSaving: true });
  phone.jira.inject({ on: /^GET \/issue/, as: 'reset', times: 2 });
  await phone.log('15m');
}

test('a relaunch has all that was stored, before any request', async () => {
  const { titles, favorites, issues, preferences } = phone.state();
  phone.jira.requests.length = 0;
  await phone.relaunch();
  expect(phone.state()).toMatchObject({ titles, favorites, issues, preferences });
  expect([phone.total(), phone.jira.requests]).toEqual([asOf(30, 1), []]);
});

describe.each(['storedFormat1.json', 'storedFormat2.json', 'storedFormat3.json'])('%s', (name) => {
  function expectWhole() {
    const state = phone.state();
    expect([
      state.session.status,
      state.session.unreadableRows,
      ...kept(),
      phone.total(MONTH),
      phone.total(TODAY),
    ]).toEqual(['signedIn', [], 'ja', ['PRJ-7'], asOf(30, 1), asOf(30, 1)]);
    expect(phone.cards().map(({ write }) => write)).toMatchObject([
      {
        issueKey: 'PRJ-12',
        work: { started: Date.parse('2026-03-19T13:50+08:00'), timeSpentSeconds: 900, comment: '' },
      },
      { draft: { parentKey: 'PRJ-7', summary: 'Notes', assignee: 'demo.user' } },
    ]);
    expect([state.titles['20000']!.summary, state.preferences.lastMonthViewed]).toEqual([
      'Payment API',
      MONTH,
    ]);
    expect(selectSyncedIssues(state)).toMatchObject([
      { key: 'PRJ-7', summary: 'Code review', status: 'Open' },
    ]);
    expect(state.worklogs.deletedIds).toEqual(['19999']);
  }

  test('opens whole offline, and again after it has been saved', async () => {
    await launchFrom(fixture(name));
    expectWhole();
    await phone.run(chooseLanguage(null));
    await phone.run(chooseLanguage('ja'));
    expect(new Set([...phone.device.rows.values()].map((text) => JSON.parse(text).format))).toEqual(
      new Set([3])
    );
    await phone.relaunch();
    expectWhole();
  });

  test('has a pending entry that is found in Jira, and a sub-task that Retry makes', async () => {
    await launchFrom(fixture(name));
    phone.jira.isReachable = true;
    phone.jira.seed('PRJ-12', 15, '2026-03-19T13:50+08:00');
    await phone.refresh();
    expect([phone.statuses(), phone.total()]).toEqual([['saved', 'notSaved'], current(45, 2)]);
    await phone.retry(1);
    expect(phone.jira.issue('PRJ-13').summary).toBe('Notes');
  });
});

describe('a record of format 2', () => {
  const START = Date.parse('2026-03-19T13:50+08:00');
  async function launchWith(change: (entry: object) => object) {
    const stored = fixture('storedFormat2.json');
    const [entry] = stored.rows['work-hours/worklogs/2026-03'].data.worklogs;
    Object.assign(stored.rows['work-hours/pending/a'].data, change(entry));
    delete stored.rows['work-hours/pending/b'];
    await launchFrom(stored);
    phone.jira.isReachable = true;
    phone.jira.own()[0]!.started = entry.started;
  }
  const changing = (kind: string, more: object) => (entry: object) => ({
    write: { kind, issueKey: 'PRJ-12', entry, ...more },
    tries: [kind],
  });

  test.each([
    [
      'edit',
      { edit: { startTime: '10:00', comment: 'New' } },
      [{ started: Date.parse('2026-03-19T10:00+08:00'), comment: 'New' }],
      'Payment API',
    ],
    ['delete', {}, [], 'Payment API'],
    ['summary', { issueId: '20000', summary: 'Renamed' }, [{}], 'Renamed'],
  ])('of the kind %s is sent by Retry', async (kind, more, worklogs, summary) => {
    await launchWith(changing(kind, more));
    expect(phone.statuses()).toEqual(['notConfirmed']);
    await phone.retry();
    expect([phone.jira.issue('PRJ-12'), phone.cards()]).toMatchObject([{ worklogs, summary }, []]);
  });

  test('that was sent with two starts has one card, and is looked for under both', async () => {
    await launchWith(() => ({ tries: [`${START - 3_600_000} 900`, `${START} 900`] }));
    await phone.run(chooseLanguage('en'));
    await phone.relaunch();
    expect(phone.statuses()).toEqual(['notConfirmed']);
    phone.jira.seed('PRJ-12', 15, '2026-03-19T12:50+08:00');
    phone.jira.requests.length = 0;
    await phone.retry();
    expect([phone.question(), phone.jira.sent(POST)]).toEqual(['inJira', []]);
  });
});

test("format 1's slice of a busy issue is remembered as busy, and is not taken for its whole list", async () => {
  const stored = fixture('storedFormat1.json');
  delete stored.rows['work-hours/unconfirmed'];
  stored.rows['work-hours/worklogs/2026-03'].data.reads[MONTH].longLists['20000'].total = 102;
  await launchFrom(stored);
  phone.jira.isReachable = true;
  phone.jira.seed('PRJ-12', 60, '2026-01-12T09:00+08:00');
  phone.jira.crowd('PRJ-12', 100);
  await phone.refresh('2026-01');
  expect([phone.total('2026-01'), phone.jira.sent(LIST).length]).toEqual([current(60, 1), 1]);
});

test('a format 1 row that is unreadable on the first launch migrates on the next', async () => {
  phone.device.unreadableRow = 'work-hours/unconfirmed';
  await launchFrom(fixture('storedFormat1.json'));
  await phone.run(chooseLanguage('en'));
  phone.device.unreadableRow = null;
  await phone.relaunch();
  expect(phone.statuses()).toEqual(['notConfirmed', 'notConfirmed']);
});

describe.each([
  '{"format":2,"da',
  '{"format":2,"data":{"worklogs":[{"id":7}]}}',
  '{"format":1,"data":7}',
  'null',
])('damaged as %s', (damage) => {
  test.each(['worklogs/2026-03', 'issues', 'lists', 'pending/x'])(
    'the %s row costs nothing else',
    async (name) => {
      setRow(name, damage);
      await phone.relaunch();
      expect([null, 30]).toContain(phone.total()?.minutes ?? null);
      await phone.log('15m');
      await phone.relaunch();
      expect([...kept(), phone.total()]).toEqual(['ja', ['PRJ-7'], asOf(45, 2)]);
      expect(row(name) === damage).toBe(name === 'pending/x');
    }
  );
});

describe('favorites that could not be read', () => {
  test('are not replaced by a new one', async () => {
    await launchWithout('favorites');
    await phone.run(addFavoriteByKey('PRJ-12'));
    expect(phone.toast()).toBe('favoritesUnreadable');
    await phone.log('15m');
    await phone.relaunch();
    expect(kept()).toEqual(['ja', ['PRJ-7']]);
  });

  test('can be given up, and a new list begun', async () => {
    setRow('favorites', '{');
    await phone.relaunch();
    await phone.run(discardUnreadableRows());
    await phone.run(addFavoriteByKey('PRJ-12'));
    await phone.relaunch();
    expect([...kept(), phone.state().session.unreadableRows]).toEqual(['ja', ['PRJ-12'], []]);
  });

  test('go at sign-out', async () => {
    await launchWithout('favorites');
    await phone.run(signOut());
    expect([...phone.device.rows.keys()]).toEqual(['work-hours/preferences']);
  });
});

describe('with the connection unreadable', () => {
  beforeEach(async () => {
    await loseReply();
    await launchWithout('connection');
  });

  test('nothing is shown, and nothing is lost by the next launch', async () => {
    expect([phone.state().session.status, ...kept(), phone.cards()]).toEqual([
      'signedOut',
      'ja',
      [],
      [],
    ]);
    await phone.run(chooseLanguage('en'));
    await phone.relaunch();
    expect([phone.state().session.status, ...kept(), phone.statuses(), phone.total()]).toEqual([
      'signedIn',
      'en',
      ['PRJ-7'],
      ['notConfirmed'],
      asOf(30, 1),
    ]);
  });

  test("the next account does not see the last one's data", async () => {
    phone.jira.site.tokens = { second: COLLEAGUE.name };
    await phone.signIn('second');
    await phone.relaunch();
    expect([phone.state().session.status, ...kept(), phone.cards(), phone.total()]).toEqual([
      'signedIn',
      'ja',
      [],
      [],
      null,
    ]);
  });
});

test('if storage cannot even be listed, the token and every row stay', async () => {
  const { rows } = phone.device;
  const keys = jest.spyOn(rows, 'keys').mockImplementation(() => {
    throw new Error('no storage');
  });
  await phone.relaunch();
  keys.mockRestore();
  await phone.run(chooseLanguage('en'));
  expect(phone.toast()).toBe('languageNotSaved');
  await phone.relaunch();
  expect([phone.state().session.status, ...kept()]).toEqual(['signedIn', 'ja', ['PRJ-7']]);
});

test("a newer version's rows are left as they are", async () => {
  const newer = '{"format":4,"data":"from tomorrow"}';
  const names = ['preferences', 'favorites', 'worklogs/2026-03', 'timers'];
  names.forEach((name) => setRow(name, newer));
  await phone.relaunch();
  await phone.run(chooseLanguage('en'));
  await phone.run(addFavoriteByKey('PRJ-12'));
  await phone.log('15m');
  expect(names.map(row)).toEqual(names.map(() => newer));
  expect(phone.state().session.unreadableRows).toContainEqual({
    name: 'preferences',
    isFromNewerVersion: true,
  });
});

test('when storage is full, caches make room for the record of a write', async () => {
  phone.device.capacity = phone.device.usedCapacity();
  await loseReply();
  await phone.relaunch();
  await phone.retry();
  await phone.refresh();
  expect([...kept(), phone.total()]).toEqual(['ja', ['PRJ-7'], current(45, 2)]);
});

test('today and this month outlast any number of other months, however large', async () => {
  for (const month of times(70, (index) => shiftMonth(MONTH, -index - 1))) {
    if (month > '2025-10')
      times(10, () =>
        phone.jira.seed('OLD-1', 10, `${month}-10T09:00Z`, { comment: '字'.repeat(30_000) })
      );
    jest.advanceTimersByTime(1000);
    await phone.refresh(month);
  }
  await phone.relaunch();
  expect([phone.total(TODAY), phone.total(MONTH), phone.total('2020-05')]).toEqual([
    asOf(30, 1),
    asOf(30, 1),
    asOf(0, 0),
  ]);
  expect(phone.total('2026-02')).toBeNull();
});

test('caches stop short of 3 MB, and a month that is left out has no total', async () => {
  const months = times(4, (index) => shiftMonth(MONTH, index - 4));
  for (const month of months) {
    times(10, () =>
      phone.jira.seed('OLD-1', 10, `${month}-10T09:00Z`, { comment: '字'.repeat(30_000) })
    );
    jest.advanceTimersByTime(1000);
    await phone.refresh(month);
  }
  await phone.relaunch();
  expect(months.map((month) => phone.total(month)?.minutes)).toEqual([undefined, 100, 100, 100]);
});

test('a month too large for a row is shown but not stored', async () => {
  times(12, () => phone.jira.seed('PRJ-7', 10, undefined, { comment: '字'.repeat(30_000) }));
  await phone.refresh(MONTH);
  expect(phone.total(MONTH)).toEqual(current(150, 13));
  await phone.relaunch();
  expect(phone.total(MONTH)).toBeNull();
});

test("an entry at a month's edge is stored with both months, and counted once", async () => {
  phone.jira.seed('PRJ-7', 10, '2026-03-01T00:30+08:00');
  await phone.refresh(MONTH);
  await phone.relaunch();
  expect(phone.total(MONTH)).toEqual(asOf(40, 2));
  phone.device.rows.delete('work-hours/worklogs/2026-02');
  await phone.relaunch();
  expect(phone.total(MONTH)).toEqual(asOf(40, 2));
});

test('Clear cache empties the synced issues only', async () => {
  await phone.run(clearCache());
  await phone.relaunch();
  expect([phone.state().issues, ...kept(), phone.total()]).toEqual([
    [],
    'ja',
    ['PRJ-7'],
    asOf(30, 1),
  ]);
});
