import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { REFRESH_DELAY_MS } from '../application/writes/sendTracked';
import { AppShell } from '../navigation/AppShell';
import type { SignInForm } from '../validation/signInForm';
import { setDeviceSettings } from './deviceSettings';
import type { Phone } from './phone';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const appStateListeners = new Set<(status: 'active') => void>();

beforeEach(() => {
  announce.mockClear();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});
afterEach(() => act(() => setDeviceSettings({})));

export const at = (id: string) => screen.getByTestId(id);

export const absent = (id: string) => screen.queryByTestId(id) === null;

/** An element's text, less the joiners that keep a duration or a date on one line. */
export function textOf(id: string) {
  const read = (node: any): string =>
    typeof node === 'string' ? node : node.children.map(read).join('');
  return read(at(id))
    .replace(/[\u2060\u{f0000}-\u{fffff}]/gu, '')
    .replace(/\u00a0/g, ' ');
}

/** The issue keys in the test ids that start with this prefix. */
export function keysOf(prefix: string) {
  return screen
    .queryAllByTestId(new RegExp(`^${prefix}-[A-Z]`))
    .map(({ props }) => props.testID.slice(prefix.length + 1));
}

export function wait(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Shows the whole app, as after a launch. */
export async function show(phone: Phone, demoSignIn: SignInForm | null = null) {
  await render(<AppShell store={phone.store} demoSignIn={demoSignIn} />);
  await wait();
}

/** Each tap is followed through, including the refresh after a write. */
export async function tap(...ids: string[]) {
  for (const id of ids) {
    await fireEvent.press(at(id));
    await wait(REFRESH_DELAY_MS);
  }
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await wait(REFRESH_DELAY_MS);
}

export async function fill(texts: Record<string, string>) {
  for (const [id, text] of Object.entries(texts)) await fireEvent.changeText(at(id), text);
}

export async function log(key: string, time: string) {
  await fill({ 'log-key': key, 'log-time': time });
  await tap('log-submit');
}

export async function search(keyword: string, manager = '') {
  await fill({ 'search-keyword': keyword, 'search-manager': manager });
  await tap('search-submit');
}

export async function returnToApp() {
  await act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await wait();
}

/** Android's Back button, while a sheet is open. */
export async function pressBack() {
  const [sheet] = screen.container.queryAll((node) => node.type === 'Modal');
  await fireEvent(sheet!, 'requestClose');
  await wait();
}

/** What a screen reader has said since this was last asked. */
export function heard() {
  return announce.mock.calls.splice(0).map(([message]) => message);
}

export async function relaunch(phone: Phone) {
  await screen.unmount();
  await phone.relaunch();
  await show(phone);
}

export async function focus(id: string) {
  await fireEvent(at(id), 'focus');
  await wait();
}

/** Two taps on one spot, 180 ms apart. The second lands on `secondId`, where that has come up. */
export async function doubleTap(id: string, secondId = id) {
  for (const each of [id, secondId]) {
    await fireEvent.press(at(each), { nativeEvent: { pageX: 200, pageY: 400 } });
    await wait();
    await wait(180);
  }
}
