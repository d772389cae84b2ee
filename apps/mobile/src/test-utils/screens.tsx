import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppShell } from '../navigation/AppShell';
import type { SignInForm } from '../validation/signInForm';
import { setDeviceSettings } from './deviceSettings';
import type { Phone } from './phone';

afterEach(() => act(() => setDeviceSettings({})));

export const at = (id: string) => screen.getByTestId(id);

export function wait(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Shows the whole app, as after a launch. */
export async function show(phone: Phone, demoSignIn: SignInForm | null = null) {
  await render(<AppShell store={phone.store} demoSignIn={demoSignIn} />);
  await wait();
}

export async function tap(...ids: string[]) {
  for (const id of ids) {
    await fireEvent.press(at(id));
    await wait();
  }
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export async function fill(texts: Record<string, string>) {
  for (const [id, text] of Object.entries(texts)) await fireEvent.changeText(at(id), text);
}

export async function log(key: string, time: string) {
  await fill({ 'log-key': key, 'log-time': time });
  await tap('log-submit');
}
