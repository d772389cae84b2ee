import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

function securityConfig(allowsCleartext: boolean): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsCleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

/** Trusts a certificate authority that the user installed, and refuses cleartext traffic. */
export const withCompanyCertificates: ConfigPlugin = (config) => {
  const declared = withAndroidManifest(config, (mod) => {
    const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application['android:networkSecurityConfig'] = '@xml/network_security_config';
    application['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
  return withDangerousMod(declared, [
    'android',
    (mod) => {
      // A debug build loads its code from Metro over http.
      for (const variant of ['main', 'debug', 'debugOptimized']) {
        const folder = join(mod.modRequest.platformProjectRoot, `app/src/${variant}/res/xml`);
        mkdirSync(folder, { recursive: true });
        writeFileSync(
          join(folder, 'network_security_config.xml'),
          securityConfig(variant !== 'main')
        );
      }
      return mod;
    },
  ]);
};
