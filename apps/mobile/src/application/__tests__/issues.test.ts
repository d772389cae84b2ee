import fc from 'fast-check';
import times from 'lodash/times';

import { searchWords } from '../../domain/searchWords';
import { refusal } from '../../stand-in/http';
import { addIssue, TYPE_IDS } from '../../stand-in/site';
import { selectIssue } from '../../state/issueSelectors';
import { selectEntries } from '../../state/periodSelectors';
import { unconfirmedDismissed } from '../../state/writes';
import { SEARCH, startPhone, TODAY, type Phone } from '../../test-utils/phone';
import { createSubtask } from '../writes/createSubtask';
import { addFavorite, addFavoriteByKey, moveFavorite } from '../issues/favorites';
import { loadIssue, saveSummary, searchIssues } from '../issues/issues';

let phone: Phone;
const add = (key: string, summary: string, more = {}) =>
  addIssue(phone.jira.site, key, { summary, ...more });
const favoriteKeys = () => phone.state().favorites.map(({ key }) => key);

beforeEach(async () => {
  phone = await startPhone();
  add('PRJ-3', 'Checkout redesign', { typeId: TYPE_IDS.story, assignee: 'manager' });
});

async function found(query: object, startAt = 0) {
  const outcome: any = await phone.run(
    searchIssues({ keyword: '', manager: '', only: null, ...query }, startAt)
  );
  return outcome.problem ?? outcome.value.issues.map(({ key }: any) => key);
}

describe('search', () => {
  test("finds a manager's issues as assignee or reporter, and caches them", async () => {
    add('PRJ-4', 'Checkout bug', { reporter: 'manager' });
    add('PRJ-5', 'Checkout docs');
    add('PRJ-6', 'Other', { reporter: 'manager' });
    expect(await found({ manager: 'manager', keyword: 'check' })).toEqual(['PRJ-4', 'PRJ-3']);
    expect(phone.state().issues).toMatchObject([
      { key: 'PRJ-4' },
      { key: 'PRJ-3', isStory: true, assignee: 'Demo Manager' },
    ]);
  });

  test.each([
    ['[api] "fix" C:\\tmp', 'Fix [API] path C:\\tmp'],
    ['AND', 'Salt and pepper'],
    ['請求書', '請求書のPDF出力'],
    ['ＰＤＦ出力', '請求書のPDF出力'],
    ['-draft', 'Draft plan'],
    ['" OR key = "x', 'x or key'],
  ])('takes %s as text', async (keyword, summary) => {
    add('PRJ-20', summary);
    expect(await found({ keyword })).toEqual(['PRJ-20']);
  });

  test('no keyword or account breaks the JQL', async () => {
    const text = fc.string({
      unit: fc.constantFrom(...'"\'\\()[]{}*?~^:-+!&|/ \n\ta1請ー', ' AND ', ' OR '),
      minLength: 1,
    });
    await fc.assert(
      fc.asyncProperty(text, text, async (keyword, manager) => {
        if (searchWords(keyword).length > 0) expect(await found({ keyword })).toBeInstanceOf(Array);
        expect(await found({ manager })).toEqual({ code: 'unknownAccount', account: manager });
      }),
      { seed: 5, numRuns: 200 }
    );
  });

  test('takes an e-mail address as an account', async () => {
    phone.jira.site.users.push({ name: 'a.b@example.com', displayName: 'AB' });
    add('PRJ-4', 'Theirs', { assignee: 'a.b@example.com' });
    expect(await found({ manager: 'a.b@example.com' })).toEqual(['PRJ-4']);
  });

  test('names an unknown account that Jira answers with 400', async () => {
    phone.jira.inject({ on: SEARCH, as: refusal(400, 'No such value') });
    expect(await found({ manager: 'nobody' })).toMatchObject({
      code: 'unknownAccount',
      account: 'nobody',
    });
  });

  test('finds an issue by its key', async () => {
    expect([await found({ keyword: 'prj-3' }), await found({ keyword: 'PRJ-999' })]).toEqual([
      ['PRJ-3'],
      [],
    ]);
  });

  test('finds Stories by id on a Japanese Jira, and says when there is no such type', async () => {
    const [story, task] = phone.jira.site.types;
    Object.assign(story!, { name: 'ストーリー', iconUrl: '/avatar' });
    task!.name = '长篇故事';
    add('PRJ-4', 'Not a story', { assignee: 'manager' });
    expect(await found({ manager: 'manager', only: 'stories' })).toEqual(['PRJ-3']);
    story!.name = '要件';
    await phone.relaunch();
    expect(await found({ manager: 'manager', only: 'stories' })).toEqual({ code: 'noStoryType' });
  });
});

