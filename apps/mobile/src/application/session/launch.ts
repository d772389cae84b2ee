import { configureStore, type Store } from '@reduxjs/toolkit';

import { isRowUnreadable } from '../../domain/storedData';
import type { OpenJira } from '../../jira/JiraClient';
import { rootReducer, stateAtLaunch, type RootState } from '../../state/root';
import { createPersistence } from '../../storage/persistence';
import type { KeyValueStore } from '../../storage/rowStore';
import { createTokenStore, type Keychain } from '../../storage/tokenStore';
import { keepStored } from './keepStored';
import { resumeSignIn } from './signIn';
import { type AppDispatch, type Services } from '../useCase';

export type Device = Readonly<{
  openJira: OpenJira;
  storage: KeyValueStore;
  keychain: Keychain;
  now: () => number;
}>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Builds the store from what the phone holds. It makes no request. */
export async function launch({ openJira, storage, keychain, now }: Device): Promise<AppStore> {
  const persistence = createPersistence(storage);
  const tokenStore = createTokenStore(keychain);
  const { stored, unreadable } = await persistence.load();
  // With the connection unreadable, the token is not known to be a leftover, so it is left alone.
  const isOwnerUnreadable = isRowUnreadable(unreadable, 'connection');
  const token = isOwnerUnreadable ? null : await tokenStore.tokenFor(stored.connection);

  const services: Services = {
    openJira,
    persistence,
    tokenStore,
    now,
    session: { jira: null, running: new Map(), listFailures: new Map() },
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: stateAtLaunch(stored, unreadable, now()),
    devTools: false,
    // Both checks walk the whole cache on every keystroke.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
  if (stored.connection && token) store.dispatch(resumeSignIn(stored.connection, token));
  keepStored(store);
  return store;
}
