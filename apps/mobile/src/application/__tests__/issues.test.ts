import fc from 'fast-check';
import times from 'lodash/times';

import { searchWords } from '../../domain/searchWords';
import { refusal } from '../../stand-in/http';
import { addIssue, touch, TYPE_IDS } from '../../stand-in/site';
import { selectTitle } from '../../state/issueSelectors';
import { SEARCH, startPhone, type Phone } from '../../test-utils/phone';
import { addFavorite, addFavoriteByKey, moveFavorite } from '../issues/favorites';
import { loadIssueDetails } from '../issues/loadIssue';
import { searchIssues } from '../issues/searchIssues';
import { clearCache } from '../session/settings';
import { refreshFavoriteTitles } from '../totals/backgroundReads';
import type { UseCase } from '../useCase';
import { editForm, untieForm } from '../writes/updatePending';
import { retryPending, submitForm, submitWrite } from '../writes/submitWrite';

let phone: Phone;
const add = (key: string, summary: string, more = {}) =>
  addIssue(phone.jira.site, key, { summary, ...more });
const favoriteKeys = () => phone.state().favorites.map(({ id }) => phone.state().titles[id]?.key);

beforeEach(async () => {
  phone = await startPhone();
  add('PRJ-3', 'Checkout redesign', { typeId: TYPE_IDS.story, assignee: 'manager' });
});

async function found(query: object, startAt = 0) {
  const outcome: any = await phone.run(
    searchIssues({ keyword: '', manager: '', only: null, ...query }, startAt)
  );
  return outcome.problem ?? outcome.value.ids.map((id: string) => phone.state().titles[id]!.key);
}

describe('search', () => {
  test("finds a manager's issues as assignee or reporter, and caches them", async () => {
    add('PRJ-4', 'Checkout bug', { reporter: 'manager' });
    add('PRJ-5', 'Checkout docs');
    add('PRJ-6', 'Other', { reporter: 'manager' });
    expect(await found({ manager: 'manager', keyword: 'check' })).toEqual(['PRJ-4', 'PRJ-3']);
    expect(phone.state().issues).toMatchObject([
      { people: ['manager', 'demo manager'] },
      { isStory: true, assignee: 'Demo Manager' },
    ]);
  });

  test.each([
    ['[api] "fix" C:\\tmp', 'Fix [API] path C:\\tmp'],
    ['AND', 'Salt and pepper'],
    ['請求書', '請求書のPDF出力'],
    ['ＰＤＦ出力', '請求書のPDF出力'],
    ['CVE-2031-4455', 'Patch CVE-2031-4455 now'],
    ['utf-8 export', 'Export as UTF-8'],
    ['R&D', 'R&D budget'],
    ['ＳＤＫ', '決済ＳＤＫの改修'],
    ['ｻｰﾊﾞｰ', 'ｻｰﾊﾞｰ移行'],
    ['don’t', 'Logs don’t rotate'],
    ["don't", 'Logs don’t rotate'],
    ['don’t', "Logs don't rotate"],
    ['C++', 'C++ toolchain'],
    ['-draft', 'Draft plan'],
    ['" OR key = "x', 'x or key'],
  ])('takes %s as text', async (keyword, summary) => {
    add('PRJ-20', summary);
    expect(await found({ keyword })).toEqual(['PRJ-20']);
  });

  describe.each([false, true])('with an index that keeps unspaced text whole (%s)', (isWhole) => {
    test.each([
      ['3月', '3月分の請求'],
      ['A社', 'A社向け見積'],
      ['サーバー', 'サーバーリプレース計画'],
      ['CVE-2031', 'CVE-2031-4455 patch'],
      ['plan A社', 'Plan A社向け見積'],
    ])('%s finds a title that begins so', async (keyword, summary) => {
      phone.jira.site.indexesWholeRuns = isWhole;
      add('PRJ-20', summary);
      expect(await found({ keyword })).toEqual(['PRJ-20']);
    });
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
    phone.jira.inject({ on: SEARCH, as: refusal(400, "値 'nobody' は存在しません") });
    expect(await found({ manager: 'nobody' })).toMatchObject({
      code: 'unknownAccount',
      account: 'nobody',
    });
  });

  test('does not blame the account for another 400', async () => {
    phone.jira.inject({ on: SEARCH, as: refusal(400, 'Unable to parse the text') });
    expect(await found({ manager: 'the', keyword: 'x' })).toMatchObject({ code: 'refused' });
  });

  test('finds a key together with its own manager only', async () => {
    expect(await found({ keyword: 'PRJ-3', manager: 'Manager' })).toEqual(['PRJ-3']);
    expect(await found({ keyword: 'PRJ-7', manager: 'manager' })).toEqual([]);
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
    expect(favoriteKeys()).toEqual(['NEW-1']);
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
    times(501, (index) => phone.store.dispatch(addFavorite({ id: `${index}`, issueType: '' })));
    expect([favoriteKeys().length, phone.toast()]).toEqual([500, 'favoritesFull']);
  });
});

