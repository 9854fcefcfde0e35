import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each layer of `src`, with the layers that it may import. */
const allowedLayers = {
  domain: [],
  theme: [],
  services: ['domain'],
  sync: ['domain', 'services'],
  state: ['domain', 'services', 'sync'],
  components: ['domain', 'theme'],
  features: ['domain', 'services', 'state', 'theme', 'components', 'navigation'],
  screens: ['domain', 'state', 'theme', 'components', 'features', 'navigation'],
  navigation: ['domain', 'state', 'theme', 'components', 'features', 'screens'],
};

const sourcePatterns = [
  { regex: '(^|/)(dev|test)/', message: 'src must not import dev or test.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    message: 'Import a subpath: Metro does not tree-shake.',
  },
];
const deviceServicePattern = {
  regex: '^@/services/(createDeviceServices|.*/(device|cloudKit|drive|specs))',
  message: 'Only index.js imports device implementations.',
};
const reactPattern = { regex: '^react', message: 'This layer must not import React.' };

function restrictLayerImports(layer) {
  const forbiddenLayers = Object.keys(allowedLayers).filter(
    (other) => other !== layer && !allowedLayers[layer].includes(other),
  );
  const patterns = [
    ...sourcePatterns,
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
      message: `${layer} may import only: ${allowedLayers[layer].join(', ') || 'itself'}.`,
    },
    ...(layer === 'services' ? [] : [deviceServicePattern]),
    ...(layer === 'domain' || layer === 'sync' ? [reactPattern] : []),
  ];
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['build/', 'ios/', 'android/', 'vendor/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': ['error', { patterns: [...sourcePatterns, deviceServicePattern] }],
      // Absent from Hermes, or implemented differently by React Native.
      'no-restricted-globals': [
        'error',
        'URL',
        'structuredClone',
        'TextDecoder',
        'crypto',
        'document',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'Segmenter' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in src/theme.',
        },
        { selector: 'Literal[value="web"]', message: 'src must not check for the web platform.' },
      ],
    },
  },
  Object.keys(allowedLayers).map(restrictLayerImports),
);
