import { changeFor, type EntryEdit } from '../../domain/entryEdit';
import type { Worklog } from '../../domain/types';
import { refusal } from '../../stand-in/http';
import { touch } from '../../stand-in/site';
import { selectEntries } from '../../state/periodSelectors';
import {
  asOf,
  COLLEAGUE,
  current,
  MONTH,
  startPhone,
  TODAY,
  type Phone,
} from '../../test-utils/phone';
import { loadIssueTitle } from '../issues/loadIssue';
import { submitWrite } from '../writes/submitWrite';

const VISIBILITY = { type: 'group', value: 'leads' };

let phone: Phone;
let entry: Worklog;
const editing = (edit: EntryEdit) =>
  submitWrite({ kind: 'edit', issueKey: 'PRJ-12', entry, change: changeFor(entry, edit) });
const edit = (change: EntryEdit) => phone.run(editing(change));
const remove = () => phone.run(submitWrite({ kind: 'delete', issueKey: 'PRJ-12', entry }));
const bodies = () => phone.jira.sent(/^PUT/).map(({ body }) => JSON.parse(body!));

/** The write's reply is lost, and the app cannot look until the outage is ended. */
function loseReply(on: RegExp, afterSaving = true) {
  phone.jira.inject({ on, as: 'reset', afterSaving });
  return phone.jira.inject({ on: /^GET/, as: 'reset', times: 99 });
}

beforeEach(async () => {
  phone = await startPhone();
  phone.jira.seed('PRJ-12', 60, `${TODAY}T09:07:30+08:00`, {
    comment: 'Review\n',
    visibility: VISIBILITY,
  });
  await phone.refresh(MONTH);
  await phone.refresh();
  entry = selectEntries(phone.state(), TODAY)![0]!;
});

test.each([
  [{ timeSpentSeconds: 2700 }, { timeSpentSeconds: 2700 }],
  [{ startTime: '23:30' }, { started: `${TODAY}T23:30:00.000+0800` }],
  [{ date: '2026-03-17' }, { started: '2026-03-17T09:07:00.000+0800' }],
  [{ comment: '' }, { comment: '' }],
])('%j sends only that, with the visibility', async (change, body) => {
  await edit(change);
  expect(bodies()).toEqual([{ ...body, visibility: VISIBILITY }]);
  expect(phone.toast()).toBe('date' in change ? 'entryMoved' : 'entrySaved');
});

test('the day and the month follow an edit', async () => {
  await edit({ timeSpentSeconds: 2700 });
  expect([phone.total(), phone.total(MONTH)]).toEqual([current(45, 1), current(45, 1)]);
});

test.each([
  ['edit', () => editing({ timeSpentSeconds: 1800 }), current(30, 1)],
  ['delete', () => submitWrite({ kind: 'delete', issueKey: 'PRJ-12', entry }), current(0, 0)],
])("an edit's late reply does not undo a later %s", async (_, writeAgain, total) => {
  const release = phone.jira.inject({ on: /^PUT/, as: 'held' });
  await phone.start(editing({ timeSpentSeconds: 2700 }), 15_000);
  await phone.start(writeAgain());
  await phone.start(release);
  expect(phone.total()).toEqual(total);
});

test.each([0, 22])(
  'a new start does not take the entry back from the day to which Jira has moved it (%i others)',
  async (others) => {
    phone.jira.crowd('PRJ-12', others);
    touch(Object.assign(phone.jira.own()[0]!, { started: Date.parse('2026-03-17T09:00+08:00') }));
    await edit({ startTime: '10:00' });
    expect([bodies(), phone.problems()]).toEqual([[], [{ code: 'changed' }]]);
    entry = selectEntries(phone.state(), MONTH)![0]!;
    await edit({ startTime: '10:00' });
    expect(bodies()[0].started).toBe('2026-03-17T10:00:00.000+0800');
  }
);

