import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

const devicePackages = {
  group: [
    'expo',
    'expo-*',
    '@op-engineering/*',
    '@react-native-community/*',
    'react-native-{bootsplash,image-picker,localize,notify-kit,permissions,view-shot}',
  ].flatMap(expandBraces),
  message: 'Import device packages only in src/native.',
};
const drizzlePackages = { group: ['drizzle-orm'], message: 'Import drizzle only in src/database.' };
const rendererPackages = { group: ['react-native'], message: 'This layer must run without the renderer.' };
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const dateBarrel = { regex: '^date-fns$', message: 'Import each function from date-fns/<name>.' };

function expandBraces(pattern) {
  const [, prefix, alternatives] = /^(.*)\{(.*)\}$/.exec(pattern) ?? [];
  return alternatives ? alternatives.split(',').map((alternative) => prefix + alternative) : [pattern];
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [iconBarrel, dateBarrel, ...patterns] },
      ],
    },
  };
}

const hermesMessage = 'Hermes does not implement this feature.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: hermesMessage }));

export default typescript.config(
  { ignores: ['build', 'screenshots', 'test-results', 'ios', 'android', '.expo'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  { files: ['bench/preview/**'], languageOptions: { globals: globals.browser } },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: testFiles,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: testFiles,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/domain', from: './src', except: ['./domain'] },
            { target: ['./src/!(native)/**', './src/*.tsx'], from: './src/native' },
            { target: ['./src', './index.js'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'crypto',
        'Worker',
        'Buffer',
        'window',
        'document',
        'localStorage',
        'fetch',
      ],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties,
        { object: 'Date', property: 'now', message: 'Read the time from the Clock service.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name="useEffectEvent"]',
          message: 'Use useLatestCallback, which works in an observer.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: hermesMessage },
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: hermesMessage },
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Read the time from the Clock service.',
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'src must not branch on the browser.',
        },
      ],
    },
  },
  { files: ['src/native/nativeClock.ts'], rules: { 'no-restricted-properties': 'off' } },
  restrictImports(['src/**'], [devicePackages, drizzlePackages]),
  restrictImports(
    ['src/{domain,documents,i18n,stores,services}/**'],
    [devicePackages, drizzlePackages, rendererPackages],
  ),
  restrictImports(['src/database/**'], [devicePackages, rendererPackages]),
  restrictImports(['src/native/**'], [drizzlePackages]),
  {
    files: ['src/**/*.tsx'],
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['title', 'subtitle', 'label', 'message', 'hint', 'placeholder', 'aria-label'],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['title', 'subtitle', 'label', 'message'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
);
