import { fileURLToPath } from 'node:url'
import { configDefaults, defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{apps,packages}/**/__tests__/**/*.test.ts'],
    exclude: [...configDefaults.exclude, ...(process.env.CAPTURES_DIR ? [] : ['**/*.captures.*'])],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
})
