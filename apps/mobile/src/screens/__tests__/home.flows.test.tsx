import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { addFavoriteByKey } from '../../application/issues/favorites';
import { searchIssues } from '../../application/issues/searchIssues';
import { addIssue } from '../../stand-in/site';
import { worklogSaved } from '../../state/worklogs';
import { MONTH, POST, SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import {
  absent,
  at,
  doubleTap,
  fill,
  focus,
  keysOf,
  log,
  press,
  returnToApp,
  show,
  tap,
  textOf,
  wait,
} from '../../test-utils/screens';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
});

test('PRJ-12 and 1h30m give a toast, a new total and an empty time field', async () => {
  await show(phone);
  expect(at('summary-count')).toHaveTextContent('No hours logged');
  await fill({ 'log-key': 'PRJ-12', 'log-time': '1h30m' });
  await press('Log 1h 30m on PRJ-12');

  expect(phone.jira.own()).toMatchObject([{ timeSpentSeconds: 5400 }]);
  expect(at('summary-total')).toHaveTextContent('1h 30m');
  expect(at('summary-count')).toHaveTextContent('1 entry');
  expect(at('toast')).toHaveTextContent('Logged 1h 30m on PRJ-12');
  expect(at('log-time')).toHaveDisplayValue('');
  expect(screen.queryByTestId('log-time-error')).toBeNull();
  await wait(10_000);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a launch shows the cached total with "as of" before Jira answers, and a dash without one', async () => {
  phone.jira.inject({ on: SEARCH, as: 'timeout' });
  await show(phone);
  expect(at('summary-total')).toHaveTextContent('–');
  await log('PRJ-12', '45m');
  await wait(10);

  await screen.unmount();
  await phone.relaunch();
  phone.jira.inject({ on: SEARCH, as: 'timeout' });
  await show(phone);
  expect(at('summary-total')).toHaveTextContent('0h 45m');
  expect(at('summary-as-of')).toHaveTextContent('as of 2:05 PM');
  await wait(15_000);
  expect(at('banner')).toHaveTextContent(/Connect to company VPN/);
  await press('Retry');
  expect(screen.queryByTestId('summary-as-of')).toBeNull();
});

test('the time is read as it is typed, and H:MM is one tap away', async () => {
  await show(phone);
  await fill({ 'log-time': '0' });
  expect(screen.queryByTestId('log-time-error')).toBeNull();
  await wait(600);
  expect(at('log-time-error')).toHaveTextContent('Enter time between 1m and 24h');
  await fill({ 'log-key': 'prj-12', 'log-time': '1.30' });
  expect(at('log-time-reading')).toHaveTextContent('= 1h 18m');
  await press('Did you mean 1h 30m?');
  expect(at('log-time')).toHaveDisplayValue('1:30');
  expect(at('log-submit')).toHaveTextContent('Log 1h 30m on PRJ-12');
});

test('the key is tidied on blur only, and no input is controlled or cut short', async () => {
  await show(phone);
  await fill({ 'log-key': 'ｐｒｊー１２' });
  expect(at('log-key')).toHaveDisplayValue('ｐｒｊー１２');
  expect(at('log-key').props).toMatchObject({ defaultValue: '' });
  expect(Object.keys(at('log-key').props)).toEqual(
    expect.not.arrayContaining(['value', 'maxLength'])
  );
  await fireEvent(at('log-key'), 'blur');
  expect(at('log-key')).toHaveDisplayValue('PRJ-12');
});

test('typing renders neither the summary nor another tab again', async () => {
  await show(phone);
  await tap('tab-report', 'tab-settings', 'tab-search', 'tab-favorites', 'tab-home');
  const watched = [
    'summary-total',
    'month-total',
    'language-en',
    'search-submit',
    'favorite-add-key',
  ];
  const props = () =>
    watched.map((id) => screen.getByTestId(id, { includeHiddenElements: true }).props);
  const before = props();
  await fill({ 'log-key': 'PRJ-1', 'log-time': '1h', 'log-comment': 'x' });
  props().forEach((now, index) => expect(now).toBe(before[index]));
});

