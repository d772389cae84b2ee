import { identicalEntries } from '../../domain/totals';
import { LANGUAGE_CODES } from '../../i18n/languages';
import { html, json, refusal } from '../../stand-in/http';
import { BAD_GATEWAY, SIGN_ON_PAGE, type Fault } from '../../stand-in/standIn';
import { selectEntries, selectWorkInDoubt } from '../../state/periodSelectors';
import {
  asOf,
  COLLEAGUE,
  current,
  LIST,
  POST,
  SEARCH,
  startPhone,
  TODAY,
  type Phone,
} from '../../test-utils/phone';
import { flyTo } from '../../test-utils/zones';
import { dismissUnconfirmedWork, logWork } from '../writes/logWork';
import { chooseLanguage } from '../session/settings';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
  await phone.refresh();
});

const minutesInJira = () => phone.jira.own().map((worklog) => worklog.timeSpentSeconds / 60);
const bodies = () => phone.jira.sent(POST).map(({ body }) => JSON.parse(body!));
const inDoubt = () => selectWorkInDoubt(phone.state());
const loseReply = (as: Fault['as'] = 'reset') =>
  phone.jira.inject({ on: POST, as, afterSaving: true });

test('a log clears the time and start, and keeps the key, date and comment', async () => {
  await phone.log('1h30m', { date: '2026-03-18', startTime: '09:15', comment: ' Review ' });
  expect(bodies()).toEqual([
    { started: '2026-03-18T09:15:00.000+0800', timeSpentSeconds: 5400, comment: 'Review' },
  ]);
  expect(phone.state().draft).toEqual({
    issueKey: 'PRJ-12',
    timeText: '',
    date: '2026-03-18',
    startTime: null,
    comment: ' Review ',
  });
  expect(phone.state().toast).toEqual([
    { code: 'logged', issueKey: 'PRJ-12', seconds: 5400, day: '2026-03-18' },
  ]);
});

test.each([{ timeText: '25h' }, { issueKey: '12' }, { date: '2026-03-20' }])(
  '%j sends nothing',
  async (fault) => {
    await phone.log('1h', fault);
    expect(bodies()).toEqual([]);
  }
);

test('a form left open overnight logs on the new day', async () => {
  phone.type({ issueKey: 'PRJ-12', timeText: '1h' });
  jest.setSystemTime(new Date('2026-03-20T00:20:00+08:00'));
  await phone.tap();
  expect(bodies()[0].started).toBe('2026-03-20T00:00:00.000+0800');
  expect(phone.total('2026-03-20')).toEqual(current(60, 1));
});

test('in Berlin in summer time, a winter date is sent with the winter offset', async () => {
  flyTo('Europe/Berlin');
  jest.setSystemTime(new Date('2026-03-30T10:00:00+02:00'));
  await phone.log('1h', { date: '2026-03-27', startTime: '00:30' });
  expect(bodies()[0].started).toBe('2026-03-27T00:30:00.000+0100');
});

test('what is sent is the same in every language', async () => {
  const sent = new Set<string>();
  for (const language of LANGUAGE_CODES) {
    phone = await startPhone();
    await phone.run(chooseLanguage(language));
    await phone.log('1時間30分');
    sent.add(JSON.stringify(phone.jira.requests));
  }
  expect(sent.size).toBe(1);
});

test('unreachable, then reachable: the draft stays and nothing is sent until a tap', async () => {
  phone.jira.isReachable = false;
  await phone.log('30m');
  expect(phone.state().writes.logProblem).toEqual({ code: 'offline' });
  expect(phone.total()).toEqual(asOf(0, 0));

  phone.jira.isReachable = true;
  await phone.refresh();
  expect([minutesInJira(), phone.state().draft.timeText]).toEqual([[], '30m']);
  await phone.tap('retry');
  expect([minutesInJira(), phone.total()]).toEqual([[30], current(30, 1)]);
});

