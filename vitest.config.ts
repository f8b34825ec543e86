import { fileURLToPath } from 'node:url'
import { configDefaults, defineConfig } from 'vitest/config'

const { CAPTURES_DIR, TEST_DATABASE_URL } = process.env

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{apps,packages}/**/__tests__/**/*.test.ts'],
    exclude: [
      ...configDefaults.exclude,
      '**/*.native.*',
      ...(CAPTURES_DIR ? [] : ['**/*.captures.*']),
      ...(TEST_DATABASE_URL ? [] : ['**/*.postgres.*']),
    ],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
})
