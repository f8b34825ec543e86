import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { globSync } from 'tinyglobby'
import { defineConfig } from 'vitest/config'
import { canMountDisks } from './apps/backend/src/__tests__/support/small-disk.js'

const { CAPTURES_DIR, CI, TEST_DATABASE_URL } = process.env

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

const projectsOf = (name: string, all: string[], env = {}) =>
  [false, true].map(isolate => ({
    extends: true as const,
    test: {
      name: isolate ? `${name}, apart` : name,
      include: all.filter(file => needsOwnModules(file) === isolate),
      isolate,
      env,
    },
  }))

const takesEitherDatabase = (file: string) =>
  file.startsWith('apps/backend') && !/\.(postgres|embedded)\./.test(file)

const projects = projectsOf('unit', files)
if (CI && TEST_DATABASE_URL) {
  projects.push(
    ...projectsOf('embedded', files.filter(takesEitherDatabase), { TEST_DATABASE_URL: '' })
  )
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    projects,
    unstubEnvs: true,
    maxWorkers: '75%',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
})