describe.each([
  ['a timeout', 'timeout'],
  ['a reset', 'reset'],
  ['a 502', BAD_GATEWAY],
  ['cut-off JSON', 'cutOff'],
  ['a sign-on page', SIGN_ON_PAGE],
  ['a redirect', html(302, '')],
] as const)('Jira saves 30m, then %s', (_, fault) => {
  test.each(['retry', 'submit'] as const)(
    '%s makes one entry and says that it was logged',
    async (tap) => {
      loseReply(fault);
      await phone.log('30m');
      expect([phone.toast(), inDoubt()?.issueKey]).toEqual([[], 'PRJ-12']);

      phone.type({ timeText: '0:30' });
      await phone.tap(tap);
      expect([minutesInJira(), bodies().length]).toEqual([[30], 1]);
      expect([phone.toast(), phone.state().draft.timeText, inDoubt()]).toEqual([
        ['foundLogged'],
        '',
        null,
      ]);
      expect(phone.total()).toEqual(current(30, 1));
    }
  );
});

test("a POST lost on the way is sent again with the first try's start", async () => {
  phone.jira.inject({ on: POST, as: 'timeout' });
  await phone.log('30m');
  jest.advanceTimersByTime(20 * 60_000);
  await phone.tap('retry');
  expect(minutesInJira()).toEqual([30]);
  expect(bodies()[1]).toEqual(bodies()[0]);
});

test('if the check fails, nothing is sent', async () => {
  loseReply();
  await phone.log('30m');
  phone.jira.inject({ on: LIST, as: BAD_GATEWAY, times: 2 });
  await phone.tap('retry');
  expect([bodies().length, inDoubt()?.issueKey]).toEqual([1, 'PRJ-12']);
});

test.each([
  ['submit', { timeText: '45m' }, [30, 45], ['foundLogged', 'logged']],
  ['submit', { comment: 'typo fixed' }, [30], ['foundLogged', 'formNotSent']],
  ['retry', { timeText: '45m' }, [30], ['foundLogged', 'formNotSent']],
] as const)('the lost entry is found, and %s follows %j', async (tap, change, minutes, toast) => {
  loseReply();
  await phone.log('30m');
  phone.type(change);
  await phone.tap(tap);
  expect([minutesInJira(), phone.toast()]).toEqual([minutes, toast]);
});

test.each([
  html(404, '404 page not found'),
  json(404, { message: 'no route' }),
  refusal(403, 'Denied'),
])("a proxy's $status during the check is not taken for a missing issue", async (as) => {
  loseReply();
  await phone.log('30m');
  const endOutage = phone.jira.inject({ on: /./, as, times: 99 });
  await phone.tap('retry');
  endOutage();
  await phone.tap('retry');
  expect([minutesInJira(), bodies().length]).toEqual([[30], 1]);
});

test("naming the lost entry's own date next morning does not double it", async () => {
  loseReply();
  await phone.log('2h');
  jest.setSystemTime(new Date('2026-03-20T09:00:00+08:00'));
  phone.type({ date: TODAY });
  await phone.tap();
  expect(minutesInJira()).toEqual([120]);
});

test('a refresh that finds the lost entry clears its time, although the comment was corrected', async () => {
  loseReply();
  await phone.log('2h');
  phone.type({ comment: 'typo fixed' });
  await phone.refresh();
  await phone.tap();
  expect(minutesInJira()).toEqual([120]);
});

test('dismissing the banner does not let the same form double the entry', async () => {
  loseReply();
  await phone.log('30m');
  phone.jira.isReachable = false;
  await phone.run(dismissUnconfirmedWork());
  phone.jira.isReachable = true;
  await phone.tap();
  expect([minutesInJira(), phone.toast()]).toEqual([[30], ['foundLogged']]);
  await phone.log('30m');
  expect(minutesInJira()).toEqual([30, 30]);
});

test('a dismissed entry is not doubled by a corrected comment either', async () => {
  loseReply();
  await phone.log('30m');
  await phone.run(dismissUnconfirmedWork());
  await phone.log('30m', { comment: 'typo fixed' });
  expect([minutesInJira(), phone.toast()]).toEqual([[30], ['foundLogged', 'formNotSent']]);
});

test('a lost entry on an unknown key does not hold up the corrected one', async () => {
  phone.jira.inject({ on: POST, as: 'reset' });
  await phone.log('30m', { issueKey: 'PRJ-999' });
  await phone.log('30m');
  expect(minutesInJira()).toEqual([30]);
});

