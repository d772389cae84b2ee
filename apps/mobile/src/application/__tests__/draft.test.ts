import { refusal } from '../../stand-in/http';
import { POST, startPhone, TODAY, type Phone } from '../../test-utils/phone';
import { chooseDate, chooseStart } from '../logForm/editDraft';
import { undoLog } from '../logForm/logDraft';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
  await phone.refresh();
});

const draft = () => phone.state().draft;
const starts = () =>
  phone.jira
    .own()
    .map(({ started }) => new Date(started + 8 * 3_600_000).toISOString().slice(5, 16));
const undo = () => undoLog((phone.state().toast as any).undo);

describe('a comment that was sent', () => {
  beforeEach(() => phone.log('1h', { comment: 'Review' }));

  test.each([
    ['another issue', () => phone.type({ issueKey: 'PRJ-7' })],
    ['another date', () => phone.type({ date: '2026-03-18' })],
    ['the next day', () => phone.returnAt('2026-03-20T09:00+08:00')],
  ])('does not follow to %s', (_, move) => {
    move();
    expect(draft().comment).toBe('');
  });

  test('stays for the same issue and day', () => {
    phone.type({ issueKey: 'prj-12', time: '2h', startTime: '08:00' });
    expect(draft().comment).toBe('Review');
  });

  test('is the next entry’s once it has been edited', () => {
    phone.type({ comment: 'Review, part 2' });
    phone.type({ issueKey: 'PRJ-7', date: '2026-03-18' });
    expect(draft().comment).toBe('Review, part 2');
  });
});

test("an earlier day's entries follow one another from 09:00, and end by midnight", async () => {
  for (const time of ['2h', '30m', '14h']) await phone.log(time, { date: '2026-03-17' });
  expect(starts()).toEqual(['03-17T09:00', '03-17T11:00', '03-17T10:00']);
});

test.each([
  ['before', () => phone.returnAt('2026-03-19T23:58+08:00')],
  ['in a picker opened before', () => phone.returnAt('2026-03-20T00:01+08:00')],
])(
  'a start chosen %s midnight does not land a day ahead, and the form then returns to today',
  async (_, pass) => {
    pass();
    phone.store.dispatch(chooseStart('23:00', TODAY));
    phone.returnAt('2026-03-20T00:30+08:00');
    await phone.log('30m');
    await phone.log('10m');
    expect(starts()).toEqual(['03-19T23:00', '03-20T00:20']);
  }
);

test('a chosen start moves with the date', async () => {
  phone.type({ date: '2026-03-17', startTime: '10:00' });
  phone.store.dispatch(chooseDate(TODAY));
  await phone.log('30m');
  expect(starts()).toEqual(['03-19T10:00']);
});

describe('the comment and start of an entry that failed', () => {
  const FIELDS = { comment: 'Review', startTime: '09:00' };
  const NONE = { comment: '', startTime: null };

  test.each([
    [[{ time: '2h' }], FIELDS],
    [[{ date: '2026-03-18' }], FIELDS],
    [[{ issueKey: 'PRJ-7' }], NONE],
    [[{ time: '2h' }, { issueKey: 'PRJ-7' }], NONE],
    [[{ comment: 'Mine' }, { issueKey: 'PRJ-7' }], { ...NONE, comment: 'Mine' }],
    [[{ startTime: '10:00' }, { issueKey: 'PRJ-7' }], { ...NONE, startTime: '10:00' }],
  ])('after %j are %j, and its card stays', async (changes, expected) => {
    phone.jira.inject({ on: POST, as: refusal(429) });
    await phone.log('1h', FIELDS);
    changes.forEach(phone.type);
    expect([draft(), phone.statuses()]).toMatchObject([expected, ['notSaved']]);
  });

  test('follow the correction of a refused key, which ends the card', async () => {
    await phone.log('1h', { ...FIELDS, issueKey: 'PRJ-404' });
    phone.type({ issueKey: 'PRJ-' });
    phone.type({ issueKey: 'PRJ-7' });
    expect([draft(), phone.cards()]).toMatchObject([FIELDS, []]);
  });
});

describe('Undo', () => {
  const FORM = {
    issueKey: 'PRJ-12',
    time: '1h 30',
    date: '2026-03-17',
    startTime: '10:00',
    comment: 'Review',
  };
  beforeEach(() => phone.log(FORM.time, FORM));

  test('deletes the entry and gives the form back, whose comment then follows to the right issue', async () => {
    await phone.run(undo());
    expect([phone.jira.own(), draft(), phone.toast()]).toMatchObject([[], FORM, 'entryDeleted']);
    phone.type({ issueKey: 'PRJ-7' });
    expect(draft().comment).toBe('Review');
  });

  test('keeps a favorite that is tapped while it runs', async () => {
    phone.jira.inject({ on: /^DELETE/, as: 'late', savesAfterMs: 3000 });
    await phone.start(undo());
    phone.type({ issueKey: 'PRJ-7' });
    await jest.runAllTimersAsync();
    expect(draft()).toMatchObject({ ...FORM, issueKey: 'PRJ-7' });
  });

  test('leaves a key that was corrected before it', async () => {
    phone.type({ issueKey: 'PRJ-7' });
    await phone.run(undo());
    expect(draft()).toMatchObject({ ...FORM, issueKey: 'PRJ-7' });
  });

  test('leaves the next entry in the form alone', async () => {
    phone.type({ issueKey: 'PRJ-7', time: '2h' });
    await phone.run(undo());
    expect([phone.jira.own(), draft()]).toMatchObject([[], { issueKey: 'PRJ-7', time: '2h' }]);
  });

  test.each([
    ['refused', () => (phone.jira.issue('PRJ-12').isLocked = true), 'notSaved'],
    ['offline', () => (phone.jira.isReachable = false), 'notConfirmed'],
  ])('%s, gives no form back and leaves a card', async (_, arrange, status) => {
    arrange();
    await phone.run(undo());
    expect([phone.jira.own().length, draft().time, phone.statuses()]).toEqual([1, '', [status]]);
  });
});
