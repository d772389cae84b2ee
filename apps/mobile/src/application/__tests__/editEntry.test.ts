import type { EntryEdit } from '../../domain/entryEdit';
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
const editing = (edit: EntryEdit) => submitWrite({ kind: 'edit', issueKey: 'PRJ-12', entry, edit });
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
  expect([bodies(), phone.toast()]).toEqual([[{ ...body, visibility: VISIBILITY }], 'entrySaved']);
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
  'a new start stays on the day to which Jira has moved the entry (%i others)',
  async (others) => {
    phone.jira.crowd('PRJ-12', others);
    touch(Object.assign(phone.jira.own()[0]!, { started: Date.parse('2026-03-17T09:00+08:00') }));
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

  test('is not sent again by a second tap', async () => {
    const endOutage = loseReply(on);
    await write();
    endOutage();
    await write();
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
    expect([await write(), phone.cards()]).toMatchObject([{ problem: { code: 'offline' } }, []]);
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
  const refused = {
    status: 'failed',
    problem: { code: 'entryForbidden', reason: expect.stringContaining('permission') },
  };
  expect([await edit({ timeSpentSeconds: 60 }), await remove()]).toEqual([refused, refused]);
  expect([phone.total(), phone.cards()]).toEqual([current(60, 1), []]);
});

test('a refused field is not blamed on a missing right', async () => {
  expect(await edit({ timeSpentSeconds: 1 })).toMatchObject({
    problem: { code: 'refused', fields: [{ id: 'timeLogged' }] },
  });
});

describe.each([
  ['an edit', () => edit({ timeSpentSeconds: 60 })],
  ['a delete', remove],
])('%s that gets 404 says "not found", and reads again', (_, write) => {
  test('the entry was moved to another issue, and still counts', async () => {
    phone.jira.issue('PRJ-7').worklogs = phone.jira.issue('PRJ-12').worklogs.splice(0);
    expect(await write()).toMatchObject({ problem: { code: 'entryGone' } });
    expect([phone.toast(), phone.total()]).toEqual([undefined, current(60, 1)]);
    expect(selectEntries(phone.state(), TODAY)![0]!.issueId).toBe(phone.jira.issue('PRJ-7').id);
  });

  test('the issue is hidden', async () => {
    phone.jira.site.issues.shift();
    expect(await write()).toMatchObject({ problem: { code: 'entryGone' } });
    expect([phone.toast(), phone.total()]).toEqual([undefined, current(0, 0)]);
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
  ['an edit of another field', () => edit({ comment: 'New' }), ['notSaved']],
  ['an edit of the same field and more', () => edit({ timeSpentSeconds: 60, comment: 'New' }), []],
  ['a delete', remove, []],
])('after an edit that was not saved, %s leaves these cards: %#', async (_, write, statuses) => {
  phone.jira.inject({ on: /^PUT/, as: 'reset' });
  await edit({ timeSpentSeconds: 2700 });
  await write();
  expect(phone.statuses()).toEqual(statuses);
});

test("an edit of one of a lost edit's two fields leaves its card", async () => {
  phone.jira.inject({ on: /^PUT/, as: 'reset' });
  await edit({ timeSpentSeconds: 2700, comment: 'New' });
  await edit({ timeSpentSeconds: 600 });
  expect(phone.statuses()).toEqual(['notSaved']);
});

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
