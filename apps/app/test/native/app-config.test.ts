import { DEEP_LINK_PREFIX, LANGUAGES } from '@rokuscope/shared';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { APP_DIRECTORY } from './source-files';

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

function runNode(args, apiUrl) {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1' };
  return spawnSync(process.execPath, args, { cwd: APP_DIRECTORY, env, encoding: 'utf8' });
}

function getUsageKeys(infoPlist) {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

/** Gradle merges each library's manifest into the app's. */
function readLibraryPermissions(packageName) {
  const packageDirectory = path.join(APP_DIRECTORY, '../../node_modules', packageName);
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g);
  return [...matches].map((match) => match[1]);
}

describe('the introspected release config', () => {
  let config;
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    config = JSON.parse(runNode(args, 'https://api.example.com').stdout);
    ({ infoPlist } = config._internal.modResults.ios);
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  it('declares exactly the expected iOS permissions', () => {
    expect(getUsageKeys(infoPlist)).toEqual(IOS_USAGE_KEYS);
  });

  it('adopts the iOS scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('declares no iOS background mode or entitlement', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });

  it('declares exactly the expected Android permissions', () => {
    const entries = manifest['uses-permission'].map((entry) => entry.$);
    const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
      else permissions.add(entry['android:name']);
    }
    expect([...permissions].sort()).toEqual(ANDROID_PERMISSIONS);
  });

  it.each(IOS_USAGE_KEYS)('has a distinct %s in every language', (key) => {
    const texts = LANGUAGES.map((language) => config.locales[language].ios[key]).filter(Boolean);
    expect(new Set(texts).size).toBe(6);
  });

  it("falls back to the English usage strings, not to a plugin's defaults", () => {
    expect(infoPlist).toMatchObject(config.locales.en.ios);
  });

  it('includes AsyncStorage in iOS backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it("uses the app's own Android backup rules", () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('registers the deep link scheme on iOS', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toEqual([DEEP_LINK_PREFIX.replace('://', ''), config.ios.bundleIdentifier]);
  });

  it('registers the deep link scheme on Android', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map((entry) => entry.$['android:scheme']));
    expect(schemes).toEqual([DEEP_LINK_PREFIX.replace('://', '')]);
  });
});

it.each([undefined, '', 'api.example.com:3000', 'http://api.example.com'])(
  'stops a release build whose API address is %p',
  (apiUrl) => {
    const { status, stderr } = runNode(['app.config.js'], apiUrl);
    expect(status).toBe(1);
    expect(stderr).toContain(`EXPO_PUBLIC_API_URL (${apiUrl}) must be the server's HTTPS address`);
  },
);
