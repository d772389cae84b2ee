import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANGUAGE_CODES, LANGUAGES } from '../../src/i18n/languages';

const APP = join(__dirname, '../..');
const MODULES = join(APP, '../../node_modules');
const ANDROID = 'android/app/src/main';
let copy: string;

const read = (file: string) => readFileSync(join(copy, file), 'utf8');

// In a copy, since prebuild writes into the project.
beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const part of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src']) {
    cpSync(join(APP, part), join(copy, part), { recursive: true });
  }
  symlinkSync(MODULES, join(copy, 'node_modules'), 'junction');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env,
    stdio: 'pipe',
  });
}, 240_000);
afterAll(() => rmSync(copy, { recursive: true }));

test('Android neither repeats a request nor caches a reply', () => {
  const application = read(`${ANDROID}/java/app/workhours/logger/MainApplication.kt`);
  expect(application).toMatch(
    /setOkHttpClientFactory \{\s+\S+createClientBuilder\(\)\.retryOnConnectionFailure\(false\)\.build\(\)[^]+loadReactNative\(this\)/
  );
});

test("React Native's source still has what that code calls", () => {
  const network = join(
    MODULES,
    'react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network'
  );
  const source = (name: string) => readFileSync(join(network, `${name}.kt`), 'utf8');
  expect(source('OkHttpClientProvider')).toContain(
    'public fun setOkHttpClientFactory(factory: OkHttpClientFactory?)'
  );
  expect(source('OkHttpClientProvider')).toContain(
    'public fun createClientBuilder(): OkHttpClient.Builder'
  );
  expect(source('OkHttpClientFactory')).toContain('public fun interface OkHttpClientFactory');
  expect(source('NetworkingModule')).toContain('OkHttpClientProvider.createClient(');
});

test("Android trusts the user's authorities, with no cleartext and no backup", () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read(`${ANDROID}/res/xml/network_security_config.xml`)).toMatch(
    /cleartextTrafficPermitted="false"[^]+src="system"[^]+src="user"/
  );
});

test('Android asks for the network and nothing else', () => {
  const asked = read(`${ANDROID}/AndroidManifest.xml`).match(/<uses-permission [^>]+>/g)!;
  expect(asked.filter((tag) => !tag.includes('tools:node="remove"'))).toEqual([
    '<uses-permission android:name="android.permission.INTERNET"/>',
  ]);
});

test('iOS caches no reply', () => {
  expect(read('ios/WorkHours/AppDelegate.swift')).toMatch(
    /URLCache\(memoryCapacity: 0, diskCapacity: 0\)[^]+startReactNative/
  );
});

test('iOS allows no cleartext and asks for nothing', () => {
  const plist = read('ios/WorkHours/Info.plist');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(plist).not.toContain('UsageDescription');
});

test.each(LANGUAGE_CODES)('both projects declare %s and its app name', (language) => {
  const name = LANGUAGES[language].messages['app.name'];
  expect(read(`${ANDROID}/res/xml/locales_config.xml`)).toContain(`"${language}"`);
  expect(read(`${ANDROID}/res/values-b+${language.replace('-', '+')}/strings.xml`)).toContain(name);
  expect(read('ios/WorkHours/Info.plist')).toContain(`<string>${language}</string>`);
  expect(read(`ios/WorkHours/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(name);
});
