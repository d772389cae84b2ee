import { screen } from '@testing-library/react-native';

import { COLLEAGUE, SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import { at, fill, press, show, tap, wait } from '../../test-utils/screens';

let phone: Phone;
let entry: string;

beforeEach(async () => {
  phone = await startPhone();
  entry = `entry-${phone.jira.seed('PRJ-12', 90, undefined, { comment: 'Refunds' }).id}`;
  phone.jira.seed('PRJ-7', 480, '2026-03-05T09:00+08:00');
  phone.jira.seed('PRJ-7', 60, '2026-02-28T23:30+08:00');
  await show(phone);
  await tap('tab-report');
});

test('the month shows its total, and each day its hours', () => {
  expect(at('month-total')).toHaveTextContent('9h 30m');
  expect(at('day-2026-03-19')).toHaveTextContent('191.5h');
  expect(at('day-2026-03-01')).toHaveTextContent('10h');
  expect(at('day-2026-03-05')).toHaveAccessibleName(
    '5: 8h, Thursday, March 5, 2026, 8 hours 0 minutes'
  );
});

test("paging quickly never shows one month's hours under another's title", async () => {
  const release = phone.jira.inject({ on: SEARCH, as: 'held' });
  await tap('month-prev');
  expect(at('month-total')).toHaveTextContent('–');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await tap('month-prev');
  release();
  await wait();
  expect(at('month-title')).toHaveTextContent('January 2026');
  expect(at('month-total')).toHaveTextContent('0h 0m');
});

test('it opens on the month last viewed, from the cache when offline, with a way back', async () => {
  await tap('month-prev');
  await screen.unmount();
  await phone.relaunch();
  phone.jira.isReachable = false;
  await show(phone);
  await tap('tab-report');
  expect(at('month-total')).toHaveTextContent('1h 0m');
  expect(at('month-as-of')).toHaveTextContent('as of 2:05 PM');
  await press('This month');
  expect(at('month-title')).toHaveTextContent('March 2026');
});

test('an edit reaches Jira, and the day, the month and Home follow', async () => {
  await tap('day-2026-03-19');
  expect(at(entry)).toHaveTextContent(/PRJ-12Payment API9:00 AM1h 30mRefunds/);
  await tap(entry);
  await fill({ 'edit-time': '25h' });
  await tap('edit-save');
  expect(at('edit-time-error')).toHaveTextContent('Enter time between 1m and 24h');
  await fill({ 'edit-time': '45m', 'edit-comment': 'Less' });
  await tap('edit-start', 'pick-hour-10', 'pick-done', 'edit-save');

  expect(phone.jira.own()[0]).toMatchObject({
    timeSpentSeconds: 2700,
    comment: 'Less',
    started: Date.parse('2026-03-19T10:00+08:00'),
  });
  expect(at('day-total')).toHaveTextContent('0h 45m');
  await tap('back');
  expect(at('month-total')).toHaveTextContent('8h 45m');
  await tap('tab-home');
  expect(at('summary-total')).toHaveTextContent('0h 45m');
});

test('the comment of an entry over 24 hours can be edited', async () => {
  const long = phone.jira.seed('PRJ-7', 40 * 60);
  await tap('day-2026-03-19', `entry-${long.id}`);
  await fill({ 'edit-comment': 'Leave' });
  await tap('edit-save');
  expect(long).toMatchObject({ comment: 'Leave', timeSpentSeconds: 40 * 3600 });
});

test('the sheet stays until a slow save has ended, so that its failure is seen', async () => {
  await tap('day-2026-03-19', entry);
  phone.jira.inject({ on: /^PUT/, as: 'timeout' });
  await fill({ 'edit-time': '45m' });
  await tap('edit-save', 'edit-cancel');
  await wait(15_000);
  expect(at('banner')).toHaveTextContent(/Connect to company VPN/);
  await press('Retry');
  expect(at('day-total')).toHaveTextContent('0h 45m');
});

test('delete asks first, and shows a refusal inside the sheet', async () => {
  await tap('day-2026-03-19', entry, 'edit-delete', 'confirm-no', 'edit-delete');
  const [worklog] = phone.jira.own();
  const { author } = worklog!;
  worklog!.author = COLLEAGUE;
  await tap('confirm-yes');
  expect(at('banner')).toHaveTextContent(/No permission for this entry/);

  worklog!.author = author;
  await tap('confirm-yes');
  expect(at('day-count')).toHaveTextContent('No hours logged');
});
