import { AxiosError } from 'axios';

import { asAdapter } from '../../stand-in/adapter';
import { json, refusal } from '../../stand-in/http';
import { DEMO_TOKEN } from '../../stand-in/site';
import { BAD_GATEWAY } from '../../stand-in/standIn';
import { ACCOUNT, JIRA_URL, LIST, POST, startJira } from '../../test-utils/phone';
import { jiraOver } from '../axiosClient';

const WORK = { started: Date.parse('2026-03-19T09:00+08:00'), timeSpentSeconds: 60, comment: '' };

let jira: ReturnType<typeof startJira>;
const open = (adapter = asAdapter(jira.exchange)) =>
  jiraOver({ adapter })({ baseUrl: JIRA_URL, token: DEMO_TOKEN, account: ACCOUNT });
const limited = (seconds: string) => ({ ...refusal(429), headers: { 'retry-after': seconds } });

async function timed(call: Promise<unknown>) {
  const start = Date.now();
  const ended = call
    .then(
      () => 'ok',
      (error) => error.problem.code
    )
    .then((result) => [result, Date.now() - start]);
  await jest.runAllTimersAsync();
  return ended;
}

beforeEach(() => {
  jira = startJira();
});

test.each([
  ['no answer', 'timeout', ['offline', 15_000]],
  ['a reset', 'reset', ['ok', 0]],
  ['a 502', BAD_GATEWAY, ['ok', 0]],
  ['Retry-After: 3', limited('3'), ['ok', 3000]],
  ['Retry-After: 0', limited('0'), ['ok', 1000]],
  ['Retry-After: 60', limited('60'), ['rateLimited', 0]],
] as const)('a read that meets %s', async (_, as, expected) => {
  jira.inject({ on: /myself/, as });
  expect(await timed(open().whoAmI())).toEqual(expected);
});

test('a read of totals waits out a rate limit, for two minutes at most', async () => {
  jira.inject({ on: LIST, as: limited('50'), times: 2 });
  expect(await timed(open().listWorklogs('PRJ-12', { isPatient: true }))).toEqual(['ok', 100_000]);
  jira.inject({ on: LIST, as: limited('50'), times: 3 });
  expect(await timed(open().listWorklogs('PRJ-12', { isPatient: true }))).toEqual([
    'rateLimited',
    100_000,
  ]);
});

test('a read that keeps receiving data ends after two minutes, and a write after one', async () => {
  jira.bytesPerSecond = 1;
  expect(await timed(open().getIssue('PRJ-12'))).toEqual(['tooSlow', 120_000]);
  jira.inject({ on: POST, as: 'timeout' });
  expect(await timed(open().addWorklog('PRJ-12', WORK))).toEqual(['offline', 60_000]);
});

test('a read is retried only once', async () => {
  jira.inject({ on: /myself/, as: 'reset', times: 5 });
  await timed(open().whoAmI());
  expect(jira.requests).toHaveLength(2);
});

test.each(['reset', BAD_GATEWAY, limited('1')] as const)(
  'a write is never retried (%#)',
  async (as) => {
    jira.inject({ on: POST, as });
    expect(await timed(open().addWorklog('PRJ-12', WORK))).not.toContain('ok');
    expect(jira.requests).toHaveLength(1);
  }
);

test('a POST that a redirect turned into a GET is no success', async () => {
  jira.inject({ on: POST, as: json(200, { startAt: 0, total: 0, worklogs: [] }) });
  expect(await timed(open().addWorklog('PRJ-12', WORK))).toContain('badReply');
});

test('a list with an own entry that has no length is not believed', async () => {
  const worklogs = [{ id: '1', author: { key: ACCOUNT.accountKey } }];
  jira.inject({ on: LIST, as: json(200, { total: 1, worklogs }) });
  expect(await timed(open().listWorklogs('PRJ-12'))).toContain('badReply');
});

test.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'このサーバの証明書は無効です。',
])('an untrusted certificate is named: %s', async (responseText) => {
  const adapter = (config: any) =>
    Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config, { responseText }));
  expect(await timed(open(adapter).whoAmI())).toContain('certificate');
});

test('a key stays inside its path segment, and cookies are off', async () => {
  const adapter = jest.fn(asAdapter(jira.exchange));
  await timed(open(adapter).getIssue('A/../myself?x#'));
  expect(adapter.mock.calls[0]![0]).toMatchObject({
    url: '/issue/A%2F..%2Fmyself%3Fx%23',
    withCredentials: false,
  });
});
