const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { writeAndroidXmlResource } = require('./writeAndroidXmlResource');

const METADATA_NAME = 'android.app.shortcuts';
const SHORTCUT_ACTIVITY_CLASS = 'expo.modules.stridejar.links.ShortcutActivity';
/** Each id is the path of a deep link. Its labels and icon are resources of the native module. */
const SHORTCUT_IDS = ['today', 'progress', 'session'];

function createShortcut(shortcutId, packageName) {
  return {
    $: {
      'android:shortcutId': shortcutId,
      'android:icon': `@drawable/stridejar_shortcut_${shortcutId}`,
      'android:shortcutShortLabel': `@string/stridejar_shortcut_${shortcutId}_short`,
      'android:shortcutLongLabel': `@string/stridejar_shortcut_${shortcutId}_long`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': `stridejar://${shortcutId}`,
        'android:targetPackage': packageName,
        'android:targetClass': SHORTCUT_ACTIVITY_CLASS,
      },
    },
  };
}

function withShortcutsResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeAndroidXmlResource(modConfig, 'shortcuts', {
        shortcuts: {
          $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
          shortcut: SHORTCUT_IDS.map((id) => createShortcut(id, modConfig.android.package)),
        },
      });
      return modConfig;
    },
  ]);
}

/** Adds the launcher shortcuts. Their XML is generated because it needs the literal package name. */
module.exports = function withAndroidShortcuts(config) {
  return withAndroidManifest(withShortcutsResource(config), (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherMetadata = (activity['meta-data'] ?? []).filter(
      (entry) => entry.$['android:name'] !== METADATA_NAME,
    );
    activity['meta-data'] = [
      ...otherMetadata,
      { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });
};
