import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';

import { chooseLanguage } from '../../application/session/settings';
import { LANGUAGE_CODES } from '../../i18n/languages';
import { AppShell } from '../../navigation/AppShell';
import { languageChosen } from '../../state/preferences';
import { setDeviceSettings } from '../../test-utils/deviceSettings';
import { POST, startPhone, type Phone } from '../../test-utils/phone';
import { at, fill, heard, log, press, show, tap, textOf, wait } from '../../test-utils/screens';

jest.unmock('../../components/keepTogether');

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
});

const storedLanguage = () =>
  JSON.parse(phone.device.rows.get('work-hours/preferences') ?? '{}').data?.language ?? null;

test('the choice is a radio group, and "Device language" says what it resolves to', async () => {
  setDeviceSettings({ tags: ['ko-KR', 'zh-HK'] });
  await show(phone);
  await tap('tab-settings');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/裝置語言繁體中文/);
  expect(storedLanguage()).toBeNull();

  await press('日本語', 'radio');
  expect([screen.getByRole('radio', { checked: true }), storedLanguage()]).toEqual([
    at('language-ja'),
    'ja',
  ]);
  expect(heard().at(-1)).toBe('表示言語を日本語に変更しました');
  await tap('language-device');
  expect(storedLanguage()).toBeNull();
});

test('Setup has the choice too, and keeps what was typed and its error', async () => {
  await show(await startPhone({ signedIn: false }));
  await fill({ 'setup-url': 'http://x', 'setup-token': 'x' });
  await tap('setup-submit', 'language-zh-Hans');
  expect(at('setup-error')).toHaveTextContent('URL 必须以 https:// 开头');
  expect(at('setup-url')).toHaveDisplayValue('http://x');
});

test('a switch is one frame, with no remount and no request, and what is in flight carries on', async () => {
  const frames: string[] = [];
  const watched = () =>
    ['tab-home', 'summary-count', 'log-time-reading', 'pick-month-title'].map(at);
  let isWatching = false;
  const record = () =>
    isWatching &&
    frames.push(
      watched()
        .map((node) =>
          JSON.stringify(node.toJSON()).match(/[^"]*[^\0-~\ud800-\udfff][^"]*/) ? 'ja' : 'en'
        )
        .join()
    );
  await render(
    <Profiler id="app" onRender={record}>
      <AppShell store={phone.store} demoSignIn={null} />
    </Profiler>
  );
  await wait();
  const release = phone.jira.inject({ on: POST, as: 'held' });
  await fill({ 'log-key': 'PRJ-12', 'log-time': '30' });
  await tap('log-date', 'log-submit');
  const [nodes, requests] = [
    [...watched(), at('log-time'), at('pick-2026-03-01')],
    phone.jira.requests.length,
  ];

  isWatching = true;
  await act(() => phone.store.dispatch(chooseLanguage('ja')));
  isWatching = false;
  expect(new Set(frames)).toEqual(new Set(['ja,ja,ja,ja']));
  [...watched(), at('log-time'), at('pick-2026-03-01')].forEach((node, index) =>
    expect(node).toBe(nodes[index])
  );
  expect(phone.jira.requests).toHaveLength(requests);

  release();
  await wait();
  expect(textOf('toast')).toBe('PRJ-12に30分を記録しました');
});

test('what is already showing changes too', async () => {
  await show(phone);
  await log('PRJ-12', '1h30m');
  phone.jira.isReachable = false;
  await tap('summary-refresh');
  await fill({ 'log-time': '25h' });
  await wait(600);
  await tap('tab-settings', 'language-zh-Hant', 'tab-home');

  expect(textOf('toast')).toBe('已記錄 1 小時 30 分到 PRJ-12');
  expect(at('banner')).toHaveTextContent(/請連線至公司 VPN/);
  expect(textOf('log-time-error')).toBe('請輸入 1 分鐘到 24 小時之間的時間');
  expect(at('summary-count')).toHaveTextContent('1 筆紀錄');
  expect(textOf('summary-as-of')).toBe('截至 下午2:05');
  expect(at('summary-refresh')).toHaveAccessibleName('重新整理');
  expect(at('log-comment').props.placeholder).toBe('備註');
  expect(screen.getByRole('heading', { name: '3月19日週四' })).toBeOnTheScreen();
});

