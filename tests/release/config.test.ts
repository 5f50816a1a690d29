import { readFileSync } from 'node:fs';
import { execa } from 'execa';
import { beforeAll, expect, it } from 'vitest';
import { HEADLESS_EXPO_ENVIRONMENT } from '../../dev/expo.ts';

function introspectConfig(apiUrl, variables) {
  return execa('expo', ['config', '--type', 'introspect', '--json'], {
    preferLocal: true,
    env: {
      ...HEADLESS_EXPO_ENVIRONMENT,
      APP_VARIANT: '',
      EXPO_PUBLIC_API_URL: apiUrl,
      ...variables,
    },
  });
}

let config;
let infoPlist;
let manifest;

beforeAll(async () => {
  config = JSON.parse(
    (
      await introspectConfig('https://api.example', {
        EXPO_PUBLIC_OPERATOR_PHONE: '+7 (000) 000-00-00',
        EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://balam.example/privacy',
        EXPO_PUBLIC_IOS_STORE_URL: '',
      })
    ).stdout,
  );
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

function listUsageKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

it.each(['', 'http://api.example'])('fails a release whose API address is "%s"', async (apiUrl) => {
  await expect(introspectConfig(apiUrl)).rejects.toMatchObject({ exitCode: 1 });
});

it.each([
  ['EXPO_PUBLIC_OPERATOR_PHONE', 'call us'],
  ['EXPO_PUBLIC_PRIVACY_POLICY_URL', 'balam.example/privacy'],
])('fails a build whose %s is "%s"', async (name, value) => {
  await expect(introspectConfig('https://api.example', { [name]: value })).rejects.toMatchObject({
    exitCode: 1,
  });
});

it('adopts the scene life cycle, which iOS 27 requires', () => {
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

it('asks for only the Android permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

it('declares only the iOS permissions that the linked modules need', () => {
  expect(listUsageKeys(infoPlist)).toEqual([
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

it.each(['ru', 'tt', 'en'])('gives every iOS permission a reason in %s', (language) => {
  const strings = JSON.parse(readFileSync(config.locales[language]));

  expect(listUsageKeys(strings.ios)).toEqual(listUsageKeys(infoPlist));
});

it('allows no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});

it('keeps app data out of Android backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it("keeps AsyncStorage's default exclusion from iCloud backups", () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBeUndefined();
});

it('declares the required reasons in the privacy manifest', () => {
  const reasons = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
    (type) => type.NSPrivacyAccessedAPITypeReasons,
  );

  expect(reasons).toEqual(expect.arrayContaining(['CA92.1', 'C617.1', '35F9.1']));
});