describe('a title', () => {
  const title = (key = 'PRJ-12') => selectTitle(phone.state(), key)?.summary;
  const saving = (summary: string, issueKey = 'PRJ-12') =>
    submitWrite({ kind: 'summary', issueKey, summary, previous: title(issueKey) ?? null });
  beforeEach(async () => {
    await phone.log('30m');
    await phone.run(addFavoriteByKey('PRJ-12'));
    await phone.run(addFavoriteByKey('PRJ-7'));
  });

  test('is not undone by a slow read, a lagging search, Clear cache or a relaunch', async () => {
    const release = phone.jira.inject({ on: /^GET \/issue/, as: 'held' });
    await phone.start(loadIssueDetails('PRJ-12'));
    touch(phone.jira.issue('PRJ-12'));
    touch(phone.jira.issue('PRJ-12'));
    phone.jira.lagIndex();
    await phone.start(saving('Renamed'));
    await phone.start(release);
    await phone.run(clearCache());
    await phone.relaunch();
    await found({ keyword: 'payment' });
    await phone.refresh();
    expect([title(), phone.jira.issue('PRJ-12').summary]).toEqual(['Renamed', 'Renamed']);
  });

  test('outranks an older copy although the read after its save fails', async () => {
    phone.jira.lagIndex();
    phone.jira.inject({ on: /^GET \/issue/, as: 'reset', times: 2 });
    await phone.run(saving('Renamed'));
    await found({ keyword: 'payment' });
    expect(title()).toBe('Renamed');
  });

  test('of a favorite follows a rename in Jira', async () => {
    touch(Object.assign(phone.jira.issue('PRJ-12'), { summary: 'Renamed there' }));
    await phone.run(refreshFavoriteTitles());
    expect(title()).toBe('Renamed there');
  });

  test('whose reply is lost is not confirmed, and then the truth is told', async () => {
    phone.jira.inject({ on: /^PUT/, as: 'reset', afterSaving: true });
    phone.jira.inject({ on: /^GET \/issue/, as: 'reset', times: 2 });
    await phone.run(saving('Renamed'));
    expect([phone.statuses(), phone.total()?.isCurrent]).toEqual([['notConfirmed'], true]);
    await phone.refresh();
    expect([phone.cards(), phone.toast(), title()]).toEqual([[], 'summarySaved', 'Renamed']);
  });

  test('that never arrived is not saved, and the next one takes its place', async () => {
    phone.jira.inject({ on: /^PUT/, as: 'reset' });
    await phone.run(saving('Renamd'));
    expect([phone.statuses(), title()]).toEqual([['notSaved'], 'Payment API']);
    await phone.run(saving('Renamed'));
    expect([phone.cards(), title()]).toEqual([[], 'Renamed']);
  });

  test("is not sent by Retry over a colleague's rename", async () => {
    phone.jira.inject({ on: /^PUT/, as: 'reset' });
    await phone.run(saving('Mine'));
    touch(Object.assign(phone.jira.issue('PRJ-12'), { summary: 'Theirs' }));
    await phone.retry();
    expect([title(), phone.problems()]).toEqual(['Theirs', [{ code: 'changed' }]]);
  });

  test("is saved while another issue's is still on its way", async () => {
    phone.jira.inject({ on: /^PUT/, as: 'late', savesAfterMs: 5000 });
    await phone.start(saving('First'));
    await phone.start(saving('Second', 'PRJ-7'));
    expect(title('PRJ-7')).toBe('Second');
    await jest.runAllTimersAsync();
    expect(title()).toBe('First');
  });
});