describe('killed in mid-POST', () => {
  async function killAndRelaunch(afterSaving: boolean) {
    phone.jira.inject({ on: POST, as: 'timeout', afterSaving });
    phone.type({ issueKey: 'PRJ-12', timeText: '30m' });
    void phone.store.dispatch(logWork());
    await phone.pause();
    await phone.relaunch();
    expect([inDoubt()?.issueKey, phone.state().draft.timeText]).toEqual(['PRJ-12', '30m']);
    await phone.refresh();
  }

  test('a saved entry is found by the refresh', async () => {
    await killAndRelaunch(true);
    expect([inDoubt(), phone.toast(), phone.total()]).toEqual([
      null,
      ['foundLogged'],
      current(30, 1),
    ]);
  });

  test('an unsaved entry is never sent by itself, and can be dismissed', async () => {
    await killAndRelaunch(false);
    expect(inDoubt()).not.toBeNull();
    await phone.run(dismissUnconfirmedWork());
    expect([minutesInJira(), inDoubt(), phone.total()]).toEqual([[], null, current(0, 0)]);
  });
});

describe('an identical entry is not mistaken for the lost one', () => {
  const seed = (more = {}) => phone.jira.seed('PRJ-12', 30, `${TODAY}T09:00:00+08:00`, more);

  test.each([
    ['cached before the send', async () => seed() && phone.refresh()],
    ['created hours before', async () => seed({ created: Date.now() - 3 * 3_600_000 })],
    ["a colleague's", async () => seed({ author: COLLEAGUE })],
  ])('%s', async (_, arrange) => {
    await arrange();
    phone.jira.inject({ on: POST, as: 'reset' });
    await phone.log('30m', { startTime: '09:00' });
    await phone.tap('retry');
    expect([phone.jira.issue('PRJ-12').worklogs.length, phone.toast()]).toEqual([2, ['logged']]);
  });
});

test("the lost entry is found although Jira's clock is an hour behind", async () => {
  loseReply();
  await phone.log('30m');
  phone.jira.own()[0]!.created -= 3_600_000;
  await phone.tap('retry');
  expect(minutesInJira()).toEqual([30]);
});

test('a double tap on a slow reply makes one POST, and a time typed meanwhile stays', async () => {
  const release = phone.jira.inject({ on: POST, as: 'held' });
  phone.type({ issueKey: 'PRJ-12', timeText: '30m' });
  const taps = [phone.store.dispatch(logWork()), phone.store.dispatch(logWork())];
  await phone.pause();
  taps.push(phone.store.dispatch(logWork('retry')));
  phone.type({ timeText: '2h' });
  release();
  await Promise.all(taps);
  expect([minutesInJira(), phone.state().draft.timeText]).toEqual([[30], '2h']);
});

test('a save that lands after the check shows as two identical entries, and both stay', async () => {
  phone.jira.inject({ on: POST, as: 'timeout' });
  await phone.log('30m');
  await phone.tap('retry');
  await phone.jira.exchange(phone.jira.sent(POST)[0]!);
  await phone.refresh();
  expect(identicalEntries(selectEntries(phone.state(), TODAY)!)).toMatchObject([{ length: 2 }]);
  expect(minutesInJira()).toEqual([30, 30]);
});

test('201, then the refresh fails: a success, counted once', async () => {
  phone.jira.inject({ on: SEARCH, as: BAD_GATEWAY, times: 2 });
  await phone.log('30m');
  expect([phone.toast(), phone.state().writes.logProblem, phone.total()]).toEqual([
    ['logged'],
    null,
    asOf(30, 1),
  ]);
});

test.each([0, 1])(
  '201, then the index lags, with %i entries before: counted once',
  async (before) => {
    if (before) phone.jira.seed('PRJ-12', 10);
    phone.jira.lagIndex();
    phone.jira.requests.length = 0;
    await phone.log('30m');
    expect(phone.total()).toEqual(current(30 + before * 10, 1 + before));
    expect(phone.jira.requests).toHaveLength(3);
  }
);

test.each([
  ['a locked issue', () => (phone.jira.issue('PRJ-12').isLocked = true), 'refused', /non-editable/],
  [
    'no right',
    () => phone.jira.inject({ on: POST, as: refusal(403, 'No work for you') }),
    'forbidden',
    /No work/,
  ],
  ['an unknown key', () => (phone.jira.site.issues = []), 'notFound', /Does Not Exist/],
])("%s: Jira's reason shows and the draft stays", async (_, arrange, code, reason) => {
  arrange();
  await phone.log('30m');
  expect(phone.state().writes.logProblem).toEqual({ code, reason: expect.stringMatching(reason) });
  expect([phone.state().draft.timeText, inDoubt(), phone.total()]).toEqual([
    '30m',
    null,
    current(0, 0),
  ]);
});
