// What a phone does and a browser does not: Back, screen readers, travel and system settings.
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setDeviceSettings } from '../../test-utils/deviceSettings';
import { cacheZoneLikeHermes } from '../../test-utils/hermesDates';
import { POST, startPhone, type Phone } from '../../test-utils/phone';
import {
  at,
  fill,
  focus,
  heard,
  log,
  pressBack,
  returnToApp,
  show,
  tap,
  wait,
} from '../../test-utils/screens';
import { flyTo } from '../../test-utils/zones';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
});

describe('after a flight to Los Angeles, where it is still the day before', () => {
  let hermes: ReturnType<typeof cacheZoneLikeHermes>;
  beforeEach(async () => {
    hermes = cacheZoneLikeHermes(flyTo);
    await show(phone);
    await fill({ 'log-key': 'PRJ-12', 'log-time': '1h', 'log-comment': 'On the plane' });
    await wait(70 * 60_000);
    jest.setSystemTime(new Date('2026-03-19T14:05+08:00'));
    hermes.flyTo('America/Los_Angeles');
  });
  afterEach(() => hermes.restore());

  test('Home follows on return, and keeps what was typed', async () => {
    await returnToApp();
    expect(screen.getByRole('heading', { name: 'Wed, Mar 18' })).toBeOnTheScreen();
    expect(at('log-comment')).toHaveDisplayValue('On the plane');
    expect(at('log-time')).toHaveDisplayValue('1h');
  });

  test('a submit is in the new zone, even if the app never left the foreground', async () => {
    await tap('log-submit');
    expect(JSON.parse(phone.jira.sent(POST)[0]!.body!).started).toBe(
      '2026-03-18T22:05:00.000-0700'
    );
  });
});

test('a move from Sydney to Brisbane, which differ only by summer time, is followed', async () => {
  flyTo('Australia/Sydney');
  const hermes = cacheZoneLikeHermes(flyTo);
  await show(phone);
  hermes.flyTo('Australia/Brisbane', true);
  await log('PRJ-12', '1h');
  hermes.restore();
  expect(JSON.parse(phone.jira.sent(POST)[0]!.body!).started).toBe('2026-03-19T15:05:00.000+1000');
});

test('a tab is a button to VoiceOver, which has no trait for tabs', async () => {
  await show(phone);
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(role, { name: 'Home', selected: true })).toBe(at('tab-home'));
});

test('a change to the 24-hour clock shows on return', async () => {
  await show(phone);
  await fill({ 'log-time': '5m' });
  expect(at('log-start')).toHaveAccessibleName('Start time: 2:00 PM');
  await act(() => setDeviceSettings({ uses24hourClock: true }));
  await returnToApp();
  expect(at('log-start')).toHaveAccessibleName('Start time: 14:00');
});

test('Back closes a picker, but asks before it discards an edit', async () => {
  const { id } = phone.jira.seed('PRJ-12', 30);
  await show(phone);
  await tap('tab-report', 'day-2026-03-19', `entry-${id}`);
  await pressBack();
  expect(screen.queryByTestId('edit-time')).toBeNull();

  await tap(`entry-${id}`);
  await fill({ 'edit-comment': 'Typed' });
  await tap('edit-start');
  await pressBack();
  await pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await tap('confirm-no');
  expect(at('edit-comment')).toHaveDisplayValue('Typed');
  await pressBack();
  await tap('confirm-yes');
  expect(screen.queryByTestId('edit-time')).toBeNull();
});

test('a field selects its text on focus, but not again at the first keystroke', async () => {
  await show(phone);
  expect(at('log-key')).toHaveProp('selectTextOnFocus', true);
  await focus('log-key');
  expect(at('log-key')).toHaveProp('selectTextOnFocus', false);
});

describe('a screen reader hears', () => {
  beforeEach(async () => {
    await show(phone);
    heard();
  });

  test('a refused field, each time', async () => {
    await log('12', '1h');
    expect(heard()).toEqual(['Enter an issue key such as PRJ-12']);
    await tap('log-submit');
    expect(heard()).toEqual(['Enter an issue key such as PRJ-12']);
  });

  test("a banner, with Jira's reason", async () => {
    phone.jira.issue('PRJ-12').isLocked = true;
    await log('PRJ-12', '1h');
    expect(heard()).toEqual([
      expect.stringMatching(/^Jira refused this\nNot logged.*\n.*non-editable/),
    ]);
  });

  test('a result', async () => {
    await log('PRJ-12', '1h30m');
    expect(heard()).toEqual(['Logged 1h 30m on PRJ-12']);
  });
});
