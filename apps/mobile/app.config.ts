// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import mapValues from 'lodash/mapValues';

import { version } from './package.json';
import { buildNumber } from './plugins/buildNumber';
import { withCompanyCertificates } from './plugins/withCompanyCertificates';
import { withoutDebugInfo } from './plugins/withoutDebugInfo';
import { withoutReplyCache } from './plugins/withoutReplyCache';
import { withOwnReleaseKey } from './plugins/withOwnReleaseKey';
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
    ios: {
      CFBundleDisplayName: messages['app.name'],
      NSLocalNetworkUsageDescription: messages['app.localNetwork'],
    },
    android: { app_name: messages['app.name'] },
  })),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber(version)),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: LANGUAGES.en.messages['app.localNetwork'],
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber(version),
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
      // expo-secure-store brings these two, for a prompt that the app never shows.
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/app-icon.png' },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle is killed at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/app-mark.png', imageWidth: 200, backgroundColor: BRAND },
    ],
  ],
};

export default withoutDebugInfo(
  withoutReplyCache(withSingleSend(withOwnReleaseKey(withCompanyCertificates(config))))
);
