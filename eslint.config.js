import { readdirSync } from 'node:fs'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'
import { hermesRules } from './scripts/lib/hermes-rules.js'

// ESLint takes one copy of a plugin, and Expo's config brings its own.
const imports = expo.find(config => config.plugins?.import).plugins.import

const TESTS = ['**/__tests__/**', 'e2e/**']

/**
 * A layer may import itself and those after it, never one before it. Every folder under the root
 * must have a place. Knip refuses circles between files.
 */
function oneWay(root, order) {
  const layers = order.split(' → ')
  for (const entry of readdirSync(new URL(root, import.meta.url), { withFileTypes: true })) {
    if (entry.isDirectory() && ![...layers, '__tests__'].includes(entry.name)) {
      throw new Error(`${root}/${entry.name} has no place in the import rule`)
    }
  }
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map(above => `${root}/${above}`),
    message: `Imports point one way: ${order}.`,
  }))
}

const zones = [
  ...oneWay(
    'apps/mobile/src',
    'navigation → providers → screens → components → hooks → store → i18n → lib → theme'
  ),
  ...oneWay(
    'apps/backend/src',
    'cli → server → routes → jobs → middleware → services → db → provider → lib'
  ),
  ...oneWay('apps/stand-in/src', 'control → sign-in → provider → pictures → country → format'),
  { target: 'packages/shared', from: 'apps' },
  { target: 'apps/mobile', from: ['apps/backend', 'apps/stand-in'] },
  { target: 'apps/stand-in', from: ['apps/backend', 'apps/mobile'] },
  { target: 'apps/backend', from: 'apps/mobile' },
]

export default defineConfig(
  globalIgnores(['**/dist', '.wireit', '**/.expo', '**/test-results', 'apps/mobile/{android,ios}']),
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
  {
    files: ['{apps/mobile,packages/shared}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*', '**/web/**'],
    rules: hermesRules,
  },
  { files: ['apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } }
)