describe.each([
  ['an edit', /^PUT/, () => edit({ timeSpentSeconds: 2700 }), current(45, 1), 'entrySaved'],
  ['a delete', /^DELETE/, remove, current(0, 0), 'entryDeleted'],
] as const)('%s whose reply is lost', (_, on, write, total, toast) => {
  test('is not confirmed, and then the truth is told, also after a relaunch', async () => {
    const endOutage = loseReply(on);
    await write();
    await phone.relaunch();
    expect([phone.statuses(), phone.total(), phone.toast()]).toEqual([
      ['notConfirmed'],
      asOf(60, 1),
      undefined,
    ]);
    endOutage();
    await phone.refresh();
    expect([phone.cards(), phone.total(), phone.toast()]).toEqual([[], total, toast]);
  });

  test('is not sent again by Retry', async () => {
    const endOutage = loseReply(on);
    await write();
    endOutage();
    await phone.retry();
    expect([phone.jira.sent(on).length, phone.cards(), phone.toast()]).toEqual([1, [], toast]);
  });

  test('is not saved if Jira never got it, and Retry sends it', async () => {
    phone.jira.inject({ on, as: 'reset' });
    await write();
    expect([phone.statuses(), phone.total()]).toEqual([['notSaved'], current(60, 1)]);
    await phone.retry();
    expect([phone.cards(), phone.total()]).toEqual([[], total]);
  });

  test('cannot be told where Jira lists no worklogs, and a new try takes its place', async () => {
    phone.jira.site.projects.PRJ!.hidesWorklogs = true;
    phone.jira.inject({ on, as: 'reset' });
    await write();
    expect(phone.statuses()).toEqual(['cannotTell']);
    await write();
    expect(phone.cards()).toEqual([]);
  });

  test('is blocked once Jira is known to be silent', async () => {
    phone.jira.isReachable = false;
    await phone.refresh();
    await write();
    expect([phone.statuses(), phone.problems()]).toEqual([['notSaved'], [{ code: 'offline' }]]);
  });

  test.each([
    ['length', { timeSpentSeconds: 600 }],
    ['start', { started: Date.parse(`${TODAY}T12:00+08:00`) }],
    ['comment', { comment: 'Other work' }],
  ])("is not sent by Retry once the entry's %s has changed in Jira", async (__, change) => {
    phone.jira.inject({ on, as: 'reset' });
    await write();
    touch(Object.assign(phone.jira.own()[0]!, change));
    await phone.retry();
    expect([phone.jira.sent(on).length, phone.problems()]).toEqual([1, [{ code: 'changed' }]]);
  });
});

test('going back to the old length after a lost reply is sent', async () => {
  const endOutage = loseReply(/^PUT/);
  await edit({ timeSpentSeconds: 2700 });
  endOutage();
  await edit({ timeSpentSeconds: 3600 });
  expect([phone.jira.own()[0]!.timeSpentSeconds, phone.cards()]).toEqual([3600, []]);
});

test('a second edit waits for the first, which would otherwise land on top of it', async () => {
  phone.jira.inject({ on: /^PUT/, as: 'late', savesAfterMs: 30_000 });
  await phone.start(editing({ timeSpentSeconds: 600 }), 15_000);
  await edit({ timeSpentSeconds: 1200 });
  expect([phone.jira.own()[0]!.timeSpentSeconds, phone.total()]).toEqual([1200, current(20, 1)]);
});

test('a slow edit does not hold up the edit of another entry', async () => {
  phone.jira.seed('PRJ-12', 10, `${TODAY}T12:00+08:00`);
  await phone.refresh();
  phone.jira.inject({ on: /^PUT/, as: 'timeout' });
  await phone.start(editing({ timeSpentSeconds: 600 }));
  entry = selectEntries(phone.state(), TODAY)![1]!;
  await phone.start(editing({ timeSpentSeconds: 1200 }));
  expect(phone.jira.own()[1]!.timeSpentSeconds).toBe(1200);
});

test.each([
  ['400', () => (phone.jira.own()[0]!.author = COLLEAGUE)],
  [
    '403',
    () => phone.jira.inject({ on: /^(PUT|DELETE)/, as: refusal(403, 'no permission'), times: 2 }),
  ],
])('a permission refusal as %s leaves the entry alone', async (_, arrange) => {
  arrange();
  for (const write of [() => edit({ timeSpentSeconds: 60 }), remove]) {
    await write();
    expect([phone.total(), phone.problems()]).toEqual([
      current(60, 1),
      [{ code: 'entryForbidden', reason: expect.stringContaining('permission') }],
    ]);
  }
});

