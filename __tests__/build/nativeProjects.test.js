// Reads what `expo prebuild` writes. That is the app's own manifest, not the one that Gradle merges.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { PERMISSIONS } from '../../src/screens/settings/permissions';
import { FIRST_FRAME } from '../../src/theme/palettes';

const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_GIT_STATUS: '1',
  };
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    { cwd: folder, env, stdio: 'pipe' },
  );
});
afterAll(() => rmSync(folder, { recursive: true, force: true }));

function permissionsIn(manifest, removed) {
  return [...manifest.matchAll(/<uses-permission [^>]*?android:name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name.replace('android.permission.', ''));
}

test('an Android release declares just what the permissions page explains, and no internet', () => {
  const main = read('android/app/src/main/AndroidManifest.xml');
  const removed = permissionsIn(read('android/app/src/release/AndroidManifest.xml'), true);
  expect(removed).toEqual(['INTERNET']);
  expect(
    permissionsIn(main, false)
      .filter((name) => !removed.includes(name))
      .sort(),
  ).toEqual(PERMISSIONS.flatMap(({ android }) => android).sort());
  expect(permissionsIn(main, true)).toEqual(
    expect.arrayContaining([
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]),
  );
});

test('exact alarms are granted at install, and the switchable permission ends at Android 12', () => {
  const main = read('android/app/src/main/AndroidManifest.xml');
  expect(permissionsIn(main, false)).toContain('USE_EXACT_ALARM');
  expect(main.match(/<uses-permission [^>]*SCHEDULE_EXACT_ALARM[^>]*>/g)).toEqual([
    expect.stringContaining('android:maxSdkVersion="32"'),
  ]);
});

test('iOS starts through a scene, without which the iOS 27 SDK crashes at launch', () => {
  expect(read('ios/FatigueDiary/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  expect(read('ios/FatigueDiary/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('Android keeps the diary out of cloud backup, and gives it 2 GB', () => {
  const main = read('android/app/src/main/AndroidManifest.xml');
  expect(main).toContain('android:allowBackup="false"');
  expect(main).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<cloud-backup>[^]*domain="file"[^]*domain="database"[^]*<\/cloud-backup>/,
  );
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=2048$/m);
});

test('iOS has no push entitlement, asks for nothing else, and keeps the diary out of iCloud', () => {
  expect(read('ios/FatigueDiary/FatigueDiary.entitlements')).not.toContain('aps-environment');
  const plist = read('ios/FatigueDiary/Info.plist');
  expect(plist).not.toMatch(/UsageDescription|remote-notification|UIFileSharingEnabled/);
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
});

test('iOS has no background mode', () => {
  expect(read('ios/FatigueDiary/Info.plist')).not.toContain('UIBackgroundModes');
});

test('the task manager brings no Android permission of its own', () => {
  const manifest = read('node_modules/expo-task-manager/android/src/main/AndroidManifest.xml');
  expect(permissionsIn(manifest, false)).toEqual([]);
});

test('the splash is dim, and the chime is bundled', () => {
  expect(read('android/app/src/main/res/values/colors.xml')).toContain(
    `name="splashscreen_background">${FIRST_FRAME}`,
  );
  expect(existsSync(join(folder, 'android/app/src/main/res/raw/soft_chime.wav'))).toBe(true);
  expect(read('ios/FatigueDiary.xcodeproj/project.pbxproj')).toContain('soft_chime.wav');
});