test('another date is marked and named, a future one is refused, and a late end is allowed', async () => {
  await show(phone);
  await tap('log-date', 'pick-2026-03-20');
  expect(at('pick-error')).toHaveTextContent("You can't log time on a future date");
  await tap(
    'pick-month-prev',
    'pick-2026-02-27',
    'log-start',
    'pick-hour-23',
    'pick-minute-30',
    'pick-time-next',
    'pick-done'
  );
  await fill({ 'log-key': 'PRJ-12', 'log-time': '1h' });
  expect(at('midnight-warning')).toHaveTextContent(/ends after midnight/);
  await press('Log 1h on PRJ-12 for Fri, Feb 27');

  expect(phone.jira.own()).toMatchObject([{ started: Date.parse('2026-02-27T23:31+08:00') }]);
  expect(at('toast')).toHaveTextContent('Logged 1h on PRJ-12 for Fri, Feb 27');
  expect(at('log-start')).toHaveAccessibleName('Start time: Automatic');
  await press('Use today');
  expect(at('log-date')).toHaveAccessibleName('Date: Today');
});

test('the summary rolls over at midnight and on return to the foreground', async () => {
  phone = await startPhone({ now: '2026-03-19T23:59:30+08:00' });
  phone.jira.seed('PRJ-12', 60);
  phone.jira.seed('PRJ-12', 15, '2026-03-21T08:00+08:00');
  await show(phone);
  expect(at('summary-total')).toHaveTextContent('1h 0m');
  await wait(31_000);
  await wait();
  expect(at('summary-total')).toHaveTextContent('0h 0m');

  jest.setSystemTime(new Date('2026-03-21T09:00+08:00'));
  await returnToApp();
  expect(at('summary-total')).toHaveTextContent('0h 15m');
});

test('the summary shows what is left of 8 hours, and opens the entries of the day', async () => {
  const { id } = phone.jira.seed('PRJ-12', 255);
  await show(phone);
  expect(at('summary-remark')).toHaveTextContent('3h 45m short of 8h');
  await log('PRJ-7', '4h');
  expect(at('summary-remark')).toHaveTextContent('8h reached');
  await tap('summary-open');
  expect(at(`entry-${id}`)).toHaveTextContent(/PRJ-12.*4h 15m/);
});

test('a total that lacks hidden hours says so, names the issue, and offers no rest of the day', async () => {
  phone.jira.seed('PRJ-12', 60);
  phone.jira.site.projects.PRJ!.hidesWorklogs = true;
  await show(phone);
  expect(at('summary-at-least')).toHaveTextContent(/At least.*PRJ-12/);
  expect([absent('quick-rest'), screen.queryByText('No hours logged')]).toEqual([true, null]);
});

describe("the issue's title under the key", () => {
  const LOOK_UP = /^GET \/issue/;

  test('is there at once if the phone knows it, with no request', async () => {
    phone.jira.seed('PRJ-12', 60);
    await show(phone);
    await fill({ 'log-key': 'prj 12' });
    expect(at('log-issue-title')).toHaveTextContent('Payment API');
    await wait(600);
    expect(phone.jira.sent(LOOK_UP)).toEqual([]);
  });

  test('is looked up after a pause, also under an old key, and an unknown key says so', async () => {
    Object.assign(phone.jira.issue('PRJ-7'), { key: 'NEW-1', oldKeys: ['PRJ-7'] });
    await show(phone);
    await fill({ 'log-key': 'PRJ-77' });
    await fill({ 'log-key': 'PRJ-7' });
    await wait(600);
    await wait();
    expect([at('log-issue-title').children, phone.jira.sent(LOOK_UP).length]).toEqual([
      ['Code review'],
      1,
    ]);
    await fill({ 'log-key': 'PRJ-404' });
    await wait(600);
    await wait();
    expect(at('log-issue-title')).toHaveTextContent(/no such issue/);
  });

  test('delays no submit, and does not land under another key', async () => {
    await show(phone);
    const release = phone.jira.inject({ on: /^GET \/issue\/PRJ-7/, as: 'held' });
    await fill({ 'log-key': 'PRJ-7' });
    await wait(600);
    await log('PRJ-7', '1h');
    expect(at('summary-total')).toHaveTextContent('1h 0m');
    await fill({ 'log-key': 'PRJ-8' });
    release();
    await wait();
    expect(absent('log-issue-title')).toBe(true);
  });

  test('raises no banner offline, and comes when Jira answers again', async () => {
    await show(phone);
    phone.jira.isReachable = false;
    await fill({ 'log-key': 'PRJ-7' });
    await wait(600);
    await wait();
    expect([absent('banner'), absent('log-issue-title')]).toEqual([true, true]);
    phone.jira.isReachable = true;
    await tap('summary-refresh');
    await wait();
    expect(at('log-issue-title')).toHaveTextContent('Code review');
  });
});

