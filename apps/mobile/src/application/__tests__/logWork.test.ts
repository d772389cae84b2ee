import { LANGUAGE_CODES } from '../../i18n/languages';
import { html, json, refusal } from '../../stand-in/http';
import { BAD_GATEWAY, SIGN_ON_PAGE, type Fault } from '../../stand-in/standIn';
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
import { submitDraft } from '../../test-utils/submitDraft';
import { flyTo } from '../../test-utils/zones';
import { loadIssueTitle } from '../issues/loadIssue';
import { undoLog } from '../logForm/logDraft';
import { chooseLanguage } from '../session/settings';
import { loadPeriod } from '../totals/loadPeriod';
import { removeCopy, retryPending } from '../writes/submitWrite';

const ISSUE = /^GET \/issue/;
const NEXT_MORNING = '2026-03-20T09:00:00+08:00';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
  await phone.refresh();
});

const minutesInJira = () => phone.jira.own().map((worklog) => worklog.timeSpentSeconds / 60);
const bodies = () => phone.jira.sent(POST).map(({ body }) => JSON.parse(body!));
const typedTime = () => phone.state().draft.time;

/** Logs an entry whose reply is lost, and which cannot be checked until the next tap. */
async function lose(time: string, { saved = true, as = 'reset' as Fault['as'], ...more } = {}) {
  const endOutage = phone.jira.inject({ on: ISSUE, as: 'reset', times: 99 });
  phone.jira.inject({ on: POST, as, afterSaving: saved });
  await phone.log(time, more);
  endOutage();
}

/** The first POST reaches Jira only now. */
const landFirstTry = () => phone.jira.exchange(phone.jira.sent(POST)[0]!);

describe('a submit that goes well', () => {
  test('clears the time and start, and keeps the key, date and comment', async () => {
    await phone.log('1h30m', { date: '2026-03-18', startTime: '09:15', comment: ' Review ' });
    expect(bodies()).toEqual([
      { started: '2026-03-18T09:15:00.000+0800', timeSpentSeconds: 5400, comment: 'Review' },
    ]);
    expect(phone.state().draft).toMatchObject({
      issueKey: 'PRJ-12',
      time: '',
      date: '2026-03-18',
      startTime: null,
      comment: ' Review ',
    });
    expect([phone.toast(), phone.cards(), phone.total('2026-03-18')]).toEqual([
      'logged',
      [],
      current(90, 1),
    ]);
    expect([...phone.device.rows.keys()].join()).not.toContain('pending');
  });

  test('sends its POST first, and the new total has a frame before the refresh', async () => {
    phone.jira.requests.length = 0;
    phone.jira.inject({ on: SEARCH, as: 'timeout' });
    phone.type({ issueKey: 'PRJ-12', time: '30m' });
    const seen = () => [phone.jira.requests.map(({ method }) => method), phone.total()];
    await phone.start(submitDraft(), 16);
    expect(seen()).toEqual([['POST'], current(30, 1)]);
    await jest.advanceTimersByTimeAsync(100);
    expect(seen()).toEqual([['POST', 'GET'], current(30, 1)]);
  });

  test('logs on the new day if the form was left open overnight', async () => {
    phone.type({ issueKey: 'PRJ-12', time: '1h' });
    jest.setSystemTime(new Date('2026-03-20T00:20:00+08:00'));
    await phone.tap();
    expect(bodies()[0].started).toBe('2026-03-20T00:00:00.000+0800');
    expect(phone.total('2026-03-20')).toEqual(current(60, 1));
  });

  test('in Berlin in summer time, sends a winter date with the winter offset', async () => {
    flyTo('Europe/Berlin');
    phone.returnAt('2026-03-30T10:00:00+02:00');
    await phone.log('1h', { date: '2026-03-27', startTime: '00:30' });
    expect(bodies()[0].started).toBe('2026-03-27T00:30:00.000+0100');
  });

  test('sends the same in every language', async () => {
    const sent = new Set<string>();
    for (const language of LANGUAGE_CODES) {
      phone = await startPhone();
      await phone.run(chooseLanguage(language));
      await phone.log('1時間30分');
      sent.add(JSON.stringify(phone.jira.requests));
    }
    expect(sent.size).toBe(1);
  });

  test('can be repeated exactly, with no question and no warning', async () => {
    await phone.log('15m');
    await phone.log('15m');
    expect([minutesInJira(), phone.cards()]).toEqual([[15, 15], []]);
  });

  test('is sent once for a double tap, also when that try fails', async () => {
    phone.jira.inject({ on: POST, as: 'reset' });
    phone.type({ issueKey: 'PRJ-12', time: '30m' });
    void phone.store.dispatch(submitDraft());
    await phone.tap();
    expect(bodies()).toHaveLength(1);
  });

  test('is a success although the refresh fails', async () => {
    phone.jira.inject({ on: SEARCH, as: BAD_GATEWAY, times: 2 });
    await phone.log('30m');
    expect([phone.toast(), phone.cards(), phone.total()]).toEqual(['logged', [], asOf(30, 1)]);
  });

  test.each([0, 1])('counts once while the index lags, with %i entries before', async (before) => {
    if (before) phone.jira.seed('PRJ-12', 10);
    phone.jira.lagIndex();
    phone.jira.requests.length = 0;
    await phone.log('30m');
    expect(phone.total()).toEqual(current(30 + before * 10, 1 + before));
    expect(phone.jira.requests).toHaveLength(3);
  });
});

