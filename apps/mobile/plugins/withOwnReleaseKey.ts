import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const SCRIPT = { name: 'release-signing.gradle', folder: 'app' };
const APPLY_SCRIPT = `\napply from: "${SCRIPT.name}"\n`;

/** The template signs with a public key, so anyone could ship an update that reads the token. */
export const withOwnReleaseKey: ConfigPlugin = (config) =>
  withAppBuildGradle(withAndroidFile(config, SCRIPT), (mod) => {
    // Last, so that it overrides the template's choice of key.
    if (!mod.modResults.contents.includes(APPLY_SCRIPT)) mod.modResults.contents += APPLY_SCRIPT;
    return mod;
  });