describe('suggestions', () => {
  beforeEach(async () => {
    addIssue(phone.jira.site, 'PAY-1203', { summary: '【支付閘道】重複扣款' });
    addIssue(phone.jira.site, 'PAY-1230', { summary: '支付回呼 Sprint 12', assignee: 'manager' });
    phone.jira.seed('PRJ-7', 60, '2026-03-13T09:00+08:00');
    phone.jira.seed('OPS-1', 60, '2026-03-16T09:00+08:00');
    await phone.run(addFavoriteByKey('PAY-1203'));
    await phone.run(searchIssues({ keyword: '', manager: 'manager', only: null }, 0));
    await show(phone);
  });

  test('start with the issues of the last days, whatever key is left in the field', async () => {
    await fill({ 'log-key': 'PRJ-12' });
    await focus('log-key');
    expect(keysOf('suggest')).toEqual(['OPS-1', 'PRJ-7']);
    await tap('suggest-PRJ-7');
    expect(at('log-key')).toHaveDisplayValue('PRJ-7');
    expect(keysOf('suggest')).toEqual([]);
  });

  test.each([
    ['1203', ['PAY-1203']],
    ['支付', ['PAY-1203', 'PAY-1230']],
    ['ｐａｙー１２', ['PAY-1203', 'PAY-1230']],
    ['pay 123', ['PAY-1230']],
    ['pay 30', []],
    ['REVIEW', ['PRJ-7']],
    ['sprint 12', ['PAY-1230']],
    ['nothing', []],
  ])('offline, %s finds %j', async (typed, keys) => {
    await focus('log-key');
    phone.jira.isReachable = false;
    await fill({ 'log-key': typed });
    expect([keysOf('suggest'), at('log-key').props.defaultValue]).toEqual([keys, '']);
  });

  test.each([
    ['1203', 'PAY-1203', []],
    ['支付', '支付', ['PAY-1203', 'PAY-1230']],
    // A whole key is never taken for the start of another.
    ['PAY-123', 'PAY-123', []],
  ])('Return on %s leaves %s in the field', async (typed, value, keys) => {
    await focus('log-key');
    await fill({ 'log-key': typed });
    await fireEvent(at('log-key'), 'submitEditing');
    expect(at('log-key')).toHaveDisplayValue(value);
    expect(keysOf('suggest')).toEqual(keys);
  });

  test('stay on words that were refused as a key, when the field has the focus again', async () => {
    await log('1230', '1h');
    await focus('log-key');
    expect(keysOf('suggest')).toEqual(['PAY-1230']);
  });

  test('say when a word matches nothing, and lead to Search', async () => {
    await focus('log-key');
    await fill({ 'log-key': 'nothing' });
    await wait(600);
    await press(/No match on this device/);
    expect(at('tab-search')).toBeSelected();
  });

  test("come back at a tap after Android's Back has hidden the keyboard", async () => {
    await focus('log-key');
    await act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(keysOf('suggest')).toEqual([]);
    await fireEvent(at('log-key'), 'pressIn');
    expect(keysOf('suggest')).toEqual(['OPS-1', 'PRJ-7']);
  });

  test('start with a sub-task that was just created', async () => {
    await tap('tab-search', 'search-new-subtask', 'parent-PAY-1230');
    await fill({ 'subtask-summary': 'Write notes' });
    await tap('subtask-submit', 'back', 'tab-home');
    await focus('log-key');
    expect(keysOf('suggest')).toEqual(['PAY-1231', 'OPS-1', 'PRJ-7']);
  });

  test('the clear button empties the field', async () => {
    await tap('chip-PAY-1203', 'log-key-clear');
    expect(at('log-key')).toHaveDisplayValue('');
  });
});

test("quick durations fill the field, and the last is what the form's day lacks", async () => {
  phone.jira.seed('PRJ-12', 255);
  phone.jira.seed('PRJ-12', 330, '2026-03-17T09:00+08:00');
  await show(phone);
  await tap('log-submit');
  await tap('quick-30');
  expect([at('log-time').props.defaultValue, absent('log-time-error')]).toEqual(['30m', true]);
  await tap('quick-rest');
  expect(at('log-time')).toHaveDisplayValue('3h 45m');

  await tap('log-date');
  expect(at('pick-2026-03-17')).toHaveTextContent('175:30');
  await tap('pick-2026-03-17', 'quick-rest');
  expect(at('log-day-total')).toHaveTextContent('5h 30m');
  await fill({ 'log-key': 'PRJ-7' });
  await press('Log 2h 30m on PRJ-7 for Tue, Mar 17');
  expect(at('log-day-total')).toHaveTextContent('8h 0m');
  expect([absent('quick-rest'), phone.total(MONTH)?.minutes]).toEqual([true, 735]);
});

