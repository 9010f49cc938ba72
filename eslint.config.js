const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NOTE_SECTIONS = [
  'assessment',
  'details',
  'evacuation',
  'exam',
  'plan',
  'subjective',
  'vitals',
];
const FEATURE_IMPORTS = [
  'domain',
  'formatting',
  'i18n',
  'services',
  'shell/navigation.ts',
  'stores',
  'ui',
];

/** The paths of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: [],
  database: ['domain'],
  formatting: ['domain', 'i18n'],
  reports: ['domain', 'formatting', 'i18n'],
  services: ['database', 'domain'],
  stores: ['domain', 'services'],
  ui: ['i18n', 'services'],
  disclaimer: FEATURE_IMPORTS,
  recovery: FEATURE_IMPORTS,
  note: [...FEATURE_IMPORTS, 'reports'],
  'note-list': [...FEATURE_IMPORTS, 'note/DeleteNoteSheet.tsx', 'recovery'],
  settings: [...FEATURE_IMPORTS, 'disclaimer', 'recovery', 'reports'],
  shell: [...FEATURE_IMPORTS, 'recovery'],
};

/** Inside src/note/, a directory may import only the directories of earlier layers. */
const NOTE_LAYERS = [['fields'], ['entries'], NOTE_SECTIONS, ['handoff', 'overview']];

// Cycles are checked by test/architecture, because import/no-cycle ignores type-only imports.
const IMPORT_ZONES = [
  { target: ['./index.tsx', './app', './src'], from: ['./dev', './test', './bench'] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths].map((path) => `./${path}`),
  })),
  ...NOTE_LAYERS.flatMap((layer, layerIndex) =>
    layer.map((directory) => ({
      target: `./src/note/${directory}`,
      from: NOTE_LAYERS.slice(layerIndex)
        .flat()
        .filter((name) => name !== directory)
        .map((name) => `./src/note/${name}`),
    })),
  ),
];

const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Modal', 'Alert'],
  message: 'Use the component in src/ui, which enforces text size, target size and theme.',
};
const DEVICE_MODULES = [
  { name: 'react-native', importNames: ['Share'] },
  { name: 'expo-sqlite' },
  { name: '@react-native-async-storage/async-storage' },
].map((path) => ({
  ...path,
  message: 'Only src/services/device accesses the device. Use Services.',
}));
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

const STORE_STATE_ACCESS = {
  property: 'getState',
  message: 'Only src/stores calls getState. Use a store hook or command.',
};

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
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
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
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, STORE_STATE_ACCESS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color from src/ui/colors.json.',
        },
      ],
    },
  },
  {
    files: ['src/stores/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  { files: ['src/ui/**/*.{ts,tsx}'], rules: restrictImports(...DEVICE_MODULES) },
  { files: ['src/services/device/**'], rules: restrictImports(RAW_PRIMITIVES) },
]);
