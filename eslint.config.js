import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// The app's imports run down this list, and never back up.
const LAYERS = ['navigation', 'screens', 'hooks', 'components', 'stores', 'services', 'styles', 'core'];
const layer = (name) => `app/src/${name}`;

const zones = [
  ...LAYERS.slice(1).map((name, index) => ({
    target: layer(name),
    from: LAYERS.slice(0, index + 1).map(layer),
  })),
  // Components take props, and screens call hooks. Neither reaches a store or the network.
  { target: ['components', 'screens', 'navigation'].map(layer), from: layer('stores') },
  {
    target: ['components', 'screens', 'navigation'].map(layer),
    from: layer('services'),
    except: ['./device'],
  },
  { target: layer('components/atoms'), from: [layer('components/molecules'), layer('components/organisms')] },
  { target: layer('components/molecules'), from: layer('components/organisms') },
  { target: 'rules', from: ['app', 'server'] },
  { target: 'server', from: 'app' },
  { target: 'app/src', from: ['server', 'testing', 'app/tests'] },
];

const NATIVE = ['expo-*', '!expo-localization', '!expo-status-bar', 'react-native-maps', '@react-native-*/*'];
const NO_COLOURS = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
  message: 'Colours live in core/palette.js.',
};

export default [
  { ignores: ['dist', 'build', 'app/android', 'app/ios', 'app/.expo'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { import: imports },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.{js,jsx}'],
    ...react.configs.flat['jsx-runtime'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], requestAnimationFrame: 'readonly' },
    },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**/*.{js,jsx}'],
    ignores: ['app/src/core/palette.js'],
    rules: { 'no-console': 'error', 'no-restricted-syntax': ['error', NO_COLOURS] },
  },
  {
    files: ['app/src/**/*.{js,jsx}'],
    ignores: ['app/src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: NATIVE, message: 'Use its adapter in services/device.' }] },
      ],
    },
  },
  // These run in a page, wholly or through Playwright.
  {
    files: ['**/*.web.{js,jsx}', 'e2e/**', 'bench/**', 'testing/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['app/tests/phone/**'], languageOptions: { globals: globals.jest } },
];