test('the rest of the day is not offered while an entry is unconfirmed', async () => {
  await show(phone);
  phone.jira.inject({ on: POST, as: 'timeout', afterSaving: true });
  await log('PRJ-12', '2h');
  await wait(15_000);
  expect(absent('quick-rest')).toBe(true);
  await press('Retry');
  expect(at('quick-rest')).toHaveTextContent('6h');
});

test('the reading is left out where it would repeat the field', async () => {
  await show(phone);
  await tap('quick-120');
  expect(absent('log-time-reading')).toBe(true);
  await fill({ 'log-time': 'two hours' });
  expect(at('log-time-reading')).toHaveTextContent('= 2h');
});

test('a chip leaves out the leading tags that other favorites share', async () => {
  const titles = [
    '【會員 2.0】【金流】退款',
    '【會員 2.0】 [UI] 登入 [金流]',
    '【金流】',
    'Fix 【金流】',
  ];
  for (const [index, summary] of titles.entries()) {
    await phone.run(addFavoriteByKey(addIssue(phone.jira.site, `MEM-${index}`, { summary }).key));
  }
  await show(phone);
  expect(titles.map((_, index) => textOf(`chip-MEM-${index}`).slice(5))).toEqual([
    '退款',
    '[UI] 登入 [金流]',
    '【金流】',
    'Fix 【金流】',
  ]);
});

describe('another day', () => {
  beforeEach(async () => {
    phone.jira.seed('PRJ-12', 480);
    phone.jira.seed('PRJ-7', 90, '2026-03-03T09:00+08:00');
    await show(phone);
    await tap('log-date', 'pick-2026-03-03');
  });

  test("has the top card, with today's total in a small line", async () => {
    expect(at('summary-open')).toHaveTextContent(
      /^Total for Tue, Mar 3.*1 entry.*6h 30m short of 8h$/
    );
    expect(within(at('summary-open')).getByTestId('log-day-total')).toHaveTextContent('1h 30m');
    expect(at('summary-open').parent).toHaveStyle({ backgroundColor: '#F4C769' });
    expect(at('summary-total')).toHaveTextContent('8h 0m');
    await tap('summary-open');
    expect(at('day-total')).toHaveTextContent('1h 30m');
  });

  test('that cannot be read has the banner, and its Retry', async () => {
    phone.jira.inject({ on: SEARCH, as: 'reset', times: 2 });
    await tap('log-date', 'pick-month-prev', 'pick-2026-02-03');
    expect(at('log-day-total')).toHaveTextContent('–');
    await press('Retry');
    expect(at('log-day-total')).toHaveTextContent('0h 0m');
  });

  test.each([
    ['2026-03-19T15:04', '', 'Tue, Mar 3'],
    ['2026-03-19T15:05', '', 'Today'],
    ['2026-03-23T09:00', '1h', 'Tue, Mar 3'],
  ])('at %s, with the time "%s", gives the date %s', async (now, time, date) => {
    await fill({ 'log-time': time });
    jest.setSystemTime(new Date(`${now}+08:00`));
    await returnToApp();
    expect(at('log-date')).toHaveAccessibleName(`Date: ${date}`);
  });

  test('stays for an hour after each log, but not past midnight', async () => {
    const dateAt = async (now: string) => {
      jest.setSystemTime(new Date(`${now}+08:00`));
      await returnToApp();
      return textOf('log-date');
    };
    await fill({ 'log-key': 'PRJ-7', 'log-time': '1h' });
    await dateAt('2026-03-19T23:30');
    await tap('log-submit');
    expect([await dateAt('2026-03-19T23:59'), await dateAt('2026-03-20T00:01')]).toEqual([
      'Tue, Mar 3',
      'Today',
    ]);
  });
});

test('4h at 00:40 offers yesterday, and one tap logs it there, ending now', async () => {
  phone = await startPhone({ now: '2026-03-20T00:40:00+08:00' });
  await show(phone);
  await fill({ 'log-key': 'PRJ-12', 'log-time': '40' });
  expect(absent('log-yesterday')).toBe(true);
  await fill({ 'log-time': '4' });
  await press('Log it for yesterday');
  expect(phone.jira.own()).toMatchObject([
    { started: Date.parse('2026-03-19T20:40+08:00'), timeSpentSeconds: 4 * 3600 },
  ]);
  expect([textOf('toast'), textOf('log-date')]).toEqual([
    'Logged 4h on PRJ-12 for Thu, Mar 19',
    'Today',
  ]);
});

