import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { globSync } from 'tinyglobby'
import { defineConfig } from 'vitest/config'
import { canMountDisks } from './apps/backend/src/__tests__/support/small-disk.js'

const { CAPTURES_DIR, TEST_DATABASE_URL } = process.env

const files = globSync('{apps,packages}/*/src/**/__tests__/**/*.test.ts', {
  ignore: [
    '**/*.native.*',
    ...(CAPTURES_DIR ? [] : ['**/*.captures.*']),
    ...(TEST_DATABASE_URL ? [] : ['**/*.postgres.*']),
    ...(canMountDisks() ? [] : ['**/*.mount.*']),
  ],
})

/** Loading the server takes seconds, so files share modules unless they mock some or use the app's stores. */
const needsOwnModules = (file: string) =>
  file.startsWith('apps/mobile') || readFileSync(file, 'utf8').includes('vi.mock(')

const project = (name: string, isolate: boolean) => ({
  extends: true as const,
  test: { name, isolate, include: files.filter(file => needsOwnModules(file) === isolate) },
})

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    projects: [project('together', false), project('apart', true)],
    // Optimising the embedded database's WebAssembly takes longer than a test uses it.
    execArgv: ['--liftoff-only'],
    unstubEnvs: true,
    // In CI other suites run alongside.
    maxWorkers: process.env.CI ? '25%' : '50%',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
})