test.each([{ time: '25h' }, { issueKey: '12' }, { date: '2026-03-20' }])(
  '%j sends nothing',
  async (fault) => {
    await phone.log('1h', fault);
    expect(bodies()).toEqual([]);
  }
);

test.each([
  ['a locked issue', () => (phone.jira.issue('PRJ-12').isLocked = true), 'refused', /non-editable/],
  [
    'no right',
    () => phone.jira.inject({ on: POST, as: refusal(403, 'No work') }),
    'forbidden',
    /No work/,
  ],
  ['an unknown key', () => (phone.jira.site.issues = []), 'notFound', /Does Not Exist/],
  [
    'a rate limit',
    () => phone.jira.inject({ on: POST, as: json(429, { message: 'Slow' }) }),
    'rateLimited',
    /Slow/,
  ],
])(
  "%s is not logged, keeps the form, and has Jira's reason also after a relaunch",
  async (_, arrange, code, reason) => {
    arrange();
    await phone.log('30m');
    expect([typedTime(), phone.statuses(), phone.total()]).toEqual([
      '30m',
      ['notSaved'],
      current(0, 0),
    ]);
    await phone.relaunch();
    await phone.refresh();
    expect(phone.problems()).toEqual([{ code, reason: expect.stringMatching(reason) }]);
  }
);

describe('a write is blocked, and is not sent by itself later,', () => {
  test.each([
    ['after a failure', () => phone.refresh('2026-02')],
    ['after a return to the app', () => phone.returnAt('2026-03-19T14:06+08:00')],
  ])('%s while Jira is silent', async (_, arrange) => {
    phone.jira.isReachable = false;
    await arrange();
    await phone.log('30m');
    expect(phone.problems()).toEqual([{ code: 'offline' }]);
    phone.jira.isReachable = true;
    await phone.refresh();
    expect([bodies(), phone.statuses(), phone.problems(), typedTime()]).toEqual([
      [],
      ['notSaved'],
      [null],
      '30m',
    ]);
  });

  test('if its record cannot be stored', async () => {
    phone.device.capacity = 0;
    await phone.log('30m');
    expect([bodies(), phone.statuses(), phone.problems()]).toEqual([
      [],
      ['notSaved'],
      [{ code: 'storageFailed' }],
    ]);
  });
});

test('the record is in storage before the request leaves', async () => {
  phone.device.writeMs = 1000;
  phone.jira.inject({ on: POST, as: 'timeout', afterSaving: true });
  phone.type({ issueKey: 'PRJ-12', time: '30m' });
  await phone.start(submitDraft(), 999);
  expect(bodies()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1001);
  await phone.relaunch();
  expect([minutesInJira(), phone.statuses(), typedTime()]).toEqual([[30], ['notConfirmed'], '']);
  await phone.refresh();
  expect([phone.statuses(), typedTime(), phone.total()]).toEqual([['saved'], '', current(30, 1)]);
});