test('a refused field is not blamed on a missing right', async () => {
  await edit({ timeSpentSeconds: 1 });
  expect(phone.problems()).toMatchObject([{ code: 'refused', fields: [{ id: 'timeLogged' }] }]);
});

describe.each([
  ['an edit', () => edit({ timeSpentSeconds: 60 })],
  ['a delete', remove],
])('%s that gets 404 says "not found", and reads again', (_, write) => {
  test('the entry was moved to another issue, and still counts', async () => {
    phone.jira.issue('PRJ-7').worklogs = phone.jira.issue('PRJ-12').worklogs.splice(0);
    await write();
    expect(phone.problems()).toMatchObject([{ code: 'entryGone' }]);
    expect([phone.toast(), phone.total()]).toEqual(['needsAttention', current(60, 1)]);
    expect(selectEntries(phone.state(), TODAY)![0]!.issueId).toBe(phone.jira.issue('PRJ-7').id);
  });

  test('the issue is hidden', async () => {
    phone.jira.site.issues.shift();
    await write();
    expect(phone.problems()).toMatchObject([{ code: 'entryGone' }]);
    expect([phone.toast(), phone.total()]).toEqual(['needsAttention', current(0, 0)]);
  });
});

test('a 404 after our own unconfirmed delete is a success', async () => {
  phone.jira.inject({ on: /^DELETE/, as: 'reset' });
  await remove();
  phone.jira.inject({
    on: /^DELETE/,
    as: { ...refusal(404, 'Gone'), headers: { 'x-ausername': 'me' } },
    afterSaving: true,
  });
  await phone.retry();
  expect([phone.cards(), phone.toast(), phone.total()]).toEqual([
    [],
    'entryDeleted',
    current(0, 0),
  ]);
});

test.each([
  ['another edit', () => edit({ comment: 'New' })],
  ['a delete', remove],
])('after an edit that was not saved, %s takes its place', async (_, write) => {
  phone.jira.inject({ on: /^PUT/, as: 'reset' });
  await edit({ timeSpentSeconds: 2700 });
  await write();
  expect(phone.cards()).toEqual([]);
});

test("a replaced edit that did reach Jira dates the total, and does not stop the next one's Retry", async () => {
  const endOutage = loseReply(/^PUT/);
  await edit({ timeSpentSeconds: 2700 });
  await edit({ timeSpentSeconds: 3000 });
  expect([phone.statuses(), phone.total()]).toEqual([['notSaved'], asOf(60, 1)]);
  endOutage();
  await phone.retry();
  expect([phone.cards(), phone.total()]).toEqual([[], current(50, 1)]);
});

test.each([
  [false, ['notSaved']],
  [true, []],
])(
  'a comment changed only in its white space is told truly (it arrived: %s)',
  async (afterSaving, statuses) => {
    await edit({ comment: 'One two' });
    entry = selectEntries(phone.state(), TODAY)![0]!;
    phone.jira.inject({ on: /^PUT/, as: 'reset', afterSaving });
    await edit({ comment: 'One\ntwo' });
    expect(phone.statuses()).toEqual(statuses);
  }
);

test('a lost delete is found out beside another entry of its issue', async () => {
  phone.jira.seed('PRJ-12', 10, `${TODAY}T12:00+08:00`);
  phone.jira.inject({ on: /^DELETE/, as: 'reset', afterSaving: true });
  await remove();
  expect([phone.cards(), phone.toast()]).toEqual([[], 'entryDeleted']);
});

test('a lost edit of an entry that was then deleted in Jira is not called saved', async () => {
  const endOutage = loseReply(/^PUT/, false);
  await edit({ timeSpentSeconds: 2700 });
  phone.jira.issue('PRJ-12').worklogs = [];
  endOutage();
  await phone.refresh();
  expect(phone.statuses()).toEqual(['notSaved']);
});

test('an entry that was moved to another issue counts once, before its old issue is read', async () => {
  phone.jira.issue('PRJ-7').worklogs = phone.jira.issue('PRJ-12').worklogs.splice(0);
  await phone.run(loadIssueTitle('PRJ-7'));
  expect(phone.total()).toEqual(current(60, 1));
});
