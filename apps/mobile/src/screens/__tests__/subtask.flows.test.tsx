import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { loadIssueDetails } from '../../application/issues/loadIssue';
import { refusal } from '../../stand-in/http';
import { addIssue, TYPE_IDS } from '../../stand-in/site';
import { startPhone, type Phone } from '../../test-utils/phone';
import { absent, at, fill, keysOf, press, show, tap, wait } from '../../test-utils/screens';

const CREATE = /^POST \/issue$/;

let phone: Phone;
const children = () => phone.jira.site.issues.filter(({ parentId }) => parentId);

async function findParent(text: string) {
  await fill({ 'subtask-parent-search': text });
  await wait(600);
  await wait();
}

async function open(parentKey: string, summary: string) {
  await tap('search-new-subtask');
  await findParent(parentKey);
  await tap(`parent-${parentKey}`);
  await fill({ 'subtask-summary': summary });
}

beforeEach(async () => {
  phone = await startPhone();
  addIssue(phone.jira.site, 'PRJ-1', { summary: 'Onboarding' });
  addIssue(phone.jira.site, 'PRJ-3', { summary: 'Checkout', typeId: TYPE_IDS.story });
  await phone.run(loadIssueDetails('PRJ-12'));
  await show(phone);
  await tap('tab-search');
});

