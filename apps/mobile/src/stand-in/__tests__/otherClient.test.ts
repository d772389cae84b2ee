// A client that others wrote for real Jira, so that the app and the stand-in cannot share a mistake.
import JiraApi from 'jira-client';

import { serveOnLoopback, type Loopback } from '../loopback';
import { sampleSite } from '../sampleSite';
import { DEMO_TOKEN, TYPE_IDS } from '../site';
import { createStandIn } from '../standIn';

let server: Loopback;
let jira: any;

function connect(bearer: string) {
  const { hostname: host, port } = new URL(server.origin);
  return new JiraApi({ protocol: 'http', host, port, base: 'jira', apiVersion: '2', bearer });
}

beforeEach(async () => {
  server = await serveOnLoopback(
    createStandIn(sampleSite(Date.parse('2026-03-19T12:00Z')), '/jira')
  );
  jira = connect(DEMO_TOKEN);
});
afterEach(() => server.close());

test("worklogs: the server's zone, a strict start, and the whole life of one", async () => {
  const work = { started: '2026-03-19T09:30:00.000+0800', timeSpentSeconds: 5400 };
  const saved = await jira.addWorklog('PRJ-15', work);
  expect(saved).toMatchObject({
    started: '2026-03-18T21:30:00.000-0400',
    author: { name: 'demo.user' },
  });
  expect(saved).not.toHaveProperty('comment');
  await expect(
    jira.addWorklog('PRJ-15', { ...work, started: '2026-03-19T01:30:00Z' })
  ).rejects.toBeDefined();

  await jira.updateWorklog('PRJ-15', saved.id, { timeSpentSeconds: 2700 });
  expect(await jira.getIssueWorklogs('PRJ-15')).toMatchObject({
    total: 1,
    worklogs: [{ timeSpentSeconds: 2700 }],
  });
  await jira.deleteWorklog('PRJ-15', saved.id);
  expect(await jira.getIssueWorklogs('PRJ-15')).toMatchObject({ total: 0 });
});

test('a search by POST is paged, and embeds 20 worklogs', async () => {
  const jql = 'worklogAuthor = currentUser() AND worklogDate >= "2026-03-01" ORDER BY key';
  const page = await jira.searchJira(jql, { fields: ['worklog'], startAt: 1, maxResults: 1 });
  expect(page).toMatchObject({
    total: 3,
    issues: [{ key: 'PRJ-7', fields: { worklog: { total: 33, worklogs: { length: 20 } } } }],
  });
});

test.each(['summary ~ "a\\-b"', 'summary ~ "AND"', 'summary ~ "(x"', 'assignee = a.b'])(
  '%s is refused',
  (jql) => expect(jira.searchJira(jql)).rejects.toBeDefined()
);

test('issues are read, renamed and created', async () => {
  await jira.updateIssue('PRJ-3', { fields: { summary: 'Renamed' } });
  const fields = {
    project: { key: 'PRJ' },
    parent: { key: 'PRJ-3' },
    issuetype: { id: TYPE_IDS.subtask },
    summary: 'New',
  };
  const { key } = await jira.addNewIssue({ fields });
  expect(await jira.findIssue(key)).toMatchObject({
    fields: { parent: { key: 'PRJ-3', fields: { summary: 'Renamed' } } },
  });
  expect((await jira.getProject('PRJ')).issueTypes).toEqual(await jira.listIssueTypes());
});

test('a dead token is anonymous: refused by /myself, and told nothing by a search', async () => {
  expect(await jira.getCurrentUser()).toMatchObject({ key: 'JIRAUSER10417' });
  await expect(connect('dead').getCurrentUser()).rejects.toBeDefined();
  expect(await connect('dead').searchJira('assignee = manager')).toMatchObject({
    total: 0,
    issues: [],
  });
});
