const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const SOURCE_SETS_DIRECTORY = 'plugins/android';

/**
 * Applies the two Android privacy settings that app.json cannot express:
 * - Release builds have no INTERNET permission. Debug builds keep it, to reach Metro.
 * - No data is copied in a device-to-device transfer, which ignores allowBackup from Android 12.
 */
module.exports = function withAndroidPrivacy(config) {
  const configWithFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, SOURCE_SETS_DIRECTORY),
        path.join(platformProjectRoot, 'app/src'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
