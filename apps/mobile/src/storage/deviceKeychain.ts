import * as SecureStore from 'expo-secure-store';

import type { Keychain } from './tokenStore';

const NAME = 'jira-token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceKeychain: Keychain = {
  read: () => SecureStore.getItemAsync(NAME, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(NAME, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
