const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const ANDROID_10_API_LEVEL = '29';
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

/** Android 11 and later save to the photo library without a permission. */
function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_10_API_LEVEL;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return manifestConfig;
  });
}

/** `blockedPermissions` removes INTERNET from every build, and debug builds need it to reach Metro. */
function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const manifestPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          sourceSet,
          'AndroidManifest.xml',
        );
        const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        document.manifest['uses-permission'] = [
          { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' } },
        ];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
      }
      return modConfig;
    },
  ]);
}

module.exports = function withAndroidPermissionScopes(config) {
  return withDebugInternetPermission(withLegacyStorageLimit(config));
};
