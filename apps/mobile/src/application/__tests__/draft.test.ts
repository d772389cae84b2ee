import { startPhone, TODAY, type Phone } from '../../test-utils/phone';
import { chooseDate, chooseStart } from '../logForm/editDraft';
import { undoLog } from '../logForm/undoLog';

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
    phone.type({ issueKey: 'prj-12', timeText: '2h', startTime: '08:00' });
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

test.each([{ timeText: '45m' }, { issueKey: 'PRJ-7' }, { date: '2026-03-20' }])(
  'after %j, the form no longer stands for the entry that failed yesterday',
  async (change) => {
    phone.jira.isReachable = false;
    await phone.log('30m');
    phone.jira.isReachable = true;
    phone.returnAt('2026-03-20T09:00+08:00');
    phone.type(change);
    await phone.tap();
    expect([starts()[0]!.slice(0, 5), phone.statuses()]).toEqual(['03-20', ['notSaved']]);
  }
);

describe('Undo', () => {
  const FORM = {
    issueKey: 'PRJ-12',
    timeText: '1h 30',
    date: '2026-03-17',
    startTime: '10:00',
    comment: 'Review',
  };
  beforeEach(() => phone.log(FORM.timeText, FORM));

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

  test('leaves the next entry in the form alone', async () => {
    phone.type({ issueKey: 'PRJ-7', timeText: '2h' });
    await phone.run(undo());
    expect([phone.jira.own(), draft()]).toMatchObject([[], { issueKey: 'PRJ-7', timeText: '2h' }]);
  });

  test.each([
    ['refused', () => (phone.jira.issue('PRJ-12').isLocked = true), 'notSaved'],
    ['offline', () => (phone.jira.isReachable = false), 'notConfirmed'],
  ])('%s, gives no form back and leaves a card', async (_, arrange, status) => {
    arrange();
    await phone.run(undo());
    expect([phone.jira.own().length, draft().timeText, phone.statuses()]).toEqual([
      1,
      '',
      [status],
    ]);
  });
});
