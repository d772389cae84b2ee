import { parseSearchForm } from '../issueForms';
import { parseIssueKey, tidyIssueKey } from '../issueKey';
import type { ParseResult } from '../parseResult';
import { parseServerUrl, parseToken } from '../signInForm';
import { parseAccount, parseLongText, parseSummary } from '../texts';

function result(parsed: ParseResult<string>) {
  return parsed.ok ? parsed.value : parsed.problem;
}

test.each([
  [' prj-12 ', 'PRJ-12'],
  ['ｐｒｊー１２', 'PRJ-12'],
  ['prj – 12', 'PRJ-12'],
  ['prj 12', 'PRJ-12'],
  ['\u200bA_1-2\n', 'A_1-2'],
  ['https://jira.example.com/jira/browse/PRJ-12?focusedId=3#comment', 'PRJ-12'],
  ['https://jira.example.com/secure/RapidBoard.jspa?rapidView=1&selectedIssue=PRJ-12', 'PRJ-12'],
  ['', 'keyMissing'],
  ['PRJ12', 'keyInvalid'],
  ['P-1', 'keyInvalid'],
  ['PRJ-1 2', 'keyInvalid'],
  ['PRJ-1²', 'keyInvalid'],
  ['PRJ-12/../x', 'keyInvalid'],
  [`PRJ-${'1'.repeat(3000)}`, 'keyInvalid'],
])('issue key %#', (typed, expected) => expect(result(parseIssueKey(typed))).toBe(expected));

test('tidying leaves text that is no key alone', () => expect(tidyIssueKey('ぷろ')).toBe('ぷろ'));

test.each([
  [' Jira.Example.com/ ', 'https://jira.example.com'],
  ['jira.example.com:8443/jira/', 'https://jira.example.com:8443/jira'],
  ['ＨＴＴＰＳ：／／jira。example。com', 'https://jira.example.com'],
  ['https://example.com/jira/browse/PRJ-12?x=1', 'https://example.com/jira'],
  ['https://example.com/secure/Dashboard.jspa', 'https://example.com'],
  ['https://example.com/jira/projects/PRJ/issues/PRJ-1', 'https://example.com/jira'],
  ['https://example.com/jira/issues/?jql=x', 'https://example.com/jira'],
  ['https://example.com/jira/login.jsp?os_destination=%2F', 'https://example.com/jira'],
  ['https://example.com/issues/browse/PRJ-1', 'https://example.com/issues'],
  ['https://example.com/projects', 'https://example.com/projects'],
  ['https://secure.example.com/browser#top', 'https://secure.example.com/browser'],
  ['https://example.com/jira/issues/', 'https://example.com/jira'],
  ['https://example.com/projects/', 'https://example.com'],
  ['https://example.com/login.jsp;jsessionid=AB', 'https://example.com'],
  ['', 'urlMissing'],
  ['http://jira.example.com', 'urlNotHttps'],
  ['ftp://jira.example.com', 'urlNotHttps'],
  ['https://me:secret@jira.example.com', 'urlHasUser'],
  ['jira.example.com@other.example', 'urlHasUser'],
  ['https://', 'urlInvalid'],
  ['https:/jira.example.com', 'urlInvalid'],
  ['my jira', 'urlInvalid'],
  ['javascript:alert(1)', 'urlInvalid'],
])('server URL "%s"', (typed, expected) => expect(result(parseServerUrl(typed))).toBe(expected));

test.each([
  [' abc+/=\n', 'abc+/='],
  ['Bearer abc', 'abc'],
  ['ａｂｃ', 'abc'],
  ['', 'tokenMissing'],
  ['abc\r\nX-Header: 1', 'tokenInvalid'],
  ['トークン', 'tokenInvalid'],
])('token %#', (typed, expected) => expect(result(parseToken(typed))).toBe(expected));

test('a summary is 1 to 255 characters on one line', () => {
  expect(result(parseSummary(' one \r\n two '))).toBe('one two');
  expect(result(parseSummary('あ'.repeat(255)))).toHaveLength(255);
  expect(result(parseSummary('あ'.repeat(256)))).toBe('summaryLength');
  expect(result(parseSummary(' \n'))).toBe('summaryLength');
});

test('long text stops at the limit of Jira', () => {
  expect(result(parseLongText('x'.repeat(32767)))).toHaveLength(32767);
  expect(result(parseLongText('x'.repeat(32768)))).toBe('textTooLong');
});

test('an account may be pasted as a mention', () => {
  const typed = ['@mei', '[~mei]', 'ｍｅｉ ', 'a.b@example.com', 'ピーター'];
  expect(typed.map(parseAccount).map(result)).toEqual([
    'mei',
    'mei',
    'mei',
    'a.b@example.com',
    'ピーター',
  ]);
});

test.each([
  [' ', 'searchMissing'],
  ['***', 'keywordNoWords'],
  ['x'.repeat(201), 'keywordTooLong'],
])('search keyword %#', (keyword, problem) => {
  expect(parseSearchForm({ keyword, manager: '', storiesOnly: true })).toEqual({
    ok: false,
    problems: { keyword: problem },
  });
});
