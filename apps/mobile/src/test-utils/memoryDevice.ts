import { launch } from '../application/session/launch';
import { jiraOver } from '../jira/axiosClient';
import { asAdapter } from '../stand-in/adapter';
import type { StandIn } from '../stand-in/standIn';

/** A phone's storage and keychain in memory, on which the real store and client can be launched. */
export function memoryDevice(exchange: StandIn['exchange']) {
  let generation = 0;
  const device = {
    rows: new Map<string, string>(),
    secret: null as string | null,
    /** Characters that storage has room for. */
    capacity: Infinity,
    isKeychainLocked: false,
    unreadableRow: null as string | null,
    canRemove: true,
    /** How far the phone's clock is ahead of Jira's. */
    clockErrorMs: 0,
    /** How long a write to storage takes. */
    writeMs: 0,
    usedCapacity: (rows = device.rows) => [...rows.values()].join('').length,

    /** Kills the running app: from here on, nothing that it began reaches anything. */
    launch() {
      const own = ++generation;
      const alive =
        <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
        async (...args: Args): Promise<Awaited<Result>> => {
          const result = own === generation ? await work(...args) : undefined;
          return own === generation ? result! : new Promise(() => undefined);
        };
      return launch({
        now: () => Date.now() + device.clockErrorMs,
        openJira: jiraOver({ adapter: asAdapter(alive(exchange)), userAgent: 'WorkHours/1' }),
        storage: {
          getAllKeys: alive(() => [...device.rows.keys()]),
          getItem: alive((key) => {
            if (key === device.unreadableRow) throw new Error('read failed');
            return device.rows.get(key) ?? null;
          }),
          multiRemove: alive((keys) => {
            if (!device.canRemove) throw new Error('remove failed');
            keys.forEach((key) => device.rows.delete(key));
          }),
          multiSet: alive(async (pairs) => {
            if (device.writeMs) await new Promise((resolve) => setTimeout(resolve, device.writeMs));
            if (own !== generation) return;
            const rows = new Map([...device.rows, ...pairs]);
            if (device.usedCapacity(rows) > device.capacity) throw new Error('disk is full');
            device.rows = rows;
          }),
        },
        keychain: {
          read: alive(() => device.secret),
          erase: alive(() => {
            if (device.isKeychainLocked) throw new Error('keychain is locked');
            device.secret = null;
          }),
          write: alive((secret) => {
            if (device.isKeychainLocked) throw new Error('keychain is locked');
            device.secret = secret;
          }),
        },
      });
    },
  };
  return device;
}
