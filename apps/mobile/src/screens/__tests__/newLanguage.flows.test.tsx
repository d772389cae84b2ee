// Follows docs/languages.md, "Adding a language", with a made-up one that does not ship.
import { act, screen } from '@testing-library/react-native';

import { LANGUAGE_CODES } from '../../i18n/languages';
import { setDeviceSettings } from '../../test-utils/deviceSettings';
import { startPhone } from '../../test-utils/phone';
import { at, log, press, relaunch, show, tap, textOf } from '../../test-utils/screens';

// The one catalogue and the one entry.
jest.mock('../../i18n/registry', () => {
  const { madeUpLanguage } = jest.requireActual('../../test-utils/madeUpLanguage');
  return {
    REGISTRY: { ...jest.requireActual('../../i18n/registry').REGISTRY, eo: madeUpLanguage },
  };
});

test('one catalogue and one entry make a language that can be chosen, used, kept and detected', async () => {
  const phone = await startPhone();
  await show(phone);
  await tap('tab-settings');
  expect(screen.getAllByRole('radio')).toHaveLength(LANGUAGE_CODES.length + 1);
  await press('Lengthened', 'radio');
  await tap('tab-home');
  await log('PRJ-12', '1h30m');
  expect([textOf('toast'), textOf('summary-count')]).toEqual([
    'Loggedëë 1h 30m onë PRJ-12',
    '1 entryëë',
  ]);

  await relaunch(phone);
  expect(at('tab-home')).toHaveTextContent(/Homeëë/);
  await tap('tab-settings', 'language-device');
  expect(at('tab-home')).not.toHaveTextContent(/ë/);
  await act(() => setDeviceSettings({ tags: ['eo-001'] }));
  expect(at('tab-home')).toHaveTextContent(/Homeëë/);
});
