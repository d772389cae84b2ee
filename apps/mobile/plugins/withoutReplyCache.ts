import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

import { insertAfter } from './insertAfter';

const NO_CACHE = `
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)`;

/** iOS stores a cached reply with its request, which would put the token on disk. */
export const withoutReplyCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    // This runs at launch, before the scene connects and starts React Native.
    mod.modResults.contents = insertAfter(
      mod.modResults.contents,
      'let delegate = ReactNativeDelegate()',
      NO_CACHE
    );
    return mod;
  });
