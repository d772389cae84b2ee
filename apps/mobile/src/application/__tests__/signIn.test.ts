import { html, json, refusal } from '../../stand-in/http';
import { DEMO_TOKEN } from '../../stand-in/site';
import { BAD_GATEWAY, SIGN_ON_PAGE } from '../../stand-in/standIn';
import { toastShown } from '../../state/toast';
import {
  COLLEAGUE,
  current,
  JIRA_URL,
  POST,
  SEARCH,
  startPhone,
  TODAY,
  type Phone,
} from '../../test-utils/phone';
import { addFavoriteByKey } from '../issues/favorites';
import { loadPeriod } from '../totals/loadPeriod';
import { chooseLanguage } from '../session/settings';
import { signOut } from '../session/signIn';
import { withJira } from '../useCase';

let phone: Phone;
const session = () => phone.state().session;

describe('Setup', () => {
  beforeEach(async () => {
    phone = await startPhone({ signedIn: false });
  });
  const answerMyself = (as: any) => () => void phone.jira.inject({ on: /myself/, as, times: 2 });

  test('stores the connection, and the token in the keychain alone', async () => {
    await phone.signIn();
    await phone.relaunch();
    expect(session()).toMatchObject({
      status: 'signedIn',
      unreadableRows: [],
      connection: {
        baseUrl: JIRA_URL,
        accountName: 'demo.user',
        accountKey: 'JIRAUSER10417',
        displayName: 'Demo User',
        serverVersion: '9.12.7',
        verifiedAt: '2026-03-19T06:05:00.000Z',
      },
    });
    expect(phone.device.secret).toContain(DEMO_TOKEN);
  });

  test.each([
    ['tokenRejected', () => void (phone.jira.site.tokens = {})],
    ['wrongServer', answerMyself(html(404, '<html></html>'))],
    ['wrongServer', answerMyself(refusal(404))],
    ['unreachable', () => void (phone.jira.isReachable = false)],
    ['unreachable', answerMyself('timeout')],
    ['signOnPage', answerMyself(SIGN_ON_PAGE)],
    ['signOnPage', answerMyself(html(403, '<html>Forbidden</html>'))],
    ['signOnPage', answerMyself(html(400, '<html>A shop</html>'))],
    ['wrongServer', answerMyself(html(405, 'Not allowed'))],
    ['serverError', answerMyself(BAD_GATEWAY)],
    [
      'cloudAddress',
      answerMyself(json(403, { error: 'Failed to parse Connect Session Auth Token' })),
    ],
    ['keychain', () => void (phone.device.isKeychainLocked = true)],
  ])('fails with %s and stores nothing', async (code, arrange) => {
    arrange();
    expect(await phone.signIn()).toEqual({ status: 'failed', problem: { code } });
    expect([phone.device.rows.size, phone.device.secret, session().status]).toEqual([
      0,
      null,
      'signedOut',
    ]);
  });

  test('sends no token to a Cloud address', async () => {
    expect(await phone.signIn(DEMO_TOKEN, 'https://example.atlassian.net')).toMatchObject({
      problem: { code: 'cloudAddress' },
    });
    expect(phone.jira.requests).toEqual([]);
  });

  test('succeeds without the server version', async () => {
    phone.jira.inject({ on: /serverInfo/, as: BAD_GATEWAY, times: 2 });
    await phone.signIn();
    expect(session()).toMatchObject({ status: 'signedIn', connection: { serverVersion: '' } });
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    phone = await startPhone();
    await phone.run(chooseLanguage('ja'));
    await phone.run(addFavoriteByKey('PRJ-7'));
    await phone.log('30m');
    phone.type({ time: '1h' });
  });

  describe.each([true, false])('a dead token (X-AUSERNAME sent: %s)', (sendsUserHeader) => {
    test.each([
      ['a refresh', () => phone.refresh()],
      ['a submit', () => phone.tap()],
    ])('on %s leads to Setup with the URL, draft and data kept', async (_, act) => {
      Object.assign(phone.jira.site, { sendsUserHeader, tokens: { fresh: 'demo.user' } });
      await act();
      expect(session()).toMatchObject({
        status: 'tokenRejected',
        connection: { baseUrl: JIRA_URL },
      });
      expect([phone.device.secret, phone.total()?.minutes]).toEqual([
        expect.stringContaining(DEMO_TOKEN),
        30,
      ]);

      await phone.signIn('fresh');
      expect(phone.state().favorites).toHaveLength(1);
      // What was submitted is on its card, and what was not is still in the form.
      await (phone.cards().length > 0 ? phone.retry() : phone.tap());
      expect(phone.total()).toEqual(current(90, 2));
    });
  });

  test.each([
    ['data', 'held'],
    ['401', 'held401'],
  ])("the first user's late %s does not reach the second", async (_, late) => {
    const { site } = phone.jira;
    if (late === 'held401') site.tokens = {};
    const release = phone.jira.inject({ on: SEARCH, as: 'held' });
    const slowRead = phone.store.dispatch(loadPeriod('2026-03'));
    await phone.pause();
    site.tokens = { second: COLLEAGUE.name };
    await phone.store.dispatch(loadPeriod(TODAY));

    await phone.signIn('second');
    release();
    await slowRead;
    await phone.refresh();
    expect(session()).toMatchObject({
      status: 'signedIn',
      connection: { accountName: COLLEAGUE.name },
    });
    expect([phone.total(), phone.total('2026-03'), phone.state().draft.issueKey]).toEqual([
      current(0, 0),
      null,
      '',
    ]);
    expect([...phone.device.rows.values()].join()).not.toMatch(/PRJ-|demo\.user/);
  });

  test('after a stray 401, an empty token tries the saved one, on its own server only', async () => {
    phone.jira.inject({ on: SEARCH, as: refusal(401) });
    await phone.refresh();
    phone.jira.requests.length = 0;
    expect(await phone.signIn('', 'https://other.example.com')).toMatchObject({
      problem: { code: 'tokenMissing' },
    });
    expect(phone.jira.requests).toEqual([]);
    await phone.signIn('');
    expect([session().status, phone.state().favorites.length]).toEqual(['signedIn', 1]);
  });

  test.each([
    ['storage', () => (phone.device.canRemove = false)],
    ['the keychain', () => (phone.device.isKeychainLocked = true)],
  ])('sign out says so if %s will not let go', async (_, arrange) => {
    arrange();
    await phone.run(signOut());
    expect(session()).toMatchObject({ status: 'wipeFailed', connection: null });
  });

  test("another user is not let in while the last one's data cannot be removed", async () => {
    phone.jira.site.tokens = { second: COLLEAGUE.name };
    await phone.refresh();
    phone.device.canRemove = false;
    expect(await phone.signIn('second')).toMatchObject({ problem: { code: 'wipeFailed' } });
    expect([session().status, phone.device.secret]).toEqual(['signedOut', null]);
  });

  test('sign out wipes all but the language', async () => {
    await phone.run(signOut());
    expect([[...phone.device.rows.keys()], phone.device.secret]).toEqual([
      ['work-hours/preferences'],
      null,
    ]);
    await phone.relaunch();
    expect(phone.state()).toMatchObject({
      preferences: { language: 'ja' },
      favorites: [],
      session: { connection: null },
    });
  });

  test("work that outlasts its sign-in cannot change the next one's state", async () => {
    const slowWork = withJira(async ({ dispatch }) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      dispatch(toastShown({ code: 'entrySaved' }));
    });
    await phone.start(slowWork);
    await phone.start(signOut());
    await phone.signIn();
    expect(phone.toast()).toBeUndefined();
  });

  test('a token left without a connection is erased', async () => {
    phone.device.rows.clear();
    await phone.relaunch();
    expect(phone.device.secret).toBeNull();
  });

  test('a token is never used with the stored address of another server', async () => {
    const row = 'work-hours/connection';
    phone.device.rows.set(
      row,
      phone.device.rows.get(row)!.replace('jira.example.com', 'other.example.com')
    );
    await phone.relaunch();
    expect([session().status, phone.device.secret]).toEqual(['signedOut', null]);
  });

  test('a token that Jira echoes is in no state or row, at any moment', async () => {
    const seen: string[] = [];
    phone.store.subscribe(() => seen.push(JSON.stringify([phone.state(), [...phone.device.rows]])));
    const echo = json(400, {
      errorMessages: [`Bad header: Bearer ${DEMO_TOKEN}`, 'Worklog must not be null.'],
      errors: { comment: DEMO_TOKEN },
    });
    phone.jira.inject({ on: POST, as: echo });
    await phone.tap();
    expect(phone.problems()).toMatchObject([{ reason: 'Bad header: Bearer …' }]);
    await phone.run(signOut());
    await phone.signIn();
    expect(seen.join()).not.toContain(DEMO_TOKEN);
  });
});