describe.each([
  ['a timeout', 'timeout'],
  ['a reset', 'reset'],
  ['a 502', BAD_GATEWAY],
  ['cut-off JSON', 'cutOff'],
  ['a sign-on page', SIGN_ON_PAGE],
  ['a redirect', html(302, '')],
] as const)('Jira saves 30m, then %s', (_, as) => {
  test('the app finds that out by itself', async () => {
    phone.jira.inject({ on: POST, as, afterSaving: true });
    await phone.log('30m');
    expect([phone.statuses(), typedTime(), phone.total()]).toEqual([['saved'], '', current(30, 1)]);
  });

  test('Retry finds it, and sends nothing', async () => {
    await lose('30m', { as });
    expect([phone.statuses(), typedTime(), phone.total()]).toEqual([
      ['notConfirmed'],
      '30m',
      asOf(0, 0),
    ]);
    await phone.retry();
    expect([bodies().length, phone.statuses(), typedTime()]).toEqual([1, ['saved'], '']);
  });

  test('the tied form does as Retry does, also after its key is tidied', async () => {
    await lose('30m', { as, issueKey: 'prj 12' });
    phone.type({ issueKey: 'PRJ-12' });
    await phone.tap();
    expect([bodies().length, phone.statuses(), phone.question(), typedTime()]).toEqual([
      1,
      ['saved'],
      undefined,
      '',
    ]);
  });
});

describe('a submit beside a card of its issue and day', () => {
  test('sends nothing if that entry cannot be checked', async () => {
    phone.jira.crowd('PRJ-12');
    await lose('30m');
    phone.jira.inject({ on: LIST, as: BAD_GATEWAY, times: 2 });
    await phone.log('45m');
    expect([bodies().length, phone.statuses(), phone.problems()[1]]).toEqual([
      1,
      ['notConfirmed', 'notSaved'],
      { code: 'serverError' },
    ]);
  });

  test.each([{ time: '45m' }, { time: '0:30' }, { comment: 'typo fixed' }, { startTime: '08:00' }])(
    'asks before %j is added to one that is in Jira',
    async (change) => {
      await lose('30m');
      phone.type(change);
      await phone.tap();
      expect([phone.question(), bodies().length]).toEqual(['saved', 1]);
    }
  );

  test('adds another after a yes, and closes the card', async () => {
    await lose('30m');
    await phone.log('45m');
    await phone.answer('both');
    expect([minutesInJira(), phone.cards()]).toEqual([[30, 45], []]);
  });

  test('asks if Jira will not list the worklogs, and Retry does not send', async () => {
    phone.jira.site.projects.PRJ!.hidesWorklogs = true;
    await lose('30m');
    await phone.retry();
    expect([phone.statuses(), phone.total()]).toEqual([['cannotTell'], asOf(0, 0)]);
    await phone.tap();
    expect([phone.question(), bodies().length]).toEqual(['cannotTell', 1]);
    await phone.answer('cancel');
    await phone.discard();
    await phone.tap();
    expect(bodies()).toHaveLength(2);
  });

  test.each([
    ['replace', [45], [], ''],
    ['both', [45], ['notSaved'], ''],
    ['cancel', [], ['notSaved'], '45m'],
  ] as const)('that is not logged asks, and the answer is %s', async (answer, ...expected) => {
    await lose('30m', { saved: false });
    await phone.log('45m');
    expect([phone.question(), minutesInJira()]).toEqual(['notSaved', []]);
    await phone.answer(answer);
    expect([minutesInJira(), phone.statuses(), typedTime()]).toEqual(expected);
  });

  test('asks again if the one to replace reaches Jira while the question is open', async () => {
    await lose('30m', { saved: false });
    await phone.log('45m');
    await landFirstTry();
    await phone.answer('replace');
    expect([phone.question(), minutesInJira()]).toEqual(['saved', [30]]);
  });

  test('asks about each of several cards once, also if it then fails', async () => {
    phone.jira.isReachable = false;
    await phone.log('10m');
    await phone.log('20m');
    phone.jira.isReachable = true;
    await phone.log('45m');
    await phone.answer('both');
    phone.jira.inject({ on: POST, as: refusal(429) });
    await phone.answer('replace');
    await phone.tap();
    expect([minutesInJira(), phone.cards()]).toMatchObject([
      [45],
      [{ write: { work: { timeSpentSeconds: 600 } } }],
    ]);
  });

  test('keeps the card when the tied form is refused', async () => {
    await lose('30m', { saved: false });
    phone.jira.issue('PRJ-12').isLocked = true;
    await phone.tap();
    expect([phone.statuses(), phone.problems()]).toMatchObject([
      ['notSaved'],
      [{ code: 'refused' }],
    ]);
  });
});

