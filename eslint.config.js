const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

/** From the top. A folder imports only from folders below it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'routes',
  'store',
  'report',
  'wording',
  'charts',
  'storage',
  'notifications',
  'files',
  'device',
  'theme',
  'domain',
];
const STORE_AWARE_COMPONENTS = ['diary', 'doses', 'forms', 'overlays'].map(
  (folder) => `./src/components/${folder}`,
);
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
];
const NETWORK_CALLS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'openURL',
  'upload',
  'createUploadTask',
  'createDownloadTask',
  'downloadFileAsync',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
];
const OFFLINE = 'The app makes no network calls.';
// Fabric drops a View that only lays out. A role or a live region does not keep it, so no screen
// reader hears them. A prop or style that keeps it only sometimes re-parents its children.
const IS_VIEW = ':matches([name.name="View"], [name.property.name="View"])';
const NEEDS_A_NATIVE_VIEW = [
  'JSXAttribute[name.name=/^(role$|aria-|accessibility|importantForAccessibility|pointerEvents)/]',
  'JSXAttribute[name.name="style"] :matches(ConditionalExpression, LogicalExpression)',
  'JSXSpreadAttribute',
].join(', ');
const KEEPS_ITS_VIEW = 'JSXAttribute[name.name="collapsable"][value.expression.value=false]';
const EXTENSIONS = ['.ts', '.tsx', '.native.ts', '.js', '.json'];
const JEST_GLOBALS = [
  'jest',
  'describe',
  'test',
  'expect',
  'beforeAll',
  'beforeEach',
  'afterAll',
  'afterEach',
  'setTimeZone',
];
const readonly = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-phone', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error' },
    settings: {
      'import/resolver': {
        node: { extensions: EXTENSIONS },
        typescript: { extensions: EXTENSIONS },
      },
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'id-denylist': ['error', 'own'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
            })),
            {
              target: './src/components/ui',
              from: ['./src/store', './src/routes', ...STORE_AWARE_COMPONENTS],
              message: 'These wrappers know nothing of the diary.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(MemberExpression > Identifier.property, ImportSpecifier > Identifier.imported)[name=/^(${NETWORK_CALLS.join('|')})$/]`,
          message: OFFLINE,
        },
        {
          selector: `JSXOpeningElement${IS_VIEW}:has(${NEEDS_A_NATIVE_VIEW}):not(:has(${KEEPS_ITS_VIEW}))`,
          message: 'Add collapsable={false}, or a phone may flatten this View away.',
        },
        {
          selector: 'VariableDeclarator[id.type="ArrayPattern"][init.type="ArrayExpression"]',
          message: 'Write one declaration a line.',
        },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**', 'src/navigation/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/(store/diaryStore$|storage/)',
              message: 'Read through useDiary or useMonths, and write with a named action.',
            },
            {
              regex: '/records/edits$',
              allowImportNames: ['freshId'],
              message: 'Edits are built by a named action in the store.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/charts/**', 'src/wording/**', 'src/report/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|react-native|zustand|expo.*)$', message: 'This layer is pure.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  {
    files: ['__tests__/**', 'e2e/**', '*.js'],
    languageOptions: { globals: readonly([...JEST_GLOBALS, '__dirname', 'Buffer']) },
  },
]);
