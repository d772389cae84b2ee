import pLimit from 'p-limit';

import type { Connection } from '../domain/types';
import { succeeds } from './succeeds';

export type Keychain = Readonly<{
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  erase: () => Promise<void>;
}>;

export type TokenStore = Readonly<{
  /** A token that belongs to no connection or to another one, as after a reinstall, is erased. */
  tokenFor: (connection: Connection | null) => Promise<string | null>;
  keep: (connection: Connection, token: string) => Promise<void>;
  /** Resolves to whether the keychain let it go. */
  erase: () => Promise<boolean>;
}>;

// The token is stored with its owner, so a half-finished sign-in cannot send it to another server.
function ownerLine({ baseUrl, accountKey, accountName }: Connection): string {
  return `${JSON.stringify([baseUrl, accountKey ?? accountName.toLowerCase()])}\n`;
}

export function createTokenStore(keychain: Keychain): TokenStore {
  const enqueue = pLimit(1);
  const erase = (): Promise<boolean> => succeeds(enqueue(keychain.erase));

  return {
    async tokenFor(connection) {
      const secret = await enqueue(keychain.read).catch(() => null);
      if (secret === null) return null;
      const owner = connection && ownerLine(connection);
      if (owner && secret.startsWith(owner)) return secret.slice(owner.length);
      await erase();
      return null;
    },
    keep: (connection, token) => enqueue(keychain.write, ownerLine(connection) + token),
    erase,
  };
}
