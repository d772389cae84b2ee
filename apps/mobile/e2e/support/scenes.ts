import { refusal } from '../../src/stand-in/http';
import { addIssue, addWorklog, TYPE_IDS } from '../../src/stand-in/site';
import { expect, type App } from './app';

type Step = (app: App) => Promise<unknown>;
export type Scene = Step & {
  /** The error that the scene's last tap causes. It must be in view without scrolling. */
  error?: string;
};

export const LONG_KEY = 'PAYMENTGATEWAY_2031-12034';
const LONG_TITLE =
  '【支付閘道】信用卡 3D 驗證逾時後重複扣款問題調查與修正，並補上對帳報表與客服通知流程';
const POST = /^POST .*worklog/;

/** Signs in, runs the steps, and waits for the element that shows the scene is there. */
function scene(shown: string, ...steps: (Step | string)[]): Scene {
  return async (app) => {
    addIssue(app.jira.site, LONG_KEY, { summary: LONG_TITLE, reporter: 'manager' });
    await app.signIn();
    for (const step of steps) await (typeof step === 'string' ? app.tap(step) : step(app));
    await expect(app.at(shown)).toBeVisible();
    // The browser's Modal takes its role only once it has faded in.
    await expect(app.page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  };
}

function failing(error: string, ...steps: (Step | string)[]): Scene {
  return Object.assign(scene(error, ...steps), { error });
}

const inJira =
  (change: (app: App) => unknown): Step =>
  async (app) =>
    change(app);
const typed =
  (texts: Record<string, string>): Step =>
  (app) =>
    app.fill(texts);
const log =
  (key: string, time: string): Step =>
  (app) =>
    app.log(key, time);
const shows =
  (id: string): Step =>
  (app) =>
    app.at(id).waitFor();
const seed = (key: string, started: string, minutes: number) =>
  inJira((app) =>
    addWorklog(app.jira.site, app.issue(key), {
      started: Date.parse(started),
      timeSpentSeconds: minutes * 60,
    })
  );

const favorites: Step = (app) => app.addFavorites('PRJ-12', 'PRJ-7', 'OPS-1', LONG_KEY);
const morning = [
  seed('OPS-1', '2026-03-19T09:00+08:00', 30),
  seed('PRJ-7', '2026-03-19T09:30+08:00', 90),
  seed('PRJ-12', '2026-03-19T11:00+08:00', 135),
  favorites,
  'tab-home',
];
const TAGGED = ['對帳報表', '退款流程', '定期扣款'].map((words, index) => ({
  key: `MEM-${index + 101}`,
  summary: `【會員中心 2.0】【金流模組】${words}：第三階段的規格確認、實作與上線前驗證`,
}));
const taggedFavorites: Step = (app) =>
  app.addFavorites(
    ...TAGGED.map(({ key, summary }) => addIssue(app.jira.site, key, { summary }).key)
  );
const pastMidnight: Step = async ({ page }) => {
  await page.clock.setSystemTime(Date.parse('2026-03-20T00:40+08:00'));
  await page.reload();
};
const offline = inJira((app) => (app.jira.isReachable = false));
/** No background read can notice this outage first, so the write is sent. */
const offlineAtWrite: Step = async ({ page, jira }) =>
  page.on('request', (request) => {
    if (request.method() === 'POST') jira.isReachable = false;
  });
const notConfirmed: Step = async (app) => {
  await expect(app.at('banner').getByTestId('pending-PRJ-12')).toBeVisible();
  await expect(app.at('pending-discard-PRJ-12')).toBeHidden();
};
const losesReply = (afterSaving: boolean) =>
  inJira((app) => app.jira.inject({ on: POST, as: 'reset', afterSaving }));
const hidesWorklogs = inJira((app) => (app.jira.site.projects.PRJ!.hidesWorklogs = true));
const found: Step = (app) => app.search('', 'manager');
const issue: Step = (app) => app.longPress('favorite-PRJ-12');
const entry: Step = (app) =>
  app.page
    .getByTestId(/^entry-/)
    .last()
    .click();
const lastYear = [
  'log-date',
  'pick-month-prev',
  'pick-month-prev',
  'pick-month-prev',
  'pick-2025-12-30',
];
const day = ['tab-report', 'day-2026-03-05'];
const subtask = [found, 'result-subtask-PRJ-3'];
const subBug = inJira(({ jira: { site } }) => {
  site.types.push({ id: '10009', name: 'Sub-bug', subtask: true, iconUrl: '' });
  site.projects.PRJ!.typeIds = ['10009', ...Object.values(TYPE_IDS)];
});

/** Every screen and sheet. One line here puts a new one into the walk and the pictures. */
export const SCENES: Record<string, Scene> = {
  setup: (app) => expect(app.at('language-ja')).toBeInViewport(),
  'setup-rejected': Object.assign(
    (app: App) => app.connect('wrong').then(() => app.at('setup-error').waitFor()),
    { error: 'setup-error' }
  ),
  'setup-revoked': scene(
    'sign-out',
    inJira((app) => (app.jira.site.tokens = {})),
    (app) => app.page.reload()
  ),
  'home-empty': scene('summary-count'),
  home: scene('log-time-reading', ...morning, 'chip-PRJ-12', typed({ 'log-time': '1.5' })),
  'home-suggestions': scene(`suggest-${LONG_KEY}`, ...morning, typed({ 'log-key': 'pay' })),
  'home-logged': scene('toast-undo', ...morning, `chip-${LONG_KEY}`, 'quick-rest', 'log-submit'),
  'home-no-match': scene('log-no-match', typed({ 'log-key': '請求書' })),
  'home-tagged': scene(
    'quick-rest',
    seed('OPS-1', '2026-03-19T09:00+08:00', 15),
    taggedFavorites,
    'tab-home',
    'chip-MEM-101',
    'quick-rest'
  ),
  'home-tagged-other-day': scene(
    'quick-rest',
    seed('OPS-1', '2026-03-15T09:00+08:00', 15),
    taggedFavorites,
    'tab-home',
    'chip-MEM-101',
    'log-date',
    'pick-2026-03-15',
    'quick-rest'
  ),
  'home-past-midnight': scene(
    'log-yesterday',
    pastMidnight,
    typed({ 'log-key': 'PRJ-12', 'log-time': '4' })
  ),
  'home-two-blocked': scene(
    'pending-edit-PRJ-7',
    offlineAtWrite,
    typed({ 'log-comment': 'Stand-up' }),
    log('PRJ-12', '2h'),
    notConfirmed,
    log('PRJ-7', '30m')
  ),
  'replace-question': scene(
    'confirm-replace',
    losesReply(false),
    typed({ 'log-comment': 'Stand-up' }),
    log('PRJ-12', '2h'),
    shows('pending-discard-PRJ-12'),
    log('PRJ-12', '45m')
  ),
  'home-unknown-key': scene('log-issue-title', typed({ 'log-key': 'PRJ-404', 'log-time': '1 30' })),
  'home-key-error': failing('log-key-error', log('12', '1:5')),
  'home-time-error': failing('log-time-error', log('PRJ-12', '1,200')),
  'home-refused': failing(
    'banner',
    inJira((app) => (app.issue('PRJ-12').isLocked = true)),
    log('PRJ-12', '2h')
  ),
  'home-not-confirmed': failing(
    'banner',
    ...morning,
    'chip-PRJ-12',
    'quick-120',
    offlineAtWrite,
    'log-submit',
    notConfirmed
  ),
  'home-not-logged': scene(
    `pending-discard-${LONG_KEY}`,
    ...lastYear,
    losesReply(false),
    log(LONG_KEY, '1h45m')
  ),
  'home-logged-after-all': scene('pending-discard-PRJ-12', losesReply(true), log('PRJ-12', '2h')),
  'home-cannot-tell': scene(
    'summary-at-least',
    hidesWorklogs,
    losesReply(true),
    log('PRJ-12', '2h'),
    shows('pending-discard-PRJ-12'),
    'summary-refresh'
  ),
  'home-saved-twice': scene(
    'pending-remove-copy-PRJ-12',
    losesReply(false),
    log('PRJ-12', '2h'),
    shows('pending-discard-PRJ-12'),
    'pending-retry-PRJ-12',
    shows('toast-undo'),
    inJira(({ jira }) => jira.exchange(jira.requests.find(({ method }) => method === 'POST')!)),
    'summary-refresh'
  ),
  'another-question': scene(
    'confirm-yes',
    losesReply(true),
    log('PRJ-12', '2h'),
    shows('pending-discard-PRJ-12'),
    log('PRJ-12', '45m')
  ),
  'home-other-day': scene(
    'log-day-total',
    ...morning,
    `chip-${LONG_KEY}`,
    'log-date',
    'pick-2026-03-16',
    'quick-120'
  ),
  'home-last-year': scene(
    'midnight-warning',
    ...lastYear,
    'log-start',
    'pick-hour-23',
    'pick-done',
    typed({ 'log-key': LONG_KEY, 'log-time': '4h45m' })
  ),
  'date-picker': failing('pick-error', 'log-date', 'pick-2026-03-20'),
  'start-picker': scene('pick-done', 'log-start'),
  'favorites-empty': scene('favorite-add-key', 'tab-favorites'),
  favorites: scene('favorite-OPS-1', favorites),
  'search-blank': scene('search-submit', 'tab-search'),
  search: scene('result-PRJ-3', found),
  'search-offline': scene('search-as-of', found, shows('result-PRJ-3'), offline, (app) =>
    app.search('checkout', 'manager')
  ),
  'parent-search': scene('subtask-parent-more', found, shows('result-PRJ-3'), 'search-new-subtask'),
  subtask: scene('subtask-type-10009', subBug, ...subtask),
  'subtask-error': failing('subtask-summary-error', ...subtask, 'subtask-submit'),
  'subtask-created': scene(
    'subtask-created',
    ...subtask,
    typed({ 'subtask-summary': 'Code review' }),
    'subtask-submit'
  ),
  'subtask-not-assigned': scene(
    'subtask-not-assigned',
    ...subtask,
    typed({ 'subtask-summary': 'Write the release notes' }),
    inJira(({ jira }) => (jira.site.projects.PRJ!.dropsAssignee = true)),
    'subtask-submit'
  ),
  'discard-question': scene('confirm-yes', ...subtask, typed({ 'subtask-summary': 'x' }), 'back'),
  issue: scene('issue-summary', favorites, issue),
  'issue-refused': failing(
    'banner',
    favorites,
    issue,
    typed({ 'issue-summary': 'Code review' }),
    inJira((app) => (app.issue('PRJ-12').isLocked = true)),
    'issue-save'
  ),
  // 10:45 is as wide as a calendar cell's text gets.
  report: scene('month-total', seed('PRJ-7', '2026-03-03T19:00+08:00', 165), 'tab-report', (app) =>
    expect(app.at('month-total')).toHaveText(/\d/)
  ),
  'report-offline': scene('banner', offline, 'tab-report', 'month-prev'),
  day: scene('day-count', ...day, (app) => expect(app.at('day-total')).toHaveText(/\d/)),
  'entry-sheet': scene('edit-save', ...day, entry),
  'entry-refused': failing(
    'banner',
    ...day,
    entry,
    typed({ 'edit-comment': 'Stand-up' }),
    inJira((app) => app.jira.inject({ on: /^PUT/, as: refusal(403, 'Code review') })),
    'edit-save'
  ),
  'delete-question': scene('confirm-yes', ...day, entry, 'edit-delete'),
  'entry-deleted': scene('toast-edit', ...day, entry, 'edit-delete', 'confirm-yes'),
  settings: scene('sign-out', 'tab-settings'),
  'sign-out-question': scene(
    'confirm-yes',
    offlineAtWrite,
    log('PRJ-12', '2h'),
    notConfirmed,
    'tab-settings',
    'sign-out'
  ),
};
