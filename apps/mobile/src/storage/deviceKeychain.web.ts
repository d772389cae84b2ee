import type { Keychain } from './tokenStore';

const NAME = 'jira-token';

/** A browser has no keychain, so the preview keeps the token only while its tab is open. */
export const deviceKeychain: Keychain = {
  read: async () => sessionStorage.getItem(NAME),
  write: async (secret) => sessionStorage.setItem(NAME, secret),
  erase: async () => sessionStorage.removeItem(NAME),
};
