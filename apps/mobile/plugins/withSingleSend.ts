import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

import { insertAfter } from './insertAfter';

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';

// Built without a context, the client also has no disk cache of replies.
const SET_FACTORY = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder().retryOnConnectionFailure(false).build()
    }`;

/** Android repeats a request when a reused connection drops, which would double an entry. */
export const withSingleSend: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = insertAfter(mod.modResults.contents, 'super.onCreate()', SET_FACTORY);
    return mod;
  });