describe('Retry of an entry of 30m from 09:00', () => {
  beforeEach(async () => {
    phone.jira.seed('PRJ-12', 30, `${TODAY}T07:00+08:00`);
    await phone.refresh();
    await lose('30m', { saved: false, startTime: '09:00' });
  });

  test.each([
    ['its length', 'PRJ-12', 30, `${TODAY}T11:00`, 'inJira'],
    ['its start', 'PRJ-12', 35, `${TODAY}T09:00`, 'inJira'],
    ['neither', 'PRJ-12', 35, `${TODAY}T11:00`, undefined],
    ['both, on another issue', 'PRJ-7', 30, `${TODAY}T09:00`, undefined],
    ['its length, on another day', 'PRJ-12', 30, '2026-03-18T09:00', undefined],
  ])('after Jira has gained one with %s', async (_, key, minutes, started, question) => {
    phone.jira.seed(key, minutes, `${started}+08:00`);
    await phone.retry();
    expect([phone.question(), bodies().length]).toEqual([question, question ? 1 : 2]);
  });

  test.each([
    ['both', 3, []],
    ['cancel', 2, ['notSaved']],
  ] as const)('is asked about, and the answer is %s', async (answer, ...expected) => {
    phone.jira.seed('PRJ-12', 30, `${TODAY}T11:00+08:00`);
    await phone.retry();
    await phone.answer(answer);
    expect([minutesInJira().length, phone.statuses()]).toEqual(expected);
  });

  test.each([
    [{ comment: 'Typed since' }, ['saved']],
    [{ time: '45m' }, []],
    [{ issueKey: 'PRJ-7' }, []],
    [{ date: '2026-03-18' }, []],
  ])(
    'with the form changed by %j, sends the record and leaves the cards %j',
    async (change, statuses) => {
      phone.type(change);
      await phone.retry();
      expect([bodies()[1], phone.statuses()]).toEqual([bodies()[0], statuses]);
      expect(typedTime()).not.toBe('');
    }
  );
});

test.each([
  ['issue', { issueKey: 'PRJ-7' }],
  ['day', { date: '2026-03-18' }],
])('a pending entry does not hold up another %s, and is not replaced by it', async (_, other) => {
  phone.jira.crowd('PRJ-12');
  await lose('30m', { saved: false });
  phone.jira.inject({ on: LIST, as: BAD_GATEWAY, times: 99 });
  await phone.log('30m', other);
  expect(minutesInJira()).toEqual([30]);
  expect(phone.cards()).toMatchObject([{ write: { issueKey: 'PRJ-12' }, saved: [] }]);
});

test('VPN off, two entries, VPN on: Retry sends the one that it names', async () => {
  phone.jira.isReachable = false;
  await phone.log('2h');
  await phone.log('30m', { issueKey: 'PRJ-7' });
  phone.jira.isReachable = true;
  await phone.retry();
  expect([phone.jira.issue('PRJ-12').worklogs.length, minutesInJira(), typedTime()]).toEqual([
    1,
    [120],
    '30m',
  ]);
});

test("a lost entry that was closed does not swallow the next morning's", async () => {
  await lose('15m');
  await phone.refresh();
  await phone.discard();
  phone.returnAt(NEXT_MORNING);
  await phone.log('15m');
  expect([minutesInJira(), phone.total()]).toEqual([[15, 15], current(15, 1)]);
});

test('lose A, log B, log A again: a question', async () => {
  await lose('15m');
  const endOutage = phone.jira.inject({ on: /^GET \/issue\/PRJ-12/, as: 'reset', times: 99 });
  await phone.log('30m', { issueKey: 'PRJ-7' });
  endOutage();
  await phone.log('15m');
  expect([phone.question(), minutesInJira()]).toEqual(['saved', [15, 30]]);
});

test('a discarded entry that Jira saves late is told, and is asked about', async () => {
  phone.jira.inject({ on: POST, as: 'reset' });
  await phone.log('15m');
  await phone.discard();
  expect([phone.cards(), typedTime()]).toEqual([[], '']);
  await landFirstTry();
  await phone.log('15m');
  expect([phone.question(), phone.statuses()]).toEqual(['saved', ['saved']]);
});

