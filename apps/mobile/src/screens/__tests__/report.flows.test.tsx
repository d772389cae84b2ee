import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { refusal } from '../../stand-in/http';
import { touch } from '../../stand-in/site';
import { COLLEAGUE, SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import {
  absent,
  at,
  fill,
  press,
  relaunch,
  returnToApp,
  show,
  tap,
  wait,
} from '../../test-utils/screens';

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
  expect(at('day-2026-03-19')).toHaveTextContent('191:30');
  // A missed weekday shows its zero; a weekend and a day to come show nothing.
  expect(at('day-2026-03-02')).toHaveTextContent('20:00');
  expect(at('day-2026-03-01')).toHaveTextContent('1');
  expect(at('day-2026-03-20')).toHaveTextContent('20');
  expect(at('day-2026-03-05')).toHaveAccessibleName('5: 8:00, Thursday, March 5, 2026, 8 hours');
});

test('a day has one shade for no hours, one for under 8, and one for 8 or more', async () => {
  phone.jira.seed('PRJ-7', 479, '2026-03-04T09:00+08:00');
  phone.jira.seed('PRJ-7', 600, '2026-03-06T09:00+08:00');
  await tap('month-refresh');
  const shades = ['02', '19', '04', '05', '06'].map((day) => {
    const [cell] = at(`day-2026-03-${day}`).children as any[];
    return StyleSheet.flatten(cell.props.style).backgroundColor;
  });
  expect(shades).toEqual(['#E4DFD6', '#9FD4B7', '#9FD4B7', '#0A6E4A', '#0A6E4A']);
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

test('a day after it was chosen, the last month viewed gives way to this one', async () => {
  await tap('month-prev');
  jest.setSystemTime(new Date('2026-03-20T14:06+08:00'));
  await relaunch(phone);
  await tap('tab-report');
  expect(at('month-title')).toHaveTextContent('March 2026');
});

test('"Log time on this day" leads to Home with that date', async () => {
  await tap('day-2026-03-05', 'day-log');
  expect(at('log-day-total')).toHaveTextContent('8h 0m');
});

test('the sheet can move an entry to another day, but not to a future one', async () => {
  await tap('day-2026-03-19', entry, 'edit-date', 'pick-2026-03-20');
  expect(at('pick-error')).toBeOnTheScreen();
  await tap('pick-2026-03-17', 'edit-save');
  expect(phone.jira.own()[0]!.started).toBe(Date.parse('2026-03-17T09:00+08:00'));
  expect(at('day-total')).toHaveTextContent('0h 0m');
  expect(at('toast')).toHaveTextContent('Entry saved and moved to Tue, Mar 17');
});

describe('an entry that is opened while its day is still refreshing', () => {
  let release: () => void;
  beforeEach(async () => {
    touch(Object.assign(phone.jira.own()[0]!, { timeSpentSeconds: 3 * 3600 }));
    release = phone.jira.inject({ on: SEARCH, as: 'held' });
    await tap('day-2026-03-19', entry);
  });

  test('follows Jira in the fields that are untouched', async () => {
    await fill({ 'edit-comment': 'Typed' });
    release();
    await wait();
    expect([at('edit-time').props.defaultValue, at('edit-comment').props.defaultValue]).toEqual([
      '3h',
      'Refunds',
    ]);
    await tap('edit-save');
    expect(phone.jira.own()[0]).toMatchObject({ timeSpentSeconds: 3 * 3600, comment: 'Typed' });
  });

  test('sends a typed time although it is the one that was shown', async () => {
    await fill({ 'edit-time': '90m' });
    await tap('edit-save');
    expect(phone.jira.own()[0]!.timeSpentSeconds).toBe(5400);
  });
});

test('a 401 loses no edit', async () => {
  await tap('day-2026-03-19', entry);
  await fill({ 'edit-comment': 'Typed' });
  phone.jira.inject({ on: SEARCH, as: refusal(401) });
  await returnToApp();
  await tap('setup-submit');
  await tap('summary-open', entry);
  expect(at('edit-comment')).toHaveDisplayValue('Typed');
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

test("the start picker's × drops the change, and Done keeps it", async () => {
  await tap('day-2026-03-19', entry, 'edit-start', 'pick-hour-10', 'sheet-close');
  expect(at('edit-start')).toHaveAccessibleName('Start time: 9:00 AM');
  await tap('edit-start', 'pick-minute-30', 'pick-hour-10', 'pick-done');
  expect(at('edit-start')).toHaveAccessibleName('Start time: 10:30 AM');
});

test('a deleted entry can be logged again on another issue, with its comment and start', async () => {
  await tap('day-2026-03-19', entry, 'edit-delete', 'confirm-yes');
  await press('Log it again');
  await fill({ 'log-key': 'PRJ-7' });
  await press('Log 1h 30m on PRJ-7');
  expect(phone.jira.issue('PRJ-7').worklogs.at(-1)).toMatchObject({
    started: Date.parse('2026-03-19T09:00+08:00'),
    comment: 'Refunds',
  });
});

test('the comment of an entry over 24 hours can be edited', async () => {
  const long = phone.jira.seed('PRJ-7', 40 * 60);
  await tap('day-2026-03-19', `entry-${long.id}`);
  await wait(600);
  expect(absent('edit-time-error')).toBe(true);
  await fill({ 'edit-comment': 'Leave' });
  await tap('edit-save');
  expect(long).toMatchObject({ comment: 'Leave', timeSpentSeconds: 40 * 3600 });
});

test('a slow save locks the fields; after its timeout, an edit ends its card and Save waits for it', async () => {
  await tap('day-2026-03-19', entry);
  phone.jira.inject({ on: /^PUT/, as: 'timeout' });
  await fill({ 'edit-time': '45m' });
  await tap('edit-save');
  expect(at('edit-time')).toBeDisabled();
  await wait(15_000);
  expect(at('banner')).toHaveTextContent(/Connect to company VPN.*Not confirmed: the edit/);
  await fill({ 'edit-time': '50m' });
  expect(absent('banner')).toBe(true);
  await tap('edit-save');
  await wait(45_000);
  expect([absent('edit-time'), absent('banner')]).toEqual([true, true]);
  expect(at('day-total')).toHaveTextContent('0h 50m');
});

test('a sheet that is closed during a save still has its failure told', async () => {
  await tap('day-2026-03-19', entry);
  phone.jira.issue('PRJ-12').isLocked = true;
  phone.jira.inject({ on: /^PUT/, as: 'late', savesAfterMs: 3000 });
  await fill({ 'edit-time': '45m' });
  await tap('edit-save', 'sheet-close');
  await wait(3000);
  expect(at('banner')).toHaveTextContent(/No permission for this entry.*Not saved: the edit/);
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

test('a late answer does not close the sheet over what was typed since', async () => {
  await tap('day-2026-03-19', entry);
  phone.jira.inject({ on: /^PUT/, as: 'late', savesAfterMs: 25_000 });
  await fill({ 'edit-time': '3h' });
  await tap('edit-save');
  await wait(15_000);
  expect(at('banner')).toHaveTextContent(/the edit of 1h.30m on PRJ-12.*Time spent: 3h/);
  await fill({ 'edit-comment': 'Typed since' });
  await wait(10_000);
  expect(at('edit-comment')).toHaveDisplayValue('Typed since');
});

test("while an edit is on its way, the sheet's fields are locked", async () => {
  await tap('day-2026-03-19', entry);
  await fill({ 'edit-time': '45m' });
  phone.jira.inject({ on: /^PUT/, as: 'timeout' });
  await tap('edit-save');
  for (const id of ['edit-time', 'edit-date', 'edit-start', 'edit-comment', 'edit-delete']) {
    expect(at(id)).toBeDisabled();
  }
});

test('while a delete is on its way, its buttons are locked', async () => {
  phone.jira.inject({ on: /^DELETE/, as: 'timeout' });
  await tap('day-2026-03-19', entry, 'edit-delete', 'confirm-yes');
  expect(at('confirm-yes')).toBeDisabled();
  expect(at('confirm-no')).toBeDisabled();
});
