import { inspect } from 'node:util';

import { serveOnLoopback, type Loopback } from '../../stand-in/loopback';
import { addIssue, DEMO_TOKEN, emptySite } from '../../stand-in/site';
import { createStandIn, type StandIn } from '../../stand-in/standIn';
import { ACCOUNT, POST } from '../../test-utils/phone';
import { jiraOver } from '../axiosClient';
import type { JiraClient } from '../JiraClient';

const WORK = {
  started: Date.parse('2026-03-19T09:00+08:00'),
  timeSpentSeconds: 5400,
  comment: '確認 "1"',
};

let jira: StandIn;
let server: Loopback;
let client: JiraClient;

beforeEach(async () => {
  jira = createStandIn(emptySite(), '/jira');
  addIssue(jira.site, 'PRJ-12');
  server = await serveOnLoopback(jira);
  const open = jiraOver({ adapter: 'http', userAgent: 'WorkHours/1' });
  client = open({ baseUrl: `${server.origin}/jira`, token: DEMO_TOKEN, account: ACCOUNT });
});
afterEach(() => server.close());

test('a worklog is added, found, changed and deleted under a context path', async () => {
  const { id } = await client.addWorklog('PRJ-12', WORK);
  const [issue] = await client.findWorkedIssues(['2026-03-17', '2026-03-21'], []);
  expect(issue?.ownWorklogs).toMatchObject([{ ...WORK, id }]);
  expect(await client.changeWorklog('PRJ-12', id, { comment: '' }, null)).toMatchObject({
    comment: '',
    timeSpentSeconds: 5400,
  });
  await client.deleteWorklog('PRJ-12', id);
  expect(await client.listWorklogs('PRJ-12')).toEqual({ total: 0, worklogs: [], cutAfterId: null });
});

test('the token goes in its header only, and no cookie goes back', async () => {
  await client.whoAmI();
  await client.addWorklog('PRJ-12', WORK);
  const { headers, url, body } = jira.requests[1]!;
  expect(headers).toMatchObject({
    authorization: `Bearer ${DEMO_TOKEN}`,
    accept: 'application/json',
    'content-type': 'application/json',
    'user-agent': 'WorkHours/1',
    'x-atlassian-token': 'no-check',
  });
  expect(headers).not.toHaveProperty('cookie');
  expect(url + body).not.toContain(DEMO_TOKEN);
});

test('a dropped connection sends once, and its error holds no token', async () => {
  jira.inject({ on: POST, as: 'reset', afterSaving: true });
  const error = await client.addWorklog('PRJ-12', WORK).catch((thrown) => thrown);
  expect([error.problem, jira.requests.length]).toEqual([{ code: 'offline' }, 1]);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(DEMO_TOKEN);
});

test('a 302 after a POST is no success, and the token reaches no other origin', async () => {
  const other = createStandIn(emptySite());
  const elsewhere = await serveOnLoopback(other);
  jira.inject({
    on: POST,
    as: { status: 302, headers: { location: `${elsewhere.origin}/login` }, body: '' },
  });
  const error = await client.addWorklog('PRJ-12', WORK).catch((thrown) => thrown);
  elsewhere.close();
  expect([error.problem, other.requests]).toEqual([{ code: 'signOnPage' }, []]);
});
