const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Adds a file at `relativePath` under android/app/src. Throws instead of overwriting a file with
 * other contents, because that would discard part of the native template.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ relativePath: string, contents: string }>}
 */
const withAndroidSourceFile = (config, { relativePath, contents }) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      if (fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') !== contents) {
        throw new Error(
          `android/app/src/${relativePath} already exists with different contents. Delete ` +
            'android/ and run prebuild again. If the error persists, the native template now ' +
            'includes this file: merge its contents into the plugin that writes it.',
        );
      }
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, contents);
      return modConfig;
    },
  ]);

module.exports = withAndroidSourceFile;
