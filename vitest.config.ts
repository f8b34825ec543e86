import { fileURLToPath } from 'node:url'
import { configDefaults, defineConfig } from 'vitest/config'
import { canMountDisks } from './apps/backend/src/__tests__/support/small-disk.ts'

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
      ...(canMountDisks() ? [] : ['**/*.mount.*']),
    ],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
})
