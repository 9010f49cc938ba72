import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// The options that Metro compiles with: those of withNativeWind, and those of metro.config.js.
const COMPILER_OPTIONS = {
  ignorePropertyWarningRegex: ['^--tw-'],
  grouping: ['^group(/.*)?'],
  inlineRem: 16,
};

setupAllComponents();

// NativeWind's test module clears the registered styles before each test.
beforeEach(() => registerCSS(process.env.COMPILED_NATIVE_CSS, COMPILER_OPTIONS));

afterEach(() => {
  const warnings = [...getWarnings()];
  if (warnings.length > 0) {
    throw new Error(`Classes that a phone cannot render: ${JSON.stringify(warnings)}`);
  }
});
