import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

// ESLint takes one copy of a plugin, and Expo's config brings its own.
const imports = expo.find(config => config.plugins?.import).plugins.import

const TESTS = ['**/__tests__/**', 'e2e/**']

/** Each layer may import its own and those after it, never one before it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map(folder => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap(above => above.map(folder => `${root}/${folder}`)),
    message: `Imports point one way: ${layers.map(names => names.join(' and ')).join(' → ')}.`,
  }))

const zones = [
  ...oneWay('apps/mobile/src', [['screens'], ['components'], ['hooks', 'store'], ['lib']]),
  ...oneWay('apps/backend/src', [['cli'], ['routes', 'jobs'], ['services'], ['db', 'provider']]),
  { target: 'packages/shared', from: 'apps' },
  { target: 'apps/mobile', from: ['apps/backend', 'apps/stand-in'] },
  { target: 'apps/stand-in', from: ['apps/backend', 'apps/mobile'] },
  { target: 'apps/backend', from: 'apps/mobile' },
]

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'apps/mobile/{android,ios}']),
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [expo] },
  typescript.configs.strict,
  {
    plugins: { import: imports },
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile' } } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      // `tsc` checks these, and knows the types.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['apps/backend/src/**'],
    ignores: [...TESTS, 'apps/backend/src/cli/{adoption,demo}.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@adoption/stand-in'] }] },
  },
  { files: ['apps/mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } }
)
