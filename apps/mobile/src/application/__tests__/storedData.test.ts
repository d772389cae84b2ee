import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import times from 'lodash/times';

import { shiftMonth } from '../../domain/days';
import { selectStoredData } from '../../state/root';
import { asOf, current, MONTH, POST, startPhone, type Phone } from '../../test-utils/phone';
import { addFavoriteByKey } from '../issues/favorites';
import { chooseLanguage, clearCache } from '../session/settings';
import { signOut } from '../session/signIn';

let phone: Phone;
beforeEach(async () => {
  phone = await startPhone();
  await phone.run(chooseLanguage('ja'));
  await phone.run(addFavoriteByKey('PRJ-7'));
  await phone.log('30m');
  await phone.refresh(MONTH);
});

const kept = () => [
  phone.state().preferences.language,
  phone.state().favorites.map(({ key }) => key),
];

test('a relaunch has all that was stored, before any request', async () => {
  const before = selectStoredData(phone.state());
  phone.jira.requests.length = 0;
  await phone.relaunch();
  expect(selectStoredData(phone.state())).toEqual(before);
  expect([phone.total(), phone.jira.requests]).toEqual([asOf(30, 1), []]);
});

test('what format 1 stored opens whole', async () => {
  const { rows, secret } = JSON.parse(readFileSync(join(__dirname, 'storedFormat1.json'), 'utf8'));
  phone.device.rows = new Map(
    Object.entries(rows).map(([name, row]) => [name, JSON.stringify(row)])
  );
  phone.device.secret = secret;
  await phone.relaunch();

  const { session, writes, issues, worklogs } = phone.state();
  expect([session.status, ...kept(), phone.total(MONTH)]).toEqual([
    'signedIn',
    'ja',
    ['PRJ-7'],
    asOf(30, 1),
  ]);
  expect(writes.unconfirmed).toEqual(rows['work-hours/unconfirmed'].data);
  expect([issues.length, worklogs.deletedIds]).toEqual([1, ['19999']]);
});

describe.each(['{"format":1,"da', '{"format":1,"data":{"entries":[{"id":7}]}}', 'null'])(
  'damaged as %s',
  (damage) => {
    test.each(['worklogs/2026-03', 'issues', 'unconfirmed', 'connection'])(
      'the %s row costs nothing else',
      async (name) => {
        phone.device.rows.set(`work-hours/${name}`, damage);
        await phone.relaunch();
        expect([null, 30]).toContain(phone.total()?.minutes ?? null);
        if (name === 'connection') await phone.signIn();
        await phone.log('15m');
        await phone.relaunch();
        expect([...kept(), phone.total()]).toEqual(['ja', ['PRJ-7'], asOf(45, 2)]);
      }
    );
  }
);

test('a row that could not be read is still there next time, but not after sign-out', async () => {
  async function launchWithoutFavorites() {
    phone.device.unreadableRow = 'work-hours/favorites';
    await phone.relaunch();
    phone.device.unreadableRow = null;
  }
  await launchWithoutFavorites();
  await phone.log('15m');
  await phone.relaunch();
  expect(kept()).toEqual(['ja', ['PRJ-7']]);

  await launchWithoutFavorites();
  await phone.run(signOut());
  expect([...phone.device.rows.keys()]).toEqual(['work-hours/preferences']);
});

test('when storage is full, caches make room for the note of an entry in doubt', async () => {
  phone.device.capacity = phone.device.usedCapacity();
  phone.jira.inject({ on: POST, as: 'reset', afterSaving: true });
  await phone.log('15m');
  await phone.relaunch();
  await phone.tap('retry');
  expect([...kept(), phone.total()]).toEqual(['ja', ['PRJ-7'], current(45, 2)]);
});

test('when storage takes nothing, the note is held in memory and older rows stay', async () => {
  phone.device.capacity = 0;
  phone.jira.inject({ on: POST, as: 'reset', afterSaving: true });
  await phone.log('15m');
  await phone.tap('retry');
  expect(phone.total()).toEqual(current(45, 2));
  await phone.relaunch();
  expect([...kept(), phone.total()]).toEqual(['ja', ['PRJ-7'], null]);
});

test('storage keeps the twelve months that were read last', async () => {
  for (const month of times(20, (index) => shiftMonth(MONTH, index - 19))) {
    jest.advanceTimersByTime(1000);
    await phone.refresh(month);
  }
  await phone.relaunch();
  expect([phone.total('2025-03'), phone.total('2025-04'), phone.total(MONTH)]).toEqual([
    null,
    asOf(0, 0),
    asOf(30, 1),
  ]);
});

test('a month too large for a row is shown but not stored', async () => {
  times(12, () => phone.jira.seed('PRJ-7', 10, undefined, { comment: '字'.repeat(30_000) }));
  await phone.refresh(MONTH);
  expect(phone.total(MONTH)).toEqual(current(150, 13));
  await phone.relaunch();
  expect(phone.total(MONTH)).toBeNull();
});

test('Clear cache empties the synced issues only', async () => {
  await phone.run(clearCache());
  await phone.relaunch();
  expect([phone.state().issues, ...kept(), phone.total()]).toEqual([
    [],
    'ja',
    ['PRJ-7'],
    asOf(30, 1),
  ]);
});
