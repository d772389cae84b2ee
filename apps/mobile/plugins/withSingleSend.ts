import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const ANCHOR = 'super.onCreate()';
// Built without a context, the client also has no disk cache of replies.
const SET_FACTORY = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder().retryOnConnectionFailure(false).build()
    }`;

/** Android repeats a request when a reused connection drops, which would double an entry. */
export const withSingleSend: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainApplication has no ${ANCHOR}`);
    if (!contents.includes(SET_FACTORY)) {
      mod.modResults.contents = contents.replace(ANCHOR, ANCHOR + SET_FACTORY);
    }
    return mod;
  });
