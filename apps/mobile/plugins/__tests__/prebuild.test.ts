import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANGUAGE_CODES, LANGUAGES } from '../../src/i18n/languages';

const APP = join(__dirname, '../..');
const ROOT = join(APP, '../..');
const MODULES = join(ROOT, 'node_modules');
const ANDROID = 'android/app/src/main';
const VERSION = '1.2.3';
const PASSWORD = 'not-for-the-project';
let copy: string;

const read = (file: string) => readFileSync(join(copy, file), 'utf8');
// So that a rule which is commented out counts as gone.
const readCode = (file: string) => read(file).replace(/^\s*\/\/.*\n/gm, '');

// In a copy, since prebuild writes into the project.
beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const part of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src']) {
    cpSync(join(APP, part), join(copy, part), { recursive: true });
  }
  const manifest = { ...JSON.parse(read('package.json')), version: VERSION };
  writeFileSync(join(copy, 'package.json'), JSON.stringify(manifest));
  symlinkSync(MODULES, join(copy, 'node_modules'), 'junction');
  const env = {
    ...process.env,
    WORK_HOURS_KEYSTORE_PASSWORD: PASSWORD,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env,
    stdio: 'pipe',
  });
}, 240_000);
afterAll(() => rmSync(copy, { recursive: true }));

describe("Android's network client", () => {
  const client = () => readCode(`${ANDROID}/java/workhours/network/SingleSendClient.kt`);

  test('is in place before React Native loads', () => {
    expect(readCode(`${ANDROID}/java/app/workhours/logger/MainApplication.kt`)).toMatch(
      /setOkHttpClientFactory\(workhours\.network\.SingleSendClient\)[^]+loadReactNative\(this\)/
    );
    expect(client()).toMatch(
      /^package workhours\.network\n[^]+object SingleSendClient : OkHttpClientFactory/
    );
  });

  test('sends a body once', () => {
    expect(client()).toContain('.addInterceptor(Interceptor(::sendBodyOnce))');
    expect(client()).toContain('.method(request.method, OneShotBody(body))');
    expect(client()).toContain('override fun isOneShot(): Boolean = true');
  });

  test('still retries a read', () => {
    expect(client()).not.toContain('retryOnConnectionFailure');
  });

  test('follows no redirect', () => {
    expect(client()).toContain('.followRedirects(false)');
  });

  test('caches no reply', () => {
    expect(client()).toContain('OkHttpClientProvider.createClientBuilder()');
  });

  test('a failed call empties the pool of connections', () => {
    expect(client()).toMatch(/connectionPool\(pool\)\s+.eventListener\(EvictOnFailure\(pool\)\)/);
    expect(client()).toMatch(/override fun callFailed.* pool.evictAll\(\)/);
  });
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
  expect(source('OkHttpClientFactory')).toContain('createNewNetworkModuleClient(): OkHttpClient');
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

// These come from a library's manifest, which only Gradle merges in.
test.each(['USE_BIOMETRIC', 'USE_FINGERPRINT'])('Android blocks %s', (name) => {
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain(
    `<uses-permission android:name="android.permission.${name}" tools:node="remove"/>`
  );
});

describe('an Android release', () => {
  const signing = () => readCode('android/app/release-signing.gradle');

  test("has its key chosen after the template's", () => {
    expect(readCode('android/app/build.gradle')).toMatch(
      /signingConfig signingConfigs\.debug[^]+\napply from: "release-signing\.gradle"\n$/
    );
  });

  test('is signed with the key that the environment names', () => {
    expect(signing()).toContain('providers.environmentVariable(name)');
    expect(signing()).toContain('android.buildTypes.release.signingConfig = ownKey');
    expect(signing() + read('android/app/build.gradle')).not.toContain(PASSWORD);
  });

  test('never falls back to the debug key', () => {
    expect(signing()).toContain('android.buildTypes.release.signingConfig = null');
  });

  test('fails without a key, where a debug build does not', () => {
    expect(signing()).toContain("releaseTasks = ['packageRelease', 'packageReleaseBundle']");
    expect(signing()).toMatch(
      /whenReady \{ graph ->\s+if \(releaseTasks\.any \{ graph\.hasTask\(it\) \}\) \{\s+throw new GradleException\("A release build needs your signing key/
    );
  });

  test.each(['.github/workflows/build.yml', 'docs/building.md'])(
    'reads the variables that %s sets',
    (file) => {
      const variables = (text: string) => new Set(text.match(/WORK_HOURS_\w+(?=['=]|: )/g));
      expect(variables(readFileSync(join(ROOT, file), 'utf8'))).toEqual(variables(signing()));
    }
  );
});

test('both projects number their build after the version', () => {
  expect(read('android/app/build.gradle')).toMatch(/versionCode 1002003\s+versionName "1\.2\.3"/);
  expect(read('ios/WorkHours/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>1002003</);
});

test('iOS starts React Native from a scene', () => {
  expect(read('ios/WorkHours/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]+UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</
  );
  const delegate = readCode('ios/WorkHours/AppDelegate.swift');
  expect(delegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('iOS turns its reply cache off before it makes the factory that the scene starts', () => {
  expect(readCode('ios/WorkHours/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]+URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)[^}]+ExpoReactNativeFactory\(/
  );
});

test('an iOS release names a source map, which is what makes Hermes strip its bytecode', () => {
  expect(read('ios/WorkHours.xcodeproj/project.pbxproj')).toMatch(
    /SOURCEMAP_FILE = "\$\(TARGET_TEMP_DIR\)\/main\.jsbundle\.map";\s+\};\s+name = Release;/
  );
  expect(readFileSync(join(MODULES, 'react-native/scripts/react-native-xcode.sh'), 'utf8')).toMatch(
    /-z "\$SOURCEMAP_FILE"[^]+EMIT_SOURCEMAP == true \]\]; then\s+.*-output-source-map/
  );
});

test('iOS allows no cleartext and asks only for the local network', () => {
  const plist = read('ios/WorkHours/Info.plist');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
});

test.each(LANGUAGE_CODES)('iOS says in %s why it wants the local network', (language) => {
  const reason = LANGUAGES[language].messages['app.localNetwork'];
  // Expo writes the text between quotes without escaping it.
  expect(reason).toMatch(/^[^"\\]+$/);
  expect(read(`ios/WorkHours/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
    `NSLocalNetworkUsageDescription = "${reason}";`
  );
});

test.each(LANGUAGE_CODES)('both projects declare %s and its app name', (language) => {
  const name = LANGUAGES[language].messages['app.name'];
  expect(read(`${ANDROID}/res/xml/locales_config.xml`)).toContain(`"${language}"`);
  expect(read(`${ANDROID}/res/values-b+${language.replace('-', '+')}/strings.xml`)).toContain(name);
  expect(read('ios/WorkHours/Info.plist')).toContain(`<string>${language}</string>`);
  expect(read(`ios/WorkHours/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(name);
});
