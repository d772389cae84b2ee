import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { addFavoriteByKey } from '../../application/issues/favorites';
import { addIssue, touch, TYPE_IDS } from '../../stand-in/site';
import { startPhone, type Phone } from '../../test-utils/phone';
import {
  absent,
  at,
  doubleTap,
  fill,
  keysOf,
  press,
  relaunch,
  returnToApp,
  search,
  show,
  tap,
  wait,
} from '../../test-utils/screens';

let phone: Phone;

async function onFavorite(key: string, actionName: string) {
  await fireEvent(at(`favorite-${key}`), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

beforeEach(async () => {
  phone = await startPhone();
  addIssue(phone.jira.site, 'PRJ-3', {
    summary: 'Checkout <b>{{x}}</b>',
    typeId: TYPE_IDS.story,
    assignee: 'manager',
  });
  await phone.run(addFavoriteByKey('PRJ-7'));
  await show(phone);
});

describe('Favorites', () => {
  test('are added by key, and moved and deleted by accessibility actions', async () => {
    await tap('tab-favorites');
    await fill({ 'favorite-add-key': 'prj-12' });
    await tap('favorite-add-submit');
    expect(at('favorite-add-key')).toHaveDisplayValue('');
    await onFavorite('PRJ-12', 'moveUp');
    await tap('tab-home');
    expect(keysOf('chip')).toEqual(['PRJ-12', 'PRJ-7']);

    await tap('tab-favorites');
    await onFavorite('PRJ-12', 'delete');
    await onFavorite('PRJ-7', 'delete');
    expect(screen.getByText('Star issues from search or add by key')).toBeOnTheScreen();
  });

  test('Undo puts a deleted one back in its place', async () => {
    await tap('tab-favorites');
    await fill({ 'favorite-add-key': 'PRJ-12' });
    await tap('favorite-add-submit');
    await onFavorite('PRJ-7', 'delete');
    await press('Undo');
    await tap('tab-home');
    expect(keysOf('chip')).toEqual(['PRJ-7', 'PRJ-12']);
  });

  test('Enter twice on a slow Add adds once, and says only that', async () => {
    await tap('tab-favorites');
    phone.jira.inject({ on: /^GET \/issue/, as: 'late', savesAfterMs: 1000, times: 2 });
    await fill({ 'favorite-add-key': 'PRJ-12' });
    await fireEvent(at('favorite-add-key'), 'submitEditing');
    await wait(300);
    await fireEvent(at('favorite-add-key'), 'submitEditing');
    await wait(1000);
    expect([at('toast').children, absent('banner')]).toEqual([['Added PRJ-12 to favorites'], true]);
  });

  test('a chip follows a rename in Jira on return to the app', async () => {
    touch(Object.assign(phone.jira.issue('PRJ-7'), { summary: 'Renamed' }));
    await returnToApp();
    await wait();
    expect(at('chip-PRJ-7')).toHaveTextContent(/Renamed/);
  });

  test('a list that could not be read is not shown as empty, and can be given up', async () => {
    phone.device.rows.set('work-hours/favorites', '{');
    await relaunch(phone);
    await tap('tab-favorites');
    expect(at('unread-data')).toHaveTextContent(/couldn't be read/);
    expect(screen.queryByText('Star issues from search or add by key')).toBeNull();
    await press('Discard');
    await tap('confirm-yes');
    expect(screen.getByText('Star issues from search or add by key')).toBeOnTheScreen();
  });

  test.each([
    ['chip', ['chip-PRJ-7']],
    ['row', ['tab-favorites', 'favorite-PRJ-7']],
  ])('a %s fills in the key and keeps the rest of the draft', async (_, taps) => {
    await fill({ 'log-key': 'OPS-1', 'log-time': '2h' });
    await tap(...taps);
    expect(at('log-key')).toHaveDisplayValue('PRJ-7');
    expect(at('log-time')).toHaveDisplayValue('2h');
  });
});

describe('a double tap on a quick Jira', () => {
  test('stars once', async () => {
    await tap('tab-search');
    await search('checkout');
    await doubleTap('result-star-PRJ-3');
    expect(at('toast')).toHaveTextContent('Added PRJ-3 to favorites');
  });

  test('adds a favorite, and shows no error', async () => {
    await tap('tab-favorites');
    await fill({ 'favorite-add-key': 'PRJ-12' });
    await doubleTap('favorite-add-submit');
    expect([keysOf('favorite'), absent('favorite-add-key-error')]).toEqual([
      ['PRJ-7', 'PRJ-12'],
      true,
    ]);
  });

  test('saves a title, and says so', async () => {
    await tap('tab-favorites');
    await onFavorite('PRJ-7', 'details');
    await fill({ 'issue-summary': 'Design review' });
    await doubleTap('issue-save');
    expect(at('toast')).toHaveTextContent('Summary saved');
  });

  test('shows more, and opens nothing', async () => {
    phone.jira.site.searchPageLimit = 1;
    times(2, (index) => addIssue(phone.jira.site, `BIG-${index + 1}`, { summary: 'Big' }));
    await tap('tab-search');
    await search('big');
    await doubleTap('search-more', 'result-BIG-1');
    expect(absent('issue-summary')).toBe(true);
  });

  test('steps twice on a stepper', async () => {
    await tap('tab-report');
    await doubleTap('month-prev');
    expect(at('month-title')).toHaveTextContent('January 2026');
  });
});

describe('Issue Detail', () => {
  beforeEach(() => tap('tab-favorites'));

  async function failToSave(summary: string) {
    await onFavorite('PRJ-7', 'details');
    phone.jira.issue('PRJ-7').isLocked = true;
    await fill({ 'issue-summary': summary });
    await tap('issue-save');
    phone.jira.issue('PRJ-7').isLocked = false;
  }

  test('a refused save restores the old title, and Retry sends the one that it names', async () => {
    await failToSave('Design review');
    expect(at('issue-summary')).toHaveDisplayValue('Code review');
    expect(at('banner')).toHaveTextContent(/Not saved: the new summary of PRJ-7.*Design review/);
    await press('Retry');
    expect(at('issue-summary')).toHaveDisplayValue('Design review');
    await tap('back');
    expect(at('favorite-PRJ-7')).toHaveTextContent(/Design review/);
  });

  test('a save whose reply is lost does not claim that the old title is back', async () => {
    await onFavorite('PRJ-7', 'details');
    phone.jira.inject({ on: /^PUT/, as: 'timeout', afterSaving: true });
    await fill({ 'issue-summary': 'Design review' });
    await tap('issue-save');
    expect(at('issue-summary')).toBeDisabled();
    await wait(15_000);
    expect(at('banner')).toHaveTextContent(/Not confirmed: the new summary of PRJ-7/);
    expect(at('issue-summary')).toHaveDisplayValue('Design review');
    await wait(46_000);
    expect([at('toast').children, absent('banner')]).toEqual([['Summary saved'], true]);
  });

  test('a refusal after the user has left is told, and the title waits on a card', async () => {
    await onFavorite('PRJ-7', 'details');
    phone.jira.issue('PRJ-7').isLocked = true;
    phone.jira.inject({ on: /^PUT/, as: 'late', savesAfterMs: 3000 });
    await fill({ 'issue-summary': 'Design review' });
    await tap('issue-save', 'back');
    await wait(3000);
    expect(at('toast')).toHaveTextContent(/Not saved: the new summary of PRJ-7/);
    phone.jira.issue('PRJ-7').isLocked = false;
    await tap('tab-home', 'pending-retry-PRJ-7');
    expect(at('chip-PRJ-7')).toHaveTextContent(/Design review/);
  });

  test("a title's refusal goes when the title is edited", async () => {
    await failToSave('Design review');
    await fill({ 'issue-summary': 'Other' });
    expect(absent('banner')).toBe(true);
  });

  test("Save with nothing typed leaves a colleague's rename alone", async () => {
    await onFavorite('PRJ-7', 'details');
    phone.jira.issue('PRJ-7').summary = 'Renamed by a colleague';
    await tap('issue-save');
    expect(phone.jira.sent(/^PUT/)).toEqual([]);
  });

  test('a 401 loses no title that was typed and not yet saved', async () => {
    phone.jira.inject({ on: /^GET \/issue/, as: 'late', savesAfterMs: 1000 });
    await onFavorite('PRJ-7', 'details');
    await fill({ 'issue-summary': 'Design review' });
    const { tokens } = phone.jira.site;
    phone.jira.site.tokens = {};
    await wait(1000);
    phone.jira.site.tokens = tokens;
    await tap('setup-submit', 'tab-favorites');
    await onFavorite('PRJ-7', 'details');
    expect(at('issue-summary')).toHaveDisplayValue('Design review');
  });

  test('offline it shows the synced copy with "as of"; online, the newest title', async () => {
    phone.jira.isReachable = false;
    phone.jira.issue('PRJ-7').summary = 'Changed in Jira';
    await onFavorite('PRJ-7', 'details');
    expect(at('issue-as-of')).toHaveTextContent('as of 2:05 PM');
    phone.jira.isReachable = true;
    await press('Retry');
    expect(at('issue-summary')).toHaveDisplayValue('Changed in Jira');
  });

  test('offline after Clear cache, a favorite still shows its title and type', async () => {
    await tap('tab-settings', 'clear-cache', 'tab-favorites');
    phone.jira.isReachable = false;
    await onFavorite('PRJ-7', 'details');
    expect(at('issue-summary')).toHaveDisplayValue('Code review');
    expect(screen.getByText('Task')).toBeOnTheScreen();
  });
});
