const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The first statement of application(_:didFinishLaunchingWithOptions:) in the native template. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

// The flag can be set only on an existing directory, and expo-sqlite creates Documents/SQLite only
// when it opens a database. A failure is logged instead of fatal, so that a note can still be
// written; the next launch retries.
const EXCLUSION_SWIFT = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/**
 * Excludes expo-sqlite's directory from backups at every launch, before React Native starts. No
 * Expo module exposes isExcludedFromBackup. AsyncStorage excludes its own directory by default.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withIosBackupExclusion = (config) =>
  withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (!LAUNCH_ANCHOR.test(appDelegate.contents)) {
      throw new Error(
        `${appDelegate.path} has no line that matches ${LAUNCH_ANCHOR}. The native template has ` +
          'changed: update LAUNCH_ANCHOR in plugins/withIosBackupExclusion.js.',
      );
    }
    appDelegate.contents = CodeGenerator.mergeContents({
      src: appDelegate.contents,
      newSrc: EXCLUSION_SWIFT,
      tag: 'database-backup-exclusion',
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

module.exports = withIosBackupExclusion;
