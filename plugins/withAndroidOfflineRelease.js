const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes the INTERNET permission from the release variant. android.blockedPermissions would also
 * remove it from debug builds, which need it to load the bundle from Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidOfflineRelease = (config) =>
  withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });

module.exports = withAndroidOfflineRelease;