describe('a sub-task', () => {
  const DRAFT = {
    parentKey: 'PRJ-3',
    typeId: null,
    summary: 'Write notes',
    description: '',
    assignee: 'demo.user',
  };
  const CREATE = /^POST \/issue$/;
  function creating(more = {}, submit: (write: any) => UseCase<unknown> = submitWrite) {
    const draft = { ...DRAFT, ...more };
    return submit({ kind: 'subtask', issueKey: draft.parentKey, draft });
  }
  /** Types it into a new form, and taps Create. Gives the latest card. */
  async function create(more = {}) {
    phone.store.dispatch(untieForm('subtask'));
    await phone.run(creating(more, submitForm));
    return phone.cards().at(-1);
  }
  const children = () => phone.jira.site.issues.filter(({ parentId }) => parentId);
  const project = () => phone.jira.site.projects.PRJ!;

  test("takes its type from the parent's project, whatever it is called", async () => {
    phone.jira.site.types[2]!.name = 'Unteraufgabe';
    await phone.run(creating());
    expect(children()).toMatchObject([
      { key: 'PRJ-13', parentId: phone.jira.issue('PRJ-3').id, assignee: 'demo.user' },
    ]);
    expect([phone.state().toast, phone.statuses()]).toEqual([
      { code: 'subtaskCreated', issueKey: 'PRJ-13' },
      ['saved'],
    ]);
    expect(phone.jira.sent(CREATE)[0]!.body).not.toContain('description');
  });

  test('of several types is the plain one unless another is chosen, and never a guess', async () => {
    phone.jira.site.types.push({ id: '9', name: 'Sub-bug', subtask: true, iconUrl: '' });
    project().typeIds.unshift('9');
    await create();
    await create({ typeId: '9' });
    expect(children().map(({ typeId }) => typeId)).toEqual([TYPE_IDS.subtask, '9']);
    phone.jira.site.types[2]!.name = 'Technical task';
    expect(await create()).toMatchObject({ problem: { code: 'subtaskTypeMissing' } });
  });

  test('needs a sub-task type, and a parent that is none', async () => {
    await create();
    expect(await create({ parentKey: 'PRJ-13' })).toMatchObject({
      problem: { code: 'parentIsSubtask' },
    });
    project().typeIds.pop();
    expect(await create()).toMatchObject({ problem: { code: 'subtasksDisabled' } });
  });

  test('is asked about when a typo is fixed after a lost reply', async () => {
    phone.jira.inject({ on: CREATE, as: 'reset', afterSaving: true });
    const release = phone.jira.inject({ on: /^GET \/project/, as: 'held' });
    await phone.start(creating({ summary: 'Writ notes' }, submitForm));
    const endOutage = phone.jira.inject({ on: /^GET/, as: 'reset', times: 99 });
    await phone.run(release);
    phone.store.dispatch(editForm('subtask'));
    endOutage();
    await create();
    expect([phone.question(), children().length]).toEqual(['saved', 1]);
    await phone.answer('both');
    expect(children()).toHaveLength(2);
  });

  test('does not replace the card of one with another title, or wait for one under another parent', async () => {
    phone.jira.inject({ on: CREATE, as: 'reset' });
    await create({ summary: 'First' });
    await create();
    await phone.answer('both');
    expect(phone.statuses()).toEqual(['notSaved']);
    phone.jira.inject({ on: CREATE, as: 'timeout' });
    await phone.discard();
    await phone.start(creating({ summary: 'Third' }));
    await phone.start(creating({ parentKey: 'PRJ-7' }));
    expect(children()).toHaveLength(2);
  });

  test('shows refused fields by name', async () => {
    Object.assign(project(), { requiredFields: { customfield_10310: 'Team' }, mayAssign: false });
    expect(await create()).toMatchObject({
      problem: { code: 'refused', fields: [{ name: 'Team' }, { id: 'assignee' }] },
    });
  });

  test.each([true, false])(
    'beside an older one of its title, is made once after a lost reply and a relaunch (saved: %s)',
    async (afterSaving) => {
      await create();
      phone.jira.inject({ on: CREATE, as: 'timeout', afterSaving });
      await phone.start(creating(), 1000);
      await phone.relaunch();
      await phone.retry();
      expect([children().length, phone.statuses()]).toEqual([2, afterSaving ? ['saved'] : []]);
    }
  );

  test('is asked about at Retry if one of its title was made in Jira meanwhile', async () => {
    phone.jira.isReachable = false;
    await create();
    phone.jira.isReachable = true;
    add('PRJ-20', DRAFT.summary, { parentId: phone.jira.issue('PRJ-3').id });
    await phone.retry();
    expect([phone.question(), children().length]).toEqual(['inJira', 1]);
  });

  test('that takes 19 seconds is made once, although Retry is tapped at 15', async () => {
    phone.jira.inject({ on: CREATE, as: 'late', savesAfterMs: 19_000 });
    await phone.start(creating(), 15_000);
    await phone.run(retryPending(phone.cards()[0]!.id));
    expect([children().length, phone.toast()]).toEqual([1, 'subtaskCreated']);
  });

  test('that Jira makes after a resend is shown as made twice', async () => {
    phone.jira.inject({ on: CREATE, as: 'reset' });
    await create();
    await phone.retry();
    await phone.jira.exchange(phone.jira.sent(CREATE)[0]!);
    await phone.refresh();
    expect(phone.cards()).toMatchObject([{ saved: [{ key: 'PRJ-13' }, { key: 'PRJ-14' }] }]);
  });
});
