// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import mapValues from 'lodash/mapValues';

import { version } from './package.json';
import { withCompanyCertificates } from './plugins/withCompanyCertificates';
import { withoutReplyCache } from './plugins/withoutReplyCache';
import { withSingleSend } from './plugins/withSingleSend';
import { LANGUAGE_CODES, LANGUAGES } from './src/i18n/languages';

const APP_ID = 'app.workhours.logger';
const BRAND = '#0A6E4A';

const config: ExpoConfig = {
  name: LANGUAGES.en.messages['app.name'],
  slug: 'jira-work-hours-logger',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app-icon.png',
  locales: mapValues(LANGUAGES, ({ messages }) => ({
    ios: { CFBundleDisplayName: messages['app.name'] },
    android: { app_name: messages['app.name'] },
  })),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/app-mark.png',
      monochromeImage: './assets/app-mark.png',
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/app-icon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/app-mark.png', imageWidth: 200, backgroundColor: BRAND },
    ],
  ],
};

export default withoutReplyCache(withSingleSend(withCompanyCertificates(config)));
