import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { addFavoriteByKey } from '../../application/issues/favorites';
import { addIssue, TYPE_IDS } from '../../stand-in/site';
import { SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import { at, fill, press, show, tap, wait } from '../../test-utils/screens';

let phone: Phone;
const keysOf = (prefix: string) =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}-[A-Z]`))
    .map(({ props }) => props.testID.slice(prefix.length + 1));

async function search(keyword: string, manager = '') {
  await fill({ 'search-keyword': keyword, 'search-manager': manager });
  await tap('search-submit');
}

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

describe('Search', () => {
  beforeEach(() => tap('tab-search'));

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
});

describe('Sub-task', () => {
  beforeEach(() => tap('tab-search', 'search-new-subtask'));

  async function findParent(text: string) {
    await fill({ 'subtask-parent-search': text });
    await wait(600);
    await wait();
  }

  test('finds its parent among the synced issues, and asks Jira only when that finds nothing', async () => {
    await findParent('ｐｒｊー７');
    expect([keysOf('parent'), phone.jira.sent(/summary\+%7E|summary\+~/)]).toEqual([['PRJ-7'], []]);
    await findParent('checkout');
    expect(keysOf('parent')).toEqual(['PRJ-3']);
    await findParent('nothing');
    expect(screen.getByText('No matching tasks')).toBeOnTheScreen();
  });

  test("shows Jira's field errors by name and keeps the input, then offers what to do next", async () => {
    await tap('subtask-submit');
    expect(at('subtask-parent-error')).toHaveTextContent('Choose a parent issue');
    await tap('parent-PRJ-7');
    await fill({ 'subtask-summary': 'Write notes' });
    phone.jira.site.projects.PRJ!.requiredFields = { customfield_10310: 'Team' };
    await tap('subtask-submit');
    expect(at('banner')).toHaveTextContent(/Team: Team is required\./);

    phone.jira.site.projects.PRJ!.requiredFields = {};
    phone.jira.inject({ on: /^POST/, as: 'reset', afterSaving: true });
    await tap('subtask-submit');
    expect(at('banner')).toHaveTextContent(/has not confirmed the new sub-task of PRJ-7/);
    await press('Retry');
    expect(at('subtask-created')).toHaveTextContent('PRJ-13');
    await press('Add to favorites');
    await press('Log time now');
    expect(at('log-key')).toHaveDisplayValue('PRJ-13');
    expect(keysOf('chip')).toEqual(['PRJ-7', 'PRJ-13']);
  });

  test('asks before typed text is lost', async () => {
    await fill({ 'subtask-summary': 'Write notes' });
    await tap('back', 'confirm-no');
    expect(at('subtask-summary')).toHaveDisplayValue('Write notes');
    await tap('back', 'confirm-yes');
    expect(screen.queryByTestId('subtask-summary')).toBeNull();
  });
});

describe('Issue Detail', () => {
  beforeEach(() => tap('tab-favorites'));

  test('a failed save restores the old title, and Retry still has the new one', async () => {
    await onFavorite('PRJ-7', 'details');
    phone.jira.isReachable = false;
    await fill({ 'issue-summary': 'Design review' });
    await tap('issue-save');
    expect(at('issue-summary')).toHaveDisplayValue('Code review');

    phone.jira.isReachable = true;
    await press('Retry');
    expect(at('issue-summary')).toHaveDisplayValue('Design review');
    await tap('back');
    expect(at('favorite-PRJ-7')).toHaveTextContent(/Design review/);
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
});
