import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { addFavoriteByKey } from '../../application/issues/favorites';
import { addIssue, TYPE_IDS } from '../../stand-in/site';
import { SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import {
  absent,
  at,
  fill,
  keysOf,
  press,
  relaunch,
  search,
  show,
  tap,
  wait,
} from '../../test-utils/screens';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
  addIssue(phone.jira.site, 'PRJ-3', {
    summary: 'Checkout <b>{{x}}</b>',
    typeId: TYPE_IDS.story,
    assignee: 'manager',
  });
  await phone.run(addFavoriteByKey('PRJ-7'));
  await show(phone);
  await tap('tab-search');
});

test('shows each fact of a result, and stars and unstars it', async () => {
  await tap('search-stories-only');
  await search('checkout', 'manager');
  expect(at('result-PRJ-3')).toHaveTextContent(
    'PRJ-3Checkout <b>{{x}}</b>Story · Open · Demo Manager'
  );
  await press('Add PRJ-3 to favorites');
  expect(phone.state().favorites).toHaveLength(2);
  await press('Remove PRJ-3 from favorites');
  expect(phone.state().favorites).toHaveLength(1);
});

test.each([
  ['', '', 'Enter a keyword or a manager account'],
  ['nothing', '', 'No matching tasks'],
  ['', 'nobody', 'Jira has no account named nobody'],
])('"%s" by "%s" says: %s', async (keyword, manager, message) => {
  await search(keyword, manager);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('offline it shows the matching synced issues, "as of", and Retry runs the form as it is now', async () => {
  await search('', 'manager');
  phone.jira.isReachable = false;
  await search('check', 'Manager');
  expect([keysOf('result'), at('search-as-of')]).toMatchObject([['PRJ-3'], {}]);
  await search('review', 'manager');
  expect(screen.getByText(/No matching tasks on this device/)).toBeOnTheScreen();
  await fill({ 'search-keyword': 'payment', 'search-manager': '' });
  phone.jira.isReachable = true;
  await press('Retry');
  expect([keysOf('result'), absent('search-as-of')]).toEqual([['PRJ-12'], true]);
});

test('offline, words that read as a key still find their title', async () => {
  phone.jira.issue('PRJ-3').summary = 'Checkout on iOS 17';
  await search('', 'manager');
  phone.jira.isReachable = false;
  await search('ios 17', '');
  expect(keysOf('result')).toEqual(['PRJ-3']);
});

test('ticking "Stories only" takes the Tasks away, and a repeated search shows that it is working', async () => {
  phone.jira.issue('PRJ-12').reporter = 'manager';
  await search('', 'manager');
  await tap('search-stories-only');
  expect(keysOf('result')).toEqual(['PRJ-3']);
  phone.jira.inject({ on: SEARCH, as: 'timeout' });
  await tap('search-submit');
  expect(at('search-submit')).toBeBusy();
});

test('the manager is remembered at the next launch', async () => {
  await search('', '@manager');
  await relaunch(phone);
  await tap('tab-search');
  expect(at('search-manager')).toHaveDisplayValue('manager');
});

test('a slow earlier search never replaces a later one', async () => {
  const release = phone.jira.inject({ on: SEARCH, as: 'held' });
  await search('checkout');
  await search('payment');
  release();
  await wait();
  expect(keysOf('result')).toEqual(['PRJ-12']);
});

test('loads more on demand, and keeps its results with "as of" when offline', async () => {
  phone.jira.site.searchPageLimit = 2;
  times(3, (index) => addIssue(phone.jira.site, `BIG-${index + 1}`, { summary: 'Big' }));
  await search('big');
  phone.jira.isReachable = false;
  await press('Show more');
  expect(at('search-as-of')).toHaveTextContent('as of 2:05 PM');
  phone.jira.isReachable = true;
  await press('Retry');
  expect([keysOf('result'), screen.queryByTestId('search-more')]).toEqual([
    ['BIG-3', 'BIG-2', 'BIG-1'],
    null,
  ]);
});

test('Retry after a failed search reads the list afresh, not its next page', async () => {
  phone.jira.site.searchPageLimit = 2;
  times(3, (index) => addIssue(phone.jira.site, `BIG-${index + 1}`, { summary: 'Big' }));
  await search('big');
  phone.jira.isReachable = false;
  await search('big');
  expect([keysOf('result'), absent('search-as-of')]).toEqual([['BIG-3', 'BIG-2'], false]);
  addIssue(phone.jira.site, 'BIG-4', { summary: 'Big' });
  phone.jira.isReachable = true;
  await press('Retry');
  expect([keysOf('result'), absent('search-as-of')]).toEqual([['BIG-4', 'BIG-3'], true]);
});

describe('offline, it finds', () => {
  test('an issue that the user has only logged on, but not under a filter', async () => {
    phone.jira.issue('OPS-1').summary = '請求書のPDF出力';
    phone.jira.seed('OPS-1', 30);
    await tap('tab-home', 'summary-refresh', 'tab-search');
    phone.jira.isReachable = false;
    await search('請求書PDF');
    expect(keysOf('result')).toEqual(['OPS-1']);
    expect(at('search-as-of')).toHaveTextContent('as of 2:05 PM');
    await tap('search-stories-only');
    expect(keysOf('result')).toEqual([]);
  });

  test('a favorite after Clear cache, but no other synced issue', async () => {
    await search('checkout');
    await tap('tab-settings', 'clear-cache', 'tab-search');
    phone.jira.isReachable = false;
    await search('prj');
    expect(keysOf('result')).toEqual(['PRJ-7']);
  });

  test('its matches at once where Jira has just failed', async () => {
    phone.jira.inject({ on: SEARCH, as: 'timeout', times: 2 });
    await search('payment');
    await wait(15_000);
    await search('review');
    expect([keysOf('result'), absent('search-as-of')]).toEqual([['PRJ-7'], false]);
    expect(at('search-submit')).toBeBusy();
  });
});

test('Clear cache takes the results away, and leaves favorites and totals', async () => {
  await search('checkout');
  await tap('tab-settings', 'clear-cache');
  expect(at('toast')).toHaveTextContent('Cache cleared');
  await tap('tab-search');
  expect(screen.getByText('Search by keyword, by manager, or both')).toBeOnTheScreen();
  await wait(10);
  phone.jira.isReachable = false;
  await relaunch(phone);
  expect([keysOf('chip'), at('summary-count').children]).toEqual([['PRJ-7'], ['No hours logged']]);
  await tap('tab-search', 'search-new-subtask');
  expect(keysOf('parent')).toEqual([]);
});

test('a result shows the status that its details have just shown', async () => {
  await search('checkout');
  phone.jira.issue('PRJ-3').status = 'Done';
  await tap('result-PRJ-3', 'back');
  expect(at('result-PRJ-3')).toHaveTextContent(/Story · Done/);
});

test('only a manager that Jira knows is remembered, and a keyword search does not forget them', async () => {
  await search('', 'manager');
  await search('', 'nobody');
  await search('checkout', '');
  await relaunch(phone);
  await tap('tab-search');
  expect(at('search-manager')).toHaveDisplayValue('manager');
});

test('the parent search stops offering an issue that Jira has said is gone', async () => {
  await search('checkout');
  phone.jira.site.issues.pop();
  await tap('result-PRJ-3', 'back', 'search-new-subtask');
  expect(keysOf('parent')).toEqual(['PRJ-7']);
});

test('Show more waits for its page', async () => {
  phone.jira.site.searchPageLimit = 1;
  times(3, (index) => addIssue(phone.jira.site, `BIG-${index + 1}`, { summary: 'Big' }));
  await search('big');
  phone.jira.inject({ on: SEARCH, as: 'timeout' });
  await tap('search-more');
  expect(at('search-more')).toBeDisabled();
});