describe.each([
  ['left the phone', () => phone.refresh()],
  ['was blocked', () => undefined],
])('an entry of 18:00 that %s', (_, arrange) => {
  beforeEach(async () => {
    phone.returnAt('2026-03-19T18:00+08:00');
    await arrange();
    phone.jira.isReachable = false;
    await phone.log('2h', { comment: 'Review' });
    phone.jira.isReachable = true;
  });
  const SENT = [
    { started: `${TODAY}T16:00:00.000+0800`, timeSpentSeconds: 7200, comment: 'Review' },
  ];

  test('keeps its start when the tied form is sent an hour later', async () => {
    phone.returnAt('2026-03-19T19:00+08:00');
    await phone.tap();
    expect([bodies(), phone.cards()]).toEqual([SENT, []]);
  });

  test.each([true, false])(
    'is on its card alone next morning (relaunched: %s)',
    async (isRelaunched) => {
      if (isRelaunched) await phone.relaunch();
      phone.returnAt(NEXT_MORNING);
      expect(phone.state().draft).toMatchObject({ time: '', date: null, comment: '' });
      await phone.retry();
      expect([bodies(), phone.cards()]).toEqual([SENT, []]);
    }
  );
});

describe('Jira takes 19 seconds to save', () => {
  beforeEach(async () => {
    phone.jira.inject({ on: POST, as: 'late', savesAfterMs: 19_000 });
    phone.type({ issueKey: 'PRJ-12', time: '30m', startTime: '09:00' });
    await phone.start(submitDraft(), 14_999);
    expect([phone.cards(), phone.total()]).toEqual([[], current(0, 0)]);
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.cards()).toMatchObject([{ problem: { code: 'offline' } }]);
  });

  test.each([
    ['Retry', () => retryPending(phone.cards()[0]!.id)],
    ['a submit', () => submitDraft()],
  ])('%s at 15 seconds checks, waits, and sends nothing', async (_, tap) => {
    await phone.start(tap());
    expect([
      phone.jira.sent(ISSUE).length > 0,
      Object.values(phone.state().writes.attempts),
    ]).toEqual([true, [{ isFirst: false, isWaiting: true }]]);
    await jest.runAllTimersAsync();
    expect([bodies().length, minutesInJira(), phone.cards(), typedTime()]).toEqual([
      1,
      [30],
      [],
      '',
    ]);
  });

  test('a refresh meanwhile does not call it not logged', async () => {
    await phone.start(loadPeriod(TODAY));
    expect(phone.statuses()).toEqual(['notConfirmed']);
  });

  test('Retry gets 429, and Retry again', async () => {
    const endLimit = phone.jira.inject({
      on: /./,
      as: { ...refusal(429), headers: { 'retry-after': '60' } },
      times: 99,
    });
    await phone.start(retryPending(phone.cards()[0]!.id));
    expect(phone.cards()).toMatchObject([{ problem: { code: 'rateLimited' } }]);
    endLimit();
    await phone.retry();
    expect(minutesInJira()).toEqual([30]);
  });

  test('the late answer leaves the next entry alone', async () => {
    phone.type({ time: '2h' });
    await jest.runAllTimersAsync();
    expect([phone.toast(), phone.state().draft]).toMatchObject([
      'logged',
      { time: '2h', startTime: '09:00' },
    ]);
  });
});

