import { json } from '../../stand-in/http';
import { DEMO_TOKEN } from '../../stand-in/site';
import { createStandIn } from '../../stand-in/standIn';
import { phoneXhr } from '../../test-utils/phoneXhr';

// axios looks for XHR when it loads.
(globalThis as any).XMLHttpRequest = class {};
const { jiraOver } = jest.requireActual<typeof import('../axiosClient')>('../axiosClient');
const { ACCOUNT, JIRA_URL, startJira } =
  jest.requireActual<typeof import('../../test-utils/phone')>('../../test-utils/phone');

const API = `${JIRA_URL}/rest/api/2`;
const onTokenRejected = jest.fn();
let jira: ReturnType<typeof startJira>;

function open(options = {}, exchange = jira.exchange, baseUrl = JIRA_URL) {
  (globalThis as any).XMLHttpRequest = phoneXhr(exchange, options);
  return jiraOver({ adapter: 'xhr' })({
    baseUrl,
    token: DEMO_TOKEN,
    account: ACCOUNT,
    onTokenRejected,
  });
}

const redirect = (on: RegExp, location: string) =>
  jira.inject({ on, as: { status: 302, headers: { location }, body: '' } });

beforeEach(() => {
  jira = startJira();
  onTokenRejected.mockClear();
});

test('a reply from the asked address is believed, however the phone spells that address', async () => {
  const { exchange } = createStandIn(jira.site, '/%E5%B7%A5%E6%99%82');
  const client = open({}, exchange, 'https://JIRA.example.com:443/工時');
  const { issues } = await client.findIssues(
    { keyword: "Code (review) 'x", manager: '', only: null },
    0
  );
  expect(issues).toEqual([]);
  expect(await client.getIssue('PRJ-7')).toMatchObject({ summary: 'Code review' });
});

test('a PUT that a redirect turns into a GET of the same entry is not saved', async () => {
  const { id } = jira.seed('PRJ-12', 30);
  const elsewhere = `${API}/issue/PRJ-12/worklog/${id}?signedOn=1`;
  redirect(/^PUT/, elsewhere);
  await expect(
    open({ keepsToken: true }).changeWorklog('PRJ-12', id, { timeSpentSeconds: 60 }, null)
  ).rejects.toMatchObject({ problem: { code: 'signOnPage' } });
});

test('nor is one that is sent back to its own address', async () => {
  const { id } = jira.seed('PRJ-12', 30);
  redirect(/^PUT/, `${API}/issue/PRJ-12/worklog/${id}`);
  await expect(
    open({ keepsToken: true }).changeWorklog('PRJ-12', id, { timeSpentSeconds: 60 }, null)
  ).rejects.toMatchObject({ problem: { code: 'badReply' } });
});

test.each(['https://login.example.com/jira/rest/api/2/myself', `${API}/serverInfo`])(
  'the 401 that follows a redirect to %s is no dead token',
  async (location) => {
    redirect(/myself/, location);
    await expect(open().whoAmI()).rejects.toMatchObject({ problem: { code: 'signOnPage' } });
    expect(onTokenRejected).not.toHaveBeenCalled();
  }
);

test('nor is "anonymous" on a 500', async () => {
  const as = { ...json(500, {}), headers: { 'x-ausername': 'anonymous' } };
  jira.inject({ on: /myself/, as, times: 2 });
  await expect(open().whoAmI()).rejects.toMatchObject({ problem: { code: 'serverError' } });
  expect(onTokenRejected).not.toHaveBeenCalled();
});

test("a host in Japanese is not another address, although Expo's URL leaves it as typed", async () => {
  const client = open({}, jira.exchange, 'https://ジラ.example.com/jira');
  const expoUrl = jest.requireActual('whatwg-url-minimum').URL;
  const nodeUrl = URL;
  globalThis.URL = expoUrl;
  const account = await client.whoAmI().finally(() => (globalThis.URL = nodeUrl));
  expect(account).toEqual(ACCOUNT);
});
