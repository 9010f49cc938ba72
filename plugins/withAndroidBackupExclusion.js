const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

const RULES_ATTRIBUTE = 'android:dataExtractionRules';
const RULES_NAME = 'data_extraction_rules';
const RULES_REFERENCE = `@xml/${RULES_NAME}`;

// Excluding "root" does not exclude the other domains. expo-sqlite stores databases in "file" and
// AsyncStorage in "database".
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const EXCLUDE_ELEMENTS = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="."/>`,
).join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRulesAttribute = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$;
    const existingReference = attributes[RULES_ATTRIBUTE];
    if (existingReference !== undefined && existingReference !== RULES_REFERENCE) {
      throw new Error(
        `${RULES_ATTRIBUTE} is already "${existingReference}", expected "${RULES_REFERENCE}" or ` +
          'no value. The native template or another plugin defines its own backup rules.',
      );
    }
    attributes[RULES_ATTRIBUTE] = RULES_REFERENCE;
    return modConfig;
  });

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * android.allowBackup: false no longer disables device transfer, so these rules are needed too.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidBackupExclusion = (config) =>
  withAndroidSourceFile(withRulesAttribute(config), {
    relativePath: `main/res/xml/${RULES_NAME}.xml`,
    contents: RULES,
  });

module.exports = withAndroidBackupExclusion;