test('Retry waits for a request that never answers, for a minute in all, and then sends', async () => {
  phone.jira.inject({ on: POST, as: 'timeout' });
  phone.type({ issueKey: 'PRJ-12', time: '30m' });
  await phone.start(submitDraft(), 15_000);
  await phone.start(retryPending(phone.cards()[0]!.id), 44_999);
  expect(bodies()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect([minutesInJira(), bodies()[1]]).toEqual([[30], bodies()[0]]);
});

test('a check that began before the request ended does not call it not logged', async () => {
  phone.jira.inject({ on: POST, as: 'timeout', savesAfterMs: 59_000 });
  phone.type({ issueKey: 'PRJ-12', time: '30m' });
  await phone.start(submitDraft(), 58_000);
  const release = phone.jira.inject({ on: ISSUE, as: 'held' });
  await phone.start(loadPeriod(TODAY));
  phone.jira.isReachable = false;
  await jest.advanceTimersByTimeAsync(3000);
  release();
  await phone.pause();
  expect(phone.statuses()).toEqual(['notConfirmed']);
});

test('an entry that a check finds while its request hangs is logged after all', async () => {
  phone.jira.inject({ on: POST, as: 'timeout', afterSaving: true });
  phone.type({ issueKey: 'PRJ-12', time: '30m' });
  await phone.start(submitDraft(), 15_000);
  await phone.retry();
  expect([phone.cards(), bodies().length]).toMatchObject([[{ saved: [{}], problem: null }], 1]);
});

test.each([
  ["the phone's clock is two hours fast", () => (phone.jira.own()[0]!.created -= 7_200_000)],
  ['its comment was edited in Jira', () => (phone.jira.own()[0]!.comment = 'Edited')],
])('the lost entry is found although %s', async (_, arrange) => {
  await lose('30m');
  arrange();
  await phone.retry();
  expect(minutesInJira()).toEqual([30]);
});

describe('another entry is not mistaken for the lost one', () => {
  const seed = (minutes: number, time: string, more = {}) =>
    phone.jira.seed('PRJ-12', minutes, `${TODAY}T${time}+08:00`, more);

  test.each([
    ['an identical one that was cached', async () => seed(30, '09:00') && phone.refresh()],
    [
      'an identical one on a day not read since',
      () => seed(30, '09:00') && phone.returnAt(NEXT_MORNING),
    ],
    ["a colleague's", () => seed(30, '09:00', { author: COLLEAGUE })],
    ['one with another start', () => seed(30, '09:01')],
    ['one with another length', () => seed(31, '09:00')],
  ])('%s', async (_, arrange) => {
    await arrange();
    await phone.refresh('2026-01');
    phone.jira.inject({ on: POST, as: 'reset' });
    await phone.log('30m', { date: TODAY, startTime: '09:00' });
    expect([phone.jira.issue('PRJ-12').worklogs.length, phone.statuses()]).toEqual([
      1,
      ['notSaved'],
    ]);
  });
});

test.each([
  html(404, '404 page not found'),
  json(404, { message: 'no route' }),
  refusal(403, 'Denied'),
])("a proxy's $status during the check is not taken for a missing issue", async (as) => {
  await lose('30m');
  const endOutage = phone.jira.inject({ on: /./, as, times: 99 });
  await phone.refresh();
  expect(phone.statuses()).toEqual(['notConfirmed']);
  endOutage();
  await phone.retry();
  expect(bodies()).toHaveLength(1);
});

test('a lost entry on an unknown key is not logged, and says why', async () => {
  await lose('30m', { saved: false, issueKey: 'PRJ-999' });
  await phone.retry();
  expect([phone.statuses(), phone.cards()[0]!.problem]).toMatchObject([
    ['notSaved'],
    { code: 'notFound' },
  ]);
});

test('a list too big to load ends as "cannot tell", and other issues can be logged', async () => {
  phone.jira.crowd('PRJ-12', 3000);
  await lose('30m', { saved: false });
  phone.jira.bytesPerSecond = 8000;
  await phone.log('1h', { issueKey: 'PRJ-7' });
  expect([minutesInJira(), phone.statuses()]).toEqual([[60], ['cannotTell']]);
});

test.each([true, false])(
  "a 500 keeps Jira's reason (the check gets through: %s)",
  async (isChecked) => {
    if (!isChecked) phone.jira.inject({ on: ISSUE, as: 'reset', times: 2 });
    phone.jira.inject({ on: POST, as: refusal(500, 'Listener failed') });
    await phone.log('30m');
    expect(phone.cards()).toMatchObject([
      { problem: { code: 'serverError', reason: 'Listener failed' } },
    ]);
  }
);

test('a card stops naming the VPN once Jira has answered', async () => {
  await lose('30m', { saved: false });
  await phone.refresh();
  expect(phone.cards()).toMatchObject([{ lastCheck: 'notFound', problem: null }]);
});

describe('Jira saves the first try after a resend', () => {
  beforeEach(async () => {
    await lose('30m', { saved: false, startTime: '09:00' });
    await phone.retry();
  });

  async function double() {
    await landFirstTry();
    await phone.relaunch();
    await phone.refresh();
    expect([phone.statuses(), phone.total()]).toEqual([['savedTwice'], current(60, 2)]);
  }

  test('the copy is shown, and one tap removes it', async () => {
    const [kept] = phone.jira.own();
    await double();
    await phone.run(removeCopy(phone.cards()[0]!.id));
    expect([phone.jira.own(), phone.cards(), phone.total()]).toEqual([[kept], [], current(30, 1)]);
  });

  test('nothing is removed if one of the two was deleted in Jira meanwhile', async () => {
    await double();
    phone.jira.issue('PRJ-12').worklogs.shift();
    await phone.run(removeCopy(phone.cards()[0]!.id));
    expect([minutesInJira(), phone.cards()]).toEqual([[30], []]);
  });

  test('another entry on the issue does not pass for a deleted copy', async () => {
    phone.jira.seed('PRJ-12', 5, `${TODAY}T12:00+08:00`);
    await landFirstTry();
    await phone.refresh();
    phone.jira.issue('PRJ-12').worklogs.pop();
    await phone.refresh();
    expect(phone.cards()).toEqual([]);
  });

  test('the card stays while Jira will not list the worklogs', async () => {
    await double();
    phone.jira.site.projects.PRJ!.hidesWorklogs = true;
    await phone.refresh();
    expect(phone.statuses()).toEqual(['savedTwice']);
  });

  test('a third entry is asked about', async () => {
    await double();
    await phone.log('45m');
    expect([phone.question(), minutesInJira()]).toEqual(['savedTwice', [30, 30]]);
  });

  test('the card outlasts the next submit and a refused removal, until both are kept', async () => {
    await double();
    await phone.log('1h', { issueKey: 'PRJ-7' });
    phone.jira.issue('PRJ-12').isLocked = true;
    await phone.run(removeCopy(phone.cards()[0]!.id));
    expect([phone.statuses(), phone.problems()]).toMatchObject([
      ['savedTwice'],
      [{ code: 'entryForbidden' }],
    ]);
    await phone.discard();
    await phone.refresh();
    expect(phone.cards()).toEqual([]);
  });

  test.each([true, false])(
    'an identical entry that was meant is no copy (its reply is lost: %s)',
    async (isLost) => {
      if (isLost) phone.jira.inject({ on: POST, as: 'reset', afterSaving: true });
      await phone.log('30m', { startTime: '09:00' });
      await phone.relaunch();
      await phone.refresh();
      expect([minutesInJira(), phone.statuses()]).toEqual([[30, 30], isLost ? ['saved'] : []]);
    }
  );

  test('the watch lasts a day, and ends only after a look', async () => {
    const isWatched = () => [...phone.device.rows.keys()].join().includes('pending');
    phone.returnAt('2026-03-20T14:00+08:00');
    await phone.refresh();
    phone.returnAt('2026-03-20T14:10+08:00');
    phone.jira.isReachable = false;
    await phone.refresh();
    expect(isWatched()).toBe(true);
    phone.jira.isReachable = true;
    await phone.refresh();
    expect(isWatched()).toBe(false);
  });
});

test('Retry ends, and sends nothing, if the entry is saved and undone while it checks', async () => {
  phone.jira.inject({ on: POST, as: 'late', savesAfterMs: 19_000 });
  phone.type({ issueKey: 'PRJ-12', time: '30m' });
  await phone.start(submitDraft(), 15_000);
  const release = phone.jira.inject({ on: ISSUE, as: 'held' });
  await phone.start(retryPending(phone.cards()[0]!.id), 4000);
  await phone.start(undoLog((phone.state().toast as any).undo));
  await phone.run(release);
  expect([bodies().length, minutesInJira(), phone.cards()]).toEqual([1, [], []]);
});

test('an older entry on a long list, on a day not read yet, is not taken for the lost one', async () => {
  phone.jira.crowd('OPS-1');
  phone.jira.seed('OPS-1', 60, '2026-03-10T09:00+08:00');
  phone.jira.inject({ on: POST, as: 'reset' });
  await phone.log('1h', { issueKey: 'OPS-1', date: '2026-03-10' });
  expect(phone.statuses()).toEqual(['notSaved']);
});

test.each([
  ['answers 403', () => phone.jira.inject({ on: ISSUE, as: refusal(403, 'Hidden'), times: 9 })],
  [
    'was known, and now answers 404',
    () => phone.run(loadIssueTitle('PRJ-12')).then(() => phone.jira.site.issues.shift()),
  ],
])('nothing is called not logged on an issue that %s', async (_, hide) => {
  await lose('30m');
  await hide();
  await phone.retry();
  expect(phone.statuses()).toEqual(['cannotTell']);
});

test('a list that fails three times in a row ends as "cannot tell"', async () => {
  phone.jira.crowd('PRJ-12');
  await lose('30m', { saved: false });
  phone.jira.inject({ on: LIST, as: BAD_GATEWAY, times: 99 });
  const statuses = [];
  for (let count = 0; count < 3; count += 1)
    statuses.push(await phone.retry().then(phone.statuses));
  expect(statuses.flat()).toEqual(['notConfirmed', 'notConfirmed', 'cannotTell']);
});

test('a card stays in view while its own Retry is on its way', async () => {
  await lose('30m', { saved: false });
  phone.jira.inject({ on: POST, as: 'timeout' });
  await phone.start(retryPending(phone.cards()[0]!.id));
  expect(phone.statuses()).toEqual(['notConfirmed']);
});

test("a check of one issue takes nothing for another issue's pending entry", async () => {
  await lose('30m', { saved: false, startTime: '09:00' });
  const release = phone.jira.inject({ on: /^GET \/issue\/PRJ-12/, as: 'reset', times: 99 });
  phone.jira.inject({ on: POST, as: 'reset', afterSaving: true });
  phone.jira.seed('PRJ-7', 30);
  await phone.log('45m', { issueKey: 'PRJ-7' });
  release();
  expect(phone.statuses()).toEqual(['notConfirmed', 'saved']);
});

test("a failed check gives its own cause, on its own issue's card", async () => {
  await lose('30m');
  await phone.run(loadIssueTitle('PRJ-7'));
  await lose('45m', { issueKey: 'PRJ-7' });
  phone.jira.inject({ on: /^GET \/issue\/PRJ-12/, as: BAD_GATEWAY, times: 99 });
  phone.jira.inject({ on: /^GET \/issue\/PRJ-7/, as: 'reset', times: 99 });
  await phone.refresh();
  expect(phone.cards().map(({ problem }) => problem?.code)).toEqual(['serverError', 'offline']);
});

test('an entry that a check finds before its reply comes is not called saved twice', async () => {
  const release = phone.jira.inject({ on: POST, as: 'held' });
  phone.type({ issueKey: 'PRJ-12', time: '30m' });
  await phone.start(submitDraft(), 15_000);
  await phone.start(loadPeriod(TODAY));
  await phone.run(release);
  expect([phone.cards(), phone.total()]).toEqual([[], current(30, 1)]);
});

test('a refused try is not looked for, so a like entry made in Jira is not taken for it', async () => {
  phone.jira.inject({ on: POST, as: refusal(400, 'No') });
  await phone.log('30m', { startTime: '09:00' });
  phone.jira.seed('PRJ-12', 30);
  await phone.refresh();
  expect([phone.statuses(), typedTime()]).toEqual([['notSaved'], '30m']);
});

test('a refusal that comes after 15 seconds is shown on the card', async () => {
  phone.jira.issue('PRJ-12').isLocked = true;
  phone.jira.inject({ on: POST, as: 'late', savesAfterMs: 19_000 });
  await phone.log('30m');
  expect(phone.cards()).toMatchObject([{ problem: { code: 'refused' } }]);
});

test('Discard leaves a form that has moved on', async () => {
  await lose('30m', { saved: false });
  await phone.refresh();
  phone.type({ time: '2h' });
  await phone.discard();
  expect([phone.cards(), typedTime()]).toEqual([[], '2h']);
});

test('a late answer leaves a start and a comment that were changed meanwhile', async () => {
  phone.jira.inject({ on: POST, as: 'late', savesAfterMs: 19_000 });
  phone.type({ issueKey: 'PRJ-12', time: '30m', comment: 'First' });
  await phone.start(submitDraft(), 15_000);
  phone.type({ time: '2h', startTime: '08:00' });
  await jest.runAllTimersAsync();
  expect(phone.state().draft).toMatchObject({ startTime: '08:00', comment: 'First' });
});

test('a chosen start is not taken for an entry made in Jira since today was read', async () => {
  phone.jira.seed('PRJ-12', 30);
  phone.returnAt('2026-03-19T15:00+08:00');
  await phone.refresh('2026-01');
  phone.jira.inject({ on: POST, as: 'reset' });
  await phone.log('30m', { startTime: '09:00' });
  expect(phone.statuses()).toEqual(['notSaved']);
});

test('two Retries at once send both entries', async () => {
  await lose('30m', { saved: false });
  await phone.run(loadIssueTitle('PRJ-7'));
  await lose('45m', { saved: false, issueKey: 'PRJ-7' });
  for (const { id } of phone.cards()) void phone.store.dispatch(retryPending(id));
  await jest.runAllTimersAsync();
  expect([minutesInJira(), phone.cards()]).toEqual([[30, 45], []]);
});
