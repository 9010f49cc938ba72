import { version } from 'react-native-reanimated/package.json';

import packageJson from '../../package.json';

// Earlier versions can discard a finished animation's value, which moves a sheet after a pause.
const MIN_VERSION = '4.5.3';

it(`installs Reanimated ${MIN_VERSION} or later`, () => {
  expect(version.localeCompare(MIN_VERSION, 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

it('excludes Reanimated from expo install, which would downgrade it', () => {
  expect(packageJson.expo.install.exclude).toContain('react-native-reanimated');
});