test('a length that the app filled in follows a switch, and typed text stays', async () => {
  await show(phone);
  await tap('tab-settings', 'language-ja', 'tab-home', 'quick-60');
  expect(at('log-time')).toHaveDisplayValue('1時間');
  await tap('tab-settings', 'language-en', 'tab-home');
  expect(at('log-time')).toHaveDisplayValue('1h');
  await fill({ 'log-time': '2時間' });
  await tap('tab-settings', 'language-zh-Hant', 'tab-home');
  expect(at('log-time')).toHaveDisplayValue('2時間');
});

test('a switch renders no hidden tab, and a tab comes forward in the new language at once', async () => {
  const headings = new Set<string>();
  let isWatching = false;
  const record = () =>
    isWatching &&
    screen.getAllByRole('heading').forEach((node) => headings.add(String(node.children)));
  await render(
    <Profiler id="app" onRender={record}>
      <AppShell store={phone.store} demoSignIn={null} />
    </Profiler>
  );
  await wait();
  await tap('tab-report', 'tab-search', 'tab-favorites', 'tab-settings');
  const hidden = () =>
    ['summary-count', 'month-count', 'search-submit', 'favorite-add-submit'].map(
      (id) => screen.getByTestId(id, { includeHiddenElements: true }).props
    );
  const before = hidden();
  await tap('language-ja');
  hidden().forEach((props, index) => expect(props).toBe(before[index]));

  isWatching = true;
  await tap('tab-report');
  expect([...headings]).toEqual(['月次レポート']);
});

test('a duration is joined for the eye, and left plain for a screen reader', async () => {
  await show(phone);
  await tap('tab-settings', 'language-ja', 'tab-home');
  await log('PRJ-12', '45m');
  expect(String(at('toast').children)).toMatch(/PRJ-\u206012に4\u20605\u2060分/);
  expect(at('toast')).toHaveAccessibleName('PRJ-12に45分を記録しました');
});

test('twenty quick switches end on the last one, on screen and in storage', async () => {
  await show(phone);
  await tap('tab-settings');
  for (let count = 0; count < 20; count += 1)
    await fireEvent.press(at(`language-${LANGUAGE_CODES[count % 4]}`));
  await wait();
  expect(at('tab-settings')).toHaveTextContent(/設定/);
  expect(storedLanguage()).toBe('ja');
});

test('if saving fails, the switch applies and the user is told', async () => {
  await show(phone);
  phone.device.capacity = 0;
  await tap('tab-settings', 'language-ja');
  expect(at('toast')).toHaveTextContent(/言語の設定を保存できませんでした/);
});

test('the first frame is in the saved language, which outlives sign-out', async () => {
  await show(phone);
  await tap('tab-settings', 'language-ja', 'sign-out', 'confirm-yes');
  await screen.unmount();
  await phone.relaunch();
  heard();
  await render(<AppShell store={phone.store} demoSignIn={null} />);
  expect(at('setup-submit')).toHaveTextContent('接続');
  // A first frame in another language would have been announced as a switch.
  expect(heard()).toEqual([]);
});

test.each([
  [null, /首页/],
  ['tlh', /首页/],
  ['en', /Home/],
])('with %s saved, a change of device language shows %s', async (saved, home) => {
  phone.store.dispatch(languageChosen(saved));
  await show(phone);
  await act(() => setDeviceSettings({ tags: ['zh-CN'] }));
  expect(at('tab-home')).toHaveTextContent(home);
});

test("the phone's week start and clock win", async () => {
  setDeviceSettings({ firstWeekday: 2, uses24hourClock: true });
  await show(phone);
  await fill({ 'log-time': '5m' });
  expect(at('log-start')).toHaveAccessibleName('Start time: 14:00');
  await tap('log-date');
  const initials = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(initials.map((node) => node.children).join('')).toBe('MTWTFSS');
});

test("each language has its own letterforms, and Jira's text keeps the system font", async () => {
  await show(phone);
  await tap('tab-settings', 'language-ja');
  const [ja, hans, hant] = Platform.select({
    ios: ['Hiragino Sans', 'PingFang SC', 'PingFang TC'],
    default: ['NotoSansJP-700', 'NotoSansSC-700', 'NotoSansTC-700'],
  });
  expect(screen.getByText('言語')).toHaveStyle({ fontFamily: ja });
  expect(screen.getByText('简体中文')).toHaveStyle({ fontFamily: hans });
  expect(screen.getByText('繁體中文')).toHaveStyle({ fontFamily: hant });
  expect(screen.getByText(/Demo User/)).not.toHaveStyle({ fontFamily: ja });
});
