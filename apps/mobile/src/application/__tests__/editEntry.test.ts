import { refusal } from '../../stand-in/http';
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
import { changeEntry, changeFor, deleteEntry } from '../writes/editEntry';

const VISIBILITY = { type: 'group', value: 'leads' };
const UNTOUCHED = { seconds: null, startTime: '09:07', comment: 'Review' };

let phone: Phone;
const entry = () => selectEntries(phone.state(), TODAY)![0]!;
const edit = (change: object, earlierTry = {}) =>
  phone.run(changeEntry(entry(), changeFor(entry(), { ...UNTOUCHED, ...change }, earlierTry)));
const bodies = () => phone.jira.sent(/^PUT/).map(({ body }) => JSON.parse(body!));

beforeEach(async () => {
  phone = await startPhone();
  phone.jira.seed('PRJ-12', 60, `${TODAY}T09:07:30+08:00`, {
    comment: 'Review\n',
    visibility: VISIBILITY,
  });
  await phone.refresh(MONTH);
  await phone.refresh();
});

test.each([
  [{ seconds: 2700 }, { timeSpentSeconds: 2700 }],
  [{ startTime: '23:30' }, { started: `${TODAY}T23:30:00.000+0800` }],
  [{ comment: '' }, { comment: '' }],
])('%j sends only that, with the visibility', async (change, body) => {
  await edit(change);
  expect(bodies()).toEqual([{ ...body, visibility: VISIBILITY }]);
});

test('no change sends nothing', async () => {
  expect([await edit({}), bodies()]).toEqual([{ status: 'done' }, []]);
});

test('the day and the month follow an edit', async () => {
  await edit({ seconds: 2700 });
  expect([phone.total(), phone.total(MONTH)]).toEqual([current(45, 1), current(45, 1)]);
});

test('after a lost reply the total is dated, and going back to the old length is sent', async () => {
  phone.jira.inject({ on: /^PUT/, as: 'reset', afterSaving: true });
  await edit({ seconds: 2700 });
  expect(phone.total()).toEqual(asOf(60, 1));
  await edit({}, { timeSpentSeconds: 2700 });
  expect(phone.jira.own()[0]!.timeSpentSeconds).toBe(3600);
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
  expect([await edit({ seconds: 60 }), await phone.run(deleteEntry(entry()))]).toEqual([
    refused,
    refused,
  ]);
  expect(phone.total()).toEqual(current(60, 1));
});

test('an edit of an entry that is gone says so', async () => {
  phone.jira.issue('PRJ-12').worklogs = [];
  expect(await edit({ seconds: 60 })).toMatchObject({ problem: { code: 'entryGone' } });
  expect(phone.total()).toEqual(current(0, 0));
});

test('an entry that answered 404 once comes back if Jira still has it', async () => {
  phone.jira.inject({ on: /^PUT/, as: refusal(404, 'Issue Does Not Exist') });
  await edit({ seconds: 60 });
  await phone.refresh();
  expect(phone.total()).toEqual(current(60, 1));
});

test('a repeated delete that gets 404 has succeeded', async () => {
  phone.jira.inject({ on: /^DELETE/, as: 'timeout', afterSaving: true });
  expect(await phone.run(deleteEntry(entry()))).toMatchObject({ problem: { code: 'offline' } });
  expect(await phone.run(deleteEntry(entry()))).toEqual({ status: 'done' });
  expect(phone.total()?.count).toBe(0);
});
