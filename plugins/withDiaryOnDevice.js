// Native settings that keep the diary on the phone, and give it room to grow.
// List this before expo-notifications: mods run in reverse, and it must have the last word.
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const ANDROID_FILES = {
  // A cable or nearby transfer to the user's next phone stays allowed.
  'main/res/xml/data_extraction_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
</data-extraction-rules>
`,
  // In release builds only: a debug build needs the network to reach Metro.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
};

const withAndroidFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, text] of Object.entries(ANDROID_FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, text);
      }
      return mod;
    },
  ]);

const withoutCloud = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

const withLargeStore = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '2048' },
    ];
    return mod;
  });

const withoutICloud = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// expo-task-manager adds a background mode by itself, but only Android runs a task.
const withoutBackgroundModes = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withAndroidFiles,
    withoutCloud,
    withLargeStore,
    withoutICloud,
    withoutPush,
    withoutBackgroundModes,
  ]);
