const js = require('@eslint/js');
const reactNativeCore = require('@react-native/eslint-plugin');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const importSort = require('eslint-plugin-simple-import-sort');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const DEVICE_LIBRARIES = {
  regex:
    '^(@react-native-(async-storage|clipboard|community)/|react-native-(blob-util|config|image-picker|keychain|pdf|share|webview)$)',
  message:
    'Only src/services/native/ imports device libraries. Use DeviceServices.',
};
const DEVELOPMENT_CODE = {
  regex: '/(dev|tests)/',
  message: 'The app must not import development code.',
};
const LARGE_ENTRY_POINTS = {
  regex: '^(date-fns|lucide-react-native|zod)$',
  allowTypeImports: true,
  message: 'Metro keeps unused exports. Import a subpath, such as zod/v3.',
};
const PRESENTATION_LAYER = {
  regex: '/presentation/',
  message: 'Imports run from presentation to data to domain.',
};
const DATA_LAYER = {
  regex: '/data/(?!api/generated/)|^react',
  message: 'The domain is pure TypeScript over the generated API types.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, LARGE_ENTRY_POINTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig(
  {
    ignores: [
      'android',
      'build',
      'ios',
      'server/.venv',
      'vendor',
      'src/data/api/generated',
    ],
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    plugins: { 'import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-sort/imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    ignores: ['server/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['server/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'index.js'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended,
    ],
    plugins: { '@react-native': reactNativeCore, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      '@react-native/no-deep-imports': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/no-raw-text': [
        'error',
        { skip: ['Typography', 'SvgText'] },
      ],
    },
  },
  {
    // Node and Chromium have these APIs, so no test would notice that a phone lacks them.
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: "React Native's implementation is not compliant.",
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Property[key.name=/^(currencyDisplay|notation|signDisplay)$/]',
          message: 'Hermes supports this Intl option on only one platform.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
          message:
            'On a phone this component ignores aria-* props. Use accessibility* props.',
        },
        {
          selector:
            'JSXExpressionContainer LogicalExpression[operator="&&"] > .left:matches([name=/(Count|Minor)$/], [property.name=/(length|Count|Minor)$/])',
          message:
            'A value of 0 would render outside Text. Compare it explicitly.',
        },
        {
          // Components are exempt, and so are hooks, whose types TanStack Query infers.
          selector:
            'ExportNamedDeclaration > FunctionDeclaration[id.name=/^(?!use[A-Z])[a-z]/]:not([returnType])',
          message: 'Declare the return type of an exported function.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
        ].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  restrictImports('src', [DEVICE_LIBRARIES]),
  restrictImports('src/data', [DEVICE_LIBRARIES, PRESENTATION_LAYER]),
  restrictImports('src/domain', [
    DEVICE_LIBRARIES,
    PRESENTATION_LAYER,
    DATA_LAYER,
  ]),
  restrictImports('src/services/native', []),
);
