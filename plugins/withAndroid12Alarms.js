// Android 12 has no USE_EXACT_ALARM. app.json cannot limit a permission to one version.
const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.SCHEDULE_EXACT_ALARM';
const ANDROID_12L = '32';

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== NAME),
      { $: { 'android:name': NAME, 'android:maxSdkVersion': ANDROID_12L } },
    ];
    return mod;
  });
