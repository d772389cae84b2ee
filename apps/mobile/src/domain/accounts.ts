import type { Account, Connection } from './types';

type Person = Readonly<{ key?: string | null; name?: string | null }>;

export function isAccount(person: Person | null | undefined, account: Account): boolean {
  if (person?.key && account.accountKey) return person.key === account.accountKey;
  return person?.name?.toLowerCase() === account.accountName.toLowerCase();
}

export function isSameSignIn(one: Connection, other: Connection): boolean {
  return (
    one.baseUrl === other.baseUrl &&
    isAccount({ key: one.accountKey, name: one.accountName }, other)
  );
}
