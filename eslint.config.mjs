import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of src/, highest first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'state',
  'ui',
  'backup',
  'import',
  'export',
  'lock',
  'platform',
  'ledger',
  'database',
  'domain',
];
const REACT_FREE_LAYERS = ['import', 'export', 'lock', 'ledger', 'database', 'domain'];
const SQL_FREE_LAYERS = ['navigation', 'screens', 'components', 'state', 'ui', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

const RESTRICTED_IMPORT_PATHS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import from lucide-react-native/icons/NAME.' },
  { name: 'date-fns', message: 'Import from date-fns/NAME; Metro does not tree-shake.' },
  { name: 'expo-network', importNames: ['getIpAddressAsync'], message: 'It can contact a third-party host.' },
  {
    name: 'expo-notifications',
    importNames: ['getExpoPushTokenAsync', 'getDevicePushTokenAsync'],
    message: 'A push token request contacts a server.',
  },
  { name: 'expo/fetch', message: 'Only src/backup/drive may use the network.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal', 'ActionSheetIOS'],
    message: 'Native windows cover the lock screen. Use Sheet or useDialogs.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';
const RESTRICTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'RegExp', property: 'escape' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'localeCompare', message: 'It constructs a Collator per call on Android. Use compareText.' },
].map((restriction) => ({ message: HERMES_MESSAGE, ...restriction }));
const HERMES_GLOBALS = ['Temporal', 'crypto', 'WebAssembly', 'Buffer', 'document', 'window', 'localStorage'].map(
  (name) => ({ name, message: HERMES_MESSAGE }),
);
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
  name,
  message: 'Only src/backup/drive may use the network.',
}));

const requireAttribute = (elementPattern, attribute) => ({
  selector: `JSXOpeningElement[name.name=/^(${elementPattern})$/]:not(:has(> JSXAttribute[name.name='${attribute}']))`,
  message: `Screen readers need ${attribute} on this element.`,
});
const RESTRICTED_SYNTAX = [
  requireAttribute('Pressable|Touchable', 'role'),
  requireAttribute('TextInput|Input', 'aria-label'),
  { selector: 'Property[key.name=/^(signDisplay|compactDisplay|numberingSystem)$/]', message: HERMES_MESSAGE },
  { selector: "Identifier[name='__DEV__']", message: 'Hand stand-ins in from dev/ instead.' },
  { selector: "BinaryExpression > Literal[value='web']", message: 'Hand stand-ins in from dev/ instead.' },
];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{6}|rgba?\\()/i]',
  message: 'Take colors from the theme.',
};

function getImportPatterns(layer) {
  const higherLayers = LAYERS.slice(0, Math.max(LAYERS.indexOf(layer), 0));
  const databaseLayers = layer === 'ui' ? ['backup', 'import', 'export', 'ledger', 'database'] : [];
  const directories = ['dev', 'test', ...higherLayers, ...databaseLayers];
  const patterns = [{ regex: `^(\\.\\./)+(${directories.join('|')})/`, message: 'Imports point down the layers.' }];
  if (REACT_FREE_LAYERS.includes(layer)) {
    patterns.push({ regex: '^(react|expo)', message: `src/${layer} must run without React and Expo.` });
  }
  if (SQL_FREE_LAYERS.includes(layer)) {
    patterns.push({ regex: '^kysely', message: `src/${layer} must contain no SQL.` });
  }
  return patterns;
}

const restrictImports = (files, layer) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORT_PATHS, patterns: getImportPatterns(layer) }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // A zod transform returns z.NEVER after it reports an issue.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { globals: [...HERMES_GLOBALS, ...NETWORK_GLOBALS], checkGlobalObject: true }],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL],
    },
  },
  {
    files: ['src/backup/drive/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', ...HERMES_GLOBALS] },
  },
  { files: ['src/ui/theme/palettes.ts'], rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] } },
  restrictImports(['src/**']),
  LAYERS.map((layer) => restrictImports([`src/${layer}/**`], layer)),
);
