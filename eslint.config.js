const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const SCREEN_LAYER = ['screens'];
const VIEW_LAYERS = [...SCREEN_LAYER, 'navigation', 'components', 'hooks', 'providers'];
const STATE_LAYERS = [...VIEW_LAYERS, 'stores'];

const DEVELOPMENT_CODE = {
  regex: '^(\\.+/)+(dev|test|e2e)/|^@test/',
  message: 'Production code must not import dev/, test/ or e2e/.',
};

const DATE_FNS_INDEX = {
  regex: '^date-fns$',
  message: 'Import by subpath, as in date-fns/addDays: Metro would bundle the whole library.',
};

const DEVICE_LIBRARIES = {
  group: [
    '@/adapters/native',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-firebase/*',
    'expo-background-task',
    'expo-camera',
    'expo-document-picker',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'expo-task-manager',
    'react-native-maps',
    'react-native-passkey',
  ],
  message: 'Only src/adapters/native/ imports a device library. Use the adapter interface.',
};

const FEATURE_COMPONENTS = {
  regex: '^@/components/(?!ui/)',
  message: 'Components in ui/ must not depend on a feature.',
};

function createLayerPattern(layers) {
  return {
    regex: `^@/(${layers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports point one way: screens, components and hooks, stores, api and adapters, lib.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, DATE_FNS_INDEX, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    // TypeScript reports the same errors without parsing every imported package again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    // Stand-ins implement asynchronous interfaces with synchronous state.
    files: ['dev/**'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },

  // A later entry replaces the patterns of an earlier one for the files that both match.
  restrictImports(['src/**'], [DEVICE_LIBRARIES]),
  restrictImports(
    ['src/{components,hooks,providers}/**'],
    [DEVICE_LIBRARIES, createLayerPattern(SCREEN_LAYER)],
  ),
  restrictImports(
    ['src/components/ui/**'],
    [DEVICE_LIBRARIES, createLayerPattern(SCREEN_LAYER), FEATURE_COMPONENTS],
  ),
  restrictImports(['src/stores/**'], [DEVICE_LIBRARIES, createLayerPattern(VIEW_LAYERS)]),
  restrictImports(
    ['src/api/**', 'src/adapters/*'],
    [DEVICE_LIBRARIES, createLayerPattern(STATE_LAYERS)],
  ),
  restrictImports(
    ['src/lib/**'],
    [DEVICE_LIBRARIES, createLayerPattern([...STATE_LAYERS, 'api', 'adapters'])],
  ),
  restrictImports(['index.ts', 'src/adapters/native/**'], [createLayerPattern(SCREEN_LAYER)]),
  prettierConfig,
]);
