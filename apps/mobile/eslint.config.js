const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const ICON_BARREL = {
  regex: '^@fortawesome/free-solid-svg-icons$',
  message: 'Import @fortawesome/free-solid-svg-icons/<iconName>. The barrel adds 1 MB.',
};
const INTERRUPTIBLE_RENDERING = {
  regex: '^react$',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message: 'FlashList changes its state while rendering, so an interrupted render crashes it.',
};
const DEV_MODULES = {
  regex: '^(\\.\\./)+(dev|e2e)/',
  message: 'The release must build without dev/ and e2e/.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sentry/*',
    'expo-document-picker',
    'expo-file-system',
    'expo-media-library',
    'expo-sharing',
    'react-native-background-fetch',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    '**/device/native',
  ],
  message: 'Only src/device/native/ imports this. Call useDevice() instead.',
};
const SCREEN_DIRECTORIES = {
  regex: '/screens/',
  message: 'Only src/navigation/ imports from src/screens/.',
};
const SCREEN_MODULES = {
  regex: '/([A-Z]\\w+)/\\1Screen$',
  caseSensitive: true,
  message: 'Only src/navigation/ imports a screen.',
};

const DOM_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'history'];

const WEB_BRANCH = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'src/ targets phones only. Pass a fake adapter from dev/ instead.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Use a color from the theme.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      { patterns: [ICON_BARREL, INTERRUPTIBLE_RENDERING, ...patterns] },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '.expo', 'src/services/api/generated*.ts']),
  expoConfig,
  {
    rules: {
      ...restrictImports(),
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['*.config.js', 'scripts/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEV_MODULES, NATIVE_LIBRARIES, SCREEN_DIRECTORIES, SCREEN_MODULES),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...DOM_GLOBALS],
      'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL],
    },
  },
  {
    files: ['src/device/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_MODULES, SCREEN_DIRECTORIES),
  },
  {
    files: ['src/navigation/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_MODULES, NATIVE_LIBRARIES),
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] } },
]);