describe('the parent search', () => {
  beforeEach(() => tap('search-new-subtask'));

  test("shows the synced matches at once and adds Jira's, with an exact key first", async () => {
    await fill({ 'subtask-parent-search': 'ｐｒｊー１' });
    expect(keysOf('parent')).toEqual(['PRJ-12']);
    await findParent('ｐｒｊー１');
    expect(keysOf('parent')).toEqual(['PRJ-1', 'PRJ-12']);
    await findParent('nothing');
    expect(screen.getByText('No matching tasks')).toBeOnTheScreen();
  });

  test('says when there are more, and starts with few', async () => {
    times(9, (index) => addIssue(phone.jira.site, `BIG-${index + 1}`, { summary: 'Big' }));
    await findParent('big');
    expect([keysOf('parent').length, absent('subtask-parent-more')]).toEqual([8, false]);
    await findParent('');
    expect(keysOf('parent')).toHaveLength(2);
  });

  test("says why a sub-task's key is not offered", async () => {
    addIssue(phone.jira.site, 'PRJ-20', { typeId: TYPE_IDS.subtask });
    await findParent('prj-20');
    expect(at('subtask-parent-problem')).toHaveTextContent(/A sub-task can't be a parent/);
  });
});

test('several types are a choice, which starts on the plain Sub-task', async () => {
  phone.jira.site.types.push({ id: '9', name: 'Sub-bug', subtask: true, iconUrl: '' });
  phone.jira.site.projects.PRJ!.typeIds.unshift('9');
  await open('PRJ-3', 'Crash on save');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Sub-task');
  await press('Sub-bug', 'radio');
  await tap('subtask-submit');
  expect(children()).toMatchObject([{ typeId: '9' }]);
});

test("Jira's field errors show by name and keep the input; a lost reply ends in what to do next", async () => {
  await tap('search-new-subtask', 'subtask-submit');
  expect(at('subtask-parent-error')).toHaveTextContent('Choose a parent issue');
  await tap('parent-PRJ-12');
  await fill({ 'subtask-summary': 'Write notes' });
  phone.jira.site.projects.PRJ!.requiredFields = { customfield_10310: 'Team' };
  await tap('subtask-submit');
  expect(at('banner')).toHaveTextContent(/Team: Team is required\./);

  phone.jira.site.projects.PRJ!.requiredFields = {};
  phone.jira.inject({ on: CREATE, as: 'timeout', afterSaving: true });
  await tap('subtask-submit');
  await wait(15_000);
  expect(at('banner')).toHaveTextContent(/Not confirmed: a sub-task of PRJ-12.*Write notes/);
  await press('Retry');
  expect(at('subtask-created')).toHaveTextContent('PRJ-13');
  await press('Add to favorites');
  await press('Log time now');
  expect(at('log-key')).toHaveDisplayValue('PRJ-13');
  expect([keysOf('chip'), keysOf('pending')]).toEqual([['PRJ-13'], []]);
});

test.each([
  ['still on its way', 0],
  ['just made', 8000],
])(
  'Create on a slow link, Back, and Create again, with the first %s: a question',
  async (_, ms) => {
    phone.jira.inject({ on: CREATE, as: 'late', savesAfterMs: 8000 });
    await open('PRJ-3', 'Write notes');
    await tap('subtask-submit');
    expect(at('subtask-summary')).toBeDisabled();
    await tap('back');
    await open('PRJ-3', 'Write notes');
    await wait(ms);
    await tap('subtask-submit');
    await wait(8000);
    expect([children().length, absent('confirm-yes')]).toEqual([1, false]);
  }
);

test("in a form under another parent, Retry sends the card's sub-task and leaves the form alone", async () => {
  phone.jira.inject({ on: CREATE, as: 'reset' });
  await open('PRJ-3', 'Write notes');
  await tap('subtask-submit', 'back');
  await open('PRJ-1', 'Half-ty');
  await press('Retry');
  expect(children()).toMatchObject([
    { summary: 'Write notes', parentId: phone.jira.issue('PRJ-3').id },
  ]);
  expect(at('pending-PRJ-3')).toHaveTextContent(/Created: a sub-task of PRJ-3.*PRJ-13/);
  expect(at('subtask-summary')).toHaveDisplayValue('Half-ty');
});

test('a 401 loses nothing that was typed and not yet sent', async () => {
  await tap('search-new-subtask');
  await fill({ 'subtask-summary': 'Write notes' });
  phone.jira.inject({ on: /./, as: refusal(401) });
  await findParent('check');
  await tap('setup-submit', 'tab-search', 'search-new-subtask');
  expect(at('subtask-summary')).toHaveDisplayValue('Write notes');
});

test('leaving asks before typed text is lost', async () => {
  await open('PRJ-3', 'Write notes');
  await tap('back', 'confirm-no');
  expect(at('subtask-summary')).toHaveDisplayValue('Write notes');
  await tap('back', 'confirm-yes');
  expect(absent('subtask-summary')).toBe(true);
});

test('Create, Back, and then a 401: the sub-task waits on a card', async () => {
  await open('PRJ-3', 'Write notes');
  const { tokens } = phone.jira.site;
  phone.jira.inject({ on: /^GET \/issue/, as: 'late', savesAfterMs: 3000 });
  await tap('subtask-submit', 'back');
  phone.jira.site.tokens = {};
  await wait(3000);
  phone.jira.site.tokens = tokens;
  await tap('setup-submit');
  expect(at('pending-PRJ-3')).toHaveTextContent(/Not created.*Write notes/);
});

test.each([
  [null, /did not assign it to demo.user.*Assignee: Unassigned/],
  ['manager', /did not assign it to demo.user.*Assignee: Demo Manager/],
  ['demo.user', null],
])(
  'a sub-task that Jira gave to %s says so if that is not who was asked for',
  async (assignee, note) => {
    await open('PRJ-3', 'Write the notes');
    const release = phone.jira.inject({ on: CREATE, as: 'held' });
    await tap('subtask-submit');
    children()[0]!.assignee = assignee;
    release();
    await wait();
    expect(absent('subtask-created')).toBe(false);
    if (note) expect(at('subtask-not-assigned')).toHaveTextContent(note);
    else expect(absent('subtask-not-assigned')).toBe(true);
  }
);

test('while a sub-task is on its way, its form is locked', async () => {
  await open('PRJ-3', 'Write the notes');
  phone.jira.inject({ on: CREATE, as: 'timeout' });
  await tap('subtask-submit');
  for (const id of ['submit', 'summary', 'description', 'assignee']) {
    expect(at(`subtask-${id}`)).toBeDisabled();
  }
});
