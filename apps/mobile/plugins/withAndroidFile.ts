import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

type Placement = Readonly<{ name: string; folder: string }>;

/** Copies a file of `plugins/android` into a folder of the generated Android project. */
export const withAndroidFile: ConfigPlugin<Placement> = (config, { name, folder }) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(join(projectRoot, 'plugins/android', name), join(platformProjectRoot, folder, name));
      return mod;
    },
  ]);
