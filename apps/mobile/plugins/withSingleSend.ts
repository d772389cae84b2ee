import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

import { insertAfter } from './insertAfter';
import { withAndroidFile } from './withAndroidFile';

// Its package is not the app's id, so that a changed id leaves it alone.
const CLIENT = { name: 'SingleSendClient.kt', folder: 'app/src/main/java/workhours/network' };

const SET_FACTORY = `
    com.facebook.react.modules.network.OkHttpClientProvider
      .setOkHttpClientFactory(workhours.network.SingleSendClient)`;

/** Android repeats a request on a dropped connection or a 503, which would double an entry. */
export const withSingleSend: ConfigPlugin = (config) =>
  withMainApplication(withAndroidFile(config, CLIENT), (mod) => {
    mod.modResults.contents = insertAfter(mod.modResults.contents, 'super.onCreate()', SET_FACTORY);
    return mod;
  });