test('an hour in the picker is the full hour, and a start later than now gets a warning', async () => {
  await show(phone);
  await tap('log-start', 'pick-hour-15', 'pick-done');
  expect(at('log-start')).toHaveAccessibleName('Start time: 3:00 PM');
  expect(at('future-warning')).toBeOnTheScreen();
  await tap('log-start', 'pick-automatic');
  expect(absent('future-warning')).toBe(true);
});

test('a double tap shows no error, but a later tap with no time does, and closes the toast', async () => {
  await show(phone);
  await fill({ 'log-key': 'PRJ-12', 'log-time': '30m' });
  await doubleTap('log-submit');
  expect([absent('log-time-error'), absent('toast')]).toEqual([true, false]);
  await tap('log-submit');
  expect([absent('log-time-error'), absent('toast')]).toEqual([false, true]);
});

test('Undo deletes the entry and gives the form back', async () => {
  await show(phone);
  await log('PRJ-12', '1.5');
  phone.jira.inject({ on: /^DELETE/, as: 'late', savesAfterMs: 1000 });
  await press('Undo');
  expect(at('log-submit')).toBeDisabled();
  await wait(1000);
  expect([phone.jira.own(), at('log-time').props.defaultValue]).toEqual([[], '1.5']);
  expect(at('summary-total')).toHaveTextContent('0h 0m');
});

test("a screen reader's user has a minute to reach Undo", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await show(phone);
  await log('PRJ-12', '1h');
  await wait(60_000);
  expect(absent('toast-undo')).toBe(false);
  await wait(10_000);
  expect(absent('toast-undo')).toBe(true);
});

test('while an entry is on its way, its fields are locked and Enter sends no second one', async () => {
  await phone.run(addFavoriteByKey('PRJ-7'));
  await show(phone);
  phone.jira.inject({ on: POST, as: 'timeout' });
  await log('PRJ-12', '1.30');
  for (const id of ['log-submit', 'log-key', 'log-time', 'log-comment']) {
    expect(at(id)).toBeDisabled();
  }
  await fill({ 'log-key': 'PRJ-7', 'log-time': '2h', 'log-comment': 'Late' });
  await tap('log-key-clear', 'log-time-alternative', 'quick-15', 'chip-PRJ-7', 'log-date');
  expect(at('log-time')).toHaveDisplayValue('1.30');
  expect(at('log-key')).toHaveDisplayValue('PRJ-12');
  expect(at('log-comment')).toHaveDisplayValue('');
  expect(absent('pick-2026-03-18')).toBe(true);
  await act(() => at('log-time').props.onSubmitEditing());
  await wait();
  expect(phone.jira.sent(POST)).toHaveLength(1);

  await wait(15_000);
  await tap('chip-PRJ-7');
  await fill({ 'log-time': '2h' });
  expect(at('log-submit')).toHaveTextContent('Log 2h on PRJ-7');
});

test('a submit closes the suggestions', async () => {
  phone.jira.seed('PRJ-7', 30);
  await show(phone);
  await fill({ 'log-key': 'PRJ-12', 'log-time': '30m' });
  await focus('log-key');
  expect(keysOf('suggest')).toEqual(['PRJ-7']);
  phone.jira.inject({ on: POST, as: 'late', savesAfterMs: 20 });
  await tap('log-submit');
  expect(keysOf('suggest')).toEqual([]);
});

test('locking the form and freeing it renders neither the key field nor the chips', async () => {
  await phone.run(addFavoriteByKey('PRJ-12'));
  await show(phone);
  await fill({ 'log-key': 'PRJ-12', 'log-time': '45m' });
  const props = () => ['log-key-clear', 'quick-15', 'chip-PRJ-12'].map((id) => at(id).props);
  const before = props();
  phone.jira.inject({ on: POST, as: 'late', savesAfterMs: 200 });
  await tap('log-submit');
  expect(at('log-key')).toBeDisabled();
  await wait(200);
  expect(at('summary-total')).toHaveTextContent('0h 45m');
  props().forEach((now, index) => expect(now).toBe(before[index]));
});

test('a crash gives a screen with a way back', async () => {
  await show(phone);
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const worklog: any = { id: '1', issueId: '1', started: Date.now(), timeSpentSeconds: Symbol() };
  await act(() => phone.store.dispatch(worklogSaved({ worklog, at: 0 })));
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  await act(() =>
    phone.store.dispatch(worklogSaved({ worklog: { ...worklog, timeSpentSeconds: 0 }, at: 0 }))
  );
  await press('Retry');
  expect(at('summary-total')).toHaveTextContent('0h 0m');
  report.mockRestore();
});
