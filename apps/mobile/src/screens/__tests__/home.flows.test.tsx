import { act, fireEvent, screen } from '@testing-library/react-native';

import { entrySaved } from '../../state/worklogs';
import { NOW, POST, SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import { at, fill, log, press, returnToApp, show, tap, wait } from '../../test-utils/screens';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
});

test('PRJ-12 and 1h30m give a toast, a new total and an empty time field', async () => {
  await show(phone);
  expect(at('summary-count')).toHaveTextContent('No hours logged');
  await fill({ 'log-key': 'PRJ-12', 'log-time': '1h30m' });
  await press('Log 1h 30m');

  expect(phone.jira.own()).toMatchObject([{ timeSpentSeconds: 5400 }]);
  expect(at('summary-total')).toHaveTextContent('1h 30m');
  expect(at('summary-count')).toHaveTextContent('1 entry');
  expect(at('toast')).toHaveTextContent('Logged 1h 30m on PRJ-12');
  expect(at('log-time')).toHaveDisplayValue('');
  expect(screen.queryByTestId('log-time-error')).toBeNull();
  await wait(5000);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a launch shows the cached total with "as of" before Jira answers, and a dash without one', async () => {
  phone.jira.inject({ on: SEARCH, as: 'timeout' });
  await show(phone);
  expect(at('summary-total')).toHaveTextContent('–');
  await log('PRJ-12', '45m');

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
  await fill({ 'log-time': '1.30' });
  expect(at('log-time-reading')).toHaveTextContent('Reads as 1h 18m');
  await press('Did you mean 1h 30m?');
  expect(at('log-time')).toHaveDisplayValue('1:30');
  expect(at('log-submit')).toHaveTextContent('Log 1h 30m');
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
  await press('Log 1h 0m on Fri, Feb 27');

  expect(phone.jira.own()).toMatchObject([{ started: Date.parse('2026-02-27T23:31+08:00') }]);
  expect(at('toast')).toHaveTextContent('Logged 1h 0m on PRJ-12 for Fri, Feb 27');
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

test('the button is disabled in flight; a lost reply gives the banner, and Retry finds the entry', async () => {
  await show(phone);
  phone.jira.inject({ on: POST, as: 'timeout', afterSaving: true });
  await log('PRJ-12', '30m');
  expect(at('log-submit')).toBeDisabled();
  await fireEvent(at('log-time'), 'submitEditing');
  await wait(15_000);
  expect(at('banner')).toHaveTextContent(
    /Connect to company VPN.*has not confirmed 0h 30m on PRJ-12/
  );

  await press('Retry');
  expect(at('toast')).toHaveTextContent('0h 30m on PRJ-12 was already logged');
  expect([screen.queryByTestId('banner'), phone.jira.own().length]).toEqual([null, 1]);
});

test.each([
  [[], 'Log 8h 0m on Thu, Mar 19', '2026-03-19T06:05+08:00'],
  [['log-date-reset'], 'Log 8h 0m', '2026-03-23T10:00+08:00'],
])(
  'days later, an unconfirmed entry logs on the day that the form shows (%#)',
  async (taps, button, start) => {
    phone.jira.inject({ on: POST, as: 'reset' });
    await phone.log('8h');
    jest.setSystemTime(new Date('2026-03-23T18:00+08:00'));
    await phone.relaunch();
    await show(phone);
    await tap(...taps);
    await press(button);
    expect(phone.jira.own()).toMatchObject([{ started: Date.parse(start) }]);
    expect(phone.state().draft.date).toBeNull();
  }
);

test("a refusal shows Jira's reason as it is", async () => {
  await show(phone);
  phone.jira.issue('PRJ-12').isLocked = true;
  await log('PRJ-12', '30m');
  expect(at('banner')).toHaveTextContent(/Jira refused this.*non-editable workflow state/);
  expect(at('log-time')).toHaveDisplayValue('30m');
});

test('two identical entries are pointed out', async () => {
  [1, 2].forEach(() => phone.jira.seed('PRJ-12', 30));
  await show(phone);
  expect(at('summary-identical')).toHaveTextContent(/2 identical entries exist on PRJ-12/);
});

test('a crash gives a screen with a way back', async () => {
  await show(phone);
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken: any = { id: '1', started: NOW, timeSpentSeconds: 0, comment: null };
  await act(() => phone.store.dispatch(entrySaved(broken)));
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  await act(() => phone.store.dispatch(entrySaved({ ...broken, comment: '' })));
  await press('Retry');
  expect(at('summary-total')).toHaveTextContent('0h 0m');
  report.mockRestore();
});