describe('favorites', () => {
  test('are checked in Jira and never doubled, not even under an old key', async () => {
    await phone.run(addFavoriteByKey('PRJ-7'));
    Object.assign(phone.jira.issue('PRJ-7'), { key: 'NEW-1', oldKeys: ['PRJ-7'] });
    expect(await phone.run(addFavoriteByKey('PRJ-7'))).toMatchObject({
      problem: { code: 'favoriteExists' },
    });
    expect(await phone.run(addFavoriteByKey('PRJ-99'))).toMatchObject({
      problem: { code: 'notFound' },
    });
    expect(phone.state().favorites).toMatchObject([{ key: 'NEW-1', summary: 'Code review' }]);
  });

  test.each([
    [0, 2, ['PRJ-7', 'PRJ-12', 'PRJ-3']],
    [2, 1, ['PRJ-3', 'PRJ-12', 'PRJ-7']],
    [0, -1, ['PRJ-3', 'PRJ-7', 'PRJ-12']],
  ])('move from %i to %i, and keep their order', async (from, to, order) => {
    for (const key of ['PRJ-3', 'PRJ-7', 'PRJ-12']) await phone.run(addFavoriteByKey(key));
    await phone.run(moveFavorite(phone.state().favorites[from]!.id, to));
    await phone.relaunch();
    expect(favoriteKeys()).toEqual(order);
  });

  test('stop at the limit', () => {
    times(501, (index) =>
      phone.store.dispatch(
        addFavorite({ id: `${index}`, key: `AB-${index}`, summary: '', issueType: '' })
      )
    );
    expect([favoriteKeys().length, phone.toast()]).toEqual([500, ['favoritesFull']]);
  });
});

test('a saved title reaches favorites, synced issues and entries, and a slow read does not undo it', async () => {
  await phone.log('30m');
  await phone.run(addFavoriteByKey('PRJ-12'));
  const release = phone.jira.inject({ on: /^GET \/issue/, as: 'held' });
  const slowRead = phone.store.dispatch(loadIssue('PRJ-12'));
  await jest.advanceTimersByTimeAsync(100);
  await phone.store.dispatch(saveSummary(selectIssue(phone.state(), 'PRJ-12')!, 'Renamed'));
  release();
  await slowRead;

  const state = phone.state();
  const titles = [phone.jira.issue('PRJ-12'), ...state.favorites, ...state.issues].map(
    ({ summary }) => summary
  );
  expect([...titles, selectEntries(state, TODAY)![0]!.issueSummary]).toEqual(
    times(4, () => 'Renamed')
  );
});

describe('a sub-task', () => {
  const DRAFT = {
    parentKey: 'PRJ-3',
    summary: 'Write notes',
    description: '',
    assignee: 'demo.user',
  };
  const CREATE = /^POST \/issue$/;
  const create = (more = {}) => phone.run(createSubtask({ ...DRAFT, ...more }));
  const children = () => phone.jira.site.issues.filter(({ parentId }) => parentId);
  const project = () => phone.jira.site.projects.PRJ!;

  test("takes its type from the parent's project, whatever it is called", async () => {
    phone.jira.site.types[2]!.name = 'サブタスク';
    expect(await create()).toMatchObject({ value: { key: 'PRJ-13' } });
    expect(children()).toMatchObject([
      { parentId: phone.jira.issue('PRJ-3').id, assignee: 'demo.user' },
    ]);
    expect(phone.jira.sent(CREATE)[0]!.body).not.toContain('description');
  });

  test('needs a sub-task type, and a parent that is none', async () => {
    await create();
    expect(await create({ parentKey: 'PRJ-13' })).toMatchObject({
      problem: { code: 'parentIsSubtask' },
    });
    project().typeIds.pop();
    expect(await create()).toMatchObject({ problem: { code: 'subtasksDisabled' } });
  });

  test('is not made again when a typo is fixed after a lost reply', async () => {
    phone.jira.inject({ on: CREATE, as: 'reset', afterSaving: true });
    await create({ summary: 'Writ notes' });
    await create();
    expect([children().length, phone.toast()]).toEqual([1, ['foundSubtask', 'formNotSent']]);
  });

  test('is not made again when the notice is dismissed and a typo is then fixed', async () => {
    phone.jira.inject({ on: CREATE, as: 'reset', afterSaving: true });
    await create({ summary: 'Writ notes' });
    phone.store.dispatch(unconfirmedDismissed('subtask'));
    await create();
    expect([children().length, phone.toast()]).toEqual([1, ['foundSubtask', 'formNotSent']]);
  });

  test('shows refused fields by name', async () => {
    Object.assign(project(), { requiredFields: { customfield_10310: 'Team' }, mayAssign: false });
    expect(await create()).toMatchObject({
      problem: { code: 'refused', fields: [{ name: 'Team' }, { id: 'assignee' }] },
    });
  });

  test.each([true, false])(
    'is made once after a lost reply and a relaunch (saved: %s)',
    async (afterSaving) => {
      await create();
      phone.jira.inject({ on: CREATE, as: 'timeout', afterSaving });
      expect(await create()).toMatchObject({ problem: { code: 'offline' } });
      await phone.relaunch();
      expect(await create()).toMatchObject({ value: { key: 'PRJ-14' } });
      expect(children()).toHaveLength(2);
    }
  );
});
