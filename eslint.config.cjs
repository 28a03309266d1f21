const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE = 'apps/mobile/src';
const SCREENS_DIRECTORY = join(__dirname, SOURCE, 'screens');
const FAMILIES = ['logix', 'omron', 'pccc'];
/** project-home offers the reports and actions of the other features, so it may import them. */
const INDEPENDENT_FEATURES = readdirSync(SCREENS_DIRECTORY).filter((name) => name !== 'project-home');
const TESTS = ['**/__tests__/**'];

/** Each layer may import only from the layers after it. Directories in one layer are independent. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['runtime'],
  ['controller', 'import-export', 'reports'],
  ['storage'],
  ['domain'],
];
const FIRST_PORTABLE_LAYER_INDEX = LAYERS.findIndex((layer) => layer.includes('runtime'));

const SHIPPED_CODE_PATTERNS = [
  { regex: '(^|/)dev/|^@ferrule/dev', message: 'Shipped code must not import dev/.' },
  { regex: '^node:', message: 'Node modules do not exist on Hermes.' },
];
const NATIVE_PATTERN = { regex: '^\\.+/(.*/)?native/', message: 'Only index.tsx imports native adapters.' };
const PROTOCOL_PATTERN = { regex: '^@ferrule/ethernet-ip', message: 'Only controller/ imports ethernet-ip.' };
const FRAMEWORK_PATTERN = {
  regex: '^(react|expo|@expo|@shopify|zustand$)|/theme$',
  message: 'This layer must be free of React and Expo.',
};
const FLASH_LIST_PATTERN = {
  regex: '^@shopify/flash-list',
  message: 'Use VirtualList, which guards against the stale layout events that crash FlashList.',
};
const FAMILY_PATTERN = {
  regex: `^(\\.\\./)+(${FAMILIES.join('|')})/`,
  message: 'A controller family must not import another.',
};
const RELATIVE_WORKSPACE_PATTERN = {
  regex: '^(\\.\\./)+(apps|dev|packages)/',
  message: 'Import another workspace by its package name.',
};

const GLOBALS_MISSING_ON_HERMES = [
  'crypto',
  'WebAssembly',
  'Iterator',
  'Buffer',
  'process',
  'window',
  'document',
  'localStorage',
  'DOMParser',
  '__DEV__',
];
const MEMBERS_MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales'] },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [...SHIPPED_CODE_PATTERNS, ...patterns] }] },
  };
}

function listForbiddenDirectories(directory, layerIndex) {
  return LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter((other) => other !== directory);
}

const layerConfigs = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) =>
    restrictImports(
      [`${SOURCE}/${directory}/**`],
      [
        NATIVE_PATTERN,
        directory !== 'controller' && PROTOCOL_PATTERN,
        layerIndex >= FIRST_PORTABLE_LAYER_INDEX && FRAMEWORK_PATTERN,
        layerIndex > 0 && {
          regex: `^(\\.\\./)+(${listForbiddenDirectories(directory, layerIndex).join('|')})/`,
          message: `${directory}/ may import only from a lower layer.`,
        },
      ].filter(Boolean),
    ),
  ),
);

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/.cache/',
      'test-results/',
      'dev/public/',
      'apps/mobile/{android,ios}/',
      '**/expo-env.d.ts',
    ],
  },
  ...expoConfig,
  { files: ['*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // tsc performs these checks, without parsing every dependency again.
      ...Object.fromEntries(
        [
          'namespace',
          'default',
          'named',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  {
    files: [`${SOURCE}/**`, 'apps/mobile/index.tsx', 'packages/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': [
        'error',
        ...MEMBERS_MISSING_ON_HERMES.map((member) => ({ ...member, message: 'Hermes lacks this API.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='TextDecoder'][arguments.length>0]:not([arguments.0.value='utf-8'])",
          message: 'TextDecoder supports only UTF-8 on Hermes.',
        },
      ],
    },
  },
  restrictImports([`${SOURCE}/*.{ts,tsx}`], [NATIVE_PATTERN, PROTOCOL_PATTERN]),
  restrictImports([`${SOURCE}/native/**`, 'apps/mobile/index.tsx'], [PROTOCOL_PATTERN]),
  restrictImports(
    ['packages/*/src/**'],
    [FRAMEWORK_PATTERN, { regex: '^@ferrule/mobile|/apps/', message: 'A package must not import the app.' }],
  ),
  ...layerConfigs,
  {
    files: [`${SOURCE}/screens/**`],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: SCREENS_DIRECTORY,
          zones: INDEPENDENT_FEATURES.map((feature) => ({
            target: feature,
            from: '.',
            except: [feature],
            message: 'Move what two features share to components/.',
          })),
        },
      ],
    },
  },
  {
    files: [...TESTS, 'dev/**', 'e2e/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [RELATIVE_WORKSPACE_PATTERN] }] },
  },
  // A separate rule, because a later configuration replaces the patterns of an earlier one.
  ...[
    { files: [`${SOURCE}/**`], ignores: ['**/VirtualList.tsx', ...TESTS], pattern: FLASH_LIST_PATTERN },
    { files: [`packages/ethernet-ip/src/{${FAMILIES}}/**`], ignores: TESTS, pattern: FAMILY_PATTERN },
  ].map(({ pattern, ...scope }) => ({
    ...scope,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }] },
  })),
];
