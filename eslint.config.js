const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** A layer may import only the ones after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'hooks',
  'store',
  'services',
  'widgets',
  'i18n',
  'theme',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features do not import each other. Let the screen arrange them.',
}));

const shippedZone = {
  target: ['src', 'modules', 'index.ts'],
  from: ['dev', 'test', 'scripts'],
  message: 'Stand-ins are handed in by an entry point, never imported.',
};

const adapters = {
  regex: '(^@|\\.\\.)/services/(?!database/|watch$)',
  allowTypeImports: true,
  message: 'Only entry points build services. Use useServices or the extra argument of a thunk.',
};

const deviceLibraries = {
  regex: '^expo-(location|sensors|notifications|sqlite|file-system|haptics|keep-awake|widgets)',
  message: 'A device call belongs in services/.',
};

const reactNative = {
  regex: '^(react|expo|@expo|@react|@/theme$)',
  message: 'store/, i18n/ and domain/ run in plain Node.',
};

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const TESTS = ['**/__tests__/**', '__integration__/**', 'test/**'];

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', '**/.expo'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, shippedZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/services/**', 'src/widgets/**'],
    rules: forbid(adapters, deviceLibraries),
  },
  { files: ['src/{store,i18n,domain}/**'], ignores: TESTS, rules: forbid(adapters, reactNative) },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours are written in theme/ only.',
        },
      ],
    },
  },
]);
