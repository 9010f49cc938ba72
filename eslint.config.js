const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FEATURES = [
  'assessment',
  'details',
  'disclaimer',
  'evacuation',
  'exam',
  'handoff',
  'note-list',
  'overview',
  'plan',
  'recovery',
  'settings',
  'subjective',
  'vitals',
];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  services: ['domain'],
  database: ['domain', 'i18n'],
  platform: ['domain', 'database', 'services'],
  stores: ['domain', 'services'],
  ui: ['i18n', 'services'],
  shell: ['domain', 'i18n', 'services', 'stores', 'ui', 'notes', 'recovery'],
  notes: ['domain', 'i18n', 'services', 'stores', 'ui'],
  entries: ['domain', 'i18n', 'services', 'stores', 'ui', 'notes'],
  ...Object.fromEntries(
    FEATURES.map((feature) => [
      feature,
      ['domain', 'i18n', 'services', 'stores', 'ui', 'notes', 'entries'],
    ]),
  ),
};

const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Modal', 'Alert'],
  message: 'Use the component in src/ui, which enforces text size, target size and theme.',
};
const DEVICE_MODULES = [
  { name: 'react-native', importNames: ['Share'] },
  { name: 'expo-sqlite' },
  { name: '@react-native-async-storage/async-storage' },
].map((path) => ({ ...path, message: 'Only src/platform accesses the device. Use Services.' }));
const BARRELS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: Metro bundles every module that a barrel exports.',
}));

function restrictImports(...paths) {
  return { 'no-restricted-imports': ['error', { paths: [...BARRELS, ...paths] }] };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports(RAW_PRIMITIVES, ...DEVICE_MODULES),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.tsx', './app', './src'], from: ['./dev', './test', './bench'] },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowed].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'EventSource',
        '__DEV__',
        'process',
      ],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color from src/ui/colors.json.',
        },
      ],
    },
  },
  { files: ['src/ui/**/*.{ts,tsx}'], rules: restrictImports(...DEVICE_MODULES) },
  { files: ['src/platform/**'], rules: restrictImports(RAW_PRIMITIVES) },
]);
