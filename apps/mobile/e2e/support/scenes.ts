import { addWorklog } from '../../src/stand-in/site';
import { expect, type App } from './app';

type Scene = (app: App) => Promise<unknown>;

/** Signs in, runs the steps, and waits for the element that shows the scene is there. */
function scene(shown: string, ...steps: (Scene | string)[]): Scene {
  return async (app) => {
    await app.signIn();
    for (const step of steps) await (typeof step === 'string' ? app.tap(step) : step(app));
    await expect(app.at(shown)).toBeVisible();
  };
}

const favorites: Scene = (app) => app.addFavorites('PRJ-12', 'PRJ-7', 'OPS-1');
const logged: Scene = (app) => app.log('PRJ-12', '1h30m');
const typed =
  (texts: Record<string, string>): Scene =>
  (app) =>
    app.fill(texts);
const offline: Scene = async (app) => (app.jira.isReachable = false);
const found: Scene = (app) => app.search('', 'manager');
const issue: Scene = (app) => app.longPress('favorite-PRJ-12');
const entry: Scene = (app) =>
  app.page
    .getByTestId(/^entry-/)
    .last()
    .click();
// 10.5h is the widest text that a calendar cell gets.
const overtime: Scene = async (app) =>
  addWorklog(app.jira.site, app.issue('PRJ-7'), {
    started: Date.parse('2026-02-03T19:00+08:00'),
    timeSpentSeconds: 9000,
  });
const day = ['tab-report', 'day-2026-03-05'];
const subtask = [found, 'result-subtask-PRJ-3'];

/** Every screen and sheet. One line here puts a new one into the walk and the pictures. */
export const SCENES: Record<string, Scene> = {
  setup: (app) => expect(app.at('setup-url')).toBeVisible(),
  'setup-rejected': (app) => app.connect('wrong').then(() => app.at('setup-error').waitFor()),
  home: scene(
    'log-time-reading',
    favorites,
    'tab-home',
    logged,
    (app) => expect(app.at('log-time')).toHaveValue(''),
    typed({ 'log-time': '45m' })
  ),
  'home-errors': scene('log-time-error', (app) => app.log('12', '1:5')),
  'home-offline': scene('banner', offline, logged),
  'home-other-day': scene(
    'midnight-warning',
    'log-date',
    'pick-2026-03-18',
    'log-start',
    'pick-hour-23',
    'pick-done',
    typed({ 'log-time': '1 30' })
  ),
  'date-picker': scene('pick-error', 'log-date', 'pick-2026-03-20'),
  'start-picker': scene('pick-done', 'log-start'),
  'favorites-empty': scene('favorite-add-key', 'tab-favorites'),
  favorites: scene('favorite-OPS-1', favorites),
  'search-blank': scene('search-submit', 'tab-search'),
  search: scene('result-PRJ-3', found),
  'parent-search': scene(
    'parent-PRJ-3',
    found,
    'search-new-subtask',
    typed({ 'subtask-parent-search': 'checkout' })
  ),
  subtask: scene('subtask-summary', ...subtask),
  'subtask-created': scene(
    'subtask-created',
    ...subtask,
    typed({ 'subtask-summary': 'Code review' }),
    'subtask-submit'
  ),
  'discard-question': scene('confirm-yes', ...subtask, typed({ 'subtask-summary': 'x' }), 'back'),
  issue: scene('issue-summary', favorites, issue),
  'issue-offline': scene(
    'banner-retry',
    favorites,
    issue,
    typed({ 'issue-summary': 'x' }),
    offline,
    'issue-save'
  ),
  report: scene('month-current', overtime, 'tab-report', 'month-prev', (app) =>
    expect(app.at('month-total')).toHaveText(/\d/)
  ),
  'report-offline': scene('banner', offline, 'tab-report'),
  day: scene('day-count', ...day, (app) => expect(app.at('day-total')).toHaveText(/\d/)),
  'entry-sheet': scene('edit-save', ...day, entry),
  'delete-question': scene('confirm-yes', ...day, entry, 'edit-delete'),
  settings: scene('sign-out', 'tab-settings'),
  'sign-out-question': scene('confirm-yes', 'tab-settings', 'sign-out'),
};
